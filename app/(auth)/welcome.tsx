import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInMethods } from '@/components/auth/SignInMethods';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button } from '@/components/ui/Button';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/design/tokens';
import { usePlatformServices } from '@/platform/PlatformServices';

export default function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const { ExtraSignInMethods } = usePlatformServices();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <LightStatusBar />
      <WelcomeHero />
      <Column style={[styles.actions, { paddingBottom: insets.bottom + spacing.lg }]}>
        <SignInMethods />
        <Button
          label={t('welcome.emergency')}
          icon="medkit"
          variant="dangerText"
          onPress={() => router.push('/emergency')}
        />
        {ExtraSignInMethods && <ExtraSignInMethods />}
        <Touchable role="link" onPress={() => router.push('/disclaimer')} style={styles.disclaimer}>
          <Text variant="caption" color="textMuted" align="center">
            {t('welcome.disclaimer')}{' '}
            <Text variant="captionStrong" color="primary">
              {t('welcome.readMore')}
            </Text>
          </Text>
        </Touchable>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { flexGrow: 2, padding: spacing.xl },
  disclaimer: { marginTop: 'auto', minHeight: sizes.touchTarget, justifyContent: 'center' },
});

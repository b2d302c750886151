import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { HeaderBar, navigateBack } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';

export function AddPetHeader({ hasBackButton }: { hasBackButton: boolean }) {
  const { t } = useTranslation(['pets', 'common']);
  const styles = useStyles();
  return (
    <HeaderBar>
      <Row fill>
        {hasBackButton ? (
          <IconButton
            icon="chevron-back"
            tone="solid"
            label={t('common:actions.back')}
            onPress={navigateBack}
          />
        ) : (
          <View style={styles.logo}>
            <Logo size={32} />
          </View>
        )}
        <Column gap="none" fill>
          <Text role="heading" variant="heading">
            {t('intake.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('intake.subtitle')}
          </Text>
        </Column>
      </Row>
      <EmergencyButton />
    </HeaderBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  logo: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.heroSurface },
}));

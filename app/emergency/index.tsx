import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RedBanner } from '@/components/emergency/EmergencyBanner';
import { LocationMap } from '@/components/emergency/LocationMap';
import { PoisonLines } from '@/components/emergency/PoisonLines';
import { ReadOutCard } from '@/components/emergency/ReadOutCard';
import { BackHeader } from '@/components/ui/Headers';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { radii } from '@/design/tokens';
import { emergencySigns } from '@/domain/emergencyGuide';
import { usePlatformServices } from '@/platform/PlatformServices';
import { useSessionStore } from '@/stores/sessionStore';

export default function EmergencyScreen() {
  const { t } = useTranslation(['emergency', 'common']);
  const { maps } = usePlatformServices();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return (
    <Screen header={<BackHeader title={t('title')} />} isOfflinePillHidden>
      <ScreenScrollView>
        <RedBanner title={t('headline')} message={t('advice')} style={styles.banner} />
        {maps && <LocationMap maps={maps} />}
        <SectionLabel>{t('poisonLines')}</SectionLabel>
        <PoisonLines />
        {isSignedIn && <ReadOutCard />}
        <SectionLabel>{t('signs')}</SectionLabel>
        <ListGroup>
          {emergencySigns.map(({ id, title, description }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={description}
              onPress={() => router.push(`/emergency/${id}`)}
            />
          ))}
        </ListGroup>
        <Text variant="footnote" color="textMuted" align="center">
          {t('common:vetDisclaimer')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
});

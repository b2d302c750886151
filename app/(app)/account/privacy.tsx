import { useTranslation } from 'react-i18next';

import { PointList } from '@/components/settings/PointList';
import { Card } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

const POINTS = [
  { key: 'account', icon: 'person' },
  { key: 'history', icon: 'paw' },
  { key: 'files', icon: 'images' },
  { key: 'liveCheck', icon: 'videocam' },
  { key: 'device', icon: 'phone-portrait' },
  { key: 'location', icon: 'location' },
  { key: 'support', icon: 'help-buoy' },
  { key: 'deletion', icon: 'trash' },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <Screen header={<BackHeader title={t('title')} />} isOfflinePillHidden>
      <ScreenScrollView>
        <Card variant="hero">
          <IconTile icon="lock-closed" tone="hero" iconColor="accent" size={48} />
          <Text role="heading" variant="heading" color="onHero">
            {t('headline')}
          </Text>
          <Text color="onHeroMuted">{t('summary')}</Text>
        </Card>
        <PointList points={POINTS} getText={(path) => t(path)} />
      </ScreenScrollView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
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
        <ListGroup>
          {POINTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`points.${key}.title`)}
              subtitle={t(`points.${key}.text`)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

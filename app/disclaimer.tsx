import { useTranslation } from 'react-i18next';

import { PointList } from '@/components/settings/PointList';
import { Card } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/Headers';
import { Logo } from '@/components/ui/Logo';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

const POINTS = [
  { key: 'emergency', icon: 'medkit', tone: 'danger' },
  { key: 'limits', icon: 'alert-circle', tone: 'warning' },
  { key: 'medicine', icon: 'bandage', tone: 'primary' },
  { key: 'sources', icon: 'library', tone: 'primary' },
  { key: 'species', icon: 'paw', tone: 'primary' },
] as const;

export default function DisclaimerScreen() {
  const { t } = useTranslation('disclaimer');
  return (
    <Screen header={<BackHeader title={t('title')} />} isOfflinePillHidden>
      <ScreenScrollView>
        <Card variant="hero">
          <Logo size={48} />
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

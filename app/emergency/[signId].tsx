import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StepRow } from '@/components/chat/StepRow';
import { FindVetButton } from '@/components/emergency/FindVetButton';
import { PoisonLineButton } from '@/components/emergency/PoisonLines';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { emergencySigns } from '@/domain/emergencyGuide';

export default function FirstAidScreen() {
  const { t } = useTranslation(['emergency', 'chat', 'common']);
  const { signId } = useLocalSearchParams<{ signId: string }>();
  const sign = emergencySigns.find(({ id }) => id === signId);
  if (!sign) return <Redirect href="/emergency" />;

  return (
    <Screen
      header={<BackHeader title={t('firstAid')} />}
      footer={<FindVetButton variant="danger" />}
      isOfflinePillHidden
    >
      <ScreenScrollView>
        <Badge tone="danger" icon="warning" label={t('headline')} />
        <Text role="heading" variant="title">
          {sign.title}
        </Text>
        <Text color="textMuted">{sign.description}</Text>
        <Card>
          <SectionLabel>{t('chat:sections.nextSteps')}</SectionLabel>
          {sign.steps.map(({ text, tone }) => (
            <StepRow key={text} tone={tone}>
              {text}
            </StepRow>
          ))}
        </Card>
        {sign.id === 'suspected-poisoning' && <PoisonLineButton />}
        <Text variant="footnote" color="textMuted" align="center">
          {t('common:vetDisclaimer')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

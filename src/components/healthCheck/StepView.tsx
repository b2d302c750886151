import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PhotoReview } from '@/hooks/useHealthChecks';
import type { HealthCheckStep, Species, StepQuestion } from '@/network/generated';

import { AreaIllustration } from './AreaIllustration';
import { StepPhoto } from './StepPhoto';
import { StepQuestions } from './StepQuestions';

interface StepViewProps {
  step: HealthCheckStep;
  species: Species;
  review: PhotoReview;
  /** Shown above the step. */
  children: ReactNode;
  onAnswer: (questions: StepQuestion[], isYes: boolean) => void;
  onRemovePhoto: () => void;
}

export function StepView({
  step,
  species,
  review,
  children,
  onAnswer,
  onRemovePhoto,
}: StepViewProps) {
  const { t } = useTranslation('healthCheck');
  const { area, title, instructions } = step;
  return (
    <ScreenScrollView>
      {children}
      <AreaIllustration species={species} area={area} label={t('step.illustration', { title })} />
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{instructions}</Text>
      </Column>
      <StepPhoto step={step} review={review} onRemove={onRemovePhoto} />
      <StepQuestions step={step} onAnswer={onAnswer} />
    </ScreenScrollView>
  );
}

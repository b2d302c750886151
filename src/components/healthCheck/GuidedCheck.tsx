import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmergencyBanner } from '@/components/emergency/EmergencyBanner';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/design/tokens';
import {
  findRedFlag,
  findResumeIndex,
  isStepStarted,
  listUnansweredQuestions,
} from '@/domain/healthCheck';
import { useDraftEditor } from '@/hooks/useHealthCheckDraft';
import { usePhotoReview } from '@/hooks/useHealthChecks';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { HealthCheckStep, PetResponse, StepQuestion } from '@/network/generated';

import { RedFlagScreen } from './RedFlagScreen';
import { RestartButton } from './RestartButton';
import { StepView } from './StepView';

interface GuidedCheckProps {
  pet: PetResponse;
  initialSteps: HealthCheckStep[];
}

export function GuidedCheck({ pet, initialSteps }: GuidedCheckProps) {
  const { t } = useTranslation('healthCheck');
  const isOnline = useIsOnline();
  const editor = useDraftEditor(pet.id, initialSteps);
  const { steps, finish } = editor;
  const [stepIndex, setStepIndex] = useState(() => findResumeIndex(initialSteps));
  const [openedRedFlag, setOpenedRedFlag] = useState<StepQuestion>();
  const review = usePhotoReview((photoId) => editor.setPhoto(stepIndex, photoId));
  const step = steps[stepIndex];
  if (!step) return null;

  const redFlag = findRedFlag(steps);
  const remainingCount = listUnansweredQuestions(step).length;
  const isLastStep = stepIndex === steps.length - 1;
  const isBusy = review.isPending || finish.isPending;
  const progressText = t('step.progress', { number: stepIndex + 1, count: steps.length });

  function answerQuestions(questions: StepQuestion[], isYes: boolean) {
    editor.answerQuestions(questions, isYes);
    setOpenedRedFlag(questions.find((question) => isYes && question.emergencyAnswer));
  }

  function showStep(index: number) {
    review.reset();
    setStepIndex(index);
  }

  function finishCheck() {
    finish.mutate(undefined, { onSuccess: ({ id }) => router.replace(`/health-check/${id}`) });
  }

  function getButtonLabel(): string {
    if (remainingCount > 0) return t('step.remaining', { count: remainingCount });
    return t(isLastStep ? 'step.finish' : 'step.next');
  }

  if (openedRedFlag?.emergencyAnswer) {
    return (
      <RedFlagScreen
        answer={openedRedFlag.emergencyAnswer}
        petName={pet.name}
        onRetract={() => answerQuestions([openedRedFlag], false)}
        onClose={() => setOpenedRedFlag(undefined)}
      />
    );
  }

  const restartButton = (
    <RestartButton
      restart={editor.restart}
      isDisabled={!isOnline || isBusy || !steps.some(isStepStarted)}
      onRestarted={() => showStep(0)}
    />
  );
  const footer = (
    <>
      {editor.hasSaveFailed && finish.isIdle && (
        <Notice tone="warning">{t('step.saveFailed')}</Notice>
      )}
      {isLastStep && !isOnline && <Notice tone="neutral">{t('step.finishOffline')}</Notice>}
      <ErrorNotice error={finish.error} />
      <Row gap="sm">
        {stepIndex > 0 && (
          <IconButton
            icon="arrow-back"
            size={sizes.button}
            label={t('step.previous')}
            isDisabled={isBusy}
            onPress={() => showStep(stepIndex - 1)}
          />
        )}
        <Button
          label={getButtonLabel()}
          isLoading={finish.isPending}
          isDisabled={remainingCount > 0 || isBusy || (isLastStep && !isOnline)}
          onPress={isLastStep ? finishCheck : () => showStep(stepIndex + 1)}
          style={styles.mainButton}
        />
      </Row>
    </>
  );

  return (
    <Screen header={<BackHeader title={t('title')} actions={restartButton} />} footer={footer}>
      <Column gap="xs" style={styles.progress}>
        <Text variant="captionStrong" color="textMuted" aria-live="polite">
          {t('step.subject', { name: pet.name, progress: progressText })}
        </Text>
        <ProgressBar label={progressText} fraction={(stepIndex + 1) / steps.length} />
      </Column>
      <StepView
        key={step.area}
        step={step}
        species={pet.species}
        review={review}
        onAnswer={answerQuestions}
        onRemovePhoto={() => editor.setPhoto(stepIndex, null)}
      >
        {redFlag && (
          <EmergencyBanner petName={pet.name} style={styles.banner}>
            <Button
              label={t('redFlag.firstAid')}
              variant="onEmergencyOutline"
              onPress={() => setOpenedRedFlag(redFlag)}
            />
          </EmergencyBanner>
        )}
      </StepView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  banner: { marginHorizontal: -spacing.lg },
  mainButton: { flex: 1 },
});

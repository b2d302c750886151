import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/tokens';
import { listUnansweredQuestions } from '@/domain/healthCheck';
import type { HealthCheckStep, StepQuestion } from '@/network/generated';

interface StepQuestionsProps {
  step: HealthCheckStep;
  onAnswer: (questions: StepQuestion[], isYes: boolean) => void;
}

export function StepQuestions({ step, onAnswer }: StepQuestionsProps) {
  const { t } = useTranslation(['healthCheck', 'common']);
  const unanswered = listUnansweredQuestions(step);
  return (
    <>
      <SectionLabel>{t('step.questions')}</SectionLabel>
      <ListGroup>
        {step.questions.map((question) => (
          <Row key={question.id} wrap gap="sm" style={styles.row}>
            <Column gap="xs" style={styles.texts}>
              <Text>{question.text}</Text>
              {question.hint && (
                <Text variant="caption" color="textMuted">
                  {question.hint}
                </Text>
              )}
            </Column>
            <Row role="radiogroup" aria-label={question.text} gap="sm">
              {[true, false].map((isYes) => {
                const label = t(isYes ? 'common:answers.yes' : 'common:answers.no');
                return (
                  <Chip
                    key={label}
                    role="radio"
                    label={label}
                    accessibilityLabel={t('step.answer', { label, question: question.text })}
                    isSelected={step.answers[question.id] === isYes}
                    onPress={() => onAnswer([question], isYes)}
                  />
                );
              })}
            </Row>
          </Row>
        ))}
      </ListGroup>
      {/* It follows the questions, so that the owner has read them before dismissing them. */}
      {unanswered.length > 0 && (
        <Button
          variant="text"
          icon="checkmark-done"
          label={t(unanswered.length === step.questions.length ? 'step.noToAll' : 'step.noToRest')}
          onPress={() => onAnswer(unanswered, false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});

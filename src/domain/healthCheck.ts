import { i18n } from '@/i18n';
import type {
  AreaAnswers,
  HealthCheckResponse,
  HealthCheckStep,
  StepQuestion,
} from '@/network/generated';

export const MAX_AREA_SCORE = 10;
export const MAX_TOTAL = 60;

export function listUnansweredQuestions({ questions, answers }: HealthCheckStep): StepQuestion[] {
  return questions.filter((question) => answers[question.id] === undefined);
}

export function isStepStarted({ answers, photoId }: HealthCheckStep): boolean {
  return photoId !== null || Object.keys(answers).length > 0;
}

/** The first step with an unanswered question, or the last step. */
export function findResumeIndex(steps: HealthCheckStep[]): number {
  const index = steps.findIndex((step) => listUnansweredQuestions(step).length > 0);
  return index === -1 ? steps.length - 1 : index;
}

/** The first red-flag question that was answered yes. */
export function findRedFlag(steps: HealthCheckStep[]): StepQuestion | undefined {
  return steps
    .flatMap(({ questions, answers }) => questions.filter((question) => answers[question.id]))
    .find((question) => question.emergencyAnswer !== null);
}

export function toAreaAnswers({ area, answers, photoId }: HealthCheckStep): AreaAnswers {
  return { area, answers, photoId };
}

export function findWeakestArea({ areas, weakestArea }: HealthCheckResponse) {
  return areas.find(({ area }) => area === weakestArea);
}

/** "Up 3 points", "Down 1 point" or "No change". */
export function describeChange(change: number): string {
  if (change === 0) return i18n.t('result.unchanged', { ns: 'healthCheck' });
  const key = change > 0 ? 'result.up' : 'result.down';
  return i18n.t(key, { ns: 'healthCheck', count: Math.abs(change) });
}

/** "+1", "−2" or "Same". */
export function formatChange(change: number): string {
  if (change === 0) return i18n.t('result.same', { ns: 'healthCheck' });
  return change > 0 ? `+${change}` : `−${-change}`;
}

export function getScoreTone(score: number): 'success' | 'warning' | 'danger' {
  if (score >= 8) return 'success';
  return score >= 4 ? 'warning' : 'danger';
}

import { addHours } from 'date-fns/addHours';
import { compareAsc } from 'date-fns/compareAsc';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { endOfDay } from 'date-fns/endOfDay';
import { isAfter } from 'date-fns/isAfter';
import { isEqual } from 'date-fns/isEqual';
import { max } from 'date-fns/max';

import type { ReminderCategory, ReminderResponse } from '@/network/generated';

export const REMINDER_CATEGORIES = ['medication', 'booster', 'checkup'] as const;
export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;

// The server applies the same two limits. The app needs them while it is offline.
const CLEAR_DELAY_HOURS = 24;
const EARLY_DOSE_WINDOW_HOURS = 2;

/** A "done" or "skipped" mark that the server has not confirmed. */
export interface Completion extends Pick<
  Reminder,
  'seriesId' | 'title' | 'dueAt' | 'isSkipped' | 'isProvisional'
> {
  reminderId: string;
  doneAt: string;
}

/** One occurrence. */
export interface Reminder extends ReminderResponse {
  queuedCompletion?: Completion;
  /** Follows a queued completion. The server has not created it, so `id` is only local. */
  isProvisional?: boolean;
}

/** A reminder as the owner thinks of it: its open occurrence, and the latest completed one. */
export interface ReminderSeries {
  /** `pending`, or else `completed`. */
  current: Reminder;
  pending?: Reminder;
  completed?: Reminder;
}

export interface ReminderListRow {
  reminder: Reminder;
  series: ReminderSeries;
}

/** Drops the notification times that the dose given at `doneAt` covers. */
function listRemainingTimes({ dueAt, upcomingOccurrences }: ReminderResponse, doneAt: string) {
  const coveredUntil = max([dueAt, doneAt]);
  const laterTimes = upcomingOccurrences.filter((time) => isAfter(time, coveredUntil));
  const [nextTime] = laterTimes;
  if (!nextTime) return [];

  const previousTime = max([dueAt, ...upcomingOccurrences.filter((t) => !laterTimes.includes(t))]);
  const isNextDoseGivenEarly =
    !isAfter(nextTime, addHours(doneAt, EARLY_DOSE_WINDOW_HOURS)) &&
    differenceInMilliseconds(nextTime, doneAt) < differenceInMilliseconds(doneAt, previousTime);
  return isNextDoseGivenEarly ? laterTimes.slice(1) : laterTimes;
}

export function isCompletionOf(completion: Completion, { id, seriesId, dueAt }: Reminder): boolean {
  return completion.isProvisional
    ? completion.seriesId === seriesId && isEqual(completion.dueAt, dueAt)
    : completion.reminderId === id;
}

/**
 * Shows each queued completion as if the server had confirmed it, followed by a provisional
 * successor, so that dose after dose can be marked offline.
 */
export function applyCompletions(reminders: Reminder[], completions: Completion[]): Reminder[] {
  return reminders.flatMap((reminder) => {
    const queuedCompletion = completions.find((item) => isCompletionOf(item, reminder));
    if (!queuedCompletion || reminder.doneAt) return [reminder];

    const { doneAt, isSkipped } = queuedCompletion;
    const outcome = { status: 'done' as const, doneAt, isSkipped, upcomingOccurrences: [] };
    const completed: Reminder = { ...reminder, ...outcome, queuedCompletion };
    const upcomingOccurrences = listRemainingTimes(reminder, doneAt);
    const [dueAt] = upcomingOccurrences;
    if (!dueAt) return [completed];

    const successor: Reminder = {
      ...reminder,
      id: `${reminder.seriesId}:${dueAt}`,
      dueAt,
      lastGivenAt: isSkipped ? reminder.lastGivenAt : doneAt,
      upcomingOccurrences,
      isProvisional: true,
    };
    return [completed, ...applyCompletions([successor], completions)];
  });
}

export function findSeries(reminders: Reminder[], seriesId: string): ReminderSeries | undefined {
  const occurrences = reminders
    .filter((reminder) => reminder.seriesId === seriesId)
    .sort((a, b) => compareAsc(b.dueAt, a.dueAt));
  const pending = occurrences.find(({ doneAt }) => !doneAt);
  const completed = occurrences.find(({ doneAt }) => doneAt);
  const current = pending ?? completed;
  return current && { current, pending, completed };
}

export function isDue({ doneAt, dueAt }: Reminder, now: Date): boolean {
  return !doneAt && !isAfter(dueAt, now);
}

/** True if marking the open occurrence would follow a recent mark and be well before its time. */
export function isMarkedEarly({ pending, completed }: ReminderSeries, now: Date): boolean {
  return !!pending && !!completed && isAfter(pending.dueAt, addHours(now, EARLY_DOSE_WINDOW_HOURS));
}

function isCleared({ doneAt, queuedCompletion }: Reminder, now: Date): boolean {
  return !!doneAt && !queuedCompletion && !isAfter(addHours(doneAt, CLEAR_DELAY_HOURS), now);
}

/**
 * Lists a category by due time, so that a row keeps its position when it is marked. A completed
 * row stands for its successor until the day that the successor is due.
 */
export function buildReminderRows(
  reminders: Reminder[],
  category: ReminderCategory,
  now: Date,
): ReminderListRow[] {
  const listed = reminders.filter((reminder) => !isCleared(reminder, now));
  return listed
    .filter((reminder) => reminder.category === category)
    .flatMap((reminder) => {
      const series = findSeries(listed, reminder.seriesId) ?? { current: reminder };
      const isShown = reminder.doneAt
        ? reminder === series.completed
        : !series.completed || !isAfter(reminder.dueAt, endOfDay(now));
      return isShown ? [{ reminder, series }] : [];
    })
    .sort((a, b) => compareAsc(a.reminder.dueAt, b.reminder.dueAt));
}

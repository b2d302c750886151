import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '@/i18n';

import { formatDayAndTime, formatRelativeDay, formatTime, parseDate } from './dates';
import { isDue, type Reminder, type ReminderListRow } from './reminders';
import { capitalizeText, joinDetails } from './text';

const t = i18n.getFixedT(null, 'reminders');

/** Reads the API's "08:30:00" as that time on a day without a daylight saving change. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parseDate(`2000-01-01T${timeOfDay}`);
}

/** "today" or "Jan 6", for the middle of a sentence. */
export function formatDayInSentence(date: string): string {
  const day = formatRelativeDay(date);
  return Math.abs(differenceInCalendarDays(date, new Date())) <= 1 ? day.toLowerCase() : day;
}

/** "today, 8:00 AM", for the middle of a sentence. */
export function formatTimeInSentence(date: string): string {
  return `${formatDayInSentence(date)}, ${formatTime(date)}`;
}

/** "daily", "every 3 months" or "twice a day". It is null for a one-off. */
function formatRepeat({ repeat, interval, timesOfDay }: Reminder): string | null {
  if (repeat === 'none') return null;
  if (repeat === 'daily' && interval === 1 && timesOfDay.length > 1) {
    const count = timesOfDay.length;
    return count === 2 ? t('repeat.twiceDaily') : t('repeat.timesDaily', { count });
  }
  return t(`repeat.${repeat}`, { count: interval });
}

/** "Every 3 months at 8:00 AM, 8:00 PM". It is null for a one-off. */
export function formatSchedule({ repeat, interval, timesOfDay }: Reminder): string | null {
  if (repeat === 'none') return null;
  const text = t('detail.repeatsAt', {
    repeat: t(`repeat.${repeat}`, { count: interval }),
    times: timesOfDay.map((time) => formatTime(parseTimeOfDay(time))).join(', '),
  });
  return capitalizeText(text);
}

export function getOutcome({ isSkipped, category }: Reminder): 'skipped' | 'given' | 'done' {
  if (isSkipped) return 'skipped';
  return category === 'medication' ? 'given' : 'done';
}

/** "Given today, 8:02 AM" */
export function formatOutcome(reminder: Reminder): string {
  const time = formatTimeInSentence(reminder.doneAt ?? reminder.dueAt);
  return t(`status.${getOutcome(reminder)}`, { time });
}

/** "Overdue · today, 8:00 AM · daily" or "Given today, 8:02 AM · next tomorrow" */
export function formatRowStatus({ reminder, series }: ReminderListRow, now: Date): string {
  const { dueAt, doneAt } = reminder;
  if (doneAt) {
    const nextTime = series.pending?.dueAt;
    const next = nextTime && t('status.next', { day: formatDayInSentence(nextTime) });
    return joinDetails(formatOutcome(reminder), next);
  }
  return isDue(reminder, now)
    ? joinDetails(t('status.overdue'), formatTimeInSentence(dueAt), formatRepeat(reminder))
    : joinDetails(formatDayAndTime(dueAt), formatRepeat(reminder));
}

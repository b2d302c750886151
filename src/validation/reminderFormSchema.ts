import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isValid } from 'date-fns/isValid';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import * as z from 'zod/mini';

import { MAX_DOSE_LENGTH, MAX_NAME_LENGTH, MAX_REPEAT_INTERVAL } from '@/config/limits';
import { parseDate, toCalendarDate } from '@/domain/dates';
import { REMINDER_CATEGORIES, REPEATS } from '@/domain/reminders';
import { parseTimeOfDay } from '@/domain/reminderTexts';
import { i18n } from '@/i18n';
import type { ReminderFields, ReminderResponse } from '@/network/generated';

const DEFAULT_HOUR = 9;

const t = i18n.getFixedT(null, 'reminders');

const limitLength = (limit: number) => z.maxLength(limit, t('invalid.tooLong', { limit }));

const fieldsSchema = z.object({
  petId: z.string(),
  category: z.enum(REMINDER_CATEGORIES),
  title: z
    .string()
    .check(z.trim(), z.minLength(1, t('invalid.titleMissing')), limitLength(MAX_NAME_LENGTH)),
  dose: z.string().check(z.trim(), limitLength(MAX_DOSE_LENGTH)),
  date: z.date(),
  /** Only the hour and minute of each `time` count. */
  times: z.array(z.object({ time: z.date() })),
  repeat: z.enum(REPEATS),
  interval: z.string().check(z.trim()),
  endsOn: z.nullable(z.date()),
});

export type ReminderFormValues = z.infer<typeof fieldsSchema>;

/** The route parameters that prefill a new reminder. `date` is a calendar date. */
export type ReminderPrefill = Partial<Record<'category' | 'title' | 'date' | 'repeat', string>>;

function setTime(date: Date, time: Date): Date {
  return set(startOfDay(date), { hours: time.getHours(), minutes: time.getMinutes() });
}

const listDayTimes = ({ date, times }: ReminderFormValues) =>
  times.map(({ time }) => setTime(date, time));

/** The instant from which the server looks for the first occurrence. */
function getStartTime(values: ReminderFormValues, now: Date, edited?: ReminderResponse): Date {
  const dayTimes = listDayTimes(values);
  if (values.repeat === 'none') return min(dayTimes);

  // Today's times that have passed are left out, so that a new reminder does not start overdue.
  const earliestStarts = [min(dayTimes)];
  if (isSameDay(values.date, now)) earliestStarts.push(startOfMinute(now));
  if (!edited || !isSameDay(edited.dueAt, values.date)) return max(earliestStarts);

  // An edit neither drops an overdue dose nor brings back one that was given earlier that day.
  const dueAt = parseDate(edited.dueAt);
  if (dayTimes.some((time) => +time === +dueAt) && dueAt <= now) return dueAt;
  const pastDoseEnds = edited.timesOfDay
    .map((time) => setTime(dueAt, parseTimeOfDay(time)))
    .filter((time) => time < dueAt)
    .map((time) => addMinutes(time, 1));
  return max([...earliestStarts, ...pastDoseEnds]);
}

export function createReminderFormSchema(edited?: ReminderResponse) {
  return fieldsSchema.check(
    z.superRefine((values, context) => {
      const addIssue = (path: (string | number)[], message: string) =>
        context.addIssue({ code: 'custom', path, message });
      const now = new Date();
      const dayTimes = listDayTimes(values).map(Number);
      const startTime = getStartTime(values, now, edited);

      dayTimes.forEach((time, index) => {
        const isDuplicate = dayTimes.indexOf(time) < index;
        if (isDuplicate) addIssue(['times', index, 'time'], t('invalid.duplicateTime'));
      });
      if (values.repeat === 'none') {
        const isUnchanged = edited && +startTime === +startOfMinute(edited.dueAt);
        if (dayTimes.length > 1) addIssue(['repeat'], t('invalid.timesNeedRepeat'));
        else if (startTime < startOfMinute(now) && !isUnchanged) {
          addIssue(['times', 0, 'time'], t('invalid.timePassed'));
        }
        return;
      }
      const interval = /^\d+$/.test(values.interval) ? Number(values.interval) : 0;
      if (interval < 1 || interval > MAX_REPEAT_INTERVAL) {
        addIssue(['interval'], t('invalid.interval', { limit: MAX_REPEAT_INTERVAL }));
      }
      if (values.endsOn && max(listDayTimes({ ...values, date: values.endsOn })) < startTime) {
        addIssue(['endsOn'], t('invalid.endsTooEarly'));
      }
    }),
  );
}

export function toReminderFields(
  values: ReminderFormValues,
  now: Date,
  edited?: ReminderResponse,
): ReminderFields {
  const { category, title, dose, times, repeat, interval, endsOn } = values;
  const fields = {
    category,
    title,
    dose: (category === 'medication' && dose) || null,
    dueAt: getStartTime(values, now, edited).toISOString(),
    repeat,
  };
  if (repeat === 'none') return fields;
  return {
    ...fields,
    interval: Number(interval),
    timesOfDay: times.map(({ time }) => format(time, 'HH:mm:00')),
    endsOn: endsOn && toCalendarDate(endsOn),
  };
}

export function getEditedValues(reminder: ReminderResponse): ReminderFormValues {
  const { petId, category, title, dose, repeat, interval, timesOfDay, endsOn } = reminder;
  const date = parseDate(reminder.dueAt);
  // A one-off keeps its instant when the time zone changes, so its time comes from `dueAt`.
  const times = repeat === 'none' ? [date] : timesOfDay.map(parseTimeOfDay);
  return {
    petId,
    category,
    title,
    dose: dose ?? '',
    date,
    times: times.map((time) => ({ time })),
    repeat,
    interval: String(interval),
    endsOn: endsOn ? parseDate(endsOn) : null,
  };
}

/** Starts at the next full hour, or in the morning of a later `prefill.date`. */
export function getNewValues(
  petId: string,
  prefill: ReminderPrefill,
  now: Date,
): ReminderFormValues {
  const prefilledTime = set(parseDate(prefill.date ?? ''), { hours: DEFAULT_HOUR });
  const isPrefilled = isValid(prefilledTime) && prefilledTime > now;
  const date = isPrefilled ? prefilledTime : startOfHour(addHours(now, 1));
  return {
    petId,
    category: REMINDER_CATEGORIES.find((item) => item === prefill.category) ?? 'medication',
    title: prefill.title ?? '',
    dose: '',
    date,
    times: [{ time: date }],
    repeat: REPEATS.find((item) => item === prefill.repeat) ?? 'none',
    interval: '1',
    endsOn: null,
  };
}

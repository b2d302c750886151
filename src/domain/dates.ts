// date-fns is imported by subpath because Metro does not remove unused exports.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/i18n';

/** A Date, an ISO timestamp, or a calendar date ("2027-01-31"), which is read as local. */
type DateInput = Date | string;

export function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** "2027-01-31", the API's calendar date, in the device's time zone. */
export function toCalendarDate(value: DateInput): string {
  return format(parseDate(value), 'yyyy-MM-dd');
}

/** "Dec 12, 2026" */
export function formatFullDate(value: DateInput): string {
  return format(parseDate(value), 'MMM d, yyyy');
}

/** "Jan 6", with the year when it is not the current one. */
export function formatShortDate(value: DateInput): string {
  const date = parseDate(value);
  return isThisYear(date) ? format(date, 'MMM d') : formatFullDate(date);
}

/** "January 2027" */
export function formatMonth(value: DateInput): string {
  return format(parseDate(value), 'MMMM yyyy');
}

/** "4:30 PM" */
export function formatTime(value: DateInput): string {
  return format(parseDate(value), 'h:mm a');
}

/** "Today", "Yesterday", "Tomorrow" or a short date. */
export function formatRelativeDay(value: DateInput): string {
  const dayOffset = differenceInCalendarDays(parseDate(value), new Date());
  if (dayOffset === 0) return i18n.t('dates.today');
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  if (dayOffset === 1) return i18n.t('dates.tomorrow');
  return formatShortDate(value);
}

/** "Today, 9:41 AM" or "Jan 22, 4:30 PM" */
export function formatDayAndTime(value: DateInput): string {
  return `${formatRelativeDay(value)}, ${formatTime(value)}`;
}

/** "8 months" below two years, then "5 years". */
export function formatAgeInMonths(monthCount: number): string {
  if (monthCount < 1) return i18n.t('age.underOneMonth');
  if (monthCount === 12 || monthCount >= 24) {
    return i18n.t('age.years', { count: Math.floor(monthCount / 12) });
  }
  return i18n.t('age.months', { count: monthCount });
}

/** The age today: weeks up to 16 weeks, then as `formatAgeInMonths`. */
export function formatAgeFromBirthDate(birthDate: DateInput): string {
  const now = new Date();
  const weekCount = differenceInWeeks(now, parseDate(birthDate));
  if (weekCount >= 1 && weekCount <= 16) return i18n.t('age.weeks', { count: weekCount });
  return formatAgeInMonths(differenceInMonths(now, parseDate(birthDate)));
}

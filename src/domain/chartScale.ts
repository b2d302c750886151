import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';

export interface ChartPoint {
  date: Date;
  value: number;
}

const STEP_FACTORS = [1, 2, 5, 10];
// The axis spans at least this share of the value, so that a tiny change does not look dramatic.
const MIN_RELATIVE_SPAN = 0.1;
const MIN_DAYS_FOR_MONTH_TICKS = 90;
const MIN_DAYS_FOR_YEAR_LABELS = 366;

/** Returns two to four round values, ascending, that enclose `values`. */
export function getValueTicks(values: number[]): number[] {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(highest - lowest, Math.abs(highest) * MIN_RELATIVE_SPAN) || 1;
  const padding = (span - (highest - lowest)) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(span / 2));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= span / 2) ?? 10);
  // Padding alone never takes the axis below zero.
  const start = Math.max(lowest - padding, Math.min(lowest, 0));
  const firstIndex = Math.floor(start / step);
  const lastIndex = Math.ceil((start + span) / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(6)),
  );
}

/** Returns at most `maxCount` labeled dates from `start` to `end`: days, or months if far apart. */
export function getDateTicks(start: Date, end: Date, maxCount: number) {
  const dayCount = differenceInCalendarDays(end, start);
  if (dayCount < MIN_DAYS_FOR_MONTH_TICKS) {
    const middleOffsets = dayCount >= 4 ? [Math.round(dayCount / 2)] : [];
    return [...new Set([0, ...middleOffsets, dayCount])]
      .map((offset) => addDays(start, offset))
      .map((date) => ({ date, label: format(date, 'MMM d') }));
  }
  const hasYears = dayCount >= MIN_DAYS_FOR_YEAR_LABELS;
  const months = eachMonthOfInterval({ start, end }).filter((month) => month >= start);
  const stride = Math.ceil(months.length / (hasYears ? Math.floor(maxCount / 2) : maxCount));
  return months
    .filter((_, index) => (months.length - 1 - index) % stride === 0)
    .map((date) => ({ date, label: format(date, hasYears ? 'MMM yyyy' : 'MMM') }));
}

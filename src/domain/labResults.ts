import { i18n } from '@/i18n';
import type { RecordItem, TrendPoint } from '@/network/generated';

import { formatMonth } from './dates';

/** The part of the range bar, from 0 to 1, that the normal range covers. */
export const NORMAL_BAND = { start: 0.2, end: 0.75 };
const MAX_NAMED_RESULT_COUNT = 4;

/** The test's full name where the server knows it, otherwise the printed one. */
export function getTestName(item: RecordItem): string {
  return item.testName ?? item.name;
}

function countDecimals(value: number): number {
  return String(value).split('.')[1]?.length ?? 0;
}

/** "10–125", "under 14" or "over 2". Returns null when the report prints no range. */
export function formatRange({ rangeLow: low, rangeHigh: high }: RecordItem): string | null {
  if (low !== null && high !== null) {
    const decimalCount = Math.max(countDecimals(low), countDecimals(high));
    return `${low.toFixed(decimalCount)}–${high.toFixed(decimalCount)}`;
  }
  if (high !== null) return i18n.t('records:range.under', { high });
  return low === null ? null : i18n.t('records:range.over', { low });
}

/** Returns the value's position on the range bar, from 0 to 1, or null if it has none. */
export function getRangePosition({ numericValue, rangeLow, rangeHigh }: RecordItem): number | null {
  const low = rangeLow ?? 0;
  if (numericValue === null || rangeHigh === null || rangeHigh <= low) return null;
  const fraction = (numericValue - low) / (rangeHigh - low);
  const position = NORMAL_BAND.start + fraction * (NORMAL_BAND.end - NORMAL_BAND.start);
  return Math.min(Math.max(position, 0), 1);
}

function findPreviousResult(item: RecordItem, recordId: string): TrendPoint | undefined {
  return item.trend[item.trend.findIndex((point) => point.recordId === recordId) - 1];
}

function describeChange(item: RecordItem, recordId: string): string | null {
  const previous = findPreviousResult(item, recordId);
  if (!previous || item.numericValue === null || item.numericValue === previous.value) return null;
  const direction = item.numericValue > previous.value ? 'higher' : 'lower';
  return i18n.t(`records:summary.${direction}`, { month: formatMonth(previous.measuredOn) });
}

function joinNames(items: RecordItem[]): string {
  const names = items.slice(0, MAX_NAMED_RESULT_COUNT).map(getTestName);
  const otherCount = items.length - names.length;
  if (otherCount > 0) names.push(i18n.t('records:summary.others', { count: otherCount }));
  const last = names.pop() ?? '';
  return names.length ? i18n.t('records:summary.list', { first: names.join(', '), last }) : last;
}

/** Says which results are outside their range. Returns null when none is. */
export function summarizeFlaggedResults(items: RecordItem[], recordId: string): string | null {
  const flaggedItems = items.filter(({ flag }) => flag === 'high' || flag === 'low');
  const [firstItem] = flaggedItems;
  if (!firstItem) return null;

  const sentences = (['high', 'low'] as const).map((flag) => {
    const group = flaggedItems.filter((item) => item.flag === flag);
    const count = group.length;
    return count > 0 && i18n.t(`records:summary.${flag}`, { names: joinNames(group), count });
  });
  const change = flaggedItems.length === 1 && describeChange(firstItem, recordId);
  return [...sentences, change, i18n.t('records:summary.advice')].filter(Boolean).join(' ');
}

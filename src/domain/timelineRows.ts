import type { TimelineEntryResponse } from '@/network/generated';

import { formatMonth } from './dates';

export type TimelineRow =
  | { type: 'month'; key: string; label: string }
  | { type: 'entry'; key: string; entry: TimelineEntryResponse; isFirst: boolean; isLast: boolean };

/** Inserts a heading before each month. `isFirst` and `isLast` are relative to the month. */
export function buildTimelineRows(entries: TimelineEntryResponse[]): TimelineRow[] {
  const months = entries.map((entry) => formatMonth(entry.occurredOn));
  return entries.flatMap((entry, index): TimelineRow[] => {
    const month = formatMonth(entry.occurredOn);
    const isFirst = month !== months[index - 1];
    const isLast = month !== months[index + 1];
    const row: TimelineRow = { type: 'entry', key: entry.id, entry, isFirst, isLast };
    return isFirst ? [{ type: 'month', key: month, label: month }, row] : [row];
  });
}

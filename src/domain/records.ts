import { i18n } from '@/i18n';
import type { MediaRef, RecordItem, RecordVaccine } from '@/network/generated';
import type { LocalFile } from '@/platform/files';

import { toCalendarDate } from './dates';

/** The files of one record: a single file, or a photo of each page in order. */
export type RecordFiles = LocalFile[];

export const RECORD_TYPES = ['lab', 'vaccine', 'invoice', 'other'] as const;

const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;

export function isImage(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

/** "Photo" or "PDF, 2 pages" */
export function describeFile({ mime, pageCount }: MediaRef): string {
  return isImage(mime) ? i18n.t('media:photo') : i18n.t('media:pdf', { count: pageCount });
}

/** "148 U/L" */
export function formatItemValue({ value, unit }: Pick<RecordItem, 'value' | 'unit'>): string {
  return unit ? `${value} ${unit}` : value;
}

/** "£52.80". An invoice line's unit is its currency code. */
export function formatAmount(item: RecordItem): string {
  const { numericValue, unit } = item;
  if (numericValue === null || !unit || !CURRENCY_CODE_PATTERN.test(unit)) {
    return formatItemValue(item);
  }
  return numericValue.toLocaleString('en-US', { style: 'currency', currency: unit });
}

/** The formatted sum of two or more invoice lines, or null unless all are amounts in one currency. */
export function formatChargeSum(items: RecordItem[]): string | null {
  const [first, ...others] = items;
  if (!first || others.length === 0) return null;
  if (items.some(({ numericValue, unit }) => numericValue === null || unit !== first.unit)) {
    return null;
  }
  const sum = items.reduce((total, { numericValue }) => total + numericValue!, 0);
  return formatAmount({ ...first, value: sum.toFixed(2), numericValue: sum });
}

export type VaccineStatus = 'current' | 'pastDue' | 'superseded' | 'noDueDate';

/** `vaccines` are all doses of one record, where a later dose of a vaccine supersedes `vaccine`. */
export function getVaccineStatus(
  vaccine: RecordVaccine,
  vaccines: RecordVaccine[],
  now: Date,
): VaccineStatus {
  const hasLaterDose = vaccines.some(
    ({ name, givenOn }) =>
      name.toLowerCase() === vaccine.name.toLowerCase() && givenOn > vaccine.givenOn,
  );
  if (hasLaterDose) return 'superseded';
  if (!vaccine.dueOn) return 'noDueDate';
  return vaccine.dueOn < toCalendarDate(now) ? 'pastDue' : 'current';
}

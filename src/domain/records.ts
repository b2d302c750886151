import { i18n } from '@/i18n';
import type { MediaRef, RecordItem } from '@/network/generated';
import type { LocalFile } from '@/platform/files';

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

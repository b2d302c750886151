import * as z from 'zod/mini';

import { parseDate, toCalendarDate } from '@/domain/dates';
import { RECORD_TYPES } from '@/domain/records';
import { convertWeight, parseWeightKg, type WeightUnit } from '@/domain/weight';
import { i18n } from '@/i18n';
import type { RecordResponse, RecordUpdate, ReviewReason } from '@/network/generated';

import { createWeightSchema, listSchema } from './petFormSchema';

const LIMIT_PATTERN = /^(-?(\d+[.,]?\d*|[.,]\d+))?$/;
// A comma before exactly three digits separates thousands. Any other comma is a decimal comma.
const THOUSANDS_SEPARATOR = /^(-?[1-9]\d*),(?=\d{3}$)/;

function parseLimit(text: string): number | null {
  return text ? Number(text.replace(THOUSANDS_SEPARATOR, '$1').replace(',', '.')) : null;
}

const textSchema = z.string().check(z.trim());
const requiredTextSchema = textSchema.check(z.minLength(1, i18n.t('records:form.nameRequired')));
const limitSchema = textSchema.check(z.regex(LIMIT_PATTERN, i18n.t('records:form.badNumber')));
/** Null for a field that is not marked, and for one that the owner has confirmed. */
const reviewReasonSchema = z.custom<ReviewReason | null>();

const itemSchema = z
  .object({
    name: requiredTextSchema,
    value: textSchema,
    unit: textSchema,
    rangeLow: limitSchema,
    rangeHigh: limitSchema,
    reviewReason: reviewReasonSchema,
  })
  .check(
    z.refine(
      ({ rangeLow, rangeHigh }) =>
        !((parseLimit(rangeLow) ?? -Infinity) > (parseLimit(rangeHigh) ?? Infinity)),
      { path: ['rangeHigh'], message: i18n.t('records:form.badRange') },
    ),
  );

const vaccineSchema = z
  .object({
    name: requiredTextSchema,
    givenOn: z.date(),
    dueOn: z.nullable(z.date()),
    reviewReason: reviewReasonSchema,
  })
  .check(
    z.refine(({ givenOn, dueOn }) => !dueOn || toCalendarDate(dueOn) > toCalendarDate(givenOn), {
      path: ['dueOn'],
      message: i18n.t('records:form.dueBeforeGiven'),
    }),
  );

export function createRecordFormSchema(weightUnit: WeightUnit) {
  return z.object({
    title: requiredTextSchema,
    type: z.enum(RECORD_TYPES),
    recordDate: z.nullable(z.date()),
    clinic: textSchema,
    weight: createWeightSchema(weightUnit),
    allergies: listSchema,
    reviewReasons: z.object({
      recordDate: reviewReasonSchema,
      clinic: reviewReasonSchema,
      weightKg: reviewReasonSchema,
    }),
    items: z.array(itemSchema),
    vaccines: z.array(vaccineSchema),
  });
}

export type RecordFormValues = z.input<ReturnType<typeof createRecordFormSchema>>;
export type RecordFormOutput = z.output<ReturnType<typeof createRecordFormSchema>>;

export function toRecordFormValues(record: RecordResponse, unit: WeightUnit): RecordFormValues {
  return {
    title: record.title,
    type: record.type,
    recordDate: record.recordDate ? parseDate(record.recordDate) : null,
    clinic: record.clinic ?? '',
    weight: record.weightKg ? String(convertWeight(record.weightKg, unit)) : '',
    allergies: record.allergies.join(', '),
    reviewReasons: record.reviewReasons,
    items: record.extracted.items.map((item) => ({
      name: item.name,
      value: item.value,
      unit: item.unit ?? '',
      rangeLow: String(item.rangeLow ?? ''),
      rangeHigh: String(item.rangeHigh ?? ''),
      reviewReason: item.reviewReason,
    })),
    vaccines: record.vaccines.map((vaccine) => ({
      name: vaccine.name,
      givenOn: parseDate(vaccine.givenOn),
      dueOn: vaccine.dueOn ? parseDate(vaccine.dueOn) : null,
      reviewReason: vaccine.reviewReason,
    })),
  };
}

function toRecordFields(values: RecordFormOutput, unit: WeightUnit) {
  return {
    title: values.title,
    type: values.type,
    recordDate: values.recordDate && toCalendarDate(values.recordDate),
    clinic: values.clinic || null,
    weightKg: parseWeightKg(values.weight, unit),
    allergies: values.allergies,
    items: values.items.map((item) => ({
      name: item.name,
      value: item.value,
      unit: item.unit || null,
      rangeLow: parseLimit(item.rangeLow),
      rangeHigh: parseLimit(item.rangeHigh),
      reviewReason: item.reviewReason,
    })),
    vaccines: values.vaccines.map((vaccine) => ({
      name: vaccine.name,
      givenOn: toCalendarDate(vaccine.givenOn),
      dueOn: vaccine.dueOn && toCalendarDate(vaccine.dueOn),
      reviewReason: vaccine.reviewReason,
    })),
  };
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function unmarkEditedRows<Row>(rows: Row[], originalRows: Row[]): Row[] {
  return rows.map((row) =>
    originalRows.some((original) => isEqual(original, row)) ? row : { ...row, reviewReason: null },
  );
}

/**
 * Returns the fields that the owner changed or confirmed. The server treats a sent field as
 * checked, and a later reading of the file no longer overwrites it.
 */
export function getRecordChanges(
  record: RecordResponse,
  values: RecordFormOutput,
  unit: WeightUnit,
): RecordUpdate {
  const originalValues = { ...toRecordFormValues(record, unit), allergies: record.allergies };
  const original = toRecordFields(originalValues, unit);
  const edited = toRecordFields(values, unit);
  edited.items = unmarkEditedRows(edited.items, original.items);
  edited.vaccines = unmarkEditedRows(edited.vaccines, original.vaccines);

  // A confirmed field is sent as stored, because converting a weight for display rounds it.
  const confirmedEntries = (['recordDate', 'clinic', 'weightKg'] as const)
    .filter((name) => record.reviewReasons[name] && !values.reviewReasons[name])
    .map((name) => [name, record[name]]);
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) => !isEqual(value, original[name as keyof typeof original]),
  );
  return Object.fromEntries([...confirmedEntries, ...changedEntries]);
}

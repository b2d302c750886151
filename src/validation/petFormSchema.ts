import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/config/limits';
import { parseDate, toCalendarDate } from '@/domain/dates';
import { convertWeight, formatWeight, parseWeightKg, type WeightUnit } from '@/domain/weight';
import { i18n } from '@/i18n';
import type { PetDraftOutput, Species } from '@/network/generated';

const MAX_AGE_YEARS = 35;
const MAX_LIST_LENGTH = 30;
const MAX_WEIGHT_KG = 130;

const tooLongText = i18n.t('pets:form.tooLong', { maximum: MAX_NAME_LENGTH });
const nameSchema = z.string().check(z.trim(), z.maxLength(MAX_NAME_LENGTH, tooLongText));

function splitList(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

export const listSchema = z.pipe(z.string(), z.transform(splitList)).check(
  z.refine((items) => items.every((item) => item.length <= MAX_NAME_LENGTH), tooLongText),
  z.maxLength(MAX_LIST_LENGTH, i18n.t('pets:form.tooMany', { maximum: MAX_LIST_LENGTH })),
);

function createCountSchema(maximum: number) {
  const isValid = (text: string) => /^\d*$/.test(text) && Number(text) <= maximum;
  return z.string().check(z.trim(), z.refine(isValid, i18n.t('pets:form.badCount', { maximum })));
}

export function createWeightSchema(unit: WeightUnit) {
  const isValid = (text: string) =>
    !text || (parseWeightKg(text, unit) ?? Infinity) <= MAX_WEIGHT_KG;
  const errorText = i18n.t('pets:form.badWeight', { maximum: formatWeight(MAX_WEIGHT_KG, unit) });
  return z.string().check(z.trim(), z.refine(isValid, errorText));
}

/** Validates the pet form and converts its text to the API's fields. */
export function createPetFormSchema(weightUnit: WeightUnit) {
  return z.pipe(
    z.object({
      name: nameSchema.check(z.minLength(1, i18n.t('pets:form.nameRequired'))),
      species: z.enum(['dog', 'cat']),
      breed: nameSchema,
      birthDate: z.nullable(z.date()),
      ageYears: createCountSchema(MAX_AGE_YEARS - 1),
      ageMonths: createCountSchema(11),
      sex: z.enum(['male', 'female', 'unknown']),
      neutered: z.nullable(z.boolean()),
      weight: createWeightSchema(weightUnit),
      allergies: listSchema,
      conditions: listSchema,
    }),
    z.transform(({ breed, birthDate, ageYears, ageMonths, weight, ...fields }) => {
      const hasEstimate = !birthDate && (ageYears !== '' || ageMonths !== '');
      return {
        ...fields,
        breed: breed || null,
        birthDate: birthDate && toCalendarDate(birthDate),
        ageEstimateMonths: hasEstimate ? Number(ageYears) * 12 + Number(ageMonths) : null,
        weightKg: parseWeightKg(weight, weightUnit),
      };
    }),
  );
}

export type PetFormValues = z.input<ReturnType<typeof createPetFormSchema>>;
export type PetFormOutput = z.output<ReturnType<typeof createPetFormSchema>>;

/** Accepts a draft or a saved pet. */
export function toPetFormValues(
  pet: Partial<PetDraftOutput> & { name: string; species: Species },
  weightUnit: WeightUnit,
): PetFormValues {
  const monthCount = pet.ageEstimateMonths ?? null;
  return {
    name: pet.name,
    species: pet.species,
    breed: pet.breed ?? '',
    birthDate: pet.birthDate ? parseDate(pet.birthDate) : null,
    ageYears: monthCount === null ? '' : String(Math.floor(monthCount / 12)),
    ageMonths: monthCount === null ? '' : String(monthCount % 12),
    sex: pet.sex ?? 'unknown',
    neutered: pet.neutered ?? null,
    weight: pet.weightKg ? String(convertWeight(pet.weightKg, weightUnit)) : '',
    allergies: (pet.allergies ?? []).join(', '),
    conditions: (pet.conditions ?? []).join(', '),
  };
}

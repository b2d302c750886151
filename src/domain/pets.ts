import { i18n } from '@/i18n';
import type { PetDraftOutput, PetResponse } from '@/network/generated';

import { formatAgeFromBirthDate, formatAgeInMonths } from './dates';
import { joinDetails } from './text';
import { formatWeight, type WeightUnit } from './weight';

export function formatPetAge({
  birthDate,
  ageEstimateMonths,
}: Pick<PetDraftOutput, 'birthDate' | 'ageEstimateMonths'>): string | null {
  if (birthDate) return formatAgeFromBirthDate(birthDate);
  return typeof ageEstimateMonths === 'number' ? formatAgeInMonths(ageEstimateMonths) : null;
}

/** "Female, spayed", or null when neither is known. */
export function formatPetSex({
  sex,
  neutered,
}: Pick<PetDraftOutput, 'sex' | 'neutered'>): string | null {
  if (sex !== 'male' && sex !== 'female') return neutered ? i18n.t('pets:neutered.unknown') : null;
  return neutered ? i18n.t(`pets:neutered.${sex}`) : i18n.t(`pets:sex.${sex}`);
}

/** "Beagle · 5 years · 11.5 kg" */
export function formatPetSummary(pet: PetResponse, weightUnit: WeightUnit): string {
  return joinDetails(
    pet.breed ?? i18n.t(`pets:species.${pet.species}`),
    formatPetAge(pet),
    pet.weightKg !== null && formatWeight(pet.weightKg, weightUnit),
  );
}

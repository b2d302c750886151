export type WeightUnit = 'kg' | 'lb';

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const POUND_REGION_CODES = ['US', 'LR', 'MM'];
const WEIGHT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:(kgs?|kilos?)|(lbs?|pounds?))?$/i;

export function getRegionalWeightUnit(regionCode: string | null): WeightUnit {
  return POUND_REGION_CODES.includes(regionCode ?? '') ? 'lb' : 'kg';
}

/** Converts `kg` to `unit`, rounded for display: two decimals below 10 kg, otherwise one. */
export function convertWeight(kg: number, unit: WeightUnit): number {
  const value = kg / KILOGRAMS_PER_UNIT[unit];
  const decimalCount = unit === 'kg' && Math.abs(value) < 10 ? 2 : 1;
  return Number(value.toFixed(decimalCount));
}

export function formatWeight(kg: number, unit: WeightUnit): string {
  return `${convertWeight(kg, unit)} ${unit}`;
}

/**
 * Returns the kilograms that `text` states, or null if it is not a positive number.
 * A decimal comma is accepted, and a unit in `text` takes precedence over `defaultUnit`.
 */
export function parseWeightKg(text: string, defaultUnit: WeightUnit): number | null {
  const [, numberText, kilogramSuffix, poundSuffix] = WEIGHT_PATTERN.exec(text.trim()) ?? [];
  if (numberText === undefined) return null;

  let unit = defaultUnit;
  if (kilogramSuffix) unit = 'kg';
  if (poundSuffix) unit = 'lb';
  const kg = Number(numberText.replace(',', '.')) * KILOGRAMS_PER_UNIT[unit];
  return kg > 0 ? Number(kg.toFixed(3)) : null;
}

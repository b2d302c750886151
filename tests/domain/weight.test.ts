import { formatWeight, getRegionalWeightUnit, parseWeightKg } from '@/domain/weight';

describe('parseWeightKg', () => {
  it.each(['4.2', '4,2', ' 4.2 ', '4.2kg', '4,2 kilos'])('reads "%s" as 4.2 kg', (text) => {
    expect(parseWeightKg(text, 'kg')).toBe(4.2);
  });

  it('converts from the default unit', () => {
    expect(parseWeightKg('10', 'lb')).toBe(4.536);
  });

  it('prefers a typed unit to the default unit', () => {
    expect(parseWeightKg('10 lbs', 'kg')).toBe(4.536);
  });

  it.each(['', '0', '-3', 'heavy', '4.2.1', '1e3'])('rejects "%s"', (text) => {
    expect(parseWeightKg(text, 'kg')).toBeNull();
  });
});

describe('formatWeight', () => {
  it('shows a weight entered in pounds as it was typed', () => {
    expect(formatWeight(parseWeightKg('25.3', 'lb')!, 'lb')).toBe('25.3 lb');
  });

  it('keeps two decimals for a small pet', () => {
    expect(formatWeight(0.45, 'kg')).toBe('0.45 kg');
  });
});

it.each([
  ['US', 'lb'],
  ['GB', 'kg'],
  [null, 'kg'],
])('the weight unit of region %s is %s', (regionCode, expectedUnit) => {
  expect(getRegionalWeightUnit(regionCode)).toBe(expectedUnit);
});

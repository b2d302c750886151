import { formatChargeSum, getVaccineStatus } from '@/domain/records';

import { buildRecordItem } from '../../dev/standInServer/handlers/records';

describe('formatChargeSum', () => {
  const buildLine = (value: string, unit: string | null) => buildRecordItem({ value, unit });

  test('adds lines that have no currency', () => {
    expect(formatChargeSum([buildLine('0.1', null), buildLine('0.2', null)])).toBe('0.30');
  });

  test('gives no sum of different currencies', () => {
    expect(formatChargeSum([buildLine('5', 'USD'), buildLine('5', 'EUR')])).toBeNull();
  });

  test('gives no sum when a line has no amount', () => {
    const lineWithoutAmount = { ...buildLine('Free', 'USD'), numericValue: null };
    expect(formatChargeSum([buildLine('5', 'USD'), lineWithoutAmount])).toBeNull();
  });

  test('gives no sum of a single line', () => {
    expect(formatChargeSum([buildLine('5', 'USD')])).toBeNull();
  });
});

describe('getVaccineStatus', () => {
  const now = new Date(2027, 0, 10, 23);
  const dose = { name: 'Rabies', givenOn: '2026-01-09', dueOn: '2027-01-09', reviewReason: null };

  test.each([
    ['2027-01-09', 'pastDue'],
    ['2027-01-10', 'current'],
    [null, 'noDueDate'],
  ])('a dose due on %s is %s', (dueOn, expected) => {
    expect(getVaccineStatus({ ...dose, dueOn }, [], now)).toBe(expected);
  });

  test('a later dose of the same vaccine supersedes it', () => {
    const laterDose = { ...dose, name: 'rabies', givenOn: '2027-01-05' };
    expect(getVaccineStatus(dose, [dose, laterDose], now)).toBe('superseded');
  });

  test('a later dose of another vaccine does not', () => {
    const laterDose = { ...dose, name: 'Leptospirosis', givenOn: '2027-01-05' };
    expect(getVaccineStatus(dose, [dose, laterDose], now)).toBe('pastDue');
  });
});

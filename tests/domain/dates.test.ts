import { formatAgeFromBirthDate, formatRelativeDay, toCalendarDate } from '@/domain/dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 2, 0) }));

it('keeps a calendar date on its day', () => {
  expect(toCalendarDate('2027-01-01')).toBe('2027-01-01');
});

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-02', 'Jan 2'],
  ['2026-12-12', 'Dec 12, 2026'],
])('formats the day %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDay(date)).toBe(expectedText);
});

it.each([
  ['2026-11-08', '9 weeks'],
  ['2026-05-01', '8 months'],
  ['2026-01-10', '1 year'],
  ['2025-07-01', '18 months'],
  ['2021-06-01', '5 years'],
])('formats the age of a pet born on %s as "%s"', (birthDate, expectedText) => {
  expect(formatAgeFromBirthDate(birthDate)).toBe(expectedText);
});

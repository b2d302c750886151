import { getDateTicks, getValueTicks } from '@/domain/chartScale';

const getLabels = (start: string, end: string) =>
  getDateTicks(new Date(`${start}T00:00`), new Date(`${end}T00:00`), 6).map(({ label }) => label);

test.each([
  [
    [10.6, 11.5],
    [10, 11, 12],
  ],
  [
    [60, 148],
    [50, 100, 150],
  ],
  [
    [0, 0],
    [0, 0.5, 1],
  ],
])('the value ticks of %j are %j', (values, expected) => {
  expect(getValueTicks(values)).toEqual(expected);
});

test('the value axis of a constant weight extends to both sides', () => {
  expect(getValueTicks([4.2, 4.2])).toEqual([3.5, 4, 4.5]);
});

test('a short period is labeled with days', () => {
  expect(getLabels('2027-01-01', '2027-01-09')).toEqual(['Jan 1', 'Jan 5', 'Jan 9']);
});

test('a period of several months is labeled with months', () => {
  expect(getLabels('2026-09-20', '2027-01-09')).toEqual(['Oct', 'Nov', 'Dec', 'Jan']);
});

test('a period over a year is labeled with years', () => {
  expect(getLabels('2025-01-20', '2027-01-09')).toEqual(['Sep 2025', 'May 2026', 'Jan 2027']);
});

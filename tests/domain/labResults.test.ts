import { getRangePosition, NORMAL_BAND, summarizeFlaggedResults } from '@/domain/labResults';

import { buildRecordItem } from '../../dev/standInServer/handlers/records';

test.each([
  ['10', NORMAL_BAND.start],
  ['125', NORMAL_BAND.end],
  ['9000', 1],
])('%s in the range 10–125 is drawn at %d', (value, expected) => {
  expect(getRangePosition(buildRecordItem({ value }))).toBeCloseTo(expected);
});

test('a value without a printed range is not drawn', () => {
  expect(getRangePosition(buildRecordItem({ rangeLow: null, rangeHigh: null }))).toBeNull();
});

test('a report without flags has no summary', () => {
  expect(summarizeFlaggedResults([buildRecordItem()], 'current')).toBeNull();
});

test('a flagged result is compared with the report before it, not a later one', () => {
  const trend = [
    { recordId: 'earlier', measuredOn: '2026-06-03', value: 90 },
    { recordId: 'current', measuredOn: '2026-09-03', value: 148 },
    { recordId: 'later', measuredOn: '2026-12-03', value: 200 },
  ];
  const item = buildRecordItem({ value: '148', flag: 'high', trend });
  expect(summarizeFlaggedResults([item], 'current')).toContain('higher than in June 2026');
});

test('a long list of flagged results is shortened', () => {
  const items = [...'ABCDEF'].map((name) => buildRecordItem({ name, flag: 'low' }));
  expect(summarizeFlaggedResults(items, 'current')).toContain('A, B, C, D and 2 others are below');
});

import { parseTimeOfDay } from '@/domain/reminderTexts';
import {
  createReminderFormSchema,
  getEditedValues,
  getNewValues,
  toReminderFields,
  type ReminderFormValues,
} from '@/validation/reminderFormSchema';

import { buildReminder } from '../../dev/standInServer/handlers/reminders';

const NOW = new Date('2030-01-10T12:30');

const getTime = (localTime: string) => new Date(`2030-01-${localTime}`).toISOString();
const toTimes = (...times: string[]) => times.map((time) => ({ time: parseTimeOfDay(time) }));
const buildValues = (fields: Partial<ReminderFormValues>): ReminderFormValues => ({
  ...getNewValues('pet', { title: 'Insulin', repeat: 'daily' }, NOW),
  ...fields,
});
const buildTwiceDaily = (dueTime: string) =>
  buildReminder({
    petId: 'pet',
    repeat: 'daily',
    dueAt: getTime(dueTime),
    timesOfDay: ['14:00:00', '20:00:00'],
  });

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('start time', () => {
  it('leaves out today’s times that have passed', () => {
    const values = buildValues({ times: toTimes('08:00', '20:00') });

    expect(toReminderFields(values, NOW).dueAt).toBe(NOW.toISOString());
  });

  it('is the earliest time of a later day', () => {
    const values = buildValues({
      date: new Date('2030-01-12T00:00'),
      times: toTimes('20:00', '08:00'),
    });

    expect(toReminderFields(values, NOW).dueAt).toBe(getTime('12T08:00'));
  });

  it('keeps an overdue dose through an edit', () => {
    const reminder = buildTwiceDaily('09T20:00');

    expect(toReminderFields(getEditedValues(reminder), NOW, reminder).dueAt).toBe(reminder.dueAt);
  });

  it('does not restore a dose that was given early', () => {
    const reminder = buildTwiceDaily('10T20:00');

    const { dueAt } = toReminderFields(getEditedValues(reminder), NOW, reminder);

    expect(dueAt).toBe(getTime('10T14:01'));
  });
});

it.each<[string, Partial<ReminderFormValues>, string]>([
  ['a blank name', { title: '  ' }, 'title'],
  ['a one-off in the past', { repeat: 'none', times: toTimes('08:00') }, 'times.0.time'],
  ['the same time twice', { times: toTimes('20:00', '20:00') }, 'times.1.time'],
  ['several times with no repeat', { repeat: 'none', times: toTimes('14:00', '20:00') }, 'repeat'],
  ['an interval of 0', { interval: '0' }, 'interval'],
  ['a fractional interval', { interval: '1.5' }, 'interval'],
  ['a last day with no time left', { times: toTimes('08:00'), endsOn: NOW }, 'endsOn'],
])('rejects %s', (_, fields, expectedPath) => {
  const { error } = createReminderFormSchema().safeParse(buildValues(fields));

  expect(error?.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});

it('ignores prefilled values that it cannot read', () => {
  const values = getNewValues('pet', { category: 'bath', date: 'soon', repeat: 'hourly' }, NOW);

  expect(values).toEqual(getNewValues('pet', {}, NOW));
});

import { addDays } from 'date-fns/addDays';

import { planNotifications } from '@/domain/notificationPlan';
import { applyCompletions, buildReminderRows } from '@/domain/reminders';
import type { ReminderResponse } from '@/network/generated';

import { buildReminder } from '../../dev/standInServer/handlers/reminders';

const NOW = new Date('2030-01-10T12:00');

const getTime = (localTime: string) => new Date(`2030-01-${localTime}`).toISOString();
const listDays = (firstDay: number, length: number) =>
  Array.from({ length }, (_, index) => addDays(NOW, firstDay + index).toISOString());
const createReminder = (fields: Partial<ReminderResponse>) =>
  buildReminder({ petId: 'pet', ...fields });

describe('planNotifications', () => {
  it('schedules the earliest 64 across reminders', () => {
    const reminders = [1, 1].map((day) =>
      createReminder({ upcomingOccurrences: listDays(day, 64) }),
    );

    const plan = planNotifications(reminders, [], NOW);

    expect(plan).toHaveLength(64);
    expect(plan.at(-1)?.dueAt).toEqual(addDays(NOW, 32));
  });

  it('reserves a notification for a booster that is due after 64 doses', () => {
    const doses = createReminder({ upcomingOccurrences: listDays(1, 64) });
    const booster = createReminder({ upcomingOccurrences: listDays(300, 1) });

    expect(planNotifications([doses, booster], [], NOW).at(-1)?.seriesId).toBe(booster.seriesId);
  });

  it('schedules this month’s doses before 100 distant reminders', () => {
    const doses = createReminder({ upcomingOccurrences: listDays(1, 64) });
    const boosters = listDays(200, 100).map((time) =>
      createReminder({ upcomingOccurrences: [time] }),
    );

    const plan = planNotifications([...boosters, doses], [], NOW);

    expect(plan.filter(({ seriesId }) => seriesId === doses.seriesId)).toHaveLength(33);
  });

  it('asks to open the app in the last notification of a series that continues', () => {
    const plan = planNotifications(
      [createReminder({ upcomingOccurrences: listDays(1, 64) })],
      [],
      NOW,
    );

    expect(plan.filter(({ body }) => body.includes('Open Pawlantern'))).toEqual([plan.at(-1)]);
  });

  it('does not ask to open the app when a course ends', () => {
    const course = createReminder({ dose: '2 drops', upcomingOccurrences: listDays(1, 3) });

    expect(planNotifications([course], [], NOW).at(-1)?.body).toBe('Dose: 2 drops');
  });
});

describe('applyCompletions', () => {
  const upcomingOccurrences = ['10T20:00', '11T08:00', '11T20:00'].map(getTime);

  it.each([
    ['a late morning dose keeps the evening one', '10T11:00', '10T20:00'],
    ['a dose shortly before the evening one replaces it', '10T19:00', '11T08:00'],
    ['a dose after a missed one keeps the next', '10T21:00', '11T08:00'],
  ])('%s', (_, doneTime, expectedTime) => {
    const reminder = createReminder({ dueAt: getTime('10T08:00'), upcomingOccurrences });
    const doneAt = getTime(doneTime);
    const completion = { ...reminder, reminderId: reminder.id, doneAt };

    const [, successor] = applyCompletions([reminder], [completion]);

    expect(successor?.upcomingOccurrences[0]).toBe(getTime(expectedTime));
  });
});

describe('buildReminderRows', () => {
  function listRowTimes(doneTime: string, nextTime: string) {
    const doneAt = getTime(doneTime);
    const reminders = [
      createReminder({ seriesId: 'series', dueAt: getTime(nextTime) }),
      createReminder({ seriesId: 'series', dueAt: doneAt, doneAt, status: 'done' }),
    ];
    return buildReminderRows(reminders, 'medication', NOW).map(({ reminder }) => reminder.dueAt);
  }

  it('lists the next dose under the done one when it is due today', () => {
    expect(listRowTimes('10T08:00', '10T20:00')).toEqual(['10T08:00', '10T20:00'].map(getTime));
  });

  it('lets the done row stand for a dose that is due on a later day', () => {
    expect(listRowTimes('10T08:00', '11T08:00')).toEqual([getTime('10T08:00')]);
  });

  it('clears a cached done row after 24 hours', () => {
    expect(listRowTimes('09T12:00', '20T08:00')).toEqual([getTime('20T08:00')]);
  });
});

import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { createReminderApp, getTimeInHours } from '../support/reminderApp';
import { advanceTime, enterText, pressControl } from '../support/TestApp';

const TIME_ZONE_ROUTE = 'PUT /me/time-zone';
const DAY_MS = 86_400_000;

async function launchWithUpcomingReminder() {
  const context = createReminderApp();
  const reminder = context.addReminder({ dueAt: getTimeInHours(1) });
  await context.app.launch(`/reminders/${reminder.id}`);
  await screen.findByRole('button', { name: 'Mark as given' });
  await advanceTime(100);
  return { ...context, reminder };
}

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await advanceTime(100);
}

describe('permission', () => {
  async function saveFirstReminder(promptAnswer: 'granted' | 'denied') {
    const { app, push } = createReminderApp();
    Object.assign(push, { permission: 'undetermined', promptAnswer });
    await app.launch('/reminders');
    await pressControl('Add a reminder');
    await enterText('Name', 'Ear drops');
    const promptCountBeforeSave = push.promptCount;
    await pressControl('Save reminder');
    await advanceTime(1000);
    return { push, promptCountBeforeSave };
  }

  it('is asked at the first reminder, which is then scheduled', async () => {
    const { push, promptCountBeforeSave } = await saveFirstReminder('granted');

    expect(promptCountBeforeSave).toBe(0);
    expect(push.scheduled).toMatchObject([{ title: 'Luna: Ear drops' }]);
  });

  it('leaves in-app reminders only when it is denied', async () => {
    const { push } = await saveFirstReminder('denied');

    expect(push.scheduled).toEqual([]);
    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  });
});

describe('schedule', () => {
  it('keeps notifying for a repeating reminder that was ignored', async () => {
    const { app, push, addReminder } = createReminderApp();
    addReminder({ dueAt: getTimeInHours(-1) });
    await app.launch();
    await advanceTime(100);

    expect(push.scheduled).toHaveLength(63);
  });

  it('refills to 64 on foreground, offline too', async () => {
    const { app, push, addReminder } = createReminderApp();
    addReminder({ dueAt: getTimeInHours(1) });
    addReminder({ dueAt: getTimeInHours(2) });
    await app.launch();
    await advanceTime(100);
    await app.setOnline(false);

    jest.setSystemTime(Date.now() + 5 * DAY_MS);
    await returnToForeground();

    expect(push.scheduled.filter(({ dueAt }) => dueAt > new Date())).toHaveLength(64);
  });

  it('cancels only the marked dose when offline', async () => {
    const { app, push, reminder } = await launchWithUpcomingReminder();
    await app.setOnline(false);

    await pressControl('Mark as given');
    await advanceTime(100);

    const scheduledTimes = push.scheduled.map(({ dueAt }) => dueAt.toISOString());
    expect(scheduledTimes).toEqual(reminder.upcomingOccurrences.slice(1));
  });

  it('replaces the notifications of an edited reminder', async () => {
    const { push } = await launchWithUpcomingReminder();
    await pressControl('Edit reminder');
    await enterText('Name', 'Eye drops');

    await pressControl('Save reminder');
    await advanceTime(100);

    expect(new Set(push.scheduled.map(({ title }) => title))).toEqual(new Set(['Luna: Eye drops']));
  });

  it('cancels the notifications of a deleted reminder', async () => {
    const { push } = await launchWithUpcomingReminder();

    await pressControl('Delete reminder');
    await pressControl('Delete');
    await advanceTime(100);

    expect(push.scheduled).toEqual([]);
  });

  it('cancels everything on sign-out', async () => {
    const { app, push } = await launchWithUpcomingReminder();
    await app.restart('/settings');

    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await advanceTime(100);

    expect(push.scheduled).toEqual([]);
  });

  it('keeps notifying after the token expires', async () => {
    const { app, push } = await launchWithUpcomingReminder();
    app.server.state.userIdsByToken = {};

    await app.restart();
    await screen.findByText(/You’ve been signed out/);

    expect(push.scheduled).toHaveLength(64);
  });
});

describe('a tap', () => {
  it('opens its reminder', async () => {
    const { app, push, addReminder } = createReminderApp();
    const { seriesId } = addReminder();
    await app.launch();
    await screen.findByText('How is Luna today?');

    await act(async () => push.tapNotification(seriesId));

    expect(await screen.findByRole('heading', { name: 'Ear drops' })).toBeOnTheScreen();
  });

  it('opens its reminder on a cold start', async () => {
    const { app, push, addReminder } = createReminderApp();
    push.tapNotification(addReminder().seriesId);

    await app.launch();

    expect(await screen.findByRole('heading', { name: 'Ear drops' })).toBeOnTheScreen();
  });
});

describe('time zone', () => {
  const setTimeZone = (timeZone: string) =>
    jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], timeZone }]);

  afterEach(() => setTimeZone('America/Chicago'));

  it('is sent once while it stays the same', async () => {
    const { app } = await launchWithUpcomingReminder();

    await app.restart();
    await advanceTime(100);

    expect(app.server.getRequests(TIME_ZONE_ROUTE)).toHaveLength(1);
  });

  it('is sent again after the owner travels', async () => {
    const { app } = await launchWithUpcomingReminder();

    setTimeZone('Europe/Lisbon');
    await returnToForeground();

    expect(app.server.getRequests(TIME_ZONE_ROUTE)[1]?.body).toEqual({ timeZone: 'Europe/Lisbon' });
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { apiClient } from '@/network/apiClient';
import { startSession } from '@/stores/sessionStore';

import { signInUser } from '../../dev/standInServer/handlers/accounts';
import { DONE_ROUTE, getTimeInHours, launchWithReminder, MARK_LABEL } from '../support/reminderApp';
import { advanceTime, pressControl } from '../support/TestApp';

const UNDO_LABEL = 'Undo Ear drops';

describe('marking', () => {
  it('sends one request and gives a haptic on a double tap', async () => {
    const { app } = await launchWithReminder();
    const mark = screen.getByRole('button', { name: MARK_LABEL });

    await act(async () => [fireEvent.press(mark), fireEvent.press(mark)]);

    await screen.findByText(/^Given today/);
    expect(app.server.getRequests(DONE_ROUTE)).toHaveLength(1);
    expect(notificationAsync).toHaveBeenCalled();
  });

  it('can be undone', async () => {
    const { app } = await launchWithReminder();
    await pressControl(MARK_LABEL);
    await advanceTime(100);

    await pressControl(UNDO_LABEL);

    await screen.findByText(/^Overdue/);
    expect(app.server.state.reminders).toMatchObject([{ status: 'pending' }]);
  });

  it('says when another device has already given the dose', async () => {
    const { reminder } = await launchWithReminder();
    Object.assign(reminder, { status: 'done', doneAt: getTimeInHours(-0.5) });

    await pressControl(MARK_LABEL);

    const text = /Ear drops was already given \w+ at \d+:\d\d [AP]M on another device/;
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('reopens the reminder and says why when the server refuses', async () => {
    const { app } = await launchWithReminder();
    app.server.failRoute(DONE_ROUTE, 409, 'pet_archived');

    await pressControl(MARK_LABEL);

    expect(await screen.findByText(/Ear drops wasn’t marked/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: MARK_LABEL })).toBeOnTheScreen();
  });

  it('records a skipped dose', async () => {
    const { app } = await launchWithReminder();
    await pressControl(/^Ear drops/);

    await pressControl('Skip this dose');

    await screen.findByText(/^Skipped today/);
    expect(app.server.getRequests(DONE_ROUTE)).toMatchObject([{ body: { isSkipped: true } }]);
  });

  it('asks before marking the next dose right after the last', async () => {
    const { app } = await launchWithReminder();
    await pressControl(/^Ear drops/);
    await pressControl('Mark as given');
    await advanceTime(100);

    await pressControl('Mark as given');

    expect(await screen.findByText('This one isn’t due yet')).toBeOnTheScreen();
    expect(app.server.getRequests(DONE_ROUTE)).toHaveLength(1);
  });
});

describe('marking offline', () => {
  async function markOffline() {
    const context = await launchWithReminder();
    await context.app.setOnline(false);
    await pressControl(MARK_LABEL);
    await screen.findByText('Saves when you’re back online');
    return context;
  }

  it('survives a restart and is sent with the time of the mark', async () => {
    const { app, reminder } = await markOffline();
    const markedBy = Date.now();
    await app.restart('/reminders');
    await screen.findByText('Saves when you’re back online');
    await advanceTime(60_000);

    await app.setOnline(true);
    await advanceTime(1000);

    expect(Date.parse(reminder.doneAt ?? '')).toBeLessThanOrEqual(markedBy);
  });

  it('accepts the next day’s dose too, and sends both in order', async () => {
    const { app } = await markOffline();
    jest.setSystemTime(new Date(getTimeInHours(23.5)));
    await app.restart('/reminders');
    await pressControl(MARK_LABEL);
    await app.restart('/reminders');

    await app.setOnline(true);
    await advanceTime(1000);

    const statuses = app.server.state.reminders.map(({ status }) => status);
    expect(statuses).toEqual(['done', 'done', 'pending']);
  });

  it('survives a kill in mid-request', async () => {
    const { app, reminder } = await launchWithReminder();
    apiClient.defaults.adapter = () => new Promise(() => undefined);
    await pressControl(MARK_LABEL);
    await advanceTime(100);
    apiClient.defaults.adapter = app.server.adapter;

    await app.restart('/reminders');
    await advanceTime(1000);

    expect(reminder.status).toBe('done');
  });

  it('survives an expired token', async () => {
    const { app, reminder } = await markOffline();
    app.server.state.userIdsByToken = {};
    await app.setOnline(true);
    await screen.findByText(/You’ve been signed out/);

    await act(async () => startSession(signInUser(app.server.state, { email: 'sam@example.com' })));
    await advanceTime(1000);

    expect(reminder.status).toBe('done');
  });

  it('is never sent once it is undone', async () => {
    const { app } = await markOffline();

    await pressControl(UNDO_LABEL);
    await app.restart('/reminders');
    await app.setOnline(true);
    await advanceTime(1000);

    expect(app.server.getRequests(DONE_ROUTE)).toEqual([]);
  });

  it('is not retried once it is undone while the server is unreachable', async () => {
    const { app, reminder } = await launchWithReminder();
    app.server.isReachable = false;
    await pressControl(MARK_LABEL);

    await pressControl(UNDO_LABEL);
    app.server.isReachable = true;
    await advanceTime(20_000);

    expect(reminder.status).toBe('pending');
  });
});

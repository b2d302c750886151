import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { apiClient } from '@/network/apiClient';
import { startSession } from '@/stores/sessionStore';

import { signInUser } from '../../dev/standInServer/handlers/accounts';
import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { createReminderApp, DONE_ROUTE, getTimeInHours } from '../support/reminderApp';
import { advanceTime, enterText, pressControl } from '../support/TestApp';

const MARK_LABEL = 'Mark Ear drops done';
const UNDO_LABEL = 'Undo Ear drops';

async function launchWithReminder() {
  const context = createReminderApp();
  const reminder = context.addReminder();
  await context.app.launch('/reminders');
  await screen.findByText('Ear drops');
  return { ...context, reminder };
}

describe('list', () => {
  it('invites a first reminder', async () => {
    await createReminderApp().app.launch('/reminders');

    expect(await screen.findByRole('button', { name: 'Add a reminder' })).toBeOnTheScreen();
  });

  it('offers a retry, not an empty list, when loading fails', async () => {
    const { app } = createReminderApp();
    app.server.failRoute('GET /reminders');
    await app.launch('/reminders');

    expect(await screen.findByRole('heading', { name: 'That didn’t load' })).toBeOnTheScreen();
  });

  it('opens from the cache on a cold start with no network', async () => {
    const { app } = await launchWithReminder();
    await app.setOnline(false);

    await app.restart('/reminders');

    expect(await screen.findByText('Ear drops')).toBeOnTheScreen();
  });

  it('filters by pet', async () => {
    const { app, addReminder } = createReminderApp();
    addReminder();
    addReminder({ petId: app.addPet({ name: 'Milo' }).id, title: 'Flea drops' });
    await app.launch('/reminders');
    await screen.findByText('Ear drops');

    await pressControl('Milo', 'radio');

    expect(await screen.findByText('Flea drops')).toBeOnTheScreen();
    expect(screen.queryByText('Ear drops')).toBeNull();
  });

  it('counts the due reminders of active pets in the badge', async () => {
    const { app, addReminder } = createReminderApp();
    addReminder();
    addReminder({ dueAt: getTimeInHours(5) });
    addReminder({ petId: app.addPet({ status: 'archived', archiveReason: 'downgrade' }).id });
    await app.launch();

    expect(await screen.findByRole('tab', { name: 'Reminders, 1 due' })).toBeOnTheScreen();
  });

  it('does not let an archived pet’s medication be marked', async () => {
    const { app, addReminder } = createReminderApp();
    addReminder({ petId: app.addPet({ status: 'archived', archiveReason: 'downgrade' }).id });
    await app.launch('/reminders');

    await screen.findByText('Ear drops');
    expect(screen.queryByRole('button', { name: MARK_LABEL })).toBeNull();
  });

  it('turns an accepted booster proposal into a reminder', async () => {
    const { app, pet } = createReminderApp();
    const proposal = { petId: pet.id, recordId: '1', vaccineName: 'Rabies', dueOn: '2090-03-03' };
    app.server.state.boosterProposals.push(proposal);
    await app.launch('/reminders');

    await pressControl('Add reminder');

    expect(await screen.findByText('Rabies booster')).toBeOnTheScreen();
    expect(screen.queryByText('Add a booster reminder for Rabies?')).toBeNull();
  });
});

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

describe('form', () => {
  it('leaves a card in the chat that opens the reminder', async () => {
    await createReminderApp().app.launch();
    await pressControl('Tools');
    await pressControl('Add Reminder');
    await enterText('Name', 'Worming tablet');
    await pressControl('Save reminder');

    await pressControl(/Worming tablet/);

    expect(await screen.findByRole('heading', { name: 'Worming tablet' })).toBeOnTheScreen();
  });

  it('retries a failed save with the same id', async () => {
    const { app } = createReminderApp();
    app.server.failRoute('POST /reminders');
    await app.launch('/reminders/new?title=Insulin&date=2090-01-31');

    await pressControl('Save reminder');
    await advanceTime(100);
    await pressControl('Save reminder');

    const [first, second] = app.server.getRequests('POST /reminders');
    expect(first).toMatchObject({ body: { clientId: expect.any(String) as string } });
    expect(second?.body).toEqual(first?.body);
  });

  it('makes a second time of day repeat daily', async () => {
    const { app } = createReminderApp();
    await app.launch('/reminders/new?title=Insulin&date=2090-01-31');

    await pressControl('Add another time');
    await pressControl('Save reminder');

    expect(app.server.getRequests('POST /reminders')).toMatchObject([
      { body: { repeat: 'daily', timesOfDay: ['09:00:00', '21:00:00'] } },
    ]);
  });

  it('keeps what was typed when saving needs a connection', async () => {
    const { app } = createReminderApp();
    await app.launch('/reminders/new');
    await enterText('Name', 'Worming tablet');
    await app.setOnline(false);

    await pressControl('Save reminder');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Worming tablet')).toBeOnTheScreen();
  });

  it('is prefilled by "Remind me" under a result', async () => {
    const { app, pet } = createReminderApp();
    app.server.state.messages.push(buildMessage({ petId: pet.id, triage: 'wait' }));
    await app.launch();

    await pressControl('Remind me');

    expect(await screen.findByDisplayValue('Check on Luna')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('leads from a cleared occurrence to its series’ pending one', async () => {
    const { app, addReminder } = createReminderApp();
    const doneAt = getTimeInHours(-48);
    const cleared = addReminder({ seriesId: 'series', status: 'cleared', dueAt: doneAt, doneAt });
    addReminder({ seriesId: 'series' });

    await app.launch(`/reminders/${cleared.id}`);

    expect(await screen.findByRole('button', { name: 'Mark as given' })).toBeOnTheScreen();
  });

  it('says that a deleted reminder is gone', async () => {
    await createReminderApp().app.launch('/reminders/deleted');

    expect(await screen.findByText(/This is no longer here/)).toBeOnTheScreen();
  });
});

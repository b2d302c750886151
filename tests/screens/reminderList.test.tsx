import { screen } from '@testing-library/react-native';

import {
  createReminderApp,
  getTimeInHours,
  launchWithReminder,
  MARK_LABEL,
} from '../support/reminderApp';
import { pressControl } from '../support/TestApp';

describe('list', () => {
  it('offers to add a reminder when there is none', async () => {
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

describe('detail', () => {
  it('navigates from a cleared occurrence to its series’ pending one', async () => {
    const { app, addReminder } = createReminderApp();
    const doneAt = getTimeInHours(-48);
    const cleared = addReminder({ seriesId: 'series', status: 'cleared', dueAt: doneAt, doneAt });
    addReminder({ seriesId: 'series' });

    await app.launch(`/reminders/${cleared.id}`);

    expect(await screen.findByRole('button', { name: 'Mark as given' })).toBeOnTheScreen();
  });

  it('says that a deleted reminder no longer exists', async () => {
    await createReminderApp().app.launch('/reminders/deleted');

    expect(await screen.findByText(/This is no longer here/)).toBeOnTheScreen();
  });
});

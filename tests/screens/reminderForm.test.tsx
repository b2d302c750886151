import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { createReminderApp } from '../support/reminderApp';
import { advanceTime, enterText, pressControl } from '../support/TestApp';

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

import { screen } from '@testing-library/react-native';

import { buildMessage, DEFAULT_ANSWER_TEXT } from '../../dev/standInServer/handlers/messages';
import { enterText, pressControl, sendChatText, TestApp } from '../support/TestApp';

const SEND_ROUTE = 'POST /pets/:petId/messages';
const FAILURE_TEXT = 'Couldn’t answer right now. If this may be an emergency, contact a vet.';

function createAppWithPet() {
  const app = new TestApp();
  app.signIn();
  const pet = app.addPet({ breed: 'Beagle', ageEstimateMonths: 60, weightKg: 11.5 });
  return { app, pet };
}

describe('states', () => {
  it('summarizes the pet in the header', async () => {
    await createAppWithPet().app.launch();

    expect(await screen.findByText('Beagle · 5 years · 11.5 kg')).toBeOnTheScreen();
  });

  it('shows the introduction in an empty chat', async () => {
    await createAppWithPet().app.launch();

    expect(await screen.findByRole('heading', { name: 'How is Luna today?' })).toBeOnTheScreen();
  });

  it('offers a retry, not the add-pet chat, when pets fail to load', async () => {
    const { app } = createAppWithPet();
    app.server.failRoute('GET /pets');
    await app.launch();
    await screen.findByRole('heading', { name: 'That didn’t load' });

    app.server.restoreRoute('GET /pets');
    await pressControl('Try again');

    expect(await screen.findByRole('heading', { name: 'How is Luna today?' })).toBeOnTheScreen();
  });

  it('shows a check-in that is due when the chat opens', async () => {
    const { app } = createAppWithPet();
    app.server.state.scriptedCheckIns.push({ text: 'How is Luna’s ear?' });
    await app.launch();

    expect(await screen.findByText('How is Luna’s ear?')).toBeOnTheScreen();
  });

  it('has no composer for an archived pet', async () => {
    const app = new TestApp();
    app.signIn();
    app.addPet({ status: 'archived' });
    await app.launch();

    expect(await screen.findByText(/Luna is archived/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('shows the chat of the pet chosen in the switcher', async () => {
    const { app } = createAppWithPet();
    const cat = app.addPet({ name: 'Milo', species: 'cat' });
    app.server.state.messages.push(buildMessage({ petId: cat.id, text: 'Brush Milo daily.' }));
    await app.launch();

    await pressControl('Luna, switch pet');
    await pressControl(/Milo/, 'radio');

    expect(await screen.findByText('Brush Milo daily.')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('shows the message and its answer', async () => {
    await createAppWithPet().app.launch();

    await sendChatText('She ate breakfast');

    expect(await screen.findByText(DEFAULT_ANSWER_TEXT)).toBeOnTheScreen();
    expect(await screen.findByText('She ate breakfast')).toBeOnTheScreen();
  });

  it('starts Symptom Check from the "+" menu', async () => {
    const { app } = createAppWithPet();
    await app.launch();

    await pressControl('Tools');
    await pressControl(/Symptom Check/);

    await screen.findByText(DEFAULT_ANSWER_TEXT);
    expect(app.server.getRequests(SEND_ROUTE)).toMatchObject([{ body: { tool: 'symptom' } }]);
  });

  it('sends a tapped follow-up option as text', async () => {
    const { app, pet } = createAppWithPet();
    const followUp = { kind: 'choice' as const, options: [{ label: 'Twice' }] };
    app.server.state.messages.push(buildMessage({ petId: pet.id, text: 'How often?', followUp }));
    await app.launch();

    await pressControl('Twice');

    await screen.findByText(DEFAULT_ANSWER_TEXT);
    expect(app.server.getRequests(SEND_ROUTE)).toMatchObject([{ body: { text: 'Twice' } }]);
  });

  it('sends the checked items of a checklist together', async () => {
    const { app, pet } = createAppWithPet();
    const options = ['Blood', 'Weakness', 'None of these'].map((label) => ({ label }));
    const followUp = { kind: 'checklist' as const, options };
    app.server.state.messages.push(
      buildMessage({ petId: pet.id, text: 'Any of these?', followUp }),
    );
    await app.launch();

    await pressControl('Blood', 'checkbox');
    await pressControl('Weakness', 'checkbox');
    await pressControl('Yes, I see this');

    expect(await screen.findByText('Blood; Weakness')).toBeOnTheScreen();
  });

  it('keeps a message over the limit and names the limit', async () => {
    await createAppWithPet().app.launch();

    await enterText('Message', 'a'.repeat(4001));

    expect(screen.getByRole('alert', { name: /up to 4,000 characters/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('retries a failed message with the same id', async () => {
    const { app } = createAppWithPet();
    app.server.failRoute(SEND_ROUTE, 503, 'assistant_unavailable');
    await app.launch();
    await sendChatText('She is limping');
    await screen.findByText(FAILURE_TEXT);

    app.server.restoreRoute(SEND_ROUTE);
    await pressControl('Try again');

    await screen.findByText(DEFAULT_ANSWER_TEXT);
    const [firstAttempt, secondAttempt] = app.server.getRequests(SEND_ROUTE);
    expect(secondAttempt?.body).toEqual(firstAttempt?.body);
  });

  it('offers a retry for a stored message that has no answer', async () => {
    const { app, pet } = createAppWithPet();
    app.server.state.messages.push(buildMessage({ petId: pet.id, role: 'user', text: 'Limping' }));
    await app.launch();

    await pressControl('Try again');

    expect(await screen.findByText(DEFAULT_ANSWER_TEXT)).toBeOnTheScreen();
  });

  it('holds a message while offline and sends it on reconnection', async () => {
    const { app } = createAppWithPet();
    await app.launch();
    await screen.findByText('How is Luna today?');
    await app.setOnline(false);
    await sendChatText('She is limping');
    await screen.findByText('Pending');

    await app.setOnline(true);

    expect(await screen.findByText(DEFAULT_ANSWER_TEXT)).toBeOnTheScreen();
  });
});

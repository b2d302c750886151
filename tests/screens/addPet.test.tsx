import { screen } from '@testing-library/react-native';

import type { PetDraftResponse } from '@/network/generated';

import { buildMessage, DEFAULT_ANSWER_TEXT } from '../../dev/standInServer/handlers/messages';
import { buildPetDraft } from '../../dev/standInServer/handlers/pets';
import { advanceTime, enterText, pressControl, sendChatText, TestApp } from '../support/TestApp';

const MILO = buildPetDraft({ name: 'Milo', species: 'cat', ageEstimateMonths: 36, weightKg: 4.2 });

async function launchWithReplies(...replies: Partial<PetDraftResponse>[]) {
  const app = new TestApp();
  app.signIn();
  app.server.state.scriptedDraftReplies.push(...replies);
  await app.launch();
  return app;
}

async function openDraftForm() {
  const app = await launchWithReplies({ draft: MILO });
  await sendChatText('Milo, cat, 3 years, 4.2 kg');
  await pressControl('Edit Milo’s details');
  return app;
}

it('shows what was understood on a draft card', async () => {
  await launchWithReplies({ draft: MILO });

  await sendChatText('Milo, cat, 3 years, 4.2 kg');

  expect(await screen.findByText('About 3 years')).toBeOnTheScreen();
  expect(screen.getByText('4.2 kg')).toBeOnTheScreen();
});

it('opens the saved pet’s chat', async () => {
  await launchWithReplies({ draft: MILO });
  await sendChatText('Milo, cat, 3 years, 4.2 kg');

  await pressControl('Save Milo');

  expect(await screen.findByRole('button', { name: 'Milo, switch pet' })).toBeOnTheScreen();
});

it('asks about allergies when the pet is saved before that question', async () => {
  const app = await launchWithReplies({ draft: MILO });
  await sendChatText('Milo, cat');
  await pressControl('Save Milo');

  await pressControl('Add them');
  await enterText('Allergies', 'chicken, fish');
  await pressControl('Save');

  await screen.findByRole('button', { name: 'How much should I feed Milo?' });
  expect(app.server.state.pets).toMatchObject([{ allergies: ['chicken', 'fish'] }]);
});

it('selects a second pet once it is saved', async () => {
  const app = new TestApp();
  app.signIn({ plan: 'family' });
  app.addPet();
  app.server.state.scriptedDraftReplies.push({ draft: MILO });
  await app.launch('/add-pet');
  await sendChatText('Milo, cat');

  await pressControl('Save Milo');

  expect(await screen.findByRole('button', { name: 'Milo, switch pet' })).toBeOnTheScreen();
});

it('keeps the draft when saving fails', async () => {
  const app = await launchWithReplies({ draft: MILO });
  app.server.failRoute('POST /pets');
  await sendChatText('Milo, cat');

  await pressControl('Save Milo');

  expect(await screen.findByRole('alert', { name: /Something went wrong/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save Milo' })).toBeEnabled();
});

it('saves one pet when saving is retried after a lost response', async () => {
  const app = await launchWithReplies({ draft: MILO });
  app.server.loseNextResponse('POST /pets');
  await sendChatText('Milo, cat');
  await pressControl('Save Milo');
  await screen.findByRole('alert');

  await pressControl('Save Milo');

  await screen.findByRole('button', { name: 'Milo, switch pet' });
  expect(app.server.state.pets).toHaveLength(1);
});

it('sends a message that failed together with the next one', async () => {
  const app = await launchWithReplies({ draft: MILO });
  app.server.failRoute('POST /pet-drafts');
  await sendChatText('Milo');
  await screen.findByText(/Couldn’t answer right now/);

  app.server.restoreRoute('POST /pet-drafts');
  await sendChatText('a cat');

  await screen.findByRole('button', { name: 'Save Milo' });
  expect(app.server.getRequests('POST /pet-drafts').at(-1)?.body).toMatchObject({
    text: 'Milo\na cat',
  });
});

it('offers a retry when the question after an edit fails', async () => {
  const app = await openDraftForm();
  app.server.failRoute('POST /pet-drafts');
  await enterText('Breed', 'Siamese');
  await pressControl('Done');
  await screen.findByText(/Couldn’t answer right now/);

  app.server.restoreRoute('POST /pet-drafts');
  await pressControl('Try again');

  expect(await screen.findByText('Got it.')).toBeOnTheScreen();
});

it('still offers a retry after the owner leaves and returns', async () => {
  const app = new TestApp();
  app.signIn({ plan: 'family' });
  app.addPet();
  app.server.failRoute('POST /pet-drafts');
  await app.launch('/add-pet');
  await sendChatText('Milo');
  await screen.findByText(/Couldn’t answer right now/);

  await pressControl('Back');
  await pressControl('Tools');
  await pressControl(/Add Pet/i);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('sends a message typed offline once the connection returns', async () => {
  const app = await launchWithReplies({ draft: MILO });
  await screen.findByLabelText('Message');
  await app.setOnline(false);
  await sendChatText('Milo, cat');
  await advanceTime(100);

  await app.setOnline(true);

  expect(await screen.findByRole('button', { name: 'Save Milo' })).toBeOnTheScreen();
});

it('sends unanswered messages separately when together they exceed the length limit', async () => {
  const app = await launchWithReplies({}, { draft: MILO });
  const texts = ['a'.repeat(3000), 'b'.repeat(3000)] as const;
  app.server.failRoute('POST /pet-drafts');
  await sendChatText(texts[0]);
  await screen.findByText(/Couldn’t answer right now/);

  app.server.restoreRoute('POST /pet-drafts');
  await sendChatText(texts[1]);

  await screen.findByRole('button', { name: 'Save Milo' });
  expect(app.server.getRequests('POST /pet-drafts').slice(1)).toMatchObject(
    texts.map((text) => ({ body: { text } })),
  );
});

it('does not repeat a message that the server rejected as invalid', async () => {
  const app = await launchWithReplies({ draft: MILO });
  app.server.failRoute('POST /pet-drafts', 422, 'invalid_request');
  await sendChatText('Mi\0lo');
  await screen.findByText(/aren’t valid/);

  app.server.restoreRoute('POST /pet-drafts');
  await sendChatText('Milo');

  await screen.findByRole('button', { name: 'Save Milo' });
  expect(app.server.getRequests('POST /pet-drafts').at(-1)?.body).toMatchObject({ text: 'Milo' });
});

it('asks about allergies after the answer to a kept symptom', async () => {
  await launchWithReplies({ hasSymptom: true, draft: MILO });
  await sendChatText('my cat Milo keeps sneezing');

  await pressControl('Save Milo');

  await screen.findByText(DEFAULT_ANSWER_TEXT);
  expect(await screen.findByRole('button', { name: 'Add them' })).toBeOnTheScreen();
});

it('shows the emergency banner before any pet exists', async () => {
  const emergencyAnswer = buildMessage({ petId: '', triage: 'emergency' });
  await launchWithReplies({ triage: 'emergency', emergencyAnswer });

  await sendChatText('my dog is having a seizure');

  expect(await screen.findByRole('button', { name: 'Find emergency vet' })).toBeOnTheScreen();
});

it('answers an earlier symptom once the pet is saved', async () => {
  await launchWithReplies({ hasSymptom: true }, { draft: MILO });
  await sendChatText('my cat keeps sneezing');
  await sendChatText('Milo');

  await pressControl('Save Milo');

  expect(await screen.findByText(DEFAULT_ANSWER_TEXT)).toBeOnTheScreen();
  expect(await screen.findByText('my cat keeps sneezing')).toBeOnTheScreen();
});

describe('the draft form', () => {
  it('reads a weight with a decimal comma', async () => {
    await openDraftForm();

    await enterText('Weight', '5,1');
    await pressControl('Done');

    expect(await screen.findByText('5.1 kg')).toBeOnTheScreen();
  });

  it('explains a weight that is not a number', async () => {
    await openDraftForm();

    await enterText('Weight', 'heavy');
    await pressControl('Done');

    expect(await screen.findByRole('alert', { name: /Enter a weight like/ })).toBeOnTheScreen();
  });

  it('saves a birth date in place of the estimated age', async () => {
    const app = await openDraftForm();

    await pressControl(/^Birth date/);
    await enterText('Birth date picker', '2022-03-01T00:00');
    await pressControl('Done');
    await pressControl('Save Milo');

    await screen.findByRole('button', { name: 'Milo, switch pet' });
    expect(app.server.state.pets).toMatchObject([
      { birthDate: '2022-03-01', ageEstimateMonths: null },
    ]);
  });

  it('asks before discarding edits', async () => {
    await openDraftForm();

    await enterText('Breed', 'Siamese');
    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Citation, MessageResponse } from '@/network/generated';

import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { pressControl, TestApp } from '../support/TestApp';

const CITATION: Citation = {
  index: 1,
  kind: 'literature',
  label: 'Author 2021',
  title: 'A sample paper on ears',
  sourceRef: 'sample-2021',
  excerpt: 'A sample summary.',
  status: 'available',
  publication: {
    authors: ['Author A', 'Author B'],
    authorsComplete: false,
    journal: 'Sample Journal',
    year: 2021,
    url: null,
  },
};

async function launchWithAnswer(fields: Partial<MessageResponse>) {
  const app = new TestApp();
  app.signIn();
  const pet = app.addPet();
  app.addPet({ name: 'Milo', species: 'cat' });
  app.server.state.messages.push(buildMessage({ petId: pet.id, ...fields }));
  await app.launch();
  return app;
}

it('leads a "soon" result with its level and time window', async () => {
  await launchWithAnswer({ triage: 'soon', timeWindow: 'Within 1–2 days' });

  expect(await screen.findByRole('heading', { name: 'See a vet soon' })).toBeOnTheScreen();
  expect(screen.getByText('Within 1–2 days')).toBeOnTheScreen();
});

it.each(['wait', 'soon', 'emergency'] as const)('shows the disclaimer on "%s"', async (triage) => {
  await launchWithAnswer({ triage });

  expect(await screen.findByText('Pawlantern doesn’t replace a veterinarian.')).toBeOnTheScreen();
});

it('shows the emergency banner with the pet’s name', async () => {
  await launchWithAnswer({ triage: 'emergency' });

  expect(await screen.findByRole('alert', { name: /Take Luna to a vet now/ })).toBeOnTheScreen();
});

it('opens the maps search from the emergency banner', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchWithAnswer({ triage: 'emergency' });

  await pressControl('Find emergency vet');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/maps.*emergency%20vet$/));
});

it('lets the owner reject the words that fired a red flag', async () => {
  const app = await launchWithAnswer({
    triage: 'emergency',
    triggerQuote: 'in fits',
    followUp: { kind: 'choice', options: [{ label: 'That’s not what I meant' }] },
  });
  await screen.findByText('Because you said “in fits”');

  await pressControl('That’s not what I meant');

  await screen.findByText('That’s not what I meant');
  expect(app.server.getRequests('POST /pets/:petId/messages')).toHaveLength(1);
});

it('shows a citation’s source in the sheet', async () => {
  await launchWithAnswer({ citations: [CITATION] });

  await pressControl('Source 1: Author 2021');

  expect(await screen.findByRole('heading', { name: CITATION.title })).toBeOnTheScreen();
  expect(screen.getByText('Author A, Author B, et al.')).toBeOnTheScreen();
  expect(screen.getByText('Sample Journal · 2021')).toBeOnTheScreen();
  expect(screen.getByText(CITATION.excerpt)).toBeOnTheScreen();
});

it('marks the citation of a deleted record', async () => {
  await launchWithAnswer({ citations: [{ ...CITATION, kind: 'record', status: 'removed' }] });

  expect(await screen.findByRole('button', { name: /Source removed/ })).toBeDisabled();
});

it('labels advice without a citation as general guidance', async () => {
  await launchWithAnswer({ isGeneralGuidance: true });

  expect(await screen.findByText('General guidance')).toBeOnTheScreen();
});

it('adds a suggested allergy to the profile', async () => {
  const app = await launchWithAnswer({
    profileSuggestions: [{ field: 'allergies', value: 'chicken' }],
  });

  await pressControl('Add chicken to allergies');

  await screen.findByText('Added to Luna’s profile.');
  expect(app.server.state.pets[0]?.allergies).toEqual(['chicken']);
});

it('offers the other pet when the message was about another species', async () => {
  await launchWithAnswer({ otherSpecies: 'cat' });

  await pressControl('Switch to Milo');

  expect(await screen.findByRole('button', { name: 'Milo, switch pet' })).toBeOnTheScreen();
});

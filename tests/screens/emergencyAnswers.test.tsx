import { screen } from '@testing-library/react-native';

import { LiveCheckApp } from '../support/liveCheckApp';
import { advanceTime, pressControl, sendChatText, TestApp } from '../support/TestApp';

const BANNER_TEXT = 'Take Luna to a vet now';

function createApp() {
  const app = new TestApp();
  app.signIn({ plan: 'family' });
  app.addPet();
  app.addPet({ name: 'Milo', species: 'cat' });
  app.server.state.scriptedAnswers.push({ triage: 'emergency', text: 'Keep her still.' });
  return app;
}

async function queueEmergencyReport() {
  const app = createApp();
  await app.launch();
  await screen.findByText('How is Luna today?');
  await app.setOnline(false);
  await sendChatText('She is having a seizure');
  return app;
}

it('shows the banner when the chat history fails to load', async () => {
  const app = createApp();
  app.server.failRoute('GET /pets/:petId/messages');
  await app.launch();
  await screen.findByRole('heading', { name: 'That didn’t load' });

  await sendChatText('She is having a seizure');

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('shows the banner while another tab is open', async () => {
  const app = await queueEmergencyReport();
  await pressControl('Records', 'tab');

  await app.setOnline(true);

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('shows the banner while another pet is selected', async () => {
  const app = await queueEmergencyReport();
  await pressControl('Luna, switch pet');
  await pressControl(/Milo/, 'radio');

  await app.setOnline(true);

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('opens the answer on its own screen when a later message follows it', async () => {
  const app = await queueEmergencyReport();
  await sendChatText('Are you there?');

  await app.setOnline(true);
  await advanceTime(100);

  expect(screen).toHavePathname('/emergency-answer');
});

it('stays in the chat when the answer is its last message', async () => {
  const app = await queueEmergencyReport();

  await app.setOnline(true);

  await screen.findByText(BANNER_TEXT);
  expect(screen).toHavePathname('/');
});

it('keeps an emergency on screen that arrives while a Live Check is ending', async () => {
  const app = new LiveCheckApp();
  await app.startCheck();
  await app.speakText('she is having a seizure', false);
  await pressControl(/^End/);

  await app.receiveReply({}, { triage: 'emergency' });
  await app.receiveEvent({ type: 'ended', hasSummary: true });
  await advanceTime(100);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

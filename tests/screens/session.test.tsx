import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { advanceTime, pressControl, sendChatText, TestApp } from '../support/TestApp';

const EARLIER_ANSWER = 'Keep the ear dry.';

async function launchWithHistory() {
  const app = new TestApp();
  app.signIn();
  const pet = app.addPet();
  app.server.state.messages.push(buildMessage({ petId: pet.id, text: EARLIER_ANSWER }));
  await app.launch();
  await screen.findByText(EARLIER_ANSWER);
  return app;
}

async function signOut() {
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByRole('button', { name: 'Continue with email' });
  await advanceTime(100);
}

it('sends the time zone with each request', async () => {
  const app = await launchWithHistory();

  expect(app.server.getRequests('GET /pets')[0]?.headers).toMatchObject({
    'X-Time-Zone': 'America/Chicago',
  });
});

it('opens the cached chat on a cold start without a connection', async () => {
  const app = await launchWithHistory();
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText(EARLIER_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText(/Offline/)).toBeOnTheScreen();
});

it('returns to Welcome on a 401', async () => {
  const app = await launchWithHistory();
  app.server.state.userIdsByToken = {};

  await sendChatText('hello');

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});

it('revokes the token on sign-out', async () => {
  const app = await launchWithHistory();

  await signOut();

  expect(app.server.state.userIdsByToken).toEqual({});
});

it('removes the token and the cache from the phone on sign-out', async () => {
  const app = await launchWithHistory();

  await signOut();

  expect(await app.services.secureStorage.getItem('session')).toBeNull();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account:'))).toEqual([]);
});

it('deletes the picked photos and documents on sign-out', async () => {
  const app = await launchWithHistory();
  const deletePickedFiles = jest.spyOn(app.services.fileStorage, 'deletePickedFiles');

  await signOut();

  expect(deletePickedFiles).toHaveBeenCalled();
});

it('shows the next account nothing of the previous one', async () => {
  await launchWithHistory();
  await signOut();

  await pressControl('Continue with Google');

  expect(await screen.findByText(/What’s your pet’s name/)).toBeOnTheScreen();
  expect(screen.queryByText(/Luna/)).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { apiClient } from '@/network/apiClient';

import { StandInSocket } from '../../dev/standInServer/StandInSocket';
import { dumpDeviceStorage } from '../support/deviceStorage';
import { advanceTime, pressControl, TestApp } from '../support/TestApp';

const SESSION_REVOKED_CLOSE_CODE = 4401;

function createApp(purgeAt: string | null = null) {
  const app = new TestApp();
  const user = app.signIn({ purgeAt });
  app.addPet();
  return { app, user };
}

async function deleteAccount(app: TestApp) {
  await app.launch('/account/delete');
  await pressControl('Delete my account');
  await pressControl('Yes, delete it');
  await advanceTime(100);
}

test('deleting the account signs out and says when it is erased', async () => {
  const { app } = createApp();
  await deleteAccount(app);
  expect(screen).toHavePathname('/welcome');
  expect(screen.getByText(/Your account will be erased on/)).toBeOnTheScreen();
});

test('the device is cleared even if the socket reports the revocation first', async () => {
  const { app, user } = createApp();
  apiClient.defaults.adapter = async (config) => {
    const response = await app.server.adapter(config);
    if (config.url === '/account/deletion') {
      StandInSocket.findOpen('/events')?.disconnect(SESSION_REVOKED_CLOSE_CODE);
    }
    return response;
  };
  await deleteAccount(app);
  expect(await dumpDeviceStorage()).not.toContain(user.id);
});

test('a failed request stays signed in and shows the error', async () => {
  const { app } = createApp();
  app.server.failRoute('POST /account/deletion');
  await deleteAccount(app);
  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  expect(screen).toHavePathname('/account/delete');
});

test('a renewing subscription is warned about', async () => {
  const { app } = createApp();
  app.server.state.subscription = { willRenew: true };
  await app.launch('/account/delete');
  expect(await screen.findByText(/doesn’t cancel your subscription/)).toBeVisible();
});

test('opening the app before the purge offers to keep the account', async () => {
  const { app, user } = createApp('2030-01-24T12:00:00Z');
  await app.launch();
  await screen.findByText(/will be erased on .*24, 2030/);
  await pressControl('Keep my account');
  await advanceTime(0);
  expect(user.purgeAt).toBeNull();
  expect(screen.queryByText('Keep your account?')).toBeNull();
});

test('a dismissed offer stays available in Settings', async () => {
  const { app, user } = createApp('2030-01-24T12:00:00Z');
  await app.launch('/settings');
  await pressControl('Not now');
  await pressControl('Keep my account');
  await advanceTime(0);
  expect(user.purgeAt).toBeNull();
});

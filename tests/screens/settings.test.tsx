import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { UserResponse } from '@/network/generated';
import { usePreferenceStore } from '@/stores/preferenceStore';

import { advanceTime, enterText, pressControl, sendChatText, TestApp } from '../support/TestApp';

function createApp(fields: Partial<UserResponse> = {}) {
  const app = new TestApp();
  const user = app.signIn(fields);
  app.addPet({ breed: 'Beagle', weightKg: 10 });
  return { app, user };
}

test('an archived pet is listed as archived', async () => {
  const { app } = createApp();
  app.addPet({ name: 'Max', status: 'archived', archiveReason: 'owner' });
  await app.launch('/settings');
  expect(await screen.findByRole('button', { name: 'Max' })).toHaveTextContent(/Archived/);
});

test('an account with no pets is offered to add one', async () => {
  const app = new TestApp();
  app.signIn();
  await app.launch('/settings');
  await pressControl(/Add Pet/);
  expect(await screen.findByText(/What’s your pet’s name/)).toBeVisible();
});

test('a failed load can be retried', async () => {
  const { app } = createApp();
  app.server.failRoute('GET /me');
  await app.launch('/settings');
  await advanceTime(5000);
  app.server.restoreRoute('GET /me');
  await pressControl('Try again');
  expect(await screen.findByText('sam@example.com')).toBeVisible();
});

test('sign-out stays available when the account does not load', async () => {
  const { app } = createApp();
  app.server.failRoute('GET /me');
  await app.launch('/settings');
  await advanceTime(5000);
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('the account and pets are shown offline after a restart', async () => {
  const { app } = createApp();
  await app.launch('/settings');
  await screen.findByText('sam@example.com');
  await app.setOnline(false);
  await app.restart('/settings');
  expect(await screen.findByText(/^Beagle/)).toBeVisible();
});

test('a saved name appears in Settings', async () => {
  const { app } = createApp();
  await app.launch('/settings');
  await pressControl('Sam, edit your profile');
  await enterText('Your name', ' Zoë ');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Zoë, edit your profile' })).toBeVisible();
});

test('a blank name is refused beside its field', async () => {
  const { app } = createApp();
  await app.launch('/account/profile');
  await enterText('Your name', ' ');
  await pressControl('Save');
  expect(await screen.findByText('Enter your name.')).toBeVisible();
});

test.each([
  ['(555) 010-0123', '(555) 010-0123'],
  ['\u202A+1\u00A0555\u2011010\u20110123\u202C', '+1 555-010-0123'],
  ['(+44) 20 7946 0958', '+44 20 7946 0958'],
  ['', null],
])('the vet’s number %j is saved as %j', async (text, expectedPhone) => {
  const { app, user } = createApp({ vetPhone: '555 0199' });
  await app.launch('/account/vet');
  await enterText('Phone', text);
  await pressControl('Save');
  await advanceTime(0);
  expect(user.vetPhone).toBe(expectedPhone);
});

test('a number with letters is refused beside its field', async () => {
  const { app } = createApp();
  await app.launch('/account/vet');
  await enterText('Phone', 'ask at the desk');
  await pressControl('Save');
  expect(await screen.findByText(/Enter a phone number in digits/)).toBeVisible();
});

test('a failed save keeps what was typed', async () => {
  const { app } = createApp();
  app.server.failRoute('PATCH /me');
  await app.launch('/account/vet');
  await enterText('Vet or clinic', 'Elm Street');
  await pressControl('Save');
  await screen.findByText(/Something went wrong/);
  expect(screen.getByDisplayValue('Elm Street')).toBeVisible();
});

test('a "see a vet soon" result offers to call the saved vet', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { app } = createApp({ vetPhone: '(555) 010-0123' });
  app.server.state.scriptedAnswers.push({ triage: 'soon' });
  await app.launch();
  await sendChatText('Her ear smells');
  await pressControl('Call your vet');
  expect(openUrl).toHaveBeenCalledWith('tel:5550100123');
});

test('the weight unit applies at once', async () => {
  const { app } = createApp();
  await app.launch('/settings');
  await pressControl('Kilograms', 'radio');
  expect(await screen.findByText('Beagle · 10 kg')).toBeVisible();
});

test('the chosen theme is stored', async () => {
  const { app } = createApp();
  await app.launch('/settings');
  await pressControl('Dark', 'radio');
  expect(usePreferenceStore.getState().theme).toBe('dark');
});

test('notifications can be turned on', async () => {
  const { app } = createApp();
  await app.launch('/settings');
  await pressControl(/^Off/);
  expect(await screen.findByText('On for reminders')).toBeVisible();
});

test('the privacy screen opens from Settings', async () => {
  const { app } = createApp();
  await app.launch('/settings');
  await pressControl(/What we keep/);
  expect(await screen.findByText('When you delete')).toBeVisible();
});

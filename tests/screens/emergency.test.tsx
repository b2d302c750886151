import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { emergencySigns } from '@/domain/emergencyGuide';

import { pressControl, TestApp } from '../support/TestApp';

function setRegion(regionCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ ...getLocales()[0], regionCode }]);
}

beforeEach(() => setRegion('US'));

it('opens from Welcome, signed out and offline', async () => {
  const app = new TestApp();
  await app.launch();
  await app.setOnline(false);

  await pressControl('Emergency? Find a vet now');

  expect(await screen.findByRole('button', { name: 'Find emergency vet' })).toBeOnTheScreen();
});

it('opens from the chat header', async () => {
  const app = new TestApp();
  app.signIn();
  app.addPet();
  await app.launch();
  await screen.findByText('How is Luna today?');

  await pressControl('Emergency help');

  expect(await screen.findByRole('heading', { name: 'Go now if you see' })).toBeOnTheScreen();
});

it('dials the poison line of the device’s region', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  setRegion('GB');
  await new TestApp().launch('/emergency');

  await pressControl(/Animal PoisonLine/);

  expect(openUrl).toHaveBeenCalledWith('tel:01202509000');
});

it('shows the number when the call cannot start', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no dialer'));
  await new TestApp().launch('/emergency');

  await pressControl(/ASPCA/);

  expect(await screen.findByText(/Dial 1-888-426-4435/)).toBeOnTheScreen();
});

it('says so when the region has no poison line', async () => {
  setRegion('PT');
  await new TestApp().launch('/emergency');

  expect(await screen.findByText(/don’t have a verified poison line/)).toBeOnTheScreen();
});

it('opens the first aid of a sign', async () => {
  const sign = emergencySigns.find(({ id }) => id === 'seizure')!;
  await new TestApp().launch('/emergency');

  await pressControl(sign.title);

  expect(await screen.findByText(sign.steps[0]!.text)).toBeOnTheScreen();
});

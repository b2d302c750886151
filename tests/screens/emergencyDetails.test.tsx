import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Coordinates, Maps } from '@/platform/maps';
import { usePreferenceStore } from '@/stores/preferenceStore';

import { buildReminder } from '../../dev/standInServer/handlers/reminders';
import { advanceTime, pressControl, TestApp } from '../support/TestApp';

const CHICAGO = { latitude: 41.88, longitude: -87.63 };

function createMaps(position: Coordinates | null, isPermitted = false): Maps {
  return {
    hasLocationPermission: async () => isPermitted,
    requestPosition: jest.fn(async () => position),
    MapView: () => null,
  };
}

it('calls the owner’s own vet', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const app = new TestApp();
  app.signIn({ vetName: 'Elm Street', vetPhone: '(555) 010-0100' });
  await app.launch('/emergency');

  await pressControl('Call Elm Street');

  expect(openUrl).toHaveBeenCalledWith('tel:5550100100');
});

it('shows the card to read out after an offline start', async () => {
  usePreferenceStore.setState({ weightUnit: 'lb' });
  const app = new TestApp();
  app.signIn();
  const pet = app.addPet({ weightKg: 10, allergies: ['Chicken'], conditions: ['Epilepsy'] });
  const medication = { category: 'medication', title: 'Ear drops', dose: '4 drops' } as const;
  app.server.state.reminders.push(buildReminder({ petId: pet.id, ...medication }));
  await app.launch();
  await screen.findByText('How is Luna today?');
  await advanceTime(2000);
  await app.setOnline(false);

  await app.restart('/emergency');

  for (const fact of ['22 lb · 10 kg', 'Chicken', 'Epilepsy', 'Ear drops · 4 drops']) {
    expect(await screen.findByText(fact)).toBeOnTheScreen();
  }
});

it('switches the card to another pet', async () => {
  const app = new TestApp();
  app.signIn({ plan: 'family' });
  app.addPet();
  app.addPet({ name: 'Milo', conditions: ['Asthma'] });
  await app.launch('/emergency');

  await pressControl('Milo', 'radio');

  expect(screen.getByText('Asthma')).toBeOnTheScreen();
});

it('does not request the location automatically', async () => {
  const maps = createMaps(CHICAGO);
  await new TestApp({ maps }).launch('/emergency');

  await screen.findByRole('button', { name: 'Show where I am' });

  expect(maps.requestPosition).not.toHaveBeenCalled();
});

it('shows the map at once when the location is permitted', async () => {
  await new TestApp({ maps: createMaps(CHICAGO, true) }).launch('/emergency');

  expect(await screen.findByLabelText('Map of where you are')).toBeOnTheScreen();
});

it('finds a vet when the location is denied', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await new TestApp({ maps: createMaps(null) }).launch('/emergency');
  await pressControl('Show where I am');
  await screen.findByText(/Location is off/);

  await pressControl('Find emergency vet');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('emergency%20vet'));
});

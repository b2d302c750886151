import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { pressControl, TestApp } from '../support/TestApp';

it('still offers an emergency vet after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = new TestApp();
  app.signIn();
  app.server.state.messages.push(buildMessage({ petId: app.addPet().id, sections: undefined }));

  await app.launch();

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find emergency vet' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('navigates from an unknown link to Welcome', async () => {
  await new TestApp().launch('/no-such-page');

  await pressControl('Go to Pawlantern');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('goes back from a deep link to Welcome when signed out', async () => {
  await new TestApp().launch('/disclaimer');

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('shows Welcome for a link that needs an account', async () => {
  await new TestApp().launch('/add-pet');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

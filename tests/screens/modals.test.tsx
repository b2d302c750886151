import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { StandInSocket } from '../../dev/standInServer/StandInSocket';
import { advanceTime, pressControl, TestApp } from '../support/TestApp';

const DELETION_MESSAGE = /will be erased/;

async function openToolMenu() {
  const app = new TestApp();
  const user = app.signIn();
  app.addPet();
  await app.launch();
  await pressControl('Tools');
  return { app, user };
}

/** A deletion that another device requests opens a dialog here. */
async function requestDialogOverSheet() {
  const { user } = await openToolMenu();
  user.purgeAt = '2030-01-01T00:00:00Z';
  const event = { type: 'change', resources: ['account'] };
  await act(async () => StandInSocket.findOpen('/events')?.receive(event));
  await advanceTime(1000);
}

it('presents no dialog over an open sheet', async () => {
  await requestDialogOverSheet();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('presents a waiting dialog once the sheet has closed', async () => {
  await requestDialogOverSheet();

  await pressControl('Close');

  expect(await screen.findByText(DELETION_MESSAGE)).toBeOnTheScreen();
});

it('runs the action of a sheet once for a double tap', async () => {
  const { app } = await openToolMenu();
  const tool = await screen.findByRole('button', { name: /Symptom Check/ });

  await act(async () => fireEvent.press(tool));
  await act(async () => fireEvent.press(tool));
  await advanceTime(500);
  await advanceTime(500);

  expect(app.server.getRequests('POST /pets/:petId/messages')).toHaveLength(1);
});

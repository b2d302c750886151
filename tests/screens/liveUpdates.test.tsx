import { act, screen } from '@testing-library/react-native';

import { buildRecord } from '../../dev/standInServer/handlers/records';
import { StandInSocket } from '../../dev/standInServer/StandInSocket';
import { advanceTime, TestApp } from '../support/TestApp';

const getSocket = () => StandInSocket.findOpen('/events');

async function openRecords() {
  const app = new TestApp();
  app.signIn();
  const petId = app.addPet().id;
  await app.launch('/records');
  await screen.findByText('No records yet');
  return { app, petId };
}

test('the token is sent in the first message, not in the URL', async () => {
  const { app } = await openRecords();
  const [token = ''] = Object.keys(app.server.state.userIdsByToken);
  getSocket()?.open();
  expect(getSocket()?.sentMessages).toEqual([{ token }]);
  expect(getSocket()?.url).not.toContain(token);
});

test.each([{ type: 'ready' }, { type: 'change', resources: ['records'], petId: null }])(
  'a $type event refetches the list',
  async (event) => {
    const { app, petId } = await openRecords();
    app.server.state.records.push(buildRecord({ petId }));
    await act(async () => getSocket()?.receive(event));
    expect(await screen.findByText('Blood chemistry')).toBeVisible();
  },
);

test('a dropped connection is opened again', async () => {
  await openRecords();
  await act(async () => getSocket()?.disconnect());
  await advanceTime(1000);
  expect(getSocket()).toBeDefined();
});

test('the delay before reconnecting grows with each failure', async () => {
  await openRecords();
  for (const maximumDelay of [1000, 2000]) {
    await act(async () => getSocket()?.disconnect());
    await advanceTime(maximumDelay);
  }
  await act(async () => getSocket()?.disconnect());
  await advanceTime(1999);
  expect(getSocket()).toBeUndefined();
});

test('the socket is closed while offline', async () => {
  const { app } = await openRecords();
  await app.setOnline(false);
  await advanceTime(60_000);
  expect(getSocket()).toBeUndefined();
});

test('close code 4401 signs the owner out', async () => {
  await openRecords();
  await act(async () => getSocket()?.disconnect(4401));
  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeVisible();
});

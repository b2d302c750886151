import { screen } from '@testing-library/react-native';

import { DownloadError } from '@/platform/fileSharing';

import { FakeFileSharing } from '../support/FakeFileSharing';
import { advanceTime, pressControl, sendChatText, TestApp } from '../support/TestApp';

function createApp(petName = 'Luna') {
  const fileSharing = new FakeFileSharing();
  const app = new TestApp({ fileSharing });
  app.signIn();
  return { app, fileSharing, pet: app.addPet({ name: petName }) };
}

test('the export is downloaded with the session’s token', async () => {
  const { app, fileSharing } = createApp();
  await app.launch('/settings');
  await pressControl(/Export your data/);
  const [token] = Object.keys(app.server.state.userIdsByToken);
  expect(fileSharing.downloads).toMatchObject([
    {
      url: '/account/export',
      headers: { Authorization: `Bearer ${token}` },
      mimeType: 'application/zip',
    },
  ]);
});

test.each([
  [null, /This needs a connection/],
  [429, /That was a lot of tries/],
  [502, /can’t be reached right now/],
])('an export that fails with status %s says why', async (status, expectedText) => {
  const { app, fileSharing } = createApp();
  fileSharing.createResult = () => Promise.reject(new DownloadError(status, 'failed'));
  await app.launch('/settings');
  await pressControl(/Export your data/);
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a running export can be cancelled', async () => {
  const { app, fileSharing } = createApp();
  fileSharing.createResult = () => new Promise(() => undefined);
  await app.launch('/settings');
  await pressControl(/Export your data/);
  await pressControl('Cancel the export');
  expect(fileSharing.downloads[0]?.signal.aborted).toBe(true);
});

test('signing out deletes the shared files', async () => {
  const { app, fileSharing } = createApp();
  await app.launch('/settings');
  await pressControl(/Export your data/);
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await advanceTime(100);
  expect(fileSharing.downloads).toEqual([]);
});

test('a triage result shares the summary of that complaint', async () => {
  const { app, fileSharing, pet } = createApp();
  app.server.state.scriptedAnswers.push({ id: 'result-id', triage: 'soon' });
  await app.launch();
  await sendChatText('Her ear smells');
  await pressControl('Summary for the vet');
  expect(fileSharing.downloads[0]?.url).toBe(`/pets/${pet.id}/vet-summary?messageId=result-id`);
});

test('Pawfolio shares the selected pet’s summary', async () => {
  const { app, fileSharing, pet } = createApp();
  await app.launch('/pawfolio');
  await pressControl('Summary for the vet');
  expect(fileSharing.downloads[0]?.url).toBe(`/pets/${pet.id}/vet-summary`);
});

test('the file name keeps only the letters and digits of the pet’s name', async () => {
  const { app, fileSharing } = createApp('../Zoë/Шарик 🐶');
  await app.launch('/pawfolio');
  await pressControl('Summary for the vet');
  expect(fileSharing.downloads[0]?.fileName).toMatch(/^Zoë Шарик vet summary [\d-]+\.pdf$/);
});

import { screen } from '@testing-library/react-native';

import type { CitationStatus } from '@/network/generated';

import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { buildRecord } from '../../dev/standInServer/handlers/records';
import { advanceTime, enterText, pressControl, TestApp } from '../support/TestApp';
import { buildFile, createTestFilePicker, testFileStorage } from '../support/testFiles';

async function openChat(files = [buildFile()]) {
  const app = new TestApp({ filePicker: createTestFilePicker(files) });
  app.signIn();
  app.addPet();
  await app.launch();
  return app;
}

async function getSentBody(app: TestApp) {
  await screen.findByText('Thanks for telling me.');
  return app.server.getRequests('POST /pets/:petId/messages')[0]?.body;
}

async function attachPhoto() {
  await pressControl('Add a photo');
  await pressControl('Take a photo');
  await advanceTime(1000);
}

test('the document button sends its file to be filed as a record', async () => {
  const app = await openChat();
  await pressControl('Attach a document');
  await pressControl('Send');
  const body = await getSentBody(app);
  expect(body).toMatchObject({ tool: 'record', attachmentIds: [app.server.state.media[0]?.id] });
});

test('a photo is not sent as a record', async () => {
  const app = await openChat();
  await attachPhoto();
  await pressControl('Send');
  expect(await getSentBody(app)).not.toHaveProperty('tool');
});

test('a photo can be added after the text is typed', async () => {
  const app = await openChat();
  await enterText('Message', 'Is this a tick?');
  await pressControl('Add a photo or document');
  await pressControl('Choose from photos');
  await advanceTime(1000);
  await pressControl('Send');
  expect(await getSentBody(app)).toMatchObject({
    text: 'Is this a tick?',
    attachmentIds: [expect.any(String)],
  });
});

test('a sent photo opens in the viewer', async () => {
  await openChat();
  await attachPhoto();
  await pressControl('Send');
  await pressControl('Open attachment: Photo');
  expect(await screen.findByRole('button', { name: 'Zoom in or out' })).toBeVisible();
});

test('"Add Record" in the menu sends the chosen file', async () => {
  const app = await openChat();
  await pressControl('Tools');
  await pressControl('Add Record');
  await pressControl('Choose a file');
  expect(await getSentBody(app)).toMatchObject({ tool: 'record', text: '' });
});

test('a message takes at most five attachments', async () => {
  await openChat([1, 2, 3, 4, 5, 6].map((number) => buildFile({ name: `${number}.jpg` })));
  await pressControl('Attach a document');
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(5);
});

test('removing the only attachment leaves nothing to send', async () => {
  await openChat();
  await pressControl('Attach a document');
  await pressControl('Remove photo.jpg');
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

describe('a record citation', () => {
  async function openCitingAnswer(status: CitationStatus) {
    const app = new TestApp();
    app.signIn();
    const record = buildRecord({ petId: app.addPet().id });
    const source = { label: 'Allergy panel', title: '', excerpt: '', publication: null };
    app.server.state.records.push(record);
    app.server.state.messages.push(
      buildMessage({
        petId: record.petId,
        citations: [{ ...source, index: 1, kind: 'record', sourceRef: record.id, status }],
      }),
    );
    await app.launch();
  }

  test('opens the record', async () => {
    await openCitingAnswer('available');
    await pressControl('Source 1: Allergy panel');
    expect(await screen.findByText('Elm Street Veterinary')).toBeVisible();
  });

  test('is disabled once the record is deleted', async () => {
    await openCitingAnswer('removed');
    expect(await screen.findByRole('button', { name: 'Source 1: Source removed' })).toBeDisabled();
  });
});

test('sends a queued attachment after an update has moved the app’s files', async () => {
  const resolveKeptUri = (uri: string) => uri.replace('/cache/', '/moved/');
  const app = new TestApp({ fileStorage: { ...testFileStorage, resolveKeptUri } });
  app.signIn();
  app.addPet();
  await app.launch();
  await pressControl('Attach a document');
  await app.setOnline(false);
  await pressControl('Send');

  await app.restart();
  await app.setOnline(true);
  await advanceTime(1000);

  expect(app.server.getRequests('POST /media')).toMatchObject([
    { body: { uri: 'file:///moved/photo.jpg' } },
  ]);
});

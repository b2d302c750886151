import { screen } from '@testing-library/react-native';

import { MAX_PAGE_COUNT } from '@/config/limits';
import type { LocalFile } from '@/platform/files';

import { buildMedia } from '../../dev/standInServer/handlers/media';
import { buildRecord } from '../../dev/standInServer/handlers/records';
import { advanceTime, pressControl, TestApp } from '../support/TestApp';
import { buildFile, createTestFilePicker } from '../support/testFiles';

const CREATE_ROUTE = 'POST /pets/:petId/records';

function buildPhotos(...names: string[]): LocalFile[] {
  return names.map((name) => buildFile({ name }));
}

/** Each opening of a picker gives the next of `selections`. */
function createApp(...selections: LocalFile[][]) {
  const pickFiles = async () => selections.shift() ?? [];
  const app = new TestApp({ filePicker: { ...createTestFilePicker(), pickFiles } });
  app.signIn();
  return { app, pet: app.addPet() };
}

async function addRecordFrom(source: string, ...selections: LocalFile[][]) {
  const { app } = createApp(...selections);
  await app.launch('/records');
  await pressControl('Add Record');
  await pressControl(source);
  await advanceTime(1000);
  return app;
}

function getUploadedNames(app: TestApp): string[] {
  return app.server.getRequests('POST /media').map(({ body }) => (body as LocalFile).name);
}

test('files several photos as one record, in order', async () => {
  const app = await addRecordFrom('Choose from photos', buildPhotos('a', 'b', 'c'));
  await pressControl('Save as one record');
  await screen.findByText('Reading…');

  const [mediaId, ...additionalMediaIds] = app.server.state.media.map(({ id }) => id);
  expect(getUploadedNames(app)).toEqual(['a', 'b', 'c']);
  expect(app.server.getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { mediaId, additionalMediaIds } },
  ]);
});

test('adds a page with the camera', async () => {
  const app = await addRecordFrom('Take a photo', buildPhotos('a'), buildPhotos('b'));
  await pressControl('Take another page');
  await pressControl('Save as one record');
  await screen.findByText('Reading…');
  expect(getUploadedNames(app)).toEqual(['a', 'b']);
});

test('moves a page up', async () => {
  const app = await addRecordFrom('Choose from photos', buildPhotos('a', 'b', 'c'));
  await pressControl('Move page 3 up');
  await pressControl('Save as one record');
  await screen.findByText('Reading…');
  expect(getUploadedNames(app)).toEqual(['a', 'c', 'b']);
});

test('does not upload a removed page', async () => {
  const app = await addRecordFrom('Choose from photos', buildPhotos('a', 'b'));
  await pressControl('Remove page 1');
  await pressControl('Save record');
  await screen.findByText('Reading…');
  expect(getUploadedNames(app)).toEqual(['b']);
});

test('files unrelated photos as separate records', async () => {
  const app = await addRecordFrom('Choose from photos', buildPhotos('a', 'b'));
  await pressControl('Save as 2 separate records');
  await screen.findAllByText('Reading…');
  expect(app.server.state.records).toHaveLength(2);
});

test('files each PDF as its own record', async () => {
  const pdfs = ['a', 'b'].map((name) => buildFile({ name, mimeType: 'application/pdf' }));
  const app = await addRecordFrom('Choose a file', pdfs);
  await screen.findAllByText('Reading…');
  expect(app.server.state.records).toHaveLength(2);
});

test('offers no further page at the page limit', async () => {
  const names = Array.from({ length: MAX_PAGE_COUNT }, (_, index) => String(index));
  await addRecordFrom('Choose from photos', buildPhotos(...names));
  expect(await screen.findByText('A record can have up to 50 pages.')).toBeOnTheScreen();
  expect(screen.queryByText('Take another page')).toBeNull();
});

test('asks before discarding the pages', async () => {
  await addRecordFrom('Take a photo', buildPhotos('a'));
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('resumes a failed upload at the page that failed', async () => {
  const app = await addRecordFrom('Choose from photos', buildPhotos('a', 'b', 'c'));
  const { createUploadBody } = app.services.fileStorage;
  jest
    .spyOn(app.services.fileStorage, 'createUploadBody')
    .mockImplementationOnce(createUploadBody)
    .mockRejectedValueOnce(new Error('The second page failed'));
  await pressControl('Save as one record');
  await pressControl('Retry');
  await screen.findByText('Reading…');
  expect(getUploadedNames(app)).toEqual(['a', 'b', 'c']);
});

test('files the pages added from the chat as one record', async () => {
  const { app } = createApp(buildPhotos('a', 'b'));
  await app.launch();
  await pressControl('Tools');
  await pressControl('Add Record');
  await pressControl('Choose from photos');
  await pressControl('Save as one record');
  await screen.findByText('Reading…');
  expect(screen).toHavePathname('/records');
  expect(app.server.state.records).toHaveLength(1);
});

test('opens the record list for a link with no pages', async () => {
  await createApp().app.launch('/records/new');
  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
});

test('shows each photo of a record as a page of the original', async () => {
  const { app, pet } = createApp();
  const secondPage = buildMedia();
  const record = buildRecord({ petId: pet.id, additionalFileRefs: [secondPage] });
  app.server.state.records.push(record);
  await app.launch(`/records/${record.id}`);
  await pressControl(/2 pages/);
  await pressControl('Next page');
  expect(screen.getByLabelText('Page 2 of 2').props.source).toMatchObject([
    { uri: `http://localhost/media/${secondPage.id}/pages/1` },
  ]);
});

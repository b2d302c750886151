import { screen } from '@testing-library/react-native';

import type { RecordResponse } from '@/network/generated';
import { CameraDeniedError, type FilePicker } from '@/platform/files';

import { buildRecord } from '../../dev/standInServer/handlers/records';
import { advanceTime, enterText, pressControl, TestApp } from '../support/TestApp';
import { buildFile, createTestFilePicker } from '../support/testFiles';

const LIST_ROUTE = 'GET /pets/:petId/records';

function createApp(records: Partial<RecordResponse>[] = [], filePicker = createTestFilePicker()) {
  const app = new TestApp({ filePicker });
  app.signIn();
  const petId = app.addPet().id;
  app.server.state.records.push(...records.map((fields) => buildRecord({ petId, ...fields })));
  return app;
}

async function addFile(source = 'Choose a file') {
  await pressControl('Add Record');
  await pressControl(source);
  await advanceTime(1000);
}

describe('the list', () => {
  const records: Partial<RecordResponse>[] = [{}, { type: 'invoice', title: 'Dental invoice' }];

  test('offers to add a record when there is none', async () => {
    await createApp().launch('/records');
    expect(await screen.findByRole('button', { name: 'Add a record' })).toBeVisible();
  });

  test('shows a server error, not an empty list', async () => {
    const app = createApp();
    app.server.failRoute(LIST_ROUTE);
    await app.launch('/records');
    expect(await screen.findByText('That didn’t load')).toBeVisible();
    expect(screen.queryByText('No records yet')).toBeNull();
  });

  test('shows only the selected type', async () => {
    await createApp(records).launch('/records');
    await pressControl('Invoices', 'radio');
    await advanceTime(100);
    expect(screen.getByText('Dental invoice')).toBeVisible();
    expect(screen.queryByText('Blood chemistry')).toBeNull();
  });

  test('shows only the records that match the search', async () => {
    await createApp(records).launch('/records');
    await enterText('Search records', ' blood ');
    await advanceTime(500);
    await advanceTime(100);
    expect(screen.getByText('Blood chemistry')).toBeVisible();
    expect(screen.queryByText('Dental invoice')).toBeNull();
  });

  test('counts the records that the free plan hides', async () => {
    const app = createApp(records);
    app.server.state.hiddenRowCount = 3;
    await app.launch('/records');
    expect(await screen.findByText(/3 older records are safely kept/)).toBeVisible();
  });

  test('opens a listed record offline without an earlier visit', async () => {
    const app = createApp([{ allergies: ['chicken'] }]);
    await app.launch('/records');
    await screen.findByText('Blood chemistry');
    await advanceTime(100);
    await app.setOnline(false);
    await app.restart('/records');
    await pressControl(/Blood chemistry/);
    expect(await screen.findByText('Chicken')).toBeVisible();
  });

  test('has no add button for an archived pet', async () => {
    const app = new TestApp();
    app.signIn();
    app.addPet({ status: 'archived' });
    await app.launch('/records');
    await screen.findByText('No records yet');
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });
});

describe('adding a record', () => {
  test('lists the uploaded file as being read', async () => {
    await createApp().launch('/records');
    await addFile();
    expect(await screen.findByText('Reading…')).toBeVisible();
  });

  test('rejects a file over 20 MB before uploading it', async () => {
    const file = buildFile({ name: 'scan.pdf', sizeBytes: 25 * 2 ** 20 });
    const app = createApp([], createTestFilePicker([file]));
    await app.launch('/records');
    await addFile();
    expect(await screen.findByText('“scan.pdf” is 25 MB.')).toBeOnTheScreen();
    expect(app.server.getRequests('POST /media')).toEqual([]);
  });

  test('explains a denied camera permission', async () => {
    const filePicker: FilePicker = {
      ...createTestFilePicker(),
      pickFiles: () => Promise.reject(new CameraDeniedError()),
    };
    await createApp([], filePicker).launch('/records');
    await addFile('Take a photo');
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('names the cause of a failed upload', async () => {
    const app = createApp();
    app.server.failRoute('POST /media', 415, 'file_type_unsupported');
    await app.launch('/records');
    await addFile();
    expect(await screen.findByText(/wasn’t uploaded.*Use a JPEG, PNG, HEIC or PDF/)).toBeVisible();
  });

  test('warns that signing out discards a failed upload', async () => {
    const app = createApp();
    app.server.failRoute('POST /media');
    await app.launch('/records');
    await addFile();
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');
    expect(await screen.findByText(/1 record hasn’t been uploaded yet/)).toBeOnTheScreen();
  });

  test('does not upload a stored file again on retry', async () => {
    const app = createApp();
    app.server.failRoute('POST /pets/:petId/records');
    await app.launch('/records');
    await addFile();
    app.server.restoreRoute('POST /pets/:petId/records');
    await pressControl('Retry');
    await screen.findByText('Reading…');
    expect(app.server.getRequests('POST /media')).toHaveLength(1);
  });
});

import { File, type DownloadTask } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileSharing } from '@/platform/native/nativeFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const download = {
  url: 'http://localhost/account/export',
  headers: {},
  fileName: 'export.zip',
  mimeType: 'application/zip',
  signal: new AbortController().signal,
};

/** Makes a download write its file and then reject with `failure`, if given. */
function mockDownload(failure?: Error): () => File {
  const createTask = jest.spyOn(File, 'createDownloadTask').mockImplementation((_, file) => {
    const downloadAsync = async () => {
      file.create();
      if (failure) throw failure;
    };
    return { downloadAsync, release: jest.fn() } as unknown as DownloadTask;
  });
  return () => createTask.mock.lastCall?.[1] as File;
}

beforeEach(() => jest.useFakeTimers());

test('the downloaded file is handed to the share sheet', async () => {
  const getFile = mockDownload();
  await nativeFileSharing.shareDownload(download);
  expect(shareAsync).toHaveBeenLastCalledWith(getFile().uri, { mimeType: 'application/zip' });
});

test('the file outlasts the share sheet only on Android', async () => {
  const getFile = mockDownload();
  await nativeFileSharing.shareDownload(download);
  jest.advanceTimersByTime(1000);
  expect(getFile().exists).toBe(Platform.OS === 'android');
});

test('the file is deleted within 10 minutes', async () => {
  const getFile = mockDownload();
  await nativeFileSharing.shareDownload(download);
  jest.advanceTimersByTime(10 * 60_000);
  expect(getFile().exists).toBe(false);
});

test('a failed download leaves no partial file', async () => {
  const getFile = mockDownload(new Error('Connection reset'));
  await expect(nativeFileSharing.shareDownload(download)).rejects.toMatchObject({ status: null });
  expect(getFile().exists).toBe(false);
});

test('a refused download reports its HTTP status', async () => {
  mockDownload(new Error('Unable to download a file: server returned HTTP 429'));
  await expect(nativeFileSharing.shareDownload(download)).rejects.toMatchObject({ status: 429 });
});

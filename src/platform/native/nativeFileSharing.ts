import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { DownloadError, type FileSharing, type SharedDownload } from '../fileSharing';

// On Android, the receiving app may read the file after the share sheet has closed.
const RETENTION_MS = Platform.OS === 'android' ? 10 * 60_000 : 0;

const getDownloadsDirectory = () => new Directory(Paths.cache, 'shared');

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

async function downloadFile(download: SharedDownload, directory: Directory): Promise<File> {
  const { url, fileName, headers, signal, onProgress } = download;
  const file = new File(directory, fileName);
  // On Android, a task waits 60 s for the response, and `File.downloadFileAsync` only 10 s.
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    sessionType: 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) => {
      if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
    },
  });
  try {
    await task.downloadAsync();
    return file;
  } catch (error) {
    deleteDirectory(directory);
    // expo-file-system reports the HTTP status only in the error's message.
    const status = /HTTP (\d{3})\b/.exec(String(error))?.[1];
    throw new DownloadError(status ? Number(status) : null, String(error));
  } finally {
    task.release();
  }
}

export const nativeFileSharing: FileSharing = {
  async shareDownload(download) {
    const directory = new Directory(getDownloadsDirectory(), randomUUID());
    directory.create({ intermediates: true });
    const file = await downloadFile(download, directory);
    try {
      await shareAsync(file.uri, { mimeType: download.mimeType });
    } finally {
      setTimeout(() => deleteDirectory(directory), RETENTION_MS);
    }
  },

  deleteDownloads: () => deleteDirectory(getDownloadsDirectory()),
};

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../files';

const KEPT_FILE_PREFIX = 'upload-';
const PICKER_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export const nativeFileStorage: FileStorage = {
  getSizeBytes: async (uri) => new File(uri).size,

  async keepFile(file) {
    const source = new File(file.uri);
    const copy = new File(Paths.document, `${KEPT_FILE_PREFIX}${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return { ...file, uri: copy.uri };
  },

  resolveKeptUri(storedUri) {
    const fileName = Paths.basename(storedUri);
    return fileName.startsWith(KEPT_FILE_PREFIX)
      ? new File(Paths.document, fileName).uri
      : storedUri;
  },

  async deleteKeptFile({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deletePickedFiles() {
    for (const name of PICKER_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  async createUploadBody({ uri, mimeType }) {
    const body = new FormData();
    // React Native streams a part of this shape from disk. The server ignores the name.
    body.append('file', { uri, name: 'upload', type: mimeType } as unknown as Blob);
    return body;
  },
};

import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FileStorage } from '../files';

export const nativeFileStorage: FileStorage = {
  getSizeBytes: async (uri) => new File(uri).size,

  async keepFile(file) {
    const source = new File(file.uri);
    const copy = new File(Paths.document, `upload-${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return { ...file, uri: copy.uri };
  },

  async deleteKeptFile({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async createUploadBody({ uri, mimeType }) {
    const body = new FormData();
    // React Native streams a part of this shape from disk. The server ignores the name.
    body.append('file', { uri, name: 'upload', type: mimeType } as unknown as Blob);
    return body;
  },
};

import type { FileStorage } from '@/platform/files';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const browserFileStorage: FileStorage = {
  getSizeBytes: async (uri) => (await readBlob(uri)).size,
  // A blob URI ends with the page, and a data URI does not.
  keepFile: async (file) => ({ ...file, uri: await toDataUri(await readBlob(file.uri)) }),
  resolveKeptUri: (storedUri) => storedUri,
  deleteKeptFile: async () => undefined,
  deletePickedFiles: async () => undefined,

  async createUploadBody({ uri, name }) {
    const body = new FormData();
    body.append('file', await readBlob(uri), name);
    return body;
  },
};

import type { FilePicker, FileStorage, LocalFile } from '@/platform/files';

export function buildFile(fields: Partial<LocalFile> = {}): LocalFile {
  const name = fields.name ?? 'photo.jpg';
  return { uri: `file:///cache/${name}`, name, mimeType: 'image/jpeg', sizeBytes: 1000, ...fields };
}

/** A picker in which the owner always chooses `files`. */
export function createTestFilePicker(files: LocalFile[] = [buildFile()]): FilePicker {
  return { pickFiles: async () => files, resizePhoto: async ({ uri }) => buildFile({ uri }) };
}

export const testFileStorage: FileStorage = {
  getSizeBytes: async () => 1000,
  keepFile: async (file) => file,
  resolveKeptUri: (storedUri) => storedUri,
  deleteKeptFile: async () => undefined,
  deletePickedFiles: async () => undefined,
  // The stand-in server reads the file's description instead of its bytes.
  createUploadBody: async (file) => JSON.stringify(file) as unknown as FormData,
};

/** A file on the device. It is plain JSON, so it can be stored. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export type FileSource = 'camera' | 'library' | 'document';

export class CameraDeniedError extends Error {
  override readonly name = 'CameraDeniedError';
}

export interface FilePicker {
  /**
   * Resolves to the chosen files, or to none if the owner cancels. Photos are resized.
   * Rejects with `CameraDeniedError` if `source` is the camera and its permission is denied.
   */
  pickFiles(source: FileSource, maxCount: number): Promise<LocalFile[]>;
  /** Converts `photo` to a JPEG that uploads quickly and keeps printed text legible. */
  resizePhoto(photo: Photo): Promise<LocalFile>;
}

export interface FileStorage {
  getSizeBytes(uri: string): Promise<number>;
  /** Copies `file` out of the cache directory, which the system may empty at any time. */
  keepFile(file: LocalFile): Promise<LocalFile>;
  /** Returns the current URI of a kept file. iOS moves the app's directories on an update. */
  resolveKeptUri(storedUri: string): string;
  deleteKeptFile(file: LocalFile): Promise<void>;
  /** Deletes the copies that the pickers and the camera have left in the cache directory. */
  deletePickedFiles(): Promise<void>;
  /** Returns the multipart body that holds `file` in the field "file". */
  createUploadBody(file: LocalFile): Promise<FormData>;
}

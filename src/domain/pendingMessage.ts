import type { MessageCreation } from '@/network/generated';
import type { LocalFile } from '@/platform/files';

/** An attachment. `mediaId` is set once it is uploaded, so that a retry does not send it again. */
export type PendingFile = LocalFile & { mediaId?: string };

/** An owner's message that has no answer yet. */
export interface PendingMessage {
  petId: string;
  body: MessageCreation;
  files: PendingFile[];
  /** `queued` waits for a connection or for an earlier message. `failed` waits for the owner. */
  status: 'queued' | 'uploading' | 'sending' | 'failed';
  /** The uploaded fraction of `files`, from 0 to 1. */
  uploadProgress?: number;
  /** Why the last attempt failed. */
  error: Error | null;
  /** Once the message has failed, it is listed before the stored messages created after this. */
  sortTime: string;
}

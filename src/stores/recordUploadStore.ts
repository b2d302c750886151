import { create } from 'zustand';

import type { RecordFiles } from '@/domain/records';

import { onSessionEnd } from './sessionStore';

/** A record whose files are being uploaded. */
export interface RecordUpload {
  id: string;
  petId: string;
  files: RecordFiles;
  /** From 0 to 1. */
  progress: number;
  /** The ids of the files stored so far, which a retry does not send again. */
  mediaIds: string[];
  error: Error | null;
  abortController: AbortController;
}

export const useRecordUploadStore = create<{ uploads: RecordUpload[] }>(() => ({ uploads: [] }));

export function addUpload(upload: RecordUpload): void {
  useRecordUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(id: string, changes: Partial<RecordUpload>): void {
  useRecordUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

/** Also aborts the request if it is still running. */
export function removeUpload({ id, abortController }: RecordUpload): void {
  abortController.abort();
  useRecordUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
}

onSessionEnd(() => useRecordUploadStore.getState().uploads.forEach(removeUpload));

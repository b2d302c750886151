import { create } from 'zustand';

import type { LocalFile } from '@/platform/files';

import { onSessionEnd } from './sessionStore';

/** A file on its way to becoming a record. */
export interface RecordUpload {
  id: string;
  petId: string;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  /** Set once the file is stored, so that a retry does not send it again. */
  mediaId: string | null;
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

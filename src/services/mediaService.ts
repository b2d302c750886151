import { apiClient } from '@/network/apiClient';
import type { MediaRef } from '@/network/generated';
import type { FileStorage, LocalFile } from '@/platform/files';

// 20 MB at about 0.5 Mbit/s.
const UPLOAD_TIMEOUT_MS = 300_000;

export interface UploadOptions {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export async function uploadMedia(
  fileStorage: FileStorage,
  file: LocalFile,
  { onProgress, signal }: UploadOptions = {},
): Promise<MediaRef> {
  const body = await fileStorage.createUploadBody(file);
  const response = await apiClient.post<MediaRef>('/media', body, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    // Without it, axios labels the body as a URL-encoded form on React Native.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}

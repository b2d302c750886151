import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import type { LocalFile } from '@/platform/files';
import { usePlatformServices } from '@/platform/PlatformServices';
import { uploadMedia } from '@/services/mediaService';
import { createRecord } from '@/services/recordService';
import {
  addUpload,
  removeUpload,
  updateUpload,
  useRecordUploadStore,
  type RecordUpload,
} from '@/stores/recordUploadStore';

import { invalidateRecords } from './useRecords';

export function useRecordUploads(petId: string): RecordUpload[] {
  return useRecordUploadStore(
    useShallow((state) => state.uploads.filter((upload) => upload.petId === petId)),
  );
}

/** Uploads continue when the owner leaves the screen, and a failed one stays for a retry. */
export function useRecordUploader() {
  const queryClient = useQueryClient();
  const { fileStorage } = usePlatformServices();

  async function storeFile({ id, file, abortController }: RecordUpload): Promise<string> {
    const media = await uploadMedia(fileStorage, file, {
      signal: abortController.signal,
      onProgress: (progress) => updateUpload(id, { progress }),
    });
    updateUpload(id, { mediaId: media.id, progress: 1 });
    return media.id;
  }

  async function runUpload(upload: RecordUpload): Promise<void> {
    updateUpload(upload.id, { error: null });
    try {
      await createRecord(upload.petId, upload.mediaId ?? (await storeFile(upload)));
      await invalidateRecords(queryClient, upload.petId);
      removeUpload(upload);
    } catch (error) {
      updateUpload(upload.id, { error: error as Error, progress: 0 });
    }
  }

  function uploadFiles(petId: string, files: LocalFile[]): void {
    for (const file of files) {
      const upload: RecordUpload = {
        id: randomUUID(),
        petId,
        file,
        progress: 0,
        mediaId: null,
        error: null,
        abortController: new AbortController(),
      };
      addUpload(upload);
      void runUpload(upload);
    }
  }

  return { uploadFiles, retryUpload: runUpload };
}

import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import type { RecordFiles } from '@/domain/records';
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

  /** Uploads the files that are not stored yet, and resolves to the media ids of all of them. */
  async function storeFiles(upload: RecordUpload): Promise<string[]> {
    const { id, files, abortController } = upload;
    let { mediaIds } = upload;
    for (const file of files.slice(mediaIds.length)) {
      const storedCount = mediaIds.length;
      const media = await uploadMedia(fileStorage, file, {
        signal: abortController.signal,
        onProgress: (fraction) =>
          updateUpload(id, { progress: (storedCount + fraction) / files.length }),
      });
      mediaIds = [...mediaIds, media.id];
      updateUpload(id, { mediaIds, progress: mediaIds.length / files.length });
    }
    return mediaIds;
  }

  async function runUpload(upload: RecordUpload): Promise<void> {
    updateUpload(upload.id, { error: null });
    try {
      await createRecord(upload.petId, await storeFiles(upload));
      await invalidateRecords(queryClient, upload.petId);
      removeUpload(upload);
    } catch (error) {
      updateUpload(upload.id, { error: error as Error });
    }
  }

  /** In sequence, because many large files sharing the connection would all time out. */
  async function runUploads(uploads: RecordUpload[]): Promise<void> {
    for (const upload of uploads) await runUpload(upload);
  }

  function uploadRecords(petId: string, records: RecordFiles[]): void {
    const uploads = records.map((files): RecordUpload => ({
      id: randomUUID(),
      petId,
      files,
      progress: 0,
      mediaIds: [],
      error: null,
      abortController: new AbortController(),
    }));
    uploads.forEach(addUpload);
    void runUploads(uploads);
  }

  return { uploadRecords, retryUpload: runUpload };
}

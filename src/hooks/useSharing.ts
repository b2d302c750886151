import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { PetResponse } from '@/network/generated';
import type { FileSharing } from '@/platform/fileSharing';
import { usePlatformServices } from '@/platform/PlatformServices';
import { shareAccountExport, shareVetSummary, type ShareOptions } from '@/services/sharingService';

/** Unmounting aborts the download, so that the share sheet never opens over another screen. */
function useFileShare(shareFile: (sharing: FileSharing, options: ShareOptions) => Promise<void>) {
  const { fileSharing } = usePlatformServices();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: () => {
      setProgress(0);
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      return shareFile(fileSharing, { signal, onProgress: setProgress });
    },
  });
  return { ...mutation, progress, cancel: () => abortController.current?.abort() };
}

export function useShareAccountExport() {
  return useFileShare(shareAccountExport);
}

export function useShareVetSummary(pet: PetResponse, messageId?: string) {
  return useFileShare((sharing, options) => shareVetSummary(sharing, { pet, messageId }, options));
}

/** Deletes shared files that a killed app left behind, and all of them when the session ends. */
export function useSharedFileCleanup(): void {
  const { fileSharing } = usePlatformServices();
  useEffect(() => {
    fileSharing.deleteDownloads();
    return () => fileSharing.deleteDownloads();
  }, [fileSharing]);
}

import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { LocalFile } from '@/platform/files';
import { usePlatformServices } from '@/platform/PlatformServices';
import { uploadMedia } from '@/services/mediaService';
import { useSessionStore } from '@/stores/sessionStore';

/** The mutation that uploads one file, with the sent fraction as `progress`. */
export function useUploadMedia() {
  const { fileStorage } = usePlatformServices();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (file: LocalFile) => uploadMedia(fileStorage, file, { onProgress: setProgress }),
    onMutate: () => setProgress(0),
  });
  return { ...mutation, progress };
}

/** The authenticated image source of a file's page, or of its thumbnail without `pageNumber`. */
export function useMediaSource(mediaId: string, pageNumber?: number) {
  const { apiUrl } = usePlatformServices();
  const token = useSessionStore((state) => state.session?.token);
  const variant = pageNumber === undefined ? 'thumbnail' : `pages/${pageNumber}`;
  const uri = `${apiUrl}/media/${mediaId}/${variant}`;
  return useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [uri, token]);
}

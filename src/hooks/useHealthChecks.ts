import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { HealthCheckResponse } from '@/network/generated';
import type { LocalFile } from '@/platform/files';
import { invalidateHistory } from '@/query/history';
import { queryKeys } from '@/query/queryKeys';
import {
  deleteHealthCheck,
  fetchHealthCheck,
  fetchPhotoQuality,
} from '@/services/healthCheckService';

import { useUploadMedia } from './useMedia';

/** Uploads a photo. `data.problem` says why it is worth retaking. */
export function usePhotoReview(onUploaded: (photoId: string) => void) {
  const upload = useUploadMedia();
  return useMutation({
    mutationFn: async (photo: LocalFile) => {
      const { id } = await upload.mutateAsync(photo);
      return { photoId: id, ...(await fetchPhotoQuality(id)) };
    },
    onSuccess: ({ photoId }) => onUploaded(photoId),
  });
}

export type PhotoReview = ReturnType<typeof usePhotoReview>;

export function useHealthCheck(checkId: string) {
  return useQuery({
    queryKey: queryKeys.healthCheck(checkId),
    queryFn: () => fetchHealthCheck(checkId),
  });
}

export function useDeleteHealthCheck({ id, petId }: HealthCheckResponse) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteHealthCheck(id),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: queryKeys.healthCheck(id) });
      invalidateHistory(queryClient, petId);
    },
  });
}

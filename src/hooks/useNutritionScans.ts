import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { NutritionScanCreation, NutritionScanResponse } from '@/network/generated';
import type { LocalFile } from '@/platform/files';
import { invalidateHistory } from '@/query/history';
import { cursorPagination, flattenPages } from '@/query/pagination';
import { queryKeys } from '@/query/queryKeys';
import {
  createNutritionScan,
  deleteNutritionScan,
  fetchNutritionScan,
  fetchNutritionScans,
  readLabel,
} from '@/services/nutritionService';

import { useIdempotentCreate } from './useIdempotentCreate';
import { useUploadMedia } from './useMedia';

export function useNutritionScans(petId: string) {
  return useInfiniteQuery({
    queryKey: queryKeys.nutritionScans(petId),
    queryFn: ({ pageParam }) => fetchNutritionScans(petId, pageParam),
    select: flattenPages,
    ...cursorPagination,
  });
}

export function useNutritionScan(scanId: string | undefined) {
  return useQuery({
    queryKey: queryKeys.nutritionScan(scanId),
    queryFn: scanId ? () => fetchNutritionScan(scanId) : skipToken,
  });
}

/** Uploads a photo of a label, and resolves to its ingredient text. */
export function useReadLabel() {
  const upload = useUploadMedia();
  return useMutation({
    mutationFn: async (photo: LocalFile) => readLabel((await upload.mutateAsync(photo)).id),
  });
}

export function useCreateNutritionScan(petId: string) {
  const queryClient = useQueryClient();
  const createScan = useIdempotentCreate((body: NutritionScanCreation) =>
    createNutritionScan(petId, body),
  );
  return useMutation({
    mutationFn: createScan,
    onSuccess: (scan) => {
      queryClient.setQueryData(queryKeys.nutritionScan(scan.id), scan);
      invalidateHistory(queryClient, petId);
    },
  });
}

export function useDeleteNutritionScan({ id, petId }: NutritionScanResponse) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteNutritionScan(id),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: queryKeys.nutritionScan(id) });
      invalidateHistory(queryClient, petId);
    },
  });
}

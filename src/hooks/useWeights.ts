import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { WeightInput } from '@/network/generated';
import { queryKeys } from '@/query/queryKeys';
import {
  addWeight,
  deleteWeight,
  fetchRecentWeights,
  updateWeight,
} from '@/services/weightService';

export function useWeights(petId: string) {
  return useQuery({ queryKey: queryKeys.weights(petId), queryFn: () => fetchRecentWeights(petId) });
}

function useWeightMutation<Variables>(
  petId: string,
  mutationFn: (variables: Variables) => Promise<void>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.timeline(petId) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.pets() });
    },
  });
}

/** Updates the entry `weightId`, or adds one when it is undefined. */
export function useSaveWeight(petId: string, weightId: string | undefined) {
  return useWeightMutation(petId, (body: WeightInput) =>
    weightId ? updateWeight(weightId, body) : addWeight(petId, body),
  );
}

export function useDeleteWeight(petId: string) {
  return useWeightMutation(petId, deleteWeight);
}

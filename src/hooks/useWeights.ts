import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { WeightCreation, WeightInput } from '@/network/generated';
import { queryKeys } from '@/query/queryKeys';
import {
  addWeight,
  deleteWeight,
  fetchRecentWeights,
  updateWeight,
} from '@/services/weightService';

import { useIdempotentCreate } from './useIdempotentCreate';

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
  const createWeight = useIdempotentCreate((body: WeightCreation) => addWeight(petId, body));
  return useWeightMutation(petId, (body: WeightInput) =>
    weightId ? updateWeight(weightId, body) : createWeight(body),
  );
}

export function useDeleteWeight(petId: string) {
  return useWeightMutation(petId, deleteWeight);
}

import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { PetResponse, PetUpdate } from '@/network/generated';
import { queryKeys } from '@/query/queryKeys';
import { createPet, fetchPets, updatePet } from '@/services/petService';
import { selectPet, useSelectedPetStore } from '@/stores/selectedPetStore';

import { useIdempotentCreate } from './useIdempotentCreate';

export function usePets() {
  return useQuery({ queryKey: queryKeys.pets(), queryFn: fetchPets });
}

/** It is undefined while pets load and when the account has no pet `petId`. */
export function usePet(petId: string | undefined): PetResponse | undefined {
  return usePets().data?.find(({ id }) => id === petId);
}

export function useActivePets(): PetResponse[] {
  return usePets().data?.filter(({ status }) => status === 'active') ?? [];
}

/** The pet that the tabs show. It is undefined while pets load and when there is none. */
export function useSelectedPet(): PetResponse | undefined {
  const { data: pets = [] } = usePets();
  const selectedPetId = useSelectedPetStore((state) => state.petId);
  return (
    pets.find((pet) => pet.id === selectedPetId) ??
    pets.find((pet) => pet.status === 'active') ??
    pets[0]
  );
}

export function storePet(queryClient: QueryClient, savedPet: PetResponse): void {
  queryClient.setQueryData<PetResponse[]>(queryKeys.pets(), (pets = []) =>
    pets.some((pet) => pet.id === savedPet.id)
      ? pets.map((pet) => (pet.id === savedPet.id ? savedPet : pet))
      : [...pets, savedPet],
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.pets() });
}

export function useCreatePet() {
  const queryClient = useQueryClient();
  const savePet = useIdempotentCreate(createPet);
  return useMutation({
    mutationFn: savePet,
    onSuccess: (pet) => {
      storePet(queryClient, pet);
      selectPet(pet.id);
    },
  });
}

export function useUpdatePet(petId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: PetUpdate) => updatePet(petId, changes),
    onSuccess: (pet) => storePet(queryClient, pet),
  });
}

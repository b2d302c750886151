import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { PetResponse } from '@/network/generated';
import type { LocalFile } from '@/platform/files';
import { usePlatformServices } from '@/platform/PlatformServices';
import { queryKeys } from '@/query/queryKeys';
import { updateReminderList } from '@/query/reminderCache';
import { uploadMedia } from '@/services/mediaService';
import { archivePet, deletePet, restorePet, updatePet } from '@/services/petService';
import { selectPet, useSelectedPetStore } from '@/stores/selectedPetStore';

import { storePet } from './usePets';

/** Takes the new photo, or null to remove the current one. */
export function useSetPetPhoto(petId: string) {
  const queryClient = useQueryClient();
  const { fileStorage } = usePlatformServices();
  return useMutation({
    mutationFn: async (file: LocalFile | null) =>
      updatePet(petId, { photoId: file && (await uploadMedia(fileStorage, file)).id }),
    onSuccess: (pet) => storePet(queryClient, pet),
  });
}

export function useArchivePet(petId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => archivePet(petId),
    onSuccess: (pet) => {
      storePet(queryClient, pet);
      updateReminderList(queryClient, petId, (items) => items.filter((it) => it.petId !== petId));
      if (useSelectedPetStore.getState().petId === petId) selectPet(null);
    },
  });
}

export function useRestorePet(petId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => restorePet(petId),
    onSuccess: (pet) => {
      storePet(queryClient, pet);
      void queryClient.invalidateQueries({ queryKey: queryKeys.reminders() });
    },
  });
}

/**
 * `onDeleted` runs even though the deletion unmounts the caller. `useDeletedPetCleanup` removes
 * the rest of the pet's data from the device.
 */
export function useDeletePet(petId: string, onDeleted: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePet(petId),
    onSuccess: () => {
      onDeleted();
      queryClient.setQueryData<PetResponse[]>(queryKeys.pets(), (pets) =>
        pets?.filter(({ id }) => id !== petId),
      );
      // The key also covers the subscription, which counts active pets.
      void queryClient.invalidateQueries({ queryKey: queryKeys.account() });
      void queryClient.invalidateQueries({ queryKey: queryKeys.pets() });
    },
  });
}

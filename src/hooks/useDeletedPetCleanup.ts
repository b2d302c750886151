import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import type { BoosterProposal, ReminderResponse } from '@/network/generated';
import { cancelCompletion } from '@/query/completionQueue';
import { useOutbox } from '@/query/OutboxProvider';
import { queryKeys } from '@/query/queryKeys';
import { updateReminderList } from '@/query/reminderCache';
import { useOutboxStore } from '@/stores/outboxStore';
import { removeUpload, useRecordUploadStore } from '@/stores/recordUploadStore';

import { usePets } from './usePets';

/** A list has the pet id in its key, and a detail has it in its data. */
function belongsToPet({ queryKey, state }: Query, petId: string): boolean {
  return queryKey.includes(petId) || (state.data as { petId?: string } | null)?.petId === petId;
}

function removeCachedData(queryClient: QueryClient, petId: string): void {
  const isKept = (item: { petId: string }) => item.petId !== petId;
  queryClient.removeQueries({ predicate: (query) => belongsToPet(query, petId) });
  for (const item of queryClient.getQueryData<ReminderResponse[]>(queryKeys.reminderList()) ?? []) {
    if (!isKept(item)) cancelCompletion(queryClient, item.id);
  }
  queryClient.setQueryData<BoosterProposal[]>(queryKeys.boosterProposals(), (proposals) =>
    proposals?.filter(isKept),
  );
  // The scheduled notifications follow this list.
  updateReminderList(queryClient, petId, (reminders) => reminders.filter(isKept));
  // The image cache cannot delete single entries.
  void Image.clearDiskCache();
}

/** Removes all that the device holds about a pet, whichever device deleted it. */
export function useDeletedPetCleanup(): void {
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const { data: pets } = usePets();
  const knownPetIds = useRef<string[]>([]);

  useEffect(() => {
    if (!pets) return;
    const petIds = pets.map(({ id }) => id);
    for (const petId of knownPetIds.current.filter((id) => !petIds.includes(id))) {
      removeCachedData(queryClient, petId);
      for (const message of useOutboxStore.getState().messages) {
        if (message.petId === petId) outbox.remove(message);
      }
      for (const upload of useRecordUploadStore.getState().uploads) {
        if (upload.petId === petId) removeUpload(upload);
      }
    }
    knownPetIds.current = petIds;
  }, [pets, queryClient, outbox]);
}

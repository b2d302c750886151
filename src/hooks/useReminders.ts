import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyCompletions, findSeries, isDue, type Reminder } from '@/domain/reminders';
import type { BoosterProposal, ReminderFields } from '@/network/generated';
import { queryKeys } from '@/query/queryKeys';
import { storeReminder, updateReminderList } from '@/query/reminderCache';
import {
  answerBoosterProposal,
  createReminder,
  deleteReminder,
  fetchBoosterProposals,
  fetchReminder,
  fetchReminders,
  updateReminder,
} from '@/services/reminderService';

import { useIdempotentCreate } from './useIdempotentCreate';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useActivePets } from './usePets';
import { useQueuedCompletions } from './useReminderCompletion';

/**
 * All pets' reminders, with queued completions applied. That list omits an archived pet's silent
 * reminders, so `archivedPetId` selects that pet's own list instead.
 */
export function useReminders(archivedPetId?: string) {
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: queryKeys.reminderList(archivedPetId),
    queryFn: () => fetchReminders(archivedPetId),
  });
  const completions = useQueuedCompletions();
  const reminders = useMemo(() => data && applyCompletions(data, completions), [data, completions]);
  return { data: reminders, error, fetchStatus, refetch };
}

/** The series that `id` belongs to. `id` may be that of a cleared occurrence. */
export function useReminderSeries(id: string) {
  const listQuery = useReminders();
  const reminders = listQuery.data ?? [];
  const listed = reminders.find((reminder) => reminder.id === id || reminder.seriesId === id);
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: queryKeys.reminder(id),
    queryFn: () => fetchReminder(id),
    enabled: !listed,
  });

  if (listed) return { ...listQuery, data: findSeries(reminders, listed.seriesId) };
  const series = data && findSeries([...reminders, data], data.seriesId);
  return { data: series, error, fetchStatus, refetch };
}

/** Counts only what the owner can mark, which excludes archived pets. */
export function useDueReminderCount(): number {
  const { data: reminders = [] } = useReminders();
  const activePetIds = useActivePets().map(({ id }) => id);
  const now = useNow();
  return reminders.filter((item) => activePetIds.includes(item.petId) && isDue(item, now)).length;
}

export function useCreateReminder() {
  const queryClient = useQueryClient();
  const { requestPermission } = useNotificationPermission();
  const saveReminder = useIdempotentCreate(createReminder);
  return useMutation({
    mutationFn: saveReminder,
    onSuccess: (reminder, { addsChatCard }) => {
      storeReminder(queryClient, reminder);
      if (addsChatCard) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.messages(reminder.petId) });
      }
      requestPermission();
    },
  });
}

export function useUpdateReminder(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fields: ReminderFields) => updateReminder(id, fields),
    onSuccess: (reminder) => storeReminder(queryClient, reminder),
  });
}

export function useDeleteReminder({ id, petId }: Reminder) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteReminder(id),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: queryKeys.reminder(id) });
      updateReminderList(queryClient, petId, (items) => items.filter((item) => item.id !== id));
    },
  });
}

export function useBoosterProposals() {
  return useQuery({ queryKey: queryKeys.boosterProposals(), queryFn: fetchBoosterProposals });
}

/** The mutation's variable is whether the owner accepts. */
export function useAnswerBoosterProposal(proposal: BoosterProposal) {
  const queryClient = useQueryClient();
  const { requestPermission } = useNotificationPermission();
  const { petId, vaccineName, dueOn } = proposal;
  return useMutation({
    mutationFn: (isAccepted: boolean) =>
      answerBoosterProposal(petId, { vaccineName, dueOn, isAccepted }),
    onSuccess: ({ reminder }) => {
      queryClient.setQueryData<BoosterProposal[]>(queryKeys.boosterProposals(), (proposals) =>
        proposals?.filter((item) => item.petId !== petId || item.vaccineName !== vaccineName),
      );
      if (!reminder) return;
      storeReminder(queryClient, reminder);
      requestPermission();
    },
  });
}

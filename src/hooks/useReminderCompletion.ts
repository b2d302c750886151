import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Completion, Reminder } from '@/domain/reminders';
import {
  cancelCompletion,
  getCompletion,
  queueCompletion,
  queuedCompletionFilters,
  startCompletionQueue,
  type CompletionListener,
} from '@/query/completionQueue';
import { storeReminder } from '@/query/reminderCache';
import { undoCompletion } from '@/services/reminderService';
import { useSessionStore } from '@/stores/sessionStore';

/** Runs the account's queue of completions. Call it once. */
export function useCompletionQueue(listener: CompletionListener): void {
  const queryClient = useQueryClient();
  const userId = useSessionStore((state) => state.session?.userId);
  const onConfirmed = useEffectEvent(listener.onConfirmed);
  const onRefused = useEffectEvent(listener.onRefused);

  useEffect(() => {
    if (userId) return startCompletionQueue(queryClient, userId, { onConfirmed, onRefused });
  }, [queryClient, userId]);
}

export function useQueuedCompletions(): Completion[] {
  return useMutationState({ filters: queuedCompletionFilters, select: getCompletion });
}

/** Returns the function that marks a reminder done or skipped, offline too. */
export function useCompleteReminder(): (reminder: Reminder, isSkipped: boolean) => void {
  const queryClient = useQueryClient();
  return ({ id: reminderId, seriesId, title, dueAt, isProvisional }, isSkipped) => {
    const doneAt = new Date().toISOString();
    const occurrence = { reminderId, seriesId, title, dueAt, isProvisional };
    queueCompletion(queryClient, { ...occurrence, doneAt, isSkipped });
  };
}

/** A completion that is still queued is undone on the device. Any other needs a connection. */
export function useUndoCompletion({ id, queuedCompletion }: Reminder) {
  const queryClient = useQueryClient();
  const [isInFlight = false] = useMutationState({
    filters: {
      ...queuedCompletionFilters,
      predicate: (mutation) => getCompletion(mutation).reminderId === queuedCompletion?.reminderId,
    },
    select: ({ state }) => !state.isPaused && state.failureCount === 0,
  });
  const mutation = useMutation({
    mutationFn: async () => {
      if (queuedCompletion) cancelCompletion(queryClient, queuedCompletion.reminderId);
      else storeReminder(queryClient, await undoCompletion(id));
    },
  });
  return {
    undo: mutation.mutate,
    isBusy: isInFlight || mutation.isPending,
    isWaitingForConnection: !!queuedCompletion && !isInFlight,
  };
}

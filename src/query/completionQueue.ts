import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationObserver, type Mutation, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { isCompletionOf, type Completion } from '@/domain/reminders';
import { ApiError, hasErrorCode } from '@/network/ApiError';
import type { CompletionResult } from '@/network/generated';
import { completeReminder, fetchReminders } from '@/services/reminderService';
import { useSessionStore } from '@/stores/sessionStore';

import { getAccountKey } from './accountStorage';
import { storeReminder } from './reminderCache';
import { getRetryDelayMs } from './retryPolicy';

const MUTATION_KEY = ['reminderCompletion'];

/** Matches the completions that are paused, in flight or waiting for a retry. */
export const queuedCompletionFilters = { mutationKey: MUTATION_KEY, status: 'pending' } as const;

export const getCompletion = (mutation: Mutation) => mutation.state.variables as Completion;

const listQueued = (queryClient: QueryClient) =>
  queryClient.getMutationCache().findAll(queuedCompletionFilters);

const findQueued = (queryClient: QueryClient, reminderId: string) =>
  listQueued(queryClient).find((mutation) => getCompletion(mutation).reminderId === reminderId);

/** A provisional occurrence exists by now, because a series' completions are sent in order. */
async function resolveReminderId(completion: Completion): Promise<string> {
  if (!completion.isProvisional) return completion.reminderId;
  const reminder = (await fetchReminders()).find((item) => isCompletionOf(completion, item));
  if (reminder) return reminder.id;
  const message = `Series ${completion.seriesId} has no occurrence at ${completion.dueAt}`;
  throw new ApiError('not_found', 404, message);
}

export interface CompletionListener {
  onConfirmed: (result: CompletionResult) => void;
  onRefused: (error: Error, completion: Completion) => void;
}

/** Restores the account's completions and stores each change. Returns the function that stops. */
export function startCompletionQueue(
  queryClient: QueryClient,
  userId: string,
  { onConfirmed, onRefused }: CompletionListener,
): () => void {
  const mutationCache = queryClient.getMutationCache();
  let isStopped = false;
  const isActive = () => !isStopped && useSessionStore.getState().session?.userId === userId;

  queryClient.setMutationDefaults<CompletionResult | null, Error, Completion>(MUTATION_KEY, {
    networkMode: 'online',
    retry: (_, error) =>
      hasErrorCode(error, 'network_unreachable', 'timeout', 'service_unavailable'),
    retryDelay: getRetryDelayMs,
    mutationFn: async (completion) => {
      // Removing a mutation from the cache does not stop its retries.
      const isQueued = listQueued(queryClient).map(getCompletion).includes(completion);
      if (!isQueued || !isActive()) return null;
      const { doneAt, isSkipped } = completion;
      return completeReminder(await resolveReminderId(completion), { doneAt, isSkipped });
    },
    onSuccess: (result) => {
      if (!result || !isActive()) return;
      storeReminder(queryClient, result.completedReminder, result.nextReminder);
      onConfirmed(result);
    },
    onError: (error, completion) => {
      if (isActive()) onRefused(error, completion);
    },
  });

  const persister = createAsyncStoragePersister({
    key: getAccountKey(userId, 'reminderCompletions'),
    throttleTime: 0,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // The row outlasts an expired token, and is not written back after a sign-out.
      setItem: async (key, row) => (isActive() ? AsyncStorage.setItem(key, row) : undefined),
    },
  });
  const dehydrateOptions = {
    shouldDehydrateQuery: () => false,
    // The default stores only paused mutations, and would lose one that is in flight.
    shouldDehydrateMutation: (mutation: Mutation) => listQueued(queryClient).includes(mutation),
  };

  const restoration = persistQueryClientRestore({ queryClient, persister, maxAge: Infinity })
    .catch((error: unknown) => console.warn('Queued completions were not restored', error))
    // `onError` reports a failure.
    .then(() => listQueued(queryClient).forEach((item) => item.continue().catch(() => undefined)));
  const unsubscribe = mutationCache.subscribe(() => {
    void restoration.then(() =>
      persistQueryClientSave({ queryClient, persister, dehydrateOptions }),
    );
  });

  return () => {
    isStopped = true;
    unsubscribe();
    listQueued(queryClient).forEach((mutation) => mutationCache.remove(mutation));
  };
}

/** Does nothing if the reminder already has a queued completion. */
export function queueCompletion(queryClient: QueryClient, completion: Completion): void {
  if (findQueued(queryClient, completion.reminderId)) return;
  const observer = new MutationObserver<unknown, Error, Completion>(queryClient, {
    mutationKey: MUTATION_KEY,
    scope: { id: completion.seriesId },
  });
  // `onError` reports a failure.
  observer.mutate(completion).catch(() => undefined);
}

export function cancelCompletion(queryClient: QueryClient, reminderId: string): void {
  const mutation = findQueued(queryClient, reminderId);
  if (mutation) queryClient.getMutationCache().remove(mutation);
}

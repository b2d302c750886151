import {
  MutationObserver,
  useMutationState,
  useQueryClient,
  type Mutation,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import type { PendingMessage } from '@/domain/pendingMessage';
import type { MessageCreation } from '@/network/generated';
import { storeMessages } from '@/query/messageCache';
import { queryKeys } from '@/query/queryKeys';
import { postMessage } from '@/services/messageService';

type NewMessage = Omit<MessageCreation, 'id'> & { id?: string };

const getMutationKey = (petId: string) => ['sendMessage', petId];
const getBody = (mutation: Mutation) => mutation.state.variables as MessageCreation;

/** Returns the function that sends a message. Passing an earlier message's `id` retries it. */
export function useSendMessage(): (petId: string, message: NewMessage) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (petId, message) => {
      const body = { ...message, id: message.id ?? randomUUID() };
      const mutationKey = getMutationKey(petId);
      const mutationCache = queryClient.getMutationCache();
      const failedAttempt = mutationCache.find({
        mutationKey,
        predicate: (mutation) => getBody(mutation).id === body.id,
      });
      if (failedAttempt) mutationCache.remove(failedAttempt);

      const observer = new MutationObserver(queryClient, {
        mutationKey,
        scope: { id: petId },
        networkMode: 'online',
        gcTime: Infinity,
        mutationFn: (variables: MessageCreation) => postMessage(petId, variables),
        onSuccess: ({ userMessage, assistantMessage }) => {
          storeMessages(queryClient, petId, [assistantMessage, userMessage]);
          void queryClient.invalidateQueries({ queryKey: queryKeys.timeline(petId) });
        },
      });
      // The failure stays in the mutation's state, where `usePendingMessages` reads it.
      observer.mutate(body).catch(() => undefined);
    },
    [queryClient],
  );
}

/** The pet's unanswered messages, oldest first. */
export function usePendingMessages(petId: string): PendingMessage[] {
  return useMutationState({
    filters: {
      mutationKey: getMutationKey(petId),
      predicate: ({ state }) => state.status !== 'success',
    },
    select: (mutation): PendingMessage => {
      const { error, isPaused } = mutation.state;
      const activeStatus = isPaused ? 'queued' : 'sending';
      return { petId, body: getBody(mutation), status: error ? 'failed' : activeStatus, error };
    },
  });
}

import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PendingMessage } from '@/domain/pendingMessage';
import type { MessageCreation, MessageResponse } from '@/network/generated';
import type { LocalFile } from '@/platform/files';
import { useOutbox } from '@/query/OutboxProvider';
import { useOutboxStore } from '@/stores/outboxStore';

/** `files` are uploaded before the message, and join its `attachmentIds`. */
type NewMessage = Omit<MessageCreation, 'id'> & { files?: LocalFile[] };

/** Returns the function that puts a message in the outbox. */
export function useSendMessage(): (petId: string, message: NewMessage) => void {
  const outbox = useOutbox();
  return useCallback(
    (petId, { files = [], ...fields }) => outbox.add(petId, { ...fields, id: randomUUID() }, files),
    [outbox],
  );
}

/** The pet's unanswered messages, oldest first. */
export function usePendingMessages(petId: string): PendingMessage[] {
  return useOutboxStore(
    useShallow(({ messages }) => messages.filter((message) => message.petId === petId)),
  );
}

/** Calls `listener` with each answer. `isLast` is false while its pet has another queued message. */
export function useAnswerListener(listener: (answer: MessageResponse, isLast: boolean) => void) {
  const outbox = useOutbox();
  const reportAnswer = useEffectEvent((answer: MessageResponse) => {
    const { messages } = useOutboxStore.getState();
    const isFollowed = messages.some(
      ({ petId, status }) => petId === answer.petId && status !== 'failed',
    );
    listener(answer, !isFollowed);
  });
  useEffect(() => outbox.subscribeToAnswers(reportAnswer), [outbox]);
}

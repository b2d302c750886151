import { useMemo, useState } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { buildChatRows } from '@/domain/chatRows';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useMessages, useTrimMessagesOnUnmount } from '@/hooks/useMessages';
import { usePendingMessages } from '@/hooks/useSendMessage';
import type { PetResponse } from '@/network/generated';

import { ChatIntro } from './ChatIntro';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';

/** The number of times that `value` has decreased since the first render. */
function useDecreaseCount(value: number): number {
  const [previous, setPrevious] = useState({ value, decreaseCount: 0 });
  const decreaseCount = previous.decreaseCount + (value < previous.value ? 1 : 0);
  if (value !== previous.value) setPrevious({ value, decreaseCount });
  return decreaseCount;
}

export function Conversation({ pet }: { pet: PetResponse }) {
  const { data, error, fetchStatus, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useMessages(pet.id);
  useTrimMessagesOnUnmount(pet.id);
  useCheckIn(pet.id);
  const pendingMessages = usePendingMessages(pet.id);
  const rows = useMemo(
    () => buildChatRows(data?.messages ?? [], pendingMessages, hasNextPage),
    [data, pendingMessages, hasNextPage],
  );

  // A list whose older pages were dropped is remounted, so that it opens at its last row.
  const listKey = useDecreaseCount(data?.pageCount ?? 0);

  function loadOlderMessages() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  // A pending message shows even when the history has not loaded.
  const query = { data: data || rows.length > 0 ? rows : undefined, error, fetchStatus, refetch };
  return (
    <QueryState query={query} skeleton={<ChatSkeleton />}>
      {() =>
        rows.length === 0 ? (
          <ChatIntro pet={pet} />
        ) : (
          <MessageList
            key={listKey}
            pet={pet}
            rows={rows}
            isLoadingOlder={isFetchingNextPage}
            onStartReached={loadOlderMessages}
          />
        )
      }
    </QueryState>
  );
}

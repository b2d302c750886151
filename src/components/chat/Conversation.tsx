import { useMemo } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { buildChatRows } from '@/domain/chatRows';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useMessages } from '@/hooks/useMessages';
import { usePendingMessages } from '@/hooks/useSendMessage';
import type { PetResponse } from '@/network/generated';

import { ChatIntro } from './ChatIntro';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';

export function Conversation({ pet }: { pet: PetResponse }) {
  const { data, error, fetchStatus, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useMessages(pet.id);
  useCheckIn(pet.id);
  const pendingMessages = usePendingMessages(pet.id);
  const rows = useMemo(
    () => buildChatRows(data ?? [], pendingMessages, hasNextPage),
    [data, pendingMessages, hasNextPage],
  );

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

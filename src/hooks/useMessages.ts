import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { MessagePage } from '@/network/generated';
import { isPagedBack, trimMessages } from '@/query/messageCache';
import { cursorPagination, flattenPages } from '@/query/pagination';
import { queryKeys } from '@/query/queryKeys';
import { fetchMessages } from '@/services/messageService';

function selectMessages(data: InfiniteData<MessagePage>) {
  return { messages: flattenPages(data), pageCount: data.pages.length };
}

/** The pet's stored messages, newest first. */
export function useMessages(petId: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.messages(petId),
    // Without `signal`, a cancelled refetch would still request each remaining page.
    queryFn: ({ pageParam, signal }) => fetchMessages(petId, pageParam, signal),
    select: selectMessages,
    // The socket reconnects on both events, and refetches such a chat's newest page.
    refetchOnWindowFocus: ({ state }) => !isPagedBack(state.data),
    refetchOnReconnect: ({ state }) => !isPagedBack(state.data),
  });
}

export function useTrimMessagesOnUnmount(petId: string): void {
  const queryClient = useQueryClient();
  useEffect(() => () => trimMessages(queryClient, petId), [queryClient, petId]);
}

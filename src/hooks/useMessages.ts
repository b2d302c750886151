import { useInfiniteQuery } from '@tanstack/react-query';

import { cursorPagination, flattenPages } from '@/query/pagination';
import { queryKeys } from '@/query/queryKeys';
import { fetchMessages } from '@/services/messageService';

/** The pet's stored messages, newest first. */
export function useMessages(petId: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.messages(petId),
    queryFn: ({ pageParam }) => fetchMessages(petId, pageParam),
    select: flattenPages,
  });
}

import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { MessagePage, MessageResponse } from '@/network/generated';

import { queryKeys } from './queryKeys';

/** Adds `messages`, given newest first, to the pet's cached chat without refetching it. */
export function storeMessages(
  queryClient: QueryClient,
  petId: string,
  messages: MessageResponse[],
): void {
  const queryKey = queryKeys.messages(petId);
  const isFetching = queryClient.isFetching({ queryKey }) > 0;

  queryClient.setQueryData<InfiniteData<MessagePage>>(queryKey, (data) => {
    const [firstPage, ...olderPages] = data?.pages ?? [];
    if (!data || !firstPage) return data;
    const storedIds = new Set(data.pages.flatMap((page) => page.items.map(({ id }) => id)));
    const items = [...messages.filter(({ id }) => !storedIds.has(id)), ...firstPage.items];
    return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
  });

  // A fetch that began before the messages were saved would overwrite them, so it is restarted.
  if (isFetching) {
    void queryClient
      .cancelQueries({ queryKey }, { revert: false })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

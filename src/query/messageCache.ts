import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { MessagePage, MessageResponse } from '@/network/generated';

import { flattenPages, RETAINED_PAGE_COUNT, takeFirstPages } from './pagination';
import { queryKeys } from './queryKeys';

type MessagePages = InfiniteData<MessagePage>;

const getPages = (queryClient: QueryClient, petId: string) =>
  queryClient.getQueryData<MessagePages>(queryKeys.messages(petId));

function setPages(queryClient: QueryClient, petId: string, data: MessagePages): void {
  const queryKey = queryKeys.messages(petId);
  const isComplete = !!getPages(queryClient, petId) && queryClient.isFetching({ queryKey }) === 0;
  queryClient.setQueryData(queryKey, data);
  if (isComplete) return;

  // A fetch that began earlier would overwrite `data`, so it is restarted.
  void queryClient
    .cancelQueries({ queryKey }, { revert: false })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

/** The pet's cached messages, newest first. */
export function getCachedMessages(queryClient: QueryClient, petId: string): MessageResponse[] {
  const data = getPages(queryClient, petId);
  return data ? flattenPages(data) : [];
}

/** Adds `messages`, given newest first, to the pet's cached chat, even if none has loaded. */
export function storeMessages(
  queryClient: QueryClient,
  petId: string,
  messages: MessageResponse[],
): void {
  const { pages = [], pageParams = [null] } = getPages(queryClient, petId) ?? {};
  const [firstPage = { items: [], nextCursor: null }, ...olderPages] = pages;
  const storedIds = new Set(getCachedMessages(queryClient, petId).map(({ id }) => id));
  const items = [...messages.filter(({ id }) => !storedIds.has(id)), ...firstPage.items];
  setPages(queryClient, petId, { pages: [{ ...firstPage, items }, ...olderPages], pageParams });
}

/** Drops the older pages of the pet's chat, because each refetch requests every cached page. */
export function trimMessages(queryClient: QueryClient, petId: string): void {
  const data = getPages(queryClient, petId);
  if (data && data.pages.length > RETAINED_PAGE_COUNT) {
    setPages(queryClient, petId, takeFirstPages(data, RETAINED_PAGE_COUNT));
  }
}

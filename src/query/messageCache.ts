import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { MessagePage, MessageResponse } from '@/network/generated';
import { fetchMessages } from '@/services/messageService';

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

/** True while the owner has loaded more of a chat's pages than stay cached. */
export function isPagedBack(data: MessagePages | undefined): boolean {
  return data !== undefined && data.pages.length > RETAINED_PAGE_COUNT;
}

/** Drops the older pages of the pet's chat, because each refetch requests every cached page. */
export function trimMessages(queryClient: QueryClient, petId: string): void {
  const data = getPages(queryClient, petId);
  if (data && isPagedBack(data)) {
    setPages(queryClient, petId, takeFirstPages(data, RETAINED_PAGE_COUNT));
  }
}

/** Replaces the messages that `newestPage` covers. Returns null if it overlaps none of `data`. */
function mergeNewestPage(data: MessagePages, newestPage: MessagePage): MessagePages | null {
  const messages = flattenPages(data);
  const boundaryId = newestPage.items.at(-1)?.id;
  const boundaryIndex = messages.findIndex(({ id }) => id === boundaryId);
  if (boundaryIndex === -1 || newestPage.nextCursor === null) return null;

  const replacedMessages = new Set(messages.slice(0, boundaryIndex + 1));
  const pages = data.pages.map((page, index) => {
    const keptItems = page.items.filter((message) => !replacedMessages.has(message));
    return { ...page, items: index === 0 ? [...newestPage.items, ...keptItems] : keptItems };
  });
  return { ...data, pages };
}

/**
 * Refetches the pet's chat. A chat that is paged back requests only its newest page, because
 * invalidating it would request every cached page in sequence.
 */
async function refetchMessages(queryClient: QueryClient, petId: string): Promise<void> {
  const data = getPages(queryClient, petId);
  if (data && isPagedBack(data)) {
    const newestPage = await fetchMessages(petId, null).catch(() => null);
    // The response may predate a message that was stored during the request.
    if (getPages(queryClient, petId) !== data) return refetchMessages(queryClient, petId);
    const mergedData = newestPage && mergeNewestPage(data, newestPage);
    if (mergedData) return setPages(queryClient, petId, mergedData);
  }
  await queryClient.invalidateQueries({ queryKey: queryKeys.messages(petId) });
}

export function refetchAllChats(queryClient: QueryClient): void {
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: queryKeys.allMessages() })) {
    const [, petId] = queryKey as ReturnType<typeof queryKeys.messages>;
    void refetchMessages(queryClient, petId);
  }
}

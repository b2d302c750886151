import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The number of a list's pages that stay cached once the owner no longer reads it. */
export const RETAINED_PAGE_COUNT = 2;

/** The `useInfiniteQuery` options for the API's keyset pagination. */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function takeFirstPages<Data>(
  { pages, pageParams }: InfiniteData<Data>,
  pageCount: number,
): InfiniteData<Data> {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

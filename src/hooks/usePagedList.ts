import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLoadState, type LoadOptions, type LoadState } from './useLoadState';

interface CursorPage<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

interface ListOptions extends LoadOptions {
  /** Keeps the previous key's items on screen while a new key loads, as when a search changes. */
  keepPrevious?: boolean;
}

export interface PagedItems<Item> extends LoadState {
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  loadMore: () => void;
}

/** An item that moves between two requests can arrive on two pages. */
function getUniqueItems<Item extends { id: string }>(pages: { items: Item[] }[]): Item[] {
  const entries = pages.flatMap((page) => page.items.map((item) => [item.id, item] as const));
  return [...new Map(entries).values()];
}

/** Loads a list by cursor. `firstPage` and `lastPage` expose what a page holds besides its items. */
export function usePagedList<ListPage extends CursorPage<{ id: string }, Cursor>, Cursor = string>(
  queryKey: QueryKey,
  loadPage: (cursor: Cursor | undefined) => Promise<ListPage>,
  { enabled, keepPrevious }: ListOptions = {},
): PagedItems<ListPage['items'][number]> & Record<'firstPage' | 'lastPage', ListPage | undefined> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => getUniqueItems(pages ?? []), [pages]);

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage) return;
    // Cancelling a refetch would keep stale rows, so the next page waits for it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...useLoadState(queryKey, query),
    items,
    firstPage: pages?.[0],
    lastPage: pages?.at(-1),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    hasLoadMoreFailed: query.isFetchNextPageError && !query.isFetching,
    loadMore,
  };
}

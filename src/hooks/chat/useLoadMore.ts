import { useState } from 'react';
import { useAction } from '../useAction';
import type { PagedItems } from '../usePagedList';

type LoadMore = Pick<
  PagedItems<unknown>,
  'hasMore' | 'isLoadingMore' | 'hasLoadMoreFailed' | 'loadMore'
>;

/** The paging state of a list whose items the chat client holds, outside the query cache. */
export function useLoadMore(hasMore: boolean, loadNextPage: () => Promise<void>): LoadMore {
  const [hasFailed, setHasFailed] = useState(false);
  const { run, isPending } = useAction(loadNextPage, {
    onSuccess: () => setHasFailed(false),
    onError: () => setHasFailed(true),
  });
  return {
    hasMore,
    isLoadingMore: isPending,
    hasLoadMoreFailed: hasMore && hasFailed && !isPending,
    loadMore() {
      if (hasMore) run();
    },
  };
}

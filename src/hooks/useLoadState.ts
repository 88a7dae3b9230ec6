import { useFocusEffect } from '@react-navigation/native';
import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { isQueryStale } from '../utils/isQueryStale';
import { showErrorToast } from '../utils/toast';

export interface LoadOptions {
  /** While false, nothing is requested. */
  enabled?: boolean;
}

export interface LoadState {
  /** The last failure. Data that loaded before it stays available. */
  error: Error | null;
  /** True until there is data or an error. */
  isLoading: boolean;
  /** True only during `refresh`, so that a background refetch shows no spinner. */
  isRefreshing: boolean;
  /** For pull to refresh and Retry. */
  refresh: () => Promise<void>;
}

interface QueryState {
  error: Error | null;
  isPending: boolean;
  refetch: () => Promise<{ error: Error | null; isRefetchError: boolean }>;
}

/** The part that `useResource` and `usePagedList` share. Refetches stale data on screen focus. */
export function useLoadState(queryKey: QueryKey, query: QueryState): LoadState {
  const { error, isPending, refetch } = query;
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { predicate: (cached) => cached.queryHash === queryHash && isQueryStale(cached) },
        { cancelRefetch: false },
      );
    }, [queryClient, queryHash]),
  );

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    const result = await refetch();
    setIsRefreshing(false);
    // The old data stays on screen, so nothing else would show this failure.
    if (result.isRefetchError) showErrorToast(result.error);
  }, [refetch]);

  return { error, isLoading: isPending, isRefreshing, refresh };
}

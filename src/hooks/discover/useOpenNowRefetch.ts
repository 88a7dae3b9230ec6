import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE_MS } from '../../../domain/dates';
import { useCurrentMinute } from '../useCurrentMinute';

const REFETCH_INTERVAL_MS = 15 * MINUTE_MS;

/** Open now drops closed shops as they load, so each quarter hour needs a new search. */
export function useOpenNowRefetch(isOpenNow: boolean): void {
  const queryClient = useQueryClient();
  const nowMs = useCurrentMinute().getTime();
  const intervalStartMs = nowMs - (nowMs % REFETCH_INTERVAL_MS);

  useEffect(() => {
    if (!isOpenNow) return;
    void queryClient.invalidateQueries(
      { queryKey: ['shops'], predicate: ({ state }) => state.dataUpdatedAt < intervalStartMs },
      { cancelRefetch: false },
    );
  }, [queryClient, isOpenNow, intervalStartMs]);
}

import type { Query } from '@tanstack/react-query';

/** Reads the clock. The library's `stale` filter waits for a timer, which pauses in the background. */
export function isQueryStale(query: Query): boolean {
  return query.observers.some(({ options }) => query.isStaleByTime(Number(options.staleTime)));
}

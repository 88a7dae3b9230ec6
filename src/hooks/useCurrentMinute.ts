import { useMemo, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../domain/dates';

// Timers pause in the background, so a timeout set for the next minute would fire late.
const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute. The component renders again when it changes. */
export function useCurrentMinute(): Date {
  const minuteStartMs = useSyncExternalStore(subscribeToClock, getMinuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}

export const DEFAULT_TIMING = {
  /** The silence after which a ping is sent. */
  heartbeatIntervalMs: 15_000,
  /** The longest wait for a connection, a pong or an ack. */
  replyTimeoutMs: 10_000,
  initialBackoffMs: 500,
  maxBackoffMs: 20_000,
};
export type Timing = typeof DEFAULT_TIMING;

/** Exponential backoff. The jitter spreads out the clients of a server that has restarted. */
export function getBackoffMs(failureCount: number, timing: Timing): number {
  const ceilingMs = Math.min(timing.maxBackoffMs, timing.initialBackoffMs * 2 ** failureCount);
  return (ceilingMs * (1 + Math.random())) / 2;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);
    if (signal.aborted) finishWaiting();

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

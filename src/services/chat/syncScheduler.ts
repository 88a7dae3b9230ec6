import { getBackoffMs, waitForDelay } from '../socket/timing';
import type { ChatContext } from './chatContext';

/**
 * Returns a function that requests a run of `synchronize`. Requests made during a run share the
 * next one, and a failed run is repeated with backoff for as long as the socket is open.
 */
export function createSyncScheduler(
  { socket, timing, signal }: ChatContext,
  synchronize: () => Promise<void>,
): () => void {
  let isRequested = false;
  let isRunning = false;

  async function runRequestedSyncs(): Promise<void> {
    isRunning = true;
    let failureCount = 0;
    while (isRequested && socket.isOpen() && !signal.aborted) {
      isRequested = false;
      try {
        await synchronize();
        failureCount = 0;
      } catch {
        isRequested = true;
        await waitForDelay(getBackoffMs(failureCount, timing), signal);
        failureCount += 1;
      }
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runRequestedSyncs();
  };
}

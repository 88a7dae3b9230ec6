import { createDatabase } from '../../db/database';
import {
  APPEND_SESSION_OPTIONS,
  appendMessages,
  type MessageReceipt,
  type NewMessage,
} from '../../db/messageAppend';
import { Refusal, UnavailableError } from '../../errors';
import type { Services } from '../services';

const MAX_BATCH_SIZE = 256;

interface WriteRequest {
  message: NewMessage;
  onCommit(receipt: MessageReceipt): void;
  onFailure(error: unknown): void;
}

export interface MessageWriter {
  /** Requests are stored and answered in the order of these calls. */
  enqueue(request: WriteRequest): void;
  /** Finishes the queued requests first. */
  close(): Promise<void>;
}

/** A batch ends before a repeated message, which the next batch then finds stored. */
function getBatchSize(queue: WriteRequest[]): number {
  const keys = new Set<string>();
  for (const { message } of queue) {
    const key = message.senderId + message.clientId;
    if (keys.size === MAX_BATCH_SIZE || keys.has(key)) break;
    keys.add(key);
  }
  return keys.size;
}

/**
 * Group commit: one batch is in flight, and whatever arrives meanwhile forms the next. The writer
 * has its own database connection, so it never waits behind HTTP requests.
 */
export function createMessageWriter(
  { getNow, logger }: Services,
  databaseUrl: string,
): MessageWriter {
  const db = createDatabase(databaseUrl, APPEND_SESSION_OPTIONS);
  // A request stays here until it is answered.
  const queue: WriteRequest[] = [];
  let draining: Promise<void> | undefined;

  function failRequests(count: number, error: unknown): void {
    logger.error({ err: error, count }, 'Storing messages failed');
    for (const request of queue.splice(0, count)) request.onFailure(error);
  }

  async function writeBatch(size: number): Promise<void> {
    const messages = queue.slice(0, size).map(({ message }) => message);
    const results = await appendMessages(db, messages, getNow());
    const requests = queue.splice(0, size);
    results.forEach((result, index) => {
      if (result instanceof Refusal) requests[index]?.onFailure(result);
      else requests[index]?.onCommit(result);
    });
  }

  async function drainQueue(): Promise<void> {
    // A failed batch is retried one message at a time, so that a bad message fails alone.
    let singleRetryCount = 0;
    while (queue.length > 0) {
      const size = singleRetryCount > 0 ? 1 : getBatchSize(queue);
      singleRetryCount = Math.max(0, singleRetryCount - 1);
      try {
        await writeBatch(size);
      } catch (error) {
        // The batch will be sent again, and nothing queued behind it may be stored first.
        if (error instanceof UnavailableError) failRequests(queue.length, error);
        else if (size === 1) failRequests(1, error);
        else singleRetryCount = size;
      }
    }
    draining = undefined;
  }

  return {
    enqueue(request) {
      queue.push(request);
      draining ??= drainQueue();
    },
    async close() {
      await draining;
      await db.close();
    },
  };
}

import { CLOSE_CODES, type ClientEvent } from '../../../domain/socketEvents';
import type { NewMessage } from '../../db/messageAppend';
import type { Services } from '../services';
import type { Connection } from './connection';
import { createErrorEvent, type ErrorEvent } from './errorEvents';
import type { MessageWriter } from './messageWriter';

type MessageEvent = Extract<ClientEvent, { type: 'message' }>;

/** The earliest message that got a retryable refusal. */
interface AwaitedRetry {
  clientId: string;
  index: number;
  errorEvent: ErrorEvent;
  /** When the retry is due, on the clock of `performance.now()`. */
  dueTime: number;
}

function createNewMessage(event: MessageEvent, connection: Connection): NewMessage {
  return {
    threadId: event.threadId,
    clientId: event.clientId,
    senderId: connection.session.userId,
    type: event.kind,
    text: event.kind === 'text' ? event.text : null,
    imageUrl: event.kind === 'image' ? event.imageUrl : null,
    orderId: event.orderId ?? null,
    connectionId: connection.id,
  };
}

/**
 * Passes one connection's messages to the writer in the order sent. After a retryable refusal it
 * refuses every other message until the refused one is sent again, so that none overtakes it.
 */
export class MessageIntake {
  private receivedCount = 0;
  private previousAdmission = Promise.resolve();
  private awaitedRetry: AwaitedRetry | undefined;
  private isAborted = false;

  constructor(
    private readonly connection: Connection,
    private readonly writer: MessageWriter,
    private readonly limiters: Services['limiters'],
  ) {}

  receiveMessage(event: MessageEvent): void {
    const index = this.receivedCount++;
    this.previousAdmission = this.previousAdmission.then(() => this.admitMessage(event, index));
  }

  private async admitMessage(event: MessageEvent, index: number): Promise<void> {
    const { clientId } = event;
    try {
      await this.limiters.messages.consume(this.connection.session.userId);
    } catch (error) {
      return this.refuseMessage(clientId, index, error);
    }
    if (this.isAborted) return;
    if (this.awaitedRetry && this.awaitedRetry.clientId !== clientId) {
      return this.refuseOutOfOrder(clientId, this.awaitedRetry);
    }
    this.awaitedRetry = undefined;
    this.writer.enqueue({
      message: createNewMessage(event, this.connection),
      onCommit: (receipt) => this.connection.sendEvent({ type: 'ack', clientId, ...receipt }),
      onFailure: (error) => this.refuseMessage(clientId, index, error),
    });
  }

  private refuseMessage(clientId: string, index: number, error: unknown): void {
    const errorEvent = createErrorEvent(error, clientId);
    this.connection.sendEvent(errorEvent);
    if (errorEvent.retryAfterMs === undefined) return;

    // A message in flight can fail after a later one was already rate-limited.
    const earliest =
      this.awaitedRetry && this.awaitedRetry.index < index
        ? this.awaitedRetry
        : { clientId, index };
    const dueTime = performance.now() + errorEvent.retryAfterMs;
    this.awaitedRetry = { ...earliest, errorEvent, dueTime };
  }

  private refuseOutOfOrder(clientId: string, { errorEvent, dueTime }: AwaitedRetry): void {
    const retryAfterMs = Math.ceil(dueTime - performance.now());
    if (retryAfterMs > 0)
      return this.connection.sendEvent({ ...errorEvent, clientId, retryAfterMs });

    // The client may have discarded the refused message. A new connection starts a new order.
    this.isAborted = true;
    this.connection.close(CLOSE_CODES.tryAgainLater);
  }
}

import type { Message } from '../../../domain/chat';
import type { ServerEvent } from '../../../domain/socketEvents';
import { REFUSAL_CODES } from '../../../domain/wire';
import { getBackoffMs, waitForDelay } from '../socket/timing';
import type { ChatContext } from './chatContext';
import type { QueuedMessage } from './chatState';
import type { Outbox } from './outbox';
import { uploadQueuedPhoto } from './photoUpload';
import { createSentMessage, requestAck, type OutgoingMessageEvent } from './requestAck';

type Refusal = Extract<ServerEvent, { type: 'error' }>;

const RETRYABLE_CODES: string[] = [
  REFUSAL_CODES.rateLimited,
  REFUSAL_CODES.unavailable,
  REFUSAL_CODES.uploadMissing,
];

interface OutboxSender {
  /** Starts sending in every thread that has a message ready. */
  flushOutbox(): void;
}

/**
 * Each thread has one message in flight, so that no retry can overtake an earlier message.
 * Repeating a message is safe, because the server stores each `clientId` once.
 * `onSent` must remove the acknowledged message from `outbox`.
 */
export function createOutboxSender(
  context: ChatContext,
  outbox: Outbox,
  onSent: (message: Message) => void,
): OutboxSender {
  const { socket, store, userId, timing, signal } = context;
  const activeThreadIds = new Set<string>();

  function findNextMessage(threadId: string): QueuedMessage | undefined {
    if (signal.aborted || !socket.isOpen()) return undefined;
    const state = store.getState();
    const next = state.outbox.find(
      (message) => message.threadId === threadId && message.refusalReason === null,
    );
    return next && next.clientId in state.uploadFailures ? undefined : next;
  }

  async function sendEvent(event: OutgoingMessageEvent): Promise<Refusal | null> {
    const reply = await requestAck(socket, event, timing.replyTimeoutMs);
    if (reply?.type !== 'ack') return reply;
    onSent(createSentMessage(userId, event, reply));
    return null;
  }

  /** Takes `message` one step further: its upload, or else its delivery. */
  async function advanceMessage(message: QueuedMessage): Promise<Refusal | null> {
    const { threadId, clientId, orderId, content } = message;
    const header = { type: 'message', threadId, clientId, orderId } as const;
    if (content.kind === 'text') return sendEvent({ ...header, ...content });
    const { imageUrl, localUri } = content;
    if (imageUrl !== null) return sendEvent({ ...header, kind: 'image', imageUrl });
    await uploadQueuedPhoto(context, outbox, { clientId, localUri });
    return null;
  }

  async function handleRefusal(
    { clientId, content }: QueuedMessage,
    refusal: Refusal,
    failureCount: number,
  ): Promise<void> {
    if (!RETRYABLE_CODES.includes(refusal.code)) {
      return outbox.updateMessage(clientId, { refusalReason: refusal.message });
    }
    if (refusal.code === REFUSAL_CODES.uploadMissing && content.kind === 'image') {
      await outbox.updateMessage(clientId, { content: { ...content, imageUrl: null } });
    }
    await waitForDelay(refusal.retryAfterMs ?? getBackoffMs(failureCount, timing), signal);
  }

  async function flushThread(threadId: string): Promise<void> {
    if (activeThreadIds.has(threadId)) return;
    activeThreadIds.add(threadId);
    let failureCount = 0;
    for (let message = findNextMessage(threadId); message; message = findNextMessage(threadId)) {
      const refusal = await advanceMessage(message);
      if (refusal) await handleRefusal(message, refusal, failureCount);
      failureCount = refusal ? failureCount + 1 : 0;
    }
    activeThreadIds.delete(threadId);
  }

  return {
    flushOutbox() {
      const threadIds = new Set(store.getState().outbox.map((message) => message.threadId));
      threadIds.forEach((threadId) => void flushThread(threadId));
    },
  };
}

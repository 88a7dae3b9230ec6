import type { Message } from '../../../domain/chat';
import { REFUSAL_CODES } from '../../../domain/wire';
import type { ChatContext } from './chatContext';
import type { QueuedMessage } from './chatState';
import {
  createMessageChannel,
  createSentMessage,
  type OutgoingMessageEvent,
} from './messageChannel';
import type { Outbox } from './outbox';
import { uploadQueuedPhoto } from './photoUpload';

interface OutboxSender {
  /** Starts sending in every thread that has a message ready. */
  flushOutbox(): void;
}

/**
 * Sends each thread's messages in order, so that an upload delays only its own thread.
 * `onSent` must remove the acknowledged message from `outbox`.
 */
export function createOutboxSender(
  context: ChatContext,
  outbox: Outbox,
  onSent: (message: Message) => void,
): OutboxSender {
  const { socket, store, userId, signal } = context;
  const channel = createMessageChannel(context);
  const activeThreadIds = new Set<string>();

  function findNextMessage(threadId: string): QueuedMessage | undefined {
    if (signal.aborted || !socket.isOpen()) return undefined;
    const state = store.getState();
    const next = state.outbox.find(
      (message) => message.threadId === threadId && message.refusalReason === null,
    );
    return next && next.clientId in state.uploadFailures ? undefined : next;
  }

  async function deliverMessage(
    { clientId, content }: QueuedMessage,
    event: OutgoingMessageEvent,
  ): Promise<void> {
    const reply = await channel.sendMessage(event);
    // Without a reply the message is sent again, and the server stores each `clientId` only once.
    if (reply === null) return;
    if (reply.type === 'ack') {
      onSent(createSentMessage(userId, event, reply));
    } else if (reply.code === REFUSAL_CODES.uploadMissing && content.kind === 'image') {
      await outbox.updateMessage(clientId, { content: { ...content, imageUrl: null } });
    } else {
      await outbox.updateMessage(clientId, { refusalReason: reply.message });
    }
  }

  /** Takes `message` one step further: its upload, or else its delivery. */
  function advanceMessage(message: QueuedMessage): Promise<void> {
    const { threadId, clientId, orderId, content } = message;
    const header = { type: 'message', threadId, clientId, orderId } as const;
    if (content.kind === 'text') return deliverMessage(message, { ...header, ...content });
    const { imageUrl, localUri } = content;
    if (imageUrl === null) return uploadQueuedPhoto(context, outbox, { clientId, localUri });
    return deliverMessage(message, { ...header, kind: 'image', imageUrl });
  }

  async function flushThread(threadId: string): Promise<void> {
    if (activeThreadIds.has(threadId)) return;
    activeThreadIds.add(threadId);
    let message = findNextMessage(threadId);
    while (message) {
      await advanceMessage(message);
      message = findNextMessage(threadId);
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

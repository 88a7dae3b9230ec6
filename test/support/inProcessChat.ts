import { randomUUID } from 'node:crypto';
import type { Message, Thread } from '../../domain/chat';
import { clientEventSchema, type ServerEvent } from '../../domain/socketEvents';
import {
  createSentMessage,
  type OutgoingMessageEvent,
} from '../../src/services/chat/messageChannel';
import { applyThreadEvent, type ThreadEvent } from '../../src/services/chat/threadState';
import type { SocketConnection } from '../../src/services/socket/socketConnection';
import { createEmitter } from '../../src/utils/emitter';

/** The chat server's events on an emitter, over the in-memory server's existing threads. */
export function createInProcessChat({
  threads,
  messages,
}: {
  threads: Thread[];
  messages: Message[];
}) {
  const deliveries = createEmitter<{ userId: string; event: ServerEvent }>();

  function deliverEvent(userId: string, event: ServerEvent) {
    void Promise.resolve().then(() => deliveries.emit({ userId, event }));
  }

  function publishEvent(thread: Thread, event: ThreadEvent) {
    Object.assign(thread, applyThreadEvent(thread, event));
    deliverEvent(thread.customerId, event);
    deliverEvent(thread.shopOwnerId, event);
  }

  function storeMessage(thread: Thread, senderId: string, event: OutgoingMessageEvent) {
    const stored = messages.find(
      (message) => message.senderId === senderId && message.clientId === event.clientId,
    );
    if (stored) return stored;
    const receipt = {
      id: randomUUID(),
      seq: thread.lastMessage.seq + 1,
      sentAt: new Date().toISOString(),
    };
    const message = createSentMessage(senderId, event, receipt);
    messages.push(message);
    publishEvent(thread, { type: 'message', message });
    return message;
  }

  function handleEvent(userId: string, frame: unknown) {
    const event = clientEventSchema.parse(frame);
    if (event.type === 'ping') return deliverEvent(userId, { type: 'pong' });
    const thread = threads.find(({ id }) => id === event.threadId);
    if (!thread) throw new Error(`Add thread ${event.threadId} to \`threads\` first.`);
    if (event.type === 'read') return publishEvent(thread, { ...event, userId });
    const { clientId, id, sentAt, seq } = storeMessage(thread, userId, event);
    deliverEvent(userId, { type: 'ack', clientId, id, sentAt, seq });
  }

  return {
    connectUser: (userId: string): SocketConnection => ({
      isOpen: () => true,
      onOpenChange: () => () => undefined,
      onEvent: (listener) =>
        deliveries.subscribe((delivery) => {
          if (delivery.userId === userId) listener(delivery.event);
        }),
      send: (event) => handleEvent(userId, event),
    }),
  };
}

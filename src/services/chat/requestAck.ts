import type { Message } from '../../../domain/chat';
import type { ClientEvent, ServerEvent } from '../../../domain/socketEvents';
import type { SocketConnection } from '../socket/socketConnection';

export type OutgoingMessageEvent = Extract<ClientEvent, { type: 'message' }>;
type Reply = Extract<ServerEvent, { type: 'ack' | 'error' }>;

/** Sends `message`. Resolves to null if the socket closes or `timeoutMs` passes before the reply. */
export function requestAck(
  socket: SocketConnection,
  message: OutgoingMessageEvent,
  timeoutMs: number,
): Promise<Reply | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => settleRequest(null), timeoutMs);
    const unsubscribeClose = socket.onOpenChange(() => settleRequest(null));
    const unsubscribeEvents = socket.onEvent((event) => {
      const isReply = event.type === 'ack' || event.type === 'error';
      if (isReply && event.clientId === message.clientId) settleRequest(event);
    });

    function settleRequest(reply: Reply | null): void {
      clearTimeout(timer);
      unsubscribeClose();
      unsubscribeEvents();
      resolve(reply);
    }

    socket.send(message);
  });
}

/** The message as the server stored it, from the event sent and its ack. */
export function createSentMessage(
  senderId: string,
  event: OutgoingMessageEvent,
  { id, seq, sentAt }: Pick<Message, 'id' | 'seq' | 'sentAt'>,
): Message {
  return {
    id,
    seq,
    sentAt,
    senderId,
    threadId: event.threadId,
    clientId: event.clientId,
    type: event.kind,
    text: event.kind === 'text' ? event.text : null,
    imageUrl: event.kind === 'image' ? event.imageUrl : null,
    orderId: event.orderId ?? null,
  };
}

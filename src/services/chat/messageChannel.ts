import type { Message } from '../../../domain/chat';
import type { ClientEvent, ServerEvent } from '../../../domain/socketEvents';
import type { SocketConnection } from '../socket/socketConnection';
import { waitForDelay } from '../socket/timing';
import type { ChatContext } from './chatContext';

export type OutgoingMessageEvent = Extract<ClientEvent, { type: 'message' }>;
type Reply = Extract<ServerEvent, { type: 'ack' | 'error' }>;

interface MessageChannel {
  /** Resolves to null if the socket closes or the reply times out. */
  sendMessage(message: OutgoingMessageEvent): Promise<Reply | null>;
}

function requestReply(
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

/** Keeps one message in flight. After a temporary refusal the server expects that same message next. */
export function createMessageChannel({ socket, timing, signal }: ChatContext): MessageChannel {
  let lastRequest = Promise.resolve<Reply | null>(null);

  async function requestFinalReply(message: OutgoingMessageEvent): Promise<Reply | null> {
    while (socket.isOpen() && !signal.aborted) {
      const reply = await requestReply(socket, message, timing.replyTimeoutMs);
      if (reply?.type !== 'error' || reply.retryAfterMs === undefined) return reply;
      await waitForDelay(reply.retryAfterMs, signal);
    }
    return null;
  }

  return {
    sendMessage(message) {
      lastRequest = lastRequest.then(() => requestFinalReply(message));
      return lastRequest;
    },
  };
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

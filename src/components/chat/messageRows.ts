import dayjs from 'dayjs';
import type { Message, Thread } from '../../../domain/chat';
import type { ChatState, QueuedMessage } from '../../services/chat/chatState';
import { getOtherParty } from '../../utils/chatText';

export type DeliveryStatus = 'pending' | 'refused' | 'sent' | 'read';

/** A stored or a queued message, as the screens show it. */
export interface MessageView extends Pick<Message, 'clientId' | 'text' | 'imageUrl' | 'orderId'> {
  timestamp: string;
  /** Null for the other party's messages. */
  status: DeliveryStatus | null;
  /** Why the message was refused, or why its upload failed. */
  failureReason: string | null;
}

export interface MessageRow extends MessageView {
  /** Stays the same when a queued message is acknowledged. */
  id: string;
  isFirstOfDay: boolean;
  isFirstOfSender: boolean;
  /** Above 0 on the first message that was unread when the chat was opened. */
  unreadCount: number;
}

export interface UnreadRange {
  afterSeq: number;
  count: number;
}

interface Conversation extends Pick<ChatState, 'userId' | 'uploadFailures'> {
  thread: Thread | undefined;
  history: Message[] | undefined;
  unreadRange: UnreadRange;
  queuedMessages: QueuedMessage[];
}

export function describeStoredMessage(
  message: Message,
  thread: Thread | undefined,
  userId: string,
): MessageView {
  const { clientId, text, imageUrl, orderId, sentAt, senderId, seq } = message;
  const otherReadSeq = thread?.readSeq[getOtherParty(thread, userId).userId] ?? 0;
  const ownStatus = seq <= otherReadSeq ? 'read' : 'sent';
  const status = senderId === userId ? ownStatus : null;
  return { clientId, text, imageUrl, orderId, timestamp: sentAt, status, failureReason: null };
}

export function describeQueuedMessage(
  { clientId, content, orderId, queuedAt, refusalReason }: QueuedMessage,
  uploadFailures: ChatState['uploadFailures'],
): MessageView {
  return {
    clientId,
    text: content.kind === 'text' ? content.text : null,
    imageUrl: content.kind === 'image' ? content.localUri : null,
    orderId: orderId ?? null,
    timestamp: queuedAt,
    status: refusalReason === null ? 'pending' : 'refused',
    failureReason: refusalReason ?? uploadFailures[clientId] ?? null,
  };
}

/** Oldest first, with the queued messages last. */
export function buildMessageRows(conversation: Conversation): MessageRow[] {
  const {
    userId,
    thread,
    history = [],
    queuedMessages,
    uploadFailures,
    unreadRange,
  } = conversation;
  const firstUnreadIndex = history.findIndex(
    ({ senderId, seq }) => senderId !== userId && seq > unreadRange.afterSeq,
  );
  const views = [
    ...history.map((message) => describeStoredMessage(message, thread, userId)),
    ...queuedMessages
      .filter(
        ({ clientId }) =>
          !history.some((stored) => stored.senderId === userId && stored.clientId === clientId),
      )
      .map((message) => describeQueuedMessage(message, uploadFailures)),
  ];
  return views.map((view, index) => {
    const previous = views[index - 1];
    return {
      ...view,
      id: `${view.status ? 'own' : 'received'}/${view.clientId}`,
      isFirstOfDay: !previous || dayjs(view.timestamp).isAfter(previous.timestamp, 'day'),
      isFirstOfSender: !previous || Boolean(previous.status) !== Boolean(view.status),
      unreadCount: index === firstUnreadIndex ? unreadRange.count : 0,
    };
  });
}

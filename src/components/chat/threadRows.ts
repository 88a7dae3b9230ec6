import type { ChatParty, ChatState } from '../../services/chat/chatState';
import { getOtherParty, getOtherShopId, UNNAMED_PARTY } from '../../utils/chatText';
import { describeQueuedMessage, describeStoredMessage, type MessageView } from './messageRows';

type ListState = Pick<ChatState, 'userId' | 'threads' | 'outbox' | 'uploadFailures'>;

export interface ThreadRow {
  id: string;
  party: ChatParty;
  shopId: string | undefined;
  lastMessage: MessageView;
  unreadCount: number;
  /** True if a queued message needs the user to retry or remove it. */
  hasFailure: boolean;
}

function buildThreadRow(state: ListState, id: string): ThreadRow | null {
  const { userId } = state;
  const thread = state.threads[id];
  const queued = state.outbox.filter((message) => message.threadId === id);
  const queuedViews = queued.map((message) => describeQueuedMessage(message, state.uploadFailures));
  const lastMessage =
    queuedViews.at(-1) ?? (thread && describeStoredMessage(thread.lastMessage, thread, userId));
  if (!lastMessage) return null;
  return {
    id,
    party: thread ? getOtherParty(thread, userId) : (queued.at(-1)?.recipient ?? UNNAMED_PARTY),
    shopId: getOtherShopId(id, userId),
    lastMessage,
    unreadCount: thread?.unread[userId] ?? 0,
    hasFailure: queuedViews.some((message) => message.failureReason !== null),
  };
}

/** Most recently active first. A chat whose first message is still queued is listed too. */
export function buildThreadRows(state: ListState): ThreadRow[] {
  const ids = new Set([
    ...Object.keys(state.threads),
    ...state.outbox.map((message) => message.threadId),
  ]);

  function getActivityMs({ id, lastMessage: { timestamp } }: ThreadRow): number {
    return Math.max(
      Date.parse(timestamp),
      Date.parse(state.threads[id]?.lastMessageAt ?? timestamp),
    );
  }

  return [...ids]
    .flatMap((id) => buildThreadRow(state, id) ?? [])
    .sort((first, second) => getActivityMs(second) - getActivityMs(first));
}

import type { Message, Thread } from '../../../domain/chat';
import type { ServerEvent } from '../../../domain/socketEvents';
import type { ChatState } from './chatState';

export type ThreadEvent = Extract<ServerEvent, { type: 'message' | 'read' }>;
type ThreadState = Pick<ChatState, 'userId' | 'threads' | 'unloadedUnreadCount'>;

export interface ThreadSnapshot {
  items: Thread[];
  /** The total across all threads. A response for a single thread lacks it. */
  unreadCount?: number;
}

function sumUnread(threads: Thread[], userId: string): number {
  return threads.reduce((sum, thread) => sum + (thread.unread[userId] ?? 0), 0);
}

/** The user's unread messages across all threads. */
export function getUnreadCount({ userId, threads, unloadedUnreadCount }: ThreadState): number {
  return unloadedUnreadCount + sumUnread(Object.values(threads), userId);
}

/** Newest first. */
export function sortThreads(threads: Record<string, Thread>): Thread[] {
  return Object.values(threads).sort(
    (first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
  );
}

export function mergeThreads(
  state: ThreadState,
  { items, unreadCount }: ThreadSnapshot,
): ThreadState {
  const { userId } = state;
  const threads = { ...state.threads, ...Object.fromEntries(items.map((item) => [item.id, item])) };
  const addedThreads = items.filter((thread) => !(thread.id in state.threads));
  const unloadedCount =
    unreadCount === undefined
      ? state.unloadedUnreadCount - sumUnread(addedThreads, userId)
      : unreadCount - sumUnread(Object.values(threads), userId);
  return { userId, threads, unloadedUnreadCount: Math.max(0, unloadedCount) };
}

function applyMessage(thread: Thread, message: Message): Thread {
  if (message.seq <= thread.lastMessage.seq) return thread;
  const recipientId =
    message.senderId === thread.customerId ? thread.shopOwnerId : thread.customerId;
  return {
    ...thread,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unread: { ...thread.unread, [recipientId]: (thread.unread[recipientId] ?? 0) + 1 },
  };
}

function applyRead(thread: Thread, readerId: string, seq: number): Thread {
  if (seq <= (thread.readSeq[readerId] ?? 0)) return thread;
  const laterMessageCount = Math.max(0, thread.lastMessage.seq - seq);
  const unreadCount = Math.min(thread.unread[readerId] ?? 0, laterMessageCount);
  return {
    ...thread,
    readSeq: { ...thread.readSeq, [readerId]: seq },
    unread: { ...thread.unread, [readerId]: unreadCount },
  };
}

/** Idempotent, so an event can be applied to a response that may already include it. */
export function applyThreadEvent(thread: Thread, event: ThreadEvent): Thread {
  return event.type === 'message'
    ? applyMessage(thread, event.message)
    : applyRead(thread, event.userId, event.seq);
}

/** True if only the server knows the unread count after `event`: it follows a gap, or reads in part. */
export function needsRecount(thread: Thread, event: ThreadEvent, userId: string): boolean {
  const lastSeq = thread.lastMessage.seq;
  if (event.type === 'message') return event.message.seq > lastSeq + 1;
  if (event.seq > lastSeq) return true;
  return event.userId === userId && event.seq < lastSeq && Boolean(thread.unread[userId]);
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Message, Thread } from '../../../domain/chat';

export interface ChatParty {
  name: string;
  photoUrl: string | null;
}

export interface MessageTarget {
  threadId: string;
  /** Attaches this order's card. */
  orderId?: string;
  /** Names the chat in the list until the first message has created its thread. */
  recipient?: ChatParty;
}

export type MessageContent =
  | { kind: 'text'; text: string }
  /** `imageUrl` is null until the local file has been uploaded. */
  | { kind: 'image'; localUri: string; imageUrl: string | null };

export interface QueuedMessage extends MessageTarget {
  clientId: string;
  content: MessageContent;
  queuedAt: string;
  /** Set once the server has refused the message, which the queue then skips. */
  refusalReason: string | null;
}

export interface ChatState {
  userId: string;
  /** By thread id. */
  threads: Record<string, Thread>;
  nextThreadCursor: string | null;
  /** The user's unread messages in threads that are not in `threads`. */
  unloadedUnreadCount: number;
  /** The loaded messages by thread id, in `seq` order. */
  histories: Record<string, Message[]>;
  /** The messages without an ack, in the order written. */
  outbox: QueuedMessage[];
  /** The fraction sent of each running upload, by `clientId`. */
  uploadProgress: Record<string, number>;
  /** The reason for each failed upload, by `clientId`. */
  uploadFailures: Record<string, string>;
  /** By thread id. */
  drafts: Record<string, string>;
}

export type ChatStore = StoreApi<ChatState>;

export function createChatStore(userId: string): ChatStore {
  return createStore<ChatState>(() => ({
    userId,
    threads: {},
    nextThreadCursor: null,
    unloadedUnreadCount: 0,
    histories: {},
    outbox: [],
    uploadProgress: {},
    uploadFailures: {},
    drafts: {},
  }));
}

export function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: omitted, ...rest } = record;
  return rest;
}

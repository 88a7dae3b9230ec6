import { z } from 'zod';
import { LIMITS } from './limits';
import { createTextSchema } from './text';
import { pageQuerySchema, UUID_PATTERN, type Page } from './wire';

export interface Message {
  id: string;
  threadId: string;
  /** Numbers the thread's messages from 1, without gaps. */
  seq: number;
  clientId: string;
  senderId: string;
  type: 'text' | 'image';
  /** `text` and `imageUrl` are both null once the sender has deleted their account. */
  text: string | null;
  imageUrl: string | null;
  orderId: string | null;
  sentAt: string;
}

export interface Thread {
  id: string;
  customerId: string;
  customerName: string;
  customerPhotoUrl: string | null;
  shopId: string;
  shopOwnerId: string;
  shopName: string;
  shopPhotoUrl: string | null;
  lastMessage: Message;
  lastMessageAt: string;
  /** Unread message count by user id. */
  unread: Record<string, number>;
  /** The last `seq` read, by user id. */
  readSeq: Record<string, number>;
  /** The ids of the users who have blocked the thread. */
  blockedBy: string[];
  /** True once either party has deleted their account. */
  isReadOnly: boolean;
}

export interface ThreadPage extends Page<Thread> {
  /** The caller's unread messages across all threads. */
  unreadCount: number;
}

export const threadIdSchema = z
  .string()
  .regex(new RegExp(`^${UUID_PATTERN}_${UUID_PATTERN}$`), 'That chat does not exist.');

export function createThreadId(customerId: string, shopId: string): string {
  return `${customerId}_${shopId}`;
}

export function parseThreadId(threadId: string): { customerId: string; shopId: string } {
  const [customerId = '', shopId = ''] = threadId.split('_');
  return { customerId, shopId };
}

export const messageTextSchema = createTextSchema('A message', {
  minLength: 1,
  maxLength: LIMITS.messageLength,
  trim: false,
});

const seqQuerySchema = z.coerce.number<number>().pipe(z.int32().nonnegative()).optional();

export const messagesQuerySchema = pageQuerySchema.extend({
  after: seqQuerySchema,
  before: seqQuerySchema,
});
export type MessagesQuery = z.input<typeof messagesQuerySchema>;

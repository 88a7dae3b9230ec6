import { parseThreadId, type Message, type Thread } from '../../domain/chat';
import type { ChatParty } from '../services/chat/chatState';

export const ERASED_MESSAGE_TEXT = 'This message was deleted';
export const UNNAMED_PARTY: ChatParty = { name: 'Chat', photoUrl: null };

/** The thread's shop if `userId` is its customer, and otherwise undefined. */
export function getOtherShopId(threadId: string, userId: string): string | undefined {
  const { customerId, shopId } = parseThreadId(threadId);
  return customerId === userId ? shopId : undefined;
}

export function getOtherParty(thread: Thread, userId: string): ChatParty & { userId: string } {
  return thread.customerId === userId
    ? { userId: thread.shopOwnerId, name: thread.shopName, photoUrl: thread.shopPhotoUrl }
    : { userId: thread.customerId, name: thread.customerName, photoUrl: thread.customerPhotoUrl };
}

export function formatMessagePreview({
  text,
  imageUrl,
}: Pick<Message, 'text' | 'imageUrl'>): string {
  if (text !== null) return text.replace(/\s+/g, ' ').trim();
  return imageUrl === null ? ERASED_MESSAGE_TEXT : 'Photo';
}

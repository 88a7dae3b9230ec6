import { createThreadId } from '../../domain/chat';
import { MINUTE_MS } from '../../domain/dates';
import type { OrderParty } from '../../domain/orderMoves';
import type { Order } from '../../domain/orders';
import { appendMessages } from '../../server/db/messageAppend';
import { advanceReadSeq } from '../../server/db/threads';
import { seedClothPhoto, type SeedContext } from './seedContext';

/** A message with no text is a photo. */
export type SampleMessage = [sender: OrderParty, minutesAgo: number, text?: string];

/** The first message carries the order's card. Each sender has read everything before theirs. */
export async function seedChat(
  context: SeedContext,
  order: Order,
  messages: SampleMessage[],
): Promise<void> {
  const { db, getNow } = context;
  const threadId = createThreadId(order.customerId, order.shopId);
  for (const [index, [sender, minutesAgo, text]] of messages.entries()) {
    const senderId = sender === 'customer' ? order.customerId : order.shopOwnerId;
    const content = text
      ? { type: 'text' as const, text, imageUrl: null }
      : { type: 'image' as const, text: null, imageUrl: await seedClothPhoto(context, senderId) };
    const message = {
      ...content,
      threadId,
      senderId,
      clientId: crypto.randomUUID(),
      orderId: index === 0 ? order.id : null,
      connectionId: null,
    };
    await appendMessages(db, [message], new Date(getNow().getTime() - minutesAgo * MINUTE_MS));
    await advanceReadSeq(db, senderId, threadId, index + 1);
  }
}

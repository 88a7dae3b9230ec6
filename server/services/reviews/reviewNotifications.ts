import type { Order } from '../../../domain/orders';
import type { Shop, Stars } from '../../../domain/shops';
import type { Queryable } from '../../db/database';
import { notifyUser } from '../../db/notifications';

const EXCERPT_LENGTH = 200;

function createExcerpt(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= EXCERPT_LENGTH) return text;
  return `${codePoints.slice(0, EXCERPT_LENGTH).join('').trimEnd()}…`;
}

/** Does not quote the review, because the notification would outlive its deletion or hiding. */
export function notifyShopOfReview(
  tx: Queryable,
  order: Order,
  stars: Stars,
  now: Date,
): Promise<void> {
  return notifyUser(
    tx,
    {
      kind: 'review_received',
      title: `New ${stars}-star review`,
      body: `${order.customerName} reviewed order #${order.number}.`,
      userId: order.shopOwnerId,
      actorId: order.customerId,
      shopId: order.shopId,
    },
    now,
  );
}

export function notifyAuthorOfReply(
  tx: Queryable,
  { shop, authorId, reply }: { shop: Shop; authorId: string; reply: string },
  now: Date,
): Promise<void> {
  return notifyUser(
    tx,
    {
      kind: 'review_reply',
      title: `${shop.name} answered your review`,
      body: createExcerpt(reply),
      userId: authorId,
      actorId: shop.ownerId,
      shopId: shop.id,
    },
    now,
  );
}

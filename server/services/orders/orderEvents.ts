import type { Order } from '../../../domain/orders';
import type { Queryable } from '../../db/database';
import { notifyUser } from '../../db/notifications';
import { appendHistoryEntry, type NewHistoryEntry } from '../../db/orderHistory';
import { getOrder } from '../../db/orders';
import { describeOrderChange } from './orderNotifications';

/** Completes a write to an order: appends its history, notifies whoever did not act, rereads it. */
export async function recordOrderEvent(
  tx: Queryable,
  orderId: string,
  entry: NewHistoryEntry,
  now: Date,
): Promise<Order> {
  await appendHistoryEntry(tx, orderId, entry);
  const order = await getOrder(tx, orderId, now);
  const notification = {
    ...describeOrderChange(order, entry),
    actorId: entry.byUserId,
    shopId: order.shopId,
    orderId,
  };
  for (const userId of [order.customerId, order.shopOwnerId]) {
    if (userId !== entry.byUserId) await notifyUser(tx, { ...notification, userId }, now);
  }
  return order;
}

import { canViewMeasurements, type OrderParty } from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { createNotFoundRefusal } from '../../errors';

/** To anyone but its two parties, an order does not exist. */
export function getOrderParty(order: Order, userId: string): OrderParty {
  if (order.customerId === userId) return 'customer';
  if (order.shopOwnerId === userId) return 'shop';
  throw createNotFoundRefusal('order');
}

/** Returns the order as `userId` may see it. */
export function redactOrder(order: Order, userId: string): Order {
  const party = getOrderParty(order, userId);
  return canViewMeasurements(order, party) ? order : { ...order, measurementSnapshot: null };
}

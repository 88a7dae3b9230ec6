import type { OrderStatus } from './orderMoves';
import type { Review } from './reviews';
import type { ManagedShop } from './verification';

export interface Dashboard extends ManagedShop {
  /** Counts of active orders. A stage with no order is absent. */
  ordersByStage: Partial<Record<OrderStatus, number>>;
  latestReviews: Review[];
}

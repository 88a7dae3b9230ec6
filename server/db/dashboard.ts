import type { Dashboard } from '../../domain/dashboard';
import type { OrderStatus } from '../../domain/orderMoves';
import type { Queryable } from './database';
import { listShopReviews } from './reviews';
import { findOwnShop } from './shops';

const LATEST_REVIEW_COUNT = 3;

export async function findDashboard(
  db: Queryable,
  ownerId: string,
  now: Date,
): Promise<Dashboard | undefined> {
  const shop = await findOwnShop(db, ownerId, now);
  if (!shop) return undefined;
  const stageCounts = await db.query<{ status: OrderStatus; count: number }>(
    'SELECT status, count(*) FROM orders WHERE shop_id = $1 AND is_active GROUP BY status',
    [shop.id],
  );
  const reviews = await listShopReviews(db, shop.id, { limit: LATEST_REVIEW_COUNT });
  return {
    ...shop,
    ordersByStage: Object.fromEntries(stageCounts.map(({ status, count }) => [status, count])),
    latestReviews: reviews.items,
  };
}

import { getTrendingWindowStart, NEUTRAL_STARS } from '../../domain/ranking';
import type { Stars } from '../../domain/shops';
import type { Database, Queryable } from './database';
import {
  countTallies,
  getDelivery,
  listShopIds,
  listStaleShopIds,
  lockTallies,
  moveWindows,
  saveTallies,
  type StoredTally,
} from './shopTallies';

// Bounds each statement's time, and how long a review or a booking can wait for a job's locks.
export const SHOPS_PER_BATCH = 200;

interface ScoredReview {
  shopId: string;
  stars: Stars;
  createdAt: string;
  isVisible: boolean;
}

/** Every change to a score ends here. `tx` must hold the shops' locks. */
async function updateScores(tx: Queryable, tallies: StoredTally[], now: Date): Promise<void> {
  await saveTallies(tx, await moveWindows(tx, tallies, getTrendingWindowStart(now)));
}

function countReview(
  tally: StoredTally,
  review: ScoredReview | undefined,
  sign: 1 | -1,
): StoredTally {
  if (!review?.isVisible) return tally;
  const { stars, createdAt } = review;
  const recentPoints = createdAt > tally.newestExpiredAt ? stars - NEUTRAL_STARS : 0;
  return {
    ...tally,
    starCounts: { ...tally.starCounts, [stars]: tally.starCounts[stars] + sign },
    recentStarPoints: tally.recentStarPoints + sign * recentPoints,
  };
}

/** Called in the transaction that has just written the review. A new one has no `before`. */
export async function recordReviewChange(
  tx: Queryable,
  { before, after }: { before: ScoredReview | undefined; after: ScoredReview },
  now: Date,
): Promise<void> {
  const tallies = await lockTallies(tx, [after.shopId]);
  const changed = tallies.map((tally) => countReview(countReview(tally, before, -1), after, 1));
  await updateScores(tx, changed, now);
}

/** Called in the transaction that has just set the order to delivered. */
export async function recordDelivery(
  tx: Queryable,
  order: { id: string; shopId: string },
  now: Date,
): Promise<void> {
  const { deliveredAt, isOnTime } = await getDelivery(tx, order.id);
  const tallies = await lockTallies(tx, [order.shopId]);
  const changed = tallies.map((tally) => ({
    ...tally,
    recentDeliveryCount: tally.recentDeliveryCount + (deliveredAt > tally.newestExpiredAt ? 1 : 0),
    dueOrderCount: tally.dueOrderCount + (isOnTime === null ? 0 : 1),
    onTimeOrderCount: tally.onTimeOrderCount + (isOnTime ? 1 : 0),
  }));
  await updateScores(tx, changed, now);
}

/** Called at start and hourly, by every server process. Touches only shops that are out of date. */
export async function refreshTrendingWindow(db: Database, now: Date): Promise<void> {
  let shopIds: string[];
  do {
    shopIds = await listStaleShopIds(db, getTrendingWindowStart(now), SHOPS_PER_BATCH);
    await db.runTransaction(async (tx) => updateScores(tx, await lockTallies(tx, shopIds), now));
  } while (shopIds.length >= SHOPS_PER_BATCH);
}

/** Rebuilds every shop's figures, for use after reviews or orders were written with plain SQL. */
export async function recountShopScores(db: Database, now: Date): Promise<void> {
  let shopIds: string[] = [];
  do {
    shopIds = await listShopIds(db, shopIds.at(-1), SHOPS_PER_BATCH);
    await db.runTransaction(async (tx) => {
      await lockTallies(tx, shopIds);
      await updateScores(tx, await countTallies(tx, shopIds), now);
    });
  } while (shopIds.length === SHOPS_PER_BATCH);
}

import { computeShopScores, NEUTRAL_STARS, type ShopTally } from '../../domain/ranking';
import { STAR_VALUES } from '../../domain/reviews';
import type { Stars } from '../../domain/shops';
import { queryRow, type Queryable } from './database';

export interface StoredTally extends ShopTally {
  shopId: string;
  /** The recent sums include exactly the events after this instant. */
  newestExpiredAt: string;
  oldestRecentAt: string | null;
}

// Null for an order that had no due date when it was accepted.
const IS_ON_TIME = 'ready_date <= accepted_due_date';

function buildStarCountsColumn(buildCount: (stars: Stars) => string): string {
  const entries = STAR_VALUES.map((stars) => `${stars}, ${buildCount(stars)}`);
  return `json_build_object(${entries.join()}) AS "starCounts"`;
}

export const STAR_COUNTS_COLUMN = buildStarCountsColumn((stars) => `star_counts[${stars}]`);

/** Locks in id order, so that concurrent batches cannot deadlock. */
export function lockTallies(tx: Queryable, shopIds: string[]): Promise<StoredTally[]> {
  return tx.query(
    `SELECT id AS "shopId", ${STAR_COUNTS_COLUMN},
       recent_star_points AS "recentStarPoints", recent_delivery_count AS "recentDeliveryCount",
       due_order_count AS "dueOrderCount", on_time_order_count AS "onTimeOrderCount",
       newest_expired_at AS "newestExpiredAt", oldest_recent_at AS "oldestRecentAt"
     FROM shops WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [shopIds],
  );
}

/** Counts from the reviews and orders themselves. The window is empty until `moveWindows`. */
export function countTallies(tx: Queryable, shopIds: string[]): Promise<StoredTally[]> {
  return tx.query(
    `SELECT shop.id AS "shopId", review_counts.*, order_counts.*,
       0 AS "recentStarPoints", 0 AS "recentDeliveryCount",
       timestamptz '9999-01-01Z' AS "newestExpiredAt", NULL AS "oldestRecentAt"
     FROM unnest($1::uuid[]) AS shop (id),
       LATERAL (
         SELECT ${buildStarCountsColumn((stars) => `count(*) FILTER (WHERE stars = ${stars})`)}
         FROM reviews WHERE shop_id = shop.id AND is_visible
       ) review_counts,
       LATERAL (
         SELECT count(${IS_ON_TIME}) AS "dueOrderCount",
           count(*) FILTER (WHERE ${IS_ON_TIME}) AS "onTimeOrderCount"
         FROM orders WHERE shop_id = shop.id AND delivered_at IS NOT NULL
       ) order_counts`,
    [shopIds],
  );
}

export function getDelivery(
  tx: Queryable,
  orderId: string,
): Promise<{ deliveredAt: string; isOnTime: boolean | null }> {
  return queryRow(
    tx,
    `SELECT delivered_at AS "deliveredAt", ${IS_ON_TIME} AS "isOnTime" FROM orders WHERE id = $1`,
    [orderId],
  );
}

/**
 * Returns the tallies with their windows starting at `windowStart`. Reads only the events that the
 * start has crossed: they are subtracted, or added again if the clock was set back.
 */
export function moveWindows(
  tx: Queryable,
  tallies: StoredTally[],
  windowStart: Date,
): Promise<StoredTally[]> {
  const shopReviews = 'reviews WHERE shop_id = "shopId" AND is_visible';
  const shopOrders = 'orders WHERE shop_id = "shopId"';
  return tx.query(
    `SELECT "shopId", "starCounts", "dueOrderCount", "onTimeOrderCount",
       "recentStarPoints" + crossed.sign * (
         SELECT coalesce(sum(stars - $3), 0) FROM ${shopReviews}
           AND created_at > crossed.start_at AND created_at <= crossed.end_at
       ) AS "recentStarPoints",
       "recentDeliveryCount" + crossed.sign * (
         SELECT count(*) FROM ${shopOrders}
           AND delivered_at > crossed.start_at AND delivered_at <= crossed.end_at
       ) AS "recentDeliveryCount",
       greatest(
         (SELECT created_at FROM ${shopReviews} AND created_at <= $2 ORDER BY 1 DESC LIMIT 1),
         (SELECT delivered_at FROM ${shopOrders} AND delivered_at <= $2 ORDER BY 1 DESC LIMIT 1),
         'epoch'
       ) AS "newestExpiredAt",
       least(
         (SELECT created_at FROM ${shopReviews} AND created_at > $2 ORDER BY 1 LIMIT 1),
         (SELECT delivered_at FROM ${shopOrders} AND delivered_at > $2 ORDER BY 1 LIMIT 1)
       ) AS "oldestRecentAt"
     FROM json_to_recordset($1) AS tally (
         "shopId" uuid, "starCounts" json, "dueOrderCount" integer, "onTimeOrderCount" integer,
         "recentStarPoints" integer, "recentDeliveryCount" integer, "newestExpiredAt" timestamptz
       ),
       LATERAL (
         SELECT least("newestExpiredAt", $2) AS start_at, greatest("newestExpiredAt", $2) AS end_at,
           CASE WHEN "newestExpiredAt" < $2 THEN -1 ELSE 1 END AS sign
       ) crossed`,
    [JSON.stringify(tallies), windowStart, NEUTRAL_STARS],
  );
}

/** The only statement that writes a shop's tally and scores. */
export async function saveTallies(tx: Queryable, tallies: StoredTally[]): Promise<void> {
  const rows = tallies.map((tally) => ({
    ...tally,
    ...computeShopScores(tally),
    starCounts: STAR_VALUES.map((stars) => tally.starCounts[stars]),
  }));
  // The planner cannot count the rows of $1. $2 lets it choose the primary key.
  await tx.query(
    `UPDATE shops SET
       star_counts = "starCounts", recent_star_points = "recentStarPoints",
       recent_delivery_count = "recentDeliveryCount", due_order_count = "dueOrderCount",
       on_time_order_count = "onTimeOrderCount", newest_expired_at = "newestExpiredAt",
       oldest_recent_at = "oldestRecentAt", rating_count = "ratingCount", rating_avg = "ratingAvg",
       rating_score = "ratingScore", trending_score = "trendingScore", on_time_rate = "onTimeRate"
     FROM json_to_recordset($1) AS tally (
       "shopId" uuid, "starCounts" integer[], "recentStarPoints" integer,
       "recentDeliveryCount" integer, "dueOrderCount" integer, "onTimeOrderCount" integer,
       "newestExpiredAt" timestamptz, "oldestRecentAt" timestamptz, "ratingCount" integer,
       "ratingAvg" float8, "ratingScore" float8, "trendingScore" float8, "onTimeRate" float8
     )
     WHERE id = "shopId" AND id = ANY ($2)`,
    [JSON.stringify(rows), tallies.map((tally) => tally.shopId)],
  );
}

/** Shops with an event that `windowStart` has crossed, up to `limit` in each direction. */
export async function listStaleShopIds(
  db: Queryable,
  windowStart: Date,
  limit: number,
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    `(SELECT id FROM shops WHERE oldest_recent_at <= $1 ORDER BY oldest_recent_at LIMIT $2)
     UNION ALL
     (SELECT id FROM shops WHERE newest_expired_at > $1 ORDER BY newest_expired_at LIMIT $2)`,
    [windowStart, limit],
  );
  return rows.map(({ id }) => id);
}

export async function listShopIds(
  db: Queryable,
  afterId: string | undefined,
  limit: number,
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    'SELECT id FROM shops WHERE $1::uuid IS NULL OR id > $1 ORDER BY id LIMIT $2',
    [afterId, limit],
  );
  return rows.map(({ id }) => id);
}

import { encodeGeohash } from '../../domain/geo';
import { getShopSearchText } from '../../domain/searchText';
import type { Shop, Verification } from '../../domain/shops';
import { isAwaitingReview, type ManagedShop, type ShopState } from '../../domain/verification';
import type { Page } from '../../domain/wire';
import { findTimeZone, resolveTimeZone, type ZonedRow } from '../services/timeZones';
import { queryRow, type Queryable } from './database';
import {
  createPage,
  decodeCursor,
  timestampAndIdCursorSchema,
  type PageRequest,
} from './pagination';
import { createParameterList } from './parameters';
import type { Session } from './sessions';
import { STAR_COUNTS_COLUMN } from './shopTallies';

export const SHOP_COLUMNS = `
  id, owner_id AS "ownerId", name, type, categories, description, photo_urls AS "photoUrls",
  photo_urls[1] AS "photoUrl", lat, lng, geohash, area_label AS "areaLabel", hours,
  time_zone AS "timeZone", display_phone AS "displayPhone", booked_until AS "bookedUntil",
  verification, rating_avg AS "ratingAvg", rating_count AS "ratingCount",
  trending_score AS "trendingScore", recent_delivery_count AS "recentDeliveryCount",
  on_time_rate AS "onTimeRate", updated_at AS "updatedAt", ${STAR_COUNTS_COLUMN}`;

const MANAGED_SHOP_COLUMNS = `${SHOP_COLUMNS}, version, reject_reason AS "rejectReason",
  pending_change AS "pendingChange", submitted_at AS "submittedAt"`;

/** SQL for "this customer has an order or a thread with this shop". Both arguments are SQL. */
export function buildCustomerOfShopCondition(customerIdSql: string, shopIdSql: string): string {
  const isSamePair = `customer_id = ${customerIdSql} AND shop_id = ${shopIdSql}`;
  return `(EXISTS (SELECT FROM threads WHERE ${isSamePair})
    OR EXISTS (SELECT FROM orders WHERE ${isSamePair}))`;
}

/** An unlisted shop stays visible to its owner, the verifiers and its existing customers. */
export async function findVisibleShop(
  db: Queryable,
  shopId: string,
  viewer: Session,
  now: Date,
): Promise<Shop | undefined> {
  const [row] = await db.query<ZonedRow<Shop>>(
    `SELECT ${SHOP_COLUMNS} FROM shops
     WHERE id = $1 AND (verification = 'verified' OR owner_id = $2 OR $3 = 'verifier'
       OR ${buildCustomerOfShopCondition('$2', '$1')})`,
    [shopId, viewer.userId, viewer.role],
    'find_visible_shop',
  );
  return row && resolveTimeZone(row, now);
}

async function selectManagedShop(
  db: Queryable,
  clause: string,
  id: string,
  now: Date,
): Promise<ManagedShop | undefined> {
  const [row] = await db.query<ZonedRow<ManagedShop>>(
    `SELECT ${MANAGED_SHOP_COLUMNS} FROM shops ${clause}`,
    [id],
  );
  return row && resolveTimeZone(row, now);
}

export function findManagedShop(
  db: Queryable,
  shopId: string,
  now: Date,
): Promise<ManagedShop | undefined> {
  return selectManagedShop(db, 'WHERE id = $1', shopId, now);
}

export function findOwnShop(
  db: Queryable,
  ownerId: string,
  now: Date,
): Promise<ManagedShop | undefined> {
  return selectManagedShop(db, 'WHERE owner_id = $1', ownerId, now);
}

export function lockOwnShop(
  tx: Queryable,
  ownerId: string,
  now: Date,
): Promise<ManagedShop | undefined> {
  return selectManagedShop(tx, 'WHERE owner_id = $1 FOR NO KEY UPDATE', ownerId, now);
}

export function lockShop(
  tx: Queryable,
  shopId: string,
  now: Date,
): Promise<ManagedShop | undefined> {
  return selectManagedShop(tx, 'WHERE id = $1 FOR NO KEY UPDATE', shopId, now);
}

/** Creates or replaces the owner's shop. A shop already in the queue keeps its position. */
export async function saveShop(
  tx: Queryable,
  ownerId: string,
  shop: ShopState,
  now: Date,
): Promise<ManagedShop> {
  const valueByColumn = {
    owner_id: ownerId,
    name: shop.name,
    type: shop.type,
    categories: shop.categories,
    description: shop.description,
    photo_urls: shop.photoUrls,
    lat: shop.lat,
    lng: shop.lng,
    area_label: shop.areaLabel,
    hours: shop.hours,
    display_phone: shop.displayPhone,
    booked_until: shop.bookedUntil,
    geohash: encodeGeohash(shop),
    time_zone: findTimeZone(shop),
    search_text: getShopSearchText(shop),
    verification: shop.verification,
    reject_reason: shop.rejectReason,
    pending_change: shop.pendingChange,
    updated_at: now,
  };
  const columns = Object.keys(valueByColumn);
  const parameters = createParameterList();
  const placeholders = Object.values(valueByColumn).map(parameters.add);
  const submittedAt = parameters.add(isAwaitingReview(shop) ? now : null);
  const row = await queryRow<ZonedRow<ManagedShop>>(
    tx,
    `INSERT INTO shops (${columns.join()}, submitted_at)
     VALUES (${placeholders.join()}, ${submittedAt})
     ON CONFLICT (owner_id) DO UPDATE SET
       (${columns.join()}) = (${placeholders.join()}),
       version = shops.version + 1,
       submitted_at = CASE WHEN excluded.submitted_at IS NOT NULL
         THEN coalesce(shops.submitted_at, excluded.submitted_at) END
     RETURNING ${MANAGED_SHOP_COLUMNS}`,
    parameters.values,
  );
  return resolveTimeZone(row, now);
}

/** Oldest first. The `pending` list is the queue, which includes pending changes. */
export async function listManagedShops(
  db: Queryable,
  { status, q, cursor, limit }: PageRequest & { status: Verification; q?: string },
  now: Date,
): Promise<Page<ManagedShop>> {
  const isQueue = status === 'pending';
  const sortColumns = isQueue ? 'submitted_at, id' : 'updated_at, id';
  const parameters = createParameterList();
  const conditions = [
    isQueue ? 'submitted_at IS NOT NULL' : `verification = ${parameters.add(status)}`,
  ];
  if (q) conditions.push(`strpos(search_text, ${parameters.add(q)}) > 0`);
  const after = decodeCursor(cursor, timestampAndIdCursorSchema);
  if (after) conditions.push(`(${sortColumns}) > (${after.map(parameters.add).join()})`);

  // The subquery lets a search scan only the index.
  const rows = await db.query<ZonedRow<ManagedShop>>(
    `SELECT ${MANAGED_SHOP_COLUMNS} FROM shops WHERE id IN (
       SELECT id FROM shops WHERE ${conditions.join(' AND ')}
       ORDER BY ${sortColumns} LIMIT ${parameters.add(limit + 1)}
     ) ORDER BY ${sortColumns}`,
    parameters.values,
  );
  const shops = rows.map((row) => resolveTimeZone(row, now));
  return createPage(shops, limit, (shop) => [isQueue ? shop.submittedAt : shop.updatedAt, shop.id]);
}

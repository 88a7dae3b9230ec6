import { getLocalDate } from '../../domain/dates';
import type { MeasurementProfile } from '../../domain/measurements';
import type { Booking, Order } from '../../domain/orders';
import { createNotFoundRefusal } from '../errors';
import { resolveTimeZone, type ZonedRow } from '../services/timeZones';
import { queryRow, type Queryable } from './database';
import { listHistoryEntries } from './orderHistory';

export const ORDER_SUMMARY_COLUMNS = `
  o.id, o.number, o.version, o.category, o.description, o.status, o.quote_pkr AS "quotePkr",
  o.wanted_by AS "wantedBy", o.due_date AS "dueDate",
  o.created_at AS "createdAt", o.updated_at AS "updatedAt",
  o.customer_id AS "customerId", customer.display_name AS "customerName",
  customer.deleted_at IS NOT NULL AS "isCustomerDeleted",
  o.shop_id AS "shopId", shop.name AS "shopName", shop.photo_urls[1] AS "shopPhotoUrl",
  shop.time_zone AS "timeZone"`;

export const ORDERS_WITH_PARTIES = `orders o
  JOIN users customer ON customer.id = o.customer_id
  JOIN shops shop ON shop.id = o.shop_id`;

export async function getOrder(db: Queryable, orderId: string, now: Date): Promise<Order> {
  const [row] = await db.query<ZonedRow<Omit<Order, 'history'>>>(
    `SELECT ${ORDER_SUMMARY_COLUMNS}, shop.owner_id AS "shopOwnerId",
       o.fabric_source AS "fabricSource", o.delivery, o.delivery_note AS "deliveryNote",
       o.measurement_snapshot AS "measurementSnapshot",
       o.reference_photo_urls AS "referencePhotoUrls",
       (SELECT r.id FROM reviews r WHERE r.order_id = o.id AND r.deleted_at IS NULL) AS "reviewId"
     FROM ${ORDERS_WITH_PARTIES} WHERE o.id = $1`,
    [orderId],
    'get_order',
  );
  if (!row) throw createNotFoundRefusal('order');
  return { ...resolveTimeZone(row, now), history: await listHistoryEntries(db, row) };
}

/** Reads in a second statement, so that joined rows are no older than the lock. */
export async function lockOrder(tx: Queryable, orderId: string, now: Date): Promise<Order> {
  await tx.query('SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE', [orderId]);
  return getOrder(tx, orderId, now);
}

export async function lockActiveOrderIds(tx: Queryable, customerId: string): Promise<string[]> {
  const rows = await tx.query<{ id: string }>(
    'SELECT id FROM orders WHERE customer_id = $1 AND is_active ORDER BY id FOR NO KEY UPDATE',
    [customerId],
  );
  return rows.map(({ id }) => id);
}

export async function findOrderIdByNumber(
  db: Queryable,
  number: number,
): Promise<string | undefined> {
  const [row] = await db.query<{ id: string }>('SELECT id FROM orders WHERE number = $1', [number]);
  return row?.id;
}

export async function findBooking(
  db: Queryable,
  customerId: string,
  clientId: string,
): Promise<{ orderId: string; bookingHash: string } | undefined> {
  const [row] = await db.query<{ orderId: string; bookingHash: string }>(
    `SELECT id AS "orderId", booking_hash AS "bookingHash"
     FROM orders WHERE customer_id = $1 AND client_id = $2`,
    [customerId, clientId],
  );
  return row;
}

export function countBookingsSince(
  db: Queryable,
  customerId: string,
  since: Date,
): Promise<{ count: number; oldestAt: string }> {
  return queryRow(
    db,
    `SELECT count(*), coalesce(min(created_at), $2) AS "oldestAt"
     FROM orders WHERE customer_id = $1 AND created_at > $2`,
    [customerId, since],
  );
}

interface NewOrder extends Booking {
  customerId: string;
  bookingHash: string;
  measurementSnapshot: MeasurementProfile | null;
}

export async function insertOrder(tx: Queryable, order: NewOrder, now: Date): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    tx,
    `INSERT INTO orders (
       customer_id, shop_id, client_id, booking_hash, category, description, fabric_source,
       measurement_snapshot, reference_photo_urls, wanted_by, delivery, delivery_note,
       created_at, updated_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13) RETURNING id`,
    [
      order.customerId,
      order.shopId,
      order.clientId,
      order.bookingHash,
      order.category,
      order.description,
      order.fabricSource,
      order.measurementSnapshot,
      order.referencePhotoUrls,
      order.wantedBy,
      order.delivery,
      order.deliveryNote,
      now,
    ],
  );
  return id;
}

/** Writes the fields that can change after booking, and stamps each milestone once. */
export async function updateOrder(tx: Queryable, order: Order, now: Date): Promise<void> {
  const today = getLocalDate(now, order.utcOffsetMinutes);
  await tx.query(
    `UPDATE orders SET
       status = $2::text, quote_pkr = $3, due_date = $4, measurement_snapshot = $5,
       updated_at = $6, version = version + 1,
       accepted_due_date =
         CASE WHEN status = 'quoted' AND $2 = 'accepted' THEN due_date ELSE accepted_due_date END,
       ready_date = coalesce(ready_date, CASE WHEN $2 = 'ready' THEN $7::date END),
       delivered_at = CASE WHEN $2 = 'delivered' THEN $6::timestamptz END
     WHERE id = $1`,
    [order.id, order.status, order.quotePkr, order.dueDate, order.measurementSnapshot, now, today],
  );
}

export async function erasePastOrderDetails(tx: Queryable, customerId: string): Promise<void> {
  await tx.query(
    `UPDATE orders SET measurement_snapshot = NULL, reference_photo_urls = '{}',
       delivery_note = NULL, booking_hash = NULL
     WHERE customer_id = $1 AND NOT is_active`,
    [customerId],
  );
}

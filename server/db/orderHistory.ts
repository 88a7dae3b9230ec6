import type { OrderHistoryEntry } from '../../domain/orders';
import type { Queryable } from './database';

export type NewHistoryEntry = Pick<OrderHistoryEntry, 'kind' | 'byUserId'> &
  Partial<Pick<OrderHistoryEntry, 'note' | 'photoUrl' | 'quotePkr' | 'dueDate'>>;

/** Call after writing the order: the entry takes its version, status and time from that row. */
export async function appendHistoryEntry(
  tx: Queryable,
  orderId: string,
  entry: NewHistoryEntry,
): Promise<void> {
  const { kind, byUserId, note, photoUrl, quotePkr, dueDate } = entry;
  await tx.query(
    `INSERT INTO order_history
       (order_id, version, status, created_at, kind, by_user_id, note, photo_url, quote_pkr, due_date)
     SELECT id, version, status, updated_at, $2, $3, $4, $5, $6, $7 FROM orders WHERE id = $1`,
    [orderId, kind, byUserId, note, photoUrl, quotePkr, dueDate],
  );
}

export function listHistoryEntries(
  db: Queryable,
  order: { id: string; version: number },
): Promise<OrderHistoryEntry[]> {
  return db.query(
    `SELECT kind, status, created_at AS at, by_user_id AS "byUserId", note,
       photo_url AS "photoUrl", quote_pkr AS "quotePkr", due_date AS "dueDate"
     FROM order_history WHERE order_id = $1 AND version <= $2 ORDER BY version`,
    [order.id, order.version],
    'list_history_entries',
  );
}

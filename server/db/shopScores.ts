import type { Database, Queryable } from './database';

/** Called in the transaction that has just set the order to delivered. */
export async function recordDelivery(
  _tx: Queryable,
  _order: { id: string; shopId: string },
  _now: Date,
): Promise<void> {}

/** Called at start and hourly, by every server process. */
export async function refreshTrendingWindow(_db: Database, _now: Date): Promise<void> {}

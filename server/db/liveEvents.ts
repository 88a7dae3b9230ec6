import type { ServerEvent } from '../../domain/socketEvents';
import type { Queryable } from './database';

export type LiveEvent =
  | { type: 'deliver'; userId: string; event: ServerEvent }
  | { type: 'session_ended'; userId: string; sessionId: string };

/** Reaches every server process when the transaction commits. */
export async function publishLiveEvent(tx: Queryable, event: LiveEvent): Promise<void> {
  await tx.query(`SELECT pg_notify('live_events', $1)`, [JSON.stringify(event)]);
}

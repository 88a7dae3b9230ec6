import type { ServerEvent } from '../../domain/socketEvents';
import type { Queryable } from './database';

export type LiveEvent =
  | { type: 'broadcast'; userIds: string[]; exceptConnectionId: string | null; event: ServerEvent }
  | { type: 'session_ended'; userId: string; sessionId: string };

/** Reaches every server process when the transaction commits. */
export async function publishLiveEvent(tx: Queryable, event: LiveEvent): Promise<void> {
  await tx.query('SELECT publish_live_event($1)', [JSON.stringify(event)]);
}

/**
 * SQL that publishes a ServerEvent to the `customer_id` and `owner_id` of the current row. Both
 * arguments are SQL; `eventFields` holds the arguments of json_build_object.
 */
export function buildBroadcastCall(eventFields: string, exceptConnectionId = 'NULL'): string {
  return `publish_live_event(json_build_object(
    'type', 'broadcast', 'userIds', ARRAY[customer_id, owner_id],
    'exceptConnectionId', ${exceptConnectionId}, 'event', json_build_object(${eventFields})))`;
}

/** SQL that tells both parties to reload the thread in the current row. */
export const THREAD_CHANGED_BROADCAST = buildBroadcastCall(
  `'type', 'thread_changed', 'threadId', id`,
);

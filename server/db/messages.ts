import { z } from 'zod';
import type { Message } from '../../domain/chat';
import type { Page } from '../../domain/wire';
import type { Queryable } from './database';
import { THREAD_CHANGED_BROADCAST } from './liveEvents';
import { createPage, decodeCursor, type PageRequest } from './pagination';

/** SQL for a timestamp column in the wire format. */
export function buildIsoTimestamp(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The row `m` of messages as a Message. */
export const MESSAGE_JSON = `json_build_object(
  'id', m.id, 'threadId', m.thread_id, 'seq', m.seq, 'clientId', m.client_id,
  'senderId', m.sender_id, 'type', m.type, 'text', m.text, 'imageUrl', m.image_url,
  'orderId', m.order_id, 'sentAt', ${buildIsoTimestamp('m.sent_at')})`;

const seqRangeSchema = z.object({ after: z.int32().optional(), before: z.int32().optional() });
type SeqRange = z.output<typeof seqRangeSchema>;

/** Oldest first with `after`, otherwise newest first. The cursor holds the remaining range. */
export async function listMessages(
  db: Queryable,
  threadId: string,
  request: PageRequest & SeqRange,
): Promise<Page<Message>> {
  const { after, before } = decodeCursor(request.cursor, seqRangeSchema) ?? request;
  const isOldestFirst = after !== undefined;
  const rows = await db.query<{ message: Message }>(
    `SELECT ${MESSAGE_JSON} AS message FROM messages m
     WHERE thread_id = $1 AND seq > $2 AND ($3::integer IS NULL OR seq < $3)
     ORDER BY seq ${isOldestFirst ? 'ASC' : 'DESC'} LIMIT $4`,
    [threadId, after ?? 0, before, request.limit + 1],
  );
  const messages = rows.map(({ message }) => message);
  return createPage(messages, request.limit, ({ seq }) =>
    isOldestFirst ? { after: seq, before } : { before: seq },
  );
}

/** Called in the transaction that deletes the account, which holds the lock on the user's row. */
export async function eraseMessagesBySender(tx: Queryable, senderId: string): Promise<void> {
  // This waits for appends in progress and refuses later ones, so the erasure sees every message.
  await tx.query(
    `UPDATE threads SET is_read_only = true
     WHERE id = ANY (ARRAY(
       SELECT id FROM threads WHERE $1 IN (customer_id, owner_id) ORDER BY id FOR NO KEY UPDATE))
     RETURNING ${THREAD_CHANGED_BROADCAST}`,
    [senderId],
  );
  await tx.query('UPDATE messages SET text = NULL, image_url = NULL WHERE sender_id = $1', [
    senderId,
  ]);
}

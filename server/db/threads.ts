import { z } from 'zod';
import { threadIdSchema, type Thread, type ThreadPage } from '../../domain/chat';
import { queryRow, type Queryable } from './database';
import { buildBroadcastCall, THREAD_CHANGED_BROADCAST } from './liveEvents';
import { buildIsoTimestamp, MESSAGE_JSON } from './messages';
import { createPage, cursorTimestampSchema, decodeCursor, type PageRequest } from './pagination';

// In every statement here, $1 is the caller's id and `t` is the thread.
const IS_PARTY = '$1 IN (t.customer_id, t.owner_id)';
const OWN_READ_SEQ =
  'CASE WHEN t.customer_id = $1 THEN t.customer_read_seq ELSE t.owner_read_seq END';
const SELECT_OWN_THREAD = `SELECT * FROM threads t WHERE ${IS_PARTY} AND t.id = $2`;

const cursorSchema = z.tuple([cursorTimestampSchema, threadIdSchema]);

/** Unread counts are never stored, so they cannot drift. Both arguments are SQL. */
function buildUnreadCount(userId: string, readSeq: string): string {
  return `(SELECT count(*) FROM messages
    WHERE thread_id = t.id AND seq > ${readSeq} AND sender_id <> ${userId})`;
}

/** Turns the rows of the query `threadRows` into Threads, newest first. */
function buildThreadQuery(threadRows: string): string {
  return `
    SELECT t.id, t.customer_id AS "customerId", c.display_name AS "customerName",
      c.photo_url AS "customerPhotoUrl", t.shop_id AS "shopId", t.owner_id AS "shopOwnerId",
      s.name AS "shopName", s.photo_urls[1] AS "shopPhotoUrl",
      ${MESSAGE_JSON} AS "lastMessage",
      ${buildIsoTimestamp('t.last_message_at')} AS "lastMessageAt",
      json_build_object(
        t.customer_id, ${buildUnreadCount('t.customer_id', 't.customer_read_seq')},
        t.owner_id, ${buildUnreadCount('t.owner_id', 't.owner_read_seq')}) AS unread,
      json_build_object(
        t.customer_id, t.customer_read_seq, t.owner_id, t.owner_read_seq) AS "readSeq",
      t.blocked_by AS "blockedBy", t.is_read_only AS "isReadOnly"
    FROM (${threadRows}) t
    JOIN users c ON c.id = t.customer_id
    JOIN shops s ON s.id = t.shop_id
    JOIN messages m ON m.thread_id = t.id AND m.seq = t.last_seq
    ORDER BY t.last_message_at DESC, t.id DESC`;
}

export async function listThreads(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<ThreadPage> {
  const [beforeTime, beforeId] = decodeCursor(cursor, cursorSchema) ?? [];
  const pageQuery = buildThreadQuery(`
    SELECT * FROM threads t
    WHERE ${IS_PARTY} AND ($2::timestamptz IS NULL OR (last_message_at, id) < ($2, $3))
    ORDER BY last_message_at DESC, id DESC LIMIT $4`);
  // One statement, so that the page and the total come from the same snapshot.
  const { threads, unreadCount } = await queryRow<{ threads: Thread[]; unreadCount: number }>(
    db,
    `SELECT to_json(ARRAY(SELECT page FROM (${pageQuery}) page)) AS threads,
       coalesce(sum(${buildUnreadCount('$1', OWN_READ_SEQ)}), 0)::bigint AS "unreadCount"
     FROM threads t WHERE ${IS_PARTY} AND t.last_seq > ${OWN_READ_SEQ}`,
    [userId, beforeTime, beforeId, limit + 1],
  );
  return { ...createPage(threads, limit, (row) => [row.lastMessageAt, row.id]), unreadCount };
}

export function getOwnThread(db: Queryable, userId: string, threadId: string): Promise<Thread> {
  return queryRow(db, buildThreadQuery(SELECT_OWN_THREAD), [userId, threadId]);
}

export async function isThreadParty(
  db: Queryable,
  userId: string,
  threadId: string,
): Promise<boolean> {
  return (await db.query(SELECT_OWN_THREAD, [userId, threadId])).length > 0;
}

/** Moves the user's read mark forward, at most to the last message. Returns whether it moved. */
export async function advanceReadSeq(
  db: Queryable,
  userId: string,
  threadId: string,
  seq: number,
): Promise<boolean> {
  const newSeq = 'least($3::bigint, last_seq)';
  const readEvent = `'type', 'read', 'threadId', id, 'userId', $1, 'seq', ${OWN_READ_SEQ}`;
  const rows = await db.query(
    `UPDATE threads t
     SET customer_read_seq = CASE WHEN customer_id = $1 THEN ${newSeq} ELSE customer_read_seq END,
         owner_read_seq = CASE WHEN owner_id = $1 THEN ${newSeq} ELSE owner_read_seq END
     WHERE ${IS_PARTY} AND id = $2 AND ${newSeq} > ${OWN_READ_SEQ}
     RETURNING ${buildBroadcastCall(readEvent)}`,
    [userId, threadId, seq],
  );
  return rows.length > 0;
}

/** Each party sets and lifts only their own block. */
export async function setThreadBlock(
  db: Queryable,
  userId: string,
  threadId: string,
  isBlocked: boolean,
): Promise<void> {
  await db.query(
    `UPDATE threads t
     SET blocked_by = CASE WHEN $3 THEN blocked_by || $1 ELSE array_remove(blocked_by, $1) END
     WHERE ${IS_PARTY} AND id = $2 AND ($1 = ANY (blocked_by)) <> $3
     RETURNING ${THREAD_CHANGED_BROADCAST}`,
    [userId, threadId, isBlocked],
  );
}

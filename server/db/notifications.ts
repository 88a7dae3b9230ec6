import { z } from 'zod';
import type {
  NotificationPage,
  NotificationSelection,
  UserNotification,
} from '../../domain/notifications';
import { queryRow, type Queryable } from './database';
import { publishLiveEvent } from './liveEvents';
import { createPage, cursorTimestampSchema, decodeCursor, type PageRequest } from './pagination';

export type NotificationContent = Pick<UserNotification, 'kind' | 'title' | 'body'>;

interface NewNotification extends NotificationContent {
  userId: string;
  /** The user whose name or words the text quotes. Their deletion erases the notification. */
  actorId: string | null;
  shopId: string;
  orderId?: string;
}

const NOTIFICATION_COLUMNS = `id, kind, title, body, order_id AS "orderId", shop_id AS "shopId",
  created_at AS "createdAt", read_at AS "readAt"`;

const cursorSchema = z.tuple([cursorTimestampSchema, z.int()]);

/** Stores the notification and sends it on commit. A deleted user gets none. */
export async function notifyUser(tx: Queryable, input: NewNotification, now: Date): Promise<void> {
  const { userId, actorId, kind, title, body, orderId, shopId } = input;
  const [notification] = await tx.query<UserNotification>(
    `INSERT INTO notifications (user_id, actor_id, kind, title, body, order_id, shop_id, created_at)
     SELECT id, $2, $3, $4, $5, $6, $7, $8 FROM users WHERE id = $1 AND deleted_at IS NULL
     RETURNING ${NOTIFICATION_COLUMNS}`,
    [userId, actorId, kind, title, body, orderId, shopId, now],
  );
  if (!notification) return;
  await publishLiveEvent(tx, {
    type: 'broadcast',
    userIds: [userId],
    exceptConnectionId: null,
    event: { type: 'notification', notification },
  });
}

export async function listNotifications(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<NotificationPage> {
  const before = decodeCursor(cursor, cursorSchema) ?? ['infinity', 0];
  const rows = await db.query<UserNotification & { sequenceNumber: number }>(
    `SELECT ${NOTIFICATION_COLUMNS}, sequence_number AS "sequenceNumber" FROM notifications
     WHERE user_id = $1 AND (created_at, sequence_number) < ($2, $3)
     ORDER BY created_at DESC, sequence_number DESC LIMIT $4`,
    [userId, ...before, limit + 1],
  );
  const counts = await queryRow<{ unreadCount: number; unreadOrderCount: number }>(
    db,
    `SELECT count(*) AS "unreadCount", count(DISTINCT order_id) AS "unreadOrderCount"
     FROM notifications WHERE user_id = $1 AND read_at IS NULL`,
    [userId],
  );
  const page = createPage(rows, limit, (row) => [row.createdAt, row.sequenceNumber]);
  const items = page.items.map(({ sequenceNumber, ...notification }) => notification);
  return { ...page, items, ...counts };
}

export async function markNotificationsRead(
  db: Queryable,
  userId: string,
  selection: NotificationSelection,
  now: Date,
): Promise<void> {
  const ids = 'ids' in selection ? selection.ids : null;
  const orderId = 'orderId' in selection ? selection.orderId : null;
  await db.query(
    `UPDATE notifications SET read_at = $2
     WHERE user_id = $1 AND read_at IS NULL
       AND ($3::uuid[] IS NULL OR id = ANY ($3)) AND ($4::uuid IS NULL OR order_id = $4)`,
    [userId, now, ids, orderId],
  );
}

export async function deleteUserNotifications(tx: Queryable, userId: string): Promise<void> {
  await tx.query('DELETE FROM notifications WHERE user_id = $1 OR actor_id = $1', [userId]);
}

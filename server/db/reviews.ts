import type { ModeratedReview, OwnReview, Review, ReviewContent } from '../../domain/reviews';
import type { Stars } from '../../domain/shops';
import type { Page } from '../../domain/wire';
import { createNotFoundRefusal } from '../errors';
import { queryRow, type Queryable } from './database';
import {
  createPage,
  decodeCursor,
  timestampAndIdCursorSchema,
  type PageRequest,
} from './pagination';
import { createParameterList } from './parameters';

/** A review as stored, deleted or not. */
export interface ReviewRecord {
  id: string;
  shopId: string;
  customerId: string;
  stars: Stars;
  text: string | null;
  reply: string | null;
  hidden: boolean;
  isVisible: boolean;
  reportedAt: string | null;
  createdAt: string;
  editedAt: string | null;
  deletedAt: string | null;
}

const RECORD_COLUMNS = `id, shop_id AS "shopId", customer_id AS "customerId", stars, text, reply,
  hidden, is_visible AS "isVisible", reported_at AS "reportedAt", created_at AS "createdAt",
  edited_at AS "editedAt", deleted_at AS "deletedAt"`;

// Subqueries run only for the rows of a page, whatever the planner estimates.
const REVIEW_COLUMNS = `r.id, r.shop_id AS "shopId", r.stars, r.text, r.reply,
  r.created_at AS "createdAt", r.edited_at AS "editedAt",
  (SELECT display_name FROM users WHERE id = r.customer_id) AS "authorName",
  (SELECT category FROM orders WHERE id = r.order_id) AS category`;

const FLAG_COLUMNS = 'r.hidden, r.reported_at IS NOT NULL AS reported';

const MODERATED_REVIEW_COLUMNS = `${REVIEW_COLUMNS}, ${FLAG_COLUMNS}, r.reported_at AS "reportedAt",
  (SELECT name FROM shops WHERE id = r.shop_id) AS "shopName"`;

export async function lockReview(
  tx: Queryable,
  reviewId: string,
): Promise<ReviewRecord | undefined> {
  const [record] = await tx.query<ReviewRecord>(
    `SELECT ${RECORD_COLUMNS} FROM reviews WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`,
    [reviewId],
  );
  return record;
}

/** Also finds a deleted review. */
export async function lockOrderReview(
  tx: Queryable,
  orderId: string,
): Promise<ReviewRecord | undefined> {
  const [record] = await tx.query<ReviewRecord>(
    `SELECT ${RECORD_COLUMNS} FROM reviews WHERE order_id = $1 FOR NO KEY UPDATE`,
    [orderId],
  );
  return record;
}

export async function findReviewShopId(
  db: Queryable,
  reviewId: string,
): Promise<string | undefined> {
  const [row] = await db.query<{ shopId: string }>(
    'SELECT shop_id AS "shopId" FROM reviews WHERE id = $1',
    [reviewId],
  );
  return row?.shopId;
}

export function insertReview(
  tx: Queryable,
  order: { id: string; shopId: string; customerId: string },
  { stars, text }: ReviewContent,
  now: Date,
): Promise<ReviewRecord> {
  return queryRow(
    tx,
    `INSERT INTO reviews (order_id, shop_id, customer_id, stars, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${RECORD_COLUMNS}`,
    [order.id, order.shopId, order.customerId, stars, text, now],
  );
}

export function updateReview(tx: Queryable, record: ReviewRecord): Promise<ReviewRecord> {
  const { id, stars, text, reply, hidden, reportedAt, editedAt, deletedAt } = record;
  return queryRow(
    tx,
    `UPDATE reviews SET stars = $2, text = $3, reply = $4, hidden = $5, reported_at = $6,
       edited_at = $7, deleted_at = $8
     WHERE id = $1 RETURNING ${RECORD_COLUMNS}`,
    [id, stars, text, reply, hidden, reportedAt, editedAt, deletedAt],
  );
}

/** Resolves to false if no such review is visible. A repeat keeps the review's queue position. */
export async function markReviewReported(
  db: Queryable,
  reviewId: string,
  now: Date,
): Promise<boolean> {
  const rows = await db.query(
    `UPDATE reviews SET reported_at = coalesce(reported_at, $2)
     WHERE id = $1 AND is_visible RETURNING id`,
    [reviewId, now],
  );
  return rows.length > 0;
}

export function getReview(db: Queryable, reviewId: string): Promise<Review> {
  return queryRow(db, `SELECT ${REVIEW_COLUMNS} FROM reviews r WHERE r.id = $1`, [reviewId]);
}

export function getModeratedReview(db: Queryable, reviewId: string): Promise<ModeratedReview> {
  const sql = `SELECT ${MODERATED_REVIEW_COLUMNS} FROM reviews r WHERE r.id = $1`;
  return queryRow(db, sql, [reviewId]);
}

export async function getOwnReview(
  db: Queryable,
  customerId: string,
  reviewId: string,
): Promise<OwnReview> {
  const [review] = await db.query<OwnReview>(
    `SELECT ${REVIEW_COLUMNS}, ${FLAG_COLUMNS}, r.customer_id AS "customerId", r.order_id AS "orderId"
     FROM reviews r WHERE r.id = $1 AND r.customer_id = $2 AND r.deleted_at IS NULL`,
    [reviewId, customerId],
  );
  if (!review) throw createNotFoundRefusal('review');
  return review;
}

/** Newest first. */
export async function listShopReviews(
  db: Queryable,
  shopId: string,
  { stars, cursor, limit }: PageRequest & { stars?: Stars },
): Promise<Page<Review>> {
  const parameters = createParameterList();
  const conditions = ['r.is_visible', `r.shop_id = ${parameters.add(shopId)}`];
  if (stars) conditions.push(`r.stars = ${parameters.add(stars)}`);
  const before = decodeCursor(cursor, timestampAndIdCursorSchema);
  if (before) conditions.push(`(r.created_at, r.id) < (${before.map(parameters.add).join()})`);

  const rows = await db.query<Review>(
    `SELECT ${REVIEW_COLUMNS} FROM reviews r WHERE ${conditions.join(' AND ')}
     ORDER BY r.created_at DESC, r.id DESC LIMIT ${parameters.add(limit + 1)}`,
    parameters.values,
  );
  return createPage(rows, limit, (review) => [review.createdAt, review.id]);
}

/** Oldest report first. */
export async function listReportedReviews(
  db: Queryable,
  { cursor, limit }: PageRequest,
): Promise<Page<ModeratedReview>> {
  const parameters = createParameterList();
  const conditions = ['r.is_visible', 'r.reported_at IS NOT NULL'];
  const after = decodeCursor(cursor, timestampAndIdCursorSchema);
  if (after) conditions.push(`(r.reported_at, r.id) > (${after.map(parameters.add).join()})`);

  const rows = await db.query<ModeratedReview>(
    `SELECT ${MODERATED_REVIEW_COLUMNS} FROM reviews r WHERE ${conditions.join(' AND ')}
     ORDER BY r.reported_at, r.id LIMIT ${parameters.add(limit + 1)}`,
    parameters.values,
  );
  return createPage(rows, limit, (review) => [review.reportedAt, review.id]);
}

import { DAY_MS } from '../../domain/dates';
import { createUploadMissingRefusal } from '../errors';
import { queryRow, type Queryable } from './database';
import type { Session } from './sessions';
import { buildCustomerOfShopCondition } from './shops';

const RETENTION_MS = 7 * DAY_MS;

/**
 * Every record that can reference the image `m`, and who may read that record, where `$2` is the
 * reader's id and `$3` their role. Image fields take only their writer's uploads, so most
 * references are found through the uploader.
 */
const REFERENCES = [
  {
    source: 'shops s WHERE s.owner_id = m.uploader_id AND m.url = ANY (s.photo_urls)',
    isReadable: `s.verification = 'verified' OR $3 = 'verifier'
      OR ${buildCustomerOfShopCondition('$2', 's.id')}`,
  },
  {
    source: `shops s WHERE s.owner_id = m.uploader_id AND s.pending_change -> 'photoUrls' ? m.url`,
    isReadable: `$3 = 'verifier'`,
  },
  {
    source: 'users u WHERE u.id = m.uploader_id AND u.photo_url = m.url',
    isReadable: buildCustomerOfShopCondition('u.id', 'reader_shop.id'),
  },
  {
    source: 'orders o WHERE o.customer_id = m.uploader_id AND m.url = ANY (o.reference_photo_urls)',
    isReadable: 'o.shop_id = reader_shop.id',
  },
  {
    source: 'order_history h JOIN orders o ON o.id = h.order_id WHERE h.photo_url = m.url',
    isReadable: 'o.customer_id = $2',
  },
  {
    source: 'messages g JOIN threads t ON t.id = g.thread_id WHERE g.image_url = m.url',
    isReadable: 't.customer_id = $2 OR t.shop_id = reader_shop.id',
  },
];

const IS_REFERENCED = REFERENCES.map(({ source }) => `EXISTS (SELECT FROM ${source})`).join(' OR ');
const IS_READABLE = REFERENCES.map(
  ({ source, isReadable }) => `EXISTS (SELECT FROM ${source} AND (${isReadable}))`,
).join(' OR ');

function getExpiry(now: Date): Date {
  return new Date(now.getTime() + RETENTION_MS);
}

export function insertMedia(
  db: Queryable,
  id: string,
  uploaderId: string,
  now: Date,
): Promise<{ url: string }> {
  return queryRow(
    db,
    'INSERT INTO media (id, uploader_id, expires_at) VALUES ($1, $2, $3) RETURNING url',
    [id, uploaderId, getExpiry(now)],
  );
}

/** With a null `reader`, returns whether the image is public. */
export async function canReadMedia(
  db: Queryable,
  id: string,
  reader: Session | null,
): Promise<boolean> {
  const rows = await db.query(
    `SELECT FROM media m LEFT JOIN shops reader_shop ON reader_shop.owner_id = $2
     WHERE m.id = $1 AND (m.uploader_id = $2 OR ${IS_READABLE})`,
    [id, reader?.userId, reader?.role],
    'can_read_media',
  );
  return rows.length > 0;
}

/**
 * Call before storing `urls` in a record. Refuses any that is not the user's own upload, and
 * renews the rest so that a concurrent purge skips them.
 */
export async function claimUploads(
  db: Queryable,
  userId: string,
  urls: (string | null | undefined)[],
  now: Date,
): Promise<void> {
  const distinctUrls = [...new Set(urls.filter((url) => url != null))];
  if (distinctUrls.length === 0) return;
  const rows = await db.query(
    'UPDATE media SET expires_at = $3 WHERE uploader_id = $1 AND url = ANY ($2) RETURNING 1',
    [userId, distinctUrls, getExpiry(now)],
  );
  if (rows.length < distinctUrls.length) throw createUploadMissingRefusal();
}

export async function expireUploads(tx: Queryable, uploaderId: string, now: Date): Promise<void> {
  await tx.query('UPDATE media SET expires_at = $2 WHERE uploader_id = $1', [uploaderId, now]);
}

/** Locks a batch of expired images, optionally only one uploader's. */
export async function lockExpiredMedia(
  tx: Queryable,
  now: Date,
  uploaderId?: string,
): Promise<string[]> {
  const rows = await tx.query<{ id: string }>(
    `SELECT id FROM media WHERE expires_at <= $1 AND ($2::uuid IS NULL OR uploader_id = $2)
     LIMIT 200 FOR UPDATE SKIP LOCKED`,
    [now, uploaderId],
  );
  return rows.map(({ id }) => id);
}

/** Deletes those of `ids` that no record references and returns their ids. Renews the rest. */
export async function deleteUnreferencedMedia(
  tx: Queryable,
  ids: string[],
  now: Date,
): Promise<string[]> {
  const deleted = await tx.query<{ id: string }>(
    `DELETE FROM media m WHERE id = ANY ($1) AND NOT (${IS_REFERENCED}) RETURNING id`,
    [ids],
  );
  await tx.query('UPDATE media SET expires_at = $2 WHERE id = ANY ($1)', [ids, getExpiry(now)]);
  return deleted.map(({ id }) => id);
}

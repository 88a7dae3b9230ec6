import type { Contact } from '../../domain/auth';
import { normalizeSearchText } from '../../domain/searchText';
import type { User } from '../../domain/users';
import { createUnauthorizedRefusal } from '../errors';
import { queryRow, type Queryable } from './database';

const USER_COLUMNS = `
  id, role, display_name AS "displayName", email, phone, photo_url AS "photoUrl", city,
  push_enabled AS "pushEnabled", created_at AS "createdAt",
  (SELECT shops.id FROM shops WHERE owner_id = users.id) AS "shopId"`;

export function getUser(db: Queryable, userId: string): Promise<User> {
  return queryRow(db, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

/** Serialises a user's writes, so that none can follow the deletion of the account. */
export async function lockUser(tx: Queryable, userId: string): Promise<User> {
  const [user] = await tx.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`,
    [userId],
  );
  if (!user) throw createUnauthorizedRefusal();
  return user;
}

export function findOrCreateUser(db: Queryable, contact: Contact, now: Date): Promise<User> {
  const column = contact.email ? 'email' : 'phone';
  return queryRow(
    db,
    `INSERT INTO users (${column}, created_at) VALUES ($1, $2)
     ON CONFLICT (${column}) WHERE ${column} IS NOT NULL DO UPDATE SET ${column} = $1
     RETURNING ${USER_COLUMNS}`,
    [contact[column], now],
  );
}

export async function updateUser(tx: Queryable, user: User): Promise<User> {
  const searchText = normalizeSearchText(user.displayName);
  return queryRow(
    tx,
    `UPDATE users
     SET role = $2, display_name = $3, search_text = $4, photo_url = $5, city = $6, push_enabled = $7
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [user.id, user.role, user.displayName, searchText, user.photoUrl, user.city, user.pushEnabled],
  );
}

/** The row stays, under `placeholderName`, because orders and reviews reference it. */
export async function anonymizeUser(
  tx: Queryable,
  userId: string,
  placeholderName: string,
  now: Date,
): Promise<void> {
  await tx.query(
    `UPDATE users
     SET display_name = $2, search_text = $3, deleted_at = $4,
         email = NULL, phone = NULL, photo_url = NULL, city = NULL
     WHERE id = $1`,
    [userId, placeholderName, normalizeSearchText(placeholderName), now],
  );
}

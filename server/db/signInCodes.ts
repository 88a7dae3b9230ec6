import { CODE_LIFETIME_MINUTES } from '../../domain/auth';
import { MINUTE_MS } from '../../domain/dates';
import type { Queryable } from './database';

export interface HashedCode {
  contactHash: string;
  codeHash: string;
}

function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - CODE_LIFETIME_MINUTES * MINUTE_MS);
}

/** Replaces the contact's code. Returns false if its unused code is newer than `cooldownMs`. */
export async function storeCode(
  db: Queryable,
  code: HashedCode,
  cooldownMs: number,
  now: Date,
): Promise<boolean> {
  const rows = await db.query(
    `INSERT INTO sign_in_codes AS existing (contact_hash, code_hash, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (contact_hash) DO UPDATE SET code_hash = $2, created_at = $3, attempt_count = 0
       WHERE existing.created_at <= $4
     RETURNING 1`,
    [code.contactHash, code.codeHash, now, new Date(now.getTime() - cooldownMs)],
  );
  return rows.length > 0;
}

/** Returns this attempt's number, or undefined if the contact has no unexpired code. */
export async function recordCodeAttempt(
  db: Queryable,
  contactHash: string,
  now: Date,
): Promise<number | undefined> {
  const [row] = await db.query<{ attemptCount: number }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE contact_hash = $1 AND created_at > $2
     RETURNING attempt_count AS "attemptCount"`,
    [contactHash, getExpiryCutoff(now)],
  );
  return row?.attemptCount;
}

/** Returns true if `code` was the contact's stored code. */
export async function deleteCode(db: Queryable, code: HashedCode): Promise<boolean> {
  const rows = await db.query(
    'DELETE FROM sign_in_codes WHERE contact_hash = $1 AND code_hash = $2 RETURNING 1',
    [code.contactHash, code.codeHash],
  );
  return rows.length > 0;
}

export async function deleteExpiredCodes(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE created_at <= $1', [getExpiryCutoff(now)]);
}

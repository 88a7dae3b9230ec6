import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../domain/dates';
import type { Role } from '../../domain/users';
import type { Queryable } from './database';
import { publishLiveEvent } from './liveEvents';

export interface Session {
  id: string;
  userId: string;
  role: Role | null;
}

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
// Recording every use would turn each read into a write.
const LAST_USED_PRECISION_MS = HOUR_MS;

function hashToken(accessToken: string): Buffer {
  return hash('sha256', accessToken, 'buffer');
}

/** Returns the access token. Only its hash is stored. */
export async function createSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const accessToken = randomBytes(32).toString('base64url');
  await db.query('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)', [
    hashToken(accessToken),
    userId,
    now,
  ]);
  return accessToken;
}

export async function findSession(
  db: Queryable,
  accessToken: string,
  now: Date,
): Promise<Session | undefined> {
  const [row] = await db.query<Session & { lastUsedAt: string }>(
    `SELECT s.id, s.user_id AS "userId", u.role, s.last_used_at AS "lastUsedAt"
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = $1 AND u.deleted_at IS NULL`,
    [hashToken(accessToken)],
    'find_session',
  );
  if (!row) return undefined;

  const { lastUsedAt, ...session } = row;
  const idleMs = now.getTime() - Date.parse(lastUsedAt);
  if (idleMs > IDLE_TIMEOUT_MS) return undefined;
  if (idleMs > LAST_USED_PRECISION_MS) {
    await db.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [session.id, now]);
  }
  return session;
}

/** Deletes the matching sessions and their device tokens, and closes their sockets. */
async function endSessionsWhere(tx: Queryable, condition: string, value: unknown): Promise<void> {
  const sessions = await tx.query<{ sessionId: string; userId: string }>(
    `DELETE FROM sessions WHERE ${condition} RETURNING id AS "sessionId", user_id AS "userId"`,
    [value],
  );
  for (const session of sessions) await publishLiveEvent(tx, { type: 'session_ended', ...session });
}

export function endSession(tx: Queryable, sessionId: string): Promise<void> {
  return endSessionsWhere(tx, 'id = $1', sessionId);
}

export function endUserSessions(tx: Queryable, userId: string): Promise<void> {
  return endSessionsWhere(tx, 'user_id = $1', userId);
}

export function endIdleSessions(tx: Queryable, now: Date): Promise<void> {
  return endSessionsWhere(tx, 'last_used_at < $1', new Date(now.getTime() - IDLE_TIMEOUT_MS));
}

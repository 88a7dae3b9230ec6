import type { DevicePlatform } from '../../domain/users';
import type { Queryable } from './database';

/** A session has one token, and a token follows whoever signed in on the device last. */
export async function saveDeviceToken(
  tx: Queryable,
  sessionId: string,
  token: string,
  platform: DevicePlatform,
): Promise<void> {
  await tx.query('SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE', [sessionId]);
  await tx.query('DELETE FROM device_tokens WHERE session_id = $1', [sessionId]);
  await tx.query(
    `INSERT INTO device_tokens (session_id, user_id, token, platform)
     SELECT id, user_id, $2, $3 FROM sessions WHERE id = $1
     ON CONFLICT (token) DO UPDATE SET session_id = $1, user_id = excluded.user_id, platform = $3`,
    [sessionId, token, platform],
  );
}

export async function deleteDeviceToken(
  db: Queryable,
  userId: string,
  token: string,
): Promise<void> {
  await db.query('DELETE FROM device_tokens WHERE user_id = $1 AND token = $2', [userId, token]);
}

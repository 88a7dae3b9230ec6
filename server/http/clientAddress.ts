import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Each trusted proxy appends one X-Forwarded-For entry. Entries before those can be forged. */
export function getClientAddress(c: Context, trustedProxyHops: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwarded, getConnInfo(c).remote.address];
  return addresses[Math.max(0, addresses.length - 1 - trustedProxyHops)]?.trim() ?? '';
}

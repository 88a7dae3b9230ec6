import { RateLimiterPostgres, type IRateLimiterOptions } from 'rate-limiter-flexible';
import type { Queryable } from './database';

interface LimiterQuery {
  text: string;
  values: unknown[];
}

/** A counter that every server process shares. */
export function createSharedCounter(
  db: Queryable,
  options: IRateLimiterOptions,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...options,
    storeType: 'client',
    storeClient: {
      query: async ({ text, values }: LimiterQuery) => ({ rows: await db.query(text, values) }),
    },
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

export async function deleteExpiredCounters(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}

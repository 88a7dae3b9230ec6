import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { CODE_RESEND_SECONDS } from '../../domain/auth';
import type { Queryable } from '../db/database';
import { createSharedCounter } from '../db/rateLimits';
import { createRateRefusal } from '../errors';

export const DEFAULT_RATES = {
  codeCooldownSeconds: CODE_RESEND_SECONDS,
  codesPerContactPerHour: 10,
  codesPerAddressPerHour: 1000,
  attemptsPerCode: 5,
  wrongCodesPerDay: 30,
  callsPerMinute: 1200,
  messagesPerMinute: 300,
  socketsPerUser: 10,
  uploadsPerDay: 300,
  bookingsPerDay: 100,
};
export type Rates = typeof DEFAULT_RATES;

interface RateLimiter {
  /** Counts one use. Past the rate, throws a 429 refusal that names it. */
  consume(key: string): Promise<void>;
  refund(key: string): Promise<void>;
}

export type RateLimiters = Record<
  'codesPerContact' | 'codesPerAddress' | 'wrongCodes' | 'uploads' | 'calls' | 'messages',
  RateLimiter
>;

const PERIOD_SECONDS = { 'a minute': 60, 'an hour': 3600, 'a day': 86_400 };

export function createRateLimiters(db: Queryable, rates: Rates): RateLimiters {
  function createLimiter(
    rate: keyof Rates,
    subject: string,
    period: keyof typeof PERIOD_SECONDS,
  ): RateLimiter {
    const options = { keyPrefix: rate, points: rates[rate], duration: PERIOD_SECONDS[period] };
    // Per-minute rates apply to every call, so each process counts them without a database write.
    const counter: RateLimiterAbstract =
      period === 'a minute' ? new RateLimiterMemory(options) : createSharedCounter(db, options);
    const message = `The limit is ${rates[rate].toLocaleString('en-US')} ${subject} ${period}. Please try again later.`;
    return {
      async consume(key) {
        await counter.consume(key).catch((error: unknown) => {
          throw error instanceof RateLimiterRes
            ? createRateRefusal(message, error.msBeforeNext)
            : error;
        });
      },
      async refund(key) {
        await counter.reward(key);
      },
    };
  }

  return {
    codesPerContact: createLimiter('codesPerContactPerHour', 'codes', 'an hour'),
    codesPerAddress: createLimiter('codesPerAddressPerHour', 'codes per network', 'an hour'),
    wrongCodes: createLimiter('wrongCodesPerDay', 'wrong codes', 'a day'),
    uploads: createLimiter('uploadsPerDay', 'photos', 'a day'),
    calls: createLimiter('callsPerMinute', 'requests', 'a minute'),
    messages: createLimiter('messagesPerMinute', 'messages', 'a minute'),
  };
}

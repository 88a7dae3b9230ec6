import { z } from 'zod';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const idSchema = z.string().regex(new RegExp(`^${UUID_PATTERN}$`), 'That id is not valid.');

/** An idempotency key chosen by the app. */
export const clientIdSchema = createTextSchema('clientId', {
  minLength: 1,
  maxLength: LIMITS.clientIdLength,
  trim: false,
});

/** The record version that the user saw, for optimistic concurrency. */
export const versionSchema = z.int32('version must be an integer.').positive();

export const mediaUrlSchema = z
  .string('A photo is required.')
  .regex(new RegExp(`^/media/${UUID_PATTERN}$`), 'Use a photo that you uploaded.');

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number<number>(`limit must be an integer from 1 to ${LIMITS.pageSize}.`)
    .int()
    .min(1)
    .max(LIMITS.pageSize, `A page holds at most ${LIMITS.pageSize} items.`)
    .default(20),
});
export type PageQuery = z.input<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface RefusalBody {
  code: string;
  message: string;
  /** Messages by dotted field path. */
  fields?: Record<string, string>;
  /** The order that exists, with a booking conflict. */
  orderId?: string;
}

/** The refusal codes that the app acts on, beyond showing the message. */
export const REFUSAL_CODES = {
  staleVersion: 'stale_version',
  bookingConflict: 'booking_conflict',
  /** The upload expired or is another user's. Upload the local file again. */
  uploadMissing: 'upload_missing',
  rateLimited: 'rate_limited',
  unavailable: 'unavailable',
} as const;

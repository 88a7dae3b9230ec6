import { z } from 'zod';
import { messageTextSchema, threadIdSchema, type Message } from './chat';
import type { UserNotification } from './notifications';
import { clientIdSchema, idSchema, mediaUrlSchema } from './wire';

const messageEventBase = z.object({
  type: z.literal('message'),
  threadId: threadIdSchema,
  clientId: clientIdSchema,
  orderId: idSchema.nullish(),
});

export const clientEventSchema = z.discriminatedUnion('type', [
  z.discriminatedUnion('kind', [
    messageEventBase.extend({ kind: z.literal('text'), text: messageTextSchema }),
    messageEventBase.extend({ kind: z.literal('image'), imageUrl: mediaUrlSchema }),
  ]),
  z.object({ type: z.literal('read'), threadId: threadIdSchema, seq: z.int().nonnegative() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientEvent = z.output<typeof clientEventSchema>;

export type ServerEvent =
  | { type: 'ack'; clientId: string; id: string; sentAt: string; seq: number }
  | { type: 'message'; message: Message }
  | { type: 'read'; threadId: string; userId: string; seq: number }
  | { type: 'thread_changed'; threadId: string }
  | { type: 'notification'; notification: UserNotification }
  | { type: 'pong' }
  | { type: 'error'; clientId?: string; code: string; message: string; retryAfterMs?: number };

export const CLOSE_CODES = {
  goingAway: 1001,
  tryAgainLater: 1013,
  /** The token is invalid or its session has ended. Do not reconnect. */
  unauthorized: 4401,
  tooManySockets: 4429,
} as const;

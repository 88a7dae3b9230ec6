import type { ServerEvent } from '../../../domain/socketEvents';
import { REFUSAL_CODES } from '../../../domain/wire';
import { convertToRefusal } from '../../errors';

const UNAVAILABLE_RETRY_SECONDS = 1;

export type ErrorEvent = Extract<ServerEvent, { type: 'error' }>;

/** `retryAfterMs` is set exactly when the same event may succeed later. */
export function createErrorEvent(error: unknown, clientId?: string): ErrorEvent {
  const { code, message, details } = convertToRefusal(error);
  const retryAfterSeconds =
    code === REFUSAL_CODES.unavailable ? UNAVAILABLE_RETRY_SECONDS : details.retryAfterSeconds;
  const retryAfterMs = retryAfterSeconds === undefined ? undefined : retryAfterSeconds * 1000;
  return { type: 'error', clientId, code, message, retryAfterMs };
}

import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { convertToRefusal, Refusal } from '../errors';

export function createErrorHandler(logger: Logger): (error: Error, c: Context) => Response {
  return (error, c) => {
    const refusal =
      error instanceof HTTPException && error.status === 400
        ? new Refusal(400, 'malformed', 'The request is not valid JSON.')
        : convertToRefusal(error);
    if (refusal.status >= 500) logger.error({ err: error }, 'Request failed');

    const { retryAfterSeconds, ...details } = refusal.details;
    if (retryAfterSeconds) c.header('Retry-After', String(retryAfterSeconds));
    return c.json({ code: refusal.code, message: refusal.message, ...details }, refusal.status);
  };
}

import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { convertToRefusal, getRefusalBody, Refusal } from '../errors';

function convertRequestError(error: NodeJS.ErrnoException): Refusal {
  if (error instanceof HTTPException && error.status === 400) {
    return new Refusal(400, 'malformed', 'The request is not valid JSON.');
  }
  // Dependencies wrap their errors in UnavailableError, so this reset is the client's.
  if (error.code === 'ECONNRESET') return new Refusal(400, 'malformed', 'The request was cut off.');
  return convertToRefusal(error);
}

export function createErrorHandler(logger: Logger): (error: Error, c: Context) => Response {
  return (error, c) => {
    const refusal = convertRequestError(error);
    if (refusal.status >= 500) logger.error({ err: error }, 'Request failed');

    const { retryAfterSeconds } = refusal.details;
    if (retryAfterSeconds) c.header('Retry-After', String(retryAfterSeconds));
    return c.json(getRefusalBody(refusal), refusal.status);
  };
}

/** Answers a request that has no response object, such as an upgrade, and closes its connection. */
export function refuseConnection(stream: Duplex, refusal: Refusal): void {
  if (!stream.writable) return void stream.destroy();
  const body = JSON.stringify(getRefusalBody(refusal));
  const headLines = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${headLines.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}

import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { REFUSAL_CODES, type RefusalBody } from '../domain/wire';

interface RefusalDetails extends Omit<RefusalBody, 'code' | 'message'> {
  retryAfterSeconds?: number;
}

/** An expected rejection. Its message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}

/** A dependency failed, and the same call may succeed later. */
export class UnavailableError extends Error {
  constructor(
    readonly dependency: 'database' | 'mail' | 'sms' | 'media',
    cause?: unknown,
  ) {
    super(`The ${dependency} service is unavailable.`, { cause });
  }
}

/** A problem that the operator must fix. Its one-line message says how. */
export class ConfigurationError extends Error {}

export function createNotFoundRefusal(subject: string): Refusal {
  return new Refusal(404, 'not_found', `We couldn’t find that ${subject}.`);
}

export function createUnauthorizedRefusal(): Refusal {
  return new Refusal(401, 'unauthorized', 'Please sign in again.');
}

export function createFieldRefusal(field: string, message: string): Refusal {
  return new Refusal(400, 'invalid', message, { fields: { [field]: message } });
}

export function createUploadMissingRefusal(): Refusal {
  const message = 'A photo is no longer available. Please add it again.';
  return new Refusal(400, REFUSAL_CODES.uploadMissing, message);
}

export function createRateRefusal(message: string, retryAfterMs: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new Refusal(429, REFUSAL_CODES.rateLimited, message, { retryAfterSeconds });
}

export function assertCurrentVersion(subject: string, stored: number, seen: number): void {
  if (stored === seen) return;
  const message = `This ${subject} has just changed. Please check it again.`;
  throw new Refusal(409, REFUSAL_CODES.staleVersion, message);
}

const UNAVAILABLE_MESSAGES: Record<UnavailableError['dependency'], string> = {
  database: 'Turpai is unavailable right now. Please try again in a moment.',
  mail: 'We couldn’t send the e-mail. Please try again in a moment.',
  sms: 'We couldn’t send the SMS. Please try again in a moment.',
  media: 'Photos are unavailable right now. Please try again in a moment.',
};

/** Maps any error to what the client is told, without internal detail. */
export function convertToRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof UnavailableError) {
    return new Refusal(503, REFUSAL_CODES.unavailable, UNAVAILABLE_MESSAGES[error.dependency]);
  }
  return new Refusal(500, 'internal', 'Something went wrong on our side. Please try again.');
}

export function getRefusalBody({ code, message, details }: Refusal): RefusalBody {
  return { code, message, fields: details.fields, orderId: details.orderId };
}

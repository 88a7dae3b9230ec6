import type { Context, Env, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { every } from 'hono/combine';
import { validator } from 'hono/validator';
import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { idSchema } from '../../domain/wire';
import { createNotFoundRefusal, Refusal } from '../errors';

type Validator<Target extends string, Output> = MiddlewareHandler<
  Env,
  string,
  { out: Record<Target, Output> }
>;

const MAX_REPORTED_ISSUES = 30;

/** Replaces zod's own wording wherever a schema has no message. */
function describeIssue({ path }: z.core.$ZodRawIssue): string {
  return `${path?.join('.') || 'The request'} is missing or not valid.`;
}

function createValidationRefusal(error: z.core.$ZodError): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    if (path.length > 0) fields[path.join('.')] ??= message;
  }
  return new Refusal(400, 'invalid', error.issues[0]?.message ?? 'Invalid input.', { fields });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (!result.success) throw createValidationRefusal(result.error);
  return result.data;
}

function createValidator(target: 'json' | 'query', schema: z.ZodType): MiddlewareHandler {
  return validator(target, (input) => parseInput(schema, input));
}

const limitJsonSize = bodyLimit({
  maxSize: LIMITS.jsonBytes,
  onError: () => {
    throw new Refusal(413, 'too_large', `A request can be at most ${LIMITS.jsonBytes / 1024} KiB.`);
  },
});

export function requireContentType(contentType: string): MiddlewareHandler {
  return async (c, next) => {
    if (!c.req.header('Content-Type')?.toLowerCase().startsWith(contentType)) {
      throw new Refusal(415, 'unsupported_type', `Send the request as ${contentType}.`);
    }
    await next();
  };
}

export function validateJson<Output>(schema: z.ZodType<Output>): Validator<'json', Output> {
  return every(
    requireContentType('application/json'),
    limitJsonSize,
    createValidator('json', schema),
  );
}

function removeEmptyValues(query: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

export function validateQuery<Output>(schema: z.ZodType<Output>): Validator<'query', Output> {
  return createValidator('query', z.preprocess(removeEmptyValues, schema));
}

/** A malformed `:id` names no record, so it is a 404 like any other missing `subject`. */
export function getIdParam(c: Context, subject: string): string {
  const result = idSchema.safeParse(c.req.param('id'));
  if (!result.success) throw createNotFoundRefusal(subject);
  return result.data;
}

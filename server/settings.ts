import { z } from 'zod';
import { ConfigurationError } from './errors';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('PostgreSQL’s address, like postgres://user:password@host/turpai')
    .regex(/^postgres(ql)?:\/\//),
  AUTH_SECRET: z.string('a random string of at least 32 characters').min(32),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'the mail server’s address, like smtps://user:password@host',
  }),
  MAIL_FROM: z
    .string('the sender of sign-in mail, like "Turpai <hello@example.com>"')
    .includes('@'),
  MEDIA_DIR: z.string('the directory for uploaded images'),
  PORT: z.coerce.number('a port from 0 to 65535').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  SMS_GATEWAY_URL: z
    .url({
      protocol: /^https?$/,
      error:
        'Kannel’s address, like http://host:13013/cgi-bin/sendsms?username=…&password=…&from=…',
    })
    .optional(),
  CORS_ORIGINS: z
    .string()
    .transform((origins) => origins.split(',').map((origin) => origin.trim()))
    .default([]),
  TRUSTED_PROXY_HOPS: z.coerce
    .number('the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
});

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const advice = result.error.issues.map(
    ({ path, message }) => `Set ${path.join()} to ${message}.`,
  );
  throw new ConfigurationError(advice.join(' '));
}

export function readServerSettings(
  environment: NodeJS.ProcessEnv,
): z.output<typeof environmentSchema> {
  return parseEnvironment(environmentSchema, environment);
}

const adminSchema = environmentSchema
  .pick({ DATABASE_URL: true, MEDIA_DIR: true })
  .partial({ MEDIA_DIR: true });

export function readAdminSettings(environment: NodeJS.ProcessEnv): z.output<typeof adminSchema> {
  return parseEnvironment(adminSchema, environment);
}

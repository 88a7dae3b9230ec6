import type { MiddlewareHandler } from 'hono';
import type { Role } from '../../domain/users';
import { findSession, type Session } from '../db/sessions';
import { createUnauthorizedRefusal, Refusal } from '../errors';
import type { Services } from '../services/services';

export interface SignedInEnv {
  Variables: { session: Session };
}

/** Resolves an access token and counts the call against the user's rate. */
export async function authenticateToken(
  { db, limiters, getNow }: Services,
  accessToken: string | undefined,
): Promise<Session> {
  const session = accessToken ? await findSession(db, accessToken, getNow()) : undefined;
  if (!session) throw createUnauthorizedRefusal();
  await limiters.calls.consume(session.userId);
  return session;
}

export function parseBearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** With no `roles`, admits any signed-in user, including one who has not chosen a role. */
export function requireSession(
  services: Services,
  ...roles: Role[]
): MiddlewareHandler<SignedInEnv> {
  return async (c, next) => {
    const session = await authenticateToken(
      services,
      parseBearerToken(c.req.header('Authorization')),
    );
    if (roles.length > 0 && !roles.some((role) => role === session.role)) {
      throw new Refusal(403, 'wrong_role', `Only a ${roles.join(' or ')} account can do that.`);
    }
    c.set('session', session);
    await next();
  };
}

import { Hono } from 'hono';
import { codeVerificationSchema, contactSchema, type SignInMethods } from '../../domain/auth';
import { endSession } from '../db/sessions';
import { requireSession } from '../http/authentication';
import { getClientAddress } from '../http/clientAddress';
import { validateJson } from '../http/validation';
import type { Services } from '../services/services';
import { sendSignInCode, verifySignInCode } from '../services/signIn';

export function createAuthRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.get('/methods', (c) =>
    c.json({ email: true, phone: services.sms !== null } satisfies SignInMethods),
  );

  routes.post('/otp/request', validateJson(contactSchema), async (c) => {
    const clientAddress = getClientAddress(c, services.trustedProxyHops);
    await sendSignInCode(services, c.req.valid('json'), clientAddress);
    return c.body(null, 204);
  });

  routes.post('/otp/verify', validateJson(codeVerificationSchema), async (c) =>
    c.json(await verifySignInCode(services, c.req.valid('json'))),
  );

  routes.post('/sign-out', requireSession(services), async (c) => {
    await services.db.runTransaction((tx) => endSession(tx, c.var.session.id));
    return c.body(null, 204);
  });

  return routes;
}

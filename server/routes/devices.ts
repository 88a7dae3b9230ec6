import { Hono } from 'hono';
import { deviceSchema, deviceTokenSchema } from '../../domain/users';
import { deleteDeviceToken, saveDeviceToken } from '../db/deviceTokens';
import { requireSession } from '../http/authentication';
import { parseInput, validateJson } from '../http/validation';
import type { Services } from '../services/services';

export function createDeviceRoutes(services: Services): Hono {
  const { db } = services;
  const requireUser = requireSession(services);
  const routes = new Hono();

  routes.put('/:token', requireUser, validateJson(deviceSchema), async (c) => {
    const token = parseInput(deviceTokenSchema, c.req.param('token'));
    const { platform } = c.req.valid('json');
    await db.runTransaction((tx) => saveDeviceToken(tx, c.var.session.id, token, platform));
    return c.body(null, 204);
  });

  routes.delete('/:token', requireUser, async (c) => {
    const token = parseInput(deviceTokenSchema, c.req.param('token'));
    await deleteDeviceToken(db, c.var.session.userId, token);
    return c.body(null, 204);
  });

  return routes;
}

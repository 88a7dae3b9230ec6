import { Hono } from 'hono';
import { notificationSelectionSchema } from '../../domain/notifications';
import { pageQuerySchema } from '../../domain/wire';
import { listNotifications, markNotificationsRead } from '../db/notifications';
import { requireSession } from '../http/authentication';
import { sendPage } from '../http/compression';
import { validateJson, validateQuery } from '../http/validation';
import type { Services } from '../services/services';

export function createNotificationRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const requireUser = requireSession(services);
  const routes = new Hono();

  routes.get('/', requireUser, validateQuery(pageQuerySchema), async (c) =>
    sendPage(c, await listNotifications(db, c.var.session.userId, c.req.valid('query'))),
  );

  routes.post('/read', requireUser, validateJson(notificationSelectionSchema), async (c) => {
    await markNotificationsRead(db, c.var.session.userId, c.req.valid('json'), getNow());
    return c.body(null, 204);
  });

  return routes;
}

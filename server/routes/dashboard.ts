import { Hono } from 'hono';
import { findDashboard } from '../db/dashboard';
import { createNotFoundRefusal } from '../errors';
import { requireSession } from '../http/authentication';
import type { Services } from '../services/services';

export function createDashboardRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.get('/', requireSession(services, 'shop'), async (c) => {
    const dashboard = await findDashboard(services.db, c.var.session.userId, services.getNow());
    if (!dashboard) throw createNotFoundRefusal('shop');
    return c.json(dashboard);
  });

  return routes;
}

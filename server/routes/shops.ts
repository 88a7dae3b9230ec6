import { Hono } from 'hono';
import { shopProfileSchema } from '../../domain/shops';
import { submitProfile } from '../../domain/verification';
import { claimUploads } from '../db/media';
import { findOwnShop, findVisibleShop, lockOwnShop, saveShop } from '../db/shops';
import { lockUser } from '../db/users';
import { createNotFoundRefusal } from '../errors';
import { requireSession } from '../http/authentication';
import { getIdParam, validateJson } from '../http/validation';
import type { Services } from '../services/services';

export function createShopRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const requireOwner = requireSession(services, 'shop');
  const routes = new Hono();

  routes.get('/mine', requireOwner, async (c) => {
    const shop = await findOwnShop(db, c.var.session.userId, getNow());
    if (!shop) throw createNotFoundRefusal('shop');
    return c.json(shop);
  });

  routes.put('/mine', requireOwner, validateJson(shopProfileSchema), async (c) => {
    const { userId } = c.var.session;
    const profile = c.req.valid('json');
    const now = getNow();
    const saved = await db.runTransaction(async (tx) => {
      await lockUser(tx, userId);
      await claimUploads(tx, userId, profile.photoUrls, now);
      const current = await lockOwnShop(tx, userId, now);
      return saveShop(tx, userId, submitProfile(current ?? null, profile), now);
    });
    return c.json(saved);
  });

  routes.get('/:id', requireSession(services), async (c) => {
    const shop = await findVisibleShop(db, getIdParam(c, 'shop'), c.var.session, getNow());
    if (!shop) throw createNotFoundRefusal('shop');
    return c.json(shop);
  });

  return routes;
}

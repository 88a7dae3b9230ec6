import { Hono } from 'hono';
import {
  applyDecision,
  getAllowedDecisions,
  shopDecisionSchema,
  verifierShopsQuerySchema,
  type ManagedShop,
  type ShopDecision,
} from '../../domain/verification';
import { notifyUser, type NotificationContent } from '../db/notifications';
import { insertShopDecision } from '../db/shopDecisions';
import { findManagedShop, listManagedShops, lockShop, saveShop } from '../db/shops';
import { assertCurrentVersion, createNotFoundRefusal, Refusal } from '../errors';
import { requireSession } from '../http/authentication';
import { sendPage } from '../http/compression';
import { getIdParam, validateJson, validateQuery } from '../http/validation';
import type { Services } from '../services/services';

/** `shop` is the state before the decision. */
function describeDecision(shop: ManagedShop, input: ShopDecision): NotificationContent {
  const kind = 'shop_decision';
  const subject = shop.pendingChange ? 'Your changes were' : 'Your shop was';
  switch (input.decision) {
    case 'approve':
      return {
        kind,
        title: `${subject} approved`,
        body: 'Customers nearby can now see your profile.',
      };
    case 'reject':
      return { kind, title: `${subject} not approved`, body: input.reason };
    case 'revoke':
      return { kind, title: 'Your Verified badge was withdrawn', body: input.reason };
  }
}

export function createVerifierShopRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const requireVerifier = requireSession(services, 'verifier');
  const routes = new Hono();

  routes.get('/', requireVerifier, validateQuery(verifierShopsQuerySchema), async (c) =>
    sendPage(c, await listManagedShops(db, c.req.valid('query'), getNow())),
  );

  routes.get('/:id', requireVerifier, async (c) => {
    const shop = await findManagedShop(db, getIdParam(c, 'shop'), getNow());
    if (!shop) throw createNotFoundRefusal('shop');
    return c.json(shop);
  });

  routes.post('/:id', requireVerifier, validateJson(shopDecisionSchema), async (c) => {
    const shopId = getIdParam(c, 'shop');
    const input = c.req.valid('json');
    const now = getNow();
    const decided = await db.runTransaction(async (tx) => {
      const shop = await lockShop(tx, shopId, now);
      if (!shop) throw createNotFoundRefusal('shop');
      assertCurrentVersion('shop', shop.version, input.version);
      if (!getAllowedDecisions(shop).includes(input.decision)) {
        const message = `This shop has nothing to ${input.decision}.`;
        throw new Refusal(409, 'decision_not_allowed', message);
      }
      await insertShopDecision(tx, shopId, c.var.session.userId, input, now);
      const content = describeDecision(shop, input);
      await notifyUser(tx, { ...content, userId: shop.ownerId, actorId: null, shopId }, now);
      return saveShop(tx, shop.ownerId, applyDecision(shop, input), now);
    });
    return c.json(decided);
  });

  return routes;
}

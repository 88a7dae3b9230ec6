import { Hono } from 'hono';
import { z } from 'zod';
import {
  bookingSchema,
  dueDateChangeSchema,
  measurementAdditionSchema,
  ordersQuerySchema,
  statusChangeSchema,
  type Order,
} from '../../domain/orders';
import { versionSchema } from '../../domain/wire';
import { countActiveOrders, listOrders } from '../db/orderLists';
import { getOrder, lockOrder } from '../db/orders';
import { assertCurrentVersion } from '../errors';
import { requireSession } from '../http/authentication';
import { sendPage } from '../http/compression';
import { getIdParam, parseInput, validateJson, validateQuery } from '../http/validation';
import { bookOrder } from '../services/orders/booking';
import { getOrderParty, redactOrder } from '../services/orders/orderAccess';
import {
  addMeasurements,
  moveDueDate,
  moveOrder,
  type OrderChangeContext,
} from '../services/orders/orderChanges';
import type { Services } from '../services/services';
import { purgeDeletedUserUploads } from '../services/uploads';

// The rest of the body is parsed once its kind is known, so that errors name the right field.
const orderPatchSchema = z.looseObject({ version: versionSchema });

export function createOrderRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const requireParty = requireSession(services, 'customer', 'shop');
  const routes = new Hono();

  async function changeOrder(
    { orderId, userId, version }: { orderId: string; userId: string; version: number },
    applyChange: (context: OrderChangeContext) => Promise<Order>,
  ): Promise<Order> {
    const changed = await db.runTransaction(async (tx) => {
      const order = await lockOrder(tx, orderId, getNow());
      const actor = getOrderParty(order, userId);
      assertCurrentVersion('order', order.version, version);
      return applyChange({ tx, order, actor, now: getNow() });
    });
    if (changed.isCustomerDeleted) await purgeDeletedUserUploads(services, changed.customerId);
    return redactOrder(changed, userId);
  }

  routes.post('/', requireSession(services, 'customer'), validateJson(bookingSchema), async (c) =>
    c.json(await bookOrder(services, c.var.session.userId, c.req.valid('json')), 201),
  );

  routes.get('/', requireParty, validateQuery(ordersQuerySchema), async (c) =>
    sendPage(c, await listOrders(db, c.var.session, c.req.valid('query'), getNow())),
  );

  routes.get('/counts', requireParty, async (c) =>
    c.json(await countActiveOrders(db, c.var.session, getNow())),
  );

  routes.get('/:id', requireParty, async (c) => {
    const order = await getOrder(db, getIdParam(c, 'order'), getNow());
    return c.json(redactOrder(order, c.var.session.userId));
  });

  routes.post('/:id/status', requireParty, validateJson(statusChangeSchema), async (c) => {
    const move = c.req.valid('json');
    const request = {
      orderId: getIdParam(c, 'order'),
      userId: c.var.session.userId,
      version: move.version,
    };
    return c.json(await changeOrder(request, (context) => moveOrder(context, move)));
  });

  routes.patch('/:id', requireParty, validateJson(orderPatchSchema), async (c) => {
    const patch = c.req.valid('json');
    const request = {
      orderId: getIdParam(c, 'order'),
      userId: c.var.session.userId,
      version: patch.version,
    };
    if ('measurementProfileId' in patch) {
      const { measurementProfileId } = parseInput(measurementAdditionSchema, patch);
      return c.json(
        await changeOrder(request, (context) => addMeasurements(context, measurementProfileId)),
      );
    }
    const change = parseInput(dueDateChangeSchema, patch);
    return c.json(await changeOrder(request, (context) => moveDueDate(context, change)));
  });

  return routes;
}

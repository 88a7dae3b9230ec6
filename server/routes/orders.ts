import { Hono } from 'hono';
import { z } from 'zod';
import {
  bookingSchema,
  dueDateChangeSchema,
  measurementAdditionSchema,
  ordersQuerySchema,
  statusChangeSchema,
} from '../../domain/orders';
import { versionSchema } from '../../domain/wire';
import { countActiveOrders, listOrders } from '../db/orderLists';
import { getOrder } from '../db/orders';
import { requireSession } from '../http/authentication';
import { sendPage } from '../http/compression';
import { getIdParam, parseInput, validateJson, validateQuery } from '../http/validation';
import { bookOrder } from '../services/orders/booking';
import { redactOrder } from '../services/orders/orderAccess';
import {
  addMeasurements,
  moveDueDate,
  moveOrder,
  runOrderChange,
} from '../services/orders/orderChanges';
import type { Services } from '../services/services';

// The rest of the body is parsed once its kind is known, so that errors name the right field.
const orderPatchSchema = z.looseObject({ version: versionSchema });

export function createOrderRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const requireParty = requireSession(services, 'customer', 'shop');
  const routes = new Hono();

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
    return c.json(await runOrderChange(services, request, (context) => moveOrder(context, move)));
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
        await runOrderChange(services, request, (context) =>
          addMeasurements(context, measurementProfileId),
        ),
      );
    }
    const change = parseInput(dueDateChangeSchema, patch);
    return c.json(
      await runOrderChange(services, request, (context) => moveDueDate(context, change)),
    );
  });

  return routes;
}

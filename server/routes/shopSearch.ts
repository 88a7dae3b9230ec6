import { Hono } from 'hono';
import { shopSearchQuerySchema } from '../../domain/shopSearch';
import { listShopsByCell } from '../db/shopSearchByCell';
import { listShopsByRank } from '../db/shopSearchByRank';
import { serializeCardPage } from '../db/shopSearchCards';
import { requireSession } from '../http/authentication';
import { sendCompressedJson } from '../http/compression';
import { validateQuery } from '../http/validation';
import type { Services } from '../services/services';

export function createShopSearchRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const routes = new Hono();

  routes.get('/', requireSession(services), validateQuery(shopSearchQuerySchema), async (c) => {
    const query = c.req.valid('query');
    const page = query.sort
      ? await listShopsByRank(db, query.sort, query)
      : await listShopsByCell(db, query);
    return sendCompressedJson(c, serializeCardPage(page, getNow()));
  });

  return routes;
}

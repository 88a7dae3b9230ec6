import { Hono } from 'hono';
import {
  newReviewSchema,
  replySchema,
  reviewContentSchema,
  reviewsQuerySchema,
} from '../../domain/reviews';
import { getOwnReview, listShopReviews, markReviewReported } from '../db/reviews';
import { findVisibleShop } from '../db/shops';
import { createNotFoundRefusal } from '../errors';
import { requireSession } from '../http/authentication';
import { sendPage } from '../http/compression';
import { getIdParam, validateJson, validateQuery } from '../http/validation';
import {
  createReview,
  deleteReview,
  editReview,
  runReviewChange,
  saveReply,
} from '../services/reviews/reviewChanges';
import type { Services } from '../services/services';

export function createReviewRoutes(services: Services): Hono {
  const { db, getNow } = services;
  const requireUser = requireSession(services);
  const requireCustomer = requireSession(services, 'customer');
  const requireOwner = requireSession(services, 'shop');
  const routes = new Hono();

  routes.get('/shops/:id/reviews', requireUser, validateQuery(reviewsQuerySchema), async (c) => {
    const shop = await findVisibleShop(db, getIdParam(c, 'shop'), c.var.session, getNow());
    if (!shop) throw createNotFoundRefusal('shop');
    return sendPage(c, await listShopReviews(db, shop.id, c.req.valid('query')));
  });

  routes.post('/reviews', requireCustomer, validateJson(newReviewSchema), async (c) => {
    const review = await runReviewChange(services, c.var.session.userId, (context) =>
      createReview(context, c.req.valid('json')),
    );
    return c.json(review, 201);
  });

  routes.get('/reviews/:id', requireCustomer, async (c) =>
    c.json(await getOwnReview(db, c.var.session.userId, getIdParam(c, 'review'))),
  );

  routes.patch('/reviews/:id', requireCustomer, validateJson(reviewContentSchema), async (c) => {
    const review = await runReviewChange(services, c.var.session.userId, (context) =>
      editReview(context, getIdParam(c, 'review'), c.req.valid('json')),
    );
    return c.json(review);
  });

  routes.delete('/reviews/:id', requireCustomer, async (c) => {
    await runReviewChange(services, c.var.session.userId, (context) =>
      deleteReview(context, getIdParam(c, 'review')),
    );
    return c.body(null, 204);
  });

  routes.post('/reviews/:id/report', requireUser, async (c) => {
    const isReported = await markReviewReported(db, getIdParam(c, 'review'), getNow());
    if (!isReported) throw createNotFoundRefusal('review');
    return c.body(null, 204);
  });

  routes.put('/reviews/:id/reply', requireOwner, validateJson(replySchema), async (c) => {
    const review = await runReviewChange(services, c.var.session.userId, (context) =>
      saveReply(context, getIdParam(c, 'review'), c.req.valid('json').text),
    );
    return c.json(review);
  });

  return routes;
}

import { Hono } from 'hono';
import { reviewDecisionSchema } from '../../domain/reviews';
import { pageQuerySchema } from '../../domain/wire';
import { listReportedReviews } from '../db/reviews';
import { requireSession } from '../http/authentication';
import { sendPage } from '../http/compression';
import { getIdParam, validateJson, validateQuery } from '../http/validation';
import { decideReview, runReviewChange } from '../services/reviews/reviewChanges';
import type { Services } from '../services/services';

export function createVerifierReviewRoutes(services: Services): Hono {
  const requireVerifier = requireSession(services, 'verifier');
  const routes = new Hono();

  routes.get('/', requireVerifier, validateQuery(pageQuerySchema), async (c) =>
    sendPage(c, await listReportedReviews(services.db, c.req.valid('query'))),
  );

  routes.post('/:id', requireVerifier, validateJson(reviewDecisionSchema), async (c) => {
    const review = await runReviewChange(services, c.var.session.userId, (context) =>
      decideReview(context, getIdParam(c, 'review'), c.req.valid('json').decision),
    );
    return c.json(review);
  });

  return routes;
}

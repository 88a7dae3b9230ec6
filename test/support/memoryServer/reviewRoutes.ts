import { canReviewOrder, newReviewSchema } from '../../../domain/reviews';
import { Refusal } from '../../../server/errors';
import { createPage, getRecord, insertRecord, type Records, type Routes } from './records';

export function createReviewRoutes({ reviews, orders }: Records): Routes {
  return {
    'POST /reviews': ({ user, body }) => {
      const content = newReviewSchema.parse(body);
      const order = getRecord(
        orders.filter(({ customerId }) => customerId === user.id),
        content.orderId,
      );
      if (!canReviewOrder(order) || order.reviewId) {
        throw new Refusal(409, 'not_reviewable', 'This order can’t be reviewed.');
      }
      const review = insertRecord(reviews, {
        ...content,
        shopId: order.shopId,
        shopName: order.shopName,
        category: order.category,
        authorName: user.displayName,
        editedAt: null,
        reply: null,
        hidden: false,
        reported: false,
        customerId: user.id,
      });
      order.reviewId = review.id;
      return review;
    },
    'GET /shops/:id/reviews': ({ id, query }) =>
      createPage(reviews.filter(({ shopId }) => shopId === id).reverse(), query),
    'POST /reviews/:id/report': ({ id }) => {
      const report = { reported: true, reportedAt: new Date().toISOString() };
      Object.assign(getRecord(reviews, id), report);
    },
    'GET /verifier/reviews': ({ query }) =>
      createPage(
        reviews.filter(({ reported }) => reported),
        query,
      ),
  };
}

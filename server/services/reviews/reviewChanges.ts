import {
  canReviewOrder,
  type ModeratedReview,
  type NewReview,
  type OwnReview,
  type Review,
  type ReviewContent,
  type ReviewDecision,
} from '../../../domain/reviews';
import type { Shop } from '../../../domain/shops';
import type { Queryable } from '../../db/database';
import { getOrder } from '../../db/orders';
import {
  findReviewShopId,
  getModeratedReview,
  getOwnReview,
  getReview,
  insertReview,
  lockOrderReview,
  lockReview,
  updateReview,
  type ReviewRecord,
} from '../../db/reviews';
import { lockShop } from '../../db/shops';
import { recordReviewChange } from '../../db/shopScores';
import { lockUser } from '../../db/users';
import { createNotFoundRefusal, Refusal } from '../../errors';
import type { Services } from '../services';
import { notifyAuthorOfReply, notifyShopOfReview } from './reviewNotifications';

/** Locks are always taken in this order: user, shop, review. */
interface ReviewChangeContext {
  tx: Queryable;
  /** Locked by `tx`, so that no notification can name a user whose deletion has committed. */
  userId: string;
  now: Date;
}

export function runReviewChange<Result>(
  { db, getNow }: Pick<Services, 'db' | 'getNow'>,
  userId: string,
  applyChange: (context: ReviewChangeContext) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (tx) => {
    await lockUser(tx, userId);
    return applyChange({ tx, userId, now: getNow() });
  });
}

async function lockShopAndReview(
  { tx, now }: ReviewChangeContext,
  reviewId: string,
): Promise<{ shop: Shop; review: ReviewRecord }> {
  const shopId = await findReviewShopId(tx, reviewId);
  const shop = shopId ? await lockShop(tx, shopId, now) : undefined;
  const review = shop && (await lockReview(tx, reviewId));
  if (!shop || !review) throw createNotFoundRefusal('review');
  return { shop, review };
}

async function lockOwnReview(
  context: ReviewChangeContext,
  reviewId: string,
): Promise<ReviewRecord> {
  const { review } = await lockShopAndReview(context, reviewId);
  if (review.customerId !== context.userId) throw createNotFoundRefusal('review');
  return review;
}

async function updateReviewAndScores(
  { tx, now }: ReviewChangeContext,
  before: ReviewRecord,
  changes: Partial<ReviewRecord>,
): Promise<ReviewRecord> {
  const after = await updateReview(tx, { ...before, ...changes });
  await recordReviewChange(tx, { before, after }, now);
  return after;
}

export async function createReview(
  context: ReviewChangeContext,
  { orderId, ...content }: NewReview,
): Promise<OwnReview> {
  const { tx, userId, now } = context;
  const order = await getOrder(tx, orderId, now);
  if (order.customerId !== userId) throw createNotFoundRefusal('order');
  if (!canReviewOrder(order)) {
    throw new Refusal(409, 'not_delivered', 'You can review an order once it is delivered.');
  }
  await lockShop(tx, order.shopId, now);

  let review = await lockOrderReview(tx, orderId);
  if (!review) {
    review = await insertReview(tx, order, content, now);
    await recordReviewChange(tx, { before: undefined, after: review }, now);
  } else if (review.deletedAt) {
    const changes = { ...content, editedAt: now.toISOString(), deletedAt: null };
    review = await updateReviewAndScores(context, review, changes);
  } else {
    throw new Refusal(409, 'already_reviewed', 'You have already reviewed this order.');
  }
  if (review.isVisible) await notifyShopOfReview(tx, order, review.stars, now);
  return getOwnReview(tx, userId, review.id);
}

export async function editReview(
  context: ReviewChangeContext,
  reviewId: string,
  content: ReviewContent,
): Promise<OwnReview> {
  const { tx, userId, now } = context;
  const review = await lockOwnReview(context, reviewId);
  if (content.stars !== review.stars || content.text !== review.text) {
    await updateReviewAndScores(context, review, { ...content, editedAt: now.toISOString() });
  }
  return getOwnReview(tx, userId, reviewId);
}

export async function deleteReview(context: ReviewChangeContext, reviewId: string): Promise<void> {
  const review = await lockOwnReview(context, reviewId);
  const deletedAt = context.now.toISOString();
  await updateReviewAndScores(context, review, { text: null, deletedAt });
}

/** Only the first reply notifies the author. */
export async function saveReply(
  context: ReviewChangeContext,
  reviewId: string,
  reply: string,
): Promise<Review> {
  const { tx, userId, now } = context;
  const { shop, review } = await lockShopAndReview(context, reviewId);
  if (shop.ownerId !== userId || !review.isVisible) throw createNotFoundRefusal('review');
  await updateReview(tx, { ...review, reply });
  if (review.reply === null) {
    await notifyAuthorOfReply(tx, { shop, authorId: review.customerId, reply }, now);
  }
  return getReview(tx, reviewId);
}

/** Either decision closes the report. Dismissing never reverses another verifier's hiding. */
export async function decideReview(
  context: ReviewChangeContext,
  reviewId: string,
  decision: ReviewDecision,
): Promise<ModeratedReview> {
  const { review } = await lockShopAndReview(context, reviewId);
  const hidden = review.hidden || decision === 'hide';
  await updateReviewAndScores(context, review, { hidden, reportedAt: null });
  return getModeratedReview(context.tx, reviewId);
}

import { z } from 'zod';
import { LIMITS } from './limits';
import type { OrderStatus } from './orderMoves';
import type { Category, Stars } from './shops';
import { createTextSchema } from './text';
import { idSchema, pageQuerySchema } from './wire';

export const STAR_VALUES: readonly Stars[] = [1, 2, 3, 4, 5];
const REVIEW_MIN_LENGTH = 10;

/** What anyone may read. It identifies neither the customer nor the order. */
export interface Review {
  id: string;
  shopId: string;
  authorName: string;
  /** The category of the reviewed order. */
  category: Category;
  stars: Stars;
  text: string;
  createdAt: string;
  editedAt: string | null;
  /** Written by the shop's owner. The screens call it the answer. */
  reply: string | null;
}

/** The author's view, available while the review is hidden too. */
export interface OwnReview extends Review {
  customerId: string;
  orderId: string;
  hidden: boolean;
  reported: boolean;
}

/** The verifier's view. */
export interface ModeratedReview extends Review {
  shopName: string;
  hidden: boolean;
  reported: boolean;
  reportedAt: string | null;
}

const starsSchema = z.literal(STAR_VALUES, 'Choose from 1 to 5 stars.');

export const reviewContentSchema = z.object({
  stars: starsSchema,
  text: createTextSchema('Your review', {
    minLength: REVIEW_MIN_LENGTH,
    maxLength: LIMITS.reviewTextLength,
  }),
});
export type ReviewContent = z.output<typeof reviewContentSchema>;

export const newReviewSchema = reviewContentSchema.extend({ orderId: idSchema });
export type NewReview = z.output<typeof newReviewSchema>;

export const replySchema = z.object({
  text: createTextSchema('Your answer', { minLength: 1, maxLength: LIMITS.reviewTextLength }),
});

export const reviewDecisionSchema = z.object({
  decision: z.enum(['hide', 'dismiss'], 'Choose hide or dismiss.'),
});
export type ReviewDecision = z.output<typeof reviewDecisionSchema>['decision'];

export const reviewsQuerySchema = pageQuerySchema.extend({
  stars: z.coerce.number<Stars>('stars must be a number.').pipe(starsSchema).optional(),
});
export type ReviewsQuery = z.input<typeof reviewsQuerySchema>;

export function canReviewOrder(order: { status: OrderStatus }): boolean {
  return order.status === 'delivered';
}

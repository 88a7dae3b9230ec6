import { advanceOrder, createOrder, createVerifier } from './factories';
import { getBody } from './httpClient';

export const REVIEW_TEXT = 'Ready early, and it fitted at the first try.';

/** An order that is Ready. Skips the stages before it, so the order has no history of them. */
export async function createReadyOrder(server, parties, booking = {}) {
  const order = await createOrder(parties, booking);
  await server.db.query(`UPDATE orders SET status = 'ready', quote_pkr = 2500 WHERE id = $1`, [
    order.id,
  ]);
  return { ...order, status: 'ready' };
}

export async function createDeliveredOrder(server, parties, booking = {}) {
  return advanceOrder(parties, await createReadyOrder(server, parties, booking), 'delivered');
}

export function postReview(customer, order, content = {}) {
  return customer.post('/reviews', { orderId: order.id, stars: 5, text: REVIEW_TEXT, ...content });
}

/** Delivers a new order and reviews it. `content` holds `stars` and `text`. */
export async function createReview(server, parties, content = {}) {
  const order = await createDeliveredOrder(server, parties);
  return getBody(postReview(parties.customer, order, content));
}

/** One delivered order and one review for each of `starValues`, oldest first. */
export async function createReviews(server, parties, starValues) {
  const reviews = [];
  for (const stars of starValues) reviews.push(await createReview(server, parties, { stars }));
  return reviews;
}

export async function decideOnReview(server, reviewId, decision) {
  const verifier = await createVerifier(server);
  return getBody(verifier.post(`/verifier/reviews/${reviewId}`, { decision }));
}

export function getOwnShop({ owner }) {
  return getBody(owner.get('/shops/mine'));
}

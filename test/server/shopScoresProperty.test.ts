import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '../../domain/dates';
import { recountShopScores, refreshTrendingWindow } from '../../server/db/shopScores';
import { advanceOrder, createParties, createVerifier } from '../support/factories';
import { getBody } from '../support/httpClient';
import { createReadyOrder, postReview } from '../support/reviewFactories';
import { setUpTestServer } from '../support/setUpTestServer';

// The clock stands still between jumps, so that events land exactly on the window's edge.
let nowMs = Date.now();
const getNow = () => new Date(nowMs);
const server = setUpTestServer({ getNow });

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const hasReview = (order) => order.review !== undefined && !order.review.isDeleted;

/** Works from the test's own record of events, and shares no code with the server. */
function recountFigures({ orders, scoredAtMs }) {
  const isRecent = ({ timeMs }) => scoredAtMs - timeMs < 30 * DAY_MS;
  const reviews = orders
    .filter(hasReview)
    .map(({ review }) => review)
    .filter(({ isHidden }) => !isHidden);
  const count = reviews.length;
  const starSum = sumValues(reviews.map(({ stars }) => stars));
  const deliveryCount = orders.filter(isRecent).length;
  const dueOrders = orders.filter(({ daysLate }) => daysLate !== null);
  const onTimeOrders = dueOrders.filter(({ daysLate }) => daysLate <= 0);
  return {
    star_counts: [1, 2, 3, 4, 5].map(
      (value) => reviews.filter(({ stars }) => stars === value).length,
    ),
    rating_count: count,
    rating_avg: count && Math.floor((20 * starSum + count) / (2 * count)) / 10,
    rating_score: count && (starSum + 20) / (count + 5),
    trending_score:
      sumValues(reviews.filter(isRecent).map(({ stars }) => stars - 3)) + deliveryCount / 2,
    recent_delivery_count: deliveryCount,
    on_time_rate: dueOrders.length < 5 ? null : onTimeOrders.length / dueOrders.length,
  };
}

async function createShopModel() {
  const parties = { ...(await createParties(server)), verifier: await createVerifier(server) };
  return { parties, orders: [], scoredAtMs: nowMs };
}

async function deliverOrder(shop, daysLate) {
  const order = await createReadyOrder(server, shop.parties);
  await server.db.query(
    `UPDATE orders SET ready_date = current_date, accepted_due_date = current_date - $2::integer
     WHERE id = $1`,
    [order.id, daysLate],
  );
  await advanceOrder(shop.parties, order, 'delivered');
  shop.orders.push({ id: order.id, timeMs: nowMs, daysLate });
}

const REVIEW_COMMANDS = {
  async write({ customer }, order, stars) {
    const { id } = await getBody(postReview(customer, order, { stars }));
    order.review = { timeMs: nowMs, ...order.review, id, stars, isDeleted: false };
  },
  async edit({ customer }, { review }, stars) {
    await getBody(customer.patch(`/reviews/${review.id}`, { stars, text: randomUUID() }));
    review.stars = stars;
  },
  async delete({ customer }, { review }) {
    await getBody(customer.delete(`/reviews/${review.id}`));
    review.isDeleted = true;
  },
  async hide({ verifier }, { review }) {
    await getBody(verifier.post(`/verifier/reviews/${review.id}`, { decision: 'hide' }));
    review.isHidden = true;
  },
};
const JOBS = { refresh: refreshTrendingWindow, recount: recountShopScores };

/** Returns the shops whose figures must now be up to date. */
async function runStep(shops, { command, shopIndex, orderIndex, stars, daysLate }) {
  const shop = shops[shopIndex];
  if (command in JOBS) {
    await JOBS[command](server.db, getNow());
    return shops;
  }
  const eligibleOrders = shop.orders.filter((order) => hasReview(order) === (command !== 'write'));
  if (command === 'deliver' || eligibleOrders.length === 0) {
    await deliverOrder(shop, daysLate);
  } else {
    const order = eligibleOrders[orderIndex % eligibleOrders.length];
    await REVIEW_COMMANDS[command](shop.parties, order, stars);
  }
  return [shop];
}

const COMMAND_WEIGHTS = {
  deliver: 3,
  write: 6,
  edit: 3,
  delete: 2,
  hide: 1,
  refresh: 3,
  recount: 1,
};
const stepArbitrary = fc.record({
  command: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([command, weight]) => ({
      arbitrary: fc.constant(command),
      weight,
    })),
  ),
  clockJumpMs: fc.constantFrom(
    0,
    1,
    -1,
    ...[0, 0, 5, 10, 15, 30, -10, -45].map((days) => days * DAY_MS),
  ),
  shopIndex: fc.nat(1),
  orderIndex: fc.nat(20),
  stars: fc.integer({ min: 1, max: 5 }),
  daysLate: fc.constantFrom(null, -1, 0, 1),
});

it('stores figures equal to an independent recount after any sequence of events', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
      nowMs = Date.now();
      const shops = [await createShopModel(), await createShopModel()];
      // Keeps the sessions from expiring across clock jumps.
      await server.db.query(`UPDATE sessions SET last_used_at = '2999-01-01'`);

      for (const step of steps) {
        nowMs += step.clockJumpMs;
        for (const shop of await runStep(shops, step)) shop.scoredAtMs = nowMs;
        for (const shop of shops) {
          const rows = await server.db.query('SELECT * FROM shops WHERE id = $1', [
            shop.parties.owner.shop.id,
          ]);
          expect(rows).toMatchObject([recountFigures(shop)]);
        }
      }
    }),
    // Shrinking would replay hundreds of sequences and time out before it reported the failure.
    { numRuns: 12, endOnFailure: true },
  );
}, 120_000);

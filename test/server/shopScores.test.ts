import { beforeEach, describe, expect, it } from 'vitest';
import { seedReviews } from '../../bench/reviews/seedReviews';
import { seedShops } from '../../bench/support/seedShops';
import { DAY_MS } from '../../domain/dates';
import {
  recountShopScores,
  refreshTrendingWindow,
  SHOPS_PER_BATCH,
} from '../../server/db/shopScores';
import { runScheduledJobs } from '../../server/services/scheduledJobs';
import {
  advanceOrder,
  createCustomer,
  createOrder,
  createParties,
  LAHORE,
} from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import {
  createDeliveredOrder,
  createReadyOrder,
  createReviews,
  decideOnReview,
  getOwnShop,
  postReview,
  REVIEW_TEXT,
} from '../support/reviewFactories';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let parties;

beforeEach(async () => {
  await server.db.query('TRUNCATE shops CASCADE');
  parties = await createParties(server);
});

async function listTrendingShops() {
  const cell = parties.owner.shop.geohash.slice(0, 5);
  return getAllItems(await createCustomer(server), `/shops?cells=${cell}&sort=trending`);
}

describe('a shop’s rating', () => {
  it('leaves out a hidden review, which takes the shop out of Trending', async () => {
    const reviews = await createReviews(server, parties, [5, 5, 1]);
    expect(await listTrendingShops()).toHaveLength(1);
    await decideOnReview(server, reviews[2].id, 'hide');
    expect(await getOwnShop(parties)).toMatchObject({ ratingAvg: 5, ratingCount: 2 });
    expect(await listTrendingShops()).toEqual([]);
  });

  it('counts twenty simultaneous reviews as twenty', async () => {
    const authors = await Promise.all(
      Array.from({ length: 20 }, async () => {
        const customer = await createCustomer(server);
        return { customer, order: await createDeliveredOrder(server, { ...parties, customer }) };
      }),
    );
    await Promise.all(authors.map(({ customer, order }) => getBody(postReview(customer, order))));
    expect(await getOwnShop(parties)).toMatchObject({
      ratingCount: 20,
      recentDeliveryCount: 20,
      trendingScore: 50,
    });
  });

  it('is 4.4 on the profile, the card and the dashboard for 87 stars from 20 reviews', async () => {
    await createReviews(server, parties, [...Array(13).fill(4), ...Array(7).fill(5)]);
    const views = [
      await getBody(parties.customer.get(`/shops/${parties.owner.shop.id}`)),
      ...(await listTrendingShops()),
      await getBody(parties.owner.get('/shops/mine/dashboard')),
    ];
    expect(views.map(({ ratingAvg }) => ratingAvg)).toEqual([4.4, 4.4, 4.4]);
  });
});

describe('the on-time rate', () => {
  it('compares the shop’s Ready date with the due date that was accepted', async () => {
    server.clock.setTime('2026-03-01T09:00Z');
    parties = await createParties(server);
    const createFitting = () =>
      createOrder(parties, { status: 'fitting', quote: { dueDate: '2026-03-04' } });
    const [postponed, ...punctual] = await Promise.all(Array.from({ length: 5 }, createFitting));
    const change = { version: postponed.version, dueDate: '2026-03-20', note: 'The lace is late.' };
    const late = await getBody(parties.owner.patch(`/orders/${postponed.id}`, change));

    server.clock.setTime('2026-03-04T23:30+05:00');
    const ready = await Promise.all(punctual.map((order) => advanceOrder(parties, order, 'ready')));
    server.clock.setTime('2026-03-05T00:30+05:00');
    await Promise.all([late, ...ready].map((order) => advanceOrder(parties, order, 'delivered')));

    expect((await getOwnShop(parties)).onTimeRate).toBe(0.8);
  });
});

describe('the trending window job', () => {
  it('takes a shop out of Trending after 31 days with no event', async () => {
    await createReviews(server, parties, [5, 5, 5]);
    server.clock.advanceBy(29 * DAY_MS);
    await runScheduledJobs(server.services);
    expect(await listTrendingShops()).toHaveLength(1);

    server.clock.advanceBy(2 * DAY_MS);
    await runScheduledJobs(server.services);
    expect(await listTrendingShops()).toEqual([]);
  });

  it('does not rewrite a shop in which no event has expired', async () => {
    await createReviews(server, parties, [5]);
    const getRowVersions = () => server.db.query('SELECT xmin FROM shops');
    const expectedVersions = await getRowVersions();
    await refreshTrendingWindow(server.db, new Date(Date.now() + DAY_MS));
    expect(await getRowVersions()).toEqual(expectedVersions);
  });

  it('stays exact when two jobs race an edit, a deletion and a delivery', async () => {
    server.clock.advanceBy(-31 * DAY_MS);
    const [edited, deleted] = await createReviews(server, parties, [5, 5, 4]);
    const order = await createReadyOrder(server, parties);
    server.clock.reset();

    await Promise.all([
      getBody(parties.customer.patch(`/reviews/${edited.id}`, { stars: 1, text: REVIEW_TEXT })),
      getBody(parties.customer.delete(`/reviews/${deleted.id}`)),
      advanceOrder(parties, order, 'delivered'),
      refreshTrendingWindow(server.db, new Date()),
      refreshTrendingWindow(server.db, new Date()),
    ]);

    expect(await getOwnShop(parties)).toMatchObject({
      ratingAvg: 2.5,
      ratingCount: 2,
      trendingScore: 0.5,
    });
  });

  it('expires each event once when two jobs run over several batches', async () => {
    const shopCount = 2 * SHOPS_PER_BATCH + 1;
    const shops = await seedShops(server.db, Array(shopCount).fill(LAHORE));
    await seedReviews(
      server.db,
      shops.map(({ id }) => id),
      { orderCount: 2, spanDays: 20 },
    );
    await recountShopScores(server.db, new Date());

    const afterFirstExpiry = new Date(Date.now() + 15 * DAY_MS);
    await Promise.all([1, 2].map(() => refreshTrendingWindow(server.db, afterFirstExpiry)));

    const sql = 'SELECT count(*) FROM shops WHERE rating_count = 2 AND recent_delivery_count = 1';
    expect(await server.db.query(sql)).toEqual([{ count: shopCount }]);
  });
});

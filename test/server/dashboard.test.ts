import { expect, it } from 'vitest';
import {
  createAccount,
  createOrder,
  createParties,
  createShopOwner,
  decideOnShop,
} from '../support/factories';
import { getBody } from '../support/httpClient';
import { createReviews, decideOnReview } from '../support/reviewFactories';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
const DASHBOARD_PATH = '/shops/mine/dashboard';

it('counts only the shop’s own active orders by stage', async () => {
  const parties = await createParties(server);
  for (const status of ['requested', 'requested', 'cutting', 'cancelled', 'delivered']) {
    await createOrder(parties, { status });
  }
  await createOrder(await createParties(server));
  const { ordersByStage } = await getBody(parties.owner.get(DASHBOARD_PATH));
  expect(ordersByStage).toEqual({ requested: 2, cutting: 1 });
});

it('gives the rating and the three latest visible reviews', async () => {
  const parties = await createParties(server);
  const reviews = await createReviews(server, parties, [2, 3, 4, 5, 1]);
  await decideOnReview(server, reviews[4].id, 'hide');
  expect(await getBody(parties.owner.get(DASHBOARD_PATH))).toMatchObject({
    ratingAvg: 3.5,
    ratingCount: 4,
    latestReviews: [{ stars: 5 }, { stars: 4 }, { stars: 3 }],
  });
});

it('gives the verification status with its reason', async () => {
  const owner = await createShopOwner(server, { verification: 'pending' });
  await decideOnShop(server, owner.shop.id, 'reject', 'The pin is in a park.');
  expect(await getBody(owner.get(DASHBOARD_PATH))).toMatchObject({
    verification: 'rejected',
    rejectReason: 'The pin is in a park.',
  });
});

it.each([
  ['shop', 404],
  ['customer', 403],
])('answers a %s account that has no shop with %i', async (role, expectedStatus) => {
  const account = await createAccount(server, role);
  expect((await account.get(DASHBOARD_PATH)).status).toBe(expectedStatus);
});

import { describe, expect, test } from 'vitest';
import { encodeGeohash } from '../../domain/geo';
import { findOrCreateUser, updateUser } from '../../server/db/users';
import { createHttp } from '../../src/services/api/http';
import {
  createClient,
  createOrder,
  createPendingShop,
  createReview,
  createVerifiedShop,
  signUp,
} from '../support/apiFactories';
import { createMemoryServer } from '../support/memoryServer/memoryServer';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const BACKENDS = {
  real: {
    createHttp: (options) => createHttp({ ...options, apiUrl: server.url }),
    getLatestCode: (recipient) => server.senders.getLatestCode(recipient),
    async addVerifier(email) {
      const user = await findOrCreateUser(server.db, { email }, new Date());
      await updateUser(server.db, { ...user, role: 'verifier', displayName: 'Farah' });
    },
  },
  'in-memory': createMemoryServer(),
};

async function signUpParties(backend, profile = {}) {
  return {
    customer: await signUp(backend, 'customer'),
    owner: await createVerifiedShop(backend, profile),
  };
}

async function listShopNames({ api }, position, sort?) {
  const page = await api.search.listShops({ cells: [encodeGeohash(position, 5)], sort });
  return page.items.map(({ name }) => name);
}

describe.each(Object.entries(BACKENDS))('the %s server', (_name, backend) => {
  test('accepts a sign-in code once', async () => {
    const { api } = createClient(backend);
    await api.auth.requestCode({ phone: '0300-1234567' });
    const verification = { phone: '+923001234567', code: backend.getLatestCode('+923001234567') };
    expect((await api.auth.verifyCode(verification)).user.role).toBeNull();
    await expect(api.auth.verifyCode(verification)).rejects.toMatchObject({ status: 400 });
  });

  test('refuses a token after sign-out', async () => {
    const { api } = await signUp(backend, 'customer');
    await api.auth.signOut();
    await expect(api.users.getCurrentUser()).rejects.toMatchObject({ status: 401 });
  });

  test('names the invalid field', async () => {
    const { api } = await signUp(backend, 'customer');
    await expect(
      api.measurements.createProfile({ label: 'Me', unit: 'cm', waist: 500 }),
    ).rejects.toMatchObject({
      status: 400,
      fields: { waist: 'Enter a value between 1 and 300 cm.' },
    });
  });

  test('lists only the verified shops of the given cells', async () => {
    const karachi = { lat: 24.8608, lng: 67.0104 };
    const { customer } = await signUpParties(backend, { name: 'Elsewhere' });
    await createVerifiedShop(backend, { ...karachi, name: 'Verified' });
    await createPendingShop(backend, { ...karachi, name: 'Pending' });
    expect(await listShopNames(customer, karachi)).toEqual(['Verified']);
  });

  test('returns the first order for a repeated booking', async () => {
    const parties = await signUpParties(backend);
    const first = await createOrder(parties, 'requested', { clientId: 'booking-1' });
    expect(await createOrder(parties, 'requested', { clientId: 'booking-1' })).toEqual(first);
  });

  test('appends each move to the history', async () => {
    const { history } = await createOrder(await signUpParties(backend), 'accepted');
    expect(history).toMatchObject([
      { status: 'requested' },
      { status: 'quoted', quotePkr: 14_500 },
      { status: 'accepted' },
    ]);
  });

  test.each([
    { code: 'move_not_allowed', status: 'ready', versionOffset: 0 },
    { code: 'stale_version', status: 'stitching', versionOffset: -1 },
  ])('refuses a move with $code', async ({ code, status, versionOffset }) => {
    const parties = await signUpParties(backend);
    const { id, version } = await createOrder(parties, 'cutting');
    const move = parties.owner.api.orders.changeStatus(id, {
      status,
      version: version + versionOffset,
    });
    await expect(move).rejects.toMatchObject({ status: 409, code });
  });

  test('lists a delivered order as past', async () => {
    const parties = await signUpParties(backend);
    await createOrder(parties);
    const { id } = await createOrder(parties, 'delivered');
    const page = await parties.owner.api.orders.listOrders({ group: 'past' });
    expect(page).toMatchObject({ items: [{ id }], nextCursor: null });
  });

  test('refuses a review before delivery', async () => {
    const parties = await signUpParties(backend);
    const order = await createOrder(parties, 'ready');
    const review = { orderId: order.id, stars: 4, text: 'Neat stitching.' } as const;
    await expect(parties.customer.api.reviews.createReview(review)).rejects.toMatchObject({
      status: 409,
    });
  });

  test('recomputes the rating and the trending score', async () => {
    const parties = await signUpParties(backend);
    for (const stars of [5, 4]) await createReview(parties, stars);
    expect(await parties.customer.api.shops.getShop(parties.owner.shop.id)).toMatchObject({
      ratingAvg: 4.5,
      ratingCount: 2,
      trendingScore: 4,
    });
  });

  test('counts a shop as trending from its third review', async () => {
    const quetta = { lat: 30.1841, lng: 67.0014 };
    const parties = await signUpParties(backend, quetta);
    for (const stars of [5, 5]) await createReview(parties, stars);
    expect(await listShopNames(parties.customer, quetta, 'trending')).toEqual([]);
    await createReview(parties, 3);
    expect(await listShopNames(parties.customer, quetta, 'trending')).toEqual(['Zardozi House']);
  });

  test('pages reviews newest first', async () => {
    const parties = await signUpParties(backend);
    for (const stars of [3, 4]) await createReview(parties, stars);
    const listPage = (cursor?) =>
      parties.customer.api.reviews.listShopReviews(parties.owner.shop.id, { limit: 1, cursor });
    const firstPage = await listPage();
    expect(firstPage.items).toMatchObject([{ stars: 4 }]);
    expect(await listPage(firstPage.nextCursor)).toMatchObject({
      items: [{ stars: 3 }],
      nextCursor: null,
    });
  });
});

test('the in-memory server sends every field that the real one does, with the same type', async () => {
  async function readFieldTypes(backend) {
    const parties = await signUpParties(backend);
    const records = {
      user: await parties.customer.api.users.getCurrentUser(),
      order: await createOrder(parties, 'quoted'),
      review: await createReview(parties, 5),
      dashboard: await parties.owner.api.shops.getDashboard(),
    };
    return JSON.parse(
      JSON.stringify(records, (_key, value) => (typeof value === 'object' ? value : typeof value)),
    );
  }
  expect(await readFieldTypes(BACKENDS['in-memory'])).toMatchObject(
    await readFieldTypes(BACKENDS.real),
  );
});

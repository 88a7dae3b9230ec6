import { describe, expect, test } from 'vitest';
import { createWeeklyHours } from '../../domain/hours';
import {
  buildShopProfile,
  createCustomer,
  createOrder,
  createParties,
  createShopOwner,
  createVerifier,
  decideOnShop,
  uploadImage,
} from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const saveProfile = (owner, overrides?) =>
  getBody(owner.put('/shops/mine', buildShopProfile(overrides)));
const viewAsCustomer = async ({ shop }) => (await createCustomer(server)).get(`/shops/${shop.id}`);
const createPendingOwner = () => createShopOwner(server, { verification: 'pending' });

describe('a new shop', () => {
  test('becomes visible when it is approved', async () => {
    const owner = await createPendingOwner();
    expect((await viewAsCustomer(owner)).status).toBe(404);
    await decideOnShop(server, owner.shop.id, 'approve');
    expect((await viewAsCustomer(owner)).body.verification).toBe('verified');
  });

  test.each([
    ['Lahore', { lat: 31.55, lng: 74.35 }, 300],
    ['Amritsar', { lat: 31.63, lng: 74.87 }, 330],
    ['Honolulu', { lat: 21.31, lng: -157.86 }, -600],
  ])('in %s gets the UTC offset of its pin', async (_city, position, expectedOffset) => {
    expect((await createShopOwner(server, position)).shop.utcOffsetMinutes).toBe(expectedOffset);
  });
});

describe('an edit to a verified shop', () => {
  test('is hidden from customers until it is approved', async () => {
    const owner = await createShopOwner(server);
    await saveProfile(owner, { name: 'Resham Studio' });
    expect(JSON.stringify(await getBody(viewAsCustomer(owner)))).not.toContain('Resham');
    await decideOnShop(server, owner.shop.id, 'approve');
    expect((await viewAsCustomer(owner)).body.name).toBe('Resham Studio');
  });

  test('leaves the shop verified, with the reason, when it is rejected', async () => {
    const owner = await createShopOwner(server);
    await saveProfile(owner, { name: 'Resham Studio' });
    expect(await decideOnShop(server, owner.shop.id, 'reject', 'Not your name')).toMatchObject({
      name: 'Neel Tailors',
      verification: 'verified',
      pendingChange: null,
      rejectReason: 'Not your name',
    });
  });

  test('applies hours, bookedUntil and removals without a review', async () => {
    const owner = await createPendingOwner();
    const photoUrls = [await uploadImage(owner), await uploadImage(owner)];
    await saveProfile(owner, { photoUrls, displayPhone: '0300-1234567' });
    await decideOnShop(server, owner.shop.id, 'approve');
    const edit = {
      hours: createWeeklyHours(null),
      bookedUntil: '2030-01-01',
      photoUrls: [photoUrls[1]],
      displayPhone: null,
    };
    expect(await saveProfile(owner, edit)).toMatchObject({ ...edit, pendingChange: null });
  });
});

test.each(['rejected', 'revoked'])('a %s shop resubmits by saving', async (verification) => {
  const owner = await createShopOwner(server, { verification });
  expect((await saveProfile(owner)).verification).toBe('pending');
});

test('a revoked shop stays visible only to its own customers', async () => {
  const { customer, owner } = await createParties(server);
  await createOrder({ customer, owner });
  await decideOnShop(server, owner.shop.id, 'revoke');
  expect((await customer.get(`/shops/${owner.shop.id}`)).status).toBe(200);
  expect((await viewAsCustomer(owner)).status).toBe(404);
});

describe('a verifier', () => {
  const postDecision = async ({ shop }, decision) =>
    (await createVerifier(server)).post(`/verifier/shops/${shop.id}`, {
      version: shop.version,
      ...decision,
    });

  test('sees new shops and pending changes in the order first submitted', async () => {
    const owners = [await createPendingOwner(), await createShopOwner(server)];
    await saveProfile(owners[1], { name: 'Changed' });
    await saveProfile(owners[0], { name: 'Saved again' });
    const queue = await getAllItems(await createVerifier(server), '/verifier/shops?limit=1');
    expect(queue.slice(-2).map(({ id }) => id)).toEqual(owners.map(({ shop }) => shop.id));
  });

  test('finds a verified shop by name', async () => {
    const { shop } = await createShopOwner(server, { name: 'Zardozi House' });
    const shops = await getAllItems(
      await createVerifier(server),
      '/verifier/shops?status=verified&q=ZARDOZI',
    );
    expect(shops).toMatchObject([{ id: shop.id }]);
  });

  test('cannot approve a version that they did not see', async () => {
    const owner = await createPendingOwner();
    await saveProfile(owner, { name: 'Changed meanwhile' });
    expect((await postDecision(owner, { decision: 'approve' })).body.code).toBe('stale_version');
  });

  test('must give a reason to reject', async () => {
    expect(
      (await postDecision(await createPendingOwner(), { decision: 'reject' })).body.fields,
    ).toHaveProperty('reason');
  });

  test('may revoke without a reason', async () => {
    const { body } = await postDecision(await createShopOwner(server), { decision: 'revoke' });
    expect(body.verification).toBe('revoked');
  });

  test('cannot revoke a shop that is not verified', async () => {
    expect(
      (await postDecision(await createPendingOwner(), { decision: 'revoke', reason: 'No' })).status,
    ).toBe(409);
  });

  test('is recorded with the decision, and the owner is notified', async () => {
    const owner = await createPendingOwner();
    await decideOnShop(server, owner.shop.id, 'reject', 'Add a photo');
    const decisions = await server.db.query(
      'SELECT decision, role FROM shop_decisions JOIN users ON id = verifier_id WHERE shop_id = $1',
      [owner.shop.id],
    );
    expect(decisions).toEqual([{ decision: 'reject', role: 'verifier' }]);
    expect(await getAllItems(owner, '/notifications')).toMatchObject([
      { kind: 'shop_decision', body: 'Add a photo' },
    ]);
  });
});

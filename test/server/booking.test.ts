import { describe, expect, test } from 'vitest';
import {
  buildBooking,
  createCustomer,
  createMeasurementProfile,
  createOrder,
  createParties,
  createShopOwner,
  uploadImage,
} from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

// East of UTC, parsing a DATE as local midnight would return the day before.
process.env.TZ = 'Asia/Karachi';

const server = setUpTestServer({ rates: { bookingsPerDay: 3 } });

async function bookNewShop(booking = {}, shop = {}) {
  const customer = await createCustomer(server);
  const owner = await createShopOwner(server, shop);
  return customer.post('/orders', buildBooking(owner.shop.id, booking));
}

test('a booking starts as Requested, with a number and one history entry', async () => {
  const { body: order } = await bookNewShop();
  expect(order).toMatchObject({
    status: 'requested',
    version: 1,
    number: expect.any(Number),
    history: [{ status: 'requested', byUserId: order.customerId }],
  });
});

describe('a repeated clientId', () => {
  test('makes one order and one notification from 20 simultaneous copies', async () => {
    const { customer, owner } = await createParties(server);
    const booking = buildBooking(owner.shop.id);
    const orders = await Promise.all(
      Array.from({ length: 20 }, () => getBody(customer.post('/orders', booking))),
    );
    expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
    expect(await getAllItems(owner, '/notifications')).toMatchObject([
      { kind: 'order_booked', orderId: orders[0].id },
    ]);
  });

  test('with other contents is a conflict that names the first order', async () => {
    const { customer, owner } = await createParties(server);
    const booking = buildBooking(owner.shop.id);
    const order = await getBody(customer.post('/orders', booking));
    const response = await customer.post('/orders', { ...booking, description: 'Changed' });
    expect(response).toMatchObject({
      status: 409,
      body: { code: 'booking_conflict', orderId: order.id },
    });
  });

  test('from another customer is a separate order', async () => {
    const first = await getBody(bookNewShop({ clientId: 'same' }));
    const second = await getBody(bookNewShop({ clientId: 'same' }));
    expect(second.id).not.toBe(first.id);
  });
});

describe('the wanted-by date', () => {
  test('comes back as it was sent', async () => {
    server.clock.setTime('2027-03-04T10:00Z');
    expect((await bookNewShop({ wantedBy: '2027-03-10' })).body.wantedBy).toBe('2027-03-10');
  });

  test.each([
    ['18:30', 201],
    ['19:30', 400],
  ])('of 4 March at %s UTC that day gets %d, by the shop’s date', async (time, expectedStatus) => {
    server.clock.setTime(`2027-03-04T${time}Z`);
    expect((await bookNewShop({ wantedBy: '2027-03-04' })).status).toBe(expectedStatus);
  });
});

test('the measurement snapshot outlives edits to the profile and its deletion', async () => {
  const { customer, owner } = await createParties(server);
  const profile = await createMeasurementProfile(customer, { waist: 30 });
  const order = await createOrder({ customer, owner }, { measurementProfileId: profile.id });
  await getBody(customer.put(`/measurements/${profile.id}`, { ...profile, waist: 34 }));
  await getBody(customer.delete(`/measurements/${profile.id}`));
  expect((await owner.get(`/orders/${order.id}`)).body.measurementSnapshot.waist).toBe(30);
});

describe('a booking is refused', () => {
  test.each(['pending', 'rejected', 'revoked'])('at a %s shop', async (verification) => {
    expect((await bookNewShop({}, { verification })).status).toBe(404);
  });

  test('for a category that the shop does not offer', async () => {
    const { body } = await bookNewShop(
      { category: 'kids_uniforms' },
      { categories: ['bridal_formal'] },
    );
    expect(body.fields).toHaveProperty('category');
  });

  test('with another person’s measurement profile', async () => {
    const profile = await createMeasurementProfile(await createCustomer(server));
    expect((await bookNewShop({ measurementProfileId: profile.id })).status).toBe(404);
  });

  test('with another person’s upload', async () => {
    const url = await uploadImage(await createCustomer(server));
    expect((await bookNewShop({ referencePhotoUrls: [url] })).body.code).toBe('upload_missing');
  });

  test('past the daily limit', async () => {
    const parties = await createParties(server);
    for (let count = 0; count < 3; count++) await createOrder(parties);
    await expect(createOrder(parties)).rejects.toThrow(/429.*3 bookings a day/);
  });
});

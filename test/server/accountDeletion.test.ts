import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { dumpDatabase } from '../support/databaseDump';
import {
  advanceOrder,
  buildBooking,
  createCustomer,
  createMeasurementProfile,
  createOrder,
  createParties,
  createShopOwner,
  uploadImage,
} from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { createReview, REVIEW_TEXT } from '../support/reviewFactories';
import { setUpTestServer } from '../support/setUpTestServer';
import { getThreadId, sendMessageAs } from '../support/testSocket';

const server = setUpTestServer();

async function findStoredValues(values) {
  const stored =
    `${await dumpDatabase(server.db)} ${await readdir(server.mediaDirectory)}`.toLowerCase();
  return values.filter((value) => stored.includes(value.toLowerCase()));
}

describe('after a customer deletes their account', () => {
  let parties, orders, personalData;

  beforeEach(async () => {
    const customer = await createCustomer(server, 'Mahnoor Qureshi');
    parties = { customer, owner: await createShopOwner(server) };
    const photoUrls = await Promise.all(Array.from({ length: 4 }, () => uploadImage(customer)));
    const profile = await createMeasurementProfile(customer, {
      waist: 31.0625,
      notes: 'Wide cuffs',
    });
    const booking = {
      measurementProfileId: profile.id,
      referencePhotoUrls: [photoUrls[0]],
      delivery: 'delivery',
      deliveryNote: 'House 12, Street 4',
    };
    orders = {};
    for (const status of ['requested', 'quoted', 'cutting', 'declined']) {
      orders[status] = await createOrder(parties, { ...booking, status });
    }
    await createReview(server, parties, { stars: 4 });
    await getBody(customer.patch('/users/me', { photoUrl: photoUrls[1], city: 'Sahiwal' }));
    await getBody(customer.put('/devices/mahnoors-phone', { platform: 'android' }));
    await sendMessageAs(server, customer, getThreadId(parties), 'Call me on 0300-7654321');
    await sendMessageAs(server, customer, getThreadId(parties), { imageUrl: photoUrls[2] });

    personalData = [
      'Mahnoor',
      customer.user.email,
      '31.0625',
      'Wide cuffs',
      'House 12',
      'Sahiwal',
      '0300-7654321',
      ...photoUrls.map((url) => basename(url)),
    ];
    expect(await findStoredValues(personalData)).toEqual(personalData);
    await getBody(customer.delete('/users/me'));
  });

  const endLastOrder = {
    delivered: () => advanceOrder(parties, orders.cutting, 'delivered'),
    cancelled: () =>
      getBody(
        parties.owner.post(`/orders/${orders.cutting.id}/status`, {
          status: 'cancelled',
          version: orders.cutting.version,
        }),
      ),
  };

  test.each(['delivered', 'cancelled'])(
    'none of their data remains once the last order is %s',
    async (status) => {
      await endLastOrder[status]();
      expect(await findStoredValues(personalData)).toEqual([]);
    },
  );

  test('orders that were not accepted are cancelled', async () => {
    for (const { id } of [orders.requested, orders.quoted]) {
      expect(await getBody(parties.owner.get(`/orders/${id}`))).toMatchObject({
        status: 'cancelled',
        customerName: 'Former customer',
      });
    }
  });

  test('an order in progress keeps what the shop needs to finish it', async () => {
    const order = await getBody(parties.owner.get(`/orders/${orders.cutting.id}`));
    expect(order.measurementSnapshot.waist).toBe(31.0625);
    expect((await parties.owner.get(order.referencePhotoUrls[0])).status).toBe(200);
  });

  test('the review stays, anonymised, and still counts', async () => {
    const shopPath = `/shops/${parties.owner.shop.id}`;
    expect(await getAllItems(parties.owner, `${shopPath}/reviews`)).toMatchObject([
      { authorName: 'Former customer', text: REVIEW_TEXT },
    ]);
    expect(await getBody(parties.owner.get(shopPath))).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
    });
  });
});

describe('a shop owner', () => {
  test('with an active order is told why they cannot delete their account', async () => {
    const parties = await createParties(server);
    await createOrder(parties);
    expect((await parties.owner.delete('/users/me')).body.message).toContain('1 active order');
  });

  test('who deletes their account shows as Former shop, with no profile left', async () => {
    const customer = await createCustomer(server);
    const owner = await createShopOwner(server, {
      name: 'Resham Studio',
      areaLabel: 'Lane 9, Ichhra',
      displayPhone: '0321 1112223',
    });
    await createOrder({ customer, owner }, { status: 'declined' });
    await getBody(owner.delete('/users/me'));
    expect(await getAllItems(customer, '/orders')).toMatchObject([{ shopName: 'Former shop' }]);
    expect(await findStoredValues(['Resham', 'Ichhra', '0321 1112223', owner.user.email])).toEqual(
      [],
    );
  });

  test('cannot both be deleted and receive a simultaneous booking', async () => {
    for (let round = 0; round < 10; round++) {
      const { customer, owner } = await createParties(server);
      const responses = await Promise.all([
        owner.delete('/users/me'),
        customer.post('/orders', buildBooking(owner.shop.id)),
      ]);
      expect([
        [204, 404],
        [409, 201],
      ]).toContainEqual(responses.map(({ status }) => status));
    }
  });
});

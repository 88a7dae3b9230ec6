import { beforeEach, describe, expect, test } from 'vitest';
import { ORDER_STATUSES } from '../../domain/orderMoves';
import { listExpectedMoves } from '../support/expectedOrderMoves';
import {
  createMeasurementProfile,
  createOrder,
  createParties,
  decideOnShop,
  uploadImage,
} from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let customer, owner;

beforeEach(async () => {
  server.clock.setTime('2027-03-04T10:00Z');
  ({ customer, owner } = await createParties(server));
});

const createOrderAt = (status, booking = {}) =>
  createOrder({ customer, owner }, { status, ...booking });
const postMove = (party, { id, version }, move) =>
  party.post(`/orders/${id}/status`, { version, ...move });
const patchOrder = (party, { id, version }, patch) =>
  party.patch(`/orders/${id}`, { version, ...patch });

test.each(['bridal_formal', 'alterations_repairs'])(
  'the server accepts exactly the expected moves for %s',
  async (category) => {
    const acceptedMoves = [];
    for (const status of ORDER_STATUSES) {
      let order = await createOrderAt(status, { category });
      for (const [actor, party] of Object.entries({ customer, shop: owner })) {
        for (const target of ORDER_STATUSES) {
          const response = await postMove(party, order, { status: target, quotePkr: 900 });
          expect([200, 403, 409]).toContain(response.status);
          if (response.status !== 200) continue;
          acceptedMoves.push(`${actor}: ${status} > ${target}`);
          order = await createOrderAt(status, { category });
        }
      }
    }
    expect(acceptedMoves.sort()).toEqual(listExpectedMoves(category));
  },
);

describe('a move', () => {
  test('wins once among 20 simultaneous moves', async () => {
    const order = await createOrderAt('quoted');
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        index % 2
          ? postMove(customer, order, { status: 'accepted' })
          : postMove(owner, order, { status: 'quoted', quotePkr: 3000 + index }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect((await customer.get(`/orders/${order.id}`)).body.history).toHaveLength(3);
  });

  test('records its note and photo in the history', async () => {
    const move = {
      status: 'fabric_selection',
      note: 'Received 4½ yards',
      photoUrl: await uploadImage(owner),
    };
    const order = await getBody(postMove(owner, await createOrderAt('accepted'), move));
    expect(order.history.at(-1)).toMatchObject({ ...move, byUserId: owner.id });
  });

  test('notifies only the other party', async () => {
    const { number } = await createOrderAt('accepted');
    const listTitles = async (party) =>
      (await getAllItems(party, '/notifications')).map(({ title }) => title);
    expect(await listTitles(customer)).toEqual([`Order #${number}: Quoted`]);
    expect(await listTitles(owner)).toEqual([
      `Order #${number}: Accepted`,
      `Order #${number}: Requested`,
    ]);
  });

  test('is rolled back when its notification cannot be stored', async () => {
    const order = await createOrderAt('accepted');
    await server.db.query(`ALTER TABLE notifications ADD CHECK (body NOT LIKE '%unstorable%')`);
    await postMove(owner, order, { status: 'fabric_selection', note: 'unstorable' });
    expect((await customer.get(`/orders/${order.id}`)).body).toEqual(order);
  });

  test('still works after the shop is revoked', async () => {
    const order = await createOrderAt('accepted');
    await decideOnShop(server, owner.shop.id, 'revoke');
    expect((await postMove(owner, order, { status: 'fabric_selection' })).status).toBe(200);
  });
});

describe('a quote', () => {
  test('cannot be accepted once it has been revised', async () => {
    const order = await createOrderAt('quoted');
    await getBody(postMove(owner, order, { status: 'quoted', quotePkr: 'Rs 4,000' }));
    expect((await postMove(customer, order, { status: 'accepted' })).body.code).toBe(
      'stale_version',
    );
  });

  test('cannot be altered by the customer who accepts it', async () => {
    const move = { status: 'accepted', quotePkr: 1, dueDate: '2027-03-05' };
    const order = await getBody(postMove(customer, await createOrderAt('quoted'), move));
    expect(order).toMatchObject({ quotePkr: 2500, dueDate: null });
  });

  test('takes wanted-by as its default due date', async () => {
    expect((await createOrderAt('quoted', { wantedBy: '2027-03-10' })).dueDate).toBe('2027-03-10');
  });

  test('cannot have a due date in the past', async () => {
    const move = { status: 'quoted', quotePkr: 900, dueDate: '2027-03-03' };
    expect(
      (await postMove(owner, await createOrderAt('requested'), move)).body.fields,
    ).toHaveProperty('dueDate');
  });
});

describe('moving the due date', () => {
  const change = { dueDate: '2027-03-20', note: 'The lace is late' };

  test('tells the customer the date and the reason', async () => {
    await getBody(patchOrder(owner, await createOrderAt('cutting'), change));
    const [notification] = await getAllItems(customer, '/notifications');
    expect(notification.body).toMatch(/20 March.*The lace is late/);
  });

  test('needs a reason', async () => {
    const { body } = await patchOrder(owner, await createOrderAt('accepted'), {
      ...change,
      note: ' ',
    });
    expect(body.fields).toHaveProperty('note');
  });

  test('is refused before acceptance', async () => {
    expect((await patchOrder(owner, await createOrderAt('quoted'), change)).status).toBe(409);
  });

  test('is refused to the customer', async () => {
    expect((await patchOrder(customer, await createOrderAt('accepted'), change)).status).toBe(403);
  });
});

describe('measurements', () => {
  let profileChoice;
  beforeEach(async () => {
    profileChoice = { measurementProfileId: (await createMeasurementProfile(customer)).id };
  });

  test('can be added once', async () => {
    const order = await getBody(
      patchOrder(customer, await createOrderAt('fabric_selection'), profileChoice),
    );
    expect(order.measurementSnapshot.chest).toBe(36);
    expect((await patchOrder(customer, order, profileChoice)).status).toBe(409);
  });

  test('cannot be added from Cutting on', async () => {
    expect((await patchOrder(customer, await createOrderAt('cutting'), profileChoice)).status).toBe(
      409,
    );
  });

  test.each(['cancelled', 'declined'])(
    'of a %s order are visible only to the customer',
    async (status) => {
      const { id } = await createOrderAt(status, profileChoice);
      expect((await owner.get(`/orders/${id}`)).body.measurementSnapshot).toBeNull();
      expect((await customer.get(`/orders/${id}`)).body.measurementSnapshot.chest).toBe(36);
    },
  );
});

import { beforeEach, expect, test } from 'vitest';
import { createOrder, createParties } from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let customer, owner, acceptedOrder;

beforeEach(async () => {
  ({ customer, owner } = await createParties(server));
  acceptedOrder = await createOrder({ customer, owner }, { status: 'accepted' });
  await createOrder({ customer, owner });
});

async function countUnreadAfterMarking(account, selection) {
  await getBody(account.post('/notifications/read', selection));
  return (await getBody(owner.get('/notifications'))).unreadCount;
}

test('the counts cover every page', async () => {
  expect(await getBody(owner.get('/notifications?limit=1'))).toMatchObject({
    unreadCount: 3,
    unreadOrderCount: 2,
  });
});

test('an orderId marks that order’s notifications read', async () => {
  expect(await countUnreadAfterMarking(owner, { orderId: acceptedOrder.id })).toBe(1);
});

test('ids mark only those notifications read', async () => {
  const [{ id }] = await getAllItems(owner, '/notifications?limit=1');
  expect(await countUnreadAfterMarking(owner, { ids: [id] })).toBe(2);
});

test('all marks every notification read', async () => {
  expect(await countUnreadAfterMarking(owner, { all: true })).toBe(0);
});

test('a user cannot mark another user’s notifications read', async () => {
  const ids = (await getAllItems(owner, '/notifications')).map(({ id }) => id);
  expect(await countUnreadAfterMarking(customer, { ids })).toBe(3);
});

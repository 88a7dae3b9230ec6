import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createCustomer, createOrder, createShopOwner } from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
const orders = {};
let owner, sana;

beforeAll(async () => {
  server.clock.setTime('2027-03-01T10:00Z');
  owner = await createShopOwner(server);
  sana = await createCustomer(server, 'Sana');
  const hamza = await createCustomer(server, 'Hamza 100%');
  const rows = [
    ['undated', sana, 'cutting'],
    ['later', sana, 'accepted', '2027-03-20'],
    ['soon', hamza, 'stitching', '2027-03-13'],
    ['ready', sana, 'ready', '2027-03-08'],
    ['overdue', sana, 'fitting', '2027-03-09'],
    ['first request', sana, 'requested'],
    ['second request', sana, 'requested'],
    ['declined', sana, 'declined'],
    ['delivered', sana, 'delivered', '2027-03-02'],
  ];
  for (const [description, customer, status, dueDate] of rows) {
    orders[description] = await createOrder(
      { customer, owner },
      { description, status, quote: { dueDate } },
    );
  }
});

beforeEach(() => void server.clock.setTime('2027-03-10T10:00Z'));

async function listDescriptions(party, query) {
  return (await getAllItems(party, `/orders?limit=2&${query}`)).map(
    ({ description }) => description,
  );
}

test('the workboard lists requests first, then orders by due date', async () => {
  expect(await listDescriptions(owner, 'group=active')).toEqual([
    'first request',
    'second request',
    'ready',
    'overdue',
    'soon',
    'later',
    'undated',
  ]);
});

test('a customer’s list has their own orders, last updated first', async () => {
  expect(await listDescriptions(sana, 'group=active')).toEqual([
    'second request',
    'first request',
    'overdue',
    'ready',
    'later',
    'undated',
  ]);
});

test('Past holds the ended orders', async () => {
  expect(await listDescriptions(owner, 'group=past')).toEqual(['delivered', 'declined']);
});

test.each([
  ['to_quote', ['first request', 'second request']],
  ['overdue', ['overdue']],
  ['due_soon', ['soon']],
  ['ready', ['ready']],
  ['cutting', ['undated']],
])('the %s filter lists %j', async (filter, expected) => {
  expect(await listDescriptions(owner, `group=active&filter=${filter}`)).toEqual(expected);
});

test('the counts match the filters', async () => {
  expect(await getBody(owner.get('/orders/counts'))).toEqual({
    active: 7,
    to_quote: 2,
    overdue: 1,
    due_soon: 1,
    ready: 1,
  });
});

test.each([
  [' HAMZA ', ['soon']],
  ['%', ['soon']],
  ['_', []],
])('a search for %j lists %j', async (text, expected) => {
  expect(await listDescriptions(owner, `q=${encodeURIComponent(text)}`)).toEqual(expected);
});

test('a search finds an order by its number', async () => {
  expect(await listDescriptions(owner, `q=%23${orders.later.number}`)).toEqual(['later']);
});

test('another shop sees none of the orders', async () => {
  expect(await listDescriptions(await createShopOwner(server), '')).toEqual([]);
});

import { DAY_MS } from '../../domain/dates';
import { createCustomer, createOrder, createShopOwner } from '../support/factories';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getShopDate } from './support/orders';

const ORDERS_BY_CUSTOMER = {
  Iqra: { status: 'cutting', quote: { dueDate: getShopDate(20) } },
  Mahnoor: { status: 'stitching', quote: { dueDate: getShopDate(2) } },
  Hamza: { status: 'fitting', quote: { dueDate: getShopDate(-2) } },
  Bilal: { status: 'ready' },
  Sana: { status: 'requested' },
  Zoya: { status: 'declined' },
};

async function createBusyShop(server) {
  // The orders are booked in the past, so that one can be overdue now.
  server.clock.advanceBy(-5 * DAY_MS);
  const owner = await createShopOwner(server);
  const orders = [];
  for (const [name, orderOptions] of Object.entries(ORDERS_BY_CUSTOMER)) {
    orders.push(
      await createOrder({ owner, customer: await createCustomer(server, name) }, orderOptions),
    );
  }
  server.clock.reset();
  return { owner, orders };
}

async function expectRows(page, customerNames) {
  await expect(page.getByRole('button', { name: /^#\d/ })).toHaveText(
    customerNames.map((name) => new RegExp(name)),
  );
}

test('the workboard lists requests first, then by due date, and each tile filters it', async ({
  server,
  openApp,
}) => {
  const { owner } = await createBusyShop(server);
  const page = await openApp({ account: owner, path: '/inbox' });

  await expect(page.getByRole('radio', { name: 'Active 5' })).toBeChecked();
  await expectRows(page, ['Sana', 'Hamza', 'Mahnoor', 'Iqra', 'Bilal']);

  const customerByTile = {
    'To quote': 'Sana',
    Overdue: 'Hamza',
    'Due soon': 'Mahnoor',
    Ready: 'Bilal',
  };
  for (const [tile, customerName] of Object.entries(customerByTile)) {
    await page.getByRole('checkbox', { name: `${tile}, 1` }).click();
    await expectRows(page, [customerName]);
  }
});

test('search finds an order by number or by customer, active or past', async ({
  server,
  openApp,
}) => {
  const { owner, orders } = await createBusyShop(server);
  const page = await openApp({ account: owner, path: '/inbox' });

  await page.getByRole('searchbox').fill(`#${orders[0].number}`);
  await expectRows(page, ['Iqra']);

  await page.getByRole('searchbox').fill(' zoy');
  await getButton(page, 'Search past orders').click();
  await expectRows(page, ['Zoya']);
});

test('a status in the route filters the workboard until it is cleared', async ({
  server,
  openApp,
}) => {
  const { owner } = await createBusyShop(server);
  const page = await openApp({ account: owner, path: '/inbox?filter=cutting' });
  await expectRows(page, ['Iqra']);

  await getButton(page, 'Show all').click();

  await expectRows(page, ['Sana', 'Hamza', 'Mahnoor', 'Iqra', 'Bilal']);
});

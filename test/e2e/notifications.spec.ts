import { advanceOrder, createOrder, createParties } from '../support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getTab } from './support/locators';

test('the toast of a notification opens its order', async ({ server, openApp }) => {
  const parties = await createParties(server);
  const order = await createOrder(parties);
  // The app requests its threads as soon as its socket is open.
  let socketOpened;
  const page = await openApp({
    account: parties.customer,
    path: '/account',
    preparePage: (newPage) => void (socketOpened = newPage.waitForRequest(/\/threads\?/)),
  });
  await socketOpened;

  await advanceOrder(parties, order, 'quoted');
  await page.getByRole('alert').getByText('Neel Tailors quoted Rs 2,500.').click();

  await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
});

test('a quote being typed survives opening another order from its toast', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  const order = await createOrder(parties);
  const page = await openApp({ account: parties.owner, path: `/orders/${order.id}` });
  const price = page.getByRole('textbox', { name: 'Price' });
  await getButton(page, 'Quote a price').click();
  await price.fill('2,500');

  await createOrder(parties);
  await page.getByRole('alert').getByText('Sana is asking for a quote.').click();
  await expect(price).toBeHidden();
  await getButton(page, 'Back').click();

  await expect(price).toHaveValue('2,500');
});

test('what came while offline is counted and listed on return, until it is marked read', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  const page = await openApp({ account: parties.owner, path: '/inbox' });
  await expect(getTab(page, 'Orders')).toBeVisible();

  page.goOffline();
  await createOrder(parties);
  await createOrder(parties);
  page.goOnline();

  await expect(getTab(page, 'Orders, 2 unread')).toBeVisible();
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  const unreadRows = page.getByRole('button', { name: /^Unread: Order/ });
  await expect(unreadRows).toHaveCount(2);
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(unreadRows).toHaveCount(0);
});

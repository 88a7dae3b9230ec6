import { createOrder, createParties } from '../support/factories';
import { expect, test } from './support/fixtures';
import { signInByEmail } from './support/signIn';

test('a link opened while signed out is followed after sign-in', async ({ server, openApp }) => {
  const parties = await createParties(server);
  const order = await createOrder(parties);
  const page = await openApp({ path: `/orders/${order.id}` });
  await signInByEmail(page, server, parties.customer.user.email);
  await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
});

test('Back from a linked shop leads to the tabs', async ({ server, openApp }) => {
  const { customer, owner } = await createParties(server);
  const page = await openApp({ account: customer, path: `/shops/${owner.shop.id}` });
  await expect(page.getByRole('button', { name: 'Book order' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Discover');
});

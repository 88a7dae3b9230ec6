import { createOrder, createParties, createShopOwner, decideOnShop } from '../support/factories';
import { createReview } from '../support/reviewFactories';
import { expect, test } from './support/fixtures';

test('a stage bar opens the inbox at that stage', async ({ server, openApp }) => {
  const parties = await createParties(server);
  await createOrder(parties, { description: 'Lawn suit' });
  await createOrder(parties, { description: 'Cream sherwani', status: 'cutting' });
  const page = await openApp({ account: parties.owner, path: '/dashboard' });

  await page.getByRole('button', { name: 'Cutting, 1 order' }).click();

  await expect(page.getByText('Cream sherwani')).toBeVisible();
  await expect(page.getByText('Lawn suit')).toHaveCount(0);
});

test('a new review appears without a reload, and the owner answers it', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  const page = await openApp({ account: parties.owner, path: '/dashboard' });
  await expect(page.getByText('No reviews yet')).toBeVisible();

  await createReview(server, parties);
  await page.getByRole('button', { name: 'Answer' }).click();
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Thank you, Sana.');
  await page.getByRole('button', { name: 'Post answer' }).click();

  await expect(page.getByRole('article')).toContainText('Thank you, Sana.');
});

test('a rejected shop sees the reason and the way to resubmit', async ({ server, openApp }) => {
  const owner = await createShopOwner(server, { verification: 'pending' });
  await decideOnShop(server, owner.shop.id, 'reject', 'The pin is in a park.');
  const page = await openApp({ account: owner, path: '/dashboard' });

  await expect(page.getByText('The pin is in a park.')).toBeVisible();
  await page.getByRole('button', { name: 'Edit and resubmit' }).click();
  await expect(page).toHaveURL('/my-shop');
});

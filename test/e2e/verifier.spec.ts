import { MINUTE_MS } from '../../domain/dates';
import { createCustomer, createShopOwner, createVerifier, LAHORE } from '../support/factories';
import { moveNorth } from '../support/geography';
import { getBody } from '../support/httpClient';
import { holdRequests } from './support/discover';
import { expect, test } from './support/fixtures';

test('Acceptance 2: Pending shop hidden', async ({ server, openApp }) => {
  await createShopOwner(server, { name: 'Neel Tailors', ...moveNorth(LAHORE, 3) });
  await createShopOwner(server, {
    name: 'Kaj Button',
    verification: 'pending',
    ...moveNorth(LAHORE, 0.5),
  });
  const customerPage = await openApp({ account: await createCustomer(server), position: LAHORE });
  await expect(customerPage.getByRole('button', { name: 'Neel Tailors' })).toBeVisible();
  await expect(customerPage.getByText('Kaj Button')).toHaveCount(0);

  const verifierPage = await openApp({ account: await createVerifier(server) });
  await verifierPage.getByRole('button', { name: 'Kaj Button' }).click();
  await verifierPage.getByRole('button', { name: 'Approve' }).click();
  await expect(verifierPage.getByText('Nothing is waiting')).toBeVisible();
  // A browser has no pull to refresh. Returning to the tab refreshes a stale list too.
  await customerPage.clock.setSystemTime(Date.now() + MINUTE_MS);
  await customerPage.getByRole('tab', { name: 'Orders' }).click();
  await customerPage.getByRole('tab', { name: 'Discover' }).click();

  const card = customerPage.getByRole('button', { name: 'Kaj Button' });
  await expect(card).toContainText('0.5 km');
  await expect(card).toContainText('Verified');
});

test('a slow approval leaves the next shop open', async ({ server, openApp }) => {
  const { shop } = await createShopOwner(server, { verification: 'pending' });
  await createShopOwner(server, { name: 'Kaj Button', verification: 'pending' });
  const page = await openApp({ account: await createVerifier(server), path: `/queue/${shop.id}` });
  const approveButton = page.getByRole('button', { name: 'Approve', exact: true });
  await expect(approveButton).toBeVisible();
  const releaseApproval = await holdRequests(page, ({ pathname }) => pathname.endsWith(shop.id));

  await approveButton.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Kaj Button' }).click();
  releaseApproval();

  await expect(page.getByText('Approved. The owner has been told.')).toBeVisible();
  await expect(approveButton).toBeVisible();
});

test('a rejection requires a reason', async ({ server, openApp }) => {
  const owner = await createShopOwner(server, { verification: 'pending' });
  const page = await openApp({
    account: await createVerifier(server),
    path: `/queue/${owner.shop.id}`,
  });

  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Reject shop' }).click();
  await expect(page.getByText('A reason is required.')).toBeVisible();
  await page.getByLabel('Reason').fill('The pin is in the canal.');
  await page.getByRole('button', { name: 'Reject shop' }).click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await getBody(owner.get('/shops/mine'))).toMatchObject({
    verification: 'rejected',
    rejectReason: 'The pin is in the canal.',
  });
});

test('closing a sheet asks before discarding typed text', async ({ server, openApp }) => {
  const { shop } = await createShopOwner(server);
  const page = await openApp({ account: await createVerifier(server), path: `/queue/${shop.id}` });
  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByLabel('Reason').fill('The shop has');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Reason')).toHaveValue('The shop has');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a change edited during review is shown instead of approved', async ({ server, openApp }) => {
  const owner = await createShopOwner(server, { name: 'Neel Tailors' });
  await getBody(owner.put('/shops/mine', { ...owner.shop, name: 'Neel and Sons' }));
  const page = await openApp({
    account: await createVerifier(server),
    path: `/queue/${owner.shop.id}`,
  });
  const changes = page.getByRole('group', { name: 'What changes' });
  await expect(changes).toHaveText(/Shop name\s*Before\s*Neel Tailors\s*After\s*Neel and Sons$/);

  await getBody(owner.put('/shops/mine', { ...owner.shop, name: 'Best in Lahore' }));
  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(changes).toContainText('Best in Lahore');
  expect((await getBody(owner.get('/shops/mine'))).name).toBe('Neel Tailors');
});

test('a verifier finds a verified shop and revokes it', async ({ server, openApp }) => {
  await createShopOwner(server, { name: 'Neel Tailors' });
  const owner = await createShopOwner(server, { name: 'Resham Studio' });
  const page = await openApp({ account: await createVerifier(server) });

  await page.getByRole('radio', { name: 'Verified' }).click();
  await expect(page.getByRole('button', { name: 'Neel Tailors' })).toBeVisible();
  await page.getByRole('searchbox').fill('resham');
  await expect(page.getByRole('button', { name: 'Neel Tailors' })).toBeHidden();
  await page.getByRole('button', { name: 'Resham Studio' }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByLabel('Reason').fill('The shop has closed.');
  await page.getByRole('button', { name: 'Revoke badge' }).click();

  await expect(page.getByText('No shop matches')).toBeVisible();
  expect((await getBody(owner.get('/shops/mine'))).verification).toBe('revoked');
});

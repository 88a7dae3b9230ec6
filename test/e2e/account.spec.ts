import {
  createCustomer,
  createImage,
  createMeasurementProfile,
  createOrder,
  createParties,
  LAHORE,
} from '../support/factories';
import { getBody } from '../support/httpClient';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/photos';
import { chooseRole, signInByEmail } from './support/signIn';

test('Acceptance 12: Empty start', async ({ server, openApp }) => {
  const others = await createParties(server);
  await createOrder(others);
  await createMeasurementProfile(others.customer);
  const page = await openApp({ position: LAHORE });
  await signInByEmail(page, server, 'hamza@example.com');
  await chooseRole(page, 'Customer', 'Hamza');

  for (const [tab, title] of [
    ['Orders', 'No active orders'],
    ['Chats', 'No chats yet'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await page.getByRole('button', { name: /tailor/ }).click();
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Discover');
  }
  await page.getByRole('tab', { name: 'Measurements' }).click();
  await page.getByRole('button', { name: 'Add your first profile' }).click();
  await expect(page.getByRole('textbox', { name: 'Waist' })).toHaveValue('');
});

test('the name and photo can be changed', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer, path: '/account' });
  await page.getByRole('button', { name: 'Edit name and photo' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(' ثنا میر ');
  const upload = page.waitForResponse(`${page.apiUrl}/media`);
  await choosePhotos(
    page.getByRole('button', { name: 'Add photo' }),
    await createImage().jpeg().toBuffer(),
  );
  await upload;
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('ثنا میر')).toBeVisible();
  expect(await getBody(customer.get('/users/me'))).toMatchObject({
    displayName: 'ثنا میر',
    photoUrl: expect.stringMatching(/^\/media\//),
  });
});

test('turning notifications off is saved', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer, path: '/account', colorScheme: 'dark' });
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(() => getBody(customer.get('/users/me'))).toMatchObject({ pushEnabled: false });
  await expect(page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
});

test('the app starts offline, and loads by itself once back online', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  await createOrder(parties);
  const page = await openApp({
    account: parties.customer,
    path: '/orders',
    preparePage: (newPage) => newPage.goOffline(),
  });
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  page.goOnline();
  await expect(page.getByText('Neel Tailors')).toBeVisible();
});

test('a customer deletes their account after confirming', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer, path: '/account/delete' });
  await expect(page.getByText('shown as “Former customer”')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await customer.get('/users/me')).status).toBe(401);
});

test('an owner with an active order is told why deletion is refused', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  await createOrder(parties);
  const page = await openApp({ account: parties.owner, path: '/account/delete' });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('You have 1 active order.')).toBeVisible();
});

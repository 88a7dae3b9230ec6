import { createWeeklyHours } from '../../domain/hours';
import { createAccount, createShopOwner, decideOnShop, LAHORE } from '../support/factories';
import { getBody } from '../support/httpClient';
import { holdRequests } from './support/discover';
import { expect, test } from './support/fixtures';

test('a new owner submits every field of the profile', async ({ server, openApp }) => {
  const owner = await createAccount(server, 'shop');
  const page = await openApp({ account: owner, path: '/my-shop', position: LAHORE });

  await page.getByLabel('Shop name').fill('  Gulabi Boutique ');
  await page.getByRole('radio', { name: 'Boutique' }).click();
  await page.getByRole('checkbox', { name: 'Bridal and formal' }).click();
  await page.getByLabel('Description').fill('ہاتھ کی کڑھائی');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByLabel('Area', { exact: true }).fill('Liberty Market');
  await page.getByLabel('Public phone').fill('0300-1234567');
  await page.getByLabel('Closes', { exact: true }).fill('02:00');
  await page.getByRole('switch', { name: 'Same every day' }).click();
  await page.getByRole('button', { name: 'Friday' }).click();
  await page.getByRole('switch', { name: 'Take a break' }).click();
  await page.getByRole('button', { name: 'Sunday' }).click();
  await page.getByRole('switch', { name: 'Open on Sunday' }).click();
  await page.getByLabel('Booked until', { exact: true }).fill('2099-03-05');
  await page.getByRole('button', { name: 'Submit for verification' }).click();

  await expect(page.getByText('Saved and sent for verification')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo edits' })).toHaveCount(0);
  const shift = { open: '11:00', close: '02:00' };
  expect(await getBody(owner.get('/shops/mine'))).toMatchObject({
    name: 'Gulabi Boutique',
    type: 'boutique',
    categories: ['bridal_formal'],
    description: 'ہاتھ کی کڑھائی',
    ...LAHORE,
    areaLabel: 'Liberty Market',
    displayPhone: '0300 1234567',
    hours: {
      ...createWeeklyHours(shift),
      0: null,
      5: { ...shift, break: { from: '13:00', to: '14:30' } },
    },
    bookedUntil: '2099-03-05',
    verification: 'pending',
  });
});

test('an invalid profile shows each error on its field', async ({ server, openApp }) => {
  const page = await openApp({ account: await createAccount(server, 'shop'), path: '/my-shop' });

  await page.getByRole('switch', { name: 'Take a break' }).click();
  await page.getByLabel('Break ends', { exact: true }).fill('23:00');
  await page.getByRole('button', { name: 'Submit for verification' }).click();

  await expect(page.getByRole('alert')).toContainText([
    'The shop name needs at least 2 characters.',
    'Choose at least one speciality.',
    'Set the shop’s pin on the map.',
    'The area is required.',
    'The break must start and end within the opening hours.',
  ]);
});

test('switching "Same every day" on and off restores each day', async ({ server, openApp }) => {
  const hours = { ...createWeeklyHours({ open: '10:00', close: '20:00' }), 0: null };
  const page = await openApp({
    account: await createShopOwner(server, { hours }),
    path: '/my-shop',
  });

  await page.getByRole('switch', { name: 'Same every day' }).check();
  await page.getByRole('switch', { name: 'Same every day' }).uncheck();

  await expect(page.getByRole('button', { name: 'Sunday' })).toContainText('Closed');
});

test('a rejection that arrives during an edit keeps the typed text', async ({
  server,
  openApp,
}) => {
  const owner = await createShopOwner(server, { verification: 'pending' });
  const page = await openApp({ account: owner, path: '/my-shop' });
  await page.getByLabel('Description').fill('Sherwanis since 1985.');

  await decideOnShop(server, owner.shop.id, 'reject', 'Add a photo of the shop front.');

  await expect(page.getByRole('status').filter({ hasText: 'Not approved' })).toContainText(
    'Add a photo of the shop front.',
  );
  await expect(page.getByLabel('Description')).toHaveValue('Sherwanis since 1985.');
});

test('text typed during a slow save is kept', async ({ server, openApp }) => {
  const page = await openApp({ account: await createShopOwner(server), path: '/my-shop' });
  await page.getByLabel('Shop name').fill('Neel and Sons');
  const releaseSave = await holdRequests(page, ({ pathname }) => pathname === '/shops/mine');

  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByLabel('Description').fill('Sherwanis since 1985.');
  releaseSave();

  await expect(page.getByText('Your changes await review')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeEnabled();
  await expect(page.getByLabel('Description')).toHaveValue('Sherwanis since 1985.');
});

test('unsaved edits survive a restart until they are undone', async ({ server, openApp }) => {
  const owner = await createShopOwner(server);
  const page = await openApp({ account: owner, path: '/my-shop' });
  await page.getByLabel('Description').fill('Sherwanis since 1985.');

  await page.reload();
  await expect(page.getByLabel('Description')).toHaveValue('Sherwanis since 1985.');

  await page.getByRole('button', { name: 'Undo edits' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.reload();
  await expect(page.getByLabel('Description')).toHaveValue(owner.shop.description);
});

import { createCustomer, LAHORE } from '../support/factories';
import { moveNorth } from '../support/geography';
import { getBody } from '../support/httpClient';
import { createShopAt, expectShopNames, getShopCard, holdRequests } from './support/discover';
import { expect, test } from './support/fixtures';

const LONDON = { lat: 51.5074, lng: -0.1278 };

test.beforeEach(async ({ server }) => {
  await createShopAt(server, 'Gulabi Boutique', 5);
  await createShopAt(server, 'Neel Tailors', 2);
});

test('Acceptance 3: Location denied', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer });

  await expect(page.getByRole('heading', { name: 'Choose your city' })).toBeVisible();
  await page.getByRole('searchbox', { name: 'Find your city' }).fill('لاہور');
  await page.getByRole('button', { name: 'Lahore, Punjab' }).click();

  await expectShopNames(page, ['Neel Tailors', 'Gulabi Boutique']);
  await expect(getShopCard(page, 'Neel Tailors')).toContainText('2.0 km');
  await expect(page.getByRole('button', { name: 'Tailors near Lahore' })).toBeVisible();
  await expect.poll(() => getBody(customer.get('/users/me'))).toMatchObject({ city: 'Lahore' });
});

test('a city chosen offline is saved when the connection returns', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer, preparePage: ({ goOffline }) => goOffline() });

  await page.getByRole('button', { name: 'Zhob, Balochistan' }).click();
  await expect(page.getByRole('button', { name: 'Retry' }).last()).toBeVisible();
  page.goOnline();

  await expect.poll(() => getBody(customer.get('/users/me'))).toMatchObject({ city: 'Zhob' });
});

test('a customer far from Pakistan reaches Lahore in one tap', async ({ server, openApp }) => {
  const page = await openApp({ account: await createCustomer(server), position: LONDON });

  await page.getByRole('button', { name: 'Lahore', exact: true }).click();
  await expectShopNames(page, ['Neel Tailors', 'Gulabi Boutique']);
});

test('with no shop in range, a wider radius is offered', async ({ server, openApp }) => {
  const page = await openApp({
    account: await createCustomer(server),
    position: moveNorth(LAHORE, 20),
  });

  await page.getByRole('button', { name: 'Search within 25 km' }).click();
  await expectShopNames(page, ['Gulabi Boutique', 'Neel Tailors']);
});

test('an offline cold start shows the cached list with its age and new distances', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    account: await createCustomer(server),
    position: LAHORE,
    preparePage: ({ clock }) => clock.install({ time: '2027-03-04T06:00:00Z' }),
  });
  await expectShopNames(page, ['Neel Tailors', 'Gulabi Boutique']);

  page.goOffline();
  const { lat, lng } = moveNorth(LAHORE, 4.5);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await page.clock.setSystemTime('2027-03-04T09:30:00Z');
  await page.reload();

  await expect(page.getByText('Offline. Shops last updated 3 h ago.')).toBeVisible();
  await expectShopNames(page, ['Gulabi Boutique', 'Neel Tailors']);
  await expect(getShopCard(page, 'Gulabi Boutique')).toContainText('0.5 km');
});

test('the cached list shows on start until fresh shops arrive', async ({ server, openApp }) => {
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });
  await expectShopNames(page, ['Neel Tailors', 'Gulabi Boutique']);
  await createShopAt(server, 'Zardozi House', 1);

  const releaseSearches = await holdRequests(page);
  await page.reload();
  await expectShopNames(page, ['Neel Tailors', 'Gulabi Boutique']);
  await expect(page.getByRole('progressbar', { name: 'Updating' })).toBeVisible();

  releaseSearches();
  await expectShopNames(page, ['Zardozi House', 'Neel Tailors', 'Gulabi Boutique']);
});

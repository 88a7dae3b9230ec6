import { createWeeklyHours } from '../../domain/hours';
import { createCustomer, LAHORE } from '../support/factories';
import { createDeliveredOrder, createReviews } from '../support/reviewFactories';
import {
  createNumberedShops,
  createShopAt,
  expectShopNames,
  getShopCard,
  holdRequests,
  readShopNames,
} from './support/discover';
import { expect, test } from './support/fixtures';

test('Acceptance 1: Shops sorted by distance', async ({ server, openApp }) => {
  await createShopAt(server, 'Anarkali Tailors', 8);
  await createShopAt(server, 'Neel Tailors', 1);
  await createShopAt(server, 'Gulabi Boutique', -4);
  await createShopAt(server, 'Out of Range', 10.1);
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });

  await expectShopNames(page, ['Neel Tailors', 'Gulabi Boutique', 'Anarkali Tailors']);
  await expect(page.getByRole('heading', { name: 'Within 10 km' })).toBeVisible();
  await expect(getShopCard(page, 'Neel Tailors')).toContainText(/1\.0 km.*New.*Verified/);
  await expect(getShopCard(page, 'Gulabi Boutique')).toContainText('4.0 km');
  await expect(getShopCard(page, 'Anarkali Tailors')).toContainText('8.0 km');
});

test('Acceptance 10: Trending threshold', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const highScoreParties = { customer, owner: await createShopAt(server, 'Two Reviews', 1) };
  await createReviews(server, highScoreParties, [5, 5]);
  await createDeliveredOrder(server, highScoreParties);
  await createReviews(
    server,
    { customer, owner: await createShopAt(server, 'Three Reviews', 2) },
    [4, 3, 3],
  );
  const page = await openApp({ account: customer, position: LAHORE });

  const trendingCards = page.getByRole('group', { name: 'Trending shops' }).getByRole('button');
  await expect(trendingCards).toHaveText([/Three Reviews.*3 delivered/]);
  await expect(getShopCard(page, 'Two Reviews')).toContainText('5.0 (2)');
});

test('Top rated puts several good reviews before one perfect one, and says why', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  await createShopAt(server, 'Unrated', 1);
  await createReviews(
    server,
    { customer, owner: await createShopAt(server, 'One Review', 2) },
    [5],
  );
  await createReviews(
    server,
    { customer, owner: await createShopAt(server, 'Three Reviews', 3) },
    [5, 5, 4],
  );
  const page = await openApp({ account: customer, position: LAHORE });

  await page.getByRole('radio', { name: 'Top rated' }).click();
  await expectShopNames(page, ['Three Reviews', 'One Review', 'Unrated']);
  await page.getByRole('button', { name: 'How Top rated works' }).click();
  await expect(page.getByRole('dialog', { name: 'How shops are ranked' })).toContainText(
    '5 reviews of 4 stars',
  );
});

test('filters narrow the list and are remembered after a restart', async ({ server, openApp }) => {
  await createShopAt(server, 'Match', 1);
  await createShopAt(server, 'Too Far', 6);
  await createShopAt(server, 'Kids Only', 1, { categories: ['kids_uniforms'] });
  await createShopAt(server, 'Never Open', 1, { hours: createWeeklyHours(null) });
  await createShopAt(server, 'Fully Booked', 1, { bookedUntil: '2099-03-05' });
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });
  await expect(getShopCard(page, 'Fully Booked')).toContainText('Booked until 5 March 2099');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: '5 km', exact: true }).click();
  await page.getByRole('radio', { name: 'Bridal' }).click();
  await page.getByRole('switch', { name: 'Open now' }).click();
  await page.getByRole('switch', { name: 'Taking orders' }).click();
  await expectShopNames(page, ['Match']);

  await page.reload();
  await expect(page.getByText('1 shop within 5 km')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Filters, 3 on' })).toBeVisible();
});

test('a slow earlier response never replaces a newer one', async ({ server, openApp }) => {
  await createShopAt(server, 'Neel Tailors', 1);
  await createShopAt(server, 'Gulabi Boutique', 2, { areaLabel: 'انارکلی بازار' });
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });
  const releaseSearches = await holdRequests(page, (url) => url.searchParams.get('q') === 'neel');

  const [slowRequest] = await Promise.all([
    page.waitForRequest(/q=neel/),
    page.getByRole('searchbox').fill(' NEEL '),
  ]);
  await page.getByRole('searchbox').fill('انارکلی');
  await expect(page.getByText('1 shop within 10 km')).toBeVisible();
  releaseSearches();
  await (await slowRequest.response()).finished();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  expect(await readShopNames(page)).toEqual(['Gulabi Boutique']);
});

test('scrolling reaches every shop in the radius, in order', async ({ server, openApp }) => {
  const allNames = await createNumberedShops(server, 100, 0.11);
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });
  await expect(getShopCard(page, 'Shop 1')).toBeVisible();

  const seenNames = new Set<string>();
  await expect(async () => {
    const names = await readShopNames(page);
    for (const name of names) seenNames.add(name);
    // The list may recycle the card at any moment, and evaluateAll does not wait for it.
    await getShopCard(page, names.at(-1)).evaluateAll(([card]) => card?.scrollIntoView());
    expect(seenNames).toContain('Shop 90');
  }).toPass({ intervals: [50] });

  expect([...seenNames]).toEqual(allNames.slice(0, 90));
  await expect(page.getByText('90 shops within 10 km')).toBeAttached();
});

test('a device filter pauses, says how far it looked, and can look further', async ({
  server,
  openApp,
}) => {
  await createNumberedShops(server, 700, 0.01);
  await server.db.query(`UPDATE shops SET booked_until = '2099-01-01' WHERE name <> 'Shop 700'`);
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });

  await page.getByRole('checkbox', { name: 'Taking orders' }).click();
  await expect(page.getByText(/^No match so far within [1-5]\.\d km\.$/)).toBeVisible();
  await page.getByRole('button', { name: 'Look further' }).click();
  await expectShopNames(page, ['Shop 700']);
});

test('opening hours and Open now follow the shop’s clock on a phone set to London', async ({
  server,
  openApp,
}) => {
  await createShopAt(server, 'Neel Tailors', 1, {
    hours: createWeeklyHours({ open: '10:00', close: '20:00' }),
  });
  const page = await openApp({
    account: await createCustomer(server),
    position: LAHORE,
    timezoneId: 'Europe/London',
    preparePage: ({ clock }) => clock.install({ time: '2027-03-04T14:00:00Z' }),
  });

  await expect(getShopCard(page, 'Neel Tailors')).toContainText('Open until 8 pm');
  await page.clock.fastForward('02:00:00');
  await expect(getShopCard(page, 'Neel Tailors')).toContainText('Closed, opens tomorrow 10 am');

  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(page.getByText('No shops match')).toBeVisible();
  await page.clock.setSystemTime('2027-03-05T05:00:00Z');
  await page.clock.runFor('00:05');
  await expect(getShopCard(page, 'Neel Tailors')).toContainText('Open until 8 pm');
});

import { createWeeklyHours } from '../../domain/hours';
import {
  createCustomer,
  createOrder,
  createParties,
  createShopOwner,
  createVerifier,
  decideOnShop,
} from '../support/factories';
import { getAllItems } from '../support/httpClient';
import { createReview, createReviews } from '../support/reviewFactories';
import { expect, test } from './support/fixtures';

const getProfilePath = (owner) => `/shops/${owner.shop.id}`;

test('the profile shows the shop’s details by the shop’s own calendar', async ({
  server,
  openApp,
}) => {
  const friday = { open: '10:00', close: '20:00', break: { from: '13:00', to: '14:30' } };
  const owner = await createShopOwner(server, {
    hours: { ...createWeeklyHours(null), 5: friday },
    displayPhone: '+92 300 1234567',
    bookedUntil: '2060-03-20',
  });
  const page = await openApp({
    account: await createCustomer(server),
    path: getProfilePath(owner),
    timezoneId: 'Europe/London',
    // Thursday in London, Friday in Lahore.
    preparePage: ({ clock }) => clock.setSystemTime('2060-03-04T20:00Z'),
  });

  for (const text of [
    'Closed, opens 10 am',
    'Booked until 20 March',
    'Shalwar kameez and waistcoats.',
    'Friday · Today',
    'Break 1 pm – 2:30 pm',
    'Call 0300 1234567',
    'No reviews yet',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('reviews load page by page, and a star bar filters them', async ({ server, openApp }) => {
  const parties = await createParties(server);
  await createReview(server, parties, { stars: 2, text: 'The oldest review.' });
  await createReviews(server, parties, Array(21).fill(5));
  const page = await openApp({ account: parties.customer, path: getProfilePath(parties.owner) });
  const twoStarBar = page.getByRole('radio', { name: '2 stars, 1 review' });

  await page.getByRole('button', { name: 'Read all reviews' }).click();
  await expect(twoStarBar).toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('The oldest review.')).toBeInViewport({ timeout: 200 });
  }).toPass();

  await twoStarBar.click();
  await expect(page.getByRole('article')).toHaveText([/The oldest review/]);
});

test('a reader reports a review', async ({ server, openApp }) => {
  const parties = await createParties(server);
  const { id } = await createReview(server, parties);
  const page = await openApp({
    account: await createCustomer(server),
    path: getProfilePath(parties.owner),
  });

  await page.getByRole('button', { name: 'Read all reviews' }).click();
  await page.getByRole('button', { name: 'Report the review by Sana' }).click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();

  await expect(page.getByText('Reported. Our team will read it.')).toBeVisible();
  expect(await getAllItems(await createVerifier(server), '/verifier/reviews')).toMatchObject([
    { id },
  ]);
});

test('Message and Book order open their screens', async ({ server, openApp }) => {
  const { customer, owner } = await createParties(server);
  const page = await openApp({ account: customer, path: getProfilePath(owner) });

  await page.getByRole('button', { name: 'Message' }).click();
  await expect(page).toHaveURL(`/chats/${customer.id}_${owner.shop.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Book order' }).click();
  await expect(page.getByRole('button', { name: 'Send request' })).toBeVisible();
});

test('the owner’s own profile offers editing instead of booking', async ({ server, openApp }) => {
  const owner = await createShopOwner(server);
  const page = await openApp({ account: owner, path: getProfilePath(owner) });

  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Book order|Message/ })).toHaveCount(0);
});

test('a revoked shop’s customer can message it but not book', async ({ server, openApp }) => {
  const parties = await createParties(server);
  await createOrder(parties);
  await decideOnShop(server, parties.owner.shop.id, 'revoke');
  const page = await openApp({ account: parties.customer, path: getProfilePath(parties.owner) });

  await expect(page.getByRole('button', { name: 'Message' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book order' })).toHaveCount(0);
});

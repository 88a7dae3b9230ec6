import { createAccount, createCustomer, LAHORE } from '../support/factories';
import { createNumberedShops, createShopAt, getShopCard } from './support/discover';
import { expect, test } from './support/fixtures';

const GESTURE_STEP_COUNT = 10;

async function openMap(page) {
  await page.getByRole('radio', { name: 'Map' }).click();
  return page.getByRole('group', { name: 'Map of shops' });
}

/** `getTouchPoints` gives the fingers' positions for a progress from 0 to 1. */
async function performGesture(page, getTouchPoints) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', getTouchPoints(0));
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
    await sendTouch('touchMove', getTouchPoints(step / GESTURE_STEP_COUNT));
  }
  await sendTouch('touchEnd', []);
}

test('a cluster opens into pins, and a pin into the card that leads to the shop', async ({
  server,
  openApp,
}) => {
  await createShopAt(server, 'Neel Tailors', 3);
  await createShopAt(server, 'Gulabi Boutique', 3.2);
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });
  const map = await openMap(page);

  await map.getByRole('button', { name: '2 shops' }).click();
  await map.getByRole('button', { name: 'Gulabi Boutique' }).click();
  await expect(getShopCard(page, 'Gulabi Boutique')).toContainText('3.2 km');
  await getShopCard(page, 'Gulabi Boutique').click();
  await expect(page.getByRole('button', { name: 'Book order' })).toBeVisible();
});

test('a pinch zooms in until a cluster separates', async ({ server, openApp }) => {
  await createShopAt(server, 'Neel Tailors', 1);
  await createShopAt(server, 'Gulabi Boutique', -1);
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });
  const map = await openMap(page);
  const { y } = await map.getByRole('button', { name: '2 shops' }).boundingBox();

  await performGesture(page, (progress) =>
    [-1, 1].map((side) => ({ x: 215 + side * (30 + 150 * progress), y })),
  );

  await expect(map.getByRole('button', { name: 'Neel Tailors' })).toBeInViewport();
  await expect(map.getByRole('button', { name: 'Gulabi Boutique' })).toBeInViewport();
});

test('with more than 500 shops in range, the map says so and searches where it points', async ({
  server,
  openApp,
}) => {
  await createNumberedShops(server, 600, 0.015);
  const page = await openApp({ account: await createCustomer(server), position: LAHORE });
  const map = await openMap(page);
  await expect(map.getByRole('status')).toHaveText('Nearest 500 shown');

  // 200 points are about 7.5 km, which leaves the southern 2.5 km of shops in range.
  await performGesture(page, (progress) => [{ x: 80, y: 700 - 200 * progress }]);
  await map.getByRole('button', { name: 'Search here' }).click();

  await expect(map.getByRole('status')).toHaveText(/^[12]\d\d shops$/);
  await expect(page.getByRole('button', { name: 'Tailors near Map point' })).toBeVisible();
});

test('a shop owner places the pin by dragging the map', async ({ server, openApp }) => {
  const page = await openApp({ account: await createAccount(server, 'shop') });
  await page.getByRole('button', { name: 'Pick on map' }).click();
  await page.getByRole('button', { name: 'Lahore, Punjab' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();

  await performGesture(page, (progress) => [{ x: 80, y: 700 - 200 * progress }]);
  await page.getByRole('button', { name: 'Set pin here' }).click();

  await expect(
    page.getByRole('img', { name: /[23]\.\d km south of central Lahore/ }),
  ).toBeVisible();
});

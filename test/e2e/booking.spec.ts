import { DAY_MS } from '../../domain/dates';
import { purgeExpiredUploads } from '../../server/services/uploads';
import {
  createCustomer,
  createImage,
  createMeasurementProfile,
  createOrder,
  createParties,
  createShopOwner,
  uploadImage,
} from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { expectStage, getShopDate } from './support/orders';
import { choosePhotos } from './support/photos';

async function openBookingForm(openApp, { customer, owner }) {
  const page = await openApp({ account: customer, path: `/shops/${owner.shop.id}/book` });
  await page.getByRole('radio', { name: 'Bridal' }).click();
  return page;
}

/** The server commits the booking, and the page never receives the response. */
async function sendAndLoseResponse(page) {
  await page.route(
    `${page.apiUrl}/orders`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Send request').click();
  await expect(getButton(page, 'Retry')).toBeEnabled();
}

async function getActiveOrder(customer) {
  const [{ id }] = await getAllItems(customer, '/orders?group=active');
  return getBody(customer.get(`/orders/${id}`));
}

test('a draft keeps every field across a restart, and uploads an expired photo again', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  await createMeasurementProfile(parties.customer, { label: 'Ammi' });
  const page = await openBookingForm(openApp, parties);
  const wantedBy = getShopDate(30);
  const upload = page.waitForResponse(`${page.apiUrl}/media`);
  await choosePhotos(getButton(page, 'Add photo'), await createImage().jpeg().toBuffer());
  const { url: expiredUrl } = await (await upload).json();
  await page.getByLabel('What should be made?').fill('سرخ لہنگا');
  await page.getByRole('radio', { name: 'Ammi' }).click();
  await page.getByRole('radio', { name: 'Shop provides it' }).click();
  await page.getByLabel('Wanted by', { exact: true }).fill(wantedBy);
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await page.getByLabel('Deliver to').fill('12 Model Town');

  server.clock.advanceBy(8 * DAY_MS);
  await purgeExpiredUploads(server.services);
  await page.reload();
  await getButton(page, 'Send request').click();

  await expectStage(page, 'Requested');
  expect(await getActiveOrder(parties.customer)).toMatchObject({
    category: 'bridal_formal',
    description: 'سرخ لہنگا',
    referencePhotoUrls: [expect.not.stringContaining(expiredUrl)],
    measurementSnapshot: { label: 'Ammi' },
    fabricSource: 'shop',
    wantedBy,
    delivery: 'delivery',
    deliveryNote: '12 Model Town',
  });
});

test('Retry after a lost response makes one order and one notification', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  const page = await openBookingForm(openApp, parties);
  await sendAndLoseResponse(page);

  await getButton(page, 'Retry').click();

  await expectStage(page, 'Requested');
  expect(await getAllItems(parties.customer, '/orders')).toHaveLength(1);
  expect(await getAllItems(parties.owner, '/notifications')).toHaveLength(1);
});

test('a draft edited after a lost response opens the existing order, and keeps the edits', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  const page = await openBookingForm(openApp, parties);
  const formUrl = page.url();
  await sendAndLoseResponse(page);

  await page.reload();
  await page.getByLabel('What should be made?').fill('With a dupatta');
  await getButton(page, 'Send request').click();

  await expect(page.getByText('This request had already been sent')).toBeVisible();
  await expectStage(page, 'Requested');
  expect(await getAllItems(parties.customer, '/orders')).toHaveLength(1);
  await page.goto(formUrl);
  await expect(page.getByLabel('What should be made?')).toHaveValue('With a dupatta');
});

test('a sent booking leaves no draft behind', async ({ server, openApp }) => {
  const page = await openBookingForm(openApp, await createParties(server));
  const formUrl = page.url();
  await getButton(page, 'Send request').click();
  await expectStage(page, 'Requested');

  await page.goto(formUrl);

  await expect(page.getByRole('radio', { name: 'Bridal' })).not.toBeChecked();
});

test('a fully booked shop says so, and a date that has passed there is refused', async ({
  server,
  openApp,
}) => {
  const owner = await createShopOwner(server, { bookedUntil: '2099-03-20' });
  const page = await openApp({
    account: await createCustomer(server),
    path: `/shops/${owner.shop.id}/book`,
    timezoneId: 'Europe/London',
    preparePage: (newPage) => newPage.clock.install({ time: '2099-03-04T19:30:00Z' }),
  });

  await page.getByLabel('Wanted by', { exact: true }).fill('2099-03-04');
  await getButton(page, 'Send request').click();

  await expect(page.getByText('Booked until 20 March.')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText([
    'Choose a category.',
    'That date has passed.',
  ]);
});

test('Order again repeats a past order, without its deleted profile', async ({
  server,
  openApp,
}) => {
  const parties = await createParties(server);
  const { customer } = parties;
  const profile = await createMeasurementProfile(customer);
  const details = {
    category: 'kids_uniforms',
    description: 'Two school shirts',
    fabricSource: 'shop',
    referencePhotoUrls: [await uploadImage(customer)],
  };
  const pastOrder = await createOrder(parties, {
    ...details,
    status: 'delivered',
    measurementProfileId: profile.id,
  });
  await customer.delete(`/measurements/${profile.id}`);
  const page = await openApp({ account: customer, path: `/orders/${pastOrder.id}` });

  await getButton(page, 'Order again').click();
  await expect(page.getByRole('radio', { name: 'None' })).toBeChecked();
  await getButton(page, 'Send request').click();

  await expectStage(page, 'Requested');
  expect(await getActiveOrder(customer)).toMatchObject({ ...details, measurementSnapshot: null });
});

test('booking is disabled while offline, and says why', async ({ server, openApp }) => {
  const page = await openBookingForm(openApp, await createParties(server));

  page.goOffline();
  await expect(page.getByText('Offline. You can send this when')).toBeVisible();
  await expect(getButton(page, 'Send request')).toBeDisabled();

  page.goOnline();
  await expect(getButton(page, 'Send request')).toBeEnabled();
});

import {
  createImage,
  createMeasurementProfile,
  createOrder,
  createParties,
} from '../support/factories';
import { getBody } from '../support/httpClient';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { expectStage, getShopDate, getTimelineRow } from './support/orders';
import { choosePhotos } from './support/photos';

async function arrangeOrder(server, orderOptions = {}) {
  const parties = await createParties(server);
  const order = await createOrder(parties, orderOptions);
  return { ...parties, order, path: `/orders/${order.id}` };
}

test('Acceptance 6: Quote before accept', async ({ server, openApp }) => {
  const { customer, owner, path } = await arrangeOrder(server);
  const customerPage = await openApp({ account: customer, path });
  const shopPage = await openApp({ account: owner, path });
  await expectStage(customerPage, 'Requested');
  await expect(getButton(customerPage, 'Accept quote')).toHaveCount(0);

  await getButton(shopPage, 'Quote a price').click();
  await shopPage.getByRole('textbox', { name: 'Price' }).fill('2,500');
  await getButton(shopPage, 'Send quote').click();

  await expect(getTimelineRow(customerPage, 'Quoted')).toContainText('Rs 2,500');
  await getButton(customerPage, 'Accept quote').click();
  await expectStage(shopPage, 'Accepted');
});

test('Acceptance 7: Stage order and notification', async ({ server, openApp }) => {
  const { customer, owner, order, path } = await arrangeOrder(server, { status: 'stitching' });
  const customerPage = await openApp({ account: customer, path: '/orders' });
  const shopPage = await openApp({ account: owner, path });
  await expect(customerPage.getByRole('button', { name: 'Stitching' })).toBeVisible();

  await getButton(shopPage, 'Advance stage').dblclick();

  await customerPage.getByRole('alert').getByText(`Order #${order.number}: Fitting`).click();
  for (const page of [customerPage, shopPage]) {
    await expectStage(page, 'Fitting');
    await expect(getTimelineRow(page, 'Fitting')).toContainText(/\d:\d\d [ap]m/);
  }
  expect((await getBody(owner.get(path))).history).toHaveLength(order.history.length + 1);
});

test('Acceptance 11: Cancel limit', async ({ server, openApp }) => {
  const { customer, owner, path } = await arrangeOrder(server, { status: 'quoted' });
  const cuttingOrder = await createOrder({ customer, owner }, { status: 'cutting' });
  const customerPage = await openApp({ account: customer, path });
  const shopPage = await openApp({ account: owner, path });

  await getButton(customerPage, 'Cancel order').click();
  await customerPage.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expectStage(customerPage, 'Cancelled');
  await expectStage(shopPage, 'Cancelled');

  await customerPage.goto(`/orders/${cuttingOrder.id}`);
  await expectStage(customerPage, 'Cutting');
  await expect(getButton(customerPage, 'Cancel order')).toHaveCount(0);
});

test('a quote revised during Accept is not accepted, and its price shows', async ({
  server,
  openApp,
}) => {
  const { customer, owner, order, path } = await arrangeOrder(server, { status: 'quoted' });
  const page = await openApp({ account: customer, path });
  await page.route(`${page.apiUrl}${path}/status`, async (route) => {
    await owner.post(`${path}/status`, {
      status: 'quoted',
      version: order.version,
      quotePkr: 4000,
    });
    await route.continue();
  });

  const response = page.waitForResponse(`${page.apiUrl}${path}/status`);
  await getButton(page, 'Accept quote').click();

  expect((await response).status()).toBe(409);
  await expect(getTimelineRow(page, 'Quote revised')).toContainText('Rs 4,000');
  await expectStage(page, 'Quoted');
});

test('an open sheet shows a change made behind it, and keeps its text', async ({
  server,
  openApp,
}) => {
  const { customer, owner, order, path } = await arrangeOrder(server);
  const profile = await createMeasurementProfile(customer);
  const page = await openApp({ account: owner, path });
  await getButton(page, 'Quote a price').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('2,500');

  await customer.patch(path, { version: order.version, measurementProfileId: profile.id });

  await expect(page.getByRole('dialog').getByText('Measurements added')).toBeVisible();
  await getButton(page, 'Send quote').click();
  await expect(getTimelineRow(page, 'Quoted')).toContainText('Rs 2,500');
});

test('an alteration skips fitting with a note and a photo', async ({ server, openApp }) => {
  const { owner, path } = await arrangeOrder(server, {
    status: 'stitching',
    category: 'alterations_repairs',
  });
  const page = await openApp({ account: owner, path });

  await getButton(page, 'Skip fitting').click();
  await choosePhotos(getButton(page, 'Add photo'), await createImage().jpeg().toBuffer());
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Note' }).fill('Hem taken up 1½ in');
  await getButton(page, 'Move to Ready').click();

  await expect(getTimelineRow(page, 'Ready')).toContainText('Hem taken up 1½ in');
  await expect(getButton(page, 'Ready photo')).toBeVisible();
  await expect(getTimelineRow(page, 'Fitting')).toHaveCount(0);
});

test('moving the due date requires a reason', async ({ server, openApp }) => {
  const { owner, path } = await arrangeOrder(server, { status: 'cutting' });
  const page = await openApp({ account: owner, path });
  const dueDate = getShopDate(5);

  await getButton(page, 'Move due date').click();
  await page.getByLabel('New due date', { exact: true }).fill(dueDate);
  await getButton(page, 'Save new date').click();
  await expect(page.getByText('A reason is required.')).toBeVisible();
  await page.getByLabel('Reason').fill('The lace is late.');
  await getButton(page, 'Save new date').click();

  await expect(getTimelineRow(page, 'Due date moved')).toContainText('The lace is late.');
  expect(await getBody(owner.get(path))).toMatchObject({ dueDate });
});

test('a customer adds the measurements that a booking lacked', async ({ server, openApp }) => {
  const { customer, path } = await arrangeOrder(server, { status: 'accepted' });
  await createMeasurementProfile(customer, { label: 'Ammi', waist: 30.5 });
  const page = await openApp({ account: customer, path });

  await page.getByRole('radio', { name: 'Ammi' }).click();
  await getButton(page, 'Share measurements').click();

  await expect(page.getByText('30½ in')).toBeVisible();
  await expect(getTimelineRow(page, 'Measurements added')).toBeVisible();
});

test('status changes are disabled while offline, and say why', async ({ server, openApp }) => {
  const { owner, path } = await arrangeOrder(server, { status: 'cutting' });
  const page = await openApp({ account: owner, path });
  await expectStage(page, 'Cutting');

  page.goOffline();

  await expect(page.getByText('Offline. Changes need a connection.')).toBeVisible();
  await expect(getButton(page, 'Advance stage')).toBeDisabled();
  await expect(getButton(page, 'Move due date')).toBeDisabled();
});

test('Advance stays disabled for a second after a move', async ({ server, openApp }) => {
  const { owner, path } = await arrangeOrder(server, { status: 'cutting' });
  const page = await openApp({ account: owner, path, preparePage: ({ clock }) => clock.install() });
  await expectStage(page, 'Cutting');
  await page.clock.pauseAt(Date.now() + 5000);

  await getButton(page, 'Advance stage').click();
  await expect(async () => {
    await page.clock.runFor(10);
    expect(await page.getByText('Next stage: Fitting').count()).toBe(1);
  }).toPass();

  await page.clock.runFor(500);
  await expect(getButton(page, 'Advance stage')).toBeDisabled();
  await page.clock.resume();
  await expect(getButton(page, 'Advance stage')).toBeEnabled();
});

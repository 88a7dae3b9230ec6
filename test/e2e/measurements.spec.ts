import { createCustomer, createMeasurementProfile, createParties } from '../support/factories';
import { getAllItems } from '../support/httpClient';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { expectStage } from './support/orders';

test('Acceptance 4: Measurement snapshot', async ({ server, openApp }) => {
  const { customer, owner } = await createParties(server);
  const page = await openApp({ account: customer, path: `/shops/${owner.shop.id}/book` });
  await page.getByRole('radio', { name: 'Bridal' }).click();
  await getButton(page, 'New profile').click();
  await page.getByLabel('Profile name').fill('Me');
  await page.getByRole('textbox', { name: 'Waist' }).fill('30');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Me', exact: true })).toBeChecked();
  await getButton(page, 'Send request').click();
  await expectStage(page, 'Requested');
  const [order] = await getAllItems(customer, '/orders');

  await page.goto('/measurements');
  await page.getByRole('button', { name: 'Waist 30 in' }).click();
  await page.getByRole('textbox', { name: 'Waist' }).fill('34');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Waist 34 in' })).toBeVisible();

  await page.goto(`/orders/${order.id}`);
  const shopPage = await openApp({ account: owner, path: `/orders/${order.id}` });
  await expect(page.getByText('30 in')).toBeVisible();
  await expect(shopPage.getByText('30 in')).toBeVisible();
});

test('Acceptance 5: Measurement validation', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer, path: '/measurements' });

  await getButton(page, 'Add your first profile').click();
  await page.getByLabel('Profile name').fill('Me');
  await page.getByRole('radio', { name: 'cm' }).click();
  await page.getByRole('textbox', { name: 'Waist' }).fill('500');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a value between 1 and 300 cm.');
  await expect(page.getByRole('textbox', { name: 'Waist' })).toBeFocused();
  expect(await getAllItems(customer, '/measurements')).toEqual([]);
});

test('saving again after a lost response creates one profile', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer, path: '/measurements' });
  await getButton(page, 'Add your first profile').click();
  await page.getByLabel('Profile name').fill('Me');
  await page.route(
    `${page.apiUrl}/measurements`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await getButton(page, 'Save').click();
  await expect(page.getByText('Can’t reach Turpai.')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Measurements saved')).toBeVisible();
  expect(await getAllItems(customer, '/measurements')).toHaveLength(1);
});

test('lengths are saved as people type them, also after switching the unit and back', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const page = await openApp({ account: customer, path: '/measurements' });
  await getButton(page, 'Add your first profile').click();

  await page.getByLabel('Profile name').fill('Me');
  await page.getByRole('textbox', { name: 'Waist' }).fill('32,5');
  await page.getByRole('textbox', { name: 'Neck' }).fill('15½');
  await page.getByRole('textbox', { name: 'Shoulder' }).fill('15 1/2');
  await getButton(page, 'Next field').click();
  await expect(page.getByRole('textbox', { name: 'Sleeve' })).toBeFocused();
  await page.keyboard.type('۲۲');
  await getButton(page, 'Add ¾ to Sleeve').click();
  await page.getByRole('radio', { name: 'cm' }).click();
  await expect(page.getByRole('textbox', { name: 'Neck' })).toHaveValue('39.4');
  await page.getByRole('radio', { name: 'Inches' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('22¾ in')).toBeVisible();
  expect(await getAllItems(customer, '/measurements')).toMatchObject([
    { unit: 'in', waist: 32.5, neck: 15.5, shoulder: 15.5, sleeve: 22.75 },
  ]);
});

test('centimetres that look like inches are saved with a hint', async ({ server, openApp }) => {
  const page = await openApp({ account: await createCustomer(server), path: '/measurements' });
  await getButton(page, 'Add your first profile').click();

  await page.getByLabel('Profile name').fill('Me');
  await page.getByRole('radio', { name: 'cm' }).click();
  await page.getByRole('textbox', { name: 'Chest' }).fill('38');
  await page.getByRole('textbox', { name: 'Waist' }).fill('32');
  await getButton(page, 'Save').click();
  const card = page.getByRole('button', { name: 'Chest 38 cm Waist 32 cm' });
  await expect(card).toContainText('These look like inches.');

  await card.click();
  await getButton(page, 'Use inches').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Chest 38 in Waist 32 in' })).toBeVisible();
});

test('deleting the only profile returns to the empty state', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const profile = await createMeasurementProfile(customer);
  const page = await openApp({ account: customer, path: `/measurements/edit/${profile.id}` });

  await getButton(page, 'Delete profile').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('tab', { name: 'Measurements' }).click();

  await expect(getButton(page, 'Add your first profile')).toBeVisible();
});

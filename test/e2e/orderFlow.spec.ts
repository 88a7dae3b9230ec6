import { createAccount, createCustomer, createVerifier, LAHORE } from '../support/factories';
import { moveNorth } from '../support/geography';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { expectStage } from './support/orders';

test('a new shop is approved, found, booked, and delivers the order', async ({
  server,
  openApp,
}) => {
  const shopPage = await openApp({
    account: await createAccount(server, 'shop'),
    position: LAHORE,
  });
  await test.step('the owner sets up the shop', async () => {
    await shopPage.getByLabel('Shop name').fill('Zardozi House');
    await shopPage.getByRole('checkbox', { name: 'Bridal and formal' }).click();
    await getButton(shopPage, 'Use my location').click();
    await shopPage.getByLabel('Area', { exact: true }).fill('Model Town');
    await getButton(shopPage, 'Submit for verification').click();
    await expect(getButton(shopPage, 'Save changes')).toBeVisible();
  });

  await test.step('a verifier approves it', async () => {
    const verifierPage = await openApp({ account: await createVerifier(server) });
    await verifierPage.getByRole('button', { name: 'Zardozi House' }).click();
    await getButton(verifierPage, 'Approve').click();
    await expect(verifierPage.getByText('Nothing is waiting')).toBeVisible();
  });

  const customerPage = await openApp({
    account: await createCustomer(server),
    position: moveNorth(LAHORE, 2),
  });
  await test.step('a customer finds it and books', async () => {
    await customerPage.getByRole('button', { name: /Zardozi House.*2\.0 km/ }).click();
    await getButton(customerPage, 'Book order').click();
    await customerPage.getByLabel('What should be made?').fill('Maroon silk kameez');
    await getButton(customerPage, 'Send request').click();
    await expectStage(customerPage, 'Requested');
  });

  await test.step('the shop quotes and the customer accepts', async () => {
    await shopPage.getByRole('tab', { name: 'Orders' }).click();
    await shopPage.getByRole('button', { name: 'Maroon silk kameez' }).click();
    await getButton(shopPage, 'Quote a price').click();
    await shopPage.getByRole('textbox', { name: 'Price' }).fill('Rs 14,500');
    await getButton(shopPage, 'Send quote').click();
    await getButton(customerPage, 'Accept quote').click();
  });

  await test.step('the shop advances to Delivered', async () => {
    for (const stage of ['Fabric selection', 'Cutting', 'Stitching', 'Fitting', 'Ready']) {
      await getButton(shopPage, 'Advance stage').click();
      await expectStage(shopPage, stage);
      await expectStage(customerPage, stage);
    }
    await getButton(shopPage, 'Advance stage').click();
    await getButton(shopPage, 'Mark delivered').click();
    await expectStage(customerPage, 'Delivered');
    await expect(getButton(customerPage, 'Review')).toBeVisible();
  });
});

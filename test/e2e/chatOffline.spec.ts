import { createOrder } from '../support/factories';
import { createChatParties, createMessages, getStoredTexts } from '../support/messageFactories';
import { getBubbles, sendText } from './support/chat';
import { expect, test } from './support/fixtures';

test('Acceptance 9: Offline chat queue', async ({ server, openApp }) => {
  const { customer, owner, threadId } = await createChatParties(server);
  await createMessages(server, customer, threadId, ['Salaam']);
  const shopPage = await openApp({ account: owner, path: `/chats/${threadId}` });
  const page = await openApp({ account: customer, path: `/chats/${threadId}` });
  await expect(getBubbles(page, /Salaam.*Read/)).toBeVisible();

  page.goOffline();
  await sendText(page, 'Is it ready?');
  await expect(page.getByText('Offline. Messages will send when you’re back.')).toBeVisible();
  await expect(getBubbles(page, 'Is it ready?')).toContainText('Pending');
  expect(await getStoredTexts(server, threadId)).toEqual(['Salaam']);

  page.goOnline();
  await expect(getBubbles(shopPage, 'Sana: Is it ready?')).toBeVisible();
  await expect(getBubbles(page, /Is it ready.*Read/)).toBeVisible();
});

test('the offline queue of a new chat survives a reload', async ({ server, openApp }) => {
  const { customer, owner } = await createChatParties(server);
  const shopPage = await openApp({ account: owner, path: '/chats' });
  const page = await openApp({ account: customer, path: `/shops/${owner.shop.id}` });
  await page.getByRole('button', { name: 'Message' }).click();
  await expect(page.getByText('Say salaam')).toBeVisible();

  page.goOffline();
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await page.goto('/chats');
  await page.getByRole('button', { name: /Neel Tailors, Second.*Pending/ }).click();
  await expect(getBubbles(page, 'Pending')).toHaveCount(2);

  page.goOnline();
  await shopPage.getByRole('button', { name: 'Sana, 2 unread, Second' }).click();
  await expect(getBubbles(shopPage)).toHaveText([/Second/, /First/]);
  await expect(getBubbles(page, 'Read')).toHaveText([/Second/, /First/]);
});

test('an order’s card keeps its details after an offline restart', async ({ server, openApp }) => {
  const { threadId, ...parties } = await createChatParties(server);
  const { id: orderId, number } = await createOrder(parties, { status: 'cutting' });
  await createMessages(server, parties.owner, threadId, [{ text: 'Which lining?', orderId }]);
  const page = await openApp({ account: parties.customer, path: `/chats/${threadId}` });
  const card = page.getByRole('button', { name: `Order #${number} Cutting` });
  await expect(card).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Which lining?'));

  page.goOffline();
  await page.reload();

  await expect(card).toBeVisible();
});

test('chat and booking work while the system falsely reports no connection', async ({
  server,
  openApp,
}) => {
  const { customer, owner, threadId } = await createChatParties(server);
  const page = await openApp({
    account: customer,
    path: `/chats/${threadId}`,
    // NetInfo reads this property in a browser.
    preparePage: (newPage) =>
      newPage.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false })),
  });

  await sendText(page, 'Salaam');
  await expect(getBubbles(page, /Salaam.*Sent/)).toBeVisible();

  await page.goto(`/shops/${owner.shop.id}/book`);
  await page.getByRole('radio', { name: 'Bridal' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('heading', { name: /Order #/ })).toBeVisible();
});

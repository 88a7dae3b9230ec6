import { LIMITS } from '../../domain/limits';
import { createImage, createOrder } from '../support/factories';
import {
  buildNumberedTexts,
  createChatParties,
  createMessages,
  getStoredTexts,
} from '../support/messageFactories';
import { getBubbles, getComposer, sendText, setForeground } from './support/chat';
import { expect, test } from './support/fixtures';
import { getTab } from './support/locators';
import { choosePhotos } from './support/photos';

test('a photo is retried after a failed upload, and opens full screen', async ({
  server,
  openApp,
}) => {
  const { customer, threadId } = await createChatParties(server);
  const page = await openApp({ account: customer, path: `/chats/${threadId}` });
  await sendText(page, 'Like this');
  await expect(getBubbles(page, 'Sent')).toBeVisible();
  await page.route(`${page.apiUrl}/media`, (route) => route.abort(), { times: 1 });

  await choosePhotos(
    page.getByRole('button', { name: 'Send photos' }),
    await createImage(640, 480).jpeg().toBuffer(),
  );
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).dblclick();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: /You: Photo.*Sent/ }).click();

  await expect(page.getByRole('dialog').locator('img').first()).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  expect(await getStoredTexts(server, threadId)).toEqual(['Like this', 'photo']);
});

test('a chat opened from an order attaches its card to the next message only', async ({
  server,
  openApp,
}) => {
  const parties = await createChatParties(server);
  const order = await createOrder(parties, { status: 'cutting' });
  const page = await openApp({ account: parties.owner, path: `/orders/${order.id}` });
  await page.getByRole('button', { name: /Chat/ }).click();
  await expect(page.getByRole('heading', { name: 'Sana' })).toBeVisible();

  await sendText(page, 'Which lining?');
  await sendText(page, 'Silk or cotton?');
  await expect(getBubbles(page, 'Sent')).toHaveCount(2);

  const cards = page.getByRole('button', { name: `Order #${order.number} Cutting` });
  await expect(cards).toHaveCount(1);
  await cards.click();
  await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
});

test('blocking closes the chat for both parties until it is undone', async ({
  server,
  openApp,
}) => {
  const { customer, owner, threadId } = await createChatParties(server);
  await createMessages(server, customer, threadId, ['Salaam']);
  const page = await openApp({ account: customer, path: `/chats/${threadId}` });
  const shopPage = await openApp({ account: owner, path: `/chats/${threadId}` });

  await shopPage.getByRole('button', { name: 'Chat options' }).click();
  await shopPage.getByRole('button', { name: 'Block chat' }).click();
  await expect(page.getByText('This chat has been blocked')).toBeVisible();
  await expect(getComposer(page)).toBeHidden();

  await shopPage.getByRole('button', { name: 'Unblock', exact: true }).click();
  await sendText(page, 'Thank you');
  await expect(getBubbles(shopPage, 'Thank you')).toBeVisible();
});

test('a deleted account’s messages are erased, and its chat is read-only', async ({
  server,
  openApp,
}) => {
  const { customer, owner, threadId } = await createChatParties(server);
  await createMessages(server, customer, threadId, ['House 12, Model Town']);
  const page = await openApp({ account: owner, path: `/chats/${threadId}` });
  await expect(getBubbles(page, 'Model Town')).toBeVisible();

  await customer.delete('/users/me');

  await expect(getBubbles(page)).toHaveAccessibleName(/Former customer: This message was deleted/);
  await expect(getComposer(page)).toBeHidden();
});

test('scrolling up loads older messages', async ({ server, openApp }) => {
  const { customer, threadId } = await createChatParties(server);
  await createMessages(
    server,
    customer,
    threadId,
    buildNumberedTexts(70),
    new Date('2024-03-05T10:00:00Z'),
  );
  const page = await openApp({ account: customer, path: `/chats/${threadId}` });
  await getBubbles(page, 'Message 70,').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByRole('heading', { name: '5 Mar 2024' })).toBeInViewport({
      timeout: 200,
    });
    await expect(getBubbles(page, 'Message 1,')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await page.getByRole('button', { name: 'Go to the newest message' }).click();
  await expect(getBubbles(page, 'Message 70,')).toBeInViewport();
});

test('text over the limit is refused, and kept as a draft across a reload', async ({
  server,
  openApp,
}) => {
  const { customer, threadId } = await createChatParties(server);
  const page = await openApp({ account: customer, path: `/chats/${threadId}` });
  const text = 'x'.repeat(LIMITS.messageLength + 1);

  await getComposer(page).fill(text);
  await page.reload();

  await expect(getComposer(page)).toHaveValue(text);
  await expect(page.getByRole('alert')).toHaveText('A message can have at most 4,000 characters.');
  await expect(page.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test('the badge counts unread messages until their thread is opened', async ({
  server,
  openApp,
}) => {
  const { customer, owner, threadId } = await createChatParties(server);
  const page = await openApp({ account: owner, path: '/chats' });
  await expect(page.getByText('No chats yet')).toBeVisible();

  await createMessages(server, customer, threadId, ['Salaam', 'Are you open?']);
  await expect(getTab(page, 'Chats, 2 unread')).toBeVisible();
  await page.getByRole('button', { name: 'Sana, 2 unread, Are you open?' }).click();
  await expect(page.getByText('2 unread messages')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getTab(page, 'Chats')).toBeVisible();
});

test('an open thread is not read while the app is in the background', async ({
  server,
  openApp,
}) => {
  const { customer, owner, threadId } = await createChatParties(server);
  const getUnreadCount = async () => (await owner.get('/threads')).body.unreadCount;
  await createMessages(server, customer, threadId, ['Salaam']);
  const page = await openApp({ account: owner, path: `/chats/${threadId}` });
  await expect.poll(getUnreadCount).toBe(0);

  await setForeground(page, false);
  await createMessages(server, customer, threadId, ['Are you open?']);
  await expect(getBubbles(page, 'Are you open?')).toBeVisible();
  await createMessages(server, customer, threadId, ['Hello?']);
  await expect(getBubbles(page, 'Hello?')).toBeVisible();
  expect(await getUnreadCount()).toBe(2);

  await setForeground(page, true);
  await expect.poll(getUnreadCount).toBe(0);
});

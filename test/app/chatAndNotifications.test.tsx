import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createAppFixture } from './support/appFixture';
import { flushUpdates, renderApp } from './support/renderApp';

const NOTIFICATION_TITLE = 'Come for the fitting';
const MESSAGE_TEXT = 'Which buttons?';

async function renderCustomerApp(getPath) {
  const fixture = await createAppFixture();
  const { server, customer, order, threadId } = fixture;
  const { services, chatServer } = await renderApp(server, {
    account: customer,
    path: getPath(fixture),
  });

  async function receiveNotification() {
    const [earlier] = server.records.notifications;
    const notification = { ...earlier, id: randomUUID(), title: NOTIFICATION_TITLE, readAt: null };
    await act(async () => services.push.simulate(notification));
    await flushUpdates();
    return notification;
  }

  async function receiveMessage() {
    const event = {
      type: 'message',
      kind: 'text',
      threadId,
      clientId: randomUUID(),
      text: MESSAGE_TEXT,
    };
    await act(async () => chatServer.connectUser(order.shopOwnerId).send(event));
    await flushUpdates();
  }

  return { receiveNotification, receiveMessage };
}

test('with notifications off there are badges but no toasts', async () => {
  const { receiveNotification, receiveMessage } = await renderCustomerApp(() => 'account');
  fireEvent.press(await screen.findByRole('switch', { name: /Notifications/ }));
  await flushUpdates();

  await receiveNotification();
  expect(screen.getByLabelText('Orders, 1 unread')).toBeOnTheScreen();
  expect(screen.queryByText(NOTIFICATION_TITLE)).toBeNull();

  await receiveMessage();
  expect(screen.getByLabelText('Chats, 2 unread')).toBeOnTheScreen();
  expect(screen.queryByText(MESSAGE_TEXT)).toBeNull();
});

test('a notification about the order on screen is announced and marked read', async () => {
  const { receiveNotification } = await renderCustomerApp(({ order }) => `orders/${order.id}`);
  const notification = await receiveNotification();
  await flushUpdates();
  expect(screen.getByText(NOTIFICATION_TITLE)).toBeOnTheScreen();
  expect(notification.readAt).not.toBeNull();
});

test('a notification about another order stays unread', async () => {
  const { receiveNotification } = await renderCustomerApp(
    ({ deliveredOrder }) => `orders/${deliveredOrder.id}`,
  );
  const notification = await receiveNotification();
  await flushUpdates();
  expect(notification.readAt).toBeNull();
});

test('the toast of a message opens its chat', async () => {
  const { receiveMessage } = await renderCustomerApp(() => 'account');
  await receiveMessage();
  fireEvent.press(screen.getByText(MESSAGE_TEXT));
  await flushUpdates();
  expect(screen.getByText('The lace has arrived.')).toBeOnTheScreen();
});

test('a message in the open chat shows as a bubble only', async () => {
  const { receiveMessage } = await renderCustomerApp(({ threadId }) => `chats/${threadId}`);
  await receiveMessage();
  expect(screen.getAllByText(MESSAGE_TEXT)).toHaveLength(1);
});

test('a link with a malformed thread id says that there is no such chat', async () => {
  await renderCustomerApp(() => 'chats/constructor');
  expect(await screen.findByText('We couldn’t find that chat')).toBeOnTheScreen();
});

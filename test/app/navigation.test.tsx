import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAccountKey } from '../../src/services/storage/storageService';
import { signUp } from '../support/apiFactories';
import { createAppFixture } from './support/appFixture';
import { flushUpdates, renderApp } from './support/renderApp';
import { signInAs } from './support/signIn';

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
  await flushUpdates();
}

async function storeDraft({ session, storage }) {
  const key = getAccountKey(session.getSession().user.id, 'draft');
  await storage.writeValue(key, 1, 'Maroon silk');
  return () => storage.readValue(key, 1);
}

test('a link that arrives while signed out opens after sign-in', async () => {
  const { server, customer, order } = await createAppFixture();
  const { openLink } = await renderApp(server);
  await openLink(`orders/${order.id}`);
  await signInAs(server, customer);
  expect(await screen.findByText(`Order #${order.number}`)).toBeOnTheScreen();
});

test('a link opens while the app is running', async () => {
  const { server, customer, threadId } = await createAppFixture();
  const { openLink } = await renderApp(server, { account: customer });
  await openLink(`chats/${threadId}`);
  expect(await screen.findByText('The lace has arrived.')).toBeOnTheScreen();
});

test('a link to another role’s screen opens the first tab', async () => {
  const { server, verifier, order } = await createAppFixture();
  await renderApp(server, { account: verifier, path: `orders/${order.id}` });
  expect(await screen.findByText('Kaj Button')).toBeOnTheScreen();
});

test('the next account gets neither the link nor the cached data of the previous one', async () => {
  const { server, customer } = await createAppFixture();
  await renderApp(server, { account: customer, path: 'measurements' });
  await screen.findByText('Ammi');
  await pressText('Account');
  await pressText('Sign out');

  await signInAs(server, await signUp(server, 'customer', 'Hamza'));
  expect(await screen.findByLabelText('Discover')).toBeSelected();
  await pressText('Measurements');
  expect(await screen.findByText('Add your first profile')).toBeOnTheScreen();
});

test('signing out removes the account’s data from the device', async () => {
  const { server, customer } = await createAppFixture();
  const { services } = await renderApp(server, { account: customer, path: 'account' });
  const readDraft = await storeDraft(services);
  await pressText('Sign out');
  expect(await readDraft()).toBeNull();
  expect(services.photos.deleteAccountPhotos).toHaveBeenCalled();
});

test('a 401 keeps the account’s data on the device', async () => {
  const { server, customer } = await createAppFixture();
  const { services } = await renderApp(server, { account: customer, path: 'account' });
  const readDraft = await storeDraft(services);
  await customer.api.auth.signOut();
  await pressText('Measurements');
  await screen.findByText('Send code');
  expect(await readDraft()).toBe('Maroon silk');
});

test('signing out asks first while a message is unsent', async () => {
  const { server, customer, threadId } = await createAppFixture();
  const { socket, openLink } = await renderApp(server, {
    account: customer,
    path: `chats/${threadId}`,
  });
  jest.spyOn(socket, 'isOpen').mockReturnValue(false);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Is it ready?');
  await act(async () => fireEvent.press(screen.getByLabelText('Send message')));
  await openLink('account');
  await pressText('Sign out');
  expect(screen.getByText('Sign out with unsent messages?')).toBeOnTheScreen();
});

test('a stale list reloads when its screen regains the focus', async () => {
  const { server, customer } = await createAppFixture();
  await renderApp(server, { account: customer, path: 'measurements' });
  await screen.findByText('Ammi');
  await pressText('Account');
  await customer.api.measurements.createProfile({ label: 'Khala', unit: 'in' });
  jest.setSystemTime(Date.now() + 20_000);
  await pressText('Measurements');
  expect(await screen.findByText('Khala')).toBeOnTheScreen();
});

import { expect, it, vi } from 'vitest';
import { createCustomer, createOrder, createParties } from '../../support/factories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { openDevice, pollValue } from './testDevice';

const server = setUpTestServer();

function getDeviceTokens(account) {
  return server.db.query('SELECT token, platform FROM device_tokens WHERE user_id = $1', [
    account.id,
  ]);
}

it('registers the same device token after a restart', async () => {
  const customer = await createCustomer(server);
  const device = await openDevice(server, customer);
  await device.push.register(customer.id);
  const [{ token }] = await getDeviceTokens(customer);
  await device.stop();

  const restarted = await openDevice(server, customer, { store: device.store });
  await restarted.push.register(customer.id);

  expect(await getDeviceTokens(customer)).toEqual([{ token, platform: 'android' }]);
});

it('removes the device token on unregister', async () => {
  const customer = await createCustomer(server);
  const { push } = await openDevice(server, customer);
  await push.register(customer.id);

  await push.unregister();

  expect(await getDeviceTokens(customer)).toEqual([]);
});

it('delivers a notification over the socket that chat uses', async () => {
  const parties = await createParties(server);
  const device = await openDevice(server, parties.owner);
  const notifications = [];
  device.push.onNotification((notification) => notifications.push(notification));

  const order = await createOrder(parties);

  await pollValue(() => notifications).toMatchObject([{ kind: 'order_booked', orderId: order.id }]);
});

async function receiveWithoutListener() {
  const parties = await createParties(server);
  const device = await openDevice(server, parties.owner);
  const eventTypes = [];
  device.socket.onEvent(({ type }) => eventTypes.push(type));
  await createOrder(parties);
  await pollValue(() => eventTypes).toContain('notification');
  return device;
}

it('delivers a notification that preceded the first listener, once', async () => {
  const { push } = await receiveWithoutListener();
  const listener = vi.fn();

  push.onNotification(listener)();
  push.onNotification(listener);

  expect(listener).toHaveBeenCalledOnce();
});

it('drops an undelivered notification when the session ends', async () => {
  const device = await receiveWithoutListener();
  const listener = vi.fn();

  await device.stop();
  device.push.onNotification(listener);

  expect(listener).not.toHaveBeenCalled();
});

import { readdir } from 'node:fs/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { dumpDatabase } from '../support/databaseDump';
import {
  buildBooking,
  createCustomer,
  createImage,
  createMeasurementProfile,
  createOrder,
  createShopOwner,
  createUploadForm,
  uploadImage,
} from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { REVIEW_TEXT } from '../support/reviewFactories';
import { setUpTestServer } from '../support/setUpTestServer';
import { buildMessage, getThreadId, openSocket } from '../support/testSocket';

const server = setUpTestServer();
afterEach(() => void vi.restoreAllMocks());

/** Makes the next call of `object[method]` wait for `interruption` before it runs. */
function interruptNextCall(object, method, interruption) {
  const original = object[method];
  vi.spyOn(object, method).mockImplementationOnce(async (...callArguments) => {
    await interruption();
    return original(...callArguments);
  });
}

async function postImage(account) {
  return account.post('/media', createUploadForm(await createImage().jpeg().toBuffer()));
}

test('requests that race with the deletion neither fail nor leave personal data', async () => {
  const owner = await createShopOwner(server);
  for (let round = 0; round < 8; round++) {
    const customer = await createCustomer(server, 'Mahnoor');
    const parties = { customer, owner };
    const profile = await createMeasurementProfile(customer, { label: 'Mahnoor' });
    const details = {
      measurementProfileId: profile.id,
      referencePhotoUrls: [await uploadImage(customer)],
    };
    const [quoted, ready, delivered] = await Promise.all(
      ['quoted', 'ready', 'delivered'].map((status) =>
        createOrder(parties, { ...details, status }),
      ),
    );
    const socket = await openSocket(server, customer);
    const postMove = (party, { id, version }, status) =>
      party.post(`/orders/${id}/status`, { status, version });
    const requests = [
      () => postImage(customer),
      () => postMove(customer, quoted, 'accepted'),
      () => postMove(owner, ready, 'delivered'),
      () => customer.post('/orders', buildBooking(owner.shop.id, details)),
      () => customer.post('/reviews', { orderId: delivered.id, stars: 5, text: REVIEW_TEXT }),
      () => customer.post('/measurements', { label: 'Mahnoor', unit: 'cm' }),
      () => customer.patch('/users/me', { displayName: 'Mahnoor Q' }),
      () => owner.post('/notifications/read', { all: true }),
    ];
    requests.splice(round, 0, () => customer.delete('/users/me'));

    const responses = Promise.all(requests.map((sendRequest) => sendRequest()));
    socket.sendEvent(buildMessage(getThreadId(parties), 'This is Mahnoor'));
    expect((await responses).filter(({ status }) => status >= 500)).toEqual([]);
    const activeOrders = await getAllItems(owner, '/orders?group=active');
    await Promise.all(activeOrders.map((order) => getBody(postMove(owner, order, 'cancelled'))));
  }
  expect(await dumpDatabase(server.db)).not.toMatch(/mahnoor/i);
  expect(await readdir(server.mediaDirectory)).toEqual([]);
});

test.each([
  ['still arriving', ({ limiters }) => limiters.uploads, 'consume'],
  ['being written', ({ mediaFiles }) => mediaFiles, 'write'],
])('an upload that is %s during the deletion leaves no file', async (_name, getTarget, method) => {
  const customer = await createCustomer(server);
  interruptNextCall(getTarget(server.services), method, () => customer.delete('/users/me'));
  expect((await postImage(customer)).status).toBe(401);
  expect(await readdir(server.mediaDirectory)).toEqual([]);
});

test('a committed deletion is reported as done even if removing its files fails', async () => {
  const customer = await createCustomer(server);
  await uploadImage(customer);
  vi.spyOn(server.services.mediaFiles, 'remove').mockRejectedValueOnce(new Error('EIO'));
  expect((await customer.delete('/users/me')).status).toBe(204);
});

import { expect, it, vi } from 'vitest';
import { createShopOwner } from '../../support/factories';
import { createChatParties, getStoredTexts } from '../../support/messageFactories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { getThreadId } from '../../support/testSocket';
import { openDevice, pollValue } from './testDevice';

const server = setUpTestServer();

/** Queues a photo whose upload fails, and the text 'A' behind it. */
async function queueFailedPhoto() {
  const { customer, threadId } = await createChatParties(server);
  const device = await openDevice(server, customer);
  vi.spyOn(server.services.limiters.uploads, 'consume').mockRejectedValueOnce(
    new Error('Injected failure.'),
  );
  await device.sendPhoto(threadId);
  await device.chat.sendText({ threadId }, 'A');
  const [{ clientId }] = device.getState().outbox;
  await pollValue(() => device.getState().uploadFailures).toHaveProperty([clientId]);
  return { device, customer, threadId, clientId };
}

it('holds back only its own thread behind a failed photo', async () => {
  const { device, customer, threadId } = await queueFailedPhoto();
  const otherThreadId = getThreadId({ customer, owner: await createShopOwner(server) });

  await device.chat.sendText({ threadId: otherThreadId }, 'B');

  await pollValue(() => getStoredTexts(server, otherThreadId)).toEqual(['B']);
  expect(await getStoredTexts(server, threadId)).toEqual([]);
});

it('sends a failed photo in its original position on a retry', async () => {
  const { device, threadId, clientId } = await queueFailedPhoto();

  device.chat.retryMessage(clientId);

  await pollValue(() => getStoredTexts(server, threadId)).toEqual(['photo', 'A']);
});

it('retries a failed photo after a reconnect', async () => {
  const { device, threadId } = await queueFailedPhoto();

  await device.goOffline();
  device.goOnline();

  await pollValue(() => getStoredTexts(server, threadId)).toEqual(['photo', 'A']);
});

it('releases the thread when a failed photo is removed', async () => {
  const { device, threadId, clientId } = await queueFailedPhoto();

  await device.chat.discardMessage(clientId);

  await pollValue(() => getStoredTexts(server, threadId)).toEqual(['A']);
});

it('skips a file that the server refuses', async () => {
  const { customer, threadId } = await createChatParties(server);
  const device = await openDevice(server, customer);

  await device.sendPhoto(threadId, Buffer.from('not an image'));
  await device.chat.sendText({ threadId }, 'A');

  await pollValue(() => device.getTexts(threadId)).toEqual(['A']);
  expect(device.getState().outbox[0].refusalReason).toMatch(/JPEG/);
});

it('uploads the local file again when its upload has expired', async () => {
  const { customer, owner, threadId } = await createChatParties(server);
  const device = await openDevice(server, customer);
  device.link.dropsOutgoing = ({ type }) => type === 'message';
  await device.sendPhoto(threadId);
  await pollValue(() => device.getState().outbox[0].content.imageUrl).not.toBeNull();
  await device.goOffline();
  const mediaId = device.getState().outbox[0].content.imageUrl.replace('/media/', '');
  await server.db.query('DELETE FROM media WHERE id = $1', [mediaId]);

  device.link.dropsOutgoing = () => false;
  device.goOnline();
  await device.waitForEmptyOutbox();

  const [{ imageUrl }] = device.getState().histories[threadId];
  expect((await owner.get(imageUrl)).status).toBe(200);
});

it('deletes the local file once the photo is sent', async () => {
  const { customer, threadId } = await createChatParties(server);
  const device = await openDevice(server, customer);

  await device.sendPhoto(threadId);

  await pollValue(() => device.photoFiles.size).toBe(0);
  expect(await getStoredTexts(server, threadId)).toEqual(['photo']);
});

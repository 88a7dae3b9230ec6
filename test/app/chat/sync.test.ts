import { describe, expect, it, vi } from 'vitest';
import { LIMITS } from '../../../domain/limits';
import { createRateRefusal } from '../../../server/errors';
import { getAccountKey } from '../../../src/services/storage/storageService';
import { createCustomer, createShopOwner } from '../../support/factories';
import {
  buildNumberedTexts,
  createChatParties,
  createMessages,
} from '../../support/messageFactories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { getThreadId, openSocket } from '../../support/testSocket';
import { openDevice, pollValue } from './testDevice';

const server = setUpTestServer();

/** The owner's device, once it holds the customer's first message, 'A'. */
async function openSyncedDevice() {
  const { customer, owner, threadId } = await createChatParties(server);
  const sendAsCustomer = (...texts) => createMessages(server, customer, threadId, texts);
  await sendAsCustomer('A');
  const device = await openDevice(server, owner);
  await pollValue(() => device.getTexts(threadId)).toEqual(['A']);
  const getServerUnreadCount = async () => (await owner.get('/threads')).body.unreadCount;
  return { device, customer, owner, threadId, sendAsCustomer, getServerUnreadCount };
}

async function createBusyShop(threadCount, texts) {
  const owner = await createShopOwner(server);
  for (let index = 0; index < threadCount; index += 1) {
    const customer = await createCustomer(server);
    await createMessages(server, customer, getThreadId({ customer, owner }), texts);
  }
  return owner;
}

function readCache(device, account) {
  return device.store.getItem(getAccountKey(account.id, 'chat/recent'));
}

describe('catching up', () => {
  it('fetches what arrived while offline, across pages', async () => {
    const { device, threadId, sendAsCustomer } = await openSyncedDevice();
    const missedTexts = buildNumberedTexts(LIMITS.pageSize + 20);
    await device.goOffline();
    await sendAsCustomer(...missedTexts);

    device.goOnline();

    await pollValue(() => device.getTexts(threadId)).toEqual(['A', ...missedTexts]);
  });

  it('detects a missed event from the gap in seq', async () => {
    const { device, threadId, sendAsCustomer } = await openSyncedDevice();
    device.link.dropsIncoming = ({ message }) => message?.text === 'B';

    await sendAsCustomer('B', 'C');

    await pollValue(() => device.getTexts(threadId)).toEqual(['A', 'B', 'C']);
    expect(device.getUnreadCount()).toBe(3);
  });

  it('repeats a catch-up that fails', async () => {
    const { device, threadId, sendAsCustomer } = await openSyncedDevice();
    await device.goOffline();
    await sendAsCustomer('B');
    vi.spyOn(device.api.threads, 'listThreads').mockRejectedValueOnce(
      new Error('Injected failure.'),
    );

    device.goOnline();

    await pollValue(() => device.getTexts(threadId)).toEqual(['A', 'B']);
  });

  it('keeps a message that overtakes a slow response', async () => {
    const { device, sendAsCustomer } = await openSyncedDevice();
    const stalePage = await device.api.threads.listThreads({});
    vi.spyOn(device.api.threads, 'listThreads').mockImplementationOnce(async () => {
      await sendAsCustomer('B');
      await pollValue(device.getUnreadCount).toBe(2);
      return stalePage;
    });

    await device.chat.syncThreads();

    expect(device.getUnreadCount()).toBe(2);
  });

  it('erases the loaded messages of a deleted account', async () => {
    const { device, customer, threadId } = await openSyncedDevice();
    await device.chat.sendText({ threadId }, 'B');
    await device.waitForEmptyOutbox();

    await customer.delete('/users/me');

    await pollValue(() => device.getTexts(threadId)).toEqual([null, 'B']);
  });
});

describe('unread counts', () => {
  it('counts what arrived in the background until it is read, also after a restart', async () => {
    const { device, owner, threadId, sendAsCustomer, getServerUnreadCount } =
      await openSyncedDevice();
    device.appState.setForeground(false);
    await sendAsCustomer('B');
    await pollValue(device.getUnreadCount).toBe(2);

    device.appState.setForeground(true);
    device.chat.markThreadRead(threadId);
    expect(device.getUnreadCount()).toBe(0);
    await pollValue(getServerUnreadCount).toBe(0);
    await device.stop();

    const restarted = await openDevice(server, owner, { store: device.store });
    await restarted.chat.syncThreads();
    expect(restarted.getUnreadCount()).toBe(0);
  });

  it('follows a read on the user’s other device', async () => {
    const { device, owner, threadId } = await openSyncedDevice();
    const otherDevice = await openDevice(server, owner);
    await pollValue(otherDevice.getUnreadCount).toBe(1);

    device.chat.markThreadRead(threadId);

    await pollValue(otherDevice.getUnreadCount).toBe(0);
  });

  it('keeps the badge clear after a read made offline', async () => {
    const { device, threadId, getServerUnreadCount } = await openSyncedDevice();
    await device.goOffline();
    device.chat.markThreadRead(threadId);

    device.goOnline();

    await pollValue(getServerUnreadCount).toBe(0);
    expect(device.getUnreadCount()).toBe(0);
  });

  it('repeats a read that was rate-limited', async () => {
    const { device, owner, threadId } = await openSyncedDevice();
    const observer = await openSocket(server, owner);
    vi.spyOn(server.services.limiters.calls, 'consume').mockRejectedValueOnce(
      createRateRefusal('Too many requests.', 1),
    );

    device.chat.markThreadRead(threadId);
    await observer.waitForEvent('read');

    expect(device.link.sentEvents.filter(({ type }) => type === 'read')).toHaveLength(2);
  });

  it('applies an offline read only to the messages that were seen', async () => {
    const { device, threadId, sendAsCustomer, getServerUnreadCount } = await openSyncedDevice();
    await device.goOffline();
    device.chat.markThreadRead(threadId);
    await sendAsCustomer('B', 'C');

    device.goOnline();

    await pollValue(getServerUnreadCount).toBe(2);
    expect(device.getUnreadCount()).toBe(2);
  });

  it('counts each thread once, before and after its page is loaded', async () => {
    const device = await openDevice(server, await createBusyShop(23, ['A']));
    await pollValue(device.getUnreadCount).toBe(23);
    expect(Object.keys(device.getState().threads)).toHaveLength(20);

    await device.chat.loadMoreThreads();

    expect(Object.keys(device.getState().threads)).toHaveLength(23);
    expect(device.getUnreadCount()).toBe(23);
  });
});

describe('the offline cache', () => {
  it('restores recent threads and messages without a connection', async () => {
    const { device, owner, threadId, sendAsCustomer } = await openSyncedDevice();
    await sendAsCustomer('Cached');
    await pollValue(() => readCache(device, owner)).toContain('Cached');
    await device.stop();

    const restarted = await openDevice(server, owner, { store: device.store, isOffline: true });

    await pollValue(() => restarted.getTexts(threadId)).toEqual(['A', 'Cached']);
    expect(restarted.getUnreadCount()).toBe(2);
  });

  it('stays under 1.2 MB with the longest messages in three-byte characters', async () => {
    const owner = await createBusyShop(22, Array(10).fill('ﷺ'.repeat(LIMITS.messageLength)));
    const device = await openDevice(server, owner);
    await device.chat.syncThreads();
    await device.chat.loadMoreThreads();
    const threadIds = Object.keys(device.getState().threads);
    await Promise.all(threadIds.map(device.chat.syncThread));

    await device.chat.sendText({ threadId: threadIds[0] }, 'Latest');
    await pollValue(async () => (await readCache(device, owner))?.includes('Latest')).toBe(true);

    expect(Buffer.byteLength(await readCache(device, owner))).toBeLessThan(1_200_000);
  });
});

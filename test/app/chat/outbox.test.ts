import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createRateRefusal } from '../../../server/errors';
import { startServer } from '../../../server/server';
import { clearAccount } from '../../../src/services/session/clearAccount';
import { createCustomer, createShopOwner, signIn } from '../../support/factories';
import { createChatParties, createMessages, getStoredTexts } from '../../support/messageFactories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { getThreadId } from '../../support/testSocket';
import { openDevice, pollValue } from './testDevice';

const server = setUpTestServer();

describe('delivery', () => {
  it('keeps the order of queued messages and one sent as the connection returns', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer, { isOffline: true });
    await device.chat.sendText({ threadId }, 'A');
    await device.sendPhoto(threadId);
    await device.chat.sendText({ threadId }, 'B');

    const unsubscribe = device.socket.onOpenChange(() => {
      unsubscribe();
      void device.chat.sendText({ threadId }, 'C');
    });
    device.goOnline();
    await device.waitForEmptyOutbox();

    expect(await getStoredTexts(server, threadId)).toEqual(['A', 'photo', 'B', 'C']);
  });

  it('sends each queued message once after a restart', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer, { isOffline: true });
    await device.chat.sendText({ threadId }, 'A');
    await device.chat.sendText({ threadId }, 'B');
    await device.stop();

    const restarted = await openDevice(server, customer, { store: device.store });
    await restarted.waitForEmptyOutbox();

    expect(await getStoredTexts(server, threadId)).toEqual(['A', 'B']);
  });

  it('keeps one message when its ack is lost and the server restarts', async () => {
    const { customer, owner, threadId } = await createChatParties(server);
    const firstRun = await startServer(server.options);
    const device = await openDevice(firstRun, customer);
    device.link.dropsIncoming = ({ type }) => type === 'ack';
    await device.chat.sendText({ threadId }, 'A');
    await pollValue(() => getStoredTexts(server, threadId)).toEqual(['A']);

    await firstRun.close();
    device.link.dropsIncoming = () => false;
    const secondRun = await startServer({
      ...server.options,
      port: Number(new URL(firstRun.url).port),
    });
    onTestFinished(secondRun.close);
    await device.waitForEmptyOutbox();

    const { body: thread } = await owner.get(`/threads/${threadId}`);
    expect(device.getState().histories[threadId]).toEqual([thread.lastMessage]);
    expect(thread.unread[owner.id]).toBe(1);
  });

  it('reconnects and delivers once when the link silently drops frames', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer);
    const deadConnectionNumber = device.link.connectionCount;
    device.link.dropsOutgoing = () => device.link.connectionCount === deadConnectionNumber;

    await device.chat.sendText({ threadId }, 'A');
    await device.waitForEmptyOutbox();

    expect(device.link.connectionCount).toBeGreaterThan(deadConnectionNumber);
    expect(await getStoredTexts(server, threadId)).toEqual(['A']);
  });

  it('waits for the rate limit instead of dropping or reordering', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer);
    vi.spyOn(server.services.limiters.messages, 'consume').mockRejectedValueOnce(
      createRateRefusal('Too many messages.', 1),
    );

    await device.chat.sendText({ threadId }, 'A');
    await device.chat.sendText({ threadId }, 'B');
    await device.waitForEmptyOutbox();

    expect(device.link.sentEvents.flatMap(({ text }) => text ?? [])).toEqual(['A', 'A', 'B']);
    expect(await getStoredTexts(server, threadId)).toEqual(['A', 'B']);
  });

  it('sends text exactly as written', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer);
    const text = ' Call 0300-1234567 or sana@example.com\nشکریہ <b>🧵</b> ';

    await device.chat.sendText({ threadId }, text);

    await pollValue(() => getStoredTexts(server, threadId)).toEqual([text]);
  });

  it('reports a message that could not be stored, and still sends it', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer);
    vi.spyOn(device.store, 'setItem').mockRejectedValue(new Error('The disk is full.'));

    expect(await device.chat.sendText({ threadId }, 'A')).toBe(false);
    await pollValue(() => getStoredTexts(server, threadId)).toEqual(['A']);
  });
});

describe('a refused message', () => {
  it('has a reason, and does not hold back the next one', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer);

    await device.chat.sendText({ threadId, orderId: device.createId() }, 'A');
    await device.chat.sendText({ threadId }, 'B');

    await pollValue(() => device.getTexts(threadId)).toEqual(['B']);
    expect(device.getState().outbox).toMatchObject([
      { refusalReason: 'We couldn’t find that order.' },
    ]);
  });

  it('is sent on a retry once the cause is gone', async () => {
    const { customer, owner, threadId } = await createChatParties(server);
    await createMessages(server, customer, threadId, ['A']);
    await owner.put(`/threads/${threadId}/block`);
    const device = await openDevice(server, customer);
    await device.chat.sendText({ threadId }, 'B');
    await pollValue(() => device.getState().outbox[0].refusalReason).toMatch(/blocked/);

    await owner.delete(`/threads/${threadId}/block`);
    device.chat.retryMessage(device.getState().outbox[0].clientId);

    await pollValue(() => getStoredTexts(server, threadId)).toEqual(['A', 'B']);
  });
});

describe('accounts', () => {
  it('neither sends nor shows one account’s queue under the next account', async () => {
    const owner = await createShopOwner(server);
    const [first, second] = [await createCustomer(server), await createCustomer(server)];
    const device = await openDevice(server, first, { isOffline: true });
    await device.chat.sendText({ threadId: getThreadId({ customer: first, owner }) }, 'First');

    await device.session.startSession(second);
    device.goOnline();
    await device.chat.sendText({ threadId: getThreadId({ customer: second, owner }) }, 'Second');
    await device.waitForEmptyOutbox();

    expect(JSON.stringify([device.link.sentEvents, device.getState()])).not.toContain('First');
  });

  it('keeps the queue when the server ends the session, and sends it at the next sign-in', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer, { isOffline: true });
    await device.chat.sendText({ threadId }, 'A');
    await customer.post('/auth/sign-out');
    device.goOnline();
    await pollValue(device.session.getSession).toBeNull();

    await device.session.startSession(await signIn(server, customer.user));

    await pollValue(() => getStoredTexts(server, threadId)).toEqual(['A']);
  });

  it('leaves no message, draft or photo on the device after signing out', async () => {
    const { customer, threadId } = await createChatParties(server);
    const device = await openDevice(server, customer, { isOffline: true });
    const { chat } = device;
    await device.sendPhoto(threadId);

    await clearAccount(device, customer.id);
    chat.setDraft(threadId, 'A late write');

    expect(await device.store.getAllKeys()).toEqual([]);
    expect(device.photoFiles.size).toBe(0);
  });
});

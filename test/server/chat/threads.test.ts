import { describe, expect, test } from 'vitest';
import { advanceReadSeq } from '../../../server/db/threads';
import { createCustomer, createShopOwner, signIn } from '../../support/factories';
import { getAllItems, getBody } from '../../support/httpClient';
import { setUpTestServer } from '../../support/setUpTestServer';
import { buildMessage, getThreadId, openSocket, sendMessageAs } from '../../support/testSocket';
import { buildMessages, connectParties, createRange, startPeerServer } from './chatFixtures';

const server = setUpTestServer();

/** A thread in which the customer has sent `messageCount` messages. */
async function createThread(messageCount) {
  const chat = await connectParties(server);
  const texts = createRange(messageCount).map(String);
  await chat.customerSocket.sendMessages(buildMessages(chat.threadId, texts));
  return { ...chat, path: `/threads/${chat.threadId}` };
}

describe('thread list', () => {
  test('is empty for a new account', async () => {
    const page = await getBody((await createCustomer(server)).get('/threads'));

    expect(page).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
  });

  test('describes a thread by names, last message and read state, with no contact', async () => {
    const { customer, owner, threadId, path, ownerSocket } = await createThread(2);
    const [, lastMessage] = await ownerSocket.waitForMessages(2);

    const expected = {
      id: threadId,
      customerId: customer.id,
      customerName: 'Sana',
      customerPhotoUrl: null,
      shopId: owner.shop.id,
      shopOwnerId: owner.id,
      shopName: 'Neel Tailors',
      shopPhotoUrl: null,
      lastMessage,
      lastMessageAt: lastMessage.sentAt,
      unread: { [customer.id]: 0, [owner.id]: 2 },
      readSeq: { [customer.id]: 0, [owner.id]: 0 },
      blockedBy: [],
      isReadOnly: false,
    };
    expect((await getBody(owner.get('/threads'))).items).toEqual([expected]);
    expect(await getBody(customer.get(path))).toEqual(expected);
  });

  test('pages newest first, and counts unread messages beyond the page', async () => {
    const owner = await createShopOwner(server);
    const threadIds = [];
    for (let index = 0; index < 5; index += 1) {
      const customer = await createCustomer(server);
      threadIds.unshift(getThreadId({ customer, owner }));
      server.clock.advanceBy(1000);
      await sendMessageAs(server, customer, threadIds[0]);
    }

    expect((await getAllItems(owner, '/threads?limit=2')).map(({ id }) => id)).toEqual(threadIds);
    expect((await getBody(owner.get('/threads?limit=2'))).unreadCount).toBe(5);
  });
});

describe('message history', () => {
  test.each([
    ['', [5, 4, 3, 2, 1]],
    ['before=5', [4, 3, 2, 1]],
    ['after=0', [1, 2, 3, 4, 5]],
    ['after=1&before=5', [2, 3, 4]],
    ['after=5', []],
  ])('pages "%s" as %j', async (query, expected) => {
    const { owner, path } = await createThread(5);

    const messages = await getAllItems(owner, `${path}/messages?limit=2&${query}`);

    expect(messages.map(({ seq }) => seq)).toEqual(expected);
  });

  test.each(['after=-1', 'before=1e12', 'after=abc', 'cursor=abc', 'limit=501'])(
    'refuses %s',
    async (query) => {
      const { owner, path } = await createThread(1);

      expect((await owner.get(`${path}/messages?${query}`)).status).toBe(400);
    },
  );
});

describe('read state', () => {
  test('reaches the other party and the reader’s devices on any server', async () => {
    const { owner, threadId, customerSocket, ownerSocket } = await createThread(3);
    const peer = await startPeerServer(server);
    const otherDevice = await openSocket(peer, await signIn(server, owner.user));

    ownerSocket.sendEvent({ type: 'read', threadId, seq: 2 });

    const expected = { type: 'read', threadId, userId: owner.id, seq: 2 };
    for (const socket of [customerSocket, ownerSocket, otherDevice]) {
      expect(await socket.waitForEvent('read')).toEqual(expected);
    }
  });

  test('never reaches past the last message', async () => {
    const { owner, threadId, customerSocket, ownerSocket } = await createThread(2);

    ownerSocket.sendEvent({ type: 'read', threadId, seq: Number.MAX_SAFE_INTEGER });
    expect(await ownerSocket.waitForEvent('read')).toMatchObject({ seq: 2 });
    await customerSocket.sendMessage(buildMessage(threadId));

    expect((await getBody(owner.get('/threads'))).unreadCount).toBe(1);
  });

  test('never moves backwards', async () => {
    const { owner, threadId, path } = await createThread(3);

    await advanceReadSeq(server.db, owner.id, threadId, 2);
    await advanceReadSeq(server.db, owner.id, threadId, 1);

    expect((await getBody(owner.get(path))).unread[owner.id]).toBe(1);
  });

  test('is not changed by sending', async () => {
    const { customer, owner, threadId, path, ownerSocket } = await createThread(2);

    await ownerSocket.sendMessage(buildMessage(threadId));

    expect((await getBody(owner.get(path))).unread).toEqual({ [customer.id]: 1, [owner.id]: 2 });
  });
});

describe('blocks', () => {
  test('a block stops both parties until it is lifted', async () => {
    const { owner, threadId, path, customerSocket, ownerSocket } = await createThread(1);

    expect((await owner.put(`${path}/block`)).status).toBe(204);
    for (const socket of [customerSocket, ownerSocket]) {
      expect((await socket.sendMessage(buildMessage(threadId))).code).toBe('thread_blocked');
    }

    expect((await owner.delete(`${path}/block`)).status).toBe(204);
    expect(await customerSocket.sendMessage(buildMessage(threadId))).toMatchObject({ seq: 2 });
  });

  test('the blocked party cannot lift it', async () => {
    const { customer, owner, path } = await createThread(1);
    await getBody(owner.put(`${path}/block`));

    await getBody(customer.put(`${path}/block`));
    await getBody(customer.delete(`${path}/block`));

    expect((await getBody(customer.get(path))).blockedBy).toEqual([owner.id]);
  });

  test('blocking twice is the same as blocking once', async () => {
    const { owner, path } = await createThread(1);

    await Promise.all([owner.put(`${path}/block`), owner.put(`${path}/block`)]);

    expect((await getBody(owner.get(path))).blockedBy).toEqual([owner.id]);
  });

  test('both parties are told', async () => {
    const { customer, threadId, path, customerSocket, ownerSocket } = await createThread(1);

    await getBody(customer.put(`${path}/block`));

    for (const socket of [customerSocket, ownerSocket]) {
      expect(await socket.waitForEvent('thread_changed')).toMatchObject({ threadId });
    }
  });
});

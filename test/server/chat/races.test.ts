import { describe, expect, test } from 'vitest';
import { uploadImage } from '../../support/factories';
import { getBody } from '../../support/httpClient';
import { getStoredTexts } from '../../support/messageFactories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { buildMessage, openSocket } from '../../support/testSocket';
import {
  buildMessages,
  connectParties,
  holdLocks,
  holdThreadLock,
  startPeerServer,
  waitForBlockedStatements,
} from './chatFixtures';

const server = setUpTestServer();

describe('a repeated clientId', () => {
  test('stores nothing and gets the first ack, even with other text', async () => {
    const { threadId, customerSocket, ownerSocket } = await connectParties(server);
    const [a, b, c] = buildMessages(threadId, ['a', 'b', 'c']);

    const acks = await customerSocket.sendMessages([a, b, b, { ...a, text: 'changed' }, c]);

    expect(acks.slice(2, 4)).toEqual([acks[1], acks[0]]);
    expect(acks.map(({ seq }) => seq)).toEqual([1, 2, 2, 1, 3]);
    expect((await ownerSocket.waitForMessages(3)).map(({ text }) => text)).toEqual(['a', 'b', 'c']);
  });

  test('is stored once when two servers write it at the same time', async () => {
    const { customer, threadId, customerSocket } = await connectParties(server);
    const peerSocket = await openSocket(await startPeerServer(server), customer);
    const [a, b, c] = buildMessages(threadId, ['a', 'b', 'c']);
    await customerSocket.sendMessage(a);
    const releaseLock = await holdThreadLock(server, threadId);

    const replies = [customerSocket, peerSocket].map((socket) => socket.sendMessages([b, c]));
    await waitForBlockedStatements(server, 2);
    await releaseLock();

    expect(await replies[0]).toMatchObject([{ seq: 2 }, { seq: 3 }]);
    expect(await replies[1]).toEqual(await replies[0]);
    expect(await getStoredTexts(server, threadId)).toEqual(['a', 'b', 'c']);
  });

  test('gets its ack after the thread was blocked', async () => {
    const { owner, threadId, customerSocket } = await connectParties(server);
    const message = buildMessage(threadId);
    const firstAck = await customerSocket.sendMessage(message);
    await getBody(owner.put(`/threads/${threadId}/block`));

    expect(await customerSocket.sendMessage(message)).toEqual(firstAck);
  });

  test('from another sender is a new message', async () => {
    const { threadId, customerSocket, ownerSocket } = await connectParties(server);
    const message = buildMessage(threadId);
    await customerSocket.sendMessage(message);

    expect(await ownerSocket.sendMessage(message)).toMatchObject({ type: 'ack', seq: 2 });
  });
});

describe('an account deletion', () => {
  /** Starts the deletion and suspends it after it has erased the messages, before its commit. */
  async function suspendDeletion(account) {
    const sql = 'SELECT FROM sessions WHERE user_id = $1 FOR UPDATE';
    const releaseLock = await holdLocks(server, sql, [account.id]);
    const deletion = getBody(account.delete('/users/me'));
    await waitForBlockedStatements(server, 1);
    return () => Promise.all([releaseLock(), deletion]);
  }

  test('erases the contents of that user’s messages only', async () => {
    const { customer, owner, threadId, customerSocket, ownerSocket } = await connectParties(server);
    const imageUrl = await uploadImage(customer);
    await customerSocket.sendMessages(buildMessages(threadId, ['My address', { imageUrl }]));
    await ownerSocket.sendMessage(buildMessage(threadId, 'Noted'));

    await getBody(customer.delete('/users/me'));

    expect((await getBody(owner.get(`/threads/${threadId}/messages?after=0`))).items).toMatchObject(
      [{ type: 'text', text: null }, { type: 'image', imageUrl: null }, { text: 'Noted' }],
    );
    expect((await owner.get(imageUrl)).status).toBe(404);
  });

  test.each([
    ['customer', 'owner', { customerName: 'Former customer' }],
    ['owner', 'customer', { shopName: 'Former shop' }],
  ])('by the %s makes the thread read-only for the %s', async (deleted, remaining, names) => {
    const { threadId, ...chat } = await connectParties(server);
    await chat.customerSocket.sendMessage(buildMessage(threadId));

    await getBody(chat[deleted].delete('/users/me'));

    const socket = chat[`${remaining}Socket`];
    expect(await socket.waitForEvent('thread_changed')).toMatchObject({ threadId });
    expect((await socket.sendMessage(buildMessage(threadId))).code).toBe('thread_read_only');
    const thread = await getBody(chat[remaining].get(`/threads/${threadId}`));
    expect(thread).toMatchObject({ ...names, isReadOnly: true });
  });

  test('erases a message that was being written when it began', async () => {
    const { customer, threadId, customerSocket } = await connectParties(server);
    await customerSocket.sendMessage(buildMessage(threadId));
    const releaseLock = await holdThreadLock(server, threadId);
    customerSocket.sendEvent(buildMessage(threadId));
    await waitForBlockedStatements(server, 1);

    const deletion = getBody(customer.delete('/users/me'));
    await waitForBlockedStatements(server, 2);
    await Promise.all([releaseLock(), deletion]);

    expect(await getStoredTexts(server, threadId)).toEqual([null, null]);
  });

  test.each([
    ['an existing thread', ['first'], [null]],
    ['a new thread', [], []],
  ])('admits no message to %s between its erasure and its commit', async (_, texts, expected) => {
    const { customer, threadId, customerSocket, ownerSocket } = await connectParties(server);
    await customerSocket.sendMessages(buildMessages(threadId, texts));
    const finishDeletion = await suspendDeletion(customer);

    customerSocket.sendEvent(buildMessage(threadId, 'late'));
    await waitForBlockedStatements(server, 2);
    await finishDeletion();
    // The writer answers in order, so this reply follows the outcome of the late message.
    await ownerSocket.sendMessage(buildMessage(threadId));

    expect(await getStoredTexts(server, threadId)).toEqual(expected);
  });
});

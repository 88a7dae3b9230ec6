import { expect, test } from 'vitest';
import { createOrder, createShopOwner, signIn } from '../../support/factories';
import { getBody } from '../../support/httpClient';
import { setUpTestServer } from '../../support/setUpTestServer';
import { buildMessage, getThreadId, openSocket } from '../../support/testSocket';
import {
  buildMessages,
  connectParties,
  createRange,
  holdThreadLock,
  startPeerServer,
  waitForBlockedStatements,
} from './chatFixtures';

const server = setUpTestServer();

test('a message reaches the other party as written, and as the history shows it', async () => {
  const { customer, owner, threadId, customerSocket, ownerSocket } = await connectParties(server);
  const sent = buildMessage(threadId, ' قمیض "تیار"؟ \\ <b>\n0300-1234567 sana@example.com ');

  const ack = await customerSocket.sendMessage(sent);

  const { clientId, text } = sent;
  const expected = { id: ack.id, threadId, seq: 1, clientId, senderId: customer.id, text };
  Object.assign(expected, { type: 'text', imageUrl: null, orderId: null, sentAt: ack.sentAt });
  expect(ack).toMatchObject({ type: 'ack', clientId, seq: 1 });
  expect(await ownerSocket.waitForMessages(1)).toEqual([expected]);
  expect((await getBody(owner.get(`/threads/${threadId}/messages`))).items).toEqual([expected]);
});

test('the sender’s other devices get the message, and the sending socket does not', async () => {
  const { customer, threadId, customerSocket, ownerSocket } = await connectParties(server);
  const otherDevice = await openSocket(server, await signIn(server, customer.user));

  await customerSocket.sendMessage(buildMessage(threadId, 'question'));
  await ownerSocket.sendMessage(buildMessage(threadId, 'answer'));

  expect(await otherDevice.waitForMessages(2)).toMatchObject([{ seq: 1 }, { seq: 2 }]);
  expect(await customerSocket.waitForMessages(1)).toMatchObject([{ text: 'answer' }]);
});

test('nothing is acknowledged or delivered before the commit', async () => {
  const { threadId, customerSocket, ownerSocket } = await connectParties(server);
  await customerSocket.sendMessage(buildMessage(threadId));
  await ownerSocket.waitForMessages(1);
  const releaseLock = await holdThreadLock(server, threadId);

  const reply = customerSocket.sendMessage(buildMessage(threadId));
  await waitForBlockedStatements(server, 1);
  await Promise.all([customerSocket.exchangePing(), ownerSocket.exchangePing()]);

  expect(customerSocket.events.map(({ type }) => type)).toEqual(['ack', 'pong']);
  expect(ownerSocket.events.map(({ type }) => type)).toEqual(['message', 'pong']);
  await releaseLock();
  expect(await reply).toMatchObject({ type: 'ack', seq: 2 });
});

test('messages that arrive during a write share the next commit', async () => {
  const { threadId, customerSocket } = await connectParties(server);
  await customerSocket.sendMessage(buildMessage(threadId));
  const releaseLock = await holdThreadLock(server, threadId);
  customerSocket.sendEvent(buildMessage(threadId));
  await waitForBlockedStatements(server, 1);

  buildMessages(threadId, createRange(20).map(String)).forEach(customerSocket.sendEvent);
  await customerSocket.exchangePing();
  await releaseLock();
  await customerSocket.waitForEvents(['ack'], 22);

  const sql = 'SELECT DISTINCT xmin::text FROM messages WHERE thread_id = $1 AND seq > 2';
  expect(await server.db.query(sql, [threadId])).toHaveLength(1);
});

test('two parties pipelining through two servers get gapless seqs in the order sent', async () => {
  const peer = await startPeerServer(server);
  const { threadId, customerSocket, ownerSocket } = await connectParties(server, peer);
  const texts = createRange(290).map(String);
  const sockets = [customerSocket, ownerSocket];

  const acks = await Promise.all(
    sockets.map((socket) => socket.sendMessages(buildMessages(threadId, texts))),
  );

  const seqs = acks.flat().map(({ seq }) => seq);
  expect(seqs.toSorted((a, b) => a - b)).toEqual(createRange(580));
  for (const socket of sockets) {
    expect((await socket.waitForMessages(290)).map(({ text }) => text)).toEqual(texts);
  }
});

test('two servers that write the same threads in opposite orders do not deadlock', async () => {
  const { customer, customerSocket } = await connectParties(server);
  const peerSocket = await openSocket(await startPeerServer(server), customer);
  const owners = await Promise.all(createRange(8).map(() => createShopOwner(server)));
  const threadIds = owners.map((owner) => getThreadId({ customer, owner }));

  for (let round = 0; round < 20; round += 1) {
    const replies = await Promise.all([
      customerSocket.sendMessages(threadIds.map((id) => buildMessage(id))),
      peerSocket.sendMessages(threadIds.toReversed().map((id) => buildMessage(id))),
    ]);
    expect(replies.flat().filter(({ type }) => type !== 'ack')).toEqual([]);
  }
});

test.each([
  ['Urdu letters', 'ی'],
  ['emoji', '🧵'],
  ['characters that JSON escapes', '\u0001'],
])('identical messages of 4,000 %s cross servers whole and in order', async (_, character) => {
  const peer = await startPeerServer(server);
  const { threadId, customerSocket, ownerSocket } = await connectParties(server, peer);
  const texts = ['before', character.repeat(4000), character.repeat(4000), 'after'];

  await customerSocket.sendMessages(buildMessages(threadId, texts));

  expect((await ownerSocket.waitForMessages(4)).map(({ text }) => text)).toEqual(texts);
});

test('sentAt never decreases within a thread when a server’s clock is behind', async () => {
  const { threadId, customerSocket } = await connectParties(server);
  const first = await customerSocket.sendMessage(buildMessage(threadId));

  server.clock.advanceBy(-600_000);
  const second = await customerSocket.sendMessage(buildMessage(threadId));

  expect(second.sentAt).toBe(first.sentAt);
});

test('a notification reaches its user on another server', async () => {
  const chat = await connectParties(server, await startPeerServer(server));

  const order = await createOrder(chat);

  const { notification } = await chat.ownerSocket.waitForEvent('notification');
  expect(notification).toMatchObject({ kind: 'order_booked', orderId: order.id });
});

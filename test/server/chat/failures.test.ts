import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { CLOSE_CODES } from '../../../domain/socketEvents';
import { getStoredTexts } from '../../support/messageFactories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { buildMessage } from '../../support/testSocket';
import {
  buildMessages,
  connectParties,
  createRange,
  holdThreadLock,
  waitForBlockedStatements,
} from './chatFixtures';

const server = setUpTestServer();

/** Pipelines `messages` and ends the writer's database connection while the first is in flight. */
async function sendDuringOutage(socket, messages) {
  const releaseLock = await holdThreadLock(server, messages[0].threadId);
  const replies = socket.sendMessages(messages);
  await socket.exchangePing();
  const [pid] = await waitForBlockedStatements(server, 1);
  await server.db.query('SELECT pg_terminate_backend($1)', [pid]);
  await replies;
  await releaseLock();
  return replies;
}

/** Has the customer send `count` messages, which count against the rate. */
async function createThread(count) {
  const chat = await connectParties(server);
  const messages = buildMessages(chat.threadId, createRange(count).map(String));
  expect((await chat.customerSocket.sendMessages(messages)).at(-1).seq).toBe(count);
  const getLaterTexts = async () => (await getStoredTexts(server, chat.threadId)).slice(count);
  return { ...chat, getLaterTexts };
}

function refundMessageRate(account) {
  return Promise.all(
    createRange(20).map(() => server.services.limiters.messages.refund(account.id)),
  );
}

describe('the message rate', () => {
  test('refuses message 301 of a minute, naming the limit and the wait', async () => {
    const { threadId, customerSocket } = await createThread(300);

    expect(await customerSocket.sendMessage(buildMessage(threadId))).toMatchObject({
      code: 'rate_limited',
      message: expect.stringContaining('300 messages a minute'),
      retryAfterMs: expect.any(Number),
    });
  });

  test('lets no later message overtake a refused one', async () => {
    const { customer, threadId, customerSocket, getLaterTexts } = await createThread(300);
    const [a, b] = buildMessages(threadId, ['a', 'b']);
    await customerSocket.sendMessage(a);
    await refundMessageRate(customer);

    expect(await customerSocket.sendMessage(b)).toMatchObject({ code: 'rate_limited' });

    await customerSocket.sendMessages([a, b]);
    expect(await getLaterTexts()).toEqual(['a', 'b']);
  });

  test('closes a socket that skips the refused message after the wait', async () => {
    const { customer, threadId, customerSocket } = await createThread(300);
    await customerSocket.sendMessage(buildMessage(threadId));
    await refundMessageRate(customer);
    const clockSpy = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 61_000);
    onTestFinished(() => clockSpy.mockRestore());

    customerSocket.sendEvent(buildMessage(threadId));

    expect(await customerSocket.closeCode).toBe(CLOSE_CODES.tryAgainLater);
  });
});

describe('a lost database connection', () => {
  test('refuses the message in flight and those queued behind it, until they are sent again', async () => {
    const { threadId, customerSocket, getLaterTexts } = await createThread(1);
    const messages = buildMessages(threadId, ['a', 'b', 'c']);

    const replies = await sendDuringOutage(customerSocket, messages);

    expect(replies).toMatchObject(
      messages.map(({ clientId }) => ({ clientId, code: 'unavailable' })),
    );
    expect(await getLaterTexts()).toEqual([]);
    await customerSocket.sendMessages(messages);
    expect(await getLaterTexts()).toEqual(['a', 'b', 'c']);
  });

  test('keeps its message ahead of a later one that was rate-limited first', async () => {
    const { customer, threadId, customerSocket, getLaterTexts } = await createThread(299);
    const messages = buildMessages(threadId, ['a', 'b']);

    const replies = await sendDuringOutage(customerSocket, messages);
    expect(replies.map(({ code }) => code)).toEqual(['rate_limited', 'unavailable']);
    await refundMessageRate(customer);
    await customerSocket.sendMessages(messages);

    expect(await getLaterTexts()).toEqual(['a', 'b']);
  });
});

describe('a message that the database rejects', () => {
  beforeAll(() => server.db.query(`ALTER TABLE messages ADD CHECK (text <> 'unstorable')`));

  test('fails alone, and leaves no gap', async () => {
    const { threadId, customerSocket } = await connectParties(server);

    const replies = await customerSocket.sendMessages(
      buildMessages(threadId, ['a', 'b', 'unstorable', 'c']),
    );

    expect(replies).toMatchObject([{ seq: 1 }, { seq: 2 }, { code: 'internal' }, { seq: 3 }]);
  });

  test('is logged without its text or the token', async () => {
    const { customer, threadId, customerSocket } = await connectParties(server);

    await customerSocket.sendMessage(buildMessage(threadId, 'unstorable'));

    const log = server.logLines.join('');
    expect(log).toContain('violates check constraint');
    expect(log).not.toContain('unstorable');
    expect(log).not.toContain(customer.accessToken);
  });
});

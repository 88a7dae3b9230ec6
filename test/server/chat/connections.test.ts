import { once } from 'node:events';
import pg from 'pg';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { CLOSE_CODES } from '../../../domain/socketEvents';
import { LISTEN_PROBE_INTERVAL_MS } from '../../../server/db/liveEventListener';
import { HEARTBEAT_INTERVAL_MS } from '../../../server/services/live/socketServer';
import { createCustomer, signIn } from '../../support/factories';
import { getBody } from '../../support/httpClient';
import { getStoredTexts } from '../../support/messageFactories';
import { setUpTestServer } from '../../support/setUpTestServer';
import { buildMessage, openSocket } from '../../support/testSocket';
import {
  buildMessages,
  connectParties,
  createRange,
  startPeerServer,
  waitUntilPasses,
} from './chatFixtures';

const ABNORMAL_CLOSURE = 1006;
const server = setUpTestServer({ rates: { messagesPerMinute: 1e6, callsPerMinute: 1e6 } });

afterEach(() => void vi.restoreAllMocks());

/** A second server whose interval timers the test can fire one at a time. */
async function startPeerWithIntervals() {
  const { mock } = vi.spyOn(globalThis, 'setInterval');
  const peer = await startPeerServer(server);
  const callbacksByDelay = new Map(mock.calls.map(([callback, delay]) => [delay, callback]));
  return { peer, runInterval: (delay) => callbacksByDelay.get(delay)() };
}

function reopenSocket(targetServer, account) {
  return waitUntilPasses(async () => {
    const socket = await openSocket(targetServer, account);
    await socket.exchangePing();
    return socket;
  });
}

describe('sessions', () => {
  test.each(['', 'wrong', '%00%ff'])('the token "%s" closes the socket', async (accessToken) => {
    const socket = await openSocket(server, { accessToken });

    expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  test('a sign-out closes that session’s sockets on every server, and no others', async () => {
    const customer = await createCustomer(server);
    const peer = await startPeerServer(server);
    const sockets = [await openSocket(server, customer), await openSocket(peer, customer)];
    const otherDevice = await openSocket(peer, await signIn(server, customer.user));

    await getBody(customer.post('/auth/sign-out'));

    for (const socket of sockets) expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
    await otherDevice.exchangePing();
  });

  test('a sign-out between the token check and the upgrade closes the socket', async () => {
    const customer = await createCustomer(server);
    const earlierSocket = await openSocket(server, customer);
    // The rate limiter runs just after the session has been found.
    vi.spyOn(server.services.limiters.calls, 'consume').mockImplementationOnce(async () => {
      await getBody(customer.post('/auth/sign-out'));
      await earlierSocket.closeCode;
    });

    const socket = await openSocket(server, customer);

    expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  test('a client that has not read its close frame cannot write after signing out', async () => {
    const { customer, threadId, customerSocket, ownerSocket } = await connectParties(server);
    await customerSocket.sendMessage(buildMessage(threadId, 'first'));
    const pausedSocket = await openSocket(server, customer);
    pausedSocket.webSocket.pause();
    await Promise.all([customer.post('/auth/sign-out'), customerSocket.closeCode]);

    pausedSocket.sendEvent(buildMessage(threadId, 'late'));
    pausedSocket.webSocket.resume();
    await pausedSocket.closeCode;
    await ownerSocket.sendMessage(buildMessage(threadId, 'last'));

    expect(await getStoredTexts(server, threadId)).toEqual(['first', 'last']);
  });
});

describe('resources', () => {
  test('a user’s eleventh socket is refused until another closes', async () => {
    const customer = await createCustomer(server);
    const sockets = await Promise.all(createRange(10).map(() => openSocket(server, customer)));

    expect(await (await openSocket(server, customer)).closeCode).toBe(CLOSE_CODES.tooManySockets);

    await Promise.all(sockets.map((socket) => socket.exchangePing()));
    await sockets[0].close();
    await reopenSocket(server, customer);
  });

  test('a slow reader is dropped, and the sender is unaffected', async () => {
    const { threadId, customerSocket, ownerSocket } = await connectParties(server);
    ownerSocket.webSocket.pause();

    // 24 KB each as JSON: more in all than the kernel's buffers and the server's limit hold.
    const texts = Array(700).fill('\u0001'.repeat(4000));
    const acks = await customerSocket.sendMessages(buildMessages(threadId, texts));
    ownerSocket.webSocket.resume();

    expect(await ownerSocket.closeCode).toBe(ABNORMAL_CLOSURE);
    expect(acks.at(-1).seq).toBe(700);
  });

  test('a connection that answers no ping is dropped, and one that answers is kept', async () => {
    const { peer, runInterval } = await startPeerWithIntervals();
    const customer = await createCustomer(server);
    const deadSocket = await openSocket(peer, customer, { autoPong: false });
    const liveSocket = await openSocket(peer, customer);

    runInterval(HEARTBEAT_INTERVAL_MS);
    await once(liveSocket.webSocket, 'ping');
    await liveSocket.exchangePing();
    runInterval(HEARTBEAT_INTERVAL_MS);

    expect(await deadSocket.closeCode).toBe(ABNORMAL_CLOSURE);
    await liveSocket.exchangePing();
  });

  test('a server that shuts down tells its clients', async () => {
    const peer = await startPeerServer(server);
    const socket = await openSocket(peer, await createCustomer(server));

    await peer.close();

    expect(await socket.closeCode).toBe(CLOSE_CODES.goingAway);
  });
});

describe('the LISTEN connection', () => {
  async function expectCloseAndRecovery(ownerServer, { customer, owner, threadId, ownerSocket }) {
    expect(await ownerSocket.closeCode).toBe(CLOSE_CODES.tryAgainLater);

    const newSocket = await reopenSocket(ownerServer, owner);
    await (await reopenSocket(server, customer)).sendMessage(buildMessage(threadId, 'again'));
    expect(await newSocket.waitForMessages(1)).toMatchObject([{ text: 'again' }]);
  }

  test('closes the sockets when it is terminated, then recovers', async () => {
    const chat = await connectParties(server);

    await server.db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'turpai_listener'`,
    );

    await expectCloseAndRecovery(server, chat);
  });

  test('closes the sockets when it stops answering, then recovers', async () => {
    const { mock } = vi.spyOn(pg.Client.prototype, 'query');
    const { peer, runInterval } = await startPeerWithIntervals();
    const listenCallIndex = mock.calls.findIndex(([sql]) => /^LISTEN/.test(sql));
    const chat = await connectParties(server, peer);

    // As on a link that drops packets, nothing arrives and no error is raised.
    mock.contexts[listenCallIndex].connection.stream.pause();
    runInterval(LISTEN_PROBE_INTERVAL_MS);
    runInterval(LISTEN_PROBE_INTERVAL_MS);

    await expectCloseAndRecovery(peer, chat);
  });
});

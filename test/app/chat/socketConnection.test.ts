import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { CLOSE_CODES } from '../../../domain/socketEvents';
import { createNetworkService } from '../../../src/services/network/networkService';
import { createSessionService } from '../../../src/services/session/sessionService';
import { createSocketConnection } from '../../../src/services/socket/socketConnection';
import { DEFAULT_TIMING, getBackoffMs } from '../../../src/services/socket/timing';
import { createAppState } from '../../support/chatDevice';
import { createMemorySessionStorage } from '../../support/memoryStorage';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A connection with the release timing, on sockets that the test answers by hand. */
function openConnection(role = 'customer') {
  const sockets = [];
  class ScriptedSocket {
    send = vi.fn();
    close = vi.fn();
    constructor(readonly url) {
      sockets.push(this);
    }
  }
  const appState = createAppState();
  const probeServer = vi.fn(async () => true);
  const network = createNetworkService(probeServer, appState);
  const session = createSessionService(createMemorySessionStorage());
  createSocketConnection({
    apiUrl: 'https://api.example.com',
    session,
    network,
    WebSocket: ScriptedSocket,
  });
  void session.startSession({ accessToken: 'secret', user: { id: 'user', role } });
  return { sockets, session, network, appState, probeServer };
}

function acceptSocket(socket) {
  socket.onopen();
  socket.onmessage({ data: '{"type":"pong"}' });
}

it('connects over TLS when the API uses it', () => {
  expect(openConnection().sockets[0].url).toBe('wss://api.example.com/ws?token=secret');
});

it.each(['verifier', null])('opens no socket for the role %s', (role) => {
  expect(openConnection(role).sockets).toEqual([]);
});

it('replaces a silent socket within 30 seconds', async () => {
  const { sockets } = openConnection();
  acceptSocket(sockets[0]);

  await vi.advanceTimersByTimeAsync(30_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps an idle socket that answers its pings', async () => {
  const { sockets } = openConnection();
  acceptSocket(sockets[0]);
  sockets[0].send.mockImplementation(() => sockets[0].onmessage({ data: '{"type":"pong"}' }));

  await vi.advanceTimersByTimeAsync(600_000);

  expect(sockets).toHaveLength(1);
});

it('backs off from a server that accepts each socket only to close it', async () => {
  const { sockets } = openConnection();
  const delaysMs = [];

  for (let index = 0; index < 5; index += 1) {
    const closeTime = Date.now();
    sockets[index].onopen();
    sockets[index].onclose({ code: CLOSE_CODES.tooManySockets });
    await vi.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - closeTime);
  }

  expect(delaysMs[4]).toBeGreaterThanOrEqual(8 * delaysMs[0]);
});

it('bounds the backoff after any number of failures', () => {
  fc.assert(
    fc.property(fc.nat(), (failureCount) => {
      const delayMs = getBackoffMs(failureCount, DEFAULT_TIMING);
      return delayMs > 0 && delayMs <= DEFAULT_TIMING.maxBackoffMs;
    }),
  );
});

it('reconnects at once when the app returns to the foreground', () => {
  const { sockets, appState } = openConnection();
  acceptSocket(sockets[0]);

  appState.setForeground(false);
  appState.setForeground(true);

  expect(sockets).toHaveLength(2);
});

it('skips the backoff when the server answers again', async () => {
  const { sockets, network, probeServer } = openConnection();
  probeServer.mockResolvedValue(false);
  sockets[0].onclose({ code: 1006 });
  await vi.advanceTimersByTimeAsync(0);

  network.reportReachable();

  expect(sockets).toHaveLength(2);
});

it('ends the session and stays closed when the token is refused', async () => {
  const { sockets, session } = openConnection();

  sockets[0].onclose({ code: CLOSE_CODES.unauthorized });
  await vi.advanceTimersByTimeAsync(600_000);

  expect(session.getSession()).toBeNull();
  expect(sockets).toHaveLength(1);
});

it('closes an abandoned socket that finishes its handshake anyway', () => {
  const [abandoned] = openConnection().sockets;
  vi.advanceTimersByTime(DEFAULT_TIMING.replyTimeoutMs);
  abandoned.close.mockClear();
  abandoned.onopen();
  expect(abandoned.close).toHaveBeenCalledOnce();
});

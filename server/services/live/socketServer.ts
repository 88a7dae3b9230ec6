import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { LIMITS } from '../../../domain/limits';
import { CLOSE_CODES } from '../../../domain/socketEvents';
import { startLiveEventListener } from '../../db/liveEventListener';
import type { Session } from '../../db/sessions';
import {
  convertToRefusal,
  createUnauthorizedRefusal,
  Refusal,
  UnavailableError,
} from '../../errors';
import { authenticateToken } from '../../http/authentication';
import { refuseConnection } from '../../http/errorHandler';
import type { Services } from '../services';
import { createFrameHandler } from './clientFrames';
import { Connection } from './connection';
import { ConnectionRegistry } from './connectionRegistry';
import { createMessageWriter } from './messageWriter';

export const HEARTBEAT_INTERVAL_MS = 30_000;

const WEB_SOCKET_OPTIONS = {
  noServer: true,
  path: '/ws',
  maxPayload: LIMITS.jsonBytes,
  clientTracking: false,
  closeTimeout: 2000,
};

const INVALID_UPGRADE_REFUSAL = new Refusal(
  400,
  'malformed',
  'Only a WebSocket handshake on /ws may ask for an upgrade.',
);

/** An upgrade request whose token is being checked. */
interface Handshake {
  stream: Duplex;
  /** The sessions that ended during the check, which may still have found them. */
  endedSessionIds: string[];
}

// A socket closes itself after an error, but an error without a listener would end the process.
function ignoreSocketError(): void {}

function getAccessToken(request: IncomingMessage): string | undefined {
  return new URLSearchParams(request.url?.split('?')[1]).get('token') ?? undefined;
}

/**
 * Serves /ws. An open socket has missed no event: it is registered before the client sees it open,
 * and closed as soon as this process may miss one.
 */
export async function startSocketServer(
  httpServer: Server,
  services: Services,
  databaseUrl: string,
): Promise<{ close(): Promise<void> }> {
  const { logger, rates } = services;
  const webSocketServer = new WebSocketServer(WEB_SOCKET_OPTIONS);
  const registry = new ConnectionRegistry();
  const handshakes = new Set<Handshake>();
  const writer = createMessageWriter(services, databaseUrl);
  const listener = await startLiveEventListener(databaseUrl, {
    onEvent(event) {
      if (event.type === 'session_ended') {
        for (const { endedSessionIds } of handshakes) endedSessionIds.push(event.sessionId);
      }
      registry.dispatchEvent(event);
    },
    onDisconnect(error) {
      logger.error({ err: error }, 'The LISTEN connection was lost');
      closeSockets(CLOSE_CODES.tryAgainLater);
    },
  });

  function closeSockets(code: number): void {
    for (const { stream } of handshakes) stream.destroy();
    for (const connection of registry.listAll()) connection.close(code);
  }

  async function authenticateUpgrade(
    request: IncomingMessage,
    stream: Duplex,
  ): Promise<Session | Refusal> {
    const handshake: Handshake = { stream, endedSessionIds: [] };
    handshakes.add(handshake);
    try {
      const session = await authenticateToken(services, getAccessToken(request));
      return handshake.endedSessionIds.includes(session.id) ? createUnauthorizedRefusal() : session;
    } catch (error) {
      if (!(error instanceof Refusal)) logger.error({ err: error }, 'Socket upgrade failed');
      return convertToRefusal(error);
    } finally {
      handshakes.delete(handshake);
    }
  }

  function acceptSocket(session: Session, webSocket: WebSocket, stream: Duplex): void {
    if (registry.listByUser(session.userId).length >= rates.socketsPerUser) {
      const reason = `The limit is ${rates.socketsPerUser} connections per account.`;
      return webSocket.close(CLOSE_CODES.tooManySockets, reason);
    }
    const connection = new Connection(session, webSocket, stream);
    registry.add(connection);
    webSocket.on('message', createFrameHandler(services, writer, connection));
    webSocket.on('close', () => registry.remove(connection));
  }

  webSocketServer.on('wsClientError', (_error, stream) =>
    refuseConnection(stream, INVALID_UPGRADE_REFUSAL),
  );
  httpServer.on('upgrade', async (request, stream, head) => {
    stream.on('error', ignoreSocketError);
    if (!webSocketServer.shouldHandle(request)) {
      return refuseConnection(stream, INVALID_UPGRADE_REFUSAL);
    }
    if (!listener.isConnected()) {
      return refuseConnection(stream, convertToRefusal(new UnavailableError('database')));
    }
    const result = await authenticateUpgrade(request, stream);
    // A refusal also completes the upgrade: clients can read a close code but not an HTTP status.
    webSocketServer.handleUpgrade(request, stream, head, (webSocket) => {
      webSocket.on('error', ignoreSocketError);
      if (!(result instanceof Refusal)) return acceptSocket(result, webSocket, stream);
      const code = result.status === 401 ? CLOSE_CODES.unauthorized : CLOSE_CODES.tryAgainLater;
      webSocket.close(code, result.code);
    });
  });

  const heartbeatTimer = setInterval(() => {
    for (const connection of registry.listAll()) connection.checkHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async close() {
      clearInterval(heartbeatTimer);
      listener.close();
      closeSockets(CLOSE_CODES.goingAway);
      await writer.close();
    },
  };
}

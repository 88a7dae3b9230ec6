import { CLOSE_CODES, type ClientEvent, type ServerEvent } from '../../../domain/socketEvents';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import type { NetworkService } from '../network/networkService';
import { followSession } from '../session/followSession';
import type { SessionService } from '../session/sessionService';
import { attachHeartbeat, type HeartbeatSocket } from './heartbeatSocket';
import { DEFAULT_TIMING, getBackoffMs, type Timing } from './timing';

export interface SocketConnection {
  isOpen: () => boolean;
  /** Events are missed while the connection is closed, so a listener catches up on each open. */
  onOpenChange: (listener: (isOpen: boolean) => void) => Unsubscribe;
  onEvent: (listener: (event: ServerEvent) => void) => Unsubscribe;
  /** Drops `event` while the connection is closed. */
  send: (event: ClientEvent) => void;
}

interface SocketOptions {
  apiUrl: string;
  session: SessionService;
  network: NetworkService;
  WebSocket: new (url: string) => WebSocket;
  timing?: Timing;
}

/** The one socket that chat and push share. It stays connected for a signed-in customer or shop. */
export function createSocketConnection(options: SocketOptions): SocketConnection {
  const { apiUrl, session, network, timing = DEFAULT_TIMING } = options;
  const events = createEmitter<ServerEvent>();
  const openChanges = createEmitter<boolean>();
  let socketUrl: string | null = null;
  let socket: HeartbeatSocket | null = null;
  let isOpen = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function setOpen(value: boolean): void {
    if (value === isOpen) return;
    isOpen = value;
    openChanges.emit(value);
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    socket?.close();
    socket = null;
    setOpen(false);
  }

  function reconnect(): void {
    disconnect();
    if (socketUrl === null) return;
    socket = attachHeartbeat(new options.WebSocket(socketUrl), {
      timing,
      onReady: handleReady,
      onEvent: events.emit,
      onLost: handleLoss,
    });
  }

  function handleReady(): void {
    failureCount = 0;
    network.reportReachable();
    setOpen(true);
  }

  function handleLoss(code?: number): void {
    disconnect();
    if (code === CLOSE_CODES.unauthorized) return void session.endSession();
    reconnectTimer = setTimeout(reconnect, getBackoffMs(failureCount, timing));
    failureCount += 1;
    void network.checkReachability();
  }

  network.onOfflineChange((isOffline) => {
    if (!isOffline && socket === null) reconnect();
  });
  // The system can drop a suspended app's socket without reporting a close.
  network.onForegroundChange((isForeground) => {
    if (isForeground) reconnect();
  });

  followSession(session, ({ accessToken, user }, signal) => {
    if (user.role !== 'customer' && user.role !== 'shop') return;
    socketUrl = `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(accessToken)}`;
    failureCount = 0;
    reconnect();
    signal.addEventListener('abort', () => {
      socketUrl = null;
      disconnect();
    });
  });

  return {
    isOpen: () => isOpen,
    onOpenChange: openChanges.subscribe,
    onEvent: events.subscribe,
    send(event) {
      if (isOpen) socket?.send(event);
    },
  };
}

import type { ClientEvent, ServerEvent } from '../../../domain/socketEvents';
import type { Timing } from './timing';

interface HeartbeatSocketOptions {
  timing: Timing;
  /** Called on the first frame. An upgrade alone does not prove that the token was accepted. */
  onReady: () => void;
  onEvent: (event: ServerEvent) => void;
  /** `code` is undefined after a timeout. Not called for `close()`. */
  onLost: (code?: number) => void;
}

export interface HeartbeatSocket {
  send(event: ClientEvent): void;
  close(): void;
}

function parseServerEvent(frame: string): ServerEvent | null {
  try {
    return JSON.parse(frame);
  } catch {
    return null;
  }
}

/** React Native exposes no pong and can report a close very late, so liveness uses JSON pings. */
export function attachHeartbeat(
  webSocket: WebSocket,
  { timing, onReady, onEvent, onLost }: HeartbeatSocketOptions,
): HeartbeatSocket {
  let isReady = false;
  let timer = setTimeout(reportLoss, timing.replyTimeoutMs);

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function send(event: ClientEvent): void {
    webSocket.send(JSON.stringify(event));
  }

  function sendPing(): void {
    restartTimer(reportLoss, timing.replyTimeoutMs);
    send({ type: 'ping' });
  }

  function close(): void {
    clearTimeout(timer);
    // Android ignores a close during the handshake, and would leave that socket open for good.
    webSocket.onopen = () => webSocket.close();
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
  }

  function reportLoss(code?: number): void {
    close();
    onLost(code);
  }

  webSocket.onopen = sendPing;
  webSocket.onclose = ({ code }) => reportLoss(code);
  // A close event follows every error.
  webSocket.onerror = () => undefined;
  webSocket.onmessage = ({ data }) => {
    const event = parseServerEvent(data);
    if (!event) return reportLoss();
    restartTimer(sendPing, timing.heartbeatIntervalMs);
    if (!isReady) {
      isReady = true;
      onReady();
    }
    onEvent(event);
  };

  return { send, close };
}

import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import { WebSocket } from 'ws';
import type { ServerEvent } from '../../../domain/socketEvents';
import type { Session } from '../../db/sessions';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** One signed-in WebSocket. */
export class Connection {
  readonly id = randomUUID();
  private hasAnsweredPing = true;

  constructor(
    readonly session: Session,
    private readonly webSocket: WebSocket,
    private readonly stream: Duplex,
  ) {
    webSocket.on('pong', () => (this.hasAnsweredPing = true));
    // The library's automatic pongs also fill the buffer.
    webSocket.on('ping', () => this.dropIfSlow());
  }

  isOpen(): boolean {
    return this.webSocket.readyState === WebSocket.OPEN;
  }

  sendEvent(event: ServerEvent): void {
    // The events of one turn of the event loop leave in one system call, after the writer has
    // started its next batch.
    if (this.stream.writableCorked === 0) {
      this.dropIfSlow();
      this.stream.cork();
      setImmediate(() => this.stream.uncork());
    }
    if (this.isOpen()) this.webSocket.send(JSON.stringify(event));
  }

  /** Drops the connection if it has not answered the previous call's ping. */
  checkHeartbeat(): void {
    if (!this.hasAnsweredPing) return this.webSocket.terminate();
    this.hasAnsweredPing = false;
    this.webSocket.ping();
  }

  close(code: number): void {
    this.webSocket.close(code);
  }

  /** A dropped reader catches up by `seq` when it reconnects. */
  private dropIfSlow(): void {
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) this.webSocket.terminate();
  }
}

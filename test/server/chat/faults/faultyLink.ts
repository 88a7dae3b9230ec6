import { WebSocket } from 'ws';

/** A WebSocket class for one device, and the faults that can be injected into its sockets. */
export function createFaultyLink() {
  const sockets: FaultySocket[] = [];
  let pendingAckDropCount = 0;
  let droppedAckCount = 0;

  class FaultySocket extends WebSocket {
    isSilenced = false;

    constructor(url) {
      super(url);
      sockets.push(this);
    }

    send(data) {
      if (!this.isSilenced) super.send(data);
    }

    emit(name, ...args) {
      if (name !== 'message') return super.emit(name, ...args);
      if (this.isSilenced) return false;
      if (pendingAckDropCount > 0 && JSON.parse(args[0]).type === 'ack') {
        pendingAckDropCount -= 1;
        droppedAckCount += 1;
        return false;
      }
      return super.emit(name, ...args);
    }
  }

  return {
    WebSocket: FaultySocket,
    getDroppedAckCount: () => droppedAckCount,
    getSocketCount: () => sockets.length,
    dropNextAck: () => (pendingAckDropCount += 1),
    cutSocket: () => sockets.at(-1).terminate(),
    /** The socket stays open, and discards every frame in both directions. */
    silenceSocket: () => (sockets.at(-1).isSilenced = true),
  };
}

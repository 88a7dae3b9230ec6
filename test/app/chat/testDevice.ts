import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { getUnreadCount } from '../../../src/services/chat/threadState';
import { startChatDevice } from '../../support/chatDevice';
import { createImage } from '../../support/factories';
import { startTcpProxy } from '../../support/tcpProxy';

export function pollValue(getValue) {
  return expect.poll(getValue, { timeout: 15_000, interval: 10 });
}

/** A WebSocket class that records events, and silently drops those that `link` selects. */
function createLossySocketClass(link) {
  return class extends WebSocket {
    send(frame) {
      const event = JSON.parse(frame);
      link.sentEvents.push(event);
      if (!link.dropsOutgoing(event)) super.send(frame);
    }

    emit(name, ...args) {
      if (name === 'open') link.connectionCount += 1;
      if (name === 'message' && link.dropsIncoming(JSON.parse(args[0]))) return false;
      return super.emit(name, ...args);
    }
  };
}

/** A chat device whose link to `server` the test controls. It stops when the test ends. */
export async function openDevice(server, account, { isOffline = false, ...options } = {}) {
  const proxy = await startTcpProxy(server.url);
  const link = {
    sentEvents: [],
    connectionCount: 0,
    dropsOutgoing: () => false,
    dropsIncoming: () => false,
  };
  if (isOffline) proxy.disconnect();
  const device = startChatDevice(proxy.url, account, {
    WebSocket: createLossySocketClass(link),
    ...options,
  });
  onTestFinished(async () => {
    await device.stop();
    await proxy.close();
  });
  if (!isOffline) await pollValue(device.socket.isOpen).toBe(true);

  const getState = () => device.chat.store.getState();
  return Object.assign(device, {
    link,
    getState,
    getUnreadCount: () => getUnreadCount(getState()),
    getTexts: (threadId) => (getState().histories[threadId] ?? []).map(({ text }) => text),
    waitForEmptyOutbox: () => pollValue(() => getState().outbox).toEqual([]),
    goOnline: proxy.reconnect,
    async goOffline() {
      proxy.disconnect();
      await pollValue(device.socket.isOpen).toBe(false);
    },
    async sendPhoto(threadId, bytes?) {
      const localUri = `file:///photos/${device.createId()}.jpg`;
      device.photoFiles.set(localUri, bytes ?? (await createImage().jpeg().toBuffer()));
      await device.chat.sendPhoto({ threadId }, localUri);
    },
  });
}

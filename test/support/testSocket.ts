import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createThreadId } from '../../domain/chat';

export function getThreadId({ customer, owner }) {
  return createThreadId(customer.id, owner.shop.id);
}

/** A message event. `content` is its text, or fields such as `imageUrl` and `orderId`. */
export function buildMessage(threadId, content: string | object = 'Salaam') {
  const fields = typeof content === 'string' ? { text: content } : content;
  const kind = 'imageUrl' in fields ? 'image' : 'text';
  return { type: 'message', threadId, clientId: randomUUID(), kind, ...fields };
}

/** A raw /ws client that records every event. `options` go to the ws library. */
export async function openSocket(server, { accessToken }, options = {}) {
  const url = `${server.url.replace('http', 'ws')}/ws?token=${accessToken}`;
  const webSocket = new WebSocket(url, options);
  const events = [];
  webSocket.on('message', (data) => events.push(JSON.parse(String(data))));
  const closeCode = new Promise((resolve) => webSocket.on('close', resolve));
  await once(webSocket, 'open');

  function sendEvent(event) {
    webSocket.send(JSON.stringify(event));
  }

  /** Waits until `count` events from `startIndex` on have one of `types`, and returns them all. */
  async function waitForEvents(types, count, startIndex = 0) {
    for (;;) {
      const matches = events.slice(startIndex).filter(({ type }) => types.includes(type));
      if (matches.length >= count) return matches;
      if (webSocket.readyState === WebSocket.CLOSED) {
        throw new Error(`Closed with ${await closeCode} while waiting for ${types.join(' or ')}.`);
      }
      await Promise.race([once(webSocket, 'message'), closeCode]);
    }
  }

  /** Sends without waiting in between. Returns the acks and errors in order of arrival. */
  function sendMessages(messages) {
    messages.forEach(sendEvent);
    return waitForEvents(['ack', 'error'], messages.length, events.length);
  }

  return {
    webSocket,
    events,
    closeCode,
    sendEvent,
    sendMessages,
    waitForEvents,
    sendMessage: async (message) => (await sendMessages([message]))[0],
    waitForEvent: async (type) => (await waitForEvents([type], 1))[0],
    waitForMessages: async (count) =>
      (await waitForEvents(['message'], count)).map(({ message }) => message),
    /** Resolves once the server has answered a ping. */
    async exchangePing() {
      sendEvent({ type: 'ping' });
      await waitForEvents(['pong'], 1, events.length);
    },
    async close() {
      webSocket.close();
      await closeCode;
    },
  };
}

/** Sends one message as `account` on a socket of its own. Returns the ack or the error. */
export async function sendMessageAs(server, account, threadId, content?) {
  const socket = await openSocket(server, account);
  const reply = await socket.sendMessage(buildMessage(threadId, content));
  await socket.close();
  return reply;
}

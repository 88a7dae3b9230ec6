import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { getUnreadCount } from '../../../../src/services/chat/threadState';
import { startChatDevice } from '../../../support/chatDevice';
import { createCustomer, createOrder, createShopOwner, signIn } from '../../../support/factories';
import { getAllItems, getBody } from '../../../support/httpClient';
import { setUpTestServer } from '../../../support/setUpTestServer';
import { getThreadId } from '../../../support/testSocket';
import { createRange, waitUntilPasses } from '../chatFixtures';
import { createFaultyLink } from './faultyLink';
import { CLUSTER_APPLICATION_NAME, startServerCluster } from './serverCluster';

const MESSAGE_COUNT = 1000;
// Sending waits at this backlog, so that every fault meets messages in flight.
const MAX_UNSENT_COUNT = 100;

// Creates the accounts and reads the results. The devices never connect to it.
const server = setUpTestServer();

/** One message, and what happens to its device just after it is queued. */
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(),
  threadIndex: fc.nat(),
  marksRead: fc.nat(9).map((value) => value === 0),
  linkFault: fc.oneof(
    { weight: 930, arbitrary: fc.constant(null) },
    { weight: 45, arbitrary: fc.constant('cutSocket') },
    { weight: 20, arbitrary: fc.constant('dropNextAck') },
    { weight: 5, arbitrary: fc.constant('silenceSocket') },
  ),
});

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

async function terminateConnections(...applicationNames) {
  const rows = await server.db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = ANY ($1)`,
    [applicationNames],
  );
  expect(rows).not.toEqual([]);
}

/** Five customers and three shops, each pair with an order. One owner has two devices. */
async function startDevices(apiUrl) {
  const customers = await Promise.all(createRange(5).map(() => createCustomer(server)));
  const owners = await Promise.all(createRange(3).map(() => createShopOwner(server)));
  const pairs = customers.flatMap((customer) => owners.map((owner) => ({ customer, owner })));
  await Promise.all(pairs.map((pair) => createOrder(pair)));

  return [...customers, ...owners, await signIn(server, owners[0].user)].map((account) => {
    const link = createFaultyLink();
    const timing = { heartbeatIntervalMs: 300, replyTimeoutMs: 600 };
    const device = startChatDevice(apiUrl, account, { WebSocket: link.WebSocket, timing });
    onTestFinished(() => device.stop());
    const ownPairs = pairs.filter(({ customer, owner }) =>
      [customer.id, owner.id].includes(account.id),
    );
    return Object.assign(device, { account, link, threadIds: ownPairs.map(getThreadId) });
  });
}

function waitForBacklog(devices, maxCount) {
  return waitUntilPasses(() => {
    const unsent = devices.flatMap(({ chat }) => chat.store.getState().outbox);
    expect(unsent.length).toBeLessThanOrEqual(maxCount);
  });
}

/** Returns what each device sent and marked read. `serverFaults` is keyed by step index. */
async function runSteps(devices, serverFaults) {
  const sent = [];
  const reads = [];
  const steps = fc.sample(stepArbitrary, { numRuns: MESSAGE_COUNT, unbiased: true });
  for (const [index, step] of steps.entries()) {
    const device = devices[step.deviceIndex % devices.length];
    const threadId = device.threadIds[step.threadIndex % device.threadIds.length];
    const thread = device.chat.store.getState().threads[threadId];
    if (step.marksRead && thread?.unread[device.account.id]) {
      reads.push({ userId: device.account.id, threadId, seq: thread.lastMessage.seq });
      device.chat.markThreadRead(threadId);
    }
    // Every 50th message is too long for one NOTIFY payload.
    const text = `${index} ${'🧵'.repeat(index % 50 === 0 ? 3900 : 1)}`;
    sent.push({ device, threadId, text });
    await device.chat.sendText({ threadId }, text);
    await setImmediate();
    if (step.linkFault) device.link[step.linkFault]();
    await serverFaults[index]?.();
    await waitForBacklog(devices, MAX_UNSENT_COUNT);
  }
  await waitForBacklog(devices, 0);
  return { sent, reads };
}

/** The device must catch up by itself. Only older messages are asked for, as by scrolling up. */
function expectHistory({ chat }, threadId, stored) {
  return waitUntilPasses(async () => {
    await chat.loadOlderMessages(threadId);
    expect(chat.store.getState().histories[threadId]).toEqual(stored);
  });
}

function recountUnread(stored, userId, reads) {
  const ownReads = reads.filter((read) => read.userId === userId);
  return stored.filter(
    ({ senderId, threadId, seq }) =>
      senderId !== userId &&
      !ownReads.some((read) => read.threadId === threadId && read.seq >= seq),
  ).length;
}

test(
  '1,000 messages survive network, process and database faults',
  { timeout: 120_000 },
  async () => {
    const cluster = await startServerCluster(server.options);
    const devices = await startDevices(cluster.url);
    await waitUntilPasses(() => expect(devices.every(({ socket }) => socket.isOpen())).toBe(true));

    const { sent, reads } = await runSteps(devices, {
      150: () => terminateConnections(CLUSTER_APPLICATION_NAME),
      350: () => cluster.replaceProcess(),
      550: () => terminateConnections('turpai_listener'),
      800: () => terminateConnections(CLUSTER_APPLICATION_NAME, 'turpai_listener'),
    });

    expect(sumValues(devices.map(({ link }) => link.getDroppedAckCount()))).toBeGreaterThan(5);
    expect(sumValues(devices.map(({ link }) => link.getSocketCount()))).toBeGreaterThan(30);
    expect(await server.db.query('SELECT count(*) FROM messages')).toEqual([
      { count: MESSAGE_COUNT },
    ]);
    for (const device of devices) {
      const { account, chat } = device;
      const expectedUnread = {};
      for (const threadId of device.threadIds) {
        const stored = await getAllItems(
          account,
          `/threads/${threadId}/messages?after=0&limit=500`,
        );
        const sentTexts = sent
          .filter((message) => message.device === device && message.threadId === threadId)
          .map(({ text }) => text);
        expect(stored.map(({ seq }) => seq)).toEqual(createRange(stored.length));
        expect(stored.map(({ text }) => text).filter((text) => sentTexts.includes(text))).toEqual(
          sentTexts,
        );
        await expectHistory(device, threadId, stored);
        expectedUnread[threadId] = recountUnread(stored, account.id, reads);
      }

      const expectedTotal = sumValues(Object.values(expectedUnread));
      await waitUntilPasses(async () => {
        const state = chat.store.getState();
        const unread = device.threadIds.map((id) => [id, state.threads[id].unread[account.id]]);
        expect(Object.fromEntries(unread)).toEqual(expectedUnread);
        expect(getUnreadCount(state)).toBe(expectedTotal);
        expect((await getBody(account.get('/threads'))).unreadCount).toBe(expectedTotal);
      });
    }
  },
);

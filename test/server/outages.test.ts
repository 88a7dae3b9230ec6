import { mkdir, rm } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { UnavailableError } from '../../server/errors';
import { startServer } from '../../server/server';
import { buildBooking, createCustomer, createParties, uploadImage } from '../support/factories';
import { createHttpClient, getAllItems } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';
import { startTcpProxy } from '../support/tcpProxy';
import { openSocket } from '../support/testSocket';

const server = setUpTestServer();

/** A second server on the same database, with a link to it that the test can cut. */
async function startProxiedServer() {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.port ||= '5432';
  const proxy = await startTcpProxy(databaseUrl.href);
  databaseUrl.host = new URL(proxy.url).host;
  const proxied = await startServer({ ...server.options, databaseUrl: databaseUrl.href });
  onTestFinished(async () => {
    await proxied.close();
    await proxy.close();
  });
  const { customer, owner } = await createParties(server);
  const client = createHttpClient(proxied.url, customer.accessToken);
  return { proxy, proxied, client, booking: buildBooking(owner.shop.id) };
}

/** Runs `interrupt` while the booking waits at its last write, and returns the response. */
async function interruptBooking(client, booking, interrupt) {
  let response;
  await server.db.runTransaction(async (tx) => {
    await tx.query('LOCK TABLE notifications');
    response = client.post('/orders', booking);
    const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => server.db.query(sql), { timeout: 5000 }).toHaveLength(1);
    interrupt();
  });
  return response;
}

test('the server answers 503 while the database is cut off, and recovers', async () => {
  const { proxy, client } = await startProxiedServer();
  const getStatuses = () =>
    Promise.all(['/health', '/orders'].map(async (path) => (await client.get(path)).status));
  proxy.disconnect();
  expect(await getStatuses()).toEqual([503, 503]);
  proxy.reconnect();
  await expect.poll(getStatuses).toEqual([200, 200]);
});

test('a socket upgrade gets 503 while the database is cut off', async () => {
  const { proxy, proxied } = await startProxiedServer();
  const customer = await createCustomer(server);
  const socket = await openSocket(proxied, customer);
  proxy.disconnect();
  await socket.closeCode;
  await expect(openSocket(proxied, customer)).rejects.toThrow('503');
});

test('a connection lost inside a transaction leaves nothing written', async () => {
  const { proxy, client, booking } = await startProxiedServer();
  const response = await interruptBooking(client, booking, proxy.disconnect);
  proxy.reconnect();
  expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect(await getAllItems(client, '/orders')).toEqual([]);
});

test('a shutdown lets a request in progress finish', async () => {
  const { proxied, client, booking } = await startProxiedServer();
  expect((await interruptBooking(client, booking, proxied.close)).status).toBe(201);
});

test('a code that could not be sent gets 503 and can be requested again at once', async () => {
  const cause = new Error('Timeout while sending to outage@example.com');
  vi.spyOn(server.senders.mail, 'send').mockRejectedValueOnce(new UnavailableError('mail', cause));
  const requestCode = () =>
    server.anonymous.post('/auth/otp/request', { email: 'outage@example.com' });
  expect([(await requestCode()).status, (await requestCode()).status]).toEqual([503, 204]);
  expect(server.logLines.join()).not.toContain('outage@example.com');
});

test('without its media directory, the server answers 404 to a read and 503 to an upload', async () => {
  const customer = await createCustomer(server);
  const photoUrl = await uploadImage(customer);
  await rm(server.mediaDirectory, { recursive: true });
  onTestFinished(() => mkdir(server.mediaDirectory));
  expect((await customer.get(photoUrl)).status).toBe(404);
  await expect(uploadImage(customer)).rejects.toThrow('503');
});

import { expect, onTestFinished, test } from 'vitest';
import { createHttp } from '../../src/services/api/http';
import { probeHealth } from '../../src/services/network/healthProbe';
import { createNetworkService } from '../../src/services/network/networkService';
import { createSessionService } from '../../src/services/session/sessionService';
import { createEmitter } from '../../src/utils/emitter';
import { createCustomer } from '../support/factories';
import { createMemorySessionStorage } from '../support/memoryStorage';
import { setUpTestServer } from '../support/setUpTestServer';
import { startTcpProxy } from '../support/tcpProxy';

const server = setUpTestServer();

async function setUpClient() {
  const customer = await createCustomer(server);
  const proxy = await startTcpProxy(server.url);
  onTestFinished(() => proxy.close());
  const session = createSessionService(createMemorySessionStorage());
  await session.startSession(customer);
  const network = createNetworkService(() => probeHealth(proxy.url), {
    isForeground: () => false,
    onForegroundChange: createEmitter<boolean>().subscribe,
    onConnectivityChange: createEmitter().subscribe,
  });
  const http = createHttp({ apiUrl: proxy.url, session, network });
  return { customer, proxy, session, network, http };
}

test('a refusal carries the server’s message and field errors', async () => {
  const { http } = await setUpClient();
  await expect(http.patch('/users/me', { displayName: ' ' })).rejects.toMatchObject({
    status: 400,
    message: 'Your name is required.',
    fields: { displayName: 'Your name is required.' },
  });
});

test('a 401 ends the session', async () => {
  const { http, session, customer } = await setUpClient();
  await customer.post('/auth/sign-out');
  await expect(http.get('/users/me')).rejects.toMatchObject({ status: 401 });
  expect(session.getSession()).toBeNull();
});

test('a late 401 for the previous account keeps the new session', async () => {
  const { http, session, customer } = await setUpClient();
  const nextCustomer = await createCustomer(server);
  await customer.post('/auth/sign-out');
  const request = http.get('/users/me');
  await session.startSession(nextCustomer);
  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(session.getSession().user.id).toBe(nextCustomer.id);
});

test('an unreachable server puts the app offline without ending the session', async () => {
  const { http, session, network, proxy } = await setUpClient();
  proxy.disconnect();
  await expect(http.get('/users/me')).rejects.toMatchObject({ status: null, code: 'unreachable' });
  await expect.poll(network.isOffline, { timeout: 10_000 }).toBe(true);
  expect(session.getSession()).not.toBeNull();
});

test('any answer from the server, even a refusal, puts the app back online', async () => {
  const { http, network, proxy } = await setUpClient();
  proxy.disconnect();
  await network.checkReachability();
  proxy.reconnect();
  await expect(http.get('/missing')).rejects.toMatchObject({ status: 404 });
  expect(network.isOffline()).toBe(false);
});

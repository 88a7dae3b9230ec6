import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { LIMITS } from '../../domain/limits';
import {
  buildShopProfile,
  createCustomer,
  createShopOwner,
  decideOnShop,
  uploadImage,
} from '../support/factories';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

/** Sends bytes that `fetch` would refuse to send. */
function sendRawRequest(headLines, body = '') {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(`${headLines.join('\r\n')}\r\n\r\n${body}`);
  return socket;
}

test.each([
  ['an over-long URL', 431, [`GET /shops?q=${'x'.repeat(20_000)} HTTP/1.1`, 'Host: localhost']],
  ['an unescaped space in the URL', 400, ['GET /shops?q=neel tailors HTTP/1.1', 'Host: localhost']],
  ['an invalid Host header', 400, ['GET /health HTTP/1.1', 'Host: a b', 'Connection: close']],
  ['a missing Host header', 400, ['GET /health HTTP/1.1', 'Connection: close']],
  [
    'an upgrade of another path',
    400,
    ['GET /x HTTP/1.1', 'Connection: Upgrade', 'Upgrade: websocket'],
  ],
  [
    'an upgrade without a key',
    400,
    ['GET /ws HTTP/1.1', 'Connection: Upgrade', 'Upgrade: websocket'],
  ],
])('%s gets %i with a code and a message', async (_name, status, headLines) => {
  const response = await text(sendRawRequest(headLines));
  expect(response).toMatch(new RegExp(`^HTTP/1.1 ${status} .*{"code":".+","message":".+"}`, 's'));
});

test('the longest valid search fits in a URL', async () => {
  const customer = await createCustomer(server);
  const query = new URLSearchParams({
    cells: Array(LIMITS.searchCellCount).fill('ttsgx12').join(),
    q: '🧵'.repeat(LIMITS.searchTextLength),
  });
  expect((await customer.get(`/shops?${query}`)).status).toBe(200);
});

test.each([
  ['PATCH', '/users/me', 'application/json'],
  ['POST', '/media', 'multipart/form-data; boundary=b'],
])('an aborted chunked body of %s %s is not a server error', async (method, route, contentType) => {
  const { accessToken } = await createCustomer(server);
  const consumeCall = vi.spyOn(server.services.limiters.calls, 'consume').mockClear();
  const socket = sendRawRequest(
    [
      `${method} ${route} HTTP/1.1`,
      'Host: localhost',
      `Authorization: Bearer ${accessToken}`,
      `Content-Type: ${contentType}`,
      'Transfer-Encoding: chunked',
    ],
    '1\r\n{\r\n',
  );
  await vi.waitFor(() => expect(consumeCall).toHaveBeenCalled(), 10_000);
  await once(socket.destroy(), 'close');
  await expect
    .poll(() => JSON.parse(server.logLines.at(-1)), { timeout: 5000 })
    .toMatchObject({ route, status: 400 });
});

test('an invalid field without a message of its own is named', async () => {
  const customer = await createCustomer(server);
  expect((await customer.post('/orders', { clientId: 'a' })).body.message).toContain('shopId');
});

test('a private answer may not be stored by an HTTP cache', async () => {
  const customer = await createCustomer(server);
  expect((await customer.get('/measurements')).headers.get('Cache-Control')).toBe('no-store');
});

test('a listed shop’s photo may be cached', async () => {
  const owner = await createShopOwner(server);
  const photoUrl = await uploadImage(owner);
  await owner.put('/shops/mine', buildShopProfile({ photoUrls: [photoUrl] }));
  await decideOnShop(server, owner.shop.id, 'approve');
  expect((await server.anonymous.get(photoUrl)).headers.get('Cache-Control')).toMatch(/^public/);
});

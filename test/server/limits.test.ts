import { expect, test } from 'vitest';
import { DAY_MS } from '../../domain/dates';
import { runScheduledJobs } from '../../server/services/scheduledJobs';
import { createCustomer, uploadImage } from '../support/factories';
import { getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer({
  sms: null,
  trustedProxyHops: 1,
  corsOrigins: ['https://app.example.com'],
  rates: { callsPerMinute: 3, uploadsPerDay: 1, codesPerAddressPerHour: 1 },
});

function requestCodeFrom(forwardedFor, email) {
  return server.anonymous.sendRequest(
    'POST',
    '/auth/otp/request',
    { email },
    { 'X-Forwarded-For': forwardedFor },
  );
}

test('a call past the rate is refused with the limit and Retry-After', async () => {
  const customer = await createCustomer(server);
  for (let count = 0; count < 3; count++) await getBody(customer.get('/users/me'));
  const { status, body, headers } = await customer.get('/users/me');
  expect([status, body.message]).toEqual([429, expect.stringContaining('3 requests a minute')]);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('an upload past the daily rate is refused', async () => {
  const customer = await createCustomer(server);
  await uploadImage(customer);
  await expect(uploadImage(customer)).rejects.toThrow('429');
});

test('the address limit uses the entry that the trusted proxy added', async () => {
  await getBody(requestCodeFrom('192.0.2.1', 'a@example.com'));
  expect((await requestCodeFrom('192.0.2.9, 192.0.2.1', 'b@example.com')).status).toBe(429);
  expect((await requestCodeFrom('192.0.2.2', 'b@example.com')).status).toBe(204);
});

test('a page size over 500 is refused with the limit', async () => {
  const customer = await createCustomer(server);
  expect((await customer.get('/orders?limit=501')).body.message).toContain('500');
});

test('without an SMS gateway, sign-in is by e-mail only', async () => {
  expect(await getBody(server.anonymous.get('/auth/methods'))).toEqual({
    email: true,
    phone: false,
  });
  expect((await server.anonymous.post('/auth/otp/request', { phone: '03001234567' })).status).toBe(
    400,
  );
});

test.each([
  ['https://app.example.com', 'https://app.example.com'],
  ['https://other.example.com', null],
])('CORS answers the origin %s with %s', async (origin, expected) => {
  const { headers } = await server.anonymous.sendRequest('GET', '/health', undefined, {
    Origin: origin,
  });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(expected);
});

test('the log has the route pattern and no value from the URL', async () => {
  const customer = await createCustomer(server);
  await customer.delete('/devices/private-value?cells=private-value');
  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    route: '/devices/:token',
    status: 204,
  });
  expect(server.logLines.join()).not.toContain('private-value');
});

test.each(['sign_in_codes', 'sessions', 'rate_limits'])(
  'the scheduled jobs delete expired %s',
  async (table) => {
    await createCustomer(server);
    await getBody(requestCodeFrom('192.0.2.3', `${table}@example.com`));
    server.clock.advanceBy(31 * DAY_MS);
    await runScheduledJobs(server.services);
    expect(await server.db.query(`SELECT FROM ${table}`)).toEqual([]);
  },
);

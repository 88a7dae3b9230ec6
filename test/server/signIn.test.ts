import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../domain/dates';
import { dumpDatabase } from '../support/databaseDump';
import { createAccount, createCustomer } from '../support/factories';
import { getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const createEmail = () => `${randomUUID()}@example.com`;
const requestCode = (contact) => server.anonymous.post('/auth/otp/request', contact);
const verifyCode = (contact, code) =>
  server.anonymous.post('/auth/otp/verify', { ...contact, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function receiveCode(contact) {
  await getBody(requestCode(contact));
  return server.senders.getLatestCode(server.senders.sent.at(-1).to);
}

async function signInWithCode(contact) {
  return getBody(verifyCode(contact, await receiveCode(contact)));
}

describe('signing in', () => {
  test('a new user has no role and no name', async () => {
    const { user } = await signInWithCode({ email: createEmail() });
    expect(user).toMatchObject({ role: null, displayName: '' });
  });

  test.each([
    ['email', [' Test@Example.com ', 'test@example.com']],
    ['phone', ['0300-1234567', '+92 300 1234567', '00923001234567']],
  ])('every spelling of an %s reaches one account', async (field, spellings) => {
    const userIds = new Set();
    for (const spelling of spellings)
      userIds.add((await signInWithCode({ [field]: spelling })).user.id);
    expect(userIds.size).toBe(1);
  });

  test('a code works once, even when sent twice at the same time', async () => {
    const contact = { email: createEmail() };
    const code = await receiveCode(contact);
    const responses = await Promise.all([verifyCode(contact, code), verifyCode(contact, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('a code expires after 10 minutes', async () => {
    const contact = { email: createEmail() };
    const code = await receiveCode(contact);
    server.clock.advanceBy(10 * MINUTE_MS);
    expect((await verifyCode(contact, code)).body.fields.code).toContain('expired');
  });

  test('the database and the log hold no code or token', async () => {
    const contact = { email: createEmail() };
    const { accessToken } = await signInWithCode(contact);
    const code = await receiveCode(contact);
    const stored = (await dumpDatabase(server.db)) + server.logLines.join();
    expect(stored).not.toContain(accessToken);
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

describe('limits', () => {
  test('a second code within 30 seconds is refused, and the first still works', async () => {
    const contact = { email: createEmail() };
    const code = await receiveCode(contact);
    const refused = await requestCode(contact);
    expect([refused.status, refused.headers.get('Retry-After')]).toEqual([429, '30']);
    expect((await verifyCode(contact, code)).status).toBe(200);
  });

  test('the eleventh code in an hour is refused', async () => {
    const contact = { email: createEmail() };
    for (let count = 0; count < 10; count++) await signInWithCode(contact);
    expect((await requestCode(contact)).body.message).toContain('10 codes an hour');
  });

  test('five wrong attempts disable a code', async () => {
    const contact = { email: createEmail() };
    const code = await receiveCode(contact);
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(contact, getWrongCode(code))));
    expect((await verifyCode(contact, code)).body.message).toContain('5 tries');
  });

  test('new codes do not reset the 30 wrong attempts of a day', async () => {
    const contact = { email: createEmail() };
    for (let codeCount = 0; codeCount < 6; codeCount++) {
      const wrongCode = getWrongCode(await receiveCode(contact));
      await Promise.all(Array.from({ length: 5 }, () => verifyCode(contact, wrongCode)));
      server.clock.advanceBy(MINUTE_MS);
    }
    const { status, body } = await verifyCode(contact, await receiveCode(contact));
    expect([status, body.message]).toEqual([429, expect.stringContaining('30 wrong codes a day')]);
  });
});

describe('sessions', () => {
  test('signing out ends the token and removes its device token', async () => {
    const customer = await createCustomer(server);
    await getBody(customer.put('/devices/device-to-remove', { platform: 'android' }));
    await getBody(customer.post('/auth/sign-out'));
    expect((await customer.get('/users/me')).status).toBe(401);
    expect(await dumpDatabase(server.db)).not.toContain('device-to-remove');
  });

  test('a device token moves to the account that registered it last', async () => {
    const accounts = [await createCustomer(server), await createCustomer(server)];
    for (const account of accounts)
      await getBody(account.put('/devices/family-phone', { platform: 'ios' }));
    const rows = await server.db.query(
      `SELECT user_id FROM device_tokens WHERE token = 'family-phone'`,
    );
    expect(rows).toEqual([{ user_id: accounts[1].id }]);
  });

  test('a token ends after 30 idle days, and use renews it', async () => {
    const customer = await createCustomer(server);
    const statuses = [];
    for (const idleDays of [29, 29, 31]) {
      server.clock.advanceBy(idleDays * DAY_MS);
      statuses.push((await customer.get('/users/me')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });
});

describe('the role', () => {
  test('is chosen once', async () => {
    const account = await createAccount(server, null);
    const user = await getBody(
      account.post('/users/role', { role: 'shop', displayName: ' Rafiq ' }),
    );
    expect(user).toMatchObject({ role: 'shop', displayName: 'Rafiq' });
    expect((await account.post('/users/role', { role: 'customer', displayName: 'R' })).status).toBe(
      409,
    );
  });

  test('is never verifier', async () => {
    const account = await createAccount(server, null);
    expect((await account.post('/users/role', { role: 'verifier', displayName: 'R' })).status).toBe(
      400,
    );
  });

  test('cannot be changed with the profile', async () => {
    const customer = await createCustomer(server);
    const user = await getBody(customer.patch('/users/me', { role: 'verifier', city: 'Multan' }));
    expect(user).toMatchObject({ role: 'customer', city: 'Multan' });
  });
});

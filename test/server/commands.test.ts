import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dropDatabase, replaceDatabaseName } from '../../dev/database';
import { migrateDatabase } from '../../server/db/migrate';
import { createCustomer, createOrder, createParties } from '../support/factories';
import { startHalfOpenServer } from '../support/halfOpenServer';
import { createHttpClient, getAllItems, getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';
import { startSmtpServer } from '../support/smtpServer';
import { TEST_AUTH_SECRET } from '../support/testServer';

const server = setUpTestServer();

function spawnCommand(commandArguments, settings = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
    AUTH_SECRET: TEST_AUTH_SECRET,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Turpai <hello@example.com>',
    MEDIA_DIR: server.mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    ...settings,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandArguments], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function runToExit(commandArguments, settings?) {
  const child = spawnCommand(commandArguments, settings);
  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { exitCode, stderr };
}

async function startReleaseServer(settings) {
  const child = spawnCommand(['server/main.ts'], settings);
  const [firstLine] = await once(child.stdout, 'data');
  return { child, client: createHttpClient(String(firstLine).match(/http:[^"]+/)[0]) };
}

describe('the release server', () => {
  test('signs a user in over SMTP, and exits cleanly on SIGTERM', async () => {
    const smtpServer = await startSmtpServer();
    onTestFinished(smtpServer.close);
    const { child, client } = await startReleaseServer({ SMTP_URL: smtpServer.url });

    const email = 'release@example.com';
    await getBody(client.post('/auth/otp/request', { email }));
    const [, code] = smtpServer.messages[0].source.match(/(\d{6}) is your Turpai code/);
    expect((await client.post('/auth/otp/verify', { email, code })).body.user.email).toBe(email);

    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  test('exits on SIGTERM although the database never confirms a close', async () => {
    const databaseUrl = new URL(server.databaseUrl);
    const { hostname, port } = databaseUrl;
    let isConfirmingClose = true;
    databaseUrl.host = await startHalfOpenServer((socket) => {
      const upstream = connect(Number(port || 5432), hostname).on('error', () => {});
      socket.pipe(upstream).pipe(socket, { end: false });
      upstream.on('end', () => isConfirmingClose && socket.end());
    });
    const { child } = await startReleaseServer({ DATABASE_URL: databaseUrl.href });
    isConfirmingClose = false;
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  test.each([
    ['AUTH_SECRET', () => ''],
    ['DATABASE_URL', () => `${server.databaseUrl.split('?')[0]}_missing`],
    ['PORT', () => new URL(server.url).port],
  ])('says in one line to set an unusable %s', async (name, getValue) => {
    const result = await runToExit(['server/main.ts'], { [name]: getValue() });
    expect(result).toEqual({ exitCode: 1, stderr: expect.stringMatching(`^.*Set .*${name}.*\n$`) });
  });
});

test('a database that is not in UTF-8 is refused before it is migrated', async () => {
  const name = `${new URL(server.databaseUrl).pathname.slice(1)}_ascii`;
  const databaseUrl = replaceDatabaseName(server.databaseUrl, name);
  await server.db.query(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C'`,
  );
  onTestFinished(() => dropDatabase(databaseUrl));
  await expect(migrateDatabase(databaseUrl)).rejects.toThrow(
    'Set DATABASE_URL to a UTF-8 database',
  );
});

describe('the admin command', () => {
  test('adds a verifier', async () => {
    await runToExit(['server/admin.ts', 'add-verifier', 'Staff@Example.com']);
    const rows = await server.db.query(`SELECT role FROM users WHERE email = 'staff@example.com'`);
    expect(rows).toEqual([{ role: 'verifier' }]);
  });

  test('does not turn a customer into a verifier', async () => {
    const { user } = await createCustomer(server);
    const result = await runToExit(['server/admin.ts', 'add-verifier', user.email]);
    expect(result).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('is a customer account'),
    });
  });

  test('recounts scores that were changed with plain SQL', async () => {
    const { owner } = await createParties(server);
    await server.db.query(`UPDATE shops SET star_counts = '{0,0,0,0,9}', rating_count = 9`);
    await runToExit(['server/admin.ts', 'recount-scores']);
    expect((await owner.get('/shops/mine')).body.ratingCount).toBe(0);
  });

  test('cancels an accepted order and notifies both parties', async () => {
    const parties = await createParties(server);
    const order = await createOrder(parties, { status: 'cutting' });
    await runToExit(['server/admin.ts', 'cancel-order', String(order.number), 'The shop closed']);
    for (const party of Object.values(parties)) {
      const [notification] = await getAllItems(party, '/notifications');
      expect(notification.body).toBe('Turpai cancelled the order. “The shop closed”');
    }
  });
});

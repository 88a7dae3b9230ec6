import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { startServer } from '../../../server/server';
import { createChatParties } from '../../support/messageFactories';
import { buildMessage, openSocket } from '../../support/testSocket';

export function waitUntilPasses(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 20 });
}

/** A customer and a shop owner with a socket each, and no thread yet. */
export async function connectParties(server, ownerServer = server) {
  const parties = await createChatParties(server);
  return {
    ...parties,
    customerSocket: await openSocket(server, parties.customer),
    ownerSocket: await openSocket(ownerServer, parties.owner),
  };
}

/** Another server on the same database, closed when the test ends. */
export async function startPeerServer(server, overrides = {}) {
  const peer = await startServer({ ...server.options, ...overrides });
  onTestFinished(() => peer.close());
  return peer;
}

export function buildMessages(threadId, texts) {
  return texts.map((text) => buildMessage(threadId, text));
}

/** The integers from 1 to `count`. */
export function createRange(count) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Runs `sql` in a transaction that keeps its locks until the returned function commits it. */
export async function holdLocks(server, sql, parameters = []) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(sql, parameters);
  return () => client.query('COMMIT');
}

export function holdThreadLock(server, threadId) {
  return holdLocks(server, 'SELECT FROM threads WHERE id = $1 FOR UPDATE', [threadId]);
}

/** Waits until `count` statements are waiting for a lock, and returns their backends' pids. */
export function waitForBlockedStatements(server, count) {
  return waitUntilPasses(async () => {
    const rows = await server.db.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`,
    );
    expect(rows).toHaveLength(count);
    return rows.map(({ pid }) => pid);
  });
}

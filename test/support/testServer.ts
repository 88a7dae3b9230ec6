import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { startServer } from '../../server/server';
import { createLogger } from '../../server/services/logger';
import { createFakeSenders } from './fakeSenders';
import { createHttpClient } from './httpClient';

export const TEST_AUTH_SECRET = 'a-secret-of-32-characters-for-tests';

/** Real time, plus an offset that a test can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceBy: (durationMs) => (offsetMs += durationMs),
    setTime: (timestamp) => (offsetMs = new Date(timestamp).getTime() - Date.now()),
    reset: () => (offsetMs = 0),
  };
}

/** Starts the real server on its own database and media directory. `overrides` are ServerOptions. */
export async function startTestServer(overrides = {}) {
  const databaseUrl = await createTemporaryDatabase('test');
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'turpai-media-'));
  const senders = createFakeSenders();
  const clock = createTestClock();
  const logLines = [];
  const options = {
    databaseUrl,
    mediaDirectory,
    host: '127.0.0.1',
    port: 0,
    authSecret: TEST_AUTH_SECRET,
    mail: senders.mail,
    sms: senders.sms,
    getNow: clock.getNow,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    rates: { callsPerMinute: 1e6, bookingsPerDay: 1e6 },
    ...overrides,
  };
  const server = await startServer(options);

  return {
    url: server.url,
    services: server.services,
    db: server.services.db,
    options,
    databaseUrl,
    mediaDirectory,
    senders,
    clock,
    logLines,
    anonymous: createHttpClient(server.url),
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

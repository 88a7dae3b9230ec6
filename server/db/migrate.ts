import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigurationError } from '../errors';
import { CONNECTION_TIMEOUT_MS } from './database';

/** Opens one connection at start-up, where a failure means a wrong setting. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${message || code}). Set DATABASE_URL to a running server, like postgres://user:password@host/turpai.`,
    );
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('migrations', import.meta.url).href),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      // Several processes may start at once.
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

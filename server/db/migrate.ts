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

/** In another encoding, Urdu text cannot be stored or its length is counted in bytes. */
async function assertUtf8Encoding(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`SELECT WHERE getdatabaseencoding() = 'UTF8'`);
  if (rowCount) return;
  throw new ConfigurationError(
    'Set DATABASE_URL to a UTF-8 database, like one made by: createdb -T template0 -E UTF8 turpai',
  );
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await assertUtf8Encoding(client);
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

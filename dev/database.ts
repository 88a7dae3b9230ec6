import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { connectClient } from '../server/db/migrate';

/** `DATABASE_URL`, or the development database on localhost as the system user. */
export function getDevelopmentDatabaseUrl(): string {
  const userName = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@127.0.0.1:5432/turpai_dev`;
}

/** The address of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** A database can only be created or dropped while connected to another one. */
async function runMaintenance(
  databaseUrl: string,
  work: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await work(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, name) => {
    // WITH (FORCE) would fail for a non-superuser whenever an autovacuum worker is connected.
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}

/** Creates an empty database with a unique name, for a test or a benchmark. */
export async function createTemporaryDatabase(purpose: 'test' | 'bench'): Promise<string> {
  const name = `turpai_${purpose}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

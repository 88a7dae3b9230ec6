import pg from 'pg';
import { UnavailableError } from '../errors';

export interface Queryable {
  /** A `statementName` prepares the statement once per connection, for hot paths. */
  query<Row>(sql: string, parameters?: unknown[], statementName?: string): Promise<Row[]>;
}

export interface Database extends Queryable {
  runTransaction<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 8000;
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
// operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

// Rows then hold dates and timestamps in their wire format, and counts as numbers.
const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

function throwClassifiedError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !TRANSIENT_SQLSTATE.test(error.code ?? '');
  throw isStatementError ? error : new UnavailableError('database', error);
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  return {
    query: (text, values, name) =>
      client.query({ text, values, name }).then(({ rows }) => rows, throwClassifiedError),
  };
}

// A lost connection also rejects the query that uses it, and that rejection is what gets handled.
function ignoreConnectionError(): void {}

/** `sessionOptions` are PostgreSQL settings for each connection, such as `-c work_mem=8MB`. */
export function createDatabase(databaseUrl: string, sessionOptions = ''): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The client-side timeout covers a link that drops packets silently.
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
    idle_in_transaction_session_timeout: 30_000,
    // Compiling these short queries takes longer than running them.
    options: `-c jit=off ${sessionOptions}`,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    ...createQueryable(pool),
    close: () => pool.end(),

    async runTransaction(work) {
      const client = await pool.connect().catch(throwClassifiedError);
      const tx = createQueryable(client);
      // Discarding a connection in an unknown state also rolls its transaction back.
      let shouldDiscardClient = true;
      try {
        await tx.query('BEGIN');
        const result = await work(tx);
        await tx.query('COMMIT');
        shouldDiscardClient = false;
        return result;
      } catch (error) {
        if (!(error instanceof UnavailableError)) {
          await tx.query('ROLLBACK');
          shouldDiscardClient = false;
        }
        throw error;
      } finally {
        client.release(shouldDiscardClient);
      }
    },
  };
}

/** For a statement that always returns exactly one row. */
export async function queryRow<Row>(
  db: Queryable,
  sql: string,
  parameters: unknown[],
): Promise<Row> {
  const [row] = await db.query<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Expected one row from: ${sql}`);
  return row;
}

export async function checkConnection(db: Queryable): Promise<void> {
  await db.query('SELECT 1');
}

import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import { describeConnectionError } from './connection-errors.ts';
import type { DB } from './row-types.ts';

const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// Rows use the same representations as the wire, so the rules in core accept both.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

/** An error whose message is complete, so that an entry point prints it without a stack trace. */
export class StartupError extends Error {}

export interface Database {
  db: Kysely<DB>;
  pool: pg.Pool;
}

export function createQueryBuilder(pool: PostgresPool): Kysely<DB> {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins });
}

export async function connectDatabase(databaseUrl: string, poolSize: number): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    types,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    lock_timeout: 10_000,
    statement_timeout: 30_000,
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
    pipeline: true,
  });
  // pg emits 'error' for a lost connection, which would end the process if nothing listened.
  // The pool discards the client, and any query in flight rejects with the same error.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw new StartupError(describeConnectionError(databaseUrl, error));
  }
  return { pool, db: createQueryBuilder(pool) };
}

import { randomBytes } from 'node:crypto';
import { StartupError } from '@vanity/server/db/connection';
import { describeConnectionError, getErrorCode } from '@vanity/server/db/connection-errors';
import { completeDatabaseUrl } from '@vanity/server/db/database-url';
import pg from 'pg';

const DEV_DATABASE_NAME = 'vanity_dev';
const DATABASE_MISSING = '3D000';
const DATABASE_EXISTS_CODES = ['42P04', '23505'];

/** Returns `DATABASE_URL`, or the address that `psql` would use. pg reads `PGPORT` and `PGPASSWORD`. */
export function getDatabaseUrl(): string {
  const { DATABASE_URL, PGDATABASE = DEV_DATABASE_NAME } = process.env;
  return completeDatabaseUrl(DATABASE_URL || `postgres:///${PGDATABASE}`);
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    const { database = '' } = new pg.Client({ connectionString: databaseUrl });
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(database)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    // Another dev server may have created it first.
    if (DATABASE_EXISTS_CODES.includes(getErrorCode(error) ?? '')) return;
    throw new StartupError(describeConnectionError(databaseUrl, error));
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (getErrorCode(error) !== DATABASE_MISSING)
      throw new StartupError(describeConnectionError(databaseUrl, error));
    await createDatabase(databaseUrl);
  }
}

export interface TemporaryDatabase {
  databaseUrl: string;
  drop: () => Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `vanity_temp_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(databaseUrl);
  return {
    databaseUrl,
    drop: () => runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `DROP DATABASE ${name}`),
  };
}

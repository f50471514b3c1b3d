import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { StartupError } from './connection.ts';
import type { DB } from './row-types.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');

async function runMigrationFile(db: Kysely<unknown>, fileName: string): Promise<void> {
  const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
  await sql`SAVEPOINT migration`.execute(db);
  try {
    await sql.raw(statements).execute(db);
  } catch (error) {
    // In an aborted transaction, Kysely's unlock query would fail too and replace this error.
    await sql`ROLLBACK TO SAVEPOINT migration`.execute(db);
    throw new Error(`${fileName}: ${String(error)}`, { cause: error });
  }
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    migrations[fileName] = { up: (db) => runMigrationFile(db, fileName) };
  }
  return migrations;
}

/** Applies pending migrations in one transaction. Concurrent callers wait for the first. */
export async function migrateDatabase(db: Kysely<DB>): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await sql`SET LOCAL lock_timeout = 0; SET LOCAL statement_timeout = 0`.execute(transaction);
    // Kysely creates its own tables before it takes its lock, which races on an empty database.
    await sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`.execute(transaction);
    const { error } = await new Migrator({
      db: transaction,
      provider: { getMigrations },
    }).migrateToLatest();
    if (!error) return;
    const cause = error instanceof Error ? error.message : JSON.stringify(error);
    throw new StartupError(`Database migration failed and was rolled back: ${cause}`);
  });
}

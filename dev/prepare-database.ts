import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError, type Database } from '@vanity/server/db/connection';
import { sql } from 'kysely';

/** Creates the `dev` schema if it is missing, and returns the token secret stored in it. */
export function prepareDevDatabase({ db }: Database): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    const hasRows = async (query: ReturnType<typeof sql>) =>
      (await query.execute(transaction)).rows.length > 0;
    const hasTable = (name: string) =>
      hasRows(sql`SELECT 1 WHERE to_regclass(${name}) IS NOT NULL`);

    await sql`SELECT pg_advisory_xact_lock(hashtext('dev schema'))`.execute(transaction);
    if (!(await hasTable('dev.state'))) {
      if ((await hasTable('users')) && (await hasRows(sql`SELECT 1 FROM users LIMIT 1`))) {
        throw new StartupError(
          'DATABASE_URL names a database with accounts that the dev server did not create. Set DATABASE_URL to an empty or missing database.',
        );
      }
      await sql
        .raw(await readFile(path.join(import.meta.dirname, 'schema.sql'), 'utf8'))
        .execute(transaction);
    }
    const [state] = (
      await sql<{ tokenSecret: string }>`SELECT token_secret FROM dev.state`.execute(transaction)
    ).rows;
    if (!state) throw new Error('Table dev.state has no row');
    return state.tokenSecret;
  });
}

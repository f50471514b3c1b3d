import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseEmail } from '@vanity/core/rules/accounts';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@vanity/core/rules/imports';
import { RefusalError, unwrapResult } from '@vanity/core/rules/refusal';
import { toTimestamp } from '@vanity/core/rules/time';
import { connectDatabase, StartupError, type Database } from '@vanity/server/db/connection';
import { completeDatabaseUrl } from '@vanity/server/db/database-url';
import { migrateDatabase } from '@vanity/server/db/migrate';
import { importSales } from '@vanity/server/features/imports/import-sales';
import { TRANSLATORS } from '@vanity/server/translators';
import { toRowError } from '@vanity/server/views/row-errors';

const USAGE = `Usage:
  npm run ops -- make-moderator EMAIL
  npm run ops -- import-sales FILE`;

async function makeModerator({ db }: Database, typedEmail: string): Promise<void> {
  const email = unwrapResult(parseEmail(typedEmail));
  const account = await db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('email', '=', email)
    .returning(['displayName', 'createdAt', 'emailVerified'])
    .executeTakeFirst();
  if (!account)
    throw new StartupError(`No account has the e-mail address ${email}. Sign up with it first.`);
  const name = JSON.stringify(account.displayName);
  console.log(`${email} is a moderator. Account: ${name}, created ${account.createdAt}.`);
  if (!account.emailVerified)
    console.log(
      'The address is unconfirmed. If its owner did not create this account, they must reset its password now.',
    );
}

async function readImportFile(filePath: string): Promise<Buffer> {
  try {
    if ((await stat(filePath)).size <= MAX_IMPORT_BYTES) return await readFile(filePath);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new StartupError(`Cannot read ${filePath}: ${cause}`);
  }
  throw new RefusalError('file_too_large', { megabytes: MAX_IMPORT_MEGABYTES });
}

async function importSalesFile({ db }: Database, file: string): Promise<void> {
  // npm runs scripts in the project's root, but `file` is relative to the caller's directory.
  const content = await readImportFile(path.resolve(process.env['INIT_CWD'] ?? '.', file));
  const { addedCount, existingCount, refusedRows } = await importSales(
    db,
    content,
    toTimestamp(Date.now()),
  );
  for (const { line, refusal } of refusedRows)
    console.error(`Line ${line}: ${toRowError(TRANSLATORS.en, refusal).message}`);
  console.log(
    `Sales: ${addedCount} added, ${existingCount} already stored, ${refusedRows.length} refused.`,
  );
  if (refusedRows.length > 0) process.exitCode = 1;
}

const COMMANDS = new Map([
  ['make-moderator', makeModerator],
  ['import-sales', importSalesFile],
]);

async function runCommand([name = '', argument, ...extraArguments]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command || !argument || extraArguments.length > 0) throw new StartupError(USAGE);
  const databaseUrl = process.env['DATABASE_URL'];
  if (!databaseUrl) {
    throw new StartupError(
      'DATABASE_URL is not set. Set it to postgres://ROLE:PASSWORD@HOST:5432/DATABASE, in the environment or in .env.',
    );
  }
  const database = await connectDatabase(completeDatabaseUrl(databaseUrl), 1);
  try {
    await migrateDatabase(database.db);
    await command(database, argument);
  } finally {
    await database.db.destroy();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  if (error instanceof RefusalError) console.error(TRANSLATORS.en.describeRefusal(error.refusal));
  else console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}

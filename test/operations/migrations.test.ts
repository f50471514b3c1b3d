import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDatabase } from '@vanity/dev/database';
import { PROJECT_DIRECTORY } from '@vanity/dev/start-dev-server';
import { connectDatabase } from '@vanity/server/db/connection';
import { migrateDatabase } from '@vanity/server/db/migrate';
import { beforeEach, expect, test } from 'vitest';

const CONNECTION_COUNT = 4;

let db;
let pool;

beforeEach(async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  ({ db, pool } = await connectDatabase(databaseUrl, CONNECTION_COUNT));
  return async () => {
    await pool.end();
    await drop();
  };
});

test('concurrent callers apply each migration once', async () => {
  const fileNames = await readdir(path.join(PROJECT_DIRECTORY, 'server/migrations'));

  await Promise.all(Array.from({ length: CONNECTION_COUNT }, () => migrateDatabase(db)));

  const { rows } = await pool.query('SELECT name FROM kysely_migration ORDER BY name');
  expect(rows.map(({ name }) => name)).toEqual(fileNames.toSorted());
});

test('a failed migration names its cause and rolls back the ones before it', async () => {
  await pool.query('CREATE TABLE orders ()');

  await expect(migrateDatabase(db)).rejects.toThrow(/003-orders\.sql.*"orders" already exists/);

  const { rows } = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  expect(rows).toEqual([{ tablename: 'orders' }]);
});

test('the schema of a newer version is refused', async () => {
  await migrateDatabase(db);
  await pool.query(`INSERT INTO kysely_migration VALUES ('999-newer.sql', now())`);

  await expect(migrateDatabase(db)).rejects.toThrow('999-newer.sql is missing');
});

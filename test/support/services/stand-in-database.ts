import { createTemporaryDatabase } from '@vanity/dev/database';
import { prepareDevDatabase } from '@vanity/dev/prepare-database';
import { connectDatabase } from '@vanity/server/db/connection';
import { beforeAll } from 'vitest';

/** Returns an object whose `pool` reaches the stand-ins' schema during the enclosing suite. */
export function setUpStandInDatabase() {
  const database = {};
  beforeAll(async () => {
    const { databaseUrl, drop } = await createTemporaryDatabase();
    Object.assign(database, await connectDatabase(databaseUrl, 2));
    await prepareDevDatabase(database);
    return async () => {
      await database.db.destroy();
      await drop();
    };
  });
  return database;
}

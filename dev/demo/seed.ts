import { sql } from 'kysely';
import type { DevServer } from '../start-dev-server.ts';
import { seedDemoAccounts } from './accounts.ts';
import { seedDemoListings } from './listings.ts';
import { seedDemoSales } from './sales.ts';

/** Dev servers that start together on one database seed it one after the other. */
export async function seedDemoData(server: DevServer, listingCount: number): Promise<void> {
  await server.context.db.connection().execute(async (connection) => {
    await sql`SET lock_timeout = 0; SET statement_timeout = 0`.execute(connection);
    await sql`SELECT pg_advisory_lock(hashtext('demo data'))`.execute(connection);
    try {
      await seedDemoAccounts(server);
      if (listingCount === 0) return;
      await seedDemoListings(server, listingCount);
      await seedDemoSales(server);
    } finally {
      await sql`SELECT pg_advisory_unlock_all(); RESET ALL`.execute(connection);
    }
  });
}

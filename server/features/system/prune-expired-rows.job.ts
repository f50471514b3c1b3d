import {
  IDEMPOTENCY_KEY_LIFETIME_MS,
  VIEW_DEDUPLICATION_WINDOW_MS,
} from '@vanity/core/rules/limits';
import { addDuration, MINUTE_MS } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import { defineJob } from '../../define.ts';

const ROWS_PER_TABLE = 5000;

export default defineJob(10 * MINUTE_MS, async ({ db, getNow }) => {
  const now = getNow();
  const cutoffs = [
    { table: 'one_time_codes', column: 'expires_at', cutoff: now },
    { table: 'sessions', column: 'expires_at', cutoff: now },
    {
      table: 'listing_views',
      column: 'viewed_at',
      cutoff: addDuration(now, -VIEW_DEDUPLICATION_WINDOW_MS),
    },
    {
      table: 'idempotency_keys',
      column: 'created_at',
      cutoff: addDuration(now, -IDEMPOTENCY_KEY_LIFETIME_MS),
    },
    // rate-limiter-flexible stores epoch milliseconds of the system clock.
    { table: 'rate_limits', column: 'expire', cutoff: Date.now() },
  ];
  let deletedCount = 0;
  for (const { table, column, cutoff } of cutoffs) {
    const { numAffectedRows } = await sql`
      DELETE FROM ${sql.table(table)} WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM ${sql.table(table)} WHERE ${sql.ref(column)} < ${cutoff}
        LIMIT ${ROWS_PER_TABLE} FOR UPDATE SKIP LOCKED))`.execute(db);
    deletedCount += Number(numAffectedRows);
  }
  return deletedCount;
});

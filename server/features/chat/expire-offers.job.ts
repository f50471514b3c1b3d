import { MINUTE_MS } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import { runTransaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE } from '../../steps/batches.ts';
import { expireOffers } from '../../steps/offers.ts';

export default defineJob(MINUTE_MS, (context) =>
  runTransaction(context, (tx) => {
    const dueIds = tx.db
      .selectFrom('offers')
      .select('id')
      .where('status', '=', 'open')
      .where('expiresAt', '<=', tx.getNow())
      .limit(JOB_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked();
    return expireOffers(tx, sql`offers.id IN ${dueIds}`);
  }),
);

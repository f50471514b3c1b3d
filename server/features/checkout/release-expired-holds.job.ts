import { SECOND_MS } from '@vanity/core/rules/time';
import { selectListings } from '../../db/listing-rows.ts';
import { runTransaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE } from '../../steps/batches.ts';
import { NO_HOLD, updateListings } from '../../steps/listing-writes.ts';

export default defineJob(2 * SECOND_MS, (context) =>
  runTransaction(context, async (tx) => {
    const listings = await selectListings(tx)
      .where('holdExpiresAt', '<=', tx.getNow())
      .orderBy('holdExpiresAt')
      .limit(JOB_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    await updateListings(
      tx,
      listings.map((listing) => ({ listing, changes: NO_HOLD })),
    );
    return listings.length;
  }),
);

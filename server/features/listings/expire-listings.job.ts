import { MINUTE_MS } from '@vanity/core/rules/time';
import { selectListings } from '../../db/listing-rows.ts';
import { runTransaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE } from '../../steps/batches.ts';
import { expireListings, notifyExpiries } from '../../steps/end-listings.ts';

export default defineJob(MINUTE_MS, (context) =>
  runTransaction(context, async (tx) => {
    const listings = await selectListings(tx)
      .where('status', '=', 'active')
      .where('expiresAt', '<=', tx.getNow())
      .where('holdKind', 'is', null)
      .orderBy('expiresAt')
      .limit(JOB_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    await expireListings(tx, listings);
    await notifyExpiries(tx, listings);
    return listings.length;
  }),
);

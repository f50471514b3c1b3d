import { addDuration, MINUTE_MS, SECOND_MS } from '@vanity/core/rules/time';
import { selectListings } from '../../db/listing-rows.ts';
import { runTransaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { tokenizeListings } from '../../steps/listing-writes.ts';

const MIN_IDLE_DURATION_MS = MINUTE_MS;
/** Small, because a bid on one of these auctions waits for the whole batch. */
const BATCH_SIZE = 25;

/** Restores the search tokens that a bid removed, once the auction has been idle. */
export default defineJob(10 * SECOND_MS, (context) =>
  runTransaction(context, async (tx) => {
    const listings = await selectListings(tx)
      .where('searchStatus', 'is not', null)
      .where('searchTokens', 'is', null)
      .where('updatedAt', '<=', addDuration(tx.getNow(), -MIN_IDLE_DURATION_MS))
      .limit(BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    await tokenizeListings(tx, listings);
    return listings.length;
  }),
);

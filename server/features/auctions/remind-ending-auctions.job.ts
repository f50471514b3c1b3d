import { getShownPrice } from '@vanity/core/rules/listings';
import { SECOND_MS } from '@vanity/core/rules/time';
import type { NotNull } from 'kysely';
import { getEntry, getIds, indexById, isAnyOf } from '../../db/expressions.ts';
import { selectListings } from '../../db/listing-rows.ts';
import { runTransaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE } from '../../steps/batches.ts';
import { updateListings } from '../../steps/listing-writes.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { selectCurrentBidders } from './find-bidders.ts';

export default defineJob(5 * SECOND_MS, (context) =>
  runTransaction(context, async (tx) => {
    const now = tx.getNow();
    const dueListings = await selectListings(tx)
      .where('status', '=', 'active')
      .where('reminderDueAt', '<=', now)
      .orderBy('reminderDueAt')
      .limit(JOB_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    if (dueListings.length === 0) return 0;
    await updateListings(
      tx,
      dueListings.map((listing) => ({ listing, changes: { reminderDueAt: null } })),
    );

    const listings = dueListings.filter(
      ({ endsAt, holdKind }) => endsAt !== null && endsAt > now && holdKind === null,
    );
    const savers = tx.db
      .selectFrom('wishlistItems')
      .select(['listingId', 'userId'])
      .where(isAnyOf('listingId', getIds(listings)))
      .$narrowType<{ listingId: NotNull }>();
    const recipients = await selectCurrentBidders(tx, listings).union(savers).execute();
    const listingsById = indexById(listings);
    await notifyUsers(
      tx,
      recipients.map(({ listingId, userId }) => {
        const listing = getEntry(listingsById, listingId);
        return {
          userId,
          kind: 'ending_soon',
          refId: listingId,
          number: listing,
          amount: getShownPrice(listing) ?? undefined,
        };
      }),
    );
    return dueListings.length;
  }),
);

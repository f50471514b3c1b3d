import { isReserveMet } from '@vanity/core/rules/bidding';
import type { Context } from '../../context.ts';
import { getEntry, getIds, indexById, isAnyOf } from '../../db/expressions.ts';
import { selectListings, type ListingRow } from '../../db/listing-rows.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE } from '../../steps/batches.ts';
import { expireListings, notifyExpiries } from '../../steps/end-listings.ts';
import { updateListings } from '../../steps/listing-writes.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { openOrders } from '../../steps/order-writes.ts';
import { selectCurrentBidders } from './find-bidders.ts';

const CLOSING_INTERVAL_MS = 500;

function selectDueAuctions(context: Context) {
  return selectListings(context)
    .where('status', '=', 'active')
    .where('holdKind', 'is', null)
    .where('endsAt', '<=', context.getNow());
}

/** Opens the winners' orders and holds their listings. */
async function awardAuctions(tx: Transaction, listings: ListingRow[]): Promise<void> {
  const wins = listings.flatMap((listing) => {
    const { highBidderId: buyerId, highBid: amount, reserve } = listing;
    return buyerId && amount && isReserveMet(amount, reserve)
      ? [{ listing, buyerId, amount, source: 'auction' as const }]
      : [];
  });
  const orderIds = await openOrders(tx, wins);
  await updateListings(
    tx,
    wins.map(({ listing }) => ({
      listing,
      changes: { holdKind: 'auction', holdOrderId: getEntry(orderIds, listing.id) },
    })),
  );
  await notifyUsers(
    tx,
    wins.map(({ listing, buyerId, amount }) => ({
      userId: buyerId,
      kind: 'won',
      refId: getEntry(orderIds, listing.id),
      number: listing,
      amount,
    })),
  );
}

async function notifyEnded(tx: Transaction, listings: ListingRow[]): Promise<void> {
  const unbidBySeller = Map.groupBy(
    listings.filter(({ bidCount }) => bidCount === 0),
    ({ sellerId }) => sellerId,
  );
  const bulkExpiries = new Set(
    [...unbidBySeller.values()].filter(({ length }) => length > 1).flat(),
  );
  await notifyExpiries(tx, [...bulkExpiries]);

  const listingsById = indexById(listings);
  const sellers = listings
    .filter((listing) => !bulkExpiries.has(listing))
    .map(({ id, sellerId }) => ({ listingId: id, userId: sellerId }));
  const recipients = [...sellers, ...(await selectCurrentBidders(tx, listings).execute())];
  await notifyUsers(
    tx,
    recipients.flatMap(({ listingId, userId }) => {
      const listing = getEntry(listingsById, listingId);
      const isWinner = listing.holdKind === 'auction' && listing.highBidderId === userId;
      return isWinner ? [] : [{ userId, kind: 'ended', refId: listingId, number: listing }];
    }),
  );
}

export default defineJob(CLOSING_INTERVAL_MS, async (context) => {
  const dueAuctions = await selectDueAuctions(context)
    .clearSelect()
    .select('id')
    .orderBy('endsAt')
    .limit(JOB_BATCH_SIZE)
    .execute();
  if (dueAuctions.length === 0) return 0;
  await runTransaction(context, async (tx) => {
    // This waits for locks instead of skipping them, or a stream of late bids could postpone closing.
    const listings = await selectDueAuctions(tx)
      .where(isAnyOf('id', getIds(dueAuctions)))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    await awardAuctions(tx, listings);
    await expireListings(
      tx,
      listings.filter(({ holdKind }) => holdKind === null),
    );
    await notifyEnded(tx, listings);
  });
  return dueAuctions.length;
});

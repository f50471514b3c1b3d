import { toAccountPhone } from '@vanity/core/rules/phone';
import { LISTING_TRANSITIONS } from '@vanity/core/rules/transitions';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import { cancelOrdersAndOffers } from './cancel-orders.ts';
import { NO_HOLD, updateListing, updateListings } from './listing-writes.ts';
import { notifyUsersAggregated } from './notify.ts';

/** Moves locked, active listings to `expired`. */
export async function expireListings(tx: Transaction, listings: ListingRow[]): Promise<void> {
  await cancelOrdersAndOffers(tx, listings, 'listing_withdrawn');
  await updateListings(
    tx,
    listings.map((listing) => ({ listing, changes: { status: LISTING_TRANSITIONS.expire.to } })),
  );
}

/** Sends each seller one notification for all of their expired listings. */
export async function notifyExpiries(tx: Transaction, listings: ListingRow[]): Promise<void> {
  const listingsBySeller = [...Map.groupBy(listings, (listing) => listing.sellerId)];
  await notifyUsersAggregated(
    tx,
    listingsBySeller.map(([userId, { length }]) => ({
      userId,
      kind: 'expired',
      refId: userId,
      count: length,
    })),
  );
}

/** Moves an active listing to `sold`. The seller and the listing must be locked. */
export async function markListingSold(
  tx: Transaction,
  listing: ListingRow,
  { isInTransfer }: { isInTransfer: boolean },
): Promise<void> {
  await cancelOrdersAndOffers(tx, [listing], 'sold_to_other');
  await updateListing(tx, listing, {
    ...NO_HOLD,
    status: LISTING_TRANSITIONS.sell.to,
    isInTransfer,
  });
  if (listing.type === 'plate') return;
  // The number's next owner must not be able to sign in to the seller's account with it.

  await tx.db
    .updateTable('users')
    .set({ phone: null })
    .where('id', '=', listing.sellerId)
    .where('phone', '=', toAccountPhone(listing.value))
    .execute();
}

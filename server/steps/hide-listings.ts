import { LISTING_TRANSITIONS } from '@vanity/core/rules/transitions';
import type { ListingRow } from '../db/listing-rows.ts';
import type { HiddenCause } from '../db/row-types.ts';
import type { Transaction } from '../db/transaction.ts';
import { cancelOrdersAndOffers } from './cancel-orders.ts';
import { disputeListingTransfer } from './disputes.ts';
import { updateListings, type ListingUpdate } from './listing-writes.ts';
import { notifyUsers } from './notify.ts';
import { voidRoundBids } from './replay-auction.ts';

/** Hides locked listings, voiding their running auctions and cancelling their unpaid orders. */
export async function hideListings(
  tx: Transaction,
  listings: ListingRow[],
  hiddenCause: HiddenCause,
): Promise<void> {
  const updates: ListingUpdate[] = [];
  for (const listing of listings) {
    const hasLiveBids = listing.status === 'active' && listing.bidCount > 0;
    if (hasLiveBids) await voidRoundBids(tx, listing, null);
    const restoreStatus = hasLiveBids ? 'expired' : (listing.restoreStatus ?? listing.status);
    updates.push({
      listing,
      changes: { status: LISTING_TRANSITIONS.hide.to, hiddenCause, restoreStatus },
    });
  }
  await cancelOrdersAndOffers(tx, listings, 'moderation');
  await updateListings(tx, updates);
}

/** Hides one listing for its own fault, which also disputes its paid order. */
export async function hideOffendingListing(tx: Transaction, listing: ListingRow): Promise<void> {
  await hideListings(tx, [listing], 'moderation');
  if (listing.isInTransfer) await disputeListingTransfer(tx, listing, 'listing_hidden');
  await notifyUsers(tx, [
    { userId: listing.sellerId, kind: 'listing_hidden', refId: listing.id, number: listing },
  ]);
}

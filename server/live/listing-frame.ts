import type { ServerFrame } from '@vanity/core/api/live';
import { LIVE_BID_COUNT } from '@vanity/core/rules/limits';
import { isListingVisible } from '@vanity/core/rules/listings';
import type { Context } from '../context.ts';
import { getFirstBidSequence } from '../db/bid-sequence.ts';
import { selectListings } from '../db/listing-rows.ts';
import { selectBids } from '../views/bids.ts';
import { toListing } from '../views/listings.ts';

export async function loadListingFrame(context: Context, listingId: string): Promise<ServerFrame> {
  const listing = await selectListings(context).where('id', '=', listingId).executeTakeFirst();
  if (!listing || !isListingVisible(listing, null))
    return { type: 'listing_unavailable', listingId };
  const bids =
    listing.bidCount === 0
      ? []
      : await selectBids(context)
          .where('listingId', '=', listingId)
          .where('round', '=', listing.round)
          // Excludes bids that were committed after the listing row was read.
          .where('sequence', '<', getFirstBidSequence(listing.bidRequestCount))
          .orderBy('sequence', 'desc')
          .limit(LIVE_BID_COUNT)
          .execute();
  return { ...toListing(context, listing, null), type: 'listing', listingId, bids };
}

import { getShownPrice, PUBLIC_LISTING_STATUSES } from '@vanity/core/rules/listings';
import type { Money } from '@vanity/core/rules/money';
import { pickNumber, type VanityNumber } from '@vanity/core/rules/numbers';
import type { Context } from '../context.ts';
import { selectListings, type ListingRow } from '../db/listing-rows.ts';

/** What a link preview shows of a listing. */
export interface SharedListing {
  number: VanityNumber;
  /** A key of `linkPreviewTexts`. */
  caption: 'price' | 'startBid' | 'highBid' | 'sold' | 'expired';
  /** Null once the listing has ended, since its last asking price may not be what was paid. */
  price: Money | null;
}

function getCaption({ status, saleMode, highBid }: ListingRow): SharedListing['caption'] {
  if (status === 'sold' || status === 'expired') return status;
  if (saleMode === 'fixed') return 'price';
  return highBid === null ? 'startBid' : 'highBid';
}

/** Returns null unless the listing is public. Counts no view. */
export async function findSharedListing(
  context: Context,
  listingId: string,
): Promise<SharedListing | null> {
  const listing = await selectListings(context)
    .where('id', '=', listingId)
    .where('status', 'in', PUBLIC_LISTING_STATUSES)
    .executeTakeFirst();
  if (!listing) return null;
  return {
    number: pickNumber(listing),
    caption: getCaption(listing),
    price: listing.status === 'active' ? getShownPrice(listing) : null,
  };
}

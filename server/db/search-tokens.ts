import { crc32 } from 'node:zlib';
import { getShownPrice } from '@vanity/core/rules/listings';
import type { Money } from '@vanity/core/rules/money';
import type { ListingColumns } from './listing-rows.ts';
import { getListingFeatures, UNIVERSAL_FEATURE } from './search-features.ts';

// A token is a feature's hash plus a partition, which encodes the status and the price band.
// A search therefore reads only the index entries of its own status and price range.

export const PRICE_BAND_COUNT = 16;
const PARTITION_BIT_COUNT = 5;
const FIRST_BAND_MAX_PRICE = 250;

/** Each band reaches twice as high as the one before it. */
export function getPriceBand(price: Money): number {
  const band = Math.ceil(Math.log2(Number(price) / FIRST_BAND_MAX_PRICE));
  return Math.min(Math.max(band, 0), PRICE_BAND_COUNT - 1);
}

export function getPartition(status: 'active' | 'sold', priceBand: number): number {
  return status === 'active' ? priceBand : PRICE_BAND_COUNT + priceBand;
}

/** Returns at least one signed 32-bit hash. The partition bits of each are zero. */
export function hashFeatures(features: string[]): number[] {
  return (features.length > 0 ? features : [UNIVERSAL_FEATURE]).map(
    (feature) => crc32(feature) << PARTITION_BIT_COUNT,
  );
}

/** Returns null for a listing whose status search never shows. */
export function getSearchTokens(listing: ListingColumns): number[] | null {
  const price = getShownPrice(listing);
  if (price === null || (listing.status !== 'active' && listing.status !== 'sold')) return null;
  const partition = getPartition(listing.status, getPriceBand(price));
  return hashFeatures(getListingFeatures(listing)).map((hash) => hash + partition);
}

import { crc32 } from 'node:zlib';
import { MAX_PRICE, MIN_PRICE } from '@vanity/core/rules/limits';
import { getShownPrice } from '@vanity/core/rules/listings';
import type { Money } from '@vanity/core/rules/money';
import type { SearchableListing } from '@vanity/core/rules/search-match';
import type { ListingColumns } from './listing-rows.ts';
import { getListingFeatures, UNIVERSAL_FEATURE } from './search-features.ts';

// A token is a feature's hash plus a partition, which encodes the status and the price band.
// A search therefore reads only the index entries of its own status and price range.

const PRICE_BAND_COUNT = 16;
const PARTITION_BIT_COUNT = 5;
const FIRST_BAND_MAX_PRICE = 250;
const ONE_FILS = 0.01;

/** Each band reaches twice as high as the one before it. Both bounds are inclusive. */
const PRICE_BANDS = Array.from({ length: PRICE_BAND_COUNT }, (_, index) => ({
  low: index === 0 ? 0 : FIRST_BAND_MAX_PRICE * 2 ** (index - 1) + ONE_FILS,
  high: index === PRICE_BAND_COUNT - 1 ? Number(MAX_PRICE) : FIRST_BAND_MAX_PRICE * 2 ** index,
}));

function getBandIndex(price: Money): number {
  const index = PRICE_BANDS.findIndex(({ high }) => Number(price) <= high);
  return index === -1 ? PRICE_BAND_COUNT - 1 : index;
}

function getPartition(status: 'active' | 'sold', bandIndex: number): number {
  return status === 'active' ? bandIndex : PRICE_BAND_COUNT + bandIndex;
}

/** Splits a price range at the band boundaries, lowest prices first. */
export function getPriceBands(
  status: 'active' | 'sold',
  { minPrice = MIN_PRICE, maxPrice = MAX_PRICE }: { minPrice?: Money; maxPrice?: Money },
): { partition: number; minPrice: Money; maxPrice: Money }[] {
  const firstIndex = getBandIndex(minPrice);
  return PRICE_BANDS.slice(firstIndex, getBandIndex(maxPrice) + 1).map(({ low, high }, offset) => ({
    partition: getPartition(status, firstIndex + offset),
    minPrice: Math.max(low, Number(minPrice)).toFixed(2),
    maxPrice: Math.min(high, Number(maxPrice)).toFixed(2),
  }));
}

/** Returns at least one signed 32-bit hash. The partition bits of each are zero. */
export function hashFeatures(features: string[]): number[] {
  return (features.length > 0 ? features : [UNIVERSAL_FEATURE]).map(
    (feature) => crc32(feature) << PARTITION_BIT_COUNT,
  );
}

/** Returns null for a listing whose status search never shows. */
export function getSearchTokens(
  listing: SearchableListing & Pick<ListingColumns, 'status' | 'price' | 'highBid' | 'startBid'>,
): number[] | null {
  const price = getShownPrice(listing);
  if (price === null || (listing.status !== 'active' && listing.status !== 'sold')) return null;
  const partition = getPartition(listing.status, getBandIndex(price));
  return hashFeatures(getListingFeatures(listing)).map((hash) => hash + partition);
}

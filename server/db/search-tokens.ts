import { crc32 } from 'node:zlib';
import { MAX_PRICE, MIN_PRICE } from '@vanity/core/rules/limits';
import { getShownPrice, SALE_MODES, type SaleMode } from '@vanity/core/rules/listings';
import type { Money } from '@vanity/core/rules/money';
import { DIGIT_COUNT_RANGES } from '@vanity/core/rules/numbers';
import type { SearchQuery } from '@vanity/core/rules/search';
import type { SearchableListing } from '@vanity/core/rules/search-match';
import type { SearchText } from '@vanity/core/rules/search-text';
import type { ListingColumns } from './listing-rows.ts';
import {
  getListingFeatures,
  getSearchFeatures,
  matchesOnlyPlates,
  UNIVERSAL_FEATURE,
} from './search-features.ts';

// A token packs a feature's hash, a partition and a price band into 32 bits. A search therefore
// reads only the index entries of its own partitions and price range.

interface Partition {
  isSold: boolean;
  isPlate: boolean;
  saleMode: SaleMode;
}

/** The part of a search's price range that lies in one band. Both bounds are inclusive. */
export interface TokenBand {
  low: Money;
  high: Money;
  /** One `int[]` literal for each partition. A match has all the tokens of exactly one. */
  tokenSets: string[];
}

const PARTITION_BIT_COUNT = 3;
const BAND_BIT_COUNT = 4;
const PRICE_BAND_COUNT = 12;
const FIRST_BAND_MAX_PRICE = 250;
const ONE_FILS = 0.01;

/** The partition encodes these, so they have no tokens. */
const PARTITION_FEATURES = new Set(['saleMode:fixed', 'saleMode:auction', 'type:plate']);
/** Most listings of a partition have these, so reading their index entries is slow. */
const COMMON_FEATURES = new Set([
  'type:mobile',
  'digitCount:5',
  'digitCount:10',
  'start:0',
  'start:05',
]);
/** A search with this many other features is faster without the common ones. */
const MIN_SELECTIVE_FEATURE_COUNT = 2;

/** Each band reaches twice as high as the one before it. */
const PRICE_BANDS = Array.from({ length: PRICE_BAND_COUNT }, (_, index) => ({
  index,
  low: index === 0 ? 0 : FIRST_BAND_MAX_PRICE * 2 ** (index - 1) + ONE_FILS,
  high: index === PRICE_BAND_COUNT - 1 ? Number(MAX_PRICE) : FIRST_BAND_MAX_PRICE * 2 ** index,
}));

function getBandIndex(price: Money): number {
  return PRICE_BANDS.find(({ high }) => Number(price) <= high)?.index ?? PRICE_BAND_COUNT - 1;
}

/** Returns at least one signed 32-bit hash. The partition and band bits of each are zero. */
export function hashFeatures(features: string[]): number[] {
  return (features.length > 0 ? features : [UNIVERSAL_FEATURE]).map(
    (feature) => crc32(feature) << (PARTITION_BIT_COUNT + BAND_BIT_COUNT),
  );
}

/** Returns the tokens of the first price band. Adding a band's index gives that band's tokens. */
function getBaseTokens(features: string[], { isSold, isPlate, saleMode }: Partition): number[] {
  const partitionBits =
    (Number(isSold) << 2) | (Number(isPlate) << 1) | Number(saleMode === 'auction');
  return hashFeatures(features.filter((feature) => !PARTITION_FEATURES.has(feature))).map(
    (hash) => hash | (partitionBits << BAND_BIT_COUNT),
  );
}

/** Returns null for a listing whose status search never shows. */
export function getSearchTokens(
  listing: SearchableListing & Pick<ListingColumns, 'status' | 'price' | 'highBid' | 'startBid'>,
): number[] | null {
  const { status, type, saleMode } = listing;
  const price = getShownPrice(listing);
  if (price === null || (status !== 'active' && status !== 'sold')) return null;
  const partition = { isSold: status === 'sold', isPlate: type === 'plate', saleMode };
  const bandIndex = getBandIndex(price);
  return getBaseTokens(getListingFeatures(listing), partition).map((token) => token + bandIndex);
}

function canMatchPlates({ type = 'plate' }: SearchQuery, { term }: SearchText): boolean {
  const positions = term?.kind === 'mask' ? term.mask.replaceAll('*', '') : (term?.digits ?? '');
  return type === 'plate' && positions.length <= DIGIT_COUNT_RANGES.plate.maximum;
}

function getSearchPartitions(query: SearchQuery, text: SearchText): Partition[] {
  const isSold = query.status === 'sold';
  return SALE_MODES.filter((saleMode) => saleMode === (query.saleMode ?? saleMode))
    .filter((saleMode) => saleMode === 'auction' || query.sort !== 'ending_soon')
    .flatMap((saleMode) => [true, false].map((isPlate) => ({ isSold, isPlate, saleMode })))
    .filter(({ isPlate }) =>
      isPlate ? canMatchPlates(query, text) : !matchesOnlyPlates(query, text),
    );
}

function omitCommonFeatures(features: string[]): string[] {
  const selectiveFeatures = features.filter(
    (feature) => !COMMON_FEATURES.has(feature) && !PARTITION_FEATURES.has(feature),
  );
  return selectiveFeatures.length >= MIN_SELECTIVE_FEATURE_COUNT ? selectiveFeatures : features;
}

/** Returns the tokens to look up for a search, lowest prices first. */
export function getTokenBands(query: SearchQuery, text: SearchText): TokenBand[] {
  const { minPrice = MIN_PRICE, maxPrice = MAX_PRICE } = query;
  const baseTokenSets = getSearchPartitions(query, text).map((partition) =>
    getBaseTokens(omitCommonFeatures(getSearchFeatures(query, text, partition.isPlate)), partition),
  );
  return PRICE_BANDS.slice(getBandIndex(minPrice), getBandIndex(maxPrice) + 1).map((band) => ({
    low: Math.max(band.low, Number(minPrice)).toFixed(2),
    high: Math.min(band.high, Number(maxPrice)).toFixed(2),
    tokenSets: baseTokenSets.map(
      (tokens) => `{${tokens.map((token) => token + band.index).join()}}`,
    ),
  }));
}

import { getNumberKey, pickNumber, type VanityNumber } from '@vanity/core/rules/numbers';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import type { Region } from '@vanity/core/rules/regions';
import type { Context } from '../../context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { selectListings, type ListingRow } from '../../db/listing-rows.ts';
import type { RowNumber } from './parse-row-number.ts';

export interface ListingMatch {
  number: VanityNumber;
  /** Null if the seller has never listed the number. */
  listing: ListingRow | null;
}

/** Returns the seller's listings by `value`, most recently listed first. */
export async function findListingsByValue(
  context: Context,
  sellerId: string,
  values: string[],
): Promise<Map<string, ListingRow[]>> {
  const listings = await selectListings(context)
    .where('sellerId', '=', sellerId)
    .where(isAnyOf('value', values))
    .execute();
  listings.sort((first, second) => Date.parse(second.listedAt) - Date.parse(first.listedAt));
  return Map.groupBy(listings, (listing) => listing.value);
}

function findPlateListings(
  plate: RowNumber,
  sameValueListings: ListingRow[],
  region: Region | null,
): ListingRow[] | Refusal {
  const sameCodeListings = sameValueListings.filter(
    ({ type, plateCode }) =>
      type === 'plate' && (!plate.isCodeKnown || plateCode === plate.plateCode),
  );
  const listings = sameCodeListings.filter((listing) => !region || listing.region === region);
  if (new Set(listings.map(({ numberKey }) => numberKey)).size > 1)
    return { code: 'ambiguous_plate' };
  if (listings.length > 0) return listings;
  if (!region) return { code: 'region_required', field: 'region' };
  // Bare digits may mean a new plate in the default region, or the seller's plate in another.
  const isBareDigits = !plate.isCodeKnown && !plate.region;
  return isBareDigits && sameCodeListings.length > 0 ? { code: 'ambiguous_plate' } : [];
}

/**
 * Finds the listing that a row refers to. Of several listings of one number, it selects the one
 * that `listingId` names, else the active one, else the first of `sameValueListings`.
 */
export function matchListing(
  rowNumber: RowNumber,
  listingId: string,
  sameValueListings: ListingRow[],
  defaultRegion: Region | null,
): ListingMatch | Refusal {
  const isPlate = rowNumber.type === 'plate';
  const region = isPlate ? (rowNumber.region ?? defaultRegion) : null;
  const listings = isPlate
    ? findPlateListings(rowNumber, sameValueListings, region)
    : sameValueListings.filter(({ numberKey }) => numberKey === getNumberKey(rowNumber));
  if (isRefusal(listings)) return listings;
  const listing =
    listings.find(({ id }) => id === listingId) ??
    listings.find(({ status }) => status === 'active') ??
    listings[0] ??
    null;
  return { number: pickNumber(listing ?? { ...rowNumber, region }), listing };
}

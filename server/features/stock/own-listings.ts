import type { StockFilter } from '@vanity/core/api/stock';
import { unwrapResult } from '@vanity/core/rules/refusal';
import { buildMaskPattern } from '@vanity/core/rules/search';
import { parseSearchText, type SearchText } from '@vanity/core/rules/search-text';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import { getIds } from '../../db/expressions.ts';
import { selectListings } from '../../db/listing-rows.ts';

function buildTermCondition(term: NonNullable<SearchText['term']>): RawBuilder<boolean> {
  if (term.kind === 'mask') {
    const platePattern = buildMaskPattern(term.mask, true);
    const phonePattern = buildMaskPattern(term.mask, false);
    return sql`value ~ CASE WHEN type = 'plate' THEN ${platePattern} ELSE ${phonePattern} END`;
  }
  const plate = term.numericCodePlate;
  const isCodedPlate = plate
    ? sql`plate_code = ${plate.plateCode} AND value = ${plate.value}`
    : sql`false`;
  return sql`(value LIKE ${`%${term.digits}%`} OR ${isCodedPlate})`;
}

export function selectOwnListings(
  context: Context,
  sellerId: string,
  { status, q = '' }: StockFilter,
) {
  const { term, plateCode, region } = unwrapResult(parseSearchText(q));
  let listings = selectListings(context).where('sellerId', '=', sellerId);
  if (status) listings = listings.where('status', '=', status);
  if (region) listings = listings.where('region', '=', region);
  if (plateCode) listings = listings.where('plateCode', '=', plateCode);
  return term ? listings.where(buildTermCondition(term)) : listings;
}

/** Returns the ids of all matches, most recently listed first. */
export async function findOwnListingIds(
  context: Context,
  sellerId: string,
  filter: StockFilter,
): Promise<string[]> {
  const rows = await selectOwnListings(context, sellerId, filter)
    .clearSelect()
    .select('id')
    .orderBy('listedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return getIds(rows);
}

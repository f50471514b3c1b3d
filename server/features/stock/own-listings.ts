import type { StockFilter } from '@vanity/core/api/stock';
import { unwrapResult } from '@vanity/core/rules/refusal';
import { parseSearchText } from '@vanity/core/rules/search-text';
import type { Context } from '../../context.ts';
import { getIds } from '../../db/expressions.ts';
import { selectListings } from '../../db/listing-rows.ts';
import { buildSearchCondition } from '../../db/search-condition.ts';

export function selectOwnListings(
  context: Context,
  sellerId: string,
  { status, q = '' }: StockFilter,
) {
  const listings = selectListings(context)
    .where('sellerId', '=', sellerId)
    .where(buildSearchCondition({}, unwrapResult(parseSearchText(q))));
  return status ? listings.where('status', '=', status) : listings;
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

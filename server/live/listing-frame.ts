import type { Bid } from '@vanity/core/api/auctions';
import type { ServerFrame } from '@vanity/core/api/live';
import { LIVE_BID_COUNT } from '@vanity/core/rules/limits';
import { isListingVisible } from '@vanity/core/rules/listings';
import { sql } from 'kysely';
import { defineServerState, type Context } from '../context.ts';
import { createBatchLoader } from '../db/batch-loader.ts';
import { indexById } from '../db/expressions.ts';
import { selectListings } from '../db/listing-rows.ts';
import { definePreparedQuery } from '../db/prepared-query.ts';
import { selectBids } from '../views/bids.ts';
import { toListing } from '../views/listings.ts';

/** One statement reads a listing and its latest bids, so they come from the same snapshot. */
const selectListingsWithBids = definePreparedQuery((context) => {
  const latestBids = selectBids(context)
    .where(sql<boolean>`bids.listing_id = listings.id AND bids.round = listings.round`)
    .orderBy('sequence', 'desc')
    .limit(sql.lit(LIVE_BID_COUNT));
  const bids = sql<Bid[] | null>`(
    SELECT json_agg(json_build_object(
      'id', id, 'listingId', listing_id, 'bidderNumber', bidder_number, 'amount', amount::text,
      'isAutomatic', is_automatic,
      'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) ORDER BY sequence DESC) FROM ${latestBids} AS bid
  )`;
  return selectListings(context)
    .select(bids.as('bids'))
    .where(sql<boolean>`id = ANY($1)`)
    .compile();
});

const getListingLoader = defineServerState((context) =>
  createBatchLoader(async (listingIds) =>
    indexById(await selectListingsWithBids(context, listingIds)),
  ),
);

export async function loadListingFrame(context: Context, listingId: string): Promise<ServerFrame> {
  const listing = await getListingLoader(context)(listingId);
  if (!listing || !isListingVisible(listing, null))
    return { type: 'listing_unavailable', listingId };
  const bids = listing.bids ?? [];
  return { ...toListing(context, listing, null), type: 'listing', listingId, bids };
}

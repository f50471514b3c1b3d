import type { ServerFrame } from '@vanity/core/api/live';
import { LIVE_BID_COUNT } from '@vanity/core/rules/limits';
import { isListingVisible } from '@vanity/core/rules/listings';
import { toTimestamp } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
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
  const bidsAsJson = context.db
    .selectFrom(latestBids.as('bid'))
    .select(['id', 'listingId', 'bidderNumber', 'isAutomatic', 'createdAt'])
    .select(sql<string>`amount::text`.as('amount'))
    .orderBy('sequence', 'desc');
  return selectListings(context)
    .select(jsonArrayFrom(bidsAsJson).as('bids'))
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
  // In JSON, PostgreSQL writes a timestamp with the session's UTC offset.
  const bids = listing.bids.map((bid) => ({
    ...bid,
    createdAt: toTimestamp(Date.parse(bid.createdAt)),
  }));
  return { ...toListing(context, listing, null), type: 'listing', listingId, bids };
}

import { getIds, isAnyOf } from '../db/expressions.ts';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';

/** Returns the sellers of `listings`, their current rounds' bidders and their open orders' buyers. */
export async function findPartyIds({ db }: Transaction, listings: ListingRow[]): Promise<string[]> {
  const listingIds = getIds(listings);
  const buyers = db
    .selectFrom('orders')
    .select('buyerId as userId')
    .where(isAnyOf('listingId', listingIds))
    .where('status', 'in', ['pending_payment', 'awaiting_transfer']);
  const rows = await db
    .selectFrom('auctionBidders')
    .innerJoin('listings', 'listings.id', 'listingId')
    .select('bidderId as userId')
    .where(isAnyOf('listingId', listingIds))
    .whereRef('auctionBidders.round', '=', 'listings.round')
    .union(buyers)
    .execute();
  return [...listings.map(({ sellerId }) => sellerId), ...rows.map(({ userId }) => userId)];
}

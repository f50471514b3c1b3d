import { getIds } from '../db/expressions.ts';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import { lockListings } from './locks.ts';

interface UserListings {
  ownListings: ListingRow[];
  /** Running auctions whose current round the user has bid in. */
  biddingListings: ListingRow[];
  /** Listings on which the user has a bid or an unpaid order. */
  buyingListings: ListingRow[];
}

/** Locks, in one id-ordered statement, every listing that involves a locked user. */
export async function lockUserListings(tx: Transaction, userId: string): Promise<UserListings> {
  const { db } = tx;
  const own = await db.selectFrom('listings').select('id').where('sellerId', '=', userId).execute();
  const ordered = await db
    .selectFrom('orders')
    .select('listingId as id')
    .where('buyerId', '=', userId)
    .where('status', '=', 'pending_payment')
    .execute();
  const bidding = await db
    .selectFrom('auctionBidders')
    .innerJoin('listings', (join) =>
      join
        .onRef('listings.id', '=', 'listingId')
        .onRef('listings.round', '=', 'auctionBidders.round'),
    )
    .select('listings.id')
    .where('bidderId', '=', userId)
    .where('status', '=', 'active')
    .execute();
  const biddingIds = new Set(getIds(bidding));
  const listings = await lockListings(tx, getIds([...own, ...ordered, ...bidding]));
  return {
    ownListings: listings.filter((listing) => listing.sellerId === userId),
    biddingListings: listings.filter(
      (listing) =>
        biddingIds.has(listing.id) && listing.status === 'active' && listing.holdKind === null,
    ),
    buyingListings: listings.filter((listing) => listing.sellerId !== userId),
  };
}

import type { ListingRow } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';

/** Returns a listing's seller, its current round's bidders and the buyers of its open orders. */
export async function findInvolvedUserIds(
  { db }: Transaction,
  listing: ListingRow,
): Promise<string[]> {
  const buyers = db
    .selectFrom('orders')
    .select('buyerId as userId')
    .where('listingId', '=', listing.id)
    .where('status', 'in', ['pending_payment', 'awaiting_transfer']);
  const rows = await db
    .selectFrom('auctionBidders')
    .select('bidderId as userId')
    .where('listingId', '=', listing.id)
    .where('round', '=', listing.round)
    .union(buyers)
    .execute();
  return [listing.sellerId, ...rows.map(({ userId }) => userId)];
}

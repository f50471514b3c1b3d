import { getIds, isAnyOf } from '../../db/expressions.ts';
import type { ListingRow } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';

/** Selects the existing accounts that have bid in each listing's current round. */
export function selectCurrentBidders({ db }: Transaction, listings: ListingRow[]) {
  return db
    .selectFrom('auctionBidders')
    .innerJoin('listings', (join) =>
      join
        .onRef('listings.id', '=', 'listingId')
        .onRef('listings.round', '=', 'auctionBidders.round'),
    )
    .innerJoin('users', 'users.id', 'bidderId')
    .select(['listingId', 'bidderId as userId'])
    .where(isAnyOf('listingId', getIds(listings)))
    .where('deletedAt', 'is', null);
}

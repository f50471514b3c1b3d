import type { Money } from '@vanity/core/rules/money';
import type { Context } from '../context.ts';
import type { ListingRow } from '../db/listing-rows.ts';

/** Selects the public fields of bids that have not been voided. */
export function selectBids({ db }: Context) {
  return db
    .selectFrom('bids')
    .select([
      'bids.id',
      'bids.listingId',
      'bids.sequence',
      'amount',
      'isAutomatic',
      'bids.createdAt',
    ])
    .select((eb) =>
      eb
        .selectFrom('auctionBidders')
        .select('bidderNumber')
        .whereRef('auctionBidders.listingId', '=', 'bids.listingId')
        .whereRef('auctionBidders.round', '=', 'bids.round')
        .whereRef('auctionBidders.bidderId', '=', 'bids.bidderId')
        .$asScalar()
        .$notNull()
        .as('bidderNumber'),
    )
    .where('voidedAt', 'is', null);
}

/** Returns the best bid of an eligible bidder who has had no order, if the winner did not pay. */
export async function findRunnerUp(
  context: Context,
  listing: ListingRow,
): Promise<{ bidderId: string; bidderNumber: number; amount: Money } | undefined> {
  if (listing.status !== 'expired' || listing.saleMode !== 'auction' || listing.bidCount === 0)
    return undefined;
  const orders = await context.db
    .selectFrom('orders')
    .select(['buyerId', 'status'])
    .where('listingId', '=', listing.id)
    .where('listingRound', '=', listing.round)
    .where('source', 'in', ['auction', 'runner_up'])
    .execute();
  if (orders.length === 0 || orders.some((order) => order.status !== 'cancelled')) return undefined;
  return selectBids(context)
    .innerJoin('users', 'users.id', 'bids.bidderId')
    .select('bidderId')
    .where('listingId', '=', listing.id)
    .where('round', '=', listing.round)
    .where(
      'bidderId',
      'not in',
      orders.map((order) => order.buyerId),
    )
    .where('users.status', '=', 'active')
    .where('users.isBuyingRestricted', '=', false)
    .where('users.deletedAt', 'is', null)
    .orderBy('amount', 'desc')
    .orderBy('bids.sequence')
    .limit(1)
    .executeTakeFirst();
}

import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { loadListings } from '../../views/listings.ts';

export default defineRoute('GET /v1/me/bids', async (context, { user, query }) => {
  const participations = context.db
    .selectFrom('auctionBidders as own')
    .innerJoin('listings', (join) =>
      join.onRef('listings.id', '=', 'own.listingId').onRef('listings.round', '=', 'own.round'),
    )
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('bids')
        .select('amount')
        .where('bids.bidderId', '=', user.id)
        .whereRef('bids.listingId', '=', 'own.listingId')
        .whereRef('bids.round', '=', 'own.round')
        .where('voidedAt', 'is', null)
        .orderBy('amount', 'desc')
        .limit(1)
        .as('best'),
    )
    .select(['own.listingId', 'own.sequence', 'highBidderId', 'best.amount as ownBid'])
    .where('own.bidderId', '=', user.id)
    .where('status', '<>', 'hidden');
  const { items, nextCursor } = await fetchPage(participations, 'own.sequence', query);
  const listings = await loadListings(
    context,
    items.map(({ listingId }) => listingId),
    user,
  );
  return {
    nextCursor,
    items: items.flatMap(({ listingId, ownBid, highBidderId }) => {
      const listing = listings.get(listingId);
      return listing ? [{ listing, ownBid, isLeading: highBidderId === user.id }] : [];
    }),
  };
});

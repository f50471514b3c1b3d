import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { loadListings } from '../../views/listings.ts';

export default defineRoute('GET /v1/wishlist', async (context, { user, query }) => {
  let itemsQuery = context.db
    .selectFrom('wishlistItems')
    .leftJoin('listings', 'listings.id', 'listingId')
    .selectAll('wishlistItems')
    .where('userId', '=', user.id)
    .where('status', 'is distinct from', 'hidden');
  if (query.kind)
    itemsQuery = itemsQuery.where('listingId', query.kind === 'listing' ? 'is not' : 'is', null);
  const { items, nextCursor } = await fetchPage(itemsQuery, 'wishlistItems.sequence', query);
  const listings = await loadListings(
    context,
    items.flatMap(({ listingId }) => listingId ?? []),
    user,
  );
  return {
    items: items.map((item) => ({ ...item, listing: listings.get(item.listingId ?? '') ?? null })),
    nextCursor,
  };
});

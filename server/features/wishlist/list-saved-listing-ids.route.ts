import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/wishlist/listing-ids', async ({ db }, { user }) => {
  const items = await db
    .selectFrom('wishlistItems')
    .select('listingId')
    .where('userId', '=', user.id)
    .execute();
  return { listingIds: items.flatMap(({ listingId }) => listingId ?? []) };
});

import { defineRoute } from '../../define.ts';

export default defineRoute('DELETE /v1/wishlist/:id', async ({ db }, { id, user }) => {
  await db
    .deleteFrom('wishlistItems')
    .where('userId', '=', user.id)
    .where((eb) => eb.or([eb('id', '=', id), eb('listingId', '=', id)]))
    .execute();
  return {};
});

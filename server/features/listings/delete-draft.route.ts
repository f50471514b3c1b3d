import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { lockOwnListing } from '../../steps/locks.ts';
import { attachPhotos } from '../../steps/photos.ts';

export default defineTransactionRoute('DELETE /v1/listings/:id', async (tx, { id, user }) => {
  const listing = await lockOwnListing(tx, id, user);
  if (listing.status !== 'draft') throw new RefusalError('listing_not_draft');
  await attachPhotos(tx, { ...listing, photos: [] });
  await tx.db.deleteFrom('listings').where('id', '=', id).execute();
  return {};
});

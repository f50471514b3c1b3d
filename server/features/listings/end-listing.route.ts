import { checkCanWithdraw } from '@vanity/core/rules/listings';
import { assertAllowed } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { expireListings } from '../../steps/end-listings.ts';
import { lockOwnListing } from '../../steps/locks.ts';
import { loadListingDetail } from '../../views/listing-detail.ts';

export default defineTransactionRoute('POST /v1/listings/:id/end', async (tx, { id, user }) => {
  const listing = await lockOwnListing(tx, id, user);
  assertAllowed(checkCanWithdraw(listing, tx.getNow()));
  await expireListings(tx, [listing]);
  return loadListingDetail(tx, listing, user);
});

import { checkCanWithdraw } from '@vanity/core/rules/listings';
import { assertAllowed } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { markListingSold } from '../../steps/end-listings.ts';
import { lockActiveUser, lockOwnListing } from '../../steps/locks.ts';
import { loadListingDetail } from '../../views/listing-detail.ts';

export default defineTransactionRoute(
  'POST /v1/listings/:id/mark-sold',
  async (tx, { id, user }) => {
    const listing = await lockOwnListing(tx, id, await lockActiveUser(tx, user.id));
    assertAllowed(checkCanWithdraw(listing, tx.getNow()));
    await markListingSold(tx, listing, { isInTransfer: false });
    await tx.db
      .deleteFrom('verifiedOwners')
      .where('numberKey', '=', listing.numberKey)
      .where('userId', '=', user.id)
      .execute();
    return loadListingDetail(tx, listing, user);
  },
);

import { requireFound, unwrapResult } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { createListings } from '../../steps/create-listings.ts';
import { lockActiveUser } from '../../steps/locks.ts';
import { loadListingDetail } from '../../views/listing-detail.ts';

export default defineTransactionRoute('POST /v1/listings', async (tx, { user, body }) => {
  const seller = await lockActiveUser(tx, user.id);
  const [result] = await createListings(tx, seller, [body], body.publish === true);
  return loadListingDetail(tx, unwrapResult(requireFound(result)), user);
});

import { assertAllowed, RefusalError } from '@vanity/core/rules/refusal';
import { LISTING_TRANSITIONS } from '@vanity/core/rules/transitions';
import { getEntry } from '../../db/expressions.ts';
import { defineTransactionRoute } from '../../define.ts';
import { updateListing } from '../../steps/listing-writes.ts';
import { lockOwnListing, lockUsers } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { openOrder } from '../../steps/order-writes.ts';
import { checkCanPublishNumber, findNumberOwnership } from '../../steps/publication.ts';
import { findRunnerUp } from '../../views/bids.ts';
import { loadListingDetail } from '../../views/listing-detail.ts';
import { findVisibleListing } from '../../views/listings.ts';

export default defineTransactionRoute(
  'POST /v1/listings/:id/runner-up-offer',
  async (tx, { id, user }) => {
    // The runner-up is looked up twice because users must be locked before the listing.
    const candidate = await findRunnerUp(tx, await findVisibleListing(tx, id, user));
    const users = await lockUsers(tx, candidate ? [user.id, candidate.bidderId] : [user.id]);
    const listing = await lockOwnListing(tx, id, user);
    const runnerUp = await findRunnerUp(tx, listing);
    if (!runnerUp || !users.has(runnerUp.bidderId)) throw new RefusalError('no_runner_up');
    assertAllowed(checkCanPublishNumber(tx, getEntry(users, user.id), listing));
    const { verifiedKeys, takenKeys } = await findNumberOwnership(tx, user.id, [listing.numberKey]);
    if (takenKeys.has(listing.numberKey)) throw new RefusalError('number_already_listed');

    const { bidderId, bidderNumber, amount } = runnerUp;
    const order = await openOrder(tx, { listing, buyerId: bidderId, amount, source: 'runner_up' });
    await updateListing(tx, listing, {
      status: LISTING_TRANSITIONS.relist.to,
      ownerVerified: verifiedKeys.has(listing.numberKey),
      holdOrderId: order.id,
      holdKind: 'auction',
      // Once sold, the listing must show the price that was paid and not the unpaid winning bid.
      highBid: amount,
      highMaximum: amount,
      highBidderId: bidderId,
      highBidderNumber: bidderNumber,
    });
    await notifyUsers(tx, [
      { userId: bidderId, kind: 'runner_up_offer', refId: order.id, number: listing, amount },
    ]);
    return loadListingDetail(tx, listing, user);
  },
);

import { PUBLIC_LISTING_STATUSES } from '@vanity/core/rules/listings';
import { RefusalError } from '@vanity/core/rules/refusal';
import { sql } from 'kysely';
import { defineTransactionRoute } from '../../define.ts';
import { cancelPendingOrders } from '../../steps/cancel-orders.ts';
import { hideListings } from '../../steps/hide-listings.ts';
import { findPartyIds } from '../../steps/listing-parties.ts';
import { lockUserListings } from '../../steps/lock-user-listings.ts';
import { lockUser } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';
import { expireOffers } from '../../steps/offers.ts';
import { voidRoundBids } from '../../steps/replay-auction.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/users/:id/suspend',
  async (tx, { id, user, body }) => {
    const target = await lockUser(tx, id);
    const { ownListings, biddingListings, buyingListings } = await lockUserListings(tx, id);
    const sellingListings = ownListings.filter(
      ({ status, isInTransfer }) => status === 'active' || isInTransfer,
    );
    const partyIds = await findPartyIds(tx, [...sellingListings, ...buyingListings]);
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'suspend_user',
      reason: body.reason,
      targetId: id,
      involvedUserIds: [id, ...partyIds],
    });
    if (target.status === 'suspended') throw new RefusalError('already_done');
    await tx.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', id).execute();

    for (const listing of biddingListings) await voidRoundBids(tx, listing, id);
    await cancelPendingOrders(tx, buyingListings, 'moderation', id);
    await hideListings(
      tx,
      ownListings.filter(({ status }) => PUBLIC_LISTING_STATUSES.includes(status)),
      'suspension',
    );
    await expireOffers(tx, sql`offers.buyer_id = ${id}`);
    await tx.db
      .updateTable('reports')
      .set({ status: 'resolved' })
      .where('reportedUserId', '=', id)
      .where('status', '=', 'open')
      .execute();
    return {};
  },
);

import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { findPartyIds } from '../../steps/listing-parties.ts';
import { lockListing } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';
import { notifyVoidedBidders, replayAuction } from '../../steps/replay-auction.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/bids/:id/void',
  async (tx, { id, user, body }) => {
    const { listingId } = requireFound(
      await tx.db.selectFrom('bids').select('listingId').where('id', '=', id).executeTakeFirst(),
    );
    const listing = await lockListing(tx, listingId);
    const involvedUserIds = await findPartyIds(tx, [listing]);
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'void_bid',
      reason: body.reason,
      targetId: id,
      number: listing,
      involvedUserIds,
    });

    const voidedAt = tx.getNow();
    const bid = await tx.db
      .updateTable('bids')
      .set({ voidedAt })
      .where('id', '=', id)
      .where('voidedAt', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (!bid) throw new RefusalError('already_done');
    if (listing.status !== 'active' || listing.holdKind !== null || listing.round !== bid.round)
      throw new RefusalError('auction_ended');
    if (bid.isAutomatic) {
      // The replay would place the bid again from any maximum that covers it.
      await tx.db
        .updateTable('maxBids')
        .set({ voidedAt })
        .where('listingId', '=', listingId)
        .where('round', '=', bid.round)
        .where('bidderId', '=', bid.bidderId)
        .where('amount', '>=', bid.amount)
        .execute();
    }
    await replayAuction(tx, listing);
    await notifyVoidedBidders(tx, listing, [bid.bidderId]);
    return {};
  },
);

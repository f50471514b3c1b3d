import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { getEntry } from '../../db/expressions.ts';
import { defineTransactionRoute } from '../../define.ts';
import { findPartyIds } from '../../steps/listing-parties.ts';
import { lockListing, lockUsers } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { restoreListings } from './restore-listings.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/listings/:id/restore',
  async (tx, { id, user, body }) => {
    const { sellerId } = requireFound(
      await tx.db.selectFrom('listings').select('sellerId').where('id', '=', id).executeTakeFirst(),
    );
    const seller = getEntry(await lockUsers(tx, [sellerId]), sellerId);
    const listing = await lockListing(tx, id);
    const involvedUserIds = await findPartyIds(tx, [listing]);
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'restore_listing',
      reason: body.reason,
      targetId: id,
      number: listing,
      involvedUserIds,
    });
    if (listing.status !== 'hidden') throw new RefusalError('already_done');
    if (seller.status === 'suspended' || seller.deletedAt)
      throw new RefusalError('seller_unavailable');
    // Undoing a claim also withdraws the claimant's proof and reservation.
    await tx.db
      .deleteFrom('verifiedOwners')
      .where('numberKey', '=', listing.numberKey)
      .where('userId', '<>', sellerId)
      .where('reservedUntil', 'is not', null)
      .execute();
    await restoreListings(tx, seller, [listing]);
    await notifyUsers(tx, [
      { userId: sellerId, kind: 'listing_restored', refId: id, number: listing },
    ]);
    return {};
  },
);

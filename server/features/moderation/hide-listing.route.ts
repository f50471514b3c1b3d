import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { hideOffendingListing } from '../../steps/hide-listings.ts';
import { findPartyIds } from '../../steps/listing-parties.ts';
import { lockListing } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/listings/:id/hide',
  async (tx, { id, user, body }) => {
    const listing = await lockListing(tx, id);
    const involvedUserIds = await findPartyIds(tx, [listing]);
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'hide_listing',
      reason: body.reason,
      targetId: id,
      number: listing,
      involvedUserIds,
    });
    // A listing hidden by a suspension can be hidden again, so that it stays hidden when that ends.
    if (listing.hiddenCause === 'moderation') throw new RefusalError('already_done');
    await hideOffendingListing(tx, listing);
    await tx.db
      .updateTable('reports')
      .set({ status: 'resolved' })
      .where('targetId', '=', id)
      .where('status', '=', 'open')
      .execute();
    return {};
  },
);

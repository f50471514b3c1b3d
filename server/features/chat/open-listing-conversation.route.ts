import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { findVisibleListing } from '../../views/listings.ts';
import { openConversation } from './conversations.ts';

export default defineTransactionRoute(
  'POST /v1/listings/:id/conversation',
  async (tx, { id, user }) => {
    const { sellerId } = await findVisibleListing(tx, id, null);
    if (sellerId === user.id) throw new RefusalError('own_listing');
    const conversation = await openConversation(
      tx,
      { listingId: id, buyerId: user.id, sellerId },
      user,
    );
    if (conversation.readOnlyReason && !conversation.lastMessage)
      throw new RefusalError(conversation.readOnlyReason);
    return conversation;
  },
);

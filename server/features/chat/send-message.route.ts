import type { Conversation } from '@vanity/core/api/chat';
import { checkCanPurchase } from '@vanity/core/rules/accounts';
import { OFFER_LIFETIME_MS } from '@vanity/core/rules/limits';
import { checkAcceptsOffers } from '@vanity/core/rules/listings';
import { assertAllowed, RefusalError } from '@vanity/core/rules/refusal';
import { addDuration } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import type { Transaction } from '../../db/transaction.ts';
import { defineTransactionRoute } from '../../define.ts';
import { checkContactVerified } from '../../steps/account-checks.ts';
import { lockListing, lockUser } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { expireOffers, publishMessage } from '../../steps/offers.ts';
import { selectMessages, toMessage } from '../../views/messages.ts';
import type { UserRow } from '../../views/users.ts';
import { loadConversation } from './conversations.ts';

/** Returns the message's id. The conversation's row lock makes `sequence` gapless. */
async function appendMessage(
  tx: Transaction,
  conversation: Conversation,
  senderId: string,
  text: string | null,
): Promise<string> {
  const createdAt = tx.getNow();
  const unreadColumn = senderId === conversation.buyerId ? 'sellerUnreadCount' : 'buyerUnreadCount';
  const { messageCount } = await tx.db
    .updateTable('conversations')
    .set((eb) => ({
      sequence: sql`DEFAULT`,
      lastMessageAt: createdAt,
      messageCount: eb('messageCount', '+', 1),
      [unreadColumn]: eb(unreadColumn, '+', 1),
    }))
    .where('id', '=', conversation.id)
    .returning('messageCount')
    .executeTakeFirstOrThrow();
  const message = await tx.db
    .insertInto('messages')
    .values({ conversationId: conversation.id, sequence: messageCount, senderId, text, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  publishMessage(tx, message.id, conversation);
  return message.id;
}

async function appendOffer(
  tx: Transaction,
  conversation: Conversation,
  buyer: UserRow,
  amount: string,
): Promise<string> {
  const listing = await lockListing(tx, conversation.listingId);
  assertAllowed(
    checkCanPurchase(buyer, listing.sellerId) ??
      checkAcceptsOffers(listing, tx.getNow()) ??
      checkContactVerified(tx, buyer),
  );
  await expireOffers(tx, sql`offers.listing_id = ${listing.id} AND offers.buyer_id = ${buyer.id}`);
  const messageId = await appendMessage(tx, conversation, buyer.id, null);
  const expiresAt = addDuration(tx.getNow(), OFFER_LIFETIME_MS);
  await tx.db
    .insertInto('offers')
    .values({
      messageId,
      conversationId: conversation.id,
      listingId: listing.id,
      buyerId: buyer.id,
      amount,
      expiresAt,
    })
    .execute();
  return messageId;
}

export default defineTransactionRoute(
  'POST /v1/conversations/:id/messages',
  async (tx, { id, user, body }) => {
    const { text = null, offerAmount } = body;
    if (!text && !offerAmount) throw new RefusalError('missing_field', { field: 'text' });
    if (text && offerAmount) throw new RefusalError('invalid_field', { field: 'text' });
    const sender = await lockUser(tx, user.id);
    const conversation = await loadConversation(tx, id, sender);
    if (conversation.readOnlyReason) throw new RefusalError(conversation.readOnlyReason);

    const messageId = offerAmount
      ? await appendOffer(tx, conversation, sender, offerAmount)
      : await appendMessage(tx, conversation, user.id, text);
    await notifyUsers(tx, [
      {
        userId: conversation.counterpart.id,
        kind: offerAmount ? 'offer' : 'message',
        refId: id,
        number: conversation.number,
        amount: offerAmount,
      },
    ]);
    return toMessage(
      tx,
      await selectMessages(tx).where('messages.id', '=', messageId).executeTakeFirstOrThrow(),
    );
  },
);

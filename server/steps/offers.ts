import { OFFER_TRANSITIONS } from '@vanity/core/rules/transitions';
import type { Expression, SqlBool } from 'kysely';
import { isAnyOf } from '../db/expressions.ts';
import type { Transaction } from '../db/transaction.ts';

/** Sends a new or changed message to both sides of its conversation. */
export function publishMessage(
  tx: Transaction,
  messageId: string,
  { buyerId, sellerId }: { buyerId: string; sellerId: string },
): void {
  for (const userId of [buyerId, sellerId])
    tx.liveEvents.push({ type: 'message', id: messageId, userId });
}

/** Expires the open offers that meet `condition`, and returns their count. */
export async function expireOffers(
  tx: Transaction,
  condition: Expression<SqlBool>,
): Promise<number> {
  const offers = await tx.db
    .updateTable('offers')
    .from('conversations')
    .set({ status: OFFER_TRANSITIONS.expire.to })
    .whereRef('conversations.id', '=', 'offers.conversationId')
    .where('offers.status', '=', 'open')
    .where(condition)
    .returning(['offers.messageId', 'conversations.buyerId', 'conversations.sellerId'])
    .execute();
  for (const offer of offers) publishMessage(tx, offer.messageId, offer);
  return offers.length;
}

export async function expireListingOffers(tx: Transaction, listingIds: string[]): Promise<void> {
  if (listingIds.length > 0) await expireOffers(tx, isAnyOf('offers.listingId', listingIds));
}

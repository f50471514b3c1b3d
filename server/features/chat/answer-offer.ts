import { getOfferStatus } from '@vanity/core/rules/chat';
import { assertAllowed, RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { checkTransition, OFFER_TRANSITIONS } from '@vanity/core/rules/transitions';
import { getEntry } from '../../db/expressions.ts';
import type { Transaction } from '../../db/transaction.ts';
import { lockListing, lockUsers } from '../../steps/locks.ts';
import { publishMessage } from '../../steps/offers.ts';

/** Locks an open offer, with its buyer and listing, and records the seller's answer. */
export async function answerOffer(
  tx: Transaction,
  offerId: string,
  sellerId: string,
  answer: 'accept' | 'decline',
) {
  const query = tx.db.selectFrom('offers').selectAll().where('id', '=', offerId);
  const { buyerId, listingId } = requireFound(await query.executeTakeFirst());
  const buyer = getEntry(await lockUsers(tx, [buyerId]), buyerId);
  const listing = await lockListing(tx, listingId);
  if (listing.sellerId !== sellerId)
    throw new RefusalError(buyerId === sellerId ? 'forbidden' : 'not_found');

  const offer = await query.forNoKeyUpdate().executeTakeFirstOrThrow();
  const transition = OFFER_TRANSITIONS[answer];
  assertAllowed(checkTransition(transition, getOfferStatus(offer, tx.getNow())));
  await tx.db
    .updateTable('offers')
    .set({ status: transition.to })
    .where('id', '=', offerId)
    .execute();
  publishMessage(tx, offer.messageId, { buyerId, sellerId });
  return { offer: { ...offer, status: transition.to }, listing, buyer };
}

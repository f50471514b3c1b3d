import { checkCanPurchase } from '@vanity/core/rules/accounts';
import { checkAcceptsOffers } from '@vanity/core/rules/listings';
import { assertAllowed, RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { cancelPendingOrders } from '../../steps/cancel-orders.ts';
import { updateListing } from '../../steps/listing-writes.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { openOrder } from '../../steps/order-writes.ts';
import { answerOffer } from './answer-offer.ts';

export default defineTransactionRoute('POST /v1/offers/:id/accept', async (tx, { id, user }) => {
  const { offer, listing, buyer } = await answerOffer(tx, id, user.id, 'accept');
  assertAllowed(checkAcceptsOffers(listing, tx.getNow()));
  if (checkCanPurchase(buyer, user.id)) throw new RefusalError('buyer_unavailable');

  await cancelPendingOrders(tx, [listing], 'terms_changed', buyer.id);
  const order = await openOrder(tx, {
    listing,
    buyerId: buyer.id,
    amount: offer.amount,
    source: 'offer',
  });
  await updateListing(tx, listing, {
    holdOrderId: order.id,
    holdKind: 'offer',
    holdExpiresAt: null,
  });
  await tx.db.updateTable('offers').set({ orderId: order.id }).where('id', '=', id).execute();
  await notifyUsers(tx, [
    {
      userId: buyer.id,
      kind: 'offer_accepted',
      refId: order.id,
      number: listing,
      amount: offer.amount,
    },
  ]);
  return { ...offer, orderId: order.id };
});

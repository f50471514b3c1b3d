import { defineTransactionRoute } from '../../define.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { answerOffer } from './answer-offer.ts';

export default defineTransactionRoute('POST /v1/offers/:id/decline', async (tx, { id, user }) => {
  const { offer, listing } = await answerOffer(tx, id, user.id, 'decline');
  await notifyUsers(tx, [
    {
      userId: offer.buyerId,
      kind: 'offer_declined',
      refId: offer.conversationId,
      number: listing,
      amount: offer.amount,
    },
  ]);
  return offer;
});

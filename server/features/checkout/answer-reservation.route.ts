import { checkCanPurchase } from '@vanity/core/rules/accounts';
import { PAYMENT_WINDOW_MS } from '@vanity/core/rules/limits';
import { checkIsAvailable } from '@vanity/core/rules/listings';
import { assertAllowed, RefusalError } from '@vanity/core/rules/refusal';
import { addDuration } from '@vanity/core/rules/time';
import type { Transaction } from '../../db/transaction.ts';
import { defineTransactionRoute } from '../../define.ts';
import { updateListing } from '../../steps/listing-writes.ts';
import { lockOrderForAction, type LockedOrder } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { updateOrder } from '../../steps/order-writes.ts';
import { loadOwnOrder } from '../../views/orders.ts';

async function reserveListing(
  tx: Transaction,
  { order, listing, buyer }: LockedOrder,
): Promise<void> {
  const now = tx.getNow();
  if (checkCanPurchase(buyer, order.sellerId)) throw new RefusalError('buyer_unavailable');
  if (listing.holdOrderId !== order.id) assertAllowed(checkIsAvailable(listing, now));
  // The payment window restarts, so that a slow answer cannot make the buyer default.
  await updateOrder(tx, order, {
    bankTransferStatus: 'awaiting_funds',
    checkoutHoldEndsAt: null,
    paymentDueAt: addDuration(now, PAYMENT_WINDOW_MS),
  });
  await updateListing(tx, listing, {
    holdOrderId: order.id,
    holdKind: 'reservation',
    holdExpiresAt: null,
  });
}

export default defineTransactionRoute(
  'POST /v1/orders/:id/reservation',
  async (tx, { id, user, body }) => {
    const locked = await lockOrderForAction(tx, id, user.id, 'answerReservation');
    const { order, listing } = locked;
    if (body.accept) await reserveListing(tx, locked);
    else await updateOrder(tx, order, { bankTransferStatus: 'reservation_declined' });
    await notifyUsers(tx, [
      {
        userId: order.buyerId,
        kind: body.accept ? 'reservation_accepted' : 'reservation_declined',
        refId: id,
        number: listing,
      },
    ]);
    return loadOwnOrder(tx, id, user.id);
  },
);

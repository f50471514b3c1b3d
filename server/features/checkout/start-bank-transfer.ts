import { checkCanBuy } from '@vanity/core/rules/listings';
import { assertAllowed, RefusalError } from '@vanity/core/rules/refusal';
import type { Transaction } from '../../db/transaction.ts';
import { lockOrderForAction } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { scheduleCardSessionClose, updateOrder } from '../../steps/order-writes.ts';

/** A Buy-now order needs the seller's consent first, so that nobody can freeze a listing for free. */
export async function startBankTransfer(
  tx: Transaction,
  orderId: string,
  buyerId: string,
): Promise<void> {
  const { order, listing, buyer } = await lockOrderForAction(tx, orderId, buyerId, 'pay');
  if (order.bankTransferStatus === 'reservation_declined')
    throw new RefusalError('reservation_declined');
  if (order.bankTransferStatus !== null) return;
  await scheduleCardSessionClose(tx, order.id);
  if (order.source !== 'buy_now')
    return updateOrder(tx, order, { bankTransferStatus: 'awaiting_funds', isCardDeclined: false });

  if (listing.holdOrderId !== order.id) assertAllowed(checkCanBuy(listing, buyer, tx.getNow()));
  await updateOrder(tx, order, {
    bankTransferStatus: 'reservation_requested',
    isCardDeclined: false,
  });
  await notifyUsers(tx, [
    { userId: order.sellerId, kind: 'reservation_requested', refId: order.id, number: listing },
  ]);
}

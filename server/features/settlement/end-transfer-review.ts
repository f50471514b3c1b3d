import { addDuration, getDurationMs, type Timestamp } from '@vanity/core/rules/time';
import type { Transaction } from '../../db/transaction.ts';
import type { LockedOrder, OrderRow } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { updateOrder } from '../../steps/order-writes.ts';
import { getAmountDue } from '../../steps/settle-payment.ts';

/** Returns the order's deadline, postponed by the time that its report has been under review. */
export function getResumedDeadline(tx: Transaction, order: OrderRow): Timestamp {
  const pauseDurationMs = order.reportedAt ? getDurationMs(order.reportedAt, tx.getNow()) : 0;
  return addDuration(order.paymentDueAt, pauseDurationMs);
}

/** Clears a reported transfer. If the order is still unpaid, tells the buyer what is due. */
export async function endTransferReview(
  tx: Transaction,
  { order, listing }: LockedOrder,
  paymentDueAt: Timestamp,
): Promise<void> {
  await updateOrder(tx, order, {
    bankTransferStatus: 'awaiting_funds',
    reportedAt: null,
    reportedReference: null,
    paymentDueAt,
  });
  if (order.status !== 'pending_payment') return;
  const amount = await getAmountDue(tx, order);
  await notifyUsers(tx, [
    {
      userId: order.buyerId,
      kind: 'bank_transfer_incomplete',
      refId: order.id,
      number: listing,
      amount,
    },
  ]);
}

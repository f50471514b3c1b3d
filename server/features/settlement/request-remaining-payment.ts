import { addDuration, getDurationMs } from '@vanity/core/rules/time';
import type { Transaction } from '../../db/transaction.ts';
import type { LockedOrder } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { updateOrder } from '../../steps/order-writes.ts';
import { getAmountDue } from '../../steps/settle-payment.ts';

/** Resumes a paused deadline with the time that it had left, and tells the buyer what is still due. */
export async function requestRemainingPayment(
  tx: Transaction,
  { order, listing }: LockedOrder,
): Promise<void> {
  if (order.reportedAt !== null) {
    const paymentDueAt = addDuration(
      tx.getNow(),
      getDurationMs(order.reportedAt, order.paymentDueAt),
    );
    await updateOrder(tx, order, {
      bankTransferStatus: 'awaiting_funds',
      reportedAt: null,
      reportedReference: null,
      paymentDueAt,
    });
  }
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

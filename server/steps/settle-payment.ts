import { isHeld } from '@vanity/core/rules/listings';
import { TRANSFER_WINDOW_MS } from '@vanity/core/rules/limits';
import {
  addMoney,
  CURRENCY,
  isPositive,
  subtractMoney,
  toMoney,
  type Money,
} from '@vanity/core/rules/money';
import type { PaymentMethod } from '@vanity/core/rules/orders';
import { RefusalError } from '@vanity/core/rules/refusal';
import { addDuration } from '@vanity/core/rules/time';
import { ORDER_TRANSITIONS } from '@vanity/core/rules/transitions';
import type { Transaction } from '../db/transaction.ts';
import type { CardPayment } from '../ports.ts';
import { markListingSold } from './end-listings.ts';
import { CASH_ACCOUNTS, getOrderBalance, postToLedger } from './ledger.ts';
import { lockOrder, type LockedOrder, type OrderRow } from './locks.ts';
import { notifyUsers } from './notify.ts';
import { scheduleCardSessionClose, updateOrder } from './order-writes.ts';
import { openRefund, refundUnusedBankFunds } from './refunds.ts';

interface Payment {
  method: PaymentMethod;
  reference: string;
  amount: Money;
}

function canReceiveNumber(tx: Transaction, { order, listing }: LockedOrder): boolean {
  const isHeldForOther = listing.holdOrderId !== order.id && isHeld(listing, tx.getNow());
  return order.status === 'pending_payment' && listing.status === 'active' && !isHeldForOther;
}

/** Returns the payment's id, or null if its reference was already recorded. */
async function recordPayment(
  tx: Transaction,
  order: OrderRow,
  payment: Payment,
): Promise<string | null> {
  const inserted = await tx.db
    .insertInto('payments')
    .values({ ...payment, orderId: order.id, createdAt: tx.getNow() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return null;
  await postToLedger(
    tx,
    'payment_received',
    order,
    [{ debit: CASH_ACCOUNTS[payment.method], credit: 'buyer_funds', amount: payment.amount }],
    payment.reference,
  );
  return inserted.id;
}

async function markOrderPaid(
  tx: Transaction,
  { order, listing }: LockedOrder,
  payment: Payment,
): Promise<void> {
  const paidAt = tx.getNow();
  await updateOrder(tx, order, {
    status: ORDER_TRANSITIONS.pay.to,
    paymentMethod: payment.method,
    paymentRef: payment.reference,
    isCardDeclined: false,
    paidAt,
    transferDueAt: addDuration(paidAt, TRANSFER_WINDOW_MS),
  });
  await postToLedger(tx, 'order_paid', order, [
    { debit: 'buyer_funds', credit: 'held', amount: order.amount },
    { debit: 'buyer_funds', credit: 'fees', amount: order.fee },
  ]);
  await refundUnusedBankFunds(tx, order);
  await scheduleCardSessionClose(tx, order.id);
  await markListingSold(tx, listing, { isInTransfer: true });
  await notifyUsers(tx, [
    { userId: order.sellerId, kind: 'sold', refId: order.id, number: listing },
    { userId: order.buyerId, kind: 'paid', refId: order.id, number: listing },
  ]);
}

/** Pays the order, or refunds the payment if the order cannot use it. A repeat has no effect. */
export async function settleCardPayment(tx: Transaction, cardPayment: CardPayment): Promise<void> {
  const { orderId, sessionId, paymentRef, currency } = cardPayment;
  if (currency !== CURRENCY)
    throw new Error(`Payment ${paymentRef} has currency ${currency}, expected ${CURRENCY}`);
  const locked = await lockOrder(tx, orderId);
  const { order } = locked;
  await tx.db
    .updateTable('cardSessions')
    .set({ status: 'closed' })
    .where('gatewaySessionId', '=', sessionId)
    .execute();
  const payment: Payment = {
    method: 'card',
    reference: paymentRef,
    amount: toMoney(cardPayment.amount),
  };
  const paymentId = await recordPayment(tx, order, payment);
  if (!paymentId) return;
  if (canReceiveNumber(tx, locked) && payment.amount === addMoney(order.amount, order.fee))
    await markOrderPaid(tx, locked, payment);
  else await openRefund(tx, order, payment.amount, paymentId);
}

export async function getAmountDue(tx: Transaction, order: OrderRow): Promise<Money> {
  return subtractMoney(
    addMoney(order.amount, order.fee),
    await getOrderBalance(tx, order.id, 'buyer_funds'),
  );
}

/** Pays the order once its receipts reach the total. Money that it cannot use is refunded. */
export async function settleBankReceipt(
  tx: Transaction,
  locked: LockedOrder,
  receipt: { amount: Money; reference: string },
): Promise<void> {
  const { order } = locked;
  const payment: Payment = { ...receipt, method: 'bank_transfer' };
  if (!(await recordPayment(tx, order, payment)))
    throw new RefusalError('reference_already_used', { field: 'reference' });
  if (!canReceiveNumber(tx, locked)) await refundUnusedBankFunds(tx, order);
  else if (!isPositive(await getAmountDue(tx, order))) await markOrderPaid(tx, locked, payment);
}

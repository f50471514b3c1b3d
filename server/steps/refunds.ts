import { isPositive, type Money } from '@vanity/core/rules/money';
import type { Selectable } from 'kysely';
import type { Refunds } from '../db/row-types.ts';
import type { Transaction } from '../db/transaction.ts';
import { CASH_ACCOUNTS, getOrderBalance, postToLedger } from './ledger.ts';
import { lockOrder, type LockedOrder, type OrderRow } from './locks.ts';
import { notifyUsers } from './notify.ts';

export type RefundRow = Selectable<Refunds>;

/** A card refund goes back to `cardPaymentId`. With null, a moderator sends it by bank transfer. */
export async function openRefund(
  tx: Transaction,
  order: OrderRow,
  amount: Money,
  cardPaymentId: string | null,
): Promise<void> {
  if (!isPositive(amount)) return;
  const now = tx.getNow();
  const method = cardPaymentId ? 'card' : 'bank_transfer';
  await tx.db
    .insertInto('refunds')
    .values({ orderId: order.id, cardPaymentId, method, amount, attemptDueAt: now, createdAt: now })
    .execute();
  await postToLedger(tx, 'refund_opened', order, [
    { debit: 'buyer_funds', credit: 'refunds_due', amount },
  ]);
}

/** Refunds the bank transfers that an order received and did not use. */
export async function refundUnusedBankFunds(tx: Transaction, order: OrderRow): Promise<void> {
  await openRefund(tx, order, await getOrderBalance(tx, order.id, 'buyer_funds'), null);
}

/** Locks a refund's order and reads the refund again. Returns null if it is already confirmed. */
export async function lockPendingRefund(
  tx: Transaction,
  { id, orderId }: RefundRow,
): Promise<(LockedOrder & { refund: RefundRow }) | null> {
  const locked = await lockOrder(tx, orderId);
  const refund = await tx.db
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', id)
    .where('confirmedAt', 'is', null)
    .executeTakeFirst();
  return refund ? { ...locked, refund } : null;
}

export async function confirmRefund(
  tx: Transaction,
  { order, listing, refund }: LockedOrder & { refund: RefundRow },
  reference: string,
): Promise<void> {
  const { amount } = refund;
  await tx.db
    .updateTable('refunds')
    .set({ reference, confirmedAt: tx.getNow() })
    .where('id', '=', refund.id)
    .execute();
  await postToLedger(
    tx,
    'refund_confirmed',
    order,
    [{ debit: 'refunds_due', credit: CASH_ACCOUNTS[refund.method], amount }],
    reference,
  );
  await notifyUsers(tx, [
    { userId: order.buyerId, kind: 'refund_sent', refId: order.id, number: listing, amount },
  ]);
}

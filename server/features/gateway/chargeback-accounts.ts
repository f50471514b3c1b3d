import { getSmallerAmount, subtractMoney, type Money } from '@vanity/core/rules/money';
import { PAID_ORDER_STATUSES } from '@vanity/core/rules/orders';
import type { Transaction } from '../../db/transaction.ts';
import type { OrderRow } from '../../steps/locks.ts';

/** False for a payment that is owed back to the buyer: a second one, a late one or a refunded one. */
export function isKeptByOrder(order: OrderRow, paymentRef: string): boolean {
  return order.paymentRef === paymentRef && PAID_ORDER_STATUSES.includes(order.status);
}

export function getSellerAccount(order: OrderRow): 'seller_payable' | 'held' {
  return order.status === 'completed' ? 'seller_payable' : 'held';
}

/** Reduces the loss of a locked order's payment by at most `maxAmount`, and returns the reduction. */
export async function reducePaymentLoss(
  { db }: Transaction,
  paymentId: string,
  maxAmount: Money,
): Promise<Money> {
  const { lossAmount } = await db
    .selectFrom('payments')
    .select('lossAmount')
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const reduction = getSmallerAmount(lossAmount, maxAmount);
  await db
    .updateTable('payments')
    .set({ lossAmount: subtractMoney(lossAmount, reduction) })
    .where('id', '=', paymentId)
    .execute();
  return reduction;
}

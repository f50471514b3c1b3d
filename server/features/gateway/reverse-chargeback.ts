import { getSmallerAmount, isPositive, subtractMoney, type Money } from '@vanity/core/rules/money';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { Transaction } from '../../db/transaction.ts';
import type { ChargebackReversal } from '../../ports.ts';
import { getOrderBalance, postToLedger } from '../../steps/ledger.ts';
import { lockOrder, type LockedOrder } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { openRefund } from '../../steps/refunds.ts';
import { getSellerAccount, isKeptByOrder, reducePaymentLoss } from './chargeback-accounts.ts';

async function restoreOrderBalances(
  tx: Transaction,
  { order, listing }: LockedOrder,
  amount: Money,
  chargebackRef: string,
): Promise<void> {
  const missingFee = subtractMoney(order.fee, await getOrderBalance(tx, order.id, 'fees'));
  const feeShare = getSmallerAmount(amount, missingFee);
  const sellerShare = subtractMoney(amount, feeShare);
  await postToLedger(
    tx,
    'chargeback_reversed',
    order,
    [
      { debit: 'gateway', credit: 'fees', amount: feeShare },
      { debit: 'gateway', credit: getSellerAccount(order), amount: sellerShare },
    ],
    chargebackRef,
  );
  if (!isPositive(sellerShare)) return;
  await notifyUsers(tx, [
    {
      userId: order.sellerId,
      kind: 'chargeback_reversed',
      refId: order.id,
      number: listing,
      amount: sellerShare,
    },
  ]);
}

/**
 * Credits what a chargeback debited, in reverse order: the loss, the fee, the seller. If no order
 * keeps the payment, the chargeback was the buyer's refund, so a new refund replaces it.
 */
export async function reverseChargeback(
  tx: Transaction,
  { chargebackRef, reversedAmount }: ChargebackReversal,
): Promise<void> {
  const query = tx.db
    .selectFrom('chargebacks')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select(['paymentId', 'orderId', 'payments.reference as paymentRef', 'reversedAmount'])
    .where('chargebacks.reference', '=', chargebackRef);
  const chargeback = await query.executeTakeFirst();
  // The event overtook its chargeback's event. The refusal makes the gateway deliver it again.
  if (!chargeback) throw new RefusalError('unknown_payment');
  const { paymentId, paymentRef, orderId } = chargeback;
  const locked = await lockOrder(tx, orderId);
  const { order } = locked;

  // The row is read again because a concurrent delivery may have committed before the lock.
  const recorded = await query.executeTakeFirstOrThrow();
  const amount = subtractMoney(reversedAmount, recorded.reversedAmount);
  if (!isPositive(amount)) return;
  await tx.db
    .updateTable('chargebacks')
    .set({ reversedAmount })
    .where('reference', '=', chargebackRef)
    .execute();

  const creditAccount = (credit: 'losses' | 'buyer_funds', share: Money) =>
    postToLedger(
      tx,
      'chargeback_reversed',
      order,
      [{ debit: 'gateway', credit, amount: share }],
      chargebackRef,
    );
  const lossShare = await reducePaymentLoss(tx, paymentId, amount);
  await creditAccount('losses', lossShare);
  const remainder = subtractMoney(amount, lossShare);
  if (isKeptByOrder(order, paymentRef)) {
    await restoreOrderBalances(tx, locked, remainder, chargebackRef);
  } else {
    await creditAccount('buyer_funds', remainder);
    await openRefund(tx, order, remainder, paymentId);
  }
}

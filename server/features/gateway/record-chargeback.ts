import { getSmallerAmount, subtractMoney, toMoney, ZERO_AMOUNT } from '@vanity/core/rules/money';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { Transaction } from '../../db/transaction.ts';
import type { Chargeback } from '../../ports.ts';
import { openDispute } from '../../steps/disputes.ts';
import { getOrderBalance, postToLedger } from '../../steps/ledger.ts';
import { lockOrder, type OrderRow } from '../../steps/locks.ts';
import { getSellerAccount, isKeptByOrder } from './chargeback-accounts.ts';
import { offsetRefund } from './offset-refund.ts';

/** The gateway fails a card refund of charged-back money, but nothing would stop a bank refund. */
async function offsetBankRefunds(
  tx: Transaction,
  order: OrderRow,
  paymentId: string,
): Promise<void> {
  const refunds = await tx.db
    .selectFrom('refunds')
    .selectAll()
    .where('orderId', '=', order.id)
    .where('cardPaymentId', '=', paymentId)
    .where('method', '=', 'bank_transfer')
    .where('confirmedAt', 'is', null)
    .execute();
  for (const refund of refunds) await offsetRefund(tx, order, refund);
}

/**
 * Debits the seller's share of the order, then the fee. A chargeback of a payment that no order
 * kept is a loss, which is offset if that payment's refund has not been sent.
 */
export async function recordChargeback(tx: Transaction, chargeback: Chargeback): Promise<void> {
  const payment = await tx.db
    .selectFrom('payments')
    .select(['id', 'orderId'])
    .where('method', '=', 'card')
    .where('reference', '=', chargeback.paymentRef)
    .executeTakeFirst();
  // The event overtook its payment's event. The refusal makes the gateway deliver it again.
  if (!payment) throw new RefusalError('unknown_payment');
  const locked = await lockOrder(tx, payment.orderId);
  const { order } = locked;

  const amount = toMoney(chargeback.amount);
  const isOrderPayment = isKeptByOrder(order, chargeback.paymentRef);
  const sellerAccount = getSellerAccount(order);
  const recoverableAmount = isOrderPayment ? amount : ZERO_AMOUNT;
  const sellerShare = getSmallerAmount(
    recoverableAmount,
    await getOrderBalance(tx, order.id, sellerAccount),
  );
  const feeShare = getSmallerAmount(
    subtractMoney(recoverableAmount, sellerShare),
    await getOrderBalance(tx, order.id, 'fees'),
  );
  const lossAmount = subtractMoney(subtractMoney(amount, sellerShare), feeShare);

  const inserted = await tx.db
    .insertInto('chargebacks')
    .values({
      reference: chargeback.chargebackRef,
      paymentId: payment.id,
      amount,
      createdAt: tx.getNow(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reference')
    .executeTakeFirst();
  if (!inserted) return;
  await tx.db
    .updateTable('payments')
    .set((eb) => ({ lossAmount: eb('lossAmount', '+', lossAmount) }))
    .where('id', '=', payment.id)
    .execute();
  await postToLedger(
    tx,
    'chargeback',
    order,
    [
      { debit: sellerAccount, credit: 'gateway', amount: sellerShare },
      { debit: 'fees', credit: 'gateway', amount: feeShare },
      { debit: 'losses', credit: 'gateway', amount: lossAmount },
    ],
    inserted.reference,
  );
  if (isOrderPayment) await openDispute(tx, locked, 'chargeback');
  else await offsetBankRefunds(tx, order, payment.id);
}

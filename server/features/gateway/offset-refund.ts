import { randomUUID } from 'node:crypto';
import {
  addMoney,
  getSmallerAmount,
  isPositive,
  subtractMoney,
  ZERO_AMOUNT,
} from '@vanity/core/rules/money';
import type { Transaction } from '../../db/transaction.ts';
import { postToLedger } from '../../steps/ledger.ts';
import type { OrderRow } from '../../steps/locks.ts';
import type { RefundRow } from '../../steps/refunds.ts';

/**
 * Reduces a pending refund by what the buyer has already taken back by chargeback.
 * The gateway must have no unfinished attempt at `refund`, since that attempt could still succeed.
 */
export async function offsetRefund(
  tx: Transaction,
  order: OrderRow,
  refund: RefundRow,
): Promise<void> {
  const chargebacks = await tx.db
    .selectFrom('chargebacks')
    .select('lossAmount')
    .where('paymentId', '=', refund.cardPaymentId)
    .execute();
  const offset = getSmallerAmount(
    refund.amount,
    addMoney(...chargebacks.map(({ lossAmount }) => lossAmount)),
  );
  if (!isPositive(offset)) return;

  await tx.db
    .updateTable('chargebacks')
    .set({ lossAmount: ZERO_AMOUNT })
    .where('paymentId', '=', refund.cardPaymentId)
    .execute();
  await postToLedger(tx, 'refund_offset', order, [
    { debit: 'refunds_due', credit: 'losses', amount: offset },
  ]);
  const amount = subtractMoney(refund.amount, offset);
  // A new amount gets a new id, so a moderator who still sees the old amount cannot record it.
  await tx.db
    .updateTable('refunds')
    .set(isPositive(amount) ? { id: randomUUID(), amount } : { confirmedAt: tx.getNow() })
    .where('id', '=', refund.id)
    .execute();
}

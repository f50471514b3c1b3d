import { randomUUID } from 'node:crypto';
import { isPositive, subtractMoney } from '@vanity/core/rules/money';
import type { Transaction } from '../../db/transaction.ts';
import { postToLedger } from '../../steps/ledger.ts';
import type { OrderRow } from '../../steps/locks.ts';
import type { RefundRow } from '../../steps/refunds.ts';
import { reducePaymentLoss } from './chargeback-accounts.ts';

/**
 * Reduces a pending refund by what the buyer has already taken back by chargeback.
 * The gateway must have no unfinished attempt at `refund`, since that attempt could still succeed.
 */
export async function offsetRefund(
  tx: Transaction,
  order: OrderRow,
  refund: RefundRow,
): Promise<void> {
  if (!refund.cardPaymentId) return;
  const offset = await reducePaymentLoss(tx, refund.cardPaymentId, refund.amount);
  if (!isPositive(offset)) return;

  await postToLedger(tx, 'refund_offset', order, [
    { debit: 'refunds_due', credit: 'losses', amount: offset },
  ]);
  const amount = subtractMoney(refund.amount, offset);
  // A new amount gets a new id, so a moderator who still sees the old amount cannot record it.
  if (isPositive(amount))
    await tx.db
      .updateTable('refunds')
      .set({ id: randomUUID(), amount })
      .where('id', '=', refund.id)
      .execute();
  else await tx.db.deleteFrom('refunds').where('id', '=', refund.id).execute();
}

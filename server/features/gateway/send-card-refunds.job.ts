import { addMoney, getSmallerAmount, isPositive, subtractMoney } from '@vanity/core/rules/money';
import { addDuration, MINUTE_MS, SECOND_MS } from '@vanity/core/rules/time';
import type { Context } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { processEachRow } from '../../steps/batches.ts';
import { postToLedger } from '../../steps/ledger.ts';
import type { OrderRow } from '../../steps/locks.ts';
import { requireGateway } from '../../steps/outside-services.ts';
import { confirmRefund, lockPendingRefund, type RefundRow } from '../../steps/refunds.ts';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = 5 * MINUTE_MS;
/** After this many definite failures, such as a closed card, a moderator refunds by bank transfer. */
const MAX_FAILURE_COUNT = 5;

async function recordFailure(tx: Transaction, order: OrderRow, refund: RefundRow): Promise<void> {
  // A gateway refuses to refund money that the buyer has already taken back by chargeback.
  const chargebacks = await tx.db
    .selectFrom('chargebacks')
    .select('lossAmount')
    .where('paymentId', '=', refund.cardPaymentId)
    .execute();
  const offset = getSmallerAmount(
    refund.amount,
    addMoney(...chargebacks.map(({ lossAmount }) => lossAmount)),
  );
  await tx.db
    .updateTable('chargebacks')
    .set({ lossAmount: '0' })
    .where('paymentId', '=', refund.cardPaymentId)
    .execute();
  await postToLedger(tx, 'refund_offset', order, [
    { debit: 'refunds_due', credit: 'losses', amount: offset },
  ]);

  const amount = subtractMoney(refund.amount, offset);
  const failureCount = refund.failureCount + 1;
  const method = failureCount >= MAX_FAILURE_COUNT ? 'bank_transfer' : 'card';
  await tx.db
    .updateTable('refunds')
    .set(
      isPositive(amount)
        ? { amount, failureCount, method, reference: null }
        : { confirmedAt: tx.getNow(), reference: null },
    )
    .where('id', '=', refund.id)
    .execute();
}

async function advanceRefund(context: Context, refund: RefundRow): Promise<void> {
  const gateway = requireGateway(context);
  const payment = await context.db
    .selectFrom('payments')
    .select('reference')
    .where('id', '=', refund.cardPaymentId)
    .executeTakeFirstOrThrow();
  // The key changes only after a definite failure, so a lost reply or a restart cannot refund twice.
  const { refundRef, status } = refund.reference
    ? await gateway.getRefund(refund.reference)
    : await gateway.createRefund({
        idempotencyKey: `${refund.id}:${refund.failureCount}`,
        paymentRef: payment.reference,
        amount: refund.amount,
      });

  await runTransaction(context, async (tx) => {
    const locked = await lockPendingRefund(tx, refund);
    if (locked?.refund.failureCount !== refund.failureCount) return;
    if (status === 'succeeded') await confirmRefund(tx, locked, refundRef);
    else if (status === 'failed') await recordFailure(tx, locked.order, locked.refund);
    else
      await tx.db
        .updateTable('refunds')
        .set({ reference: refundRef })
        .where('id', '=', refund.id)
        .execute();
  });
}

export default defineJob(2 * SECOND_MS, async (context) => {
  const { db } = context;
  const now = context.getNow();
  const dueRefunds = db
    .selectFrom('refunds')
    .select('id')
    .where('method', '=', 'card')
    .where('confirmedAt', 'is', null)
    .where('attemptDueAt', '<=', now)
    .orderBy('sequence')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  const refunds = await db
    .updateTable('refunds')
    .set({ attemptDueAt: addDuration(now, RETRY_DELAY_MS) })
    .where('id', 'in', dueRefunds)
    .returningAll()
    .execute();
  await processEachRow(context, refunds, (refund) => advanceRefund(context, refund));
  return refunds.length;
});

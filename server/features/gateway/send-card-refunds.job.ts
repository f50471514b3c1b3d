import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@vanity/core/rules/time';
import type { Context } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { processEachRow } from '../../steps/batches.ts';
import type { OrderRow } from '../../steps/locks.ts';
import { requireGateway } from '../../steps/outside-services.ts';
import { confirmRefund, lockPendingRefund, type RefundRow } from '../../steps/refunds.ts';
import { offsetRefund } from './offset-refund.ts';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = 5 * MINUTE_MS;
/**
 * The delay after each definite failure, such as a closed card. After one more, a moderator refunds
 * by bank transfer. A chargeback also fails a refund, so the delays outlast the three days for which
 * a gateway redelivers its event.
 */
const FAILURE_DELAYS_MS = [RETRY_DELAY_MS, HOUR_MS, DAY_MS, 2 * DAY_MS];

async function recordFailure(tx: Transaction, order: OrderRow, refund: RefundRow): Promise<void> {
  const delayMs = FAILURE_DELAYS_MS[refund.failureCount];
  await tx.db
    .updateTable('refunds')
    .set({ failureCount: refund.failureCount + 1, reference: null })
    .set(
      delayMs ? { attemptDueAt: addDuration(tx.getNow(), delayMs) } : { method: 'bank_transfer' },
    )
    .where('id', '=', refund.id)
    .execute();
  await offsetRefund(tx, order, refund);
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

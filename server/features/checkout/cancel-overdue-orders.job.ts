import { UNPAID_COMMITMENT_LIMIT, UNPAID_COMMITMENT_WINDOW_MS } from '@vanity/core/rules/limits';
import { isCommitment, isPaymentOverdue } from '@vanity/core/rules/orders';
import { addDuration, SECOND_MS } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE, processEachRow } from '../../steps/batches.ts';
import { cancelOrder } from '../../steps/cancel-orders.ts';
import { lockOrder, type LockedOrder } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { updateOrder } from '../../steps/order-writes.ts';

async function recordDefault(tx: Transaction, { order, buyer }: LockedOrder): Promise<void> {
  const now = tx.getNow();
  await updateOrder(tx, order, { defaultedAt: now });
  const windowStart = addDuration(now, -UNPAID_COMMITMENT_WINDOW_MS);
  const defaults = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('buyerId', '=', buyer.id)
    .where('defaultedAt', '>', windowStart)
    .where('defaultedAt', '>', buyer.restrictionClearedAt ?? windowStart)
    .execute();
  if (buyer.isBuyingRestricted || defaults.length < UNPAID_COMMITMENT_LIMIT) return;
  await tx.db
    .updateTable('users')
    .set({ isBuyingRestricted: true })
    .where('id', '=', buyer.id)
    .execute();
  await notifyUsers(tx, [{ userId: buyer.id, kind: 'buying_restricted', refId: buyer.id }]);
}

export default defineJob(10 * SECOND_MS, async (context) => {
  const orders = await context.db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'pending_payment')
    .where('paymentDueAt', '<=', context.getNow())
    .where('bankTransferStatus', 'is distinct from', 'reported')
    // Until its session is closed at the gateway, an order may turn out to be paid.
    .where(
      sql<boolean>`NOT EXISTS (SELECT FROM card_sessions WHERE order_id = orders.id AND status <> 'closed')`,
    )
    .orderBy('paymentDueAt')
    .limit(JOB_BATCH_SIZE)
    .execute();
  return processEachRow(context, orders, ({ id }) =>
    runTransaction(context, async (tx) => {
      const locked = await lockOrder(tx, id);
      const { order, listing } = locked;
      if (order.status !== 'pending_payment' || !isPaymentOverdue(order, tx.getNow())) return;
      await cancelOrder(tx, order, listing, 'unpaid');
      if (isCommitment(order)) await recordDefault(tx, locked);
    }),
  );
});

import { MINUTE_MS } from '@vanity/core/rules/time';
import { runTransaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE, processEachRow } from '../../steps/batches.ts';
import { openDispute } from '../../steps/disputes.ts';
import { lockOrder } from '../../steps/locks.ts';

export default defineJob(MINUTE_MS, async (context) => {
  const orders = await context.db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'awaiting_transfer')
    .where('isDisputed', '=', false)
    .where('transferDueAt', '<=', context.getNow())
    .limit(JOB_BATCH_SIZE)
    .execute();
  return processEachRow(context, orders, ({ id }) =>
    runTransaction(context, async (tx) => {
      const locked = await lockOrder(tx, id);
      if (locked.order.status === 'awaiting_transfer')
        await openDispute(tx, locked, 'transfer_overdue');
    }),
  );
});

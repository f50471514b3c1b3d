import { MINUTE_MS } from '@vanity/core/rules/time';
import { getIds, isAnyOf } from '../../db/expressions.ts';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE } from '../../steps/batches.ts';

export default defineJob(MINUTE_MS, async ({ db, ports, getNow }) => {
  const receipts = await db
    .selectFrom('pushReceipts')
    .selectAll()
    .where('checkDueAt', '<=', getNow())
    .limit(JOB_BATCH_SIZE)
    .execute();
  if (receipts.length === 0) return 0;
  const unregisteredIds =
    (await ports.pushSender?.findUnregisteredReceipts(getIds(receipts))) ?? [];
  const tokens = receipts
    .filter(({ id }) => unregisteredIds.includes(id))
    .map(({ token }) => token);
  await db.deleteFrom('deviceTokens').where(isAnyOf('token', tokens)).execute();
  await db
    .deleteFrom('pushReceipts')
    .where(isAnyOf('id', getIds(receipts)))
    .execute();
  return receipts.length;
});

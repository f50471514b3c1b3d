import { addDuration, MINUTE_MS, SECOND_MS } from '@vanity/core/rules/time';
import { defineJob } from '../../define.ts';
import { processEachRow } from '../../steps/batches.ts';
import { closeCardSession } from '../../steps/close-card-sessions.ts';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = MINUTE_MS;

export default defineJob(2 * SECOND_MS, async (context) => {
  const { db } = context;
  const now = context.getNow();
  const dueSessions = db
    .selectFrom('cardSessions')
    .select('id')
    .where('status', '<>', 'closed')
    .where('closeDueAt', '<=', now)
    .orderBy('closeDueAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  // Postponing the rows claims them for this process and schedules the retry after a failure.
  const sessions = await db
    .updateTable('cardSessions')
    .set({ status: 'closing', closeDueAt: addDuration(now, RETRY_DELAY_MS) })
    .where('id', 'in', dueSessions)
    .returning('id')
    .execute();
  await processEachRow(context, sessions, ({ id }) => closeCardSession(context, id));
  return sessions.length;
});

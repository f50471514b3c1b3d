import { SECOND_MS } from '@vanity/core/rules/time';
import { defineJob } from '../../define.ts';
import { processEachRow } from '../../steps/batches.ts';
import { closeCardSession, getClosingColumns } from '../../steps/close-card-sessions.ts';

const BATCH_SIZE = 20;

export default defineJob(2 * SECOND_MS, async (context) => {
  const { db } = context;
  const dueSessions = db
    .selectFrom('cardSessions')
    .select('id')
    .where('status', '<>', 'closed')
    .where('closeDueAt', '<=', context.getNow())
    .orderBy('closeDueAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  // Postponing the rows claims them for this process.
  const sessions = await db
    .updateTable('cardSessions')
    .set(getClosingColumns(context))
    .where('id', 'in', dueSessions)
    .returning('id')
    .execute();
  await processEachRow(context, sessions, ({ id }) => closeCardSession(context, id));
  return sessions.length;
});

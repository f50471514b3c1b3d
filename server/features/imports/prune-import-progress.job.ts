import { addDuration, HOUR_MS } from '@vanity/core/rules/time';
import { defineJob } from '../../define.ts';

export default defineJob(HOUR_MS, async ({ db, getNow }) => {
  const { numDeletedRows } = await db
    .deleteFrom('importProgress')
    .where('updatedAt', '<', addDuration(getNow(), -HOUR_MS))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
});

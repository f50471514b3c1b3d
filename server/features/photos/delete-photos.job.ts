import { MINUTE_MS } from '@vanity/core/rules/time';
import { defineJob } from '../../define.ts';
import { JOB_BATCH_SIZE, processEachRow } from '../../steps/batches.ts';

export default defineJob(MINUTE_MS, async (context) => {
  const { db, ports } = context;
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('deleteDueAt', '<=', context.getNow())
    .limit(JOB_BATCH_SIZE)
    .execute();
  return processEachRow(context, photos, async ({ id }) => {
    await ports.photoStore.deletePhoto(id);
    await db.deleteFrom('photos').where('id', '=', id).execute();
  });
});

import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/imports/:id/progress', async ({ db }, { id, user }) => {
  const progress = await db
    .selectFrom('importProgress')
    .select(['processedCount', 'totalCount'])
    .where('sellerId', '=', user.id)
    .where('id', '=', id)
    .executeTakeFirst();
  // Polling starts while the file is still being uploaded.
  return progress ?? { processedCount: 0, totalCount: 0 };
});

import { defineRoute } from '../../define.ts';

export default defineRoute('DELETE /v1/users/:id/block', async ({ db }, { id, user }) => {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', user.id)
    .where('blockedId', '=', id)
    .execute();
  return {};
});

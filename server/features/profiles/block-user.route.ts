import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';

export default defineRoute('PUT /v1/users/:id/block', async ({ db }, { id, user }) => {
  if (id === user.id) throw new RefusalError('own_account');
  requireFound(await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst());
  await db
    .insertInto('blocks')
    .values({ blockerId: user.id, blockedId: id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return {};
});

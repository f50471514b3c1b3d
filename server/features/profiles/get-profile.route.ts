import { requireFound } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { loadProfiles } from '../../views/users.ts';

export default defineRoute('GET /v1/users/:id', async (context, { id, user }) => {
  const profile = requireFound((await loadProfiles(context, [id], user !== null)).get(id));
  const block =
    user &&
    (await context.db
      .selectFrom('blocks')
      .select('blockedId')
      .where('blockerId', '=', user.id)
      .where('blockedId', '=', id)
      .executeTakeFirst());
  return { ...profile, isBlocked: Boolean(block) };
});

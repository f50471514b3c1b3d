import { defineRoute } from '../../define.ts';
import { toUser } from '../../views/users.ts';

export default defineRoute('GET /v1/me', async ({ db }, { user }) =>
  toUser(
    await db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirstOrThrow(),
  ),
);

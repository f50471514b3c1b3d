import { defineTransactionRoute } from '../../define.ts';
import { lockUser } from '../../steps/locks.ts';
import { toUser } from '../../views/users.ts';

export default defineTransactionRoute('PATCH /v1/me', async (tx, { user, body }) => {
  const account = await lockUser(tx, user.id);
  if (Object.keys(body).length > 0)
    await tx.db.updateTable('users').set(body).where('id', '=', user.id).execute();
  return toUser({ ...account, ...body });
});

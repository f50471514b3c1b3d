import { defineRoute } from '../../define.ts';

export default defineRoute('POST /v1/notifications/read', async ({ db }, { user, body }) => {
  const update = db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', user.id)
    .where('read', '=', false);
  await (body.id ? update.where('id', '=', body.id) : update).execute();
  return {};
});

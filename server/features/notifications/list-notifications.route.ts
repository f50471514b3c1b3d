import { fetchPage, mapPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { toNotification } from '../../views/notifications.ts';

export default defineRoute('GET /v1/notifications', async ({ db }, { user, query, translator }) => {
  const page = await fetchPage(
    db.selectFrom('notifications').selectAll().where('userId', '=', user.id),
    'sequence',
    query,
  );
  return mapPage(page, (row) => toNotification(row, translator));
});

import { sql } from 'kysely';
import { fetchPage, limitToPage, mapPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { selectOrders, toOrder } from '../../views/orders.ts';

export default defineRoute('GET /v1/orders', async (context, { user, query }) => {
  // One index scan for each role reads a page at most, where OR would sort all the user's orders.
  const idQueries = (query.role ? [query.role] : (['buyer', 'seller'] as const)).map((role) =>
    limitToPage(
      context.db.selectFrom('orders').select('id').where(`${role}Id`, '=', user.id),
      'sequence',
      query,
    ),
  );
  const orders = selectOrders(context).where(
    sql<boolean>`orders.id IN (${sql.join(idQueries, sql` UNION ALL `)})`,
  );
  return mapPage(await fetchPage(orders, 'orders.sequence', query), (row) =>
    toOrder(context, row, user.id),
  );
});

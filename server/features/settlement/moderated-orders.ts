import type { Page, PageQuery } from '@vanity/core/api/definition';
import type { ModeratedOrder } from '@vanity/core/api/moderation';
import type { Context } from '../../context.ts';
import { getIds, isAnyOf } from '../../db/expressions.ts';
import { fetchPage, mapPage } from '../../db/pagination.ts';
import { toOrder, type selectOrders } from '../../views/orders.ts';

export async function fetchModeratedOrders(
  context: Context,
  orders: ReturnType<typeof selectOrders>,
  query: PageQuery,
  moderatorId: string,
): Promise<Page<ModeratedOrder>> {
  const page = await fetchPage(orders, 'orders.sequence', query, 'asc');
  const disputes = await context.db
    .selectFrom('disputes')
    .selectAll()
    .where(isAnyOf('orderId', getIds(page.items)))
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
  return mapPage(page, (row) => ({
    ...toOrder(context, row, moderatorId),
    reportedReference: row.reportedReference,
    receivedAmount: row.receivedAmount,
    disputes: disputes.filter(({ orderId }) => orderId === row.id),
  }));
}

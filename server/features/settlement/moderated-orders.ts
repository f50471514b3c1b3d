import type { Page, PageQuery } from '@vanity/core/api/definition';
import type { ModeratedOrder } from '@vanity/core/api/moderation';
import type { Money } from '@vanity/core/rules/money';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { getIds, isAnyOf } from '../../db/expressions.ts';
import { fetchPage, mapPage } from '../../db/pagination.ts';
import { toOrder, type selectOrders } from '../../views/orders.ts';

const CHARGED_BACK_AMOUNT = sql<Money>`(
  SELECT coalesce(sum(chargebacks.amount - reversed_amount), 0.00)
  FROM payments JOIN chargebacks ON payment_id = payments.id
  WHERE order_id = orders.id AND payments.reference = orders.payment_ref)`.as('chargedBackAmount');

export async function fetchModeratedOrders(
  context: Context,
  orders: ReturnType<typeof selectOrders>,
  query: PageQuery,
  moderatorId: string,
): Promise<Page<ModeratedOrder>> {
  const page = await fetchPage(orders.select(CHARGED_BACK_AMOUNT), 'orders.sequence', query, 'asc');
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
    chargedBackAmount: row.chargedBackAmount,
    disputes: disputes.filter(({ orderId }) => orderId === row.id),
  }));
}

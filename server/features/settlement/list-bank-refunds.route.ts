import { sql } from 'kysely';
import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/moderation/refunds', ({ db }, { query }) => {
  const refunds = db
    .selectFrom('refunds')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .innerJoin('users', 'users.id', 'orders.buyerId')
    .select([
      'refunds.id',
      'refunds.sequence',
      'refunds.amount',
      'refunds.createdAt',
      'orders.reference as orderReference',
      'displayName as buyerName',
    ])
    .select(
      sql<
        string[]
      >`ARRAY(SELECT reference FROM payments WHERE order_id = orders.id ORDER BY created_at)`.as(
        'paymentReferences',
      ),
    )
    .where('method', '=', 'bank_transfer')
    .where('confirmedAt', 'is', null);
  return fetchPage(refunds, 'refunds.sequence', query, 'asc');
});

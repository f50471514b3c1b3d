import { sql } from 'kysely';
import { defineRoute } from '../../define.ts';
import { selectOrders } from '../../views/orders.ts';
import { fetchModeratedOrders } from './moderated-orders.ts';

/** A reported transfer outlives its order, since the money must be recorded to be refunded. */
const IS_TRANSFER_EXPECTED = sql<boolean>`(bank_transfer_status = 'reported'
  OR (bank_transfer_status = 'awaiting_funds' AND orders.status = 'pending_payment'))`;

export default defineRoute('GET /v1/moderation/bank-transfers', (context, { user, query }) => {
  const orders = query.reference
    ? selectOrders(context).where('reference', '=', query.reference)
    : selectOrders(context).where(IS_TRANSFER_EXPECTED);
  return fetchModeratedOrders(context, orders, query, user.id);
});

import { defineRoute } from '../../define.ts';
import { selectOrders } from '../../views/orders.ts';
import { fetchModeratedOrders } from './moderated-orders.ts';

export default defineRoute('GET /v1/moderation/bank-transfers', (context, { user, query }) => {
  const orders = query.reference
    ? selectOrders(context).where('reference', '=', query.reference)
    : selectOrders(context)
        .where('orders.status', '=', 'pending_payment')
        .where('bankTransferStatus', 'in', ['awaiting_funds', 'reported']);
  return fetchModeratedOrders(context, orders, query, user.id);
});

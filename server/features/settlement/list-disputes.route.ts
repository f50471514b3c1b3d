import { defineRoute } from '../../define.ts';
import { selectOrders } from '../../views/orders.ts';
import { fetchModeratedOrders } from './moderated-orders.ts';

export default defineRoute('GET /v1/moderation/disputes', (context, { user, query }) =>
  fetchModeratedOrders(
    context,
    selectOrders(context).where('isDisputed', '=', true),
    query,
    user.id,
  ),
);

import { defineRoute } from '../../define.ts';
import { loadOwnOrder } from '../../views/orders.ts';

export default defineRoute('GET /v1/orders/:id', (context, { id, user }) =>
  loadOwnOrder(context, id, user.id),
);

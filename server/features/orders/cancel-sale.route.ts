import { defineTransactionRoute } from '../../define.ts';
import { refundOrder } from '../../steps/finish-order.ts';
import { lockOrderForAction } from '../../steps/locks.ts';
import { loadOwnOrder } from '../../views/orders.ts';

export default defineTransactionRoute('POST /v1/orders/:id/refund', async (tx, { id, user }) => {
  await refundOrder(tx, await lockOrderForAction(tx, id, user.id, 'refund'));
  return loadOwnOrder(tx, id, user.id);
});

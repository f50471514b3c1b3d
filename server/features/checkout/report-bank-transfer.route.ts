import { defineTransactionRoute } from '../../define.ts';
import { lockOrderForAction } from '../../steps/locks.ts';
import { updateOrder } from '../../steps/order-writes.ts';
import { loadOwnOrder } from '../../views/orders.ts';

export default defineTransactionRoute(
  'POST /v1/orders/:id/bank-transfer',
  async (tx, { id, user, body }) => {
    const { order } = await lockOrderForAction(tx, id, user.id, 'reportBankTransfer');
    await updateOrder(tx, order, {
      bankTransferStatus: 'reported',
      reportedReference: body.reference,
      reportedAt: tx.getNow(),
    });
    return loadOwnOrder(tx, id, user.id);
  },
);

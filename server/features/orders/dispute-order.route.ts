import { defineTransactionRoute } from '../../define.ts';
import { openDispute } from '../../steps/disputes.ts';
import { lockOrderForAction } from '../../steps/locks.ts';
import { loadOwnOrder } from '../../views/orders.ts';

export default defineTransactionRoute(
  'POST /v1/orders/:id/dispute',
  async (tx, { id, user, body }) => {
    const locked = await lockOrderForAction(tx, id, user.id, 'dispute');
    await openDispute(tx, locked, `${locked.role}_request`, body.note);
    return loadOwnOrder(tx, id, user.id);
  },
);

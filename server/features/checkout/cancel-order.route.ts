import { runIdempotentTransaction } from '../../db/idempotency.ts';
import { defineRoute } from '../../define.ts';
import { cancelOrder } from '../../steps/cancel-orders.ts';
import { closeOrderCardSessions } from '../../steps/close-card-sessions.ts';
import { lockOrderForAction } from '../../steps/locks.ts';
import { callOutsideService } from '../../steps/outside-services.ts';
import { loadOwnOrder } from '../../views/orders.ts';

export default defineRoute(
  'POST /v1/orders/:id/cancel',
  async (context, { id, user, idempotency }) => {
    const { buyerId } = await loadOwnOrder(context, id, user.id);
    if (buyerId === user.id)
      await callOutsideService(context, () => closeOrderCardSessions(context, id));
    return runIdempotentTransaction(context, idempotency, async (tx) => {
      const { order, listing } = await lockOrderForAction(tx, id, user.id, 'cancel');
      await cancelOrder(tx, order, listing, 'buyer_cancelled');
      return loadOwnOrder(tx, id, user.id);
    });
  },
);

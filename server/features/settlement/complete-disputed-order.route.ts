import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { resolveDisputes } from '../../steps/disputes.ts';
import { completeOrder } from '../../steps/finish-order.ts';
import { lockOrderForDecision } from '../../steps/moderation-log.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/orders/:id/complete',
  async (tx, { id, user, body }) => {
    const locked = await lockOrderForDecision(tx, id, {
      moderatorId: user.id,
      action: 'complete_order',
      reason: body.reason,
    });
    if (!locked.order.isDisputed) throw new RefusalError('order_not_disputed');
    // A chargeback can dispute an order that is already completed.
    if (locked.order.status === 'completed') await resolveDisputes(tx, locked.order);
    else await completeOrder(tx, locked);
    return {};
  },
);

import { assertAllowed } from '@vanity/core/rules/refusal';
import { checkTransition, ORDER_TRANSITIONS } from '@vanity/core/rules/transitions';
import { defineTransactionRoute } from '../../define.ts';
import { refundOrder } from '../../steps/finish-order.ts';
import { lockOrderForDecision } from '../../steps/moderation-log.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/orders/:id/refund',
  async (tx, { id, user, body }) => {
    const locked = await lockOrderForDecision(tx, id, {
      moderatorId: user.id,
      action: 'refund_order',
      reason: body.reason,
    });
    const { status, isDisputed } = locked.order;
    assertAllowed(
      checkTransition(ORDER_TRANSITIONS[isDisputed ? 'refundDisputed' : 'refund'], status),
    );
    await refundOrder(tx, locked);
    return {};
  },
);

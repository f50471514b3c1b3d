import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { lockOrderForDecision } from '../../steps/moderation-log.ts';
import { confirmRefund, lockPendingRefund } from '../../steps/refunds.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/refunds/:id/record',
  async (tx, { id, user, body }) => {
    const refund = requireFound(
      await tx.db
        .selectFrom('refunds')
        .selectAll()
        .where('id', '=', id)
        .where('method', '=', 'bank_transfer')
        .executeTakeFirst(),
    );
    await lockOrderForDecision(tx, refund.orderId, {
      moderatorId: user.id,
      action: 'record_refund',
      reason: body.reference,
    });
    const locked = await lockPendingRefund(tx, refund);
    if (!locked) throw new RefusalError('already_done');
    await confirmRefund(tx, locked, body.reference);
    return {};
  },
);

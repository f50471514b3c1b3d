import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { lockOrderForDecision } from '../../steps/moderation-log.ts';
import { updateOrder } from '../../steps/order-writes.ts';
import { endTransferReview, getResumedDeadline } from './end-transfer-review.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/orders/:id/reject-bank-transfer',
  async (tx, { id, user, body }) => {
    const locked = await lockOrderForDecision(tx, id, {
      moderatorId: user.id,
      action: 'reject_bank_transfer',
      reason: body.reason,
    });
    const { order } = locked;
    if (order.bankTransferStatus !== 'reported') throw new RefusalError('already_done');
    // Only the first rejected report postpones the deadline, or false ones could hold a number forever.
    const paymentDueAt = order.hasRejectedReport
      ? order.paymentDueAt
      : getResumedDeadline(tx, order);
    await updateOrder(tx, order, { hasRejectedReport: true });
    await endTransferReview(tx, locked, paymentDueAt);
    return {};
  },
);

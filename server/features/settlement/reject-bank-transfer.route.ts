import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { lockOrderForDecision } from '../../steps/moderation-log.ts';
import { requestRemainingPayment } from './request-remaining-payment.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/orders/:id/reject-bank-transfer',
  async (tx, { id, user, body }) => {
    const locked = await lockOrderForDecision(tx, id, {
      moderatorId: user.id,
      action: 'reject_bank_transfer',
      reason: body.reason,
    });
    const { status, bankTransferStatus } = locked.order;
    if (status !== 'pending_payment' || bankTransferStatus !== 'reported')
      throw new RefusalError('already_done');
    await requestRemainingPayment(tx, locked);
    return {};
  },
);

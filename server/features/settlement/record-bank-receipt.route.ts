import { defineTransactionRoute } from '../../define.ts';
import { lockOrderForDecision } from '../../steps/moderation-log.ts';
import { settleBankReceipt } from '../../steps/settle-payment.ts';
import { requestRemainingPayment } from './request-remaining-payment.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/orders/:id/bank-receipts',
  async (tx, { id, user, body }) => {
    const locked = await lockOrderForDecision(tx, id, {
      moderatorId: user.id,
      action: 'record_bank_receipt',
      reason: body.reference,
    });
    await settleBankReceipt(tx, locked, body);
    if (locked.order.status === 'pending_payment') await requestRemainingPayment(tx, locked);
    return {};
  },
);

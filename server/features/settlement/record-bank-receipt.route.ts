import { hasBankInstructions } from '@vanity/core/rules/orders';
import { defineTransactionRoute } from '../../define.ts';
import { lockOrderForDecision } from '../../steps/moderation-log.ts';
import { settleBankReceipt } from '../../steps/settle-payment.ts';
import { endTransferReview, getResumedDeadline } from './end-transfer-review.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/orders/:id/bank-receipts',
  async (tx, { id, user, body }) => {
    const locked = await lockOrderForDecision(tx, id, {
      moderatorId: user.id,
      action: 'record_bank_receipt',
      reason: body.reference,
    });
    await settleBankReceipt(tx, locked, body);
    // A buyer is asked for more money only while the number is held for them.
    if (hasBankInstructions(locked.order))
      await endTransferReview(tx, locked, getResumedDeadline(tx, locked.order));
    return {};
  },
);

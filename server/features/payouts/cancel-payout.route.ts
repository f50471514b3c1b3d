import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { lockUser } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/users/:id/cancel-payout',
  async (tx, { id: sellerId, user }) => {
    await lockUser(tx, sellerId);
    const payout = await tx.db
      .deleteFrom('startedPayouts')
      .where('sellerId', '=', sellerId)
      .returning('amount')
      .executeTakeFirst();
    if (!payout) throw new RefusalError('already_done');
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'cancel_payout',
      targetId: sellerId,
      reason: payout.amount,
      involvedUserIds: [sellerId],
    });
    return {};
  },
);

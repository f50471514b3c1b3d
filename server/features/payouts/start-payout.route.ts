import type { StartedPayout } from '@vanity/core/api/moderation';
import { checkIsImpartial } from '@vanity/core/rules/moderation';
import { isPositive, subtractMoney, ZERO_AMOUNT } from '@vanity/core/rules/money';
import { assertAllowed, RefusalError } from '@vanity/core/rules/refusal';
import { runTransaction } from '../../db/transaction.ts';
import { defineRoute } from '../../define.ts';
import { lockUser } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';
import { findDuePayout } from './due-payouts.ts';
import { findStartedPayout } from './started-payouts.ts';

// `Idempotency-Key` is ignored, since a stored reply would report an outdated `status`.
export default defineRoute(
  'POST /v1/moderation/users/:id/start-payout',
  (context, { id: sellerId, user }) =>
    runTransaction(context, async (tx): Promise<StartedPayout> => {
      assertAllowed(checkIsImpartial(user.id, [sellerId]));
      await lockUser(tx, sellerId);
      const due = await findDuePayout(tx, sellerId);
      const started = await findStartedPayout(tx, sellerId);
      if (started) {
        const isStillDue =
          due?.iban === started.iban && !isPositive(subtractMoney(started.amount, due.amount));
        return { ...started, status: isStillDue ? 'resumed' : 'not_due' };
      }
      if (!due) throw new RefusalError('payout_not_due', { due: ZERO_AMOUNT });

      const { amount, iban, accountName } = due;
      await recordDecision(tx, {
        moderatorId: user.id,
        action: 'start_payout',
        targetId: sellerId,
        reason: amount,
        involvedUserIds: [sellerId],
      });
      await tx.db
        .insertInto('startedPayouts')
        .values({ sellerId, amount, iban, accountName })
        .execute();
      return { ...due, status: 'new' };
    }),
);

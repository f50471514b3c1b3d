import { isPositive, subtractMoney, ZERO_AMOUNT } from '@vanity/core/rules/money';
import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { postToLedger } from '../../steps/ledger.ts';
import { lockUser } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { selectDuePayouts } from './due-payouts.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/users/:id/payouts',
  async (tx, { id: sellerId, user, body }) => {
    const { amount, reference } = body;
    await lockUser(tx, sellerId);
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'record_payout',
      targetId: sellerId,
      reason: reference,
      involvedUserIds: [sellerId],
    });
    const due =
      (await selectDuePayouts(tx).where('users.id', '=', sellerId).executeTakeFirst())?.amount ??
      ZERO_AMOUNT;
    if (isPositive(subtractMoney(amount, due)))
      throw new RefusalError('payout_not_due', { field: 'amount', due });

    const payout = await tx.db
      .insertInto('payouts')
      .values({ sellerId, amount, reference, createdAt: tx.getNow() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await postToLedger(
      tx,
      'payout',
      { sellerId },
      [{ debit: 'seller_payable', credit: 'bank', amount }],
      reference,
    );
    await notifyUsers(tx, [{ userId: sellerId, kind: 'payout_sent', refId: payout.id, amount }]);
    return {};
  },
);

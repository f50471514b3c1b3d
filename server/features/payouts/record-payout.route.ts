import { isPositive, subtractMoney, ZERO_AMOUNT, type Money } from '@vanity/core/rules/money';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { Transaction } from '../../db/transaction.ts';
import { defineTransactionRoute } from '../../define.ts';
import { postToLedger } from '../../steps/ledger.ts';
import { lockUser } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { findDuePayout } from './due-payouts.ts';
import { findStartedPayout } from './started-payouts.ts';

/** A payout that is sent in parts stays started until `amount` is zero. */
async function setStartedAmount({ db }: Transaction, sellerId: string, amount: Money) {
  if (isPositive(amount))
    await db
      .updateTable('startedPayouts')
      .set({ amount })
      .where('sellerId', '=', sellerId)
      .execute();
  else await db.deleteFrom('startedPayouts').where('sellerId', '=', sellerId).execute();
}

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
    const started = await findStartedPayout(tx, sellerId);
    const due = started ?? (await findDuePayout(tx, sellerId));
    if (!due || isPositive(subtractMoney(amount, due.amount)))
      throw new RefusalError('payout_not_due', {
        field: 'amount',
        due: due?.amount ?? ZERO_AMOUNT,
      });
    if (started) await setStartedAmount(tx, sellerId, subtractMoney(started.amount, amount));

    const payout = await tx.db
      .insertInto('payouts')
      .values({ sellerId, amount, reference, iban: due.iban, createdAt: tx.getNow() })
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

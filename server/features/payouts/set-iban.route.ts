import { IBAN_CHANGE_PAYOUT_DELAY_MS } from '@vanity/core/rules/limits';
import { assertAllowed } from '@vanity/core/rules/refusal';
import { addDuration } from '@vanity/core/rules/time';
import { defineTransactionRoute } from '../../define.ts';
import { checkContactVerified, checkSessionIsFresh } from '../../steps/account-checks.ts';
import { lockSessionUser } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { loadBalance } from './load-balance.ts';

export default defineTransactionRoute('PUT /v1/me/iban', async (tx, { user, body }) => {
  assertAllowed(checkSessionIsFresh(tx, user));
  const seller = await lockSessionUser(tx, user);
  // An unconfirmed account passes to the address's owner at a password reset, and so would its IBAN.
  assertAllowed(checkContactVerified(tx, seller));
  // The first IBAN is delayed too: it is what an intruder would add to an account that is owed money.
  if (seller.iban !== body.iban || seller.accountName !== body.accountName) {
    const payoutsPausedUntil = addDuration(tx.getNow(), IBAN_CHANGE_PAYOUT_DELAY_MS);
    await tx.db
      .updateTable('users')
      .set({ ...body, payoutsPausedUntil })
      .where('id', '=', user.id)
      .execute();
    await notifyUsers(tx, [{ userId: user.id, kind: 'iban_changed', refId: user.id }]);
  }
  return loadBalance(tx, user.id);
});

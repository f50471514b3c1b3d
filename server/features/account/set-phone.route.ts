import { toAccountPhone } from '@vanity/core/rules/phone';
import { RefusalError } from '@vanity/core/rules/refusal';
import { selectNumberHolders } from '../../db/listing-rows.ts';
import { defineRoute } from '../../define.ts';
import { lockSessionUser } from '../../steps/locks.ts';
import { redeemOneTimeCode } from '../../steps/one-time-codes.ts';
import { toUser } from '../../views/users.ts';

export default defineRoute(
  'PUT /v1/me/phone',
  (context, { user, body: { phone, code }, idempotency }) =>
    redeemOneTimeCode(
      context,
      { purpose: 'contact', recipient: phone, userId: user.id, code, idempotency },
      async (tx) => {
        const account = await lockSessionUser(tx, user);
        const digits = phone.replace('+', '');
        const listedNumbers = await selectNumberHolders(tx)
          .clearSelect()
          .select(['value', 'isInTransfer'])
          .where('sellerId', '=', user.id)
          .where('type', '<>', 'plate')
          .where('value', 'in', [digits, `00${digits}`])
          .execute();
        const listing = listedNumbers.find(({ value }) => toAccountPhone(value) === phone);
        if (listing?.isInTransfer) throw new RefusalError('phone_already_sold', { field: 'phone' });
        if (listing && account.passwordHash === null)
          throw new RefusalError('sign_in_number_listed', { field: 'phone' });
        await tx.db.updateTable('users').set({ phone }).where('id', '=', user.id).execute();
        return toUser({ ...account, phone });
      },
    ),
);

import { hash } from '@node-rs/argon2';
import { RefusalError } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { lockSessionUser } from '../../steps/locks.ts';
import { redeemOneTimeCode } from '../../steps/one-time-codes.ts';
import { toUser } from '../../views/users.ts';

export default defineRoute('PUT /v1/me/email', async (context, { user, body, idempotency }) => {
  const newPasswordHash = body.password && (await hash(body.password));
  return redeemOneTimeCode(
    context,
    { purpose: 'contact', recipient: body.email, userId: user.id, code: body.code, idempotency },
    async (tx) => {
      const account = await lockSessionUser(tx, user);
      // An existing password changes only through a reset, which ends the other sessions.
      const passwordHash = account.passwordHash ?? newPasswordHash;
      if (!passwordHash) throw new RefusalError('required', { field: 'password' });
      const changes = { email: body.email, emailVerified: true, passwordHash };
      await tx.db.updateTable('users').set(changes).where('id', '=', user.id).execute();
      return toUser({ ...account, ...changes });
    },
  );
});

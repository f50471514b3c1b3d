import { hash } from '@node-rs/argon2';
import { requireFound } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { redeemOneTimeCode } from '../../steps/one-time-codes.ts';
import { startSession } from './start-session.ts';

/** Whoever set these on an account with an unconfirmed address may not be the address's owner. */
const NO_PHONE_OR_IBAN = { phone: null, iban: null, accountName: null, payoutsPausedUntil: null };

export default defineRoute('POST /v1/auth/reset-password', async (context, { body }) => {
  const passwordHash = await hash(body.password);
  return redeemOneTimeCode(
    context,
    { purpose: 'password_reset', recipient: body.email, code: body.code },
    async (tx) => {
      const { id, emailVerified } = requireFound(
        await tx.db
          .selectFrom('users')
          .select(['id', 'emailVerified'])
          .where('email', '=', body.email)
          .forNoKeyUpdate()
          .executeTakeFirst(),
      );
      const user = await tx.db
        .updateTable('users')
        .set({ passwordHash, emailVerified: true, ...(!emailVerified && NO_PHONE_OR_IBAN) })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await tx.db.deleteFrom('sessions').where('userId', '=', user.id).execute();
      return startSession(tx, user);
    },
  );
});

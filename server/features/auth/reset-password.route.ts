import { hash } from '@node-rs/argon2';
import { requireFound } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { redeemOneTimeCode } from '../../steps/one-time-codes.ts';
import { startSession } from './start-session.ts';

export default defineRoute('POST /v1/auth/reset-password', async (context, { body }) => {
  const passwordHash = await hash(body.password);
  return redeemOneTimeCode(
    context,
    { purpose: 'password_reset', recipient: body.email, code: body.code },
    async (tx) => {
      const user = requireFound(
        await tx.db
          .updateTable('users')
          .set({ passwordHash, emailVerified: true })
          .where('email', '=', body.email)
          .returningAll()
          .executeTakeFirst(),
      );
      await tx.db.deleteFrom('sessions').where('userId', '=', user.id).execute();
      return startSession(tx, user);
    },
  );
});

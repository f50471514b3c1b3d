import { hash } from '@node-rs/argon2';
import { runTransaction } from '../../db/transaction.ts';
import { defineRoute } from '../../define.ts';
import { startSession } from './start-session.ts';

export default defineRoute('POST /v1/auth/sign-up', async (context, { body, translator }) => {
  const { email, displayName } = body;
  const passwordHash = await hash(body.password);
  return runTransaction(context, async (tx) => {
    const user = await tx.db
      .insertInto('users')
      .values({
        email,
        displayName,
        passwordHash,
        locale: translator.locale,
        mutedPushGroups: [],
        createdAt: tx.getNow(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return startSession(tx, user);
  });
});

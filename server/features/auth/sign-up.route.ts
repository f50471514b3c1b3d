import { hash } from '@node-rs/argon2';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { Context } from '../../context.ts';
import { readIdempotencyKey } from '../../db/idempotency.ts';
import { runTransaction } from '../../db/transaction.ts';
import { defineRoute } from '../../define.ts';
import { signInWithPassword } from './sign-in-with-password.ts';
import { startSession } from './start-session.ts';

/** The request holds a password and the reply a token, so only this marker is stored with the key. */
const SIGN_UP_MARKER = 'sign-up';

async function isRepeatedSignUp({ db }: Context, email: string, key: string): Promise<boolean> {
  const storedKey = await db
    .selectFrom('idempotencyKeys')
    .innerJoin('users', 'users.id', 'userId')
    .select('key')
    .where('email', '=', email)
    .where('key', '=', key)
    .where('requestHash', '=', SIGN_UP_MARKER)
    .executeTakeFirst();
  return storedKey !== undefined;
}

export default defineRoute(
  'POST /v1/auth/sign-up',
  async (context, { body, translator, headers }) => {
    const { email, displayName } = body;
    const key = readIdempotencyKey(headers);
    const passwordHash = await hash(body.password);
    const session = await runTransaction(context, async (tx) => {
      const createdAt = tx.getNow();
      const user = await tx.db
        .insertInto('users')
        .values({
          email,
          displayName,
          passwordHash,
          locale: translator.locale,
          mutedPushGroups: [],
          createdAt,
        })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!user) return null;
      if (key) {
        await tx.db
          .insertInto('idempotencyKeys')
          .values({ userId: user.id, key, requestHash: SIGN_UP_MARKER, createdAt })
          .execute();
      }
      return startSession(tx, user);
    });
    if (session) return session;
    if (key && (await isRepeatedSignUp(context, email, key)))
      return signInWithPassword(context, body);
    throw new RefusalError('email_taken', { field: 'email' });
  },
);

import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { RefusalError } from '@vanity/core/rules/refusal';
import { consumeRateLimit } from '../../db/rate-limits.ts';
import { runTransaction } from '../../db/transaction.ts';
import { defineRoute } from '../../define.ts';
import { lockUser } from '../../steps/locks.ts';
import { startSession } from './start-session.ts';

/** Verified for an unknown address, so that the response time does not reveal which part was wrong. */
const UNMATCHABLE_HASH = await hash(randomUUID());

export default defineRoute('POST /v1/auth/sign-in', async (context, { body }) => {
  await consumeRateLimit(context, 'signInPerAccount', body.email);
  const account = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', body.email)
    .executeTakeFirst();
  const isMatch = await verify(account?.passwordHash ?? UNMATCHABLE_HASH, body.password);
  const refusal = new RefusalError('invalid_credentials', { field: 'password' });
  if (!account || !isMatch) throw refusal;
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, account.id);
    // A password reset may have committed while the hash was being verified.
    if (user.passwordHash !== account.passwordHash) throw refusal;
    return startSession(tx, user);
  });
});

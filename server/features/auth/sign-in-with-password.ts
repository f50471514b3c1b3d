import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Session } from '@vanity/core/api/accounts';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { Context } from '../../context.ts';
import { consumeRateLimit } from '../../db/rate-limits.ts';
import { runTransaction } from '../../db/transaction.ts';
import { lockUser } from '../../steps/locks.ts';
import { startSession } from './start-session.ts';

/** Verified for an unknown address, so that the response time does not reveal which part was wrong. */
const UNMATCHABLE_HASH = await hash(randomUUID());

export async function signInWithPassword(
  context: Context,
  { email, password }: { email: string; password: string },
): Promise<Session> {
  await consumeRateLimit(context, 'signInPerAccount', email);
  const account = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isMatch = await verify(account?.passwordHash ?? UNMATCHABLE_HASH, password);
  const refusal = new RefusalError('invalid_credentials', { field: 'password' });
  if (!account || !isMatch) throw refusal;
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, account.id);
    // A password reset may have committed while the hash was being verified.
    if (user.passwordHash !== account.passwordHash) throw refusal;
    return startSession(tx, user);
  });
}

import type { Refusal } from '@vanity/core/rules/refusal';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../db/sessions.ts';
import { checkContactVerified, checkSessionIsFresh } from '../../steps/account-checks.ts';

/**
 * A new e-mail address or phone is a new way to sign in, so a stolen session must not add one,
 * and neither must someone who signed up with an address that they have not shown to be theirs.
 */
export async function checkCanRequestContactCode(
  context: Context,
  user: SessionUser,
  recipient: string,
): Promise<Refusal | null> {
  const account = await context.db
    .selectFrom('users')
    .select(['email', 'emailVerified', 'phone'])
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  if (recipient === account.email) return null;
  const isPhone = !recipient.includes('@');
  return (
    checkSessionIsFresh(context, user) ?? (isPhone ? checkContactVerified(context, account) : null)
  );
}

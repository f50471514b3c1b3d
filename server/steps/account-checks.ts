import { FRESH_SESSION_MAX_AGE_MS } from '@vanity/core/rules/limits';
import type { Refusal } from '@vanity/core/rules/refusal';
import { getDurationMs } from '@vanity/core/rules/time';
import type { Context } from '../context.ts';
import type { SessionUser } from '../db/sessions.ts';
import type { UserRow } from '../views/users.ts';

/** A phone number is stored only after its code was entered, so it is always verified. */
export function checkContactVerified(
  { settings }: Context,
  user: Pick<UserRow, 'emailVerified' | 'phone'>,
): Refusal | null {
  const isVerified = user.emailVerified || user.phone !== null;
  return settings.requiresVerifiedContact && !isVerified ? { code: 'verification_required' } : null;
}

export function checkSessionIsFresh({ getNow }: Context, user: SessionUser): Refusal | null {
  return getDurationMs(user.signedInAt, getNow()) > FRESH_SESSION_MAX_AGE_MS
    ? { code: 'fresh_sign_in_required' }
    : null;
}

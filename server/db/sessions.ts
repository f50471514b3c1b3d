import { SESSION_LIFETIME_MS } from '@vanity/core/rules/limits';
import { addDuration, getDurationMs, MINUTE_MS } from '@vanity/core/rules/time';
import { jwtVerify, SignJWT } from 'jose';
import { defineServerState, type Context } from '../context.ts';
import type { UserRole } from './row-types.ts';

const ACTIVITY_RESOLUTION_MS = MINUTE_MS;

const getSigningKey = defineServerState(({ settings }) =>
  crypto.subtle.importKey(
    'raw',
    Buffer.from(settings.tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

export async function createSessionToken(
  context: Context,
  user: { id: string; role: UserRole },
): Promise<string> {
  const createdAt = context.getNow();
  const expiresAt = addDuration(createdAt, SESSION_LIFETIME_MS);
  const session = await context.db
    .insertInto('sessions')
    .values({ userId: user.id, createdAt, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT({ role: user.role })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setJti(session.id)
    .setIssuedAt(new Date(createdAt))
    .setExpirationTime(new Date(expiresAt))
    .sign(await getSigningKey(context));
}

function findSessionUser({ db }: Context, sessionId: string, userId: string) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('userActivity', 'userActivity.userId', 'users.id')
    .select([
      'users.id',
      'users.role',
      'users.status',
      'sessions.id as sessionId',
      'sessions.createdAt as signedInAt',
      'userActivity.lastSeenAt',
    ])
    .where('sessions.id', '=', sessionId)
    .where('sessions.userId', '=', userId)
    .executeTakeFirst();
}

export type SessionUser = NonNullable<Awaited<ReturnType<typeof findSessionUser>>>;

async function recordActivity({ db, getNow }: Context, user: SessionUser): Promise<void> {
  const lastSeenAt = getNow();
  if (user.lastSeenAt && getDurationMs(user.lastSeenAt, lastSeenAt) < ACTIVITY_RESOLUTION_MS)
    return;
  await db
    .insertInto('userActivity')
    .values({ userId: user.id, lastSeenAt })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ lastSeenAt }))
    .execute();
}

/** Reads the role and status from the database, so sign-out and suspension apply immediately. */
export async function authenticateToken(
  context: Context,
  token: string,
): Promise<SessionUser | null> {
  const options = { algorithms: ['HS256'], currentDate: new Date(context.getNow()) };
  const verified = await jwtVerify(token, await getSigningKey(context), options).catch(() => null);
  const { jti, sub } = verified?.payload ?? {};
  const user = jti && sub ? await findSessionUser(context, jti, sub) : undefined;
  if (!user) return null;
  await recordActivity(context, user);
  return user;
}

import { SESSION_LIFETIME_MS } from '@vanity/core/rules/limits';
import { addDuration, getDurationMs, MINUTE_MS } from '@vanity/core/rules/time';
import { jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { LruMap } from 'toad-cache';
import { defineServerState, type Context } from '../context.ts';
import { createBatchLoader } from './batch-loader.ts';
import { definePreparedQuery } from './prepared-query.ts';
import type { UserRole } from './row-types.ts';

const ACTIVITY_RESOLUTION_MS = MINUTE_MS;
const VERIFIED_TOKEN_CACHE_SIZE = 10_000;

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

const selectSessionUsers = definePreparedQuery(({ db }) =>
  db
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
    .where(sql<boolean>`sessions.id = ANY($1) AND sessions.expires_at > $2`)
    .compile(),
);

export type SessionUser = Awaited<ReturnType<typeof selectSessionUsers>>[number];

const getSessionLoader = defineServerState((context) =>
  createBatchLoader(async (sessionIds) => {
    const users = await selectSessionUsers(context, sessionIds, context.getNow());
    return new Map(users.map((user) => [user.sessionId, user]));
  }),
);

const getSessionIdsByToken = defineServerState(() => new LruMap<string>(VERIFIED_TOKEN_CACHE_SIZE));

/** Returns the token's session id. Only the signature check is cached, never the session's state. */
async function verifyToken(context: Context, token: string): Promise<string | undefined> {
  const sessionIdsByToken = getSessionIdsByToken(context);
  const cachedSessionId = sessionIdsByToken.get(token);
  if (cachedSessionId) return cachedSessionId;
  const options = { algorithms: ['HS256'], currentDate: new Date(context.getNow()) };
  const verified = await jwtVerify(token, await getSigningKey(context), options).catch(() => null);
  const sessionId = verified?.payload.jti;
  if (sessionId) sessionIdsByToken.set(token, sessionId);
  return sessionId;
}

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
  const sessionId = await verifyToken(context, token);
  const user = sessionId && (await getSessionLoader(context)(sessionId));
  if (!user) return null;
  await recordActivity(context, user);
  return user;
}

import type { Session } from '@vanity/core/api/accounts';
import type { Context } from '../../context.ts';
import { createSessionToken } from '../../db/sessions.ts';
import { toUser, type UserRow } from '../../views/users.ts';

export async function startSession(context: Context, user: UserRow): Promise<Session> {
  return { token: await createSessionToken(context, user), user: toUser(user) };
}

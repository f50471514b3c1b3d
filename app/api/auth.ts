import type { Session, User } from '@vanity/core/api/accounts';
import { getDevice } from '../state/current-device.ts';
import { clearLocalDrafts, localDrafts } from '../state/drafts.ts';
import { getLocale } from '../state/preferences.ts';
import { session } from '../state/session.ts';
import { callApi, clearSession } from './client.ts';
import { clearQueryCache } from './query-client.ts';

const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

export function startSession({ token, user }: Session): void {
  const isOtherUser = session.user?.id !== user.id;
  if (localDrafts.ownerId !== null && localDrafts.ownerId !== user.id) clearLocalDrafts();
  localDrafts.ownerId = user.id;
  session.token = token;
  session.user = user;
  if (isOtherUser) clearQueryCache();
}

/** Ignores a reply that arrives after its user has signed out. */
export function updateCurrentUser(user: User): void {
  if (session.user?.id === user.id) Object.assign(session.user, user);
}

/** Fetches the account, and stores the app's language on it for push notifications. */
export async function refreshCurrentUser(): Promise<void> {
  if (!session.user) return;
  const locale = getLocale();
  updateCurrentUser(
    await (session.user.locale === locale
      ? callApi('GET /v1/me')
      : callApi('PATCH /v1/me', { body: { locale } })),
  );
}

/** Ends the signed-out session on the server, which also stops its push notifications. */
export async function revokeSignedOutToken(): Promise<void> {
  const { secureStorage } = getDevice();
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (!token) return;
  await callApi(
    'POST /v1/auth/sign-out',
    {},
    {
      headers: { Authorization: `Bearer ${token}` },
      validateStatus: (status) => status === 200 || status === 401,
    },
  );
  await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
}

/** Works offline: the background sync revokes the token once the server is reachable. */
export async function signOut(): Promise<void> {
  if (session.token) await getDevice().secureStorage.setItem(UNREVOKED_TOKEN_KEY, session.token);
  clearLocalDrafts();
  clearSession();
}

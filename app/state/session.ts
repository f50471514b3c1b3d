import type { User } from '@vanity/core/api/accounts';
import { proxy, useSnapshot, type Snapshot } from 'valtio';
import { getDevice } from './current-device.ts';

export const session = proxy<{ token: string | null; user: User | null }>({
  token: null,
  user: null,
});

export type CurrentUser = Snapshot<User>;

export function useCurrentUser(): CurrentUser | null {
  return useSnapshot(session).user;
}

export async function reportAppError(cause: unknown): Promise<void> {
  const error = cause instanceof Error ? cause : new Error(String(cause));
  await getDevice().reportError?.(error, session.user?.id ?? null);
}

import type { ApiClient } from '@vanity/core/api-client';
import { createSessionToken } from '@vanity/server/db/sessions';
import { createHttpClient } from '../http-client.ts';
import type { DevServer } from '../start-dev-server.ts';

export const DEMO_PASSWORD = 'demo-password';
export const DEMO_ROLES = ['buyer', 'seller', 'moderator'];

export function getDemoEmail(name: string): string {
  return `${name.replaceAll(' ', '')}@example.com`;
}

/** Signs a demo account up if it is missing, and returns a client that is signed in to it. */
export async function connectDemoAccount(
  { url, context }: DevServer,
  name: string,
): Promise<ApiClient> {
  const credentials = { email: getDemoEmail(name), password: DEMO_PASSWORD };
  const existingUser = await context.db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('email', '=', credentials.email)
    .executeTakeFirst();
  // A developer may have reset the account's password since it was created.
  if (existingUser) return createHttpClient(url, await createSessionToken(context, existingUser));
  const { token } = await createHttpClient(url)('POST /v1/auth/sign-up', {
    body: { ...credentials, displayName: `Demo ${name}` },
  });
  return createHttpClient(url, token);
}

export async function seedDemoAccounts(server: DevServer): Promise<void> {
  for (const role of DEMO_ROLES) await connectDemoAccount(server, role);
  await server.context.db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('email', '=', getDemoEmail('moderator'))
    .execute();
}

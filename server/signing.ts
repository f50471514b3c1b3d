import { createHmac } from 'node:crypto';
import type { Context } from './context.ts';

/** Returns a hash of `parts` that cannot be computed or reversed without the token secret. */
export function createKeyedHash(
  { settings }: Context,
  ...parts: (string | number | null)[]
): string {
  return createHmac('sha256', settings.tokenSecret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

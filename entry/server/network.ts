import { SECOND_MS } from '@vanity/core/rules/time';

/** The timeout of one attempt to call an outside service. */
export const SERVICE_TIMEOUT_MS = 10 * SECOND_MS;

export function isLoopbackUrl(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(URL.parse(url)?.hostname ?? '');
}

import { getDevice } from '../state/current-device.ts';
import { session } from '../state/session.ts';
import { callApi } from './client.ts';

let registeredSessionToken: string | null = null;

export async function registerPushToken({ mayPrompt }: { mayPrompt: boolean }): Promise<void> {
  const { push } = getDevice();
  const sessionToken = session.token;
  if (!push || !sessionToken || sessionToken === registeredSessionToken) return;
  const { hasPush } = await callApi('GET /v1/config');
  const body = hasPush ? await push.getToken(mayPrompt) : null;
  if (!body) return;
  await callApi('PUT /v1/me/device-token', { body });
  registeredSessionToken = sessionToken;
}

/** Call after a bid or a message. A failed registration is repeated by the background sync. */
export function offerPushNotifications(): void {
  registerPushToken({ mayPrompt: true }).catch(() => {});
}

import { createApiClient, type ApiClient, type ApiRequest } from '@vanity/core/api-client';
import type { EndpointKey } from '@vanity/core/api/endpoints';
import { RefusalError, type Refusal } from '@vanity/core/rules/refusal';
import { MINUTE_MS, SECOND_MS } from '@vanity/core/rules/time';
import { create as createAxios, isAxiosError } from 'axios';
import type { LocalFile } from '../device.ts';
import { recordRequestOutcome } from '../state/connection.ts';
import { getDevice } from '../state/current-device.ts';
import { getLocale, preferences } from '../state/preferences.ts';
import { observeServerTime } from '../state/server-time.ts';
import { session } from '../state/session.ts';
import { clearQueryCache } from './query-client.ts';

export const FILE_TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;
const GATEWAY_ERROR_STATUSES = [502, 504];
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const http = createAxios({ timeout: 15 * SECOND_MS });
const sendTimes = new WeakMap<object, number>();

export function clearSession(): void {
  session.token = null;
  session.user = null;
  clearQueryCache();
}

http.interceptors.request.use((config) => {
  config.baseURL = getDevice().serverUrl;
  config.headers.set({ 'Accept-Language': getLocale(), 'X-Device-Id': preferences.deviceId });
  if (session.token) config.headers.set('Authorization', `Bearer ${session.token}`, false);
  sendTimes.set(config, Date.now());
  return config;
});

http.interceptors.response.use(
  (response) => {
    const serverTime: unknown = response.headers['x-server-time'];
    if (typeof serverTime === 'string')
      observeServerTime(serverTime, sendTimes.get(response.config) ?? Date.now());
    recordRequestOutcome('answered');
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const { response, config } = error;
    if (response && !GATEWAY_ERROR_STATUSES.includes(response.status))
      recordRequestOutcome('answered');
    else
      recordRequestOutcome(TIMEOUT_ERROR_CODES.includes(error.code ?? '') ? 'timed_out' : 'failed');
    const isCurrentToken = config?.headers.get('Authorization') === `Bearer ${session.token}`;
    if (isCurrentToken && response?.data?.error?.code === 'unauthenticated') clearSession();
    throw error;
  },
);

export const callApi: ApiClient = createApiClient(http);

export function toRefusal(error: unknown): Refusal | null {
  if (!error) return null;
  return error instanceof RefusalError ? error.refusal : { code: 'internal_error' };
}

/** True if the request may succeed unchanged later, or may already have succeeded. */
export function isTransientRefusal(refusal: Refusal | null): boolean {
  const code = refusal?.code;
  return (
    code === 'network_error' ||
    code === 'internal_error' ||
    code === 'service_unavailable' ||
    code === 'rate_limited'
  );
}

export function isTransientFailure(error: unknown): boolean {
  return isTransientRefusal(toRefusal(error));
}

/** Refuses and discards a picked file that the server would refuse, without uploading it. */
export function assertFileSize(file: LocalFile, maxBytes: number): void {
  if (file.byteCount <= maxBytes) return;
  void getDevice().files.discardFile(file);
  throw new RefusalError('file_too_large', { megabytes: maxBytes / 1024 / 1024 });
}

export async function downloadFile<Key extends EndpointKey>(
  key: Key,
  fileName: string,
  request?: ApiRequest<Key>,
): Promise<void> {
  const content: unknown = await callApi(key, request, {
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  if (!(content instanceof ArrayBuffer))
    throw new Error(`${key} did not reply with an ArrayBuffer`);
  await getDevice().files.saveFile(fileName, content);
}

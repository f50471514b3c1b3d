import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { BodyInput, EndpointKey, Endpoints, QueryInput, Reply } from './api/endpoints.ts';
import { isRefusal, RefusalError } from './rules/refusal.ts';

export interface ApiRequest<Key extends EndpointKey> {
  /** The value of `:id` in the endpoint's path. */
  id?: string;
  query?: QueryInput<Key>;
  body?: Endpoints[Key] extends { maxUploadBytes: number } ? FormData : BodyInput<Key>;
  idempotencyKey?: string;
}

/** Rejects with a `RefusalError`, whose code is `network_error` if no API reply arrived. */
export type ApiClient = <Key extends EndpointKey>(
  key: Key,
  request?: ApiRequest<Key>,
  config?: AxiosRequestConfig,
) => Promise<Reply<Key>>;

function toRefusalError(error: unknown): unknown {
  if (!isAxiosError<unknown>(error)) return error;
  let data = error.response?.data;
  // A file download asks for bytes, so its JSON refusal arrives undecoded.
  const isJson = String(error.response?.headers['content-type']).includes('json');
  if (isJson && (data instanceof ArrayBuffer || data instanceof Uint8Array)) {
    data = JSON.parse(new TextDecoder().decode(data));
  }
  const refusal = typeof data === 'object' && data !== null && 'error' in data ? data.error : null;
  if (!isRefusal(refusal)) return new RefusalError('network_error');
  return new RefusalError(refusal.code, { ...refusal, httpStatus: error.response?.status });
}

export function createApiClient(http: AxiosInstance): ApiClient {
  return async <Key extends EndpointKey>(
    key: Key,
    request: ApiRequest<Key> = {},
    config: AxiosRequestConfig = {},
  ) => {
    const [method, path = ''] = key.split(' ');
    try {
      const response = await http.request<Reply<Key>>({
        method,
        url: path.replace(':id', encodeURIComponent(request.id ?? '')),
        params: request.query,
        data: request.body,
        headers: { 'Idempotency-Key': request.idempotencyKey },
        ...config,
      });
      return response.data;
    } catch (error) {
      throw toRefusalError(error);
    }
  };
}

import { createApiClient, type ApiClient } from '@vanity/core/api-client';
import { create as createAxios } from 'axios';

/** Creates an API client for scripts, signed in when `token` is given. */
export function createHttpClient(serverUrl: string, token?: string): ApiClient {
  return createApiClient(
    createAxios({
      baseURL: serverUrl,
      proxy: false,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    }),
  );
}

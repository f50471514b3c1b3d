import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { ENDPOINTS } from '@vanity/core/api/endpoints';
import { afterAll, describe, expect, test } from 'vitest';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  createWebAppFixture,
  FONT_PATH,
  IMAGE_PATH,
  SCRIPT_PATH,
  WEB_APP_FILES,
} from '../support/web-app-fixture.ts';

const webApp = await createWebAppFixture();
afterAll(webApp.remove);
const marketplace = setUpMarketplace({ settings: { webAppDirectory: webApp.directory } });

const fetchPath = (url, headers = {}) => marketplace.http.inject({ url, headers });

describe('the browser app', () => {
  test.each(['/', '/settings', '/listings/unknown'])('%s gets the page, uncached', async (path) => {
    const { body, headers } = await fetchPath(path);

    expect(body).toContain('App page');
    expect(headers['cache-control']).toBe('no-cache');
  });

  test.each([
    [SCRIPT_PATH, 'gzip, deflate, br', brotliDecompressSync],
    [SCRIPT_PATH, 'gzip, br;q=0', gunzipSync],
    [FONT_PATH, 'br', brotliDecompressSync],
  ])('%s is compressed for "%s", also from the cache', async (path, encodings, decompress) => {
    for (let requestCount = 0; requestCount < 2; requestCount++) {
      const { rawPayload } = await fetchPath(path, { 'accept-encoding': encodings });

      expect(String(decompress(rawPayload))).toBe(WEB_APP_FILES[path]);
    }
  });

  test.each([
    [SCRIPT_PATH, 'identity'],
    [IMAGE_PATH, 'br'],
  ])('%s is not compressed for "%s"', async (path, encodings) => {
    expect((await fetchPath(path, { 'accept-encoding': encodings })).body).toBe(
      WEB_APP_FILES[path],
    );
  });

  test.each([SCRIPT_PATH, FONT_PATH, IMAGE_PATH])('%s is cached for a year', async (path) => {
    const { headers } = await fetchPath(path);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  test.each(['/favicon.ico', '/service-worker.js'])(
    '%s is revalidated by its ETag',
    async (path) => {
      const { headers } = await fetchPath(path);

      expect(headers['cache-control']).toBe('public, max-age=0');
      expect((await fetchPath(path, { 'if-none-match': headers.etag })).statusCode).toBe(304);
    },
  );

  test.each([
    SCRIPT_PATH.replace('main', 'missing'),
    '/v1/missing',
    '/.well-known/apple-app-site-association',
  ])('%s is not found', async (path) => {
    expect((await fetchPath(path)).statusCode).toBe(404);
  });

  test.each([
    '/..%2Fprivate.txt',
    '/assets/..%2F..%2Fprivate.txt',
    '/%252e%252e%2Fprivate.txt',
    '/file%00.js',
    '/%E0%A4%A.js',
    '/%25.js',
    '/favicon.ico/file.js',
    `/${'a'.repeat(300)}.js`,
  ])('malformed path %# is refused', async (path) => {
    expect((await fetchPath(path)).statusCode).toBeOneOf([400, 404]);
  });
});

describe('security headers', () => {
  test('scripts and embedding frames must have the same origin', async () => {
    const { headers } = await fetchPath('/');

    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining(["script-src 'self'", "frame-ancestors 'self'"]),
    );
  });

  test('the page may fetch picked photos, open the socket and report errors', async () => {
    const { url } = marketplace;
    const { headers } = await fetchPath('/');

    expect(headers['content-security-policy'].split(';')).toContain(
      `connect-src 'self' ${url} blob: data: ${url.replace('http', 'ws')} https://api.raygun.com`,
    );
  });

  test('a plain HTTP address is not upgraded to HTTPS', async () => {
    const { headers } = await fetchPath('/');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers).not.toHaveProperty('strict-transport-security');
  });

  test('a refusal forbids content sniffing too', async () => {
    expect((await fetchPath('/v1/me')).headers['x-content-type-options']).toBe('nosniff');
  });
});

describe('the API', () => {
  test('a long reply is compressed', async () => {
    const seller = await marketplace.createUser();
    for (let index = 0; index < 3; index++) await marketplace.publishListing(seller);

    const { rawPayload } = await fetchPath('/v1/listings', { 'accept-encoding': 'gzip' });

    expect(JSON.parse(String(gunzipSync(rawPayload))).items).toHaveLength(3);
  });

  test('a body over 1 MB is refused', async () => {
    const response = await marketplace.http.inject({
      method: 'POST',
      url: '/v1/auth/sign-in',
      body: { email: 'a'.repeat(1024 * 1024) },
    });

    expect(response.json().error.code).toBe('request_too_large');
  });

  test('the OpenAPI document lists exactly the endpoint table', async () => {
    const { paths } = (await fetchPath('/v1/docs/json')).json();

    const documentedKeys = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
      ),
    );
    expect(new Set(documentedKeys)).toEqual(new Set(Object.keys(ENDPOINTS)));
  });
});

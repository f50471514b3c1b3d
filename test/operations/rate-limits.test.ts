import { randomUUID } from 'node:crypto';
import { DEV_RATE_LIMITS, startDevServer } from '@vanity/dev/start-dev-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const ONE_PER_HOUR = { requestCount: 1, windowSeconds: 3600 };
const POOL_SETTINGS = { databasePoolSize: 3 };

const marketplace = setUpMarketplace({ settings: POOL_SETTINGS });
let direct;
let proxied;

beforeAll(async () => {
  const rateLimits = Object.fromEntries(
    Object.keys(DEV_RATE_LIMITS).map((name) => [name, ONE_PER_HOUR]),
  );
  const startServer = (trustedProxyCount) =>
    startDevServer({
      databaseUrl: marketplace.databaseUrl,
      settings: { ...POOL_SETTINGS, rateLimits, trustedProxyCount },
    });
  [direct, proxied] = await Promise.all([startServer(0), startServer(1)]);
});
afterAll(() => Promise.all([direct.stop(), proxied.stop()]));

let addressCount = 0;
const createAddress = () => `192.0.2.${++addressCount}`;

function sendRequest(server, key, { user = null, headers = {}, ...options }) {
  const [method, path] = key.split(' ');
  return server.http.inject({
    method,
    url: path.replace(':id', randomUUID()),
    headers: { ...headers, ...(user && { authorization: `Bearer ${user.token}` }) },
    remoteAddress: createAddress(),
    ...options,
  });
}

async function isLimited(server, key, options) {
  return (await sendRequest(server, key, options)).statusCode === 429;
}

test.each([
  'POST /v1/auth/sign-up',
  'POST /v1/auth/sign-in',
  'POST /v1/auth/request-code',
  'POST /v1/auth/verify-code',
  'POST /v1/auth/request-password-reset',
  'POST /v1/auth/reset-password',
])('%s is limited by IP address across servers', async (key) => {
  const remoteAddress = createAddress();

  expect(await isLimited(direct, key, { remoteAddress })).toBe(false);
  expect(await isLimited(proxied, key, { remoteAddress })).toBe(true);
});

test.each(['POST /v1/reports', 'POST /v1/photos', 'POST /v1/me/phone/request-code'])(
  '%s is limited by account across servers',
  async (key) => {
    const user = await marketplace.createUser();

    expect(await isLimited(direct, key, { user })).toBe(false);
    expect(await isLimited(proxied, key, { user })).toBe(true);
  },
);

test('codes are limited by recipient, in any spelling and from any address', async () => {
  const key = 'POST /v1/auth/request-code';

  expect(await isLimited(direct, key, { body: { phone: '0501234567' } })).toBe(false);
  expect(await isLimited(proxied, key, { body: { phone: '+971 50 123 4567' } })).toBe(true);
});

test('two accounts behind one IP address have separate message limits', async () => {
  const key = 'POST /v1/conversations/:id/messages';
  const [user, otherUser] = await Promise.all([marketplace.createUser(), marketplace.createUser()]);
  const remoteAddress = createAddress();
  await sendRequest(direct, key, { user, remoteAddress });

  expect(await isLimited(direct, key, { user, remoteAddress })).toBe(true);
  expect(await isLimited(direct, key, { user: otherUser, remoteAddress })).toBe(false);
});

test('a limited search says when to retry', async () => {
  const remoteAddress = createAddress();
  await sendRequest(direct, 'GET /v1/listings', { remoteAddress });

  const response = await sendRequest(direct, 'GET /v1/listings', { remoteAddress });

  expect(response.json().error).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: Number(response.headers['retry-after']),
  });
});

describe('the client’s address', () => {
  /** Sends two searches from one peer, and returns whether the second was limited. */
  async function isSameClient(server, firstForwardedFor, secondForwardedFor) {
    const remoteAddress = createAddress();
    const isSearchLimited = (forwardedFor) =>
      isLimited(server, 'GET /v1/listings', {
        remoteAddress,
        headers: { 'x-forwarded-for': forwardedFor },
      });
    await isSearchLimited(firstForwardedFor);
    return isSearchLimited(secondForwardedFor);
  }

  test('comes from X-Forwarded-For behind a proxy', async () => {
    expect(await isSameClient(proxied, '198.51.100.1', '198.51.100.2')).toBe(false);
  });

  test('ignores entries that precede the proxy’s own', async () => {
    expect(await isSameClient(proxied, '198.51.100.3', '203.0.113.1, 198.51.100.3')).toBe(true);
  });

  test('ignores X-Forwarded-For without a proxy', async () => {
    expect(await isSameClient(direct, '198.51.100.4', '198.51.100.5')).toBe(true);
  });

  test('is the /64 network for IPv6', async () => {
    expect(await isSameClient(proxied, '2001:db8:0:1::1', '2001:db8:0:1:ffff::2')).toBe(true);
    expect(await isSameClient(proxied, '2001:db8:0:2::1', '2001:db8:0:3::1')).toBe(false);
  });

  test('is the IPv4 address for an IPv4-mapped one', async () => {
    expect(await isSameClient(proxied, '::ffff:198.51.100.6', '::ffff:198.51.100.7')).toBe(false);
  });
});

import { createTemporaryDatabase } from '@vanity/dev/database';
import { createHttpClient } from '@vanity/dev/http-client';
import { startDevServer } from '@vanity/dev/start-dev-server';
import { connectDatabase } from '@vanity/server/db/connection';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { spawnEntry } from '../support/entry-process.ts';
import { openLiveSocket } from '../support/live-socket.ts';
import { buyListing, getRefusal, PASSWORD } from '../support/marketplace.ts';
import { REQUIRED_VARIABLES } from '../support/production-variables.ts';
import { startSmtpServer } from '../support/services/smtp.ts';
import { createWebAppFixture } from '../support/web-app-fixture.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');
const SELLER_IBAN = 'AE460090000000123456789';

let smtp;
let database;
let variables;
let first;
let second;

function spawnServer(overrides = {}) {
  return spawnEntry(['entry/server/main.ts'], { ...variables, ...overrides });
}

async function waitUntilListening(server) {
  const [, url] = await server.waitForOutput(/Server listening at (http:[^"]+)"/);
  return { ...server, url, call: createHttpClient(url) };
}

beforeAll(async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const webApp = await createWebAppFixture();
  smtp = await startSmtpServer();
  database = await connectDatabase(databaseUrl, 2);
  variables = {
    ...REQUIRED_VARIABLES,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    PORT: '0',
    METRICS_PORT: '0',
    DATABASE_POOL_SIZE: '4',
    WEB_APP_DIRECTORY: webApp.directory,
    IOS_BUNDLE_ID: 'test.numbers.ios',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_PACKAGE: 'test.numbers.android',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  };
  return async () => {
    await Promise.all([database.pool.end(), smtp.stop(), webApp.remove()]);
    await drop();
  };
});

// Both processes start at once, so they race to migrate the empty database.
beforeAll(async () => {
  const servers = [spawnServer(), spawnServer()];
  const stopServers = () => Promise.all(servers.map((server) => server.stop()));
  try {
    [first, second] = await Promise.all(servers.map(waitUntilListening));
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
});

/** Signs up and requests a code on the first server, then enters the code on the second. */
async function createVerifiedUser(role) {
  const email = `${role}@example.test`;
  const { token, user } = await first.call('POST /v1/auth/sign-up', {
    body: { email, password: PASSWORD, displayName: `Test ${role}` },
  });
  const callFirst = createHttpClient(first.url, token);
  const callSecond = createHttpClient(second.url, token);
  await callFirst('POST /v1/me/email/request-code', { body: { email } });
  const [code] = /\d{6}/.exec(smtp.mails.findLast(({ to }) => to === email).text);
  await callSecond('PUT /v1/me/email', { body: { email, code } });
  return { ...user, token, callFirst, callSecond };
}

test('a sale goes from sign-up to payout across two servers', async () => {
  const [seller, buyer, moderator] = await Promise.all(
    ['seller', 'buyer', 'moderator'].map(createVerifiedUser),
  );
  await database.pool.query(`UPDATE users SET role = 'moderator' WHERE id = $1`, [moderator.id]);
  const number = { type: 'plate', region: 'dubai', plateCode: 'T', value: '7777' };
  const listing = await seller.callFirst('POST /v1/listings', {
    body: { ...number, saleMode: 'fixed', price: '2000000', publish: true },
  });
  const watcher = await openLiveSocket(first.url);
  watcher.sendFrame({ type: 'watch', listingId: listing.id });

  const { id } = await buyListing({ call: buyer.callSecond }, listing);
  await buyer.callFirst('POST /v1/orders/:id/payments', { id, body: { method: 'bank_transfer' } });
  await seller.callSecond('POST /v1/orders/:id/reservation', { id, body: { accept: true } });
  const { bankInstructions } = await buyer.callFirst('GET /v1/orders/:id', { id });
  expect(bankInstructions).toMatchObject({ bankName: 'Test Bank', amountDue: '2040000.00' });
  await moderator.callSecond('POST /v1/moderation/orders/:id/bank-receipts', {
    id,
    body: { amount: bankInstructions.amountDue, reference: 'RECEIPT-1' },
  });
  await watcher.waitForFrame(({ status }) => status === 'sold');
  await seller.callFirst('POST /v1/orders/:id/confirm', { id });
  await buyer.callSecond('POST /v1/orders/:id/confirm', { id });
  await seller.callFirst('PUT /v1/me/iban', {
    body: { iban: SELLER_IBAN, accountName: 'Test seller' },
  });
  await database.pool.query(
    `UPDATE users SET payouts_paused_until = payouts_paused_until - interval '48 hours'`,
  );
  await moderator.callSecond('POST /v1/moderation/users/:id/payouts', {
    id: seller.id,
    body: { amount: '2000000', reference: 'PAYOUT-1' },
  });

  expect(await seller.callFirst('GET /v1/me/balance')).toMatchObject({
    held: '0.00',
    payable: '0.00',
    paid: '2000000.00',
  });
});

test('the log has each request’s id, and no secret or e-mail address', async () => {
  const { token, email } = await createVerifiedUser('logged');
  const { headers } = await fetch(`${first.url}/v1/config?signature=secret-signature`);

  await first.waitForOutput(new RegExp(`"reqId":"${headers.get('x-request-id')}"`));
  for (const secret of [token, email, PASSWORD, variables.TOKEN_SECRET, 'secret-signature'])
    expect(first.getOutput()).not.toContain(secret);
});

test('sign-in attempts on both servers count against one limit', async () => {
  const body = { email: 'guessed@example.test', password: 'wrong-password' };
  const signIn = (server) => getRefusal(server.call('POST /v1/auth/sign-in', { body }));
  for (let round = 0; round < 10; round++) await Promise.all([signIn(first), signIn(second)]);

  expect(await signIn(first)).toMatchObject({ code: 'rate_limited' });
});

test('there is no demo account', async () => {
  const body = { email: 'moderator@example.com', password: 'demo-password' };

  expect(await getRefusal(first.call('POST /v1/auth/sign-in', { body }))).toMatchObject({
    code: 'invalid_credentials',
  });
});

test.each([
  ['GET', '/dev/codes'],
  ['POST', '/dev/clock'],
  ['GET', '/metrics'],
])('%s %s does not exist', async (method, path) => {
  expect((await fetch(first.url + path, { method })).status).toBe(404);
});

test('the metrics port counts requests by route', async () => {
  const [, metricsUrl] = await first.waitForOutput(/Metrics listening at (http:[^"]+)"/);
  await fetch(`${first.url}/v1/users/unknown`);

  await expect
    .poll(async () => (await fetch(`${metricsUrl}/metrics`)).text())
    .toContain('_seconds_count{method="GET",route="/v1/users/:id",status="404"} 1\n');
});

test('an https address turns on HSTS', async () => {
  const { headers } = await fetch(first.url);

  expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
});

test('iOS is told to open listings and profiles in the app', async () => {
  const response = await fetch(`${first.url}/.well-known/apple-app-site-association`);

  expect((await response.json()).applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.test.numbers.ios'],
      components: [{ '/': '/listings/*' }, { '/': '/users/*' }],
    },
  ]);
});

test('Android is told the app’s package and certificate', async () => {
  const response = await fetch(`${first.url}/.well-known/assetlinks.json`);

  expect(await response.json()).toMatchObject([
    { target: { package_name: 'test.numbers.android', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('a weak setting stops the process with its name', async () => {
  expect(await spawnServer({ TOKEN_SECRET: 'secret' }).exited).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^TOKEN_SECRET is invalid/),
  });
});

test('a database of the dev entry is refused', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await (await startDevServer({ databaseUrl })).stop();
  const server = spawnServer({ DATABASE_URL: databaseUrl });
  onTestFinished(server.stop);

  expect(await server.exited).toEqual({
    exitCode: 1,
    output: expect.stringContaining('DATABASE_URL names a database with demo accounts'),
  });
});

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { createHttpClient } from '@vanity/dev/http-client';
import { startDevServer } from '@vanity/dev/start-dev-server';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { getRefusal } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

/** Relays connections to the test database, so that a test can cut them. */
async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isAvailable = true;
  const proxy = createServer((socket) => {
    if (!isAvailable) return void socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const credentials = new URLSearchParams({ user, password: password ?? '' }).toString();
  return {
    databaseUrl: `postgres://127.0.0.1:${proxy.address().port}/${database}?${credentials}`,
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
    stop: () => proxy.close(),
  };
}

const marketplace = setUpMarketplace();
let proxy;
let server;
let call;

beforeAll(async () => {
  proxy = await startDatabaseProxy(marketplace.databaseUrl);
  server = await startDevServer({
    databaseUrl: marketplace.databaseUrl,
    settings: { databaseUrl: proxy.databaseUrl, logLevel: 'silent' },
  });
  call = createHttpClient(server.url, (await marketplace.createUser()).token);
});
afterAll(async () => {
  await server.stop();
  proxy.stop();
});
afterEach(() => proxy.endOutage());

test.each(['GET /v1/health', 'GET /v1/listings', 'GET /v1/me', 'POST /v1/auth/sign-in'])(
  '%s gives 503 without a database',
  async (key) => {
    proxy.startOutage();

    expect(await getRefusal(call(key))).toMatchObject({
      code: 'service_unavailable',
      httpStatus: 503,
    });
  },
);

test('a transaction whose connection is terminated gives 503', async () => {
  await marketplace.context.pool.query(`
    CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NEW; END';
    CREATE TRIGGER terminate_connection BEFORE INSERT ON listings
      FOR EACH ROW WHEN (NEW.value = '999') EXECUTE FUNCTION terminate_connection()`);

  const refusal = await getRefusal(marketplace.publishListing({ call }, { value: '999' }));

  expect(refusal.httpStatus).toBe(503);
});

test('writes succeed again after more failures than the pool has connections', async () => {
  proxy.startOutage();
  await Promise.all(Array.from({ length: 30 }, () => getRefusal(call('GET /v1/me'))));

  proxy.endOutage();

  await expect.poll(() => marketplace.publishListing({ call })).toMatchObject({ status: 'active' });
});

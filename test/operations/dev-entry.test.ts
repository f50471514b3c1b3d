import { createTemporaryDatabase } from '@vanity/dev/database';
import { createHttpClient } from '@vanity/dev/http-client';
import { startDevServer } from '@vanity/dev/start-dev-server';
import { connectDatabase } from '@vanity/server/db/connection';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { spawnEntry } from '../support/entry-process.ts';

function spawnDevEntry(databaseUrl) {
  const variables = { DATABASE_URL: databaseUrl, PORT: '0', DEMO_LISTINGS: '0' };
  return spawnEntry(['dev/main.ts', 'server'], variables);
}

describe('on a missing database, with DEMO_LISTINGS=0', () => {
  let database;
  let entry;
  let url;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await database.drop();
    entry = spawnDevEntry(database.databaseUrl);
    [, url] = await entry.waitForOutput(/running at (http:\/\/127\.0\.0\.1:\d+)\n/);
  });
  afterAll(async () => {
    await entry.stop();
    await database.drop();
  });

  const signIn = (name) =>
    createHttpClient(url)('POST /v1/auth/sign-in', {
      body: { email: `${name}@example.com`, password: 'demo-password' },
    });

  test.each([
    ['buyer', 'user'],
    ['seller', 'user'],
    ['moderator', 'moderator'],
  ])('the demo %s signs in with the role %s', async (name, role) => {
    expect((await signIn(name)).user.role).toBe(role);
  });

  test('there are no listings', async () => {
    expect((await createHttpClient(url)('GET /v1/listings')).items).toEqual([]);
  });

  test('a second server on the database accepts its tokens', async () => {
    const { token, user } = await signIn('buyer');
    const secondServer = await startDevServer({ databaseUrl: database.databaseUrl });
    onTestFinished(secondServer.stop);

    expect((await createHttpClient(secondServer.url, token)('GET /v1/me')).id).toBe(user.id);
  });

  test('/dev/codes finds a code by another spelling of the phone number', async () => {
    await createHttpClient(url)('POST /v1/auth/request-code', { body: { phone: '050 123 4567' } });

    const response = await fetch(`${url}/dev/codes?to=+971501234567`);

    expect(await response.json()).toEqual({ code: expect.stringMatching(/^\d{6}$/) });
  });

  test('/dev/clock moves the clock forward', async () => {
    const startMs = Date.now();

    const response = await fetch(`${url}/dev/clock`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ advanceSeconds: 3600 }),
    });

    expect(Date.parse((await response.json()).now)).toBeGreaterThanOrEqual(startMs + 3_600_000);
  });
});

test('a database with accounts that the dev entry did not create is refused', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const { pool } = await connectDatabase(databaseUrl, 1);
  await pool.query(`CREATE TABLE users AS SELECT 'owner@example.test' AS email`);
  await pool.end();
  const entry = spawnDevEntry(databaseUrl);
  onTestFinished(entry.stop);

  expect(await entry.exited).toEqual({
    exitCode: 1,
    output: expect.stringContaining('accounts that the dev server did not create'),
  });
});

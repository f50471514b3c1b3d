import { once } from 'node:events';
import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '@vanity/dev/database';
import { createHttpClient } from '@vanity/dev/http-client';
import { PROJECT_DIRECTORY } from '@vanity/dev/start-dev-server';
import { connectDatabase } from '@vanity/server/db/connection';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { spawnProgram } from '../support/entry-process.ts';
import { openLiveSocket } from '../support/live-socket.ts';
import { PASSWORD } from '../support/marketplace.ts';
import { REQUIRED_VARIABLES } from '../support/production-variables.ts';
import { createWebAppFixture } from '../support/web-app-fixture.ts';

let pool;
let workingDirectory;

// `npm start` runs in its own directory, so that it reads this `.env` and not the developer's.
beforeAll(async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const webApp = await createWebAppFixture();
  ({ pool } = await connectDatabase(databaseUrl, 2));
  workingDirectory = await mkdtemp(path.join(tmpdir(), 'vanity-deployment-'));
  for (const name of ['package.json', 'entry'])
    await symlink(path.join(PROJECT_DIRECTORY, name), path.join(workingDirectory, name));
  const lines = Object.entries({
    ...REQUIRED_VARIABLES,
    DATABASE_URL: databaseUrl,
    WEB_APP_DIRECTORY: webApp.directory,
    PORT: '0',
  }).map(([name, value]) => `${name}="${value}"\n`);
  await writeFile(path.join(workingDirectory, '.env'), lines);
  return async () => {
    await Promise.all([pool.end(), webApp.remove(), rm(workingDirectory, { recursive: true })]);
    await drop();
  };
});

async function runNpmStart() {
  const server = spawnProgram('npm', ['start', '--no-update-notifier'], { workingDirectory });
  onTestFinished(server.stop);
  const [, url] = await server.waitForOutput(/Server listening at (http:[^"]+)"/);
  return { ...server, url };
}

async function countBlockedPayoutQueries() {
  const { rowCount } = await pool.query(`
    SELECT FROM pg_locks WHERE relation = 'payouts'::regclass AND NOT granted
      AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`);
  return rowCount;
}

test('SIGTERM to `npm start` completes a request in flight, then exits with code 0', async () => {
  const server = await runNpmStart();
  const { token } = await createHttpClient(server.url)('POST /v1/auth/sign-up', {
    body: { email: 'seller@example.test', password: PASSWORD, displayName: 'Test seller' },
  });
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN; LOCK TABLE payouts');
  const request = createHttpClient(server.url, token)('GET /v1/me/payouts');
  await expect.poll(countBlockedPayoutQueries).toBe(1);

  const exited = server.stop();
  await server.waitForOutput(/Draining/);
  await lockHolder.query('COMMIT');

  expect(await request).toEqual({ items: [], nextCursor: null });
  expect((await exited).exitCode).toBe(0);
});

test('clients that send nothing do not make the shutdown time out', async () => {
  const server = await runNpmStart();
  const { hostname, port } = new URL(server.url);
  await once(connect(Number(port), hostname), 'connect');
  const { socket } = await openLiveSocket(server.url);
  socket.pause();

  expect((await server.stop()).exitCode).toBe(0);
});

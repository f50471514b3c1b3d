import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabaseIfMissing } from '@vanity/dev/database';
import { connectDatabase } from '@vanity/server/db/connection';
import { describeConnectionError } from '@vanity/server/db/connection-errors';
import { describe, expect, onTestFinished, test } from 'vitest';

const PASSWORD = 'secret-password';

function encodeErrorResponse(code) {
  const fields = Buffer.from(`SFATAL\0C${code}\0MRefused with ${code}\0\0`);
  const header = Buffer.from('E\0\0\0\0');
  header.writeInt32BE(fields.length + 4, 1);
  return Buffer.concat([header, fields]);
}

/** Refuses each connection with the next SQLSTATE. Real refusals would need a superuser to set up. */
async function startRefusingServer(...codes) {
  const server = createServer((socket) => {
    socket.on('error', () => {});
    socket.once('data', () => socket.end(encodeErrorResponse(codes.shift())));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return `postgres://trader:${PASSWORD}@127.0.0.1:${server.address().port}/numbers`;
}

describe.each([
  ['the dev entry', createDatabaseIfMissing],
  ['the server', (databaseUrl) => connectDatabase(databaseUrl, 1)],
])('%s', (_name, connect) => {
  test('says how to start PostgreSQL if there is no server', async () => {
    const emptyDirectory = await mkdtemp(path.join(tmpdir(), 'vanity-socket-'));
    onTestFinished(() => rm(emptyDirectory, { recursive: true }));

    await expect(connect(`postgres:///numbers?host=${emptyDirectory}`)).rejects.toThrow(
      'sudo service postgresql start',
    );
  });

  test('says how to create a missing role', async () => {
    await expect(connect(await startRefusingServer('28000'))).rejects.toThrow(
      'createuser --createdb trader',
    );
  });

  test('says where the password goes, without printing the wrong one', async () => {
    const connection = connect(await startRefusingServer('28P01'));

    await expect(connection).rejects.toThrow('DATABASE_URL=postgres://trader:PASSWORD@');
    await expect(connection).rejects.not.toThrow(PASSWORD);
  });

  test('does not suggest starting a server that replied', async () => {
    await expect(connect(await startRefusingServer('53300'))).rejects.toThrow(
      /Refused with 53300\.\nCheck DATABASE_URL/,
    );
  });

  test('gives the expected form of a malformed address', async () => {
    await expect(connect('postgres://trader:pass#word@127.0.0.1:port/numbers')).rejects.toThrow(
      'DATABASE_URL is not a valid address',
    );
  });
});

test('the dev entry says how to grant the right to create databases', async () => {
  await expect(
    createDatabaseIfMissing(await startRefusingServer('3D000', '42501')),
  ).rejects.toThrow('ALTER ROLE "trader" CREATEDB');
});

test('the server says how to create a missing database', async () => {
  await expect(connectDatabase(await startRefusingServer('3D000'), 1)).rejects.toThrow(
    'createdb numbers',
  );
});

test('a failed peer authentication is answered with a TCP address', () => {
  const error = new Error('Peer authentication failed for user "trader"');
  error.code = '28000';

  expect(describeConnectionError('postgres:///numbers?user=trader', error)).toContain(
    'DATABASE_URL=postgres://trader:PASSWORD@HOST',
  );
});

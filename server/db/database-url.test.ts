import { userInfo } from 'node:os';
import { parse } from 'pg-connection-string';
import { afterEach, expect, test, vi } from 'vitest';
import { completeDatabaseUrl } from './database-url.ts';

afterEach(() => vi.unstubAllEnvs());

test('an address with a host and a user is unchanged', () => {
  const databaseUrl = 'postgres://trader:secret@127.0.0.1:5433/numbers';

  expect(completeDatabaseUrl(databaseUrl)).toBe(databaseUrl);
});

test('a missing user is the operating system’s user', () => {
  vi.stubEnv('PGUSER', undefined);

  expect(parse(completeDatabaseUrl('postgres:///numbers?host=/sockets'))).toMatchObject({
    host: '/sockets',
    user: userInfo().username,
  });
});

test('PGHOST and PGUSER supply a missing host and user', () => {
  vi.stubEnv('PGHOST', '/sockets');
  vi.stubEnv('PGUSER', 'trader');

  expect(parse(completeDatabaseUrl('postgresql:///numbers'))).toMatchObject({
    host: '/sockets',
    user: 'trader',
    database: 'numbers',
  });
});

test('a malformed address is refused with the expected form', () => {
  expect(() => completeDatabaseUrl('postgres://trader:pass#word@127.0.0.1:port/numbers')).toThrow(
    'DATABASE_URL is not a valid address',
  );
});

import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parse, type ConnectionOptions } from 'pg-connection-string';
import { describeConnectionError } from './connection-errors.ts';
import { StartupError } from './connection.ts';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

function parseDatabaseUrl(databaseUrl: string): ConnectionOptions {
  try {
    return parse(databaseUrl);
  } catch (error) {
    throw new StartupError(describeConnectionError(databaseUrl, error));
  }
}

function findLocalHost(port: string): string {
  const hasSocket = (directory: string) => existsSync(`${directory}/.s.PGSQL.${port}`);
  return SOCKET_DIRECTORIES.find(hasSocket) ?? 'localhost';
}

/**
 * Adds the host and user that `psql` would use where `databaseUrl` names none.
 * pg's own defaults are TCP and `$USER`, so `postgres:///name` would fail although `psql` accepts it.
 */
export function completeDatabaseUrl(databaseUrl: string): string {
  const { PGHOST, PGPORT = '5432', PGUSER } = process.env;
  const { host, port, user } = parseDatabaseUrl(databaseUrl);
  const parameters = new URLSearchParams();
  if (!host) parameters.set('host', PGHOST ?? findLocalHost(port || PGPORT));
  if (!user) parameters.set('user', PGUSER ?? userInfo().username);
  if (parameters.size === 0) return databaseUrl;
  return `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}${parameters.toString()}`;
}

import pg from 'pg';

/** Connection exceptions, exhausted resources, shutdowns, timeouts and a demoted primary. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57|55P03|55000|25006)/;
const NETWORK_ERROR_CODE = /^(ECONN|ENET|EHOST|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
/** pg and pg-pool give these errors no code. */
const LOST_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : null;
}

function isNetworkError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    // A stopped server removes its Unix socket, so connecting fails with ENOENT.
    ('syscall' in error && error.syscall === 'connect') ||
    NETWORK_ERROR_CODE.test(getErrorCode(error) ?? '') ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}

/** Returns true if the same query may succeed later, as opposed to being faulty. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  return isNetworkError(error);
}

function suggestFix(error: unknown, role: string, database: string): string {
  const message = error instanceof Error ? error.message : '';
  const code = getErrorCode(error);
  if (code === '42501')
    return `Allow the role to create databases: sudo -u postgres psql -c 'ALTER ROLE "${role}" CREATEDB'`;
  if (code === '3D000') return `Create the database: createdb ${database}`;
  // Peer authentication admits only the role named after the system user, so another needs TCP.
  if (code === '28P01' || /password|peer authentication/i.test(message)) {
    return `Put the role's password in the address: export DATABASE_URL=postgres://${role}:PASSWORD@HOST:5432/${database}`;
  }
  if (code === '28000') return `Create the role: sudo -u postgres createuser --createdb ${role}`;
  if (!isNetworkError(error)) return 'Check DATABASE_URL and the PostgreSQL log.';
  return 'Start PostgreSQL (Homebrew: brew services start postgresql@17; Debian: sudo service postgresql start), or set DATABASE_URL to a running server.';
}

/** Names the address that was tried, without its password, and the command that fixes the error. */
export function describeConnectionError(databaseUrl: string, error: unknown): string {
  if (getErrorCode(error) === 'ERR_INVALID_URL' || !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    return 'DATABASE_URL is not a valid address. Use the form postgres://ROLE:PASSWORD@HOST:5432/DATABASE.';
  }
  const { host, port, user = '', database = '' } = new pg.Client({ connectionString: databaseUrl });
  const cause = (error instanceof Error && error.message) || getErrorCode(error);
  return `Cannot use PostgreSQL at ${host}:${port} (database "${database}", role "${user}"): ${cause}.\n${suggestFix(error, user, database)}`;
}

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { startDevServer } from '@vanity/dev/start-dev-server';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/**
 * Starts a second server that reaches the test database through a proxy. Before each reply, the
 * proxy passes `shouldDisconnect` all that the connection has sent, and drops both if it is true.
 */
export async function startServerBehindProxy({ databaseUrl }, shouldDisconnect) {
  const { host, port, user, password, database } = new pg.Client({ connectionString: databaseUrl });
  const proxy = createServer({ noDelay: true }, (downstream) => {
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect({ host, port, noDelay: true });
    const disconnect = () => [downstream, upstream].forEach((socket) => socket.destroy());
    let sentText = '';
    downstream.on('data', (data) => {
      sentText += data.toString('latin1');
      upstream.write(data);
    });
    upstream.on('data', (data) => {
      if (shouldDisconnect(sentText)) disconnect();
      else downstream.write(data);
    });
    for (const socket of [downstream, upstream])
      socket.on('error', disconnect).on('close', disconnect);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const credentials = new URLSearchParams({ user, ...(password && { password }) });
  const server = await startDevServer({
    databaseUrl: `postgres://127.0.0.1:${proxy.address().port}/${database}?${credentials}`,
    settings: { logLevel: 'silent', databasePoolSize: 4 },
  });
  onTestFinished(async () => {
    await server.stop();
    proxy.close();
  });
  return server;
}

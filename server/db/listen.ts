import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';

const RECONNECT_DELAY_MS = 250;
const HEALTH_CHECK_INTERVAL_MS = 10_000;

interface ChannelHandlers {
  onPayload(payload: string): void;
  /** PostgreSQL does not replay notifications, so the subscriber must reload its state. */
  onReconnect(): void;
}

/** Keeps a LISTEN connection open, reconnecting until the returned function is called. */
export async function listenToChannel(
  databaseUrl: string,
  channel: string,
  handlers: ChannelHandlers,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let client = await connect();

  async function connect(): Promise<pg.Client> {
    const newClient = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 5000,
      query_timeout: 5000,
    });
    newClient.on('error', () => void newClient.end());
    newClient.on('notification', ({ payload }) => handlers.onPayload(payload ?? ''));
    await newClient.connect();
    try {
      await newClient.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await newClient.end();
      throw error;
    }
    newClient.once('end', () => void reconnect());
    return newClient;
  }

  async function reconnect(): Promise<void> {
    if (isStopped) return;
    try {
      client = await connect();
    } catch {
      await delay(RECONNECT_DELAY_MS);
      return void reconnect();
    }
    if (isStopped) await client.end();
    else handlers.onReconnect();
  }

  // A connection that only listens never notices that the network dropped it.
  const healthCheck = setInterval(() => {
    const checkedClient = client;
    checkedClient.query('SELECT 1').catch(() => checkedClient.end());
  }, HEALTH_CHECK_INTERVAL_MS);

  return async () => {
    isStopped = true;
    clearInterval(healthCheck);
    await client.end();
  };
}

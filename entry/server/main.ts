import { SECOND_MS } from '@vanity/core/rules/time';
import { createServer, type Server } from '@vanity/server/create-server';
import { StartupError } from '@vanity/server/db/connection';
import { createMetricsServer } from '@vanity/server/http/metrics';
import { createPorts } from './create-ports.ts';
import { createSettings } from './create-settings.ts';
import { parseEnvironment } from './environment.ts';

/** Under the 30 seconds after which Kubernetes sends SIGKILL by default. */
const DRAIN_TIMEOUT_MS = 25 * SECOND_MS;

/** The dev entry's database holds a moderator whose password is public. */
async function assertNotDevDatabase({ context }: Server): Promise<void> {
  const { rowCount } = await context.pool.query(
    `SELECT 1 FROM pg_tables WHERE schemaname = 'dev' AND tablename = 'state'`,
  );
  if (rowCount)
    throw new StartupError('DATABASE_URL names a database with demo accounts. Use an empty one.');
}

async function listenAt(
  http: Server['http'],
  address: { host: string; port: number },
  variableNames: string,
): Promise<void> {
  await http.ready();
  try {
    await http.listen(address);
  } catch (error) {
    throw new StartupError(`Cannot listen at ${variableNames}. ${String(error)}`);
  }
}

async function drainAndExit({ http, context }: Server): Promise<void> {
  context.log.info('Draining requests and jobs');
  setTimeout(() => {
    context.log.error(`Draining did not finish within ${DRAIN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, DRAIN_TIMEOUT_MS);
  await http.close();
  process.exit(0);
}

async function startServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const ports = createPorts(environment, (error) => server.context.reportError(error));
  const server: Server = await createServer(createSettings(environment), ports);
  const { http, context } = server;
  await assertNotDevDatabase(server);

  process.on('uncaughtException', (error) => {
    context.reportError(error);
    void Promise.resolve(ports.errorReporter?.flushReports()).then(() => process.exit(1));
  });
  // npm forwards a signal that its process group also receives, so each can arrive twice.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  if (environment.METRICS_PORT !== undefined) {
    const metricsServer = createMetricsServer(http, context);
    const address = { host: environment.METRICS_HOST, port: environment.METRICS_PORT };
    await listenAt(metricsServer, address, 'METRICS_HOST and METRICS_PORT');
    context.log.info(`Metrics listening at ${metricsServer.listeningOrigin}`);
  }
  await listenAt(http, { host: environment.HOST, port: environment.PORT }, 'HOST and PORT');
  await stopSignal;
  await drainAndExit(server);
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

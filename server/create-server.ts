import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import type { Context } from './context.ts';
import { connectDatabase } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createHttpServer } from './http/create-http-server.ts';
import { LOG_SERIALIZERS } from './http/log-serializers.ts';
import { createJobRunner } from './job-runner.ts';
import { registerLiveChannel } from './live/live-channel.ts';
import { loadJobs, loadRoutes } from './load-features.ts';
import type { Ports } from './ports.ts';
import type { ServerSettings } from './settings.ts';

export interface Server {
  /** `listen` starts the jobs too. `close` drains requests and jobs, then closes the database. */
  http: FastifyInstance;
  context: Context;
  runDueJobs: () => Promise<void>;
  /** Stops the jobs permanently, while requests are still served. */
  stopJobs: () => Promise<void>;
}

export async function createServer(settings: ServerSettings, ports: Ports): Promise<Server> {
  const { db, pool } = await connectDatabase(settings.databaseUrl, settings.databasePoolSize);
  try {
    await migrateDatabase(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  const log = pino({ level: settings.logLevel, serializers: LOG_SERIALIZERS });
  const context: Context = {
    db,
    pool,
    settings,
    ports,
    log,
    getNow: () => ports.clock.getNow(),
    reportError: (cause, userId = null, requestId) => {
      const error = cause instanceof Error ? cause : new Error(String(cause));
      log.error({ err: error, userId, reqId: requestId }, 'Unexpected error');
      ports.errorReporter?.reportError(error, userId);
    },
  };

  const http = await createHttpServer(context, await loadRoutes());
  const stopLiveChannel = await registerLiveChannel(http, context);
  const jobRunner = createJobRunner(context, [...(await loadJobs()).values()]);
  http.addHook('onListen', async () => jobRunner.start());
  http.addHook('onClose', async () => {
    await Promise.all([jobRunner.stop(), stopLiveChannel()]);
    await db.destroy();
  });
  return { http, context, runDueJobs: jobRunner.runDueJobs, stopJobs: jobRunner.stop };
}

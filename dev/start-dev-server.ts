import path from 'node:path';
import { NUMBER_TYPES } from '@vanity/core/rules/numbers';
import { createDirectoryPhotoStore } from '@vanity/entry-server/adapters/directory-photo-store';
import { createServer, type Server } from '@vanity/server/create-server';
import { connectDatabase } from '@vanity/server/db/connection';
import type { Ports } from '@vanity/server/ports';
import type { ServerSettings } from '@vanity/server/settings';
import { prepareDevDatabase } from './prepare-database.ts';
import { registerDevRoutes, type StandIns } from './routes.ts';
import { createDevClock } from './stand-ins/clock.ts';
import { createDevCodeSender } from './stand-ins/code-sender.ts';
import { createDevGateway } from './stand-ins/gateway.ts';
import { createDevPushSender } from './stand-ins/push-sender.ts';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
export const WEB_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'entry/web/dist');

const STAND_IN_POOL_SIZE = 3;
const GENEROUS_LIMIT = { requestCount: 1_000_000, windowSeconds: 60 };

export const DEV_RATE_LIMITS: ServerSettings['rateLimits'] = {
  signUp: GENEROUS_LIMIT,
  signIn: GENEROUS_LIMIT,
  signInPerAccount: GENEROUS_LIMIT,
  codeRequest: GENEROUS_LIMIT,
  codePerRecipient: GENEROUS_LIMIT,
  message: GENEROUS_LIMIT,
  report: GENEROUS_LIMIT,
  upload: GENEROUS_LIMIT,
  search: GENEROUS_LIMIT,
};

const DEV_SETTINGS = {
  databasePoolSize: 10,
  trustedProxyCount: 0,
  webAppDirectory: null,
  bankAccount: {
    bankName: 'Demo Bank',
    accountName: 'Vanity Numbers (demo)',
    iban: 'AE070331234567890123456',
  },
  cardLimit: null,
  tradedTypes: [...NUMBER_TYPES],
  requiresVerifiedContact: false,
  smsCountryCodes: ['971', '965', '966', '968', '973', '974'],
  rateLimits: DEV_RATE_LIMITS,
  termsUrl: null,
  privacyUrl: null,
  iosApp: null,
  androidApp: null,
  logLevel: 'warn',
} satisfies Partial<ServerSettings>;

export interface DevServerOptions {
  databaseUrl: string;
  host?: string;
  /** Zero, the default, selects a free port. */
  port?: number;
  settings?: Partial<ServerSettings>;
  /** Replaces or wraps stand-ins. */
  overridePorts?: (standIns: StandIns) => Partial<Ports>;
  /** Runs before the server listens, when routes can still be added. */
  extendServer?: (server: Server) => Promise<void>;
  /** Receives each sent code and push. */
  printLine?: (line: string) => void;
}

export interface DevServer extends Server, StandIns {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the real server with stand-ins for the clock and the outside services. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host = '127.0.0.1', port = 0, printLine = () => {} } = options;
  const database = await connectDatabase(databaseUrl, STAND_IN_POOL_SIZE);
  const tokenSecret = await prepareDevDatabase(database);
  const settings: ServerSettings = {
    ...DEV_SETTINGS,
    databaseUrl,
    tokenSecret,
    publicUrl: `http://${host}:${port}`,
    ...options.settings,
  };
  const standIns: StandIns = {
    clock: await createDevClock(database.pool, databaseUrl),
    codeSender: createDevCodeSender(database.pool, printLine),
    gateway: createDevGateway(database.pool, () => settings.publicUrl),
  };
  const server = await createServer(settings, {
    clock: standIns.clock,
    emailSender: standIns.codeSender,
    smsSender: standIns.codeSender,
    paymentGateway: standIns.gateway,
    pushSender: createDevPushSender(printLine),
    photoStore: createDirectoryPhotoStore(path.join(PROJECT_DIRECTORY, '.data/dev-photos')),
    errorReporter: null,
    ...options.overridePorts?.(standIns),
  });
  await registerDevRoutes(server, standIns);
  await options.extendServer?.(server);
  // With port 0, the address is known only once the server listens.
  settings.publicUrl = await server.http.listen({ host, port });

  async function stop(): Promise<void> {
    await server.http.close();
    await standIns.clock.stop();
    await database.db.destroy();
  }
  return { ...server, ...standIns, url: settings.publicUrl, stop };
}

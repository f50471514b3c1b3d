import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { RefusalError } from '@vanity/core/rules/refusal';
import { StartupError } from '@vanity/server/db/connection';
import { getErrorCode } from '@vanity/server/db/connection-errors';
import { z } from 'zod';
import { createDatabaseIfMissing, getDatabaseUrl } from './database.ts';
import { DEMO_PASSWORD, DEMO_ROLES, getDemoEmail } from './demo/accounts.ts';
import { seedDemoData } from './demo/seed.ts';
import { PROJECT_DIRECTORY, startDevServer, WEB_APP_DIRECTORY } from './start-dev-server.ts';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DEMO_LISTINGS: z.coerce.number().int().min(0).default(300),
  LAN_ADDRESS: z.ipv4().optional(),
  TERMS_URL: z.url().nullable().default(null),
  PRIVACY_URL: z.url().nullable().default(null),
});

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address)
    throw new StartupError(
      'No local network address was found. Connect to a network, or set LAN_ADDRESS.',
    );
  return address;
}

async function runNpmScript(script: string, variables: Record<string, string>): Promise<void> {
  const child = spawn(`npm run --silent ${script}`, {
    cwd: PROJECT_DIRECTORY,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...variables },
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode) throw new StartupError(`"npm run ${script}" exited with code ${exitCode}.`);
}

async function runDevEntry(mode: string | undefined): Promise<void> {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) throw new StartupError(z.prettifyError(error));
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  let isReady = false;
  const server = await startDevServer({
    databaseUrl,
    host: mode === 'phone' ? (environment.LAN_ADDRESS ?? findLanAddress()) : undefined,
    port: environment.PORT,
    settings: {
      webAppDirectory: mode === 'web' ? WEB_APP_DIRECTORY : null,
      termsUrl: environment.TERMS_URL,
      privacyUrl: environment.PRIVACY_URL,
    },
    printLine: console.log,
    // Seeding uses the API, so the server listens first and reports healthy afterwards.
    extendServer: async ({ http }) => {
      http.addHook('onRequest', async ({ url }) => {
        if (!isReady && url === '/v1/health') throw new RefusalError('service_unavailable');
      });
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.stop().finally(() => process.exit()));

  await Promise.all([
    seedDemoData(server, environment.DEMO_LISTINGS),
    mode === 'web' ? runNpmScript('build', { EXPO_OFFLINE: '1' }) : Promise.resolve(),
  ]);
  isReady = true;
  console.log(`\nThe marketplace is running at ${server.url}`);
  console.log(
    `Demo accounts: ${DEMO_ROLES.map(getDemoEmail).join(', ')} (password: ${DEMO_PASSWORD})\n`,
  );

  if (mode === 'phone') {
    await runNpmScript('start --workspace entry/phone', { EXPO_PUBLIC_SERVER_URL: server.url });
    await server.stop();
  }
}

try {
  await runDevEntry(process.argv[2]);
} catch (error) {
  if (getErrorCode(error) === 'EADDRINUSE')
    console.error('The port is in use. Set PORT to a free one.');
  else console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

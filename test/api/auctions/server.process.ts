import { startDevServer } from '@vanity/dev/start-dev-server';

const { url } = await startDevServer({
  databaseUrl: process.argv[2],
  settings: { logLevel: 'silent', databasePoolSize: 5 },
});
process.on('disconnect', () => process.exit());
process.send(url);

import { startDevServer } from '@vanity/dev/start-dev-server';

let stalledMethod = null;
process.on('message', (method) => {
  stalledMethod = method;
  process.send('armed');
});
process.on('disconnect', () => process.exit());

/** A stalled call takes effect at the gateway, tells the parent process and never returns. */
function makeStallable(gateway, method) {
  return async (argument) => {
    const result = await gateway[method](argument);
    if (method !== stalledMethod) return result;
    process.send('stalled');
    return new Promise(() => {});
  };
}

const server = await startDevServer({
  databaseUrl: process.env.DATABASE_URL,
  overridePorts: ({ gateway }) => ({
    paymentGateway: {
      ...gateway,
      createSession: makeStallable(gateway, 'createSession'),
      closeSession: makeStallable(gateway, 'closeSession'),
      createRefund: makeStallable(gateway, 'createRefund'),
    },
  }),
});
process.send(server.url);

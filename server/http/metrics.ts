import { SECOND_MS } from '@vanity/core/rules/time';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context.ts';

/**
 * Instruments `http`, which must not be listening yet, and returns a server for `/metrics`.
 * It is a separate server so that no proxy rule is needed to keep it private.
 */
export function createMetricsServer(http: FastifyInstance, { pool }: Context): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function registerGauge(name: string, help: string, getValue: () => number): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: () => gauge.set(getValue()),
    });
  }
  registerGauge('live_sockets', 'Open WebSockets', () => http.websocketServer.clients.size);
  registerGauge('database_connections', 'Connections in the pool', () => pool.totalCount);
  registerGauge(
    'database_waiting_queries',
    'Queries without a connection',
    () => pool.waitingCount,
  );

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from receiving a request to sending its reply',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}

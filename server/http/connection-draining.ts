import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Zero would turn the timeout off. */
const DRAINING_KEEP_ALIVE_TIMEOUT_MS = 1;

/**
 * Node's `close` ends only the connections that are between two requests. This also ends those
 * that have sent nothing yet, and the busy ones once their reply is sent.
 */
export function registerConnectionDraining(http: FastifyInstance): void {
  const sockets = new Set<Socket>();
  http.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  http.addHook('preClose', async () => {
    http.server.keepAliveTimeout = DRAINING_KEEP_ALIVE_TIMEOUT_MS;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
}

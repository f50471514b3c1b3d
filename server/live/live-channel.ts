import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { listenToChannel } from '../db/listen.ts';
import { LIVE_CHANNEL, type LiveEvent } from '../db/live-events.ts';
import { sendFrame } from './frames.ts';
import { createListingBroadcaster } from './listing-broadcaster.ts';
import { handleConnection } from './socket-connection.ts';
import { createUserDispatcher } from './user-dispatcher.ts';

const MAX_FRAME_BYTES = 4096;
const HEARTBEAT_INTERVAL_MS = 30_000;
/** An offline phone never answers a close frame, and ws's default of 30 s would block a shutdown. */
const CLOSE_TIMEOUT_MS = 2000;
const SOCKET_OPTIONS = {
  maxPayload: MAX_FRAME_BYTES,
  perMessageDeflate: false,
  closeTimeout: CLOSE_TIMEOUT_MS,
};

/** Serves the WebSocket at `/v1/live`, and returns the function that stops its background work. */
export async function registerLiveChannel(
  http: FastifyInstance,
  context: Context,
): Promise<() => Promise<void>> {
  const broadcaster = createListingBroadcaster(context);
  const dispatcher = createUserDispatcher(context);
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  await http.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler: (_error, socket) => socket.terminate(),
  });
  http.get('/v1/live', { websocket: true, schema: { hide: true } }, (socket) => {
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    handleConnection(context, socket, broadcaster, dispatcher);
  });

  const stopListening = await listenToChannel(context.settings.databaseUrl, LIVE_CHANNEL, {
    onPayload(payload) {
      const events: LiveEvent[] = JSON.parse(payload);
      for (const event of events) if (event.type === 'listing') broadcaster.markStale(event.id);
      dispatcher.dispatchEvents(events.filter((event) => event.type !== 'listing'));
    },
    onReconnect() {
      broadcaster.markAllStale();
      for (const socket of http.websocketServer.clients) sendFrame(socket, { type: 'resync' });
    },
  });

  const heartbeat = setInterval(() => {
    for (const socket of http.websocketServer.clients) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
  }, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeat);
    return stopListening();
  };
}

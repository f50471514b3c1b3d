import type { ClientFrame, ServerFrame } from '@vanity/core/api/live';
import { SECOND_MS } from '@vanity/core/rules/time';
import ReconnectingWebSocket from 'partysocket/ws';
import { subscribeKey } from 'valtio/utils';
import { connection } from '../state/connection.ts';
import { getDevice } from '../state/current-device.ts';
import { session } from '../state/session.ts';

const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

const frameListeners = new Set<(frame: ServerFrame) => void>();
const watcherCounts = new Map<string, number>();
let socket: ReconnectingWebSocket | null = null;

function sendFrame(frame: ClientFrame): void {
  if (socket?.readyState === ReconnectingWebSocket.OPEN) socket.send(JSON.stringify(frame));
}

function emitFrame(frame: ServerFrame): void {
  for (const listener of frameListeners) listener(frame);
}

export function subscribeToFrames(listener: (frame: ServerFrame) => void): () => void {
  frameListeners.add(listener);
  return () => void frameListeners.delete(listener);
}

export function watchListing(listingId: string): () => void {
  watcherCounts.set(listingId, (watcherCounts.get(listingId) ?? 0) + 1);
  sendFrame({ type: 'watch', listingId });
  return () => {
    const remainingCount = (watcherCounts.get(listingId) ?? 1) - 1;
    if (remainingCount > 0) return void watcherCounts.set(listingId, remainingCount);
    watcherCounts.delete(listingId);
    sendFrame({ type: 'unwatch', listingId });
  };
}

/** Opens the channel and returns the function that closes it. */
export function openLiveChannel(): () => void {
  const url = `${getDevice().serverUrl.replace(/^http/, 'ws')}/v1/live`;
  // The random delay spreads out the reconnections that follow a server restart.
  const channel = new ReconnectingWebSocket(url, [], {
    minReconnectionDelay: SECOND_MS * (0.5 + Math.random()),
    connectionTimeout: 10 * SECOND_MS,
  });
  socket = channel;
  let isAwaitingPong = false;

  channel.addEventListener('open', () => {
    isAwaitingPong = false;
    if (session.token) sendFrame({ type: 'auth', token: session.token });
    for (const listingId of watcherCounts.keys()) sendFrame({ type: 'watch', listingId });
    if (connection.isChannelDown) emitFrame({ type: 'resync' });
    connection.isChannelDown = false;
  });
  channel.addEventListener('close', () => {
    if (socket === channel) connection.isChannelDown = true;
  });
  channel.addEventListener('message', ({ data }) => {
    isAwaitingPong = false;
    emitFrame(JSON.parse(String(data)));
  });

  // A mobile network can drop a connection without closing it.
  const heartbeat = setInterval(() => {
    if (channel.readyState !== ReconnectingWebSocket.OPEN) return;
    if (isAwaitingPong) return channel.reconnect();
    isAwaitingPong = true;
    sendFrame({ type: 'ping' });
  }, HEARTBEAT_INTERVAL_MS);
  const subscriptions = [
    // An empty token detaches the socket from the previous user.
    subscribeKey(session, 'token', (token) => sendFrame({ type: 'auth', token: token ?? '' })),
    subscribeKey(connection, 'isOnline', (isOnline) =>
      isOnline ? channel.reconnect() : channel.close(),
    ),
  ];

  return () => {
    clearInterval(heartbeat);
    for (const unsubscribe of subscriptions) unsubscribe();
    socket = null;
    channel.close();
  };
}

import type { ClientFrame, ServerFrame } from '@vanity/core/api/live';
import { SECOND_MS } from '@vanity/core/rules/time';
import { subscribeKey } from 'valtio/utils';
import { connection } from '../state/connection.ts';
import { getDevice } from '../state/current-device.ts';
import { subscribeToForeground } from '../state/foreground.ts';
import { session } from '../state/session.ts';

const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const MAX_RECONNECTION_DELAY_MS = 8 * SECOND_MS;

const frameListeners = new Set<(frame: ServerFrame) => void>();
const watcherCounts = new Map<string, number>();
let socket: WebSocket | null = null;

function sendFrame(frame: ClientFrame): void {
  if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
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
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  }

  function handleFailure() {
    closeSocket();
    connection.isChannelDown = true;
    if (!connection.isOnline) return;
    // The random factor spreads out the reconnections that follow a server restart.
    const delayMs = Math.min(SECOND_MS * 2 ** failureCount++, MAX_RECONNECTION_DELAY_MS);
    setTimer(openSocket, delayMs * (0.5 + Math.random()));
  }

  /** A mobile network can drop a connection without closing it. Any frame answers the ping. */
  function schedulePing() {
    setTimer(() => {
      sendFrame({ type: 'ping' });
      setTimer(handleFailure, HEARTBEAT_INTERVAL_MS);
    }, HEARTBEAT_INTERVAL_MS);
  }

  function handleOpen() {
    schedulePing();
    if (session.token) sendFrame({ type: 'auth', token: session.token });
    for (const listingId of watcherCounts.keys()) sendFrame({ type: 'watch', listingId });
    if (connection.isChannelDown) emitFrame({ type: 'resync' });
    connection.isChannelDown = false;
  }

  function openSocket() {
    closeSocket();
    setTimer(handleFailure, HEARTBEAT_INTERVAL_MS);
    socket = new WebSocket(`${getDevice().serverUrl.replace(/^http/, 'ws')}/v1/live`);
    socket.onopen = handleOpen;
    socket.onclose = handleFailure;
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      schedulePing();
      emitFrame(JSON.parse(String(data)));
    };
  }

  openSocket();
  const subscriptions = [
    // An empty token detaches the socket from the previous user.
    subscribeKey(session, 'token', (token) => sendFrame({ type: 'auth', token: token ?? '' })),
    subscribeKey(connection, 'isOnline', (isOnline) => (isOnline ? openSocket() : handleFailure())),
    // A suspended app can lose its connection, which the heartbeat detects only after its timeout.
    subscribeToForeground((isInForeground) => {
      if (isInForeground && connection.isOnline) openSocket();
    }),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    closeSocket();
  };
}

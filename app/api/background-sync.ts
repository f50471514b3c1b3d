import { focusManager } from '@tanstack/react-query';
import type { ServerFrame } from '@vanity/core/api/live';
import { SECOND_MS } from '@vanity/core/rules/time';
import { throttle } from 'es-toolkit/function';
import { AppState } from 'react-native';
import { subscribeKey } from 'valtio/utils';
import { connection } from '../state/connection.ts';
import { getDevice } from '../state/current-device.ts';
import { preferences } from '../state/preferences.ts';
import { session } from '../state/session.ts';
import { refreshCurrentUser, revokeSignedOutToken } from './auth.ts';
import { callApi } from './client.ts';
import { syncQueuedDrafts } from './drafts.ts';
import { openLiveChannel, subscribeToFrames } from './live-channel.ts';
import { cacheMessage } from './messages.ts';
import { registerPushToken } from './push.ts';
import { queryClient } from './query-client.ts';
import { prefetchWishlist } from './wishlist.ts';

const RETRY_INTERVAL_MS = 2 * SECOND_MS;
const PERSONAL_ENDPOINT = /^GET \/v1\/(me|notifications|orders|conversations)/;

/** Each task is repeated by the next call, so its failure needs no handling. */
function syncAccount(): void {
  void Promise.allSettled([
    revokeSignedOutToken(),
    refreshCurrentUser(),
    registerPushToken({ mayPrompt: false }),
    syncQueuedDrafts(),
    prefetchWishlist(),
  ]);
}

function syncEverything(): void {
  void queryClient.invalidateQueries();
  syncAccount();
}

const invalidatePersonalQueries = throttle(() => {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => PERSONAL_ENDPOINT.test(String(queryKey[0])),
  });
}, SECOND_MS);

function handleFrame(frame: ServerFrame): void {
  if (frame.type === 'resync') syncEverything();
  if (frame.type === 'message') cacheMessage(frame.message);
  // Events from before the socket was authenticated were not delivered to it.
  if (frame.type === 'notification' || frame.type === 'authenticated') invalidatePersonalQueries();
  if (frame.type === 'notification' && frame.notification.refId === session.user?.id) syncAccount();
}

/** The HTTP client sets `connection.isServerReachable` from the outcome. */
export function probeServer(): void {
  callApi('GET /v1/health').catch(() => {});
}

/** Keeps the session, the cache and the local drafts in step with the server until it is stopped. */
export function startBackgroundSync(): () => void {
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') syncAccount();
  });
  const retryTimer = setInterval(() => {
    if (!connection.isOnline) return;
    if (connection.isServerReachable) void syncQueuedDrafts();
    else probeServer();
  }, RETRY_INTERVAL_MS);
  const subscriptions = [
    subscribeToFrames(handleFrame),
    openLiveChannel(),
    getDevice().watchConnectivity((isOnline) => {
      if (isOnline && !connection.isOnline) probeServer();
      connection.isOnline = isOnline;
    }),
    subscribeKey(connection, 'isServerReachable', (isReachable) => isReachable && syncEverything()),
    subscribeKey(session, 'token', syncAccount),
    subscribeKey(preferences, 'locale', syncEverything),
  ];
  syncAccount();
  return () => {
    appStateSubscription.remove();
    clearInterval(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

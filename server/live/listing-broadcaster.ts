import { setImmediate as yieldToEventLoop, setTimeout as delay } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { sendSerializedFrame, serializeFrame } from './frames.ts';
import { loadListingFrame } from './listing-frame.ts';
import { throttleTask } from './throttle.ts';

const MIN_FRAME_INTERVAL_MS = 100;
const MIN_RELOAD_INTERVAL_MS = 4;
const RETRY_DELAY_MS = 1000;
const SOCKETS_PER_YIELD = 64;

interface WatchedListing {
  /** The last frame that each watcher was sent. */
  sentFrames: Map<WebSocket, Buffer | null>;
  latestFrame: Buffer | null;
  requestReload: () => void;
}

function sendLatestFrame({ sentFrames, latestFrame }: WatchedListing, socket: WebSocket): void {
  if (!latestFrame || sentFrames.get(socket) === latestFrame) return;
  sentFrames.set(socket, latestFrame);
  sendSerializedFrame(socket, latestFrame);
}

/** Reloading runs beside broadcasting, so the last of many watchers gets no stale frame. */
function createWatchedListing(context: Context, listingId: string): WatchedListing {
  const requestBroadcast = throttleTask(MIN_FRAME_INTERVAL_MS, async () => {
    let socketCount = 0;
    for (const socket of watched.sentFrames.keys()) {
      sendLatestFrame(watched, socket);
      if (++socketCount % SOCKETS_PER_YIELD === 0) await yieldToEventLoop();
    }
  });

  const requestReload = throttleTask(MIN_RELOAD_INTERVAL_MS, async () => {
    if (watched.sentFrames.size === 0) return;
    try {
      watched.latestFrame = serializeFrame(await loadListingFrame(context, listingId));
      requestBroadcast();
    } catch (error) {
      context.log.warn({ err: error, listingId }, 'Listing frame failed to load');
      await delay(RETRY_DELAY_MS);
      requestReload();
    }
  });

  const watched: WatchedListing = { sentFrames: new Map(), latestFrame: null, requestReload };
  return watched;
}

/** Sends a listing's first change immediately, then at most one frame per interval. */
export function createListingBroadcaster(context: Context) {
  const watchedListings = new Map<string, WatchedListing>();

  return {
    markStale(listingId: string) {
      watchedListings.get(listingId)?.requestReload();
    },
    markAllStale() {
      for (const watched of watchedListings.values()) watched.requestReload();
    },
    addWatcher(listingId: string, socket: WebSocket) {
      const isFirstWatcher = !watchedListings.has(listingId);
      const watched = watchedListings.get(listingId) ?? createWatchedListing(context, listingId);
      watchedListings.set(listingId, watched);
      watched.sentFrames.set(socket, null);
      if (isFirstWatcher) watched.requestReload();
      else sendLatestFrame(watched, socket);
    },
    removeWatcher(listingId: string, socket: WebSocket) {
      const watched = watchedListings.get(listingId);
      watched?.sentFrames.delete(socket);
      if (watched?.sentFrames.size === 0) watchedListings.delete(listingId);
    },
  };
}

export type ListingBroadcaster = ReturnType<typeof createListingBroadcaster>;

import { setImmediate as yieldToEventLoop, setTimeout as delay } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { sendSerializedFrame, serializeFrame } from './frames.ts';
import { loadListingFrame } from './listing-frame.ts';

const MIN_FRAME_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 1000;
const SOCKETS_PER_YIELD = 250;

interface WatchedListing {
  sockets: Set<WebSocket>;
  latestFrame: Buffer | null;
  isStale: boolean;
  isBroadcasting: boolean;
}

/** Sends a listing's first change immediately, then at most one frame per interval. */
export function createListingBroadcaster(context: Context) {
  const watchedListings = new Map<string, WatchedListing>();

  async function broadcastLatestState(listingId: string, watched: WatchedListing): Promise<void> {
    const frame = serializeFrame(await loadListingFrame(context, listingId));
    watched.latestFrame = frame;
    let sentCount = 0;
    for (const socket of watched.sockets) {
      sendSerializedFrame(socket, frame);
      if (++sentCount % SOCKETS_PER_YIELD === 0) await yieldToEventLoop();
    }
  }

  async function broadcastWhileStale(listingId: string, watched: WatchedListing): Promise<void> {
    watched.isBroadcasting = true;
    while (watched.isStale && watched.sockets.size > 0) {
      watched.isStale = false;
      try {
        await Promise.all([broadcastLatestState(listingId, watched), delay(MIN_FRAME_INTERVAL_MS)]);
      } catch (error) {
        context.log.warn({ err: error, listingId }, 'Listing frame failed to load');
        watched.isStale = true;
        await delay(RETRY_DELAY_MS);
      }
    }
    watched.isBroadcasting = false;
  }

  function markStale(listingId: string): void {
    const watched = watchedListings.get(listingId);
    if (!watched) return;
    watched.isStale = true;
    if (!watched.isBroadcasting) void broadcastWhileStale(listingId, watched);
  }

  return {
    markStale,
    markAllStale() {
      for (const listingId of watchedListings.keys()) markStale(listingId);
    },
    addWatcher(listingId: string, socket: WebSocket) {
      const watched = watchedListings.get(listingId);
      if (watched) {
        watched.sockets.add(socket);
        if (watched.latestFrame) sendSerializedFrame(socket, watched.latestFrame);
        return;
      }
      watchedListings.set(listingId, {
        sockets: new Set([socket]),
        latestFrame: null,
        isStale: false,
        isBroadcasting: false,
      });
      markStale(listingId);
    },
    removeWatcher(listingId: string, socket: WebSocket) {
      const watched = watchedListings.get(listingId);
      watched?.sockets.delete(socket);
      if (watched?.sockets.size === 0) watchedListings.delete(listingId);
    },
  };
}

export type ListingBroadcaster = ReturnType<typeof createListingBroadcaster>;

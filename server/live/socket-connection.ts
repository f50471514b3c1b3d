import { clientFrameSchema, type ClientFrame } from '@vanity/core/api/live';
import { MAX_WATCHED_LISTINGS } from '@vanity/core/rules/limits';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { authenticateToken } from '../db/sessions.ts';
import { sendFrame } from './frames.ts';
import type { ListingBroadcaster } from './listing-broadcaster.ts';
import type { UserDispatcher } from './user-dispatcher.ts';

const MAX_FRAMES_PER_WINDOW = 300;
const FRAME_WINDOW_MS = 10_000;
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_INTERNAL_ERROR = 1011;

function parseClientFrame(data: Buffer): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

export function handleConnection(
  context: Context,
  socket: WebSocket,
  broadcaster: ListingBroadcaster,
  dispatcher: UserDispatcher,
): void {
  const watchedListingIds = new Set<string>();
  let userId: string | null = null;
  let latestToken: string | null = null;
  let frameWindow = { startMs: performance.now(), frameCount: 0 };

  function detachUser(): void {
    if (userId) dispatcher.removeSocket(userId, socket);
    userId = null;
    latestToken = null;
  }

  async function authenticateSocket(token: string): Promise<void> {
    detachUser();
    latestToken = token;
    const user = await authenticateToken(context, token);
    // The socket closed, or sent another token, during the query.
    if (latestToken !== token) return;
    if (!user) return sendFrame(socket, { type: 'error', code: 'unauthenticated' });
    userId = user.id;
    dispatcher.addSocket(user.id, user.sessionId, socket);
    sendFrame(socket, { type: 'authenticated' });
  }

  function watchListing(listingId: string): void {
    if (watchedListingIds.size >= MAX_WATCHED_LISTINGS && !watchedListingIds.has(listingId)) {
      return sendFrame(socket, { type: 'error', code: 'too_many_watches' });
    }
    watchedListingIds.add(listingId);
    broadcaster.addWatcher(listingId, socket);
  }

  function handleFrame(frame: ClientFrame | null): void {
    switch (frame?.type) {
      case 'auth':
        return void authenticateSocket(frame.token).catch(() => socket.close(CLOSE_INTERNAL_ERROR));
      case 'watch':
        return watchListing(frame.listingId);
      case 'unwatch':
        watchedListingIds.delete(frame.listingId);
        return broadcaster.removeWatcher(frame.listingId, socket);
      case 'ping':
        return sendFrame(socket, { type: 'pong' });
      case undefined:
        return sendFrame(socket, { type: 'error', code: 'invalid_request' });
    }
  }

  socket.on('message', (data: Buffer) => {
    if (performance.now() - frameWindow.startMs > FRAME_WINDOW_MS)
      frameWindow = { startMs: performance.now(), frameCount: 0 };
    if (++frameWindow.frameCount > MAX_FRAMES_PER_WINDOW)
      socket.close(CLOSE_POLICY_VIOLATION, 'rate_limited');
    else handleFrame(parseClientFrame(data));
  });
  socket.on('close', () => {
    detachUser();
    for (const listingId of watchedListingIds) broadcaster.removeWatcher(listingId, socket);
  });
}

import type { ServerFrame } from '@vanity/core/api/live';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { getIds, isAnyOf } from '../db/expressions.ts';
import type { LiveEvent } from '../db/live-events.ts';
import { TRANSLATORS } from '../translators.ts';
import { selectMessages, toMessage } from '../views/messages.ts';
import { toNotification } from '../views/notifications.ts';
import { sendFrame } from './frames.ts';

type UserEvent = Extract<LiveEvent, { userId: string }>;

async function loadFrames(
  context: Context,
  events: UserEvent[],
): Promise<Map<string, ServerFrame>> {
  const { notification: notificationEvents, message: messageEvents } = Object.groupBy(
    events,
    (event) => event.type,
  );
  const frames = new Map<string, ServerFrame>();
  if (notificationEvents) {
    const rows = await context.db
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'notifications.userId')
      .selectAll('notifications')
      .select('locale')
      .where(isAnyOf('notifications.id', getIds(notificationEvents)))
      .execute();
    for (const row of rows)
      frames.set(row.id, {
        type: 'notification',
        notification: toNotification(row, TRANSLATORS[row.locale]),
      });
  }
  if (messageEvents) {
    const rows = await selectMessages(context)
      .where(isAnyOf('messages.id', getIds(messageEvents)))
      .execute();
    for (const row of rows)
      frames.set(row.id, { type: 'message', message: toMessage(context, row) });
  }
  return frames;
}

/** Delivers notifications and messages, in commit order, to the sockets of current sessions. */
export function createUserDispatcher(context: Context) {
  const sessionIdsByUser = new Map<string, Map<WebSocket, string>>();
  const queuedEvents: UserEvent[] = [];
  let isDelivering = false;

  const getConnections = (userId: string) => [...(sessionIdsByUser.get(userId) ?? [])];

  async function deliverEvents(events: UserEvent[]): Promise<void> {
    const sessionIds = events.flatMap(({ userId }) =>
      getConnections(userId).map(([, sessionId]) => sessionId),
    );
    const sessions = await context.db
      .selectFrom('sessions')
      .select('id')
      .where(isAnyOf('id', sessionIds))
      .where('expiresAt', '>', context.getNow())
      .execute();
    const endedSessionIds = new Set(sessionIds).difference(new Set(getIds(sessions)));
    const frames = await loadFrames(context, events);
    for (const { id, userId } of events) {
      const frame = frames.get(id);
      for (const [socket, sessionId] of getConnections(userId)) {
        if (frame && !endedSessionIds.has(sessionId)) sendFrame(socket, frame);
      }
    }
  }

  async function drainQueue(): Promise<void> {
    isDelivering = true;
    while (queuedEvents.length > 0) {
      const events = queuedEvents.splice(0);
      try {
        await deliverEvents(events);
      } catch (error) {
        context.log.warn({ err: error }, 'User frames failed to load');
        for (const userId of new Set(events.map((event) => event.userId))) {
          for (const [socket] of getConnections(userId)) sendFrame(socket, { type: 'resync' });
        }
      }
    }
    isDelivering = false;
  }

  return {
    dispatchEvents(events: UserEvent[]) {
      queuedEvents.push(...events.filter(({ userId }) => sessionIdsByUser.has(userId)));
      if (!isDelivering) void drainQueue();
    },
    addSocket(userId: string, sessionId: string, socket: WebSocket) {
      sessionIdsByUser.set(
        userId,
        (sessionIdsByUser.get(userId) ?? new Map<WebSocket, string>()).set(socket, sessionId),
      );
    },
    removeSocket(userId: string, socket: WebSocket) {
      const connections = sessionIdsByUser.get(userId);
      connections?.delete(socket);
      if (connections?.size === 0) sessionIdsByUser.delete(userId);
    },
  };
}

export type UserDispatcher = ReturnType<typeof createUserDispatcher>;

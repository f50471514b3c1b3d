import { sql } from 'kysely';
import type { Context } from '../context.ts';

export const LIVE_CHANNEL = 'live';

/** An event serialises to at most 120 bytes, and a NOTIFY payload must be under 8,000. */
const EVENTS_PER_PAYLOAD = 60;

export type LiveEvent =
  | { type: 'listing'; id: string }
  | { type: 'notification' | 'message'; id: string; userId: string };

export async function publishLiveEvents({ db }: Context, events: LiveEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads: string[] = [];
  for (let start = 0; start < events.length; start += EVENTS_PER_PAYLOAD) {
    payloads.push(JSON.stringify(events.slice(start, start + EVENTS_PER_PAYLOAD)));
  }
  await sql`SELECT pg_notify(${LIVE_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`.execute(
    db,
  );
}

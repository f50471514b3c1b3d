import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { definePreparedQuery } from './prepared-query.ts';

export const LIVE_CHANNEL = 'live';

/** An event serialises to at most 120 bytes, and a NOTIFY payload must be under 8,000. */
const EVENTS_PER_PAYLOAD = 60;

export type LiveEvent =
  | { type: 'listing'; id: string }
  | { type: 'notification' | 'message'; id: string; userId: string };

const sendPayloads = definePreparedQuery(({ db }) =>
  sql`SELECT pg_notify($1, payload) FROM json_array_elements_text($2) AS payload`.compile(db),
);

export async function publishLiveEvents(context: Context, events: LiveEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads: LiveEvent[][] = [];
  for (let start = 0; start < events.length; start += EVENTS_PER_PAYLOAD) {
    payloads.push(events.slice(start, start + EVENTS_PER_PAYLOAD));
  }
  await sendPayloads(context, LIVE_CHANNEL, JSON.stringify(payloads));
}

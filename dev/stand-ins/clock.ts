import { toTimestamp } from '@vanity/core/rules/time';
import { listenToChannel } from '@vanity/server/db/listen';
import type { Clock } from '@vanity/server/ports';
import type { Pool } from 'pg';

const CLOCK_CHANNEL = 'dev_clock';

export interface DevClock extends Clock {
  advance(durationMs: number): Promise<void>;
  stop(): Promise<void>;
}

/** The system clock plus an offset that every dev server on the database shares. */
export async function createDevClock(pool: Pool, databaseUrl: string): Promise<DevClock> {
  let offsetMs = 0;

  function applyOffset(newOffsetMs: number): void {
    offsetMs = Math.max(offsetMs, newOffsetMs);
  }

  async function advance(durationMs: number): Promise<void> {
    const { rows } = await pool.query<{ offset: number }>(
      `UPDATE dev.state SET clock_offset_ms = clock_offset_ms + $1
       RETURNING clock_offset_ms AS offset, pg_notify($2, clock_offset_ms::text)`,
      [Math.round(durationMs), CLOCK_CHANNEL],
    );
    applyOffset(rows[0]?.offset ?? 0);
  }

  const stop = await listenToChannel(databaseUrl, CLOCK_CHANNEL, {
    onPayload: (payload) => applyOffset(Number(payload)),
    onReconnect: () => void advance(0).catch(console.error),
  });
  await advance(0);
  return { getNow: () => toTimestamp(Date.now() + offsetMs), advance, stop };
}

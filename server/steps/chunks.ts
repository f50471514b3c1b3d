import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Idempotency } from '../db/idempotency.ts';

/** Bounds how long one transaction holds its locks and the event loop. */
const CHUNK_SIZE = 200;
const IDLE_SAMPLE_MS = 5;
const MAX_IDLE_UTILIZATION = 0.2;
const IDLE_TIMEOUT_MS = 250;

export function splitIntoChunks<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

/** Called between chunks, so that bids and other requests catch up before the next one. */
export async function waitUntilEventLoopIdle(): Promise<void> {
  const deadline = performance.now() + IDLE_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const start = performance.eventLoopUtilization();
    await sleep(IDLE_SAMPLE_MS);
    if (performance.eventLoopUtilization(start).utilization <= MAX_IDLE_UTILIZATION) return;
  }
}

/**
 * Gives each chunk its own key, so a retried request replays the committed chunks and runs the rest.
 * A header cannot contain a line feed, so the derived key never collides with a client's key.
 */
export function getChunkIdempotency(
  idempotency: Idempotency | null,
  chunkIndex: number,
): Idempotency | null {
  return idempotency && { ...idempotency, key: `${idempotency.key}\n${chunkIndex}` };
}

import type { Idempotency } from '../db/idempotency.ts';

/** Bounds how long one transaction holds its locks and the event loop. */
const CHUNK_SIZE = 200;

export function splitIntoChunks<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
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

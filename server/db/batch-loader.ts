import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const MAX_BATCH_SIZE = 200;

/**
 * Combines the lookups of one event loop iteration into one call of `loadValues`.
 * Nothing is cached: each lookup is answered by a query that started after it.
 */
export function createBatchLoader<Value>(
  loadValues: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  let openBatch: { keys: Set<string>; values: Promise<Map<string, Value>> } | null = null;

  async function loadBatch(keys: Set<string>): Promise<Map<string, Value>> {
    await yieldToEventLoop();
    if (openBatch?.keys === keys) openBatch = null;
    return loadValues([...keys]);
  }

  return async (key) => {
    if (!openBatch || openBatch.keys.size === MAX_BATCH_SIZE) {
      const keys = new Set<string>();
      openBatch = { keys, values: loadBatch(keys) };
    }
    openBatch.keys.add(key);
    return (await openBatch.values).get(key);
  };
}

import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@vanity/core/rules/time';
import pLimit from 'p-limit';

const MAX_CONCURRENT_WORKERS = 2;
const WORKER_TIMEOUT_MS = 60 * SECOND_MS;

const limitConcurrency = pLimit(MAX_CONCURRENT_WORKERS);

/**
 * Runs a worker thread and returns its first message, so that parsing or writing a large file never
 * delays bids. Rejects with code `ERR_WORKER_OUT_OF_MEMORY` or `ABORT_ERR` if it exceeds a limit.
 */
export function runWorker<Result>(
  script: URL,
  workerData: unknown,
  maxHeapMegabytes?: number,
): Promise<Result> {
  return limitConcurrency(async () => {
    const worker = new Worker(script, {
      workerData,
      resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes },
    });
    try {
      const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
      const result: Result = (await once(worker, 'message', { signal }))[0];
      return result;
    } finally {
      await worker.terminate();
    }
  });
}

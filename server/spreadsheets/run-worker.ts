import { fork, type Serializable } from 'node:child_process';
import { once } from 'node:events';
import { SECOND_MS } from '@vanity/core/rules/time';
import pLimit from 'p-limit';

const MAX_CONCURRENT_WORKERS = 2;
const WORKER_TIMEOUT_MS = 60 * SECOND_MS;
const UNCAUGHT_EXCEPTION_EXIT_CODE = 1;
/** V8's default young generation would be larger than most files' data. */
const SEMI_SPACE_OPTION = '--max-semi-space-size=2';

const limitConcurrency = pLimit(MAX_CONCURRENT_WORKERS);

/** The worker ran out of memory or time. */
export class WorkerLimitError extends Error {}

/**
 * Sends `request` to a child process and returns its reply, so that a large file never delays bids.
 * A worker thread will not do: one large allocation past its heap limit aborts the whole server.
 */
export function runWorker<Result>(
  script: URL,
  request: Serializable,
  maxHeapMegabytes?: number,
): Promise<Result> {
  return limitConcurrency(async () => {
    const heapOptions = maxHeapMegabytes ? [`--max-old-space-size=${maxHeapMegabytes}`] : [];
    const worker = fork(script, {
      execArgv: [SEMI_SPACE_OPTION, ...heapOptions],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      timeout: WORKER_TIMEOUT_MS,
    });
    let reply: Result | undefined;
    let errorOutput = '';
    worker.stderr?.on('data', (chunk) => (errorOutput += chunk));
    worker.once('message', (message: Result) => (reply = message));
    worker.send(request);
    const [exitCode, signal] = await once(worker, 'close');
    if (reply !== undefined) return reply;
    const message = `Worker ${script.pathname} exited with ${signal ?? exitCode}: ${errorOutput}`;
    throw exitCode === UNCAUGHT_EXCEPTION_EXIT_CODE
      ? new Error(message)
      : new WorkerLimitError(message);
  });
}

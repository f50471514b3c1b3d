import { expect, test } from 'vitest';
import { runWorker, WorkerLimitError } from './run-worker.ts';

const WORKER_SCRIPT = new URL('./read-table.worker.ts', import.meta.url);

test('a worker that exceeds its heap limit rejects, and the caller keeps running', async () => {
  const request = { content: Buffer.alloc(10_000_000, 'abc,'), fields: ['value'] };

  await expect(runWorker(WORKER_SCRIPT, request, 32)).rejects.toThrow(WorkerLimitError);
});

test('an uncaught exception in a worker is reported with its stack trace', async () => {
  await expect(runWorker(WORKER_SCRIPT, {})).rejects.toThrow(/exited with 1.*TypeError/s);
});

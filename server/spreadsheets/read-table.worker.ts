import { parentPort, workerData } from 'node:worker_threads';
import { RefusalError } from '@vanity/core/rules/refusal';
import { parseTable, type TableRequest } from './parse-table.ts';

const request: TableRequest = workerData;
try {
  parentPort?.postMessage(await parseTable(request));
} catch (error) {
  if (!(error instanceof RefusalError)) throw error;
  parentPort?.postMessage(error.refusal);
}

import { RefusalError, unwrapResult, type Refusal } from '@vanity/core/rules/refusal';
import type { TableField } from './headers.ts';
import { isWorkbook, parseTable, type TableRequest } from './parse-table.ts';
import { runWorker, WorkerLimitError } from './run-worker.ts';
import type { Table } from './table.ts';

const WORKER_SCRIPT = new URL('./read-table.worker.ts', import.meta.url);
/** Bounds a workbook that is within the size limits but has millions of cells. */
const MAX_HEAP_MEGABYTES = 256;
/** Text up to this size is parsed in a fraction of the time that a worker takes to start. */
const MAX_INLINE_BYTES = 128 * 1024;

/** Reads a CSV, XLSX or XLS file. Throws a `RefusalError` if the file as a whole is unusable. */
export async function readTable<Field extends TableField>(
  request: TableRequest<Field>,
): Promise<Table<Field>> {
  const { content } = request;
  if (content.length <= MAX_INLINE_BYTES && !isWorkbook(content)) return parseTable(request);
  try {
    return unwrapResult<Table<Field>>(
      await runWorker<Table<Field> | Refusal>(WORKER_SCRIPT, request, MAX_HEAP_MEGABYTES),
    );
  } catch (error) {
    throw error instanceof WorkerLimitError ? new RefusalError('file_unpacks_too_large') : error;
  }
}

import { RefusalError, unwrapResult, type Refusal } from '@vanity/core/rules/refusal';
import { getErrorCode } from '../db/connection-errors.ts';
import type { TableField } from './headers.ts';
import type { Table, TableRequest } from './parse-table.ts';
import { runWorker } from './run-worker.ts';

const WORKER_SCRIPT = new URL('./read-table.worker.ts', import.meta.url);
/** A small workbook with one far-off cell expands to billions of empty cells. */
const MAX_HEAP_MEGABYTES = 224;

/** Reads a CSV or XLSX file. Throws a `RefusalError` if the file as a whole is unusable. */
export async function readTable<Field extends TableField>(
  request: TableRequest<Field>,
): Promise<Table<Field>> {
  try {
    return unwrapResult<Table<Field>>(
      await runWorker<Table<Field> | Refusal>(WORKER_SCRIPT, request, MAX_HEAP_MEGABYTES),
    );
  } catch (error) {
    const code = getErrorCode(error);
    const hasExceededLimit = code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR';
    throw hasExceededLimit ? new RefusalError('file_unpacks_too_large') : error;
  }
}

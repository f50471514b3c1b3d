import type { Context } from '../context.ts';

export const JOB_BATCH_SIZE = 200;

/** Returns the number of rows that were processed. One failing row does not block the others. */
export async function processEachRow<Row>(
  context: Context,
  rows: Row[],
  processRow: (row: Row) => Promise<void>,
): Promise<number> {
  let processedCount = 0;
  for (const row of rows) {
    try {
      await processRow(row);
      processedCount++;
    } catch (error) {
      context.reportError(error);
    }
  }
  return processedCount;
}

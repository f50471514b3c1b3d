import { once } from 'node:events';
import { RefusalError } from '@vanity/core/rules/refusal';
import { parseTable, type TableRequest } from './parse-table.ts';

const request: TableRequest = (await once(process, 'message'))[0];
try {
  process.send?.(await parseTable(request));
} catch (error) {
  if (!(error instanceof RefusalError)) throw error;
  process.send?.(error.refusal);
}

import type { Locale } from '@vanity/core/locales/catalog';
import type { ColumnName } from '@vanity/core/locales/spreadsheets';
import type { FileReply } from '../define.ts';
import { runWorker } from './run-worker.ts';

const WORKER_SCRIPT = new URL('./write-workbook.worker.ts', import.meta.url);

export type CellFormat = 'text' | 'integer' | 'money' | 'time';

export interface WorkbookColumn {
  name: ColumnName;
  format: CellFormat;
}

export type WorkbookRow = Partial<Record<ColumnName, string | number | null>>;

export interface Workbook {
  locale: Locale;
  columns: WorkbookColumn[];
  rows: WorkbookRow[];
}

export async function writeWorkbook(
  fileName: string,
  workbook: Workbook,
): Promise<FileReply & { content: Buffer<ArrayBuffer> }> {
  return {
    content: Buffer.from(await runWorker<Uint8Array>(WORKER_SCRIPT, workbook)),
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    fileName,
  };
}

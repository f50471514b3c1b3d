import { MAX_IMPORT_UNPACKED_BYTES } from '@vanity/core/rules/imports';
import { RefusalError } from '@vanity/core/rules/refusal';
import { SECOND_MS, toTimestamp } from '@vanity/core/rules/time';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { appendRow, type Sheet, type SheetRow } from './sheet.ts';

const EXCEL_PRECISION = 15;
/** Excel shows a number from this size on in scientific notation, and saves it so in a CSV file. */
const SCIENTIFIC_NOTATION_MINIMUM = 1e11;
const SCIENTIFIC_NOTATION_PRECISION = 6;

function formatNumberCell(value: number): string {
  // 971501000000 may be what remains of 9.71501E+11, so it keeps the notation that gets it refused.
  const mayBeRounded =
    value >= SCIENTIFIC_NOTATION_MINIMUM &&
    Number(value.toPrecision(SCIENTIFIC_NOTATION_PRECISION)) === value;
  if (mayBeRounded) return value.toExponential().toUpperCase();
  // A formula can store 1100.0000000000002 for the 1100 that Excel shows.
  return String(Number(value.toPrecision(EXCEL_PRECISION)));
}

/** A date cell has no time zone, and its floating-point value can be just short of a full second. */
function formatDateCell(date: Date): string {
  return toTimestamp(Math.round(date.getTime() / SECOND_MS) * SECOND_MS).replace('.000Z', '');
}

function formatCell(cell: unknown): string {
  if (typeof cell === 'number') return formatNumberCell(cell);
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? '#' : formatDateCell(cell);
  if (typeof cell === 'boolean') return String(cell);
  // PostgreSQL cannot store a NUL character or an unpaired surrogate.
  return typeof cell === 'string' ? cell.replace(/[\0\p{Surrogate}]/gu, '\ufffd') : '';
}

/** Sums the sizes that the archive declares. fflate never allocates more than those. */
function measureUnpackedBytes(content: Uint8Array): number {
  let byteCount = 0;
  unzipSync(content, {
    filter: ({ size, originalSize }) => {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  return byteCount;
}

async function readWorkbook(content: Uint8Array) {
  try {
    if (measureUnpackedBytes(content) <= MAX_IMPORT_UNPACKED_BYTES)
      return await readExcelFile(content);
  } catch {
    throw new RefusalError('unreadable_workbook');
  }
  throw new RefusalError('file_unpacks_too_large');
}

export async function parseXlsx(content: Uint8Array): Promise<Sheet[]> {
  return (await readWorkbook(content)).map(({ sheet, data }) => {
    const rows: SheetRow[] = [];
    for (const [index, cells] of data.entries()) appendRow(rows, index + 1, cells.map(formatCell));
    return { name: sheet, rows };
  });
}

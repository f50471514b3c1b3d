import { CFB, read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { MAX_IMPORT_ROWS, MAX_IMPORT_UNPACKED_BYTES } from '@vanity/core/rules/imports';
import { RefusalError } from '@vanity/core/rules/refusal';
import { SECOND_MS, toTimestamp } from '@vanity/core/rules/time';
import { unzipSync, zipSync } from 'fflate';
import { appendRow, MAX_SHEET_ROWS, type SheetRow } from './sheet.ts';

const WORKBOOK_PART_NAME = /^(?!META-INF\/).*\.(xml|rels)$/;
/** Matches once for each row of a sheet's XML that has a value. */
const FILLED_ROW_XML = /[^>]<\/[vt]>.*?(<\/row>|$)/gs;
const FORMULA_ERROR = '#N/A';
const EXCEL_PRECISION = 15;
/** Excel shows a number from this size on in scientific notation, and saves it so in a CSV file. */
const SCIENTIFIC_NOTATION_MINIMUM = 1e11;
const SCIENTIFIC_NOTATION_PRECISION = 6;

export interface NamedSheet {
  name: string;
  rows: SheetRow[];
}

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

function formatCell(cell: CellObject | undefined): string {
  if (!cell) return '';
  const { t: type, v: value, f: formula } = cell;
  // A formula that failed or has no saved result must not pass for a blank cell.
  if (type === 'e' || (formula && (type === 'z' || value === undefined))) return FORMULA_ERROR;
  if (typeof value === 'number') return formatNumberCell(value);
  if (value instanceof Date) return formatDateCell(value);
  // PostgreSQL cannot store a NUL character or an unpaired surrogate.
  return String(value ?? '').replace(/[\0\p{Surrogate}]/gu, '\ufffd');
}

/** Takes milliseconds, whereas SheetJS would first parse every row for many seconds. */
function hasTooManyRows(part: Uint8Array): boolean {
  const filledRows = Buffer.from(part.buffer).toString('latin1').matchAll(FILLED_ROW_XML);
  return !filledRows.drop(MAX_SHEET_ROWS).next().done;
}

/**
 * Returns the workbook's XML parts as an uncompressed archive. SheetJS inflates without a limit,
 * whereas fflate never allocates more than the sizes that `filter` has seen.
 */
function unpackWorkbook(content: Uint8Array): Buffer {
  let byteCount = 0;
  const parts = unzipSync(content, {
    filter: ({ name, size, originalSize }) => {
      byteCount += Math.max(size, originalSize);
      if (byteCount > MAX_IMPORT_UNPACKED_BYTES) throw new RefusalError('file_unpacks_too_large');
      return WORKBOOK_PART_NAME.test(name);
    },
  });
  if (Object.values(parts).some(hasTooManyRows))
    throw new RefusalError('too_many_rows', { maximum: MAX_IMPORT_ROWS });
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** An XLS file from before Excel 97 has no "Workbook" stream, and its text is not Unicode. */
function isUnicodeXls(content: Buffer): boolean {
  return (
    content.toString('latin1', 0, 2) !== 'PK' && Boolean(CFB.find(CFB.read(content), '/Workbook'))
  );
}

function readWorkbook(content: Buffer): WorkBook {
  try {
    return read(isUnicodeXls(content) ? content : unpackWorkbook(content), {
      dense: true,
      cellDates: true,
      cellHTML: false,
      cellText: false,
      sheetStubs: true,
    });
  } catch (error) {
    throw error instanceof RefusalError ? error : new RefusalError('unreadable_workbook');
  }
}

function readRows(worksheet: WorkSheet): SheetRow[] {
  const grid: (CellObject | undefined)[][] = worksheet['!data'] ?? [];
  // A cell that is merged down over several rows applies to each of them.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const mergedCell = grid[start.r]?.[start.c];
    grid.slice(start.r + 1, end.r + 1).forEach((cells) => (cells[start.c] = mergedCell));
  }
  const rows: SheetRow[] = [];
  // `grid` is sparse, and forEach skips its missing rows.
  grid.forEach((cells, index) => appendRow(rows, index + 1, Array.from(cells, formatCell)));
  return rows;
}

/** Returns the workbook's visible sheets. */
export function parseWorkbook(content: Uint8Array): NamedSheet[] {
  const workbook = readWorkbook(Buffer.from(content));
  return workbook.SheetNames.flatMap((name, index) => {
    if (workbook.Workbook?.Sheets?.[index]?.Hidden) return [];
    const worksheet = workbook.Sheets[name];
    // SheetJS omits a sheet that it cannot parse.
    if (!worksheet) throw new RefusalError('unreadable_workbook');
    return { name, rows: readRows(worksheet) };
  });
}

import { MAX_IMPORT_ROWS } from '@vanity/core/rules/imports';
import { RefusalError } from '@vanity/core/rules/refusal';
import { createHeaderMapper, findHeader, type HeaderMapper, type TableField } from './headers.ts';
import { parseCsv } from './parse-csv.ts';
import type { Sheet, SheetRow } from './sheet.ts';
import { buildTable, type Table } from './table.ts';

/** A ZIP archive (XLSX), and the container of XLS and of password-protected workbooks. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

export interface TableRequest<Field extends TableField = TableField> {
  content: Uint8Array;
  /** The fields that headers may be recognised as. */
  fields: readonly Field[];
  /** Replaces the mapping that the headers give. */
  mapping?: (Field | null)[];
}

function selectSheetRows(sheets: Sheet[], mapHeaders: HeaderMapper): SheetRow[] {
  const recognizedSheets = sheets.filter(({ rows }) => {
    const { mapping, rowIndex } = findHeader(rows, mapHeaders);
    return mapping.includes('value') && rowIndex < rows.length - 1;
  });
  const candidates =
    recognizedSheets.length > 0 ? recognizedSheets : sheets.filter(({ rows }) => rows.length > 0);
  if (candidates.length > 1) {
    const sheetNames = candidates.map(({ name }) => name).join(', ');
    throw new RefusalError('several_sheets', { sheetNames });
  }
  return candidates[0]?.rows ?? [];
}

export function isWorkbook(content: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.includes(Buffer.from(content.subarray(0, 4)).toString('hex'));
}

async function parseRows(content: Uint8Array, mapHeaders: HeaderMapper): Promise<SheetRow[]> {
  if (!isWorkbook(content)) return parseCsv(content, mapHeaders);
  // Loaded on demand, since the XLSX library is large and only worker threads use it.
  const { parseXlsx } = await import('./parse-xlsx.ts');
  return selectSheetRows(parseXlsx(content), mapHeaders);
}

export async function parseTable<Field extends TableField>({
  content,
  fields,
  mapping,
}: TableRequest<Field>): Promise<Table<Field>> {
  const mapHeaders = createHeaderMapper(fields);
  const rows = await parseRows(content, mapHeaders);
  const header = findHeader(rows, mapHeaders);
  const headers = rows[header.rowIndex]?.cells ?? [];
  const isRepeatedHeader = ({ cells }: SheetRow) =>
    cells.every((cell, index) => cell === headers[index]);
  const dataRows = rows.slice(header.rowIndex + 1).filter((row) => !isRepeatedHeader(row));
  if (dataRows.length === 0) throw new RefusalError('no_rows');
  if (dataRows.length > MAX_IMPORT_ROWS)
    throw new RefusalError('too_many_rows', { maximum: MAX_IMPORT_ROWS });
  return buildTable(headers, dataRows, mapping ?? header.mapping);
}

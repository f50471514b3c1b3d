import { MAX_IMPORT_ROWS } from '@vanity/core/rules/imports';
import { RefusalError } from '@vanity/core/rules/refusal';
import { normalizeTypedText } from '@vanity/core/rules/typed-text';
import {
  createHeaderMapper,
  findHeader,
  hasDigit,
  type ColumnMapping,
  type HeaderMapper,
  type TableField,
} from './headers.ts';
import { parseCsv } from './parse-csv.ts';
import type { NamedSheet } from './parse-workbook.ts';
import type { Sheet, SheetRow } from './sheet.ts';
import { buildTable, type Table } from './table.ts';

/** A ZIP archive (XLSX), and the container of XLS and of password-protected workbooks. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const ROW_NUMBER_SAMPLE_SIZE = 3;

export interface TableRequest<Field extends TableField = TableField> {
  content: Uint8Array;
  /** The fields that headers may be recognised as. */
  fields: readonly Field[];
  /** Replaces the mapping that the headers give. */
  mapping?: (Field | null)[];
}

function selectSheetRows(sheets: NamedSheet[], mapHeaders: HeaderMapper): SheetRow[] {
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

async function parseSheet(content: Uint8Array, mapHeaders: HeaderMapper): Promise<Sheet> {
  if (!isWorkbook(content)) return parseCsv(content, mapHeaders);
  // Loaded on demand, since SheetJS is large and only worker processes use it.
  const { parseWorkbook } = await import('./parse-workbook.ts');
  return { delimiter: null, rows: selectSheetRows(parseWorkbook(content), mapHeaders) };
}

/** Throws if `row` starts a second table with other columns, whose rows would be misread. */
function isRepeatedHeader(
  row: SheetRow,
  mapping: ColumnMapping,
  mapHeaders: HeaderMapper,
): boolean {
  if (hasDigit(row)) return false;
  const rowMapping = mapHeaders(row.cells);
  if (!rowMapping.includes('value')) return false;
  if (rowMapping.every((field, index) => field === null || field === mapping[index])) return true;
  const isSecondHeader =
    rowMapping.filter(Boolean).length > 1 && mapping[rowMapping.indexOf('value')] !== 'type';
  if (isSecondHeader) throw new RefusalError('several_tables', { line: row.line });
  return false;
}

/**
 * "Number" may head the row numbers 1, 2, 3 beside a column such as "Plate". Both then map to
 * `value`, which makes the seller choose.
 */
function mapRivalValueColumns<Field extends TableField>(
  headers: string[],
  dataRows: SheetRow[],
  mapHeaders: HeaderMapper<Field>,
): ColumnMapping<Field> {
  const mapping = mapHeaders(headers);
  const valueIndex = mapping.findIndex((field) => field === 'value');
  const hasRowNumbers = dataRows
    .slice(0, ROW_NUMBER_SAMPLE_SIZE)
    .every(({ cells }, index) => normalizeTypedText(cells[valueIndex] ?? '') === String(index + 1));
  if (!hasRowNumbers) return mapping;
  return headers.map(
    (header, index) =>
      mapping[index] ?? mapHeaders([header]).find((field) => field === 'value') ?? null,
  );
}

export async function parseTable<Field extends TableField>({
  content,
  fields,
  mapping,
}: TableRequest<Field>): Promise<Table<Field>> {
  const mapHeaders = createHeaderMapper(fields);
  const { rows, delimiter } = await parseSheet(content, mapHeaders);
  const header = findHeader(rows, mapHeaders);
  const headers = rows[header.rowIndex]?.cells ?? [];
  const dataRows = rows
    .slice(header.rowIndex + 1)
    .filter((row) => !isRepeatedHeader(row, header.mapping, mapHeaders));
  if (dataRows.length === 0) throw new RefusalError('no_rows');
  if (dataRows.length > MAX_IMPORT_ROWS)
    throw new RefusalError('too_many_rows', { maximum: MAX_IMPORT_ROWS });
  const headerMapping = mapRivalValueColumns(headers, dataRows, mapHeaders);
  return buildTable(headers, { rows: dataRows, delimiter }, headerMapping, mapping);
}

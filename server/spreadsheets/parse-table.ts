import { MAX_IMPORT_ROWS } from '@vanity/core/rules/imports';
import { RefusalError, type Refusal } from '@vanity/core/rules/refusal';
import {
  createHeaderMapper,
  findHeader,
  type ColumnMapping,
  type HeaderMapper,
  type TableField,
} from './headers.ts';
import { parseCsv } from './parse-csv.ts';
import { parseXlsx } from './parse-xlsx.ts';
import type { Sheet, SheetRow } from './sheet.ts';

/** A ZIP archive (XLSX), and the container of XLS and of password-protected workbooks. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const MAX_SAMPLE_LENGTH = 100;

export interface TableRequest<Field extends TableField = TableField> {
  content: Uint8Array;
  /** The fields that headers may be recognised as. */
  fields: readonly Field[];
  /** Replaces the mapping that the headers give. */
  mapping?: (Field | null)[];
}

/** A field is absent if no column maps to it, and an empty string if its cell is blank. */
export type RowCells = Partial<Record<TableField, string>>;

export interface TableRow {
  line: number;
  cells: RowCells;
  /** Set if the cells cannot be assigned to the columns with certainty. */
  refusal: Refusal | null;
}

export interface Table<Field extends TableField = TableField> {
  columns: { header: string; sample: string; field: Field | null }[];
  rows: TableRow[];
  /** Set if the mapping is unusable. Every row then carries this refusal too. */
  mappingRefusal: Refusal | null;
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

function checkMapping(mapping: ColumnMapping): Refusal | null {
  if (!mapping.includes('value')) return { code: 'number_column_missing' };
  for (const [index, field] of mapping.entries()) {
    const firstIndex = mapping.indexOf(field);
    if (field !== null && firstIndex < index)
      return { code: 'duplicate_columns', firstColumn: firstIndex + 1, secondColumn: index + 1 };
  }
  return null;
}

function getCommonCellCount(rows: SheetRow[]): number {
  const groups = [...Map.groupBy(rows, ({ cells }) => cells.length)];
  return groups.toSorted(([, first], [, second]) => second.length - first.length)[0]?.[0] ?? 0;
}

function mapCells(cells: string[], mapping: ColumnMapping): RowCells {
  const rowCells: RowCells = {};
  for (const [index, field] of mapping.entries()) if (field) rowCells[field] = cells[index] ?? '';
  return rowCells;
}

function buildTable(headers: string[], dataRows: SheetRow[], fullMapping: ColumnMapping): Table {
  const columnCount = headers.length || Math.max(...dataRows.map(({ cells }) => cells.length));
  const mapping = Array.from({ length: columnCount }, (_, index) => fullMapping[index] ?? null);
  const mappingRefusal = checkMapping(mapping);
  const maxCellCount = Math.max(columnCount, getCommonCellCount(dataRows));
  // An unquoted 215,000 splits into two cells, and would otherwise be read as 215.
  const checkCellCount = (cells: string[]): Refusal | null =>
    cells.length > maxCellCount || cells.slice(columnCount).some((cell) => cell !== '')
      ? { code: 'too_many_cells' }
      : null;
  return {
    mappingRefusal,
    columns: mapping.map((field, index) => {
      const sample = dataRows.find(({ cells }) => cells[index])?.cells[index] ?? '';
      return {
        header: (headers[index] ?? '').slice(0, MAX_SAMPLE_LENGTH),
        sample: sample.slice(0, MAX_SAMPLE_LENGTH),
        field,
      };
    }),
    rows: dataRows.map(({ line, cells }) => ({
      line,
      cells: mapCells(cells, mapping),
      refusal: mappingRefusal ?? checkCellCount(cells),
    })),
  };
}

export async function parseTable({ content, fields, mapping }: TableRequest): Promise<Table> {
  const mapHeaders = createHeaderMapper(fields);
  const signature = Buffer.from(content.subarray(0, 4)).toString('hex');
  const rows = WORKBOOK_SIGNATURES.includes(signature)
    ? selectSheetRows(await parseXlsx(content), mapHeaders)
    : parseCsv(content, mapHeaders);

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

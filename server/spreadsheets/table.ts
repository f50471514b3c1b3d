import { MAX_DESCRIPTION_LENGTH } from '@vanity/core/rules/limits';
import type { Refusal } from '@vanity/core/rules/refusal';
import type { ColumnMapping, TableField } from './headers.ts';
import {
  createCellCountCheck,
  createSplitAmountChecks,
  createUnmappedColumnChecks,
} from './row-checks.ts';
import type { Sheet, SheetRow } from './sheet.ts';

const MAX_CELL_LENGTH = 50;
const MAX_CODE_UNITS_PER_CHARACTER = 2;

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

function checkMapping(mapping: ColumnMapping): Refusal | null {
  if (!mapping.includes('value')) return { code: 'number_column_missing' };
  for (const [index, field] of mapping.entries()) {
    const firstIndex = mapping.indexOf(field);
    if (field !== null && firstIndex < index)
      return { code: 'duplicate_columns', firstColumn: firstIndex + 1, secondColumn: index + 1 };
  }
  return null;
}

/** Truncates and refuses an oversized cell, which a workbook could repeat in every row for free. */
function mapRow(
  { line, cells }: SheetRow,
  mapping: ColumnMapping,
  refusal: Refusal | null,
): TableRow {
  const row: TableRow = { line, cells: {}, refusal };
  for (const [index, field] of mapping.entries()) {
    if (!field) continue;
    const cell = cells[index] ?? '';
    const maximum = field === 'description' ? MAX_DESCRIPTION_LENGTH : MAX_CELL_LENGTH;
    row.cells[field] = cell.slice(0, maximum * MAX_CODE_UNITS_PER_CHARACTER);
    if (row.cells[field] !== cell) row.refusal ??= { code: 'text_too_long', field, maximum };
  }
  return row;
}

/** `requestedMapping` is the caller's own choice, which replaces `headerMapping`. */
export function buildTable<Field extends TableField>(
  headers: string[],
  { rows: dataRows, delimiter }: Sheet,
  headerMapping: ColumnMapping<Field>,
  requestedMapping: ColumnMapping<Field> | undefined,
): Table<Field> {
  // A workbook's cells cannot shift, so one beyond the last header is in a column without a header.
  const columnCount =
    delimiter && headers.length > 0
      ? headers.length
      : Math.max(headers.length, ...dataRows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  const fullMapping = requestedMapping ?? headerMapping;
  const mapping = Array.from({ length: columnCount }, (_, index) => fullMapping[index] ?? null);
  const mappingRefusal = checkMapping(mapping);
  const rowChecks = [
    ...(delimiter ? [createCellCountCheck(dataRows, columnCount)] : []),
    ...(delimiter === ',' ? createSplitAmountChecks(dataRows, mapping) : []),
    ...(requestedMapping ? [] : createUnmappedColumnChecks(dataRows, mapping)),
  ];
  const checkRow = ({ cells }: SheetRow) =>
    rowChecks.map((check) => check(cells)).find(Boolean) ?? null;
  return {
    mappingRefusal,
    columns: mapping.map((field, index) => {
      const sample = dataRows.find(({ cells }) => cells[index])?.cells[index] ?? '';
      return {
        header: (headers[index] ?? '').slice(0, MAX_CELL_LENGTH),
        sample: sample.slice(0, MAX_CELL_LENGTH),
        field,
      };
    }),
    rows: dataRows.map((row) => mapRow(row, mapping, mappingRefusal ?? checkRow(row))),
  };
}

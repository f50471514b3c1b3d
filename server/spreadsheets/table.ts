import { MAX_DESCRIPTION_LENGTH } from '@vanity/core/rules/limits';
import type { Refusal } from '@vanity/core/rules/refusal';
import type { ColumnMapping, TableField } from './headers.ts';
import type { SheetRow } from './sheet.ts';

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

function getCommonCellCount(rows: SheetRow[]): number {
  const groups = [...Map.groupBy(rows, ({ cells }) => cells.length)];
  return groups.toSorted(([, first], [, second]) => second.length - first.length)[0]?.[0] ?? 0;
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

export function buildTable<Field extends TableField>(
  headers: string[],
  dataRows: SheetRow[],
  fullMapping: ColumnMapping<Field>,
): Table<Field> {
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
        header: (headers[index] ?? '').slice(0, MAX_CELL_LENGTH),
        sample: sample.slice(0, MAX_CELL_LENGTH),
        field,
      };
    }),
    rows: dataRows.map((row) => mapRow(row, mapping, mappingRefusal ?? checkCellCount(row.cells))),
  };
}

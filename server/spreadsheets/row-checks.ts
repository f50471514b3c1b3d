import { IMPORT_AMOUNT_FIELDS } from '@vanity/core/rules/imports';
import type { Refusal } from '@vanity/core/rules/refusal';
import { findRegionByName } from '@vanity/core/rules/regions';
import { normalizeTypedText } from '@vanity/core/rules/typed-text';
import type { ColumnMapping } from './headers.ts';
import type { SheetRow } from './sheet.ts';

/** Refuses a row whose cells cannot be assigned to fields with certainty. */
export type RowCheck = (cells: string[]) => Refusal | null;

function matchesCell(pattern: RegExp, cell = ''): boolean {
  return pattern.test(normalizeTypedText(cell));
}

function getCommonCellCount(rows: SheetRow[]): number {
  const groups = [...Map.groupBy(rows, ({ cells }) => cells.length)];
  return groups.toSorted(([, first], [, second]) => second.length - first.length)[0]?.[0] ?? 0;
}

/** An unquoted delimiter inside a value shifts the rest of its row to the right. */
export function createCellCountCheck(rows: SheetRow[], columnCount: number): RowCheck {
  const maxCellCount = Math.max(columnCount, getCommonCellCount(rows));
  return (cells) =>
    cells.length > maxCellCount || cells.slice(columnCount).some((cell) => cell !== '')
      ? { code: 'too_many_cells' }
      : null;
}

/** An unquoted 215,000 can spill into an empty text column, which leaves the cell count right. */
export function createSplitAmountChecks(rows: SheetRow[], mapping: ColumnMapping): RowCheck[] {
  return IMPORT_AMOUNT_FIELDS.flatMap((field): RowCheck[] => {
    const index = mapping.indexOf(field);
    if (index === -1) return [];
    const isSplit = (cells: string[]) =>
      matchesCell(/^\D*\d{1,3}$/, cells[index]) &&
      matchesCell(/^\d{3}(\.\d\d?)?( ?(AED|Dhs|درهم))?$/i, cells[index + 1]);
    const hasOwnNumber = ({ cells }: SheetRow) =>
      !isSplit(cells) && matchesCell(/^[\d,.]+$/, cells[index + 1]);
    const nextField = mapping[index + 1];
    const isNextColumnText =
      nextField === 'description' || (nextField === null && !rows.some(hasOwnNumber));
    if (!isNextColumnText) return [];
    return [
      (cells) =>
        isSplit(cells)
          ? { code: 'split_amount', field, text: cells.slice(index, index + 2).join(',') }
          : null,
    ];
  });
}

/** Whether a column's filled cells look like those of the field. */
const COLUMN_MATCHERS = {
  region: (cells: string[]) => cells.every((cell) => findRegionByName(cell) !== null),
  // A column of only Y, N and X is a check mark.
  plateCode: (cells: string[]) =>
    cells.every((cell) => /^([a-z\d]{1,2}|white|-)$/i.test(cell)) &&
    cells.some((cell) => /^(?![YNX]$)([A-Z])\1?$/.test(cell)),
};

/** Ignoring an emirate or code column because of its unknown header would list another plate. */
export function createUnmappedColumnChecks(rows: SheetRow[], mapping: ColumnMapping): RowCheck[] {
  return (['region', 'plateCode'] as const).flatMap((field): RowCheck[] => {
    if (mapping.includes(field)) return [];
    const index = mapping.findIndex((mappedField, columnIndex) => {
      if (mappedField !== null) return false;
      const filledCells = rows.flatMap(({ cells }) => cells[columnIndex] || []);
      return filledCells.length > 0 && COLUMN_MATCHERS[field](filledCells);
    });
    if (index === -1) return [];
    const code = field === 'region' ? 'region_column_unmapped' : 'code_column_unmapped';
    const isBarePlate = (cells: string[]) =>
      matchesCell(/^[\d,]{1,6}$/, cells[mapping.indexOf('value')]);
    return [(cells) => (cells[index] && isBarePlate(cells) ? { code, column: index + 1 } : null)];
  });
}

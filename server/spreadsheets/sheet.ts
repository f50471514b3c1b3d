import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@vanity/core/rules/imports';
import { MAX_DESCRIPTION_LENGTH } from '@vanity/core/rules/limits';
import { RefusalError } from '@vanity/core/rules/refusal';

/** The header is searched for among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
export const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT;
/** Longer than any valid cell, so a truncated cell is still refused as too long. */
const MAX_STORED_CELL_LENGTH = 4 * MAX_DESCRIPTION_LENGTH;

export interface SheetRow {
  /** The row number that a spreadsheet program shows, from 1. */
  line: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a workbook's sheet. */
  delimiter: string | null;
  /** Non-empty rows only. */
  rows: SheetRow[];
}

/** Appends a row unless it is empty. Throws as soon as the sheet is certain to exceed a limit. */
export function appendRow(rows: SheetRow[], line: number, cells: string[]): void {
  const lastFilledIndex = cells.findLastIndex((cell) => cell.trim() !== '');
  if (lastFilledIndex === -1) return;
  if (lastFilledIndex >= MAX_IMPORT_COLUMNS)
    throw new RefusalError('too_many_columns', { maximum: MAX_IMPORT_COLUMNS });
  if (rows.length >= MAX_SHEET_ROWS)
    throw new RefusalError('too_many_rows', { maximum: MAX_IMPORT_ROWS });
  rows.push({
    line,
    cells: cells
      .slice(0, MAX_IMPORT_COLUMNS)
      .map((cell) => cell.trim().slice(0, MAX_STORED_CELL_LENGTH)),
  });
}

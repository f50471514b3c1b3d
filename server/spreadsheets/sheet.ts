import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@vanity/core/rules/imports';
import { RefusalError } from '@vanity/core/rules/refusal';

/** The header is searched for among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export interface SheetRow {
  /** The row number that a spreadsheet program shows, from 1. */
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Non-empty rows only. */
  rows: SheetRow[];
}

/** Appends a row unless it is empty. Throws as soon as the sheet is certain to exceed a limit. */
export function appendRow(rows: SheetRow[], line: number, cells: string[]): void {
  const lastFilledIndex = cells.findLastIndex((cell) => cell.trim() !== '');
  if (lastFilledIndex === -1) return;
  if (lastFilledIndex >= MAX_IMPORT_COLUMNS)
    throw new RefusalError('too_many_columns', { maximum: MAX_IMPORT_COLUMNS });
  if (rows.length >= MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT)
    throw new RefusalError('too_many_rows', { maximum: MAX_IMPORT_ROWS });
  rows.push({ line, cells: cells.slice(0, MAX_IMPORT_COLUMNS).map((cell) => cell.trim()) });
}

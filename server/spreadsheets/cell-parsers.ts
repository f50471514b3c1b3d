import { IMPORT_AMOUNT_FIELDS } from '@vanity/core/rules/imports';
import { createAmountParser, type AmountParser } from './amounts.ts';
import { createDateParser, type DateParser } from './dates.ts';
import type { TableRow } from './table.ts';

/** The parsers of cells whose meaning depends on the conventions of the whole file. */
export interface CellParsers {
  parseAmount: AmountParser;
  parseDate: DateParser;
}

export function createCellParsers(rows: TableRow[]): CellParsers {
  return {
    parseAmount: createAmountParser(
      IMPORT_AMOUNT_FIELDS.flatMap((field) => rows.map(({ cells }) => cells[field] ?? '')),
    ),
    parseDate: createDateParser(rows.flatMap(({ cells }) => cells.endsAt || cells.soldOn || [])),
  };
}

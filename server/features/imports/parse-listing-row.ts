import type { ListingValues, SaleTerms } from '@vanity/core/forms/listing-form';
import { IMPORT_AMOUNT_FIELDS } from '@vanity/core/rules/imports';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import type { CellParsers } from '../../spreadsheets/cell-parsers.ts';
import type { RowCells, TableRow } from '../../spreadsheets/table.ts';
import { checkCellsIntact, findSaleModeByName, normalizeCell } from './cell-values.ts';
import { parseRowNumber, type RowNumber } from './parse-row-number.ts';

/** Holds only the fields whose cells are filled, so that a blank cell never erases anything. */
export type RowContent = Partial<SaleTerms & Pick<ListingValues, 'description'>>;

export interface ListingRowInput {
  line: number;
  number: RowNumber | Refusal;
  content: RowContent | Refusal;
  /** From an export's ID column. Empty if the row has none. */
  listingId: string;
}

function parseRowContent(
  cells: RowCells,
  { parseAmount, parseDate }: CellParsers,
): RowContent | Refusal {
  const content: RowContent = cells.description ? { description: cells.description } : {};
  const saleModeText = normalizeCell(cells.saleMode);
  if (saleModeText) {
    const saleMode = findSaleModeByName(saleModeText);
    if (!saleMode) return { code: 'unknown_sale_mode', field: 'saleMode', text: saleModeText };
    content.saleMode = saleMode;
  }
  for (const field of [...IMPORT_AMOUNT_FIELDS, 'endsAt'] as const) {
    const text = normalizeCell(cells[field]);
    if (text === '') continue;
    const value = field === 'endsAt' ? parseDate(text) : parseAmount(text);
    if (isRefusal(value)) return { ...value, field };
    content[field] = value;
  }
  return content;
}

export function parseListingRow(row: TableRow, parsers: CellParsers): ListingRowInput {
  const { line, cells } = row;
  // `planRow` checks the description, and only if it differs from the stored one.
  const refusal = row.refusal ?? checkCellsIntact({ ...cells, description: '' });
  return {
    line,
    number: refusal ?? parseRowNumber(cells),
    content: refusal ?? parseRowContent(cells, parsers),
    listingId: normalizeCell(cells.listingId).toLowerCase(),
  };
}

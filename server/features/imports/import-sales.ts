import { parsePrice } from '@vanity/core/rules/money';
import { pickNumber } from '@vanity/core/rules/numbers';
import { assertAllowed, isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import { getUaeDate, type Timestamp } from '@vanity/core/rules/time';
import type { Insertable, Kysely } from 'kysely';
import type { DB, ReferenceSales } from '../../db/row-types.ts';
import { createCellParsers, type CellParsers } from '../../spreadsheets/cell-parsers.ts';
import type { RowCells } from '../../spreadsheets/table.ts';
import { readTable } from '../../spreadsheets/read-table.ts';
import { splitIntoChunks } from '../../steps/chunks.ts';
import { checkCellsIntact, normalizeCell } from './cell-values.ts';
import { parseRowNumber } from './parse-row-number.ts';

const SALE_FIELDS = ['type', 'region', 'plateCode', 'value', 'price', 'soldOn'] as const;

type Sale = Insertable<ReferenceSales>;

interface SalesImport {
  addedCount: number;
  /** The number of valid rows whose sale was already stored. */
  existingCount: number;
  refusedRows: { line: number; refusal: Refusal }[];
}

function parseSale(
  cells: RowCells,
  { parseAmount, parseDate }: CellParsers,
  now: Timestamp,
): Sale | Refusal {
  const number = checkCellsIntact(cells) ?? parseRowNumber(cells);
  if (isRefusal(number)) return number;
  if (number.type === 'plate' && !number.region) return { code: 'required', field: 'region' };
  if (!number.isCodeKnown) return { code: 'required', field: 'plateCode' };
  const priceText = normalizeCell(cells.price);
  if (priceText === '') return { code: 'required', field: 'price' };
  const amount = parseAmount(priceText);
  const price = isRefusal(amount) ? amount : parsePrice(amount);
  if (isRefusal(price)) return { ...price, field: 'price' };
  const dateText = normalizeCell(cells.soldOn);
  if (dateText === '') return { code: 'required', field: 'soldOn' };
  const soldAt = parseDate(dateText);
  if (isRefusal(soldAt)) return { ...soldAt, field: 'soldOn' };
  if (soldAt > now) return { code: 'date_in_future', field: 'soldOn' };
  return { ...pickNumber(number), price, soldOn: getUaeDate(soldAt) };
}

/** Adds a file's past sales to the price guide's reference sales. */
export async function importSales(
  db: Kysely<DB>,
  content: Uint8Array,
  now: Timestamp,
): Promise<SalesImport> {
  const { rows, mappingRefusal } = await readTable({ content, fields: SALE_FIELDS });
  assertAllowed(mappingRefusal);
  const parsers = createCellParsers(rows);
  const sales: Sale[] = [];
  const refusedRows: SalesImport['refusedRows'] = [];
  for (const { line, cells, refusal } of rows) {
    const sale = refusal ?? parseSale(cells, parsers, now);
    if (isRefusal(sale)) refusedRows.push({ line, refusal: sale });
    else sales.push(sale);
  }

  let addedCount = 0;
  for (const chunk of splitIntoChunks(sales)) {
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('referenceSales')
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    addedCount += Number(numInsertedOrUpdatedRows);
  }
  return { addedCount, existingCount: sales.length - addedCount, refusedRows };
}

import { once } from 'node:events';
import { columnHeaderTexts, type ColumnName } from '@vanity/core/locales/spreadsheets';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import { toUaeDateCell } from './dates.ts';
import type { CellFormat, Workbook } from './write-workbook.ts';

const DEFAULT_COLUMN_WIDTH = 18;
const COLUMN_WIDTHS: Partial<Record<ColumnName, number>> = {
  line: 8,
  plateCode: 8,
  description: 40,
  listingId: 38,
  cause: 90,
};

const CELL_BUILDERS: Record<CellFormat, (value: string | number) => Cell> = {
  // With the Text format "@", Excel keeps a leading 0 or = even after the cell is edited.
  text: (value) => ({ type: String, value: String(value), format: '@' }),
  integer: (value) => ({ type: Number, value: Number(value) }),
  // An amount has at most 14 digits, so its decimal form survives conversion to a double.
  money: (value) => ({ type: Number, value: Number(value), format: '#,##0.00' }),
  time: (value) => ({
    type: Date,
    value: toUaeDateCell(String(value)),
    format: 'yyyy-mm-dd hh:mm',
  }),
};

const { locale, columns, rows }: Workbook = (await once(process, 'message'))[0];
const headerCells = columns.map(({ name }): Cell => ({
  value: columnHeaderTexts[name][locale],
  fontWeight: 'bold',
}));
const dataCells = rows.map((row) =>
  columns.map(({ name, format }) => {
    const value = row[name] ?? '';
    return value === '' ? null : CELL_BUILDERS[format](value);
  }),
);
const content = await writeExcelFile([headerCells, ...dataCells], {
  columns: columns.map(({ name }) => ({ width: COLUMN_WIDTHS[name] ?? DEFAULT_COLUMN_WIDTH })),
  rightToLeft: locale === 'ar',
  stickyRowsCount: 1,
}).toBuffer();
process.send?.(content);

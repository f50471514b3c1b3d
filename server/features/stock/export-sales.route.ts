import { statusCellTexts } from '@vanity/core/locales/spreadsheets';
import { defineRoute } from '../../define.ts';
import { writeWorkbook, type WorkbookColumn } from '../../spreadsheets/write-workbook.ts';
import { NUMBER_COLUMNS, toNumberCells } from './number-columns.ts';

const COLUMNS: WorkbookColumn[] = [
  { name: 'reference', format: 'text' },
  { name: 'soldOn', format: 'time' },
  ...NUMBER_COLUMNS,
  { name: 'price', format: 'money' },
  { name: 'fee', format: 'money' },
  { name: 'status', format: 'text' },
  { name: 'completedAt', format: 'time' },
];

export default defineRoute(
  'GET /v1/me/sales/export',
  async ({ db }, { user, translator: { locale } }) => {
    const sales = await db
      .selectFrom('orders')
      .innerJoin('listings', 'listings.id', 'orders.listingId')
      .select(['type', 'region', 'plateCode', 'value', 'reference', 'fee', 'completedAt'])
      .select(['orders.status', 'amount as price', 'paidAt as soldOn'])
      .where('orders.sellerId', '=', user.id)
      .where('paidAt', 'is not', null)
      .orderBy('paidAt', 'desc')
      .execute();
    const rows = sales.map((sale) => ({
      ...sale,
      ...toNumberCells(sale, locale),
      status: statusCellTexts[sale.status][locale],
    }));
    return writeWorkbook('sales.xlsx', { locale, columns: COLUMNS, rows });
  },
);

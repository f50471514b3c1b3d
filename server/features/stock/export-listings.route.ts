import type { Locale } from '@vanity/core/locales/catalog';
import { numberTexts } from '@vanity/core/locales/numbers';
import { statusCellTexts } from '@vanity/core/locales/spreadsheets';
import { isAnyOf } from '../../db/expressions.ts';
import { selectListings, type ListingRow } from '../../db/listing-rows.ts';
import { defineRoute } from '../../define.ts';
import {
  writeWorkbook,
  type WorkbookColumn,
  type WorkbookRow,
} from '../../spreadsheets/write-workbook.ts';
import { splitIntoChunks } from '../../steps/chunks.ts';
import { NUMBER_COLUMNS, toNumberCells } from './number-columns.ts';
import { findOwnListingIds } from './own-listings.ts';

const COLUMNS: WorkbookColumn[] = [
  ...NUMBER_COLUMNS,
  { name: 'saleMode', format: 'text' },
  { name: 'price', format: 'money' },
  { name: 'startBid', format: 'money' },
  { name: 'reserve', format: 'money' },
  { name: 'minIncrement', format: 'money' },
  { name: 'endsAt', format: 'time' },
  { name: 'description', format: 'text' },
  { name: 'status', format: 'text' },
  { name: 'viewCount', format: 'integer' },
  { name: 'bidCount', format: 'integer' },
  { name: 'highBid', format: 'money' },
  { name: 'listingId', format: 'text' },
];

function toWorkbookRow(listing: ListingRow, locale: Locale): WorkbookRow {
  return {
    ...toNumberCells(listing, locale),
    saleMode: numberTexts[listing.saleMode][locale],
    price: listing.price,
    startBid: listing.startBid,
    reserve: listing.reserve,
    minIncrement: listing.minIncrement,
    endsAt: listing.endsAt,
    description: listing.description,
    status: statusCellTexts[listing.status][locale],
    viewCount: listing.viewCount ?? 0,
    bidCount: listing.bidCount,
    highBid: listing.highBid,
    listingId: listing.id,
  };
}

export default defineRoute(
  'GET /v1/me/listings/export',
  async (context, { user, query, translator: { locale } }) => {
    const rows: WorkbookRow[] = [];
    for (const listingIds of splitIntoChunks(await findOwnListingIds(context, user.id, query))) {
      const listings = await selectListings(context)
        .where(isAnyOf('id', listingIds))
        .orderBy('listedAt', 'desc')
        .orderBy('id', 'desc')
        .execute();
      rows.push(...listings.map((listing) => toWorkbookRow(listing, locale)));
    }
    return writeWorkbook('listings.xlsx', { locale, columns: COLUMNS, rows });
  },
);

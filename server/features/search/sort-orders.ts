import { getShownPrice } from '@vanity/core/rules/listings';
import type { SearchSort } from '@vanity/core/rules/search';
import { z } from 'zod';
import type { ListingRow } from '../../db/listing-rows.ts';

export interface SortOrder {
  column: 'listedAt' | 'shownPrice' | 'endsAt';
  direction: 'asc' | 'desc';
  keySchema: z.ZodType<string>;
  getKey: (row: ListingRow) => string | null;
}

// PostgreSQL has no year 0000, which ISO 8601 allows.
const timeKey = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);
const priceKey = z.string().regex(/^\d{1,12}\.\d\d$/);

export const SORT_ORDERS: Record<SearchSort, SortOrder> = {
  newest: {
    column: 'listedAt',
    direction: 'desc',
    keySchema: timeKey,
    getKey: (row) => row.listedAt,
  },
  price_asc: { column: 'shownPrice', direction: 'asc', keySchema: priceKey, getKey: getShownPrice },
  price_desc: {
    column: 'shownPrice',
    direction: 'desc',
    keySchema: priceKey,
    getKey: getShownPrice,
  },
  ending_soon: {
    column: 'endsAt',
    direction: 'asc',
    keySchema: timeKey,
    getKey: (row) => row.endsAt,
  },
};

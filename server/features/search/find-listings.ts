import type { Page, PageQuery } from '@vanity/core/api/definition';
import { getShownPrice } from '@vanity/core/rules/listings';
import { buildMaskPattern, type SearchQuery } from '@vanity/core/rules/search';
import type { DigitsTerm, SearchText } from '@vanity/core/rules/search-text';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { selectListings, type ListingRow } from '../../db/listing-rows.ts';
import { decodeCursor, toPage } from '../../db/pagination.ts';

const timeKey = z.iso.datetime();
const priceKey = z.string().regex(/^\d{1,12}\.\d\d$/);

const SORT_ORDERS = {
  newest: {
    column: 'listedAt',
    direction: 'desc',
    keySchema: timeKey,
    getKey: (row: ListingRow) => row.listedAt,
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
    getKey: (row: ListingRow) => row.endsAt,
  },
} as const;

function buildExactCondition({
  digits,
  exactValue,
  numericCodePlate: plate,
}: DigitsTerm): RawBuilder<boolean> {
  const isCodedPlate = plate
    ? sql`(plate_code, value) IS NOT DISTINCT FROM (${plate.plateCode}, ${plate.value})`
    : sql`false`;
  return sql`(value IN (${digits}, ${exactValue}) OR ${isCodedPlate})`;
}

function buildConditions(query: SearchQuery, { term, ...text }: SearchText): RawBuilder<unknown>[] {
  const conditions = [sql`search_status = ${query.status ?? 'active'}`];
  for (const column of ['type', 'saleMode', 'region', 'plateCode', 'ownerVerified'] as const) {
    if (query[column]) conditions.push(sql`${sql.ref(column)} = ${query[column]}`);
  }
  if (text.region) conditions.push(sql`region = ${text.region}`);
  if (text.plateCode) conditions.push(sql`plate_code = ${text.plateCode}`);
  if (query.pattern) conditions.push(sql`patterns @> ${[query.pattern]}`);
  if (query.digitCount) conditions.push(sql`length(value) = ${query.digitCount}`);
  if (query.prefix) conditions.push(sql`value LIKE ${`${query.prefix}%`}`);
  if (query.minPrice) conditions.push(sql`shown_price >= ${query.minPrice}`);
  if (query.maxPrice) conditions.push(sql`shown_price <= ${query.maxPrice}`);
  if (query.sort === 'ending_soon') conditions.push(sql`ends_at IS NOT NULL`);
  if (term?.kind === 'digits')
    conditions.push(sql`(value LIKE ${`%${term.digits}%`} OR ${buildExactCondition(term)})`);
  if (term?.kind === 'mask') {
    conditions.push(
      sql`value ~ CASE WHEN type = 'plate' THEN ${buildMaskPattern(term.mask, true)} ELSE ${buildMaskPattern(term.mask, false)} END`,
    );
  }
  return conditions;
}

export async function findListings(
  context: Context,
  query: SearchQuery & PageQuery,
  text: SearchText,
): Promise<Page<ListingRow>> {
  const { column, direction, keySchema, getKey } = SORT_ORDERS[query.sort ?? 'newest'];
  const isExact =
    !query.sort && text.term?.kind === 'digits'
      ? buildExactCondition(text.term)
      : sql<boolean>`false`;
  let listings = selectListings(context)
    .select(isExact.as('isExact'))
    .where(sql<boolean>`${sql.join(buildConditions(query, text), sql` AND `)}`);
  if (query.cursor) {
    const position = decodeCursor(query.cursor, z.tuple([z.boolean(), keySchema, z.guid()]));
    listings = listings.where(
      sql`(${isExact}, ${sql.ref(column)}, id)`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(position)})`,
    );
  }
  const rows = await listings
    .orderBy('isExact', direction)
    .orderBy(column, direction)
    .orderBy('id', direction)
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, (row) => [row.isExact, getKey(row), row.id]);
}

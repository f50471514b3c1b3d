import type { Page, PageQuery } from '@vanity/core/api/definition';
import { RefusalError } from '@vanity/core/rules/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RefusalError('invalid_field', { field: 'cursor' });
  }
}

/** `rows` holds up to `limit + 1` rows. The extra row shows that another page exists. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: rows.length > limit && lastItem ? encodeCursor(getPosition(lastItem)) : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

export function limitToPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  sequenceColumn: string,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): SelectQueryBuilder<Schema, Table, Row> {
  const sequence = sql.ref(sequenceColumn);
  const remaining = cursor
    ? query.where(
        sequence,
        direction === 'asc' ? '>' : '<',
        sql`${decodeCursor(cursor, z.int())}::bigint`,
      )
    : query;
  return remaining.orderBy(sequence, direction).limit(limit + 1);
}

/** Fetches one keyset page, ordered by the column that the query selects as `sequence`. */
export async function fetchPage<
  Schema,
  Table extends keyof Schema,
  Row extends { sequence: number },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  sequenceColumn: string,
  page: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> {
  const rows: Row[] = await limitToPage(query, sequenceColumn, page, direction).execute();
  return toPage(rows, page.limit, (row) => row.sequence);
}

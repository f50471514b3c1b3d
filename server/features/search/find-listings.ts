import type { Page, PageQuery } from '@vanity/core/api/definition';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { SearchQuery } from '@vanity/core/rules/search';
import type { SearchText } from '@vanity/core/rules/search-text';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { getErrorCode } from '../../db/connection-errors.ts';
import { selectListings, type ListingRow } from '../../db/listing-rows.ts';
import { decodeCursor, toPage } from '../../db/pagination.ts';
import { runTransaction } from '../../db/transaction.ts';
import { buildExactCondition, buildSearchCondition } from '../../db/search-condition.ts';
import { planLookup, planPage, type PageRequest, type Plan } from './search-plans.ts';
import { SORT_ORDERS } from './sort-orders.ts';

const OPEN_MASK_TIMEOUT_MS = 2000;
const QUERY_CANCELED = '57014';

function fetchRows(context: Context, request: PageRequest, plan: Plan): Promise<ListingRow[]> {
  const { column, direction } = request.order;
  return selectListings(context)
    .where(sql<boolean>`id = ANY(${plan}::uuid[])`)
    .orderBy(column, direction)
    .orderBy('id', direction)
    .limit(request.rowCount)
    .execute();
}

function findRows(context: Context, request: PageRequest): Promise<ListingRow[]> {
  return fetchRows(context, request, planPage(request));
}

async function findPage(
  context: Context,
  query: SearchQuery & PageQuery,
  text: SearchText,
): Promise<Page<ListingRow>> {
  const order = SORT_ORDERS[query.sort ?? 'newest'];
  const positionSchema = z.object({ isExact: z.boolean(), key: order.keySchema, id: z.guid() });
  const after = query.cursor ? decodeCursor(query.cursor, positionSchema) : null;
  const condition = buildSearchCondition(query, text);
  const request: PageRequest = { query, text, condition, order, after, rowCount: query.limit + 1 };

  let exactRows: ListingRow[] = [];
  let otherRows: ListingRow[];
  if (query.sort || text.term?.kind !== 'digits') {
    otherRows = await findRows(context, request);
  } else {
    const isExact = buildExactCondition(text.term);
    const isPastExactRows = after !== null && !after.isExact;
    [exactRows, otherRows] = await Promise.all([
      isPastExactRows ? [] : fetchRows(context, request, planLookup(request, isExact)),
      findRows(context, {
        ...request,
        condition: sql`${condition} AND NOT ${isExact}`,
        after: isPastExactRows ? after : null,
      }),
    ]);
  }
  return toPage([...exactRows, ...otherRows], query.limit, (row) => ({
    isExact: exactRows.includes(row),
    key: order.getKey(row),
    id: row.id,
  }));
}

export async function findListings(
  context: Context,
  query: SearchQuery & PageQuery,
  text: SearchText,
): Promise<Page<ListingRow>> {
  // The part of a mask between two stars may have no token, and then every listing is read.
  const isOpenMask = text.term?.kind === 'mask' && /\*.+\*/.test(text.term.mask);
  if (!isOpenMask) return findPage(context, query, text);
  try {
    return await runTransaction(context, async (tx) => {
      await sql`SET LOCAL statement_timeout = ${sql.lit(OPEN_MASK_TIMEOUT_MS)}`.execute(tx.db);
      return findPage(tx, query, text);
    });
  } catch (error) {
    if (getErrorCode(error) !== QUERY_CANCELED) throw error;
    throw new RefusalError('search_too_broad', { field: 'q' });
  }
}

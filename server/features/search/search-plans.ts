import type { SearchQuery } from '@vanity/core/rules/search';
import type { SearchText } from '@vanity/core/rules/search-text';
import { sql, type RawBuilder } from 'kysely';
import { joinConditions, type Condition } from '../../db/search-condition.ts';
import { getSearchFeatureSets } from '../../db/search-features.ts';
import { getPriceBands, hashFeatures } from '../../db/search-tokens.ts';
import type { SortOrder } from './sort-orders.ts';

// A plan is an SQL expression for the ids of one page, or NULL if it exceeds its row budget.
// PostgreSQL cannot estimate how many numbers match a mask, so plans are tried in turn instead.
// OFFSET 0 is an optimisation fence: it restricts each subquery to its intended index.

export interface PageRequest {
  query: SearchQuery;
  text: SearchText;
  condition: Condition;
  order: SortOrder;
  /** The last row of the previous page. */
  after: { key: string; id: string } | null;
  rowCount: number;
}

export type Plan = RawBuilder<string[] | null>;

// Budgets are multiples of `rowCount`. A table row costs about as much as 15 index entries.
const SORT_SCAN_BUDGET = 750;
const TOKEN_SCAN_BUDGET = 50;
/** A sort scan starts only if this share of its budget finds the same share of the page. */
const SORT_SAMPLE_SHARE = 0.1;

function buildOrderBy({ order }: PageRequest): RawBuilder<unknown> {
  return order.direction === 'asc' ? sql`sort_key, id` : sql`sort_key DESC, id DESC`;
}

/** Selects the rows of the requested status that come after the cursor. */
function buildRangeCondition({ query, order, after }: PageRequest): Condition {
  const conditions: Condition[] = [sql`search_status = ${query.status ?? 'active'}`];
  if (order.column === 'endsAt') conditions.push(sql`ends_at IS NOT NULL`);
  if (after) {
    const operator = order.direction === 'asc' ? sql`>` : sql`<`;
    conditions.push(sql`(${sql.ref(order.column)}, id) ${operator} (${after.key}, ${after.id})`);
  }
  return joinConditions(conditions);
}

/** Under a price sort, the cursor narrows the price range. */
function getPriceRange({ query, after }: PageRequest): Pick<SearchQuery, 'minPrice' | 'maxPrice'> {
  return {
    minPrice: after && query.sort === 'price_asc' ? after.key : query.minPrice,
    maxPrice: after && query.sort === 'price_desc' ? after.key : query.maxPrice,
  };
}

/** Reads the sort index in order, within `bounds`. Fast when matches are common. */
function scanSortIndex(request: PageRequest, bounds: Condition[], entryCount: number | null): Plan {
  return sql`ARRAY(
    SELECT id FROM (
      SELECT id, ${sql.ref(request.order.column)} AS sort_key,
        type, sale_mode, owner_verified, value, shown_price, patterns, plate_code, region
      FROM listings WHERE ${joinConditions([buildRangeCondition(request), ...bounds])}
      ORDER BY ${buildOrderBy(request)} LIMIT ${entryCount} OFFSET 0
    ) AS entries
    WHERE ${request.condition} ORDER BY ${buildOrderBy(request)} LIMIT ${request.rowCount})`;
}

/** Selects the matches among the rows that `indexCondition` finds, in no order. */
function selectMatches(request: PageRequest, indexCondition: Condition): RawBuilder<unknown> {
  return sql`
    SELECT id, ${sql.ref(request.order.column)} AS sort_key
    FROM (SELECT * FROM listings WHERE ${indexCondition} OFFSET 0) AS candidates
    WHERE ${buildRangeCondition(request)} AND ${request.condition}`;
}

function selectFirstIds(request: PageRequest, matches: RawBuilder<unknown>): Plan {
  return sql`ARRAY(
    SELECT id FROM (${matches}) AS matches
    ORDER BY ${buildOrderBy(request)} LIMIT ${request.rowCount})`;
}

/** Reads the matches in `partitions` through the GIN index. Fast when matches are rare. */
function scanTokenIndex(request: PageRequest, partitions: RawBuilder<number[]>): Plan {
  const tokenConditions = getSearchFeatureSets(request.query, request.text).map((features) => {
    const tokens = hashFeatures(features).map((hash) => sql`token_partition + ${hash}`);
    return sql`search_tokens @> ARRAY[${sql.join(tokens)}]`;
  });
  const matches = selectMatches(request, sql`${sql.join(tokenConditions, sql` OR `)}`);
  const budget = request.rowCount * TOKEN_SCAN_BUDGET;
  return sql`(
    WITH found AS (
      SELECT id, sort_key FROM unnest(${partitions}) AS token_partition, LATERAL (${matches}) AS matches
      LIMIT ${budget}
    )
    SELECT ${selectFirstIds(request, sql`TABLE found`)} FROM found HAVING count(*) < ${budget})`;
}

/**
 * Price depends on the digits, so matches can be rare in one price band and common in the next.
 * Each band therefore chooses its own scan. Bands are read in order until the page is full.
 */
function scanBandByBand(request: PageRequest, bands: ReturnType<typeof getPriceBands>): Plan {
  const orderedBands = request.order.direction === 'asc' ? bands : bands.toReversed();
  const tokenScan = scanTokenIndex(request, sql`ARRAY[band.partition]`);
  const sortScan = scanSortIndex(request, [sql`shown_price BETWEEN band.low AND band.high`], null);
  return sql`ARRAY(
    SELECT unnest(coalesce(${tokenScan}, ${sortScan}))
    FROM unnest(
      ${orderedBands.map((band) => band.partition)}::int[],
      ${orderedBands.map((band) => band.minPrice)}::numeric[],
      ${orderedBands.map((band) => band.maxPrice)}::numeric[]
    ) AS band (partition, low, high)
    LIMIT ${request.rowCount})`;
}

/** Returns a full page from the start of the sort index, or NULL if matches are too rare there. */
export function planCommonMatches(request: PageRequest): Plan {
  const { order, rowCount } = request;
  const { minPrice, maxPrice } = getPriceRange(request);
  const bounds: Condition[] = [];
  if (order.column === 'shownPrice' && minPrice) bounds.push(sql`shown_price >= ${minPrice}`);
  if (order.column === 'shownPrice' && maxPrice) bounds.push(sql`shown_price <= ${maxPrice}`);
  const entryCount = rowCount * SORT_SCAN_BUDGET;
  const sampleRequest = { ...request, rowCount: Math.ceil(rowCount * SORT_SAMPLE_SHARE) };
  const sample = scanSortIndex(sampleRequest, bounds, Math.ceil(entryCount * SORT_SAMPLE_SHARE));
  return sql`(
    SELECT array_agg(id) FROM unnest(${scanSortIndex(request, bounds, entryCount)}) AS id
    WHERE cardinality(${sample}) = ${sampleRequest.rowCount} HAVING count(*) = ${rowCount})`;
}

/** Sorts the matches among the few rows that `indexCondition` finds. Never NULL. */
export function planLookup(request: PageRequest, indexCondition: Condition): Plan {
  return selectFirstIds(request, selectMatches(request, indexCondition));
}

/** Returns the page's ids, and possibly those of some later matches. Never NULL. */
export function planRareMatches(request: PageRequest): Plan {
  const bands = getPriceBands(request.query.status ?? 'active', getPriceRange(request));
  const untokenized = planLookup(request, sql`search_tokens IS NULL AND search_status IS NOT NULL`);
  if (request.order.column === 'shownPrice')
    return sql`(${scanBandByBand(request, bands)} || ${untokenized})`;
  const tokenScan = scanTokenIndex(request, sql`${bands.map((band) => band.partition)}::int[]`);
  return sql`(coalesce(${tokenScan}, ${scanSortIndex(request, [], null)}) || ${untokenized})`;
}

import type { SearchQuery } from '@vanity/core/rules/search';
import type { SearchText } from '@vanity/core/rules/search-text';
import { sql, type RawBuilder } from 'kysely';
import {
  buildNumericCodeCondition,
  joinConditions,
  type Condition,
} from '../../db/search-condition.ts';
import { getTokenBands, type TokenBand } from '../../db/search-tokens.ts';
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

// Budgets are multiples of `rowCount`. A table row costs about as much as 25 index entries.
const SORT_SCAN_BUDGET = 500;
const TOKEN_SCAN_BUDGET = 25;
/** Lower, because the sort scan that follows it covers only one price band. */
const BAND_TOKEN_SCAN_BUDGET = 15;
/** A sort scan starts only if this share of its budget finds the same share of the page. */
const SORT_SAMPLE_SHARE = 0.125;
/** A term that constrains this many digits usually has too few matches for a sort scan. */
const MIN_SELECTIVE_DIGIT_COUNT = 3;

/** The columns that a search condition reads. Each sort index includes them. */
const FILTER_COLUMNS = sql`type, sale_mode, owner_verified, value, shown_price, patterns, plate_code, region`;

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
      SELECT id, ${sql.ref(request.order.column)} AS sort_key, ${FILTER_COLUMNS}
      FROM listings WHERE ${joinConditions([buildRangeCondition(request), ...bounds])}
      ORDER BY ${buildOrderBy(request)} LIMIT ${entryCount} OFFSET 0
    ) AS entries
    WHERE ${request.condition} ORDER BY ${buildOrderBy(request)} LIMIT ${request.rowCount})`;
}

/** Selects the matches among the rows that `indexCondition` finds, in no order. */
function selectMatches(request: PageRequest, indexCondition: Condition): RawBuilder<unknown> {
  return sql`
    SELECT id, ${sql.ref(request.order.column)} AS sort_key
    FROM (
      SELECT id, search_status, listed_at, ends_at, ${FILTER_COLUMNS}
      FROM listings WHERE ${indexCondition} OFFSET 0
    ) AS candidates
    WHERE ${buildRangeCondition(request)} AND ${request.condition}`;
}

function selectFirstIds(request: PageRequest, matches: RawBuilder<unknown>): Plan {
  return sql`ARRAY(
    SELECT id FROM (${matches}) AS matches
    ORDER BY ${buildOrderBy(request)} LIMIT ${request.rowCount})`;
}

/** Reads the matches through the GIN index, with one probe for each of `tokenSets`. */
function scanTokenIndex(
  request: PageRequest,
  tokenSets: RawBuilder<string[]>,
  budget: number,
): Plan {
  const matches = selectMatches(request, sql`search_tokens @> token_set::int[]`);
  const maxRowCount = request.rowCount * budget;
  return sql`(
    WITH found AS (
      SELECT id, sort_key FROM unnest(${tokenSets}) AS token_set, LATERAL (${matches}) AS matches
      LIMIT ${maxRowCount}
    )
    SELECT ${selectFirstIds(request, sql`TABLE found`)} FROM found HAVING count(*) < ${maxRowCount})`;
}

/**
 * Price depends on the digits, so matches can be rare in one price band and common in the next.
 * Each band therefore chooses its own scan. Bands are read in order until the page is full.
 */
function scanBandByBand(request: PageRequest, bands: TokenBand[]): Plan {
  const orderedBands = request.order.direction === 'asc' ? bands : bands.toReversed();
  const tokenScan = scanTokenIndex(request, sql`band."tokenSets"`, BAND_TOKEN_SCAN_BUDGET);
  const sortScan = scanSortIndex(request, [sql`shown_price BETWEEN band.low AND band.high`], null);
  return sql`ARRAY(
    SELECT unnest(coalesce(${tokenScan}, ${sortScan}))
    FROM json_to_recordset(${JSON.stringify(orderedBands)})
      AS band (low numeric, high numeric, "tokenSets" text[])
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
  const { query, text, order } = request;
  const isUntokenized: Condition = sql`search_tokens IS NULL AND search_status IS NOT NULL`;
  // The token scan misses these rows.
  const otherMatches = planLookup(
    request,
    text.term?.kind === 'digits'
      ? sql`${isUntokenized} OR ${buildNumericCodeCondition(text.term)}`
      : isUntokenized,
  );
  const bands = getTokenBands({ ...query, ...getPriceRange(request) }, text);
  if (order.column === 'shownPrice')
    return sql`(${scanBandByBand(request, bands)} || ${otherMatches})`;
  const tokenScan = scanTokenIndex(
    request,
    sql`${bands.flatMap((band) => band.tokenSets)}::text[]`,
    TOKEN_SCAN_BUDGET,
  );
  return sql`(coalesce(${tokenScan}, ${scanSortIndex(request, [], null)}) || ${otherMatches})`;
}

/** Counts the typed digits, and the letters that repeat an earlier one. */
function countConstrainedDigits({ term }: SearchText): number {
  if (term?.kind !== 'mask') return term?.digits.length ?? 0;
  return term.mask.replace(/[?*]/g, '').length - new Set(term.mask.match(/[XYZ]/g)).size;
}

/** Combines the plans in the order that is likely to be fastest. Never NULL. */
export function planPage(request: PageRequest): Plan {
  // A request for a later page suggests that the search has many matches.
  const expectsFewMatches =
    !request.after && countConstrainedDigits(request.text) >= MIN_SELECTIVE_DIGIT_COUNT;
  return expectsFewMatches
    ? planRareMatches(request)
    : sql`coalesce(${planCommonMatches(request)}, ${planRareMatches(request)})`;
}

import { SEARCH_SORTS } from '@vanity/core/rules/search';
import { parseSearchText } from '@vanity/core/rules/search-text';
import { addDuration, DAY_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { getIds } from '@vanity/server/db/expressions';
import { buildSearchCondition } from '@vanity/server/db/search-condition';
import { runTransaction } from '@vanity/server/db/transaction';
import { planCommonMatches, planRareMatches } from '@vanity/server/features/search/search-plans';
import { SORT_ORDERS } from '@vanity/server/features/search/sort-orders';
import { updateListings } from '@vanity/server/steps/listing-writes';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { placeBid } from '../support/marketplace.ts';
import {
  insertGeneratedListings,
  scanListings,
  searchArbitrary,
  toSearchQuery,
} from '../support/search-model.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const marketplace = setUpMarketplace();
let listings;

const pickEveryNth = (items, interval) => items.filter((_, index) => index % interval === 0);

function updateEveryNthListing(interval, changes) {
  const updates = pickEveryNth(listings, interval).map((listing) => ({ listing, changes }));
  return runTransaction(marketplace.context, (tx) => updateListings(tx, updates));
}

async function bidOnEveryNthAuction(interval, amount) {
  const bidder = await marketplace.createUser();
  const auctions = listings.filter(
    ({ status, startBid }) => status === 'active' && startBid && Number(startBid) < Number(amount),
  );
  await Promise.all(
    pickEveryNth(auctions, interval).map(async (auction) => {
      auction.highBid = (await placeBid(bidder, auction, amount)).highBid;
    }),
  );
}

beforeAll(async () => {
  const now = marketplace.clock.getNow();
  const seller = await marketplace.createUser();
  // Every plate is older than every phone number, as after a large import.
  listings = await insertGeneratedListings(marketplace, seller, 2000, ({ type, value }) =>
    addDuration(now, -(type === 'plate' ? DAY_MS : 0) - (Number(value) % 97)),
  );
  await updateEveryNthListing(5, { status: 'sold' });
  await updateEveryNthListing(17, { status: 'expired' });
  await updateEveryNthListing(19, { status: 'hidden' });
  // The first group of auctions gets its tokens back, and the second stays without.
  await bidOnEveryNthAuction(5, '8000.00');
  await marketplace.advanceClock(2 * MINUTE_MS);
  await bidOnEveryNthAuction(7, '70000.50');
});

async function fetchAllIds(query) {
  const ids = [];
  let cursor;
  do {
    const page = await marketplace.guest.call('GET /v1/listings', { query: { ...query, cursor } });
    expect(Object.keys(page)).toEqual(['items', 'nextCursor']);
    ids.push(...getIds(page.items));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

/** Returns the plan's ids, or null if it exceeded its budget. */
async function runPlan(createPlan, search, sort, rowCount, previousRow) {
  const query = { ...toSearchQuery(search), sort };
  const text = parseSearchText(query.q);
  const order = SORT_ORDERS[sort];
  const after = previousRow ? { key: order.getKey(previousRow), id: previousRow.id } : null;
  const condition = buildSearchCondition(query, text);
  const plan = createPlan({ query, text, condition, order, after, rowCount });
  return (await marketplace.db.selectNoFrom(plan.as('ids')).executeTakeFirst()).ids;
}

test.each([undefined, ...SEARCH_SORTS])(
  'search paged to the end equals a plain scan, with sort %s',
  async (sort) => {
    await fc.assert(
      fc.property(searchArbitrary, async (search) => {
        const expectedIds = getIds(scanListings(listings, search, sort));
        const limit = Math.min(100, 1 + Math.floor(expectedIds.length / 3));

        expect(await fetchAllIds({ ...toSearchQuery(search), sort, limit })).toEqual(expectedIds);
      }),
      { numRuns: 80, unbiased: true },
    );
  },
);

test.each([
  ['common', planCommonMatches, 200],
  ['rare', planRareMatches, 1000],
])(
  'the plan for %s matches finds a plain scan’s page from any cursor',
  async (_name, createPlan, numRuns) => {
    let fullPageCount = 0;
    await fc.assert(
      fc.property(
        searchArbitrary,
        fc.constantFrom(...SEARCH_SORTS),
        fc.constantFrom(1, 2, 3, 21),
        fc.nat(),
        async (search, sort, rowCount, offsetSeed) => {
          const matches = scanListings(listings, search, sort);
          const offset = offsetSeed % (1 + Math.floor(matches.length / 2));
          const ids = await runPlan(createPlan, search, sort, rowCount, matches[offset - 1]);
          fc.pre(ids !== null);

          const remainingIds = getIds(matches.slice(offset));
          expect(ids).toEqual(expect.arrayContaining(remainingIds.slice(0, rowCount)));
          expect(remainingIds).toEqual(expect.arrayContaining(ids));
          if (ids.length >= rowCount) fullPageCount++;
        },
      ),
      { numRuns, unbiased: true },
    );

    expect(fullPageCount).toBeGreaterThan(40);
  },
);

// With a page of one row, each price band holds more matches than the token scan's budget.
test.each(SEARCH_SORTS)(
  'the plan for rare matches finds the first row by %s when the token scan exceeds its budget',
  async (sort) => {
    const search = { term: {}, filters: {} };
    const matches = scanListings(listings, search, sort);

    for (let offset = 0; offset < matches.length; offset += 50) {
      const ids = await runPlan(planRareMatches, search, sort, 1, matches[offset - 1]);
      expect(ids).toContain(matches[offset].id);
    }
  },
);

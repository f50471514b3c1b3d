import { addDuration, MINUTE_MS, SECOND_MS } from '@vanity/core/rules/time';
import { selectListings } from '@vanity/server/db/listing-rows';
import { runTransaction } from '@vanity/server/db/transaction';
import { EVENT_BATCH_SIZE } from '@vanity/server/features/wishlist/alert-saved-searches.job';
import { updateListing } from '@vanity/server/steps/listing-writes';
import * as fc from 'fast-check';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { placeBid } from '../support/marketplace.ts';
import {
  insertGeneratedListings,
  scanListings,
  searchArbitrary,
  toSearchQuery,
} from '../support/search-model.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { editListing } from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
let seller;
let buyer;

beforeAll(async () => {
  seller = await marketplace.createUser('Test seller');
});
beforeEach(async () => {
  buyer = await marketplace.createUser('Test buyer');
});

const saveSearch = (savedQuery, user = buyer) =>
  user.call('POST /v1/wishlist', { body: { savedQuery } });
const publishListing = (fields) => marketplace.publishListing(seller, fields);

/** Fixes the publication time, which through the API would depend on the machine's speed. */
function publishDraftAt(id, time) {
  return runTransaction({ ...marketplace.context, getNow: () => time }, async (tx) => {
    const draft = await selectListings(tx).where('id', '=', id).executeTakeFirstOrThrow();
    await updateListing(tx, draft, { status: 'active' });
  });
}

async function listAlerts() {
  const { items } = await buyer.call('GET /v1/notifications');
  return items.filter(({ kind }) => kind === 'search_match');
}

async function listAlertsAfter(durationMs) {
  await marketplace.advanceClock(durationMs);
  return listAlerts();
}

test('a published match alerts the owner while the clock runs normally', async () => {
  const search = await saveSearch({ q: 'XYYX' });

  await publishListing({ value: '2332' });

  await expect
    .poll(listAlerts)
    .toMatchObject([{ refId: search.id, body: expect.stringContaining('2332') }]);
});

test('a listing that does not match sends no alert', async () => {
  await saveSearch({ q: 'XYYX' });

  await publishListing({ value: '2222' });

  expect(await listAlertsAfter(0)).toEqual([]);
});

test('the owner’s own listing sends no alert', async () => {
  await saveSearch({ type: 'plate' });

  await marketplace.publishListing(buyer);

  expect(await listAlertsAfter(0)).toEqual([]);
});

test('a listing published before the search was saved sends no alert', async () => {
  await publishListing();

  await saveSearch({ type: 'plate' });

  expect(await listAlertsAfter(0)).toEqual([]);
});

test('a draft alerts only when it is published', async () => {
  await saveSearch({ type: 'plate' });
  const draft = await publishListing({ publish: false });
  expect(await listAlertsAfter(MINUTE_MS)).toHaveLength(0);

  await editListing(seller, draft, { publish: true });

  expect(await listAlertsAfter(0)).toHaveLength(1);
});

test('a relisted match alerts again', async () => {
  await saveSearch({ type: 'plate' });
  const { id } = await publishListing();
  await marketplace.advanceClock(MINUTE_MS);

  await seller.call('POST /v1/listings/:id/end', { id });
  await seller.call('POST /v1/listings/:id/relist', { id });

  expect(await listAlertsAfter(0)).toHaveLength(2);
});

test('a price drop alerts only when it enters the price range', async () => {
  const listing = await publishListing({ price: '9000' });
  await saveSearch({ maxPrice: '5000' });
  await editListing(seller, listing, { price: '5000.01' });
  expect(await listAlertsAfter(MINUTE_MS)).toHaveLength(0);

  await editListing(seller, listing, { price: '5000' });

  expect(await listAlertsAfter(0)).toHaveLength(1);
});

test('a price drop within the price range sends no alert', async () => {
  const listing = await publishListing({ price: '5000' });
  await saveSearch({ maxPrice: '5000' });

  await editListing(seller, listing, { price: '4000' });

  expect(await listAlertsAfter(0)).toEqual([]);
});

test('a price that leaves the range and returns alerts only once', async () => {
  await saveSearch({ maxPrice: '5000' });
  const listing = await publishListing({ price: '5000' });
  const firstAlerts = await listAlertsAfter(MINUTE_MS);

  await editListing(seller, listing, { price: '9000' });
  await editListing(seller, listing, { price: '4000' });

  expect(firstAlerts).toHaveLength(1);
  expect(await listAlertsAfter(0)).toEqual(firstAlerts);
});

test('a bid that raises an auction into the price range sends no alert', async () => {
  await saveSearch({ minPrice: '20000' });
  const auction = await marketplace.publishAuction(seller);

  await placeBid(await marketplace.createUser(), auction, '20000');

  expect(await listAlertsAfter(0)).toEqual([]);
});

function importPlates(plateCode, rowCount, publish) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Ajman,${plateCode},${index + 1},9000`,
  );
  const text = ['emirate,code,number,price', ...rows].join('\n');
  return seller.call('POST /v1/imports/text', { query: { publish }, body: { text } });
}

function applyBulkAction({ rows }, body) {
  const listingIds = rows.map(({ listing }) => listing.id);
  return seller.call('POST /v1/me/listings/bulk', { body: { ...body, listingIds } });
}

test('an import that spans several job batches sends one alert', async () => {
  await saveSearch({ q: 'Ajman B' });

  await importPlates('B', EVENT_BATCH_SIZE + 1, true);

  expect(await listAlertsAfter(0)).toMatchObject([
    { body: `${EVENT_BATCH_SIZE + 1} numbers match a search you saved.` },
  ]);
});

test('a bulk publication sends one alert', async () => {
  await saveSearch({ q: 'Ajman C' });
  const drafts = await importPlates('C', 3, false);

  await applyBulkAction(drafts, { action: 'publish' });

  expect(await listAlertsAfter(0)).toMatchObject([{ body: '3 numbers match a search you saved.' }]);
});

test('a bulk reprice into the price range sends one alert', async () => {
  await saveSearch({ q: 'Ajman D', maxPrice: '5000' });
  const listings = await importPlates('D', 3, true);

  await applyBulkAction(listings, { action: 'reprice', percent: '-50' });

  expect(await listAlertsAfter(0)).toMatchObject([{ body: '3 numbers match a search you saved.' }]);
});

test('a burst lasts as long as each match closely follows the previous one', async () => {
  await saveSearch({ type: 'plate' });
  const now = marketplace.clock.getNow();

  for (const offsetMs of [0, 4 * SECOND_MS, 8 * SECOND_MS]) {
    const { id } = await publishListing({ publish: false });
    await publishDraftAt(id, addDuration(now, offsetMs));
    await marketplace.runDueJobs();
  }

  expect(await listAlerts()).toMatchObject([{ body: '3 numbers match a search you saved.' }]);
});

test('a later match gets its own alert while the first is unread', async () => {
  await saveSearch({ q: '246' });
  await publishListing({ value: '2462' });
  await marketplace.advanceClock(MINUTE_MS);

  await publishListing({ value: '2463' });

  expect(await listAlertsAfter(0)).toMatchObject([
    { body: expect.stringContaining('2463') },
    { body: expect.stringContaining('2462') },
  ]);
});

test('a removed search sends no alert', async () => {
  const { id } = await saveSearch({ type: 'plate' });
  await buyer.call('DELETE /v1/wishlist/:id', { id });

  await publishListing();

  expect(await listAlertsAfter(0)).toEqual([]);
});

test('each generated search gets one alert that counts the matches of a plain scan', async () => {
  const owners = [buyer, await marketplace.createUser(), await marketplace.createUser()];
  const searches = await fc.sample(searchArbitrary, { numRuns: 300, unbiased: true });
  const savedSearches = [];
  for (const [index, search] of searches.entries()) {
    const sort = index % 10 === 0 ? 'ending_soon' : undefined;
    const item = await saveSearch({ ...toSearchQuery(search), sort }, owners[index % 3]);
    savedSearches.push({ ...item, search, sort });
  }

  const now = marketplace.clock.getNow();
  const listings = await insertGeneratedListings(marketplace, seller, 600, () => now);
  await marketplace.runDueJobs();

  const alerts = await marketplace.db.selectFrom('notifications').selectAll().execute();
  for (const { id, savedQuery, search, sort } of savedSearches) {
    const matchCount = scanListings(listings, search, sort).length;
    const counts = alerts.filter(({ refId }) => refId === id).map(({ details }) => details.count);
    expect(counts, JSON.stringify(savedQuery)).toEqual(matchCount > 0 ? [matchCount] : []);
  }
});

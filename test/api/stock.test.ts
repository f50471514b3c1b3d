import { FIXED_PRICE_LIFETIME_MS } from '@vanity/core/rules/limits';
import { addDuration, DAY_MS, getDurationMs, getUaeDate } from '@vanity/core/rules/time';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  getListing,
  getNotificationKinds,
  getRefusal,
  PASSWORD,
  placeBid,
} from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  buildPlatesCsv,
  countListings,
  importFile,
  listOwnListings,
} from '../support/spreadsheets.ts';
import { submitDecision } from '../support/user-actions.ts';

const TWO_CHUNK_ROW_COUNT = 210;

const marketplace = setUpMarketplace();
let dealer;
beforeEach(async () => {
  dealer = await marketplace.createUser('Test dealer');
});

function applyBulkAction(body, idempotencyKey) {
  return dealer.call('POST /v1/me/listings/bulk', { body, idempotencyKey });
}

async function findDistinctPrices() {
  const rows = await marketplace.db
    .selectFrom('listings')
    .select('price')
    .distinct()
    .where('sellerId', '=', dealer.id)
    .orderBy('price')
    .execute();
  return rows.map(({ price }) => price);
}

describe('searching own listings', () => {
  let owner;
  beforeAll(async () => {
    owner = await marketplace.createUser();
    await importFile(
      owner,
      'emirate,code,number\nDubai,A,1221\nAjman,B,7123\nAbu Dhabi,50,116\n,,0501234567',
    );
    await marketplace.publishListing(owner, { value: '123' });
    await marketplace.publishListing(await marketplace.createUser(), { value: '1230' });
  });

  test.each([
    [{ q: '١٢٣' }, ['0501234567', '123', '7123']],
    [{ q: '123', status: 'active' }, ['123']],
    [{ q: 'Ajman' }, ['7123']],
    [{ q: 'A 12' }, ['1221']],
    [{ q: 'XYYX' }, ['1221']],
    [{ q: '50 116' }, ['116']],
    [{ q: '+971 50 123 4567' }, ['0501234567']],
  ])('%j finds %j', async (query, expectedValues) => {
    const listings = await listOwnListings(owner, query);

    expect(new Set(listings.map(({ value }) => value))).toEqual(new Set(expectedValues));
  });
});

describe('a bulk action', () => {
  test('publishes the drafts that it can and lists the others', async () => {
    const { rows } = await importFile(dealer, 'number,price\nAjman A 1,500\nAjman A 2,');

    const result = await applyBulkAction({ action: 'publish', filter: { status: 'draft' } });

    expect(result).toEqual({
      changedCount: 1,
      refused: [
        {
          listingId: rows[1].listing.id,
          number: rows[1].number,
          error: { code: 'required', field: 'price', message: 'Price: This is required.' },
        },
      ],
    });
    expect(await countListings(dealer)).toMatchObject({ active: 1, draft: 1 });
  });

  test('reprices a fixed price, a starting bid and a reserve', async () => {
    const fixed = await marketplace.publishListing(dealer, { price: '1001' });
    const auction = await marketplace.publishAuction(dealer, { reserve: '20000' });

    await applyBulkAction({
      action: 'reprice',
      percent: '-7.5',
      listingIds: [fixed.id, auction.id, fixed.id],
    });

    expect(await getListing(dealer, fixed)).toMatchObject({ price: '925.93' });
    expect(await getListing(dealer, auction)).toMatchObject({
      startBid: '9250.00',
      reserve: '18500.00',
    });
  });

  test('changes only the matches of its filter', async () => {
    const match = await marketplace.publishListing(dealer);
    await marketplace.publishListing(dealer);

    await applyBulkAction({ action: 'end', filter: { status: 'active', q: match.value } });

    expect(await listOwnListings(dealer, { status: 'expired' })).toMatchObject([{ id: match.id }]);
  });

  test('relists with endsAt applied only to auctions', async () => {
    const fixed = await marketplace.publishListing(dealer);
    const auction = await marketplace.publishAuction(dealer);
    await applyBulkAction({ action: 'end', filter: { status: 'active' } });
    const endsAt = addDuration(marketplace.clock.getNow(), 3 * DAY_MS);

    await applyBulkAction({ action: 'relist', endsAt, filter: { status: 'expired' } });

    expect(await getListing(dealer, fixed)).toMatchObject({ status: 'active', endsAt: null });
    expect(await getListing(dealer, auction)).toMatchObject({ status: 'active', endsAt });
  });

  test.each(['reprice', 'end'])('does not %s an auction with bids', async (action) => {
    const auction = await marketplace.publishAuction(dealer);
    await placeBid(await marketplace.createUser(), auction, '10000');

    const result = await applyBulkAction({ action, percent: '5', listingIds: [auction.id] });

    expect(result).toMatchObject({
      changedCount: 0,
      refused: [{ error: { code: 'listing_has_bids' } }],
    });
  });

  test('neither changes nor reveals another seller’s draft', async () => {
    const owner = await marketplace.createUser();
    const draft = await marketplace.publishListing(owner, { publish: false });

    const { refused } = await applyBulkAction({ action: 'publish', listingIds: [draft.id] });

    expect(refused).toMatchObject([{ number: null, error: { code: 'not_found' } }]);
    expect(await getListing(owner, draft)).toMatchObject({ status: 'draft' });
  });

  test.each([
    [{ action: 'end' }, 'listingIds'],
    [{ action: 'end', listingIds: [], filter: {} }, 'filter'],
    [{ action: 'reprice', filter: {} }, 'percent'],
    [{ action: 'reprice', percent: '-100', filter: {} }, 'percent'],
  ])('%j is refused for its field %s', async (body, field) => {
    expect(await getRefusal(applyBulkAction(body))).toMatchObject({ httpStatus: 400, field });
  });
});

describe('a reprice with an Idempotency-Key', () => {
  const repriceDrafts = () =>
    applyBulkAction({ action: 'reprice', percent: '10', filter: { status: 'draft' } }, 'key');
  beforeEach(async () => {
    await importFile(dealer, buildPlatesCsv('A', TWO_CHUNK_ROW_COUNT));
  });

  test('applies once, however it is repeated', async () => {
    const results = [
      ...(await Promise.all([repriceDrafts(), repriceDrafts()])),
      await repriceDrafts(),
    ];

    expect(results.map(({ changedCount }) => changedCount)).toEqual(
      Array(3).fill(TWO_CHUNK_ROW_COUNT),
    );
    expect(await findDistinctPrices()).toEqual(['1100.00']);
  });

  test('resumes after a chunk has failed', async () => {
    const { db } = marketplace;
    const { id } = await db
      .selectFrom('listings')
      .select('id')
      .where('sellerId', '=', dealer.id)
      .orderBy('listedAt')
      .orderBy('id')
      .executeTakeFirst();
    const { pool } = marketplace.context;
    await pool.query(
      `ALTER TABLE listings ADD CONSTRAINT last_row_fails CHECK (id <> '${id}' OR price = 1000)`,
    );
    await getRefusal(repriceDrafts());
    await pool.query('ALTER TABLE listings DROP CONSTRAINT last_row_fails');
    expect(await findDistinctPrices()).toEqual(['1000.00', '1100.00']);

    await repriceDrafts();

    expect(await findDistinctPrices()).toEqual(['1100.00']);
  });
});

test('the summary counts views and bids by UAE date', async () => {
  const now = marketplace.clock.getNow();
  const day = getUaeDate(addDuration(now, DAY_MS));
  await marketplace.advanceClock(getDurationMs(now, `${day}T01:00:00+04:00`));
  const auction = await marketplace.publishAuction(dealer, { durationMs: 5 * DAY_MS });
  const bidder = await marketplace.createUser();
  await getListing(bidder, auction);
  await placeBid(bidder, auction, '10000');
  await placeBid(await marketplace.createUser(), auction, '20000');
  await marketplace.advanceClock(DAY_MS);

  const { days } = await dealer.call('GET /v1/me/listings/summary');

  expect(days).toHaveLength(30);
  expect(days.slice(-2)).toEqual([
    { day, viewCount: 1, bidCount: 2 },
    { day: getUaeDate(marketplace.clock.getNow()), viewCount: 0, bidCount: 0 },
  ]);
});

test('the summary stops counting a voided bid', async () => {
  const { id } = await marketplace.publishAuction(dealer);
  for (const amount of ['10000', '20000'])
    await placeBid(await marketplace.createUser(), { id }, amount);
  const [bid] = (await dealer.call('GET /v1/listings/:id/bids', { id })).items;
  await submitDecision(await marketplace.createModerator(), 'bids/:id/void', bid);

  const { days } = await dealer.call('GET /v1/me/listings/summary');

  expect(days.reduce((sum, { bidCount }) => sum + bidCount, 0)).toBe(1);
});

test('the summary stops counting a deleted draft', async () => {
  const { id } = await marketplace.publishListing(dealer, { publish: false });
  await marketplace.publishListing(dealer, { publish: false });

  await dealer.call('DELETE /v1/listings/:id', { id });

  expect(await countListings(dealer)).toMatchObject({ draft: 1 });
});

test('two overlapping transactions both change a seller’s counts, and neither waits', async () => {
  const first = await marketplace.publishListing(dealer);
  const second = await marketplace.publishListing(dealer);

  await marketplace.db.transaction().execute(async (db) => {
    await db
      .updateTable('listings')
      .set({ status: 'expired' })
      .where('id', '=', first.id)
      .execute();
    await dealer.call('POST /v1/listings/:id/end', { id: second.id });
  });

  expect(await countListings(dealer)).toMatchObject({ active: 0, expired: 2 });
});

test('an imported stock does not fill the newest listings of Home', async () => {
  const earlierListing = await marketplace.publishListing(await marketplace.createUser());
  await importFile(dealer, buildPlatesCsv('H', 50), { publish: true });

  const { newest } = await marketplace.guest.call('GET /v1/home');

  expect(newest.map(({ id }) => id)).toContain(earlierListing.id);
});

test('an imported stock expires with one notification', async () => {
  await importFile(dealer, buildPlatesCsv('E', TWO_CHUNK_ROW_COUNT), { publish: true });

  await marketplace.advanceClock(FIXED_PRICE_LIFETIME_MS);

  const body = { email: dealer.email, password: PASSWORD };
  const returningDealer = marketplace.connectUser(
    await marketplace.guest.call('POST /v1/auth/sign-in', { body }),
  );
  expect(await countListings(returningDealer)).toMatchObject({ expired: TWO_CHUNK_ROW_COUNT });
  expect(await getNotificationKinds(returningDealer)).toEqual(['expired']);
});

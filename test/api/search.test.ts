import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { encodeCursor } from '@vanity/server/db/pagination';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { getRefusal, placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const getValues = (listings) => listings.map(({ value }) => value);
const searchListings = ({ guest }, query) => guest.call('GET /v1/listings', { query });
const findValues = async (marketplace, query) =>
  getValues((await searchListings(marketplace, query)).items);

describe('a fixed catalogue', () => {
  const marketplace = setUpMarketplace({ settings: { logLevel: 'silent' } });

  beforeAll(async () => {
    const { publishListing, publishAuction, createUser } = marketplace;
    const seller = await createUser();
    await publishListing(seller, { value: '7777', plateCode: 'A', price: '90000' });
    await publishListing(seller, { value: '17777', region: 'sharjah', price: '20000' });
    await publishListing(seller, { value: '116', plateCode: '50', price: '50000' });
    await publishListing(seller, { type: 'mobile', value: '0501234567', price: '3000' });
    await publishAuction(seller, { type: 'landline', value: '042501161', startBid: '500' });
    const auction = await publishAuction(seller, { value: '1221', durationMs: HOUR_MS });
    await placeBid(await createUser(), auction, '60000');
    await marketplace.createPaidSale({ value: '27777' });
    await publishListing(seller, { value: '37777', publish: false });
  });

  test.each([
    [{}, ['1221', '042501161', '0501234567', '116', '17777', '7777']],
    [{ q: '7777' }, ['7777', '17777']],
    [{ q: '7777', sort: 'newest' }, ['17777', '7777']],
    [{ q: 'دبي ٧٧٧٧' }, ['7777']],
    [{ q: 'a7777' }, ['7777']],
    [{ q: '50 116' }, ['116', '042501161']],
    [{ q: '+971 50 123 4567' }, ['0501234567']],
    [{ q: 'XYYX' }, ['1221']],
    [{ q: '*5?1?6*' }, ['042501161']],
    [{ q: '99999' }, []],
    [{ type: 'mobile' }, ['0501234567']],
    [{ pattern: 'palindrome' }, ['1221', '7777']],
    [{ saleMode: 'auction' }, ['1221', '042501161']],
    [{ region: 'sharjah' }, ['17777']],
    [{ plateCode: 'a' }, ['7777']],
    [{ digitCount: 3 }, ['116']],
    [{ prefix: '4' }, ['042501161']],
    [{ minPrice: '50,000', maxPrice: '٦٠٠٠٠' }, ['1221', '116']],
    [{ minPrice: '0', maxPrice: '500' }, ['042501161']],
    [{ minPrice: '60000', maxPrice: '100' }, []],
    [{ ownerVerified: true }, []],
    [{ status: 'sold', q: '7777' }, ['27777']],
    [{ sort: 'price_asc' }, ['042501161', '0501234567', '17777', '116', '1221', '7777']],
    [{ sort: 'price_desc' }, ['7777', '1221', '116', '17777', '0501234567', '042501161']],
    [{ sort: 'ending_soon' }, ['1221', '042501161']],
  ])('%j finds %j', async (query, expected) => {
    expect(await findValues(marketplace, query)).toEqual(expected);
  });

  test('unreadable text gets a hint and no listings', async () => {
    expect(await searchListings(marketplace, { q: "'; DROP %" })).toEqual({
      items: [],
      nextCursor: null,
      hint: expect.stringContaining('Try digits'),
    });
  });

  const id = '00000000-0000-4000-8000-000000000000';
  test.each([
    ['status', 'draft'],
    ['pattern', 'lucky'],
    ['sort', 'oldest'],
    ['minPrice', '1e3'],
    ['digitCount', 16],
    ['prefix', '%'],
    ['q', '7\0'],
    ['limit', 101],
    ['cursor', 'garbage'],
    ['cursor', encodeCursor({ isExact: false, key: '100.00', id })],
    ['cursor', encodeCursor({ isExact: false, key: '0000-01-01T00:00:00.000Z', id })],
  ])('%s=%j is refused, and the refusal names the field', async (field, value) => {
    expect(await getRefusal(searchListings(marketplace, { [field]: value }))).toMatchObject({
      httpStatus: 400,
      field,
    });
  });

  test('a mask that is open at both ends is refused when it times out', async () => {
    const refusal = await marketplace.db.transaction().execute(async (transaction) => {
      await sql`LOCK TABLE listing_view_totals`.execute(transaction);
      return getRefusal(searchListings(marketplace, { q: '*5?0?5*' }));
    });

    expect(refusal).toMatchObject({ code: 'search_too_broad', httpStatus: 400 });
  });

  describe('when the full query fails', () => {
    beforeAll(async () => {
      await sql`ALTER TABLE listings DROP COLUMN search_tokens`.execute(marketplace.db);
    });

    test('the fallback lists the active listings of the type, and says so', async () => {
      const page = await searchListings(marketplace, { type: 'plate', q: '99', status: 'sold' });

      expect(page.isFallback).toBe(true);
      expect(getValues(page.items)).toEqual(['1221', '116', '17777', '7777']);
    });

    test('the failure is reported', async () => {
      marketplace.reportedErrors.length = 0;

      await searchListings(marketplace, { q: '99' });

      expect(marketplace.reportedErrors[0].message).toContain('search_tokens');
    });
  });
});

describe('a changing catalogue', () => {
  const marketplace = setUpMarketplace();
  let seller;
  let bidder;

  beforeAll(async () => {
    [seller, bidder] = await Promise.all([marketplace.createUser(), marketplace.createUser()]);
  });

  test('a listing published between two pages causes no repeat and no skip', async () => {
    for (const value of ['4441', '4442', '4443'])
      await marketplace.publishListing(seller, { value });
    const query = { q: '444', limit: 2 };

    const { items, nextCursor: cursor } = await searchListings(marketplace, query);
    await marketplace.publishListing(seller, { value: '444' });

    expect(getValues(items)).toEqual(['4443', '4442']);
    expect(await findValues(marketplace, { ...query, cursor })).toEqual(['4441']);
  });

  test('a repriced listing is found at its new price', async () => {
    const { id } = await marketplace.publishListing(seller, { value: '555', price: '900000' });

    await seller.call('PATCH /v1/listings/:id', { id, body: { price: '300' } });

    expect(await findValues(marketplace, { q: '555', maxPrice: '300' })).toEqual(['555']);
  });

  test('a draft is found by the number that it is published with', async () => {
    const { id } = await marketplace.publishListing(seller, { value: '123', publish: false });

    await seller.call('PATCH /v1/listings/:id', { id, body: { value: '987', publish: true } });

    expect(await findValues(marketplace, { q: '98*' })).toEqual(['987']);
  });

  test('an auction is found at its high bid, both at once and after bidding pauses', async () => {
    const auction = await marketplace.publishAuction(seller, { value: '666' });
    const query = { q: '66?', minPrice: '800000' };

    await placeBid(bidder, auction, '800000');
    expect(await findValues(marketplace, query)).toEqual(['666']);

    await marketplace.advanceClock(2 * MINUTE_MS);
    expect(await findValues(marketplace, query)).toEqual(['666']);
  });

  test('a won, unpaid auction leaves search', async () => {
    await placeBid(bidder, await marketplace.publishAuction(seller, { value: '888' }), '10000');

    await marketplace.advanceClock(DAY_MS);

    expect(await findValues(marketplace, { q: '888' })).toEqual([]);
  });

  test('Home lists running auctions, the one that ends soonest first', async () => {
    await marketplace.advanceClock(DAY_MS);
    await marketplace.publishAuction(seller, { value: '21', durationMs: 2 * HOUR_MS });
    await marketplace.publishAuction(seller, { value: '22', durationMs: HOUR_MS });

    const { endingSoon } = await marketplace.guest.call('GET /v1/home');

    expect(getValues(endingSoon)).toEqual(['22', '21']);
  });

  test('one seller cannot fill Newest on Home', async () => {
    const dealer = await marketplace.createUser('Test dealer');
    await marketplace.publishListing(seller, { value: '31' });
    for (let value = 101; value <= 130; value++)
      await marketplace.publishListing(dealer, { value: String(value) });

    const { newest } = await marketplace.guest.call('GET /v1/home');

    expect(getValues(newest).slice(0, 5)).toEqual(['130', '129', '128', '127', '31']);
  });
});

import { addDuration, DAY_MS } from '@vanity/core/rules/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { buyListing, getRefusal, placeBid, setMaxBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  createFileForm,
  editListing,
  openConversation,
  sendMessage,
  sendOffer,
} from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
let seller;
let buyer;

beforeAll(async () => {
  [seller, buyer] = await Promise.all([marketplace.createUser(), marketplace.createUser()]);
});

async function fetchJson(path, options) {
  return (await fetch(`${marketplace.url}/v1${path}`, options)).json();
}

describe('a JSON number', () => {
  test('is read as a listing’s price, value and plate code', async () => {
    const fields = { price: 499_999_999.99, value: 116, plateCode: 50 };

    expect(await marketplace.publishListing(seller, fields)).toMatchObject({
      price: '499999999.99',
      value: '116',
      plateCode: '50',
    });
  });

  test('is read as an auction’s terms', async () => {
    const fields = { startBid: 1000, reserve: 2000.5, minIncrement: 0.07 };

    expect(await marketplace.publishAuction(seller, fields)).toMatchObject({
      startBid: '1000.00',
      reserve: '2000.50',
      minIncrement: '0.07',
    });
  });

  test.each([
    ['bid', placeBid],
    ['maximum', setMaxBid],
  ])('is read as a %s', async (_kind, submitAmount) => {
    const auction = await marketplace.publishAuction(seller);

    expect((await submitAmount(buyer, auction, 10_000)).highBid).toBe('10000.00');
  });

  test('is read as the price that the buyer saw', async () => {
    const { id } = await marketplace.publishListing(seller);

    expect((await buyListing(buyer, { id, price: 10_000 })).amount).toBe('10000.00');
  });

  test('is read as an offer', async () => {
    const conversation = await openConversation(buyer, await marketplace.publishListing(seller));

    expect((await sendOffer(buyer, conversation, 5000)).amount).toBe('5000.00');
  });

  test('is read as a saved search’s price range', async () => {
    const body = { savedQuery: { minPrice: 100, maxPrice: 5000 } };

    const { savedQuery } = await buyer.call('POST /v1/wishlist', { body });

    expect(savedQuery).toEqual({ minPrice: '100.00', maxPrice: '5000.00' });
  });

  test.each([1000.005, 1000.1 + 0.2, 1e21, -5])(
    '%d is refused and never rounded',
    async (price) => {
      expect(await getRefusal(marketplace.publishListing(seller, { price }))).toMatchObject({
        code: 'invalid_amount',
        field: 'price',
      });
    },
  );
});

describe('null', () => {
  test('in an optional field is read as omitted', async () => {
    const conversation = await openConversation(buyer, await marketplace.publishListing(seller));

    const message = await sendMessage(buyer, conversation, { text: 'Hello', offerAmount: null });

    expect(message).toMatchObject({ text: 'Hello', offer: null });
  });

  test('in a nested optional field is read as omitted', async () => {
    const body = { listingId: null, savedQuery: { q: '786', type: null, digitCount: null } };

    expect((await buyer.call('POST /v1/wishlist', { body })).savedQuery).toEqual({ q: '786' });
  });

  test('in a required field is refused as missing', async () => {
    expect(await getRefusal(marketplace.publishListing(seller, { value: null }))).toMatchObject({
      code: 'missing_field',
      field: 'value',
    });
  });

  test('clears a nullable field', async () => {
    const auction = await marketplace.publishAuction(seller, { reserve: '20000' });

    expect((await editListing(seller, auction, { reserve: null })).reserve).toBeNull();
  });
});

describe('an empty query parameter', () => {
  test('of a read is ignored', async () => {
    const { id, value } = await marketplace.publishListing(seller);

    const page = await fetchJson(`/listings?q=${value}&type=&minPrice=&sort=&cursor=&limit=`);

    expect(page).toMatchObject({ items: [{ id }], nextCursor: null });
  });

  test('of a write is refused', async () => {
    const body = createFileForm('emirate,number,price\nDubai,123,5000', 'stock.csv');

    const request = seller.call('POST /v1/imports', { query: { dryRun: '' }, body });

    expect(await getRefusal(request)).toMatchObject({ code: 'invalid_field', field: 'dryRun' });
  });
});

test.each([undefined, '', 'null', '{}'])('the JSON body %j has no fields', async (body) => {
  const headers = { authorization: `Bearer ${buyer.token}`, 'content-type': 'application/json' };

  expect(await fetchJson('/notifications/read', { method: 'POST', headers, body })).toEqual({});
});

test.each([
  ['10:30Z', '10:30:00.000Z'],
  ['14:30:15+04:00', '10:30:15.000Z'],
  ['10:30:15.123456+00:00', '10:30:15.123Z'],
])('the ISO 8601 time %s is read as %s', async (time, expectedTime) => {
  const date = addDuration(marketplace.clock.getNow(), 2 * DAY_MS).slice(0, 10);

  const { endsAt } = await marketplace.publishAuction(seller, { endsAt: `${date}T${time}` });

  expect(endsAt).toBe(`${date}T${expectedTime}`);
});

test.each([
  ['limit=101', '100'],
  ['region=Dubai', '"dubai"'],
])('the refusal of ?%s names %s as expected', async (query, expectedText) => {
  expect((await fetchJson(`/listings?${query}`)).error.detail).toContain(expectedText);
});

test('a bid under the lowest price is told the auction’s minimum', async () => {
  const auction = await marketplace.publishAuction(seller);

  expect(await getRefusal(placeBid(buyer, auction, '1'))).toMatchObject({
    code: 'bid_too_low',
    minimum: '10000.00',
  });
});

test.each([
  ['ar-AE,en', 'Arabic'],
  ['ar_AE', 'Arabic'],
  ['AR', 'Arabic'],
  ['en;q=0.2,ar;q=0.9', 'Arabic'],
  ['fr,ar;q=0.5', 'Arabic'],
  ['en-US,ar', 'Latin'],
  ['ar;q=0', 'Latin'],
  ['fr', 'Latin'],
  ['*', 'Latin'],
])('Accept-Language %j gives a refusal in %s script', async (language, script) => {
  const { error } = await fetchJson('/me', { headers: { 'accept-language': language } });

  expect(error.message).toMatch(new RegExp(`^\\p{Script=${script}}`, 'u'));
});

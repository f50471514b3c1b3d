import { MAX_SAVED_SEARCHES } from '@vanity/core/rules/limits';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { getRefusal } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { submitDecision } from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
let seller;
let buyer;

beforeAll(async () => {
  seller = await marketplace.createUser('Test seller');
});
beforeEach(async () => {
  buyer = await marketplace.createUser('Test buyer');
});

const saveItem = (body) => buyer.call('POST /v1/wishlist', { body });
const listItems = async (query) => (await buyer.call('GET /v1/wishlist', { query })).items;
const saveNewListing = async () =>
  saveItem({ listingId: (await marketplace.publishListing(seller)).id });

test('a saved listing shows its price now and its price when it was saved', async () => {
  const { listingId } = await saveNewListing();

  await seller.call('PATCH /v1/listings/:id', { id: listingId, body: { price: '9000' } });

  expect(await listItems()).toMatchObject([
    { savedPrice: '10000.00', listing: { id: listingId, price: '9000.00' } },
  ]);
});

test('a saved listing stays in the wishlist when it is sold', async () => {
  const { listingId } = await saveNewListing();

  await seller.call('POST /v1/listings/:id/mark-sold', { id: listingId });

  expect(await listItems()).toMatchObject([{ listing: { status: 'sold' } }]);
});

test('a hidden listing is left out of the wishlist', async () => {
  const { listingId } = await saveNewListing();
  const moderator = await marketplace.createModerator();

  await submitDecision(moderator, 'listings/:id/hide', { id: listingId });

  expect(await listItems()).toEqual([]);
});

test('saving a listing twice at once keeps one item', async () => {
  const { id: listingId } = await marketplace.publishListing(seller);

  await Promise.all([saveItem({ listingId }), saveItem({ listingId })]);

  expect(await buyer.call('GET /v1/wishlist/listing-ids')).toEqual({ listingIds: [listingId] });
});

test('saving a search again in another spelling returns the first item', async () => {
  const item = await saveItem({ savedQuery: { q: '7777', maxPrice: '5,000' } });

  expect(await saveItem({ savedQuery: { maxPrice: '5000', q: ' 7777' } })).toEqual(item);
});

test('the wishlist can be filtered by kind', async () => {
  const listingItem = await saveNewListing();
  const searchItem = await saveItem({ savedQuery: { q: 'XYYX' } });

  expect(await listItems({ kind: 'listing' })).toEqual([listingItem]);
  expect(await listItems({ kind: 'search' })).toEqual([searchItem]);
});

test.each(['id', 'listingId'])('an item can be removed by its %s', async (idField) => {
  const item = await saveNewListing();

  await buyer.call('DELETE /v1/wishlist/:id', { id: item[idField] });

  expect(await listItems()).toEqual([]);
});

test('another user cannot remove an item', async () => {
  const item = await saveNewListing();

  await seller.call('DELETE /v1/wishlist/:id', { id: item.id });

  expect(await listItems()).toEqual([item]);
});

test('a draft cannot be saved', async () => {
  const draft = await marketplace.publishListing(seller, { publish: false });

  expect(await getRefusal(saveItem({ listingId: draft.id }))).toMatchObject({ code: 'not_found' });
});

test.each([
  [{}, 'missing_field'],
  [{ savedQuery: { q: 'hello' } }, 'unreadable_search'],
  [{ savedQuery: { maxPrice: 'cheap' } }, 'invalid_amount'],
])('the body %j is refused with %s', async (body, code) => {
  expect(await getRefusal(saveItem(body))).toMatchObject({ code, httpStatus: 400 });
});

test('a search past the limit of saved searches is refused', async () => {
  for (let value = 1; value <= MAX_SAVED_SEARCHES; value++)
    await saveItem({ savedQuery: { q: String(value) } });

  expect(await getRefusal(saveItem({ savedQuery: { q: '7777' } }))).toMatchObject({
    code: 'wishlist_full',
    maximum: MAX_SAVED_SEARCHES,
  });
});

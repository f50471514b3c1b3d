import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkAcceptsOffers,
  checkAuctionEnd,
  checkCanBid,
  checkCanBuy,
  checkCanChangeTerms,
  checkCanEdit,
  checkCanWithdraw,
  getShownPrice,
  HOLD_KINDS,
  isHeld,
  isListingVisible,
  SALE_MODES,
} from './listings.ts';
import { addDuration, DAY_MS, MINUTE_MS } from './time.ts';
import { LISTING_STATUSES } from './transitions.ts';

const NOW = '2030-01-01T12:00:00.000Z';
const BUYER = { id: 'buyer', status: 'active', isBuyingRestricted: false };
const AUCTION = {
  sellerId: 'seller',
  status: 'active',
  saleMode: 'auction',
  bidCount: 0,
  endsAt: addDuration(NOW, 1),
  holdKind: null,
  holdExpiresAt: null,
};

const futureTimes = fc.integer({ min: 1, max: DAY_MS }).map((delayMs) => addDuration(NOW, delayMs));

function generateActiveListings(fields) {
  return fc
    .record({ saleMode: fc.constantFrom(...SALE_MODES), endsAt: futureTimes, ...fields })
    .map((listing) => ({ ...AUCTION, ...listing }));
}

test('an auction takes a bid one millisecond before its end', () => {
  expect(checkCanBid(AUCTION, BUYER, NOW)).toBeNull();
});

test.each([
  ['auction_ended', { endsAt: NOW }, {}],
  ['not_an_auction', { saleMode: 'fixed' }, {}],
  ['listing_not_active', { status: 'expired' }, {}],
  ['listing_held', { holdKind: 'offer' }, {}],
  ['own_listing', {}, { id: 'seller' }],
  ['account_suspended', {}, { status: 'suspended' }],
  ['buying_restricted', {}, { isBuyingRestricted: true }],
])('a bid is refused with %s', (code, listingFields, buyerFields) => {
  const listing = { ...AUCTION, ...listingFields };
  expect(checkCanBid(listing, { ...BUYER, ...buyerFields }, NOW)).toEqual({ code });
});

test('only a fixed-price listing can be bought', () => {
  expect(checkCanBuy({ ...AUCTION, saleMode: 'fixed', endsAt: null }, BUYER, NOW)).toBeNull();
  expect(checkCanBuy(AUCTION, BUYER, NOW)).toEqual({ code: 'not_fixed_price' });
});

test('a checkout hold ends at its expiry time', () => {
  const listing = { ...AUCTION, holdKind: 'checkout', holdExpiresAt: NOW };
  expect(isHeld(listing, addDuration(NOW, -1))).toBe(true);
  expect(isHeld(listing, NOW)).toBe(false);
});

test('a held listing refuses every purchase and change of terms', async () => {
  const heldListings = generateActiveListings({
    holdKind: fc.constantFrom(...HOLD_KINDS),
    holdExpiresAt: fc.option(futureTimes),
  });
  await fc.assert(
    fc.property(heldListings, (listing) => {
      expect([
        checkCanBid(listing, BUYER, NOW),
        checkCanBuy(listing, BUYER, NOW),
        checkAcceptsOffers(listing, NOW),
        checkCanChangeTerms(listing, NOW),
        checkCanWithdraw(listing, NOW),
      ]).not.toContain(null);
    }),
  );
});

test.each(
  [checkAcceptsOffers, checkCanChangeTerms, checkCanWithdraw].map((rule) => [rule.name, rule]),
)('%s allows an active listing exactly when it has no bids', async (_name, checkListing) => {
  await fc.assert(
    fc.property(generateActiveListings({ bidCount: fc.nat(3) }), (listing) => {
      expect(checkListing(listing, NOW) === null).toBe(listing.bidCount === 0);
    }),
  );
});

test('sold and hidden listings cannot be edited', () => {
  expect(LISTING_STATUSES.filter((status) => checkCanEdit({ status }))).toEqual(['sold', 'hidden']);
});

test.each([
  ['a guest', ['draft', 'hidden'], null],
  ['a buyer', ['draft', 'hidden'], { id: 'buyer', role: 'user' }],
  ['a moderator', ['draft'], { id: 'moderator', role: 'moderator' }],
  ['the seller', [], { id: 'seller', role: 'user' }],
])('the statuses that %s cannot see are %j', (_name, expected, viewer) => {
  const isInvisible = (status) => !isListingVisible({ ...AUCTION, status }, viewer);
  expect(LISTING_STATUSES.filter(isInvisible)).toEqual(expected);
});

test.each([
  [MINUTE_MS / 2, false],
  [MINUTE_MS, true],
  [30 * DAY_MS, true],
  [30 * DAY_MS + MINUTE_MS, false],
])('an auction of %i ms is allowed: %s', (durationMs, expected) => {
  expect(checkAuctionEnd(addDuration(NOW, durationMs), NOW) === null).toBe(expected);
});

test('the shown price is the fixed price, else the high bid, else the starting bid', () => {
  expect(getShownPrice({ price: '9.00', highBid: null, startBid: null })).toBe('9.00');
  expect(getShownPrice({ price: null, highBid: '8.00', startBid: '7.00' })).toBe('8.00');
  expect(getShownPrice({ price: null, highBid: null, startBid: '7.00' })).toBe('7.00');
});

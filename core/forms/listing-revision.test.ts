import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDuration, DAY_MS, SECOND_MS } from '../rules/time.ts';
import { decideRevision } from './listing-revision.ts';

const NOW = '2027-01-01T00:00:00.000Z';
const AUCTION = {
  sellerId: 'seller',
  status: 'active',
  type: 'plate',
  value: '7777',
  plateCode: 'A',
  region: 'dubai',
  saleMode: 'auction',
  price: null,
  startBid: '5000.00',
  reserve: '9000.00',
  minIncrement: null,
  endsAt: addDuration(NOW, 10 * SECOND_MS),
  description: '',
  bidCount: 0,
  holdKind: null,
  holdExpiresAt: null,
};
const EXPIRED_AUCTION = {
  ...AUCTION,
  status: 'expired',
  bidCount: 1,
  endsAt: addDuration(NOW, -DAY_MS),
};

const termsPatch = fc.oneof(
  fc.record({ startBid: fc.integer({ min: 2, max: 4999 }).map(String) }),
  fc.record({ reserve: fc.option(fc.integer({ min: 9001, max: 1e8 }).map(String)) }),
  fc.record({ minIncrement: fc.integer({ min: 1, max: 1000 }).map(String) }),
  fc.record({
    endsAt: fc.integer({ min: 1, max: 30 }).map((days) => addDuration(NOW, days * DAY_MS)),
  }),
  fc.constant({ saleMode: 'fixed', price: '5000' }),
);

test.each([
  ['an auction with bids', 'listing_has_bids', { ...AUCTION, bidCount: 1 }],
  ['an expired auction with bids', 'listing_has_bids', EXPIRED_AUCTION],
  ['a held listing', 'listing_held', { ...AUCTION, holdKind: 'offer' }],
])('%s refuses any change of terms with %s', async (_name, code, listing) => {
  await fc.assert(
    fc.property(termsPatch, (patch) => {
      expect(decideRevision(listing, patch, null, NOW)).toEqual({ code });
    }),
  );
});

test('a listing with no bid and a lapsed hold accepts any change of terms', async () => {
  const listing = { ...AUCTION, holdKind: 'checkout', holdExpiresAt: NOW };
  await fc.assert(
    fc.property(termsPatch, (patch) => {
      expect(decideRevision(listing, patch, null, NOW)).toMatchObject({ hasChangedTerms: true });
    }),
  );
});

test('the stored terms in another spelling are not a change', () => {
  const patch = {
    value: '٧٧٧٧',
    plateCode: 'a',
    startBid: '5,000',
    endsAt: '2027-01-01T04:00:10+04:00',
  };

  expect(decideRevision({ ...AUCTION, bidCount: 1 }, patch, null, NOW)).toMatchObject({
    hasChangedTerms: false,
  });
});

test('the description can change in the last seconds of an auction with bids', () => {
  const revision = decideRevision({ ...AUCTION, bidCount: 1 }, { description: 'New' }, null, NOW);

  expect(revision.values.description).toBe('New');
});

test.each([
  { value: '8888' },
  { plateCode: null },
  { region: 'ajman' },
  { type: 'mobile', value: '0501234567' },
])('a published listing refuses the number change %j', (patch) => {
  expect(decideRevision(AUCTION, patch, null, NOW)).toEqual({
    code: 'number_locked',
    field: 'value',
  });
});

test('a draft can change its number', () => {
  const revision = decideRevision({ ...AUCTION, status: 'draft' }, { value: '8888' }, null, NOW);

  expect(revision.values.value).toBe('8888');
});

test('relisting an auction requires a future endsAt', () => {
  expect(decideRevision(EXPIRED_AUCTION, {}, 'relist', NOW)).toEqual({
    code: 'invalid_auction_end',
    field: 'endsAt',
  });
});

test('relisting can change the terms of an auction that had bids', () => {
  const revision = decideRevision(
    EXPIRED_AUCTION,
    { saleMode: 'fixed', price: '8000' },
    'relist',
    NOW,
  );

  expect(revision.values).toMatchObject({ price: '8000.00', reserve: null, endsAt: null });
});

test.each([
  ['sold', null, 'listing_not_editable'],
  ['hidden', null, 'listing_not_editable'],
  ['hidden', 'publish', 'listing_not_draft'],
  ['hidden', 'relist', 'listing_not_expired'],
  ['active', 'relist', 'listing_not_expired'],
])('status %s refuses activation %s with %s', (status, activation, code) => {
  expect(decideRevision({ ...AUCTION, status }, {}, activation, NOW)).toEqual({ code });
});

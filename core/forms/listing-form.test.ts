import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDuration, DAY_MS, MINUTE_MS, SECOND_MS } from '../rules/time.ts';
import { validateListingForm } from './listing-form.ts';

const NOW = '2027-01-01T00:00:00.000Z';
const DRAFT_MODE = { isDraft: true };
const PUBLISH_MODE = { isDraft: false, auctionStart: NOW };
const FIXED_INPUT = { type: 'plate', value: '7777', saleMode: 'fixed', price: '10000' };
const AUCTION_INPUT = {
  ...FIXED_INPUT,
  saleMode: 'auction',
  startBid: '5000',
  endsAt: addDuration(NOW, DAY_MS),
};
const BLANK_VALUES = [undefined, null, '', ' ', '\u200f'];

test('typed values are converted to their stored form', () => {
  const input = {
    ...FIXED_INPUT,
    value: '٧٧٧٧',
    plateCode: 'aa',
    price: '١٠٬١٠٠٫٥ د.إ',
    description: ' Rare ',
  };

  expect(validateListingForm(input, PUBLISH_MODE).values).toEqual({
    type: 'plate',
    value: '7777',
    plateCode: 'AA',
    region: 'dubai',
    saleMode: 'fixed',
    price: '10100.50',
    startBid: null,
    reserve: null,
    minIncrement: null,
    endsAt: null,
    description: 'Rare',
  });
});

test('validated values validate to themselves', async () => {
  const amount = fc.integer({ min: 2, max: 500_000_000 }).map(String);
  const number = fc.oneof(
    fc.record({
      type: fc.constant('plate'),
      value: fc.stringMatching(/^[1-9]\d{0,4}$/),
      plateCode: fc.stringMatching(/^[a-zA-Z0-9]{0,2}$/),
    }),
    fc.record({
      type: fc.constantFrom('mobile', 'landline'),
      value: fc.stringMatching(/^\+?[1-9]\d{7,14}$/),
    }),
  );
  const terms = fc.record({
    saleMode: fc.constantFrom('fixed', 'auction'),
    price: amount,
    startBid: amount,
    description: fc.string(),
  });
  await fc.assert(
    fc.property(number, terms, (numberInput, termsInput) => {
      const { values } = validateListingForm(
        { ...AUCTION_INPUT, ...numberInput, ...termsInput },
        PUBLISH_MODE,
      );

      expect(validateListingForm(values, PUBLISH_MODE)).toEqual({ values, refusals: null });
    }),
  );
});

test('a fixed-price listing ignores any text in the auction fields', async () => {
  await fc.assert(
    fc.property(fc.string(), (text) => {
      const input = { ...FIXED_INPUT, startBid: text, reserve: text, endsAt: text };

      expect(validateListingForm(input, PUBLISH_MODE)).toEqual(
        validateListingForm(FIXED_INPUT, PUBLISH_MODE),
      );
    }),
  );
});

test.each(BLANK_VALUES)('a blank reserve (%j) means no reserve', (reserve) => {
  const { values } = validateListingForm({ ...AUCTION_INPUT, reserve }, PUBLISH_MODE);

  expect(values).toMatchObject({ reserve: null });
});

test.each(BLANK_VALUES)('a blank price (%j) cannot be published', (price) => {
  const { refusals } = validateListingForm({ ...FIXED_INPUT, price }, PUBLISH_MODE);

  expect(refusals).toEqual({ price: { code: 'required', field: 'price' } });
});

test('a draft may omit its price', () => {
  expect(validateListingForm({ ...FIXED_INPUT, price: '' }, DRAFT_MODE).refusals).toBeNull();
});

test('every invalid field is reported at once', () => {
  const input = { ...FIXED_INPUT, value: '012', plateCode: 'ABC', price: '1e5' };

  expect(Object.keys(validateListingForm(input, PUBLISH_MODE).refusals)).toEqual([
    'value',
    'plateCode',
    'price',
  ]);
});

test.each([
  ['startBid', 'price_out_of_range', '1.99'],
  ['startBid', 'price_out_of_range', '500000000.01'],
  ['startBid', 'invalid_amount', '10.005'],
  ['reserve', 'reserve_below_start', '4999.99'],
  ['minIncrement', 'amount_not_positive', '0'],
  ['endsAt', 'required', null],
  ['endsAt', 'invalid_auction_end', addDuration(NOW, 30 * SECOND_MS)],
  ['endsAt', 'invalid_auction_end', addDuration(NOW, 30 * DAY_MS + MINUTE_MS)],
  ['description', 'text_too_long', 'a'.repeat(501)],
])('an auction refuses %s with %s (case %#)', (field, code, text) => {
  const { refusals } = validateListingForm({ ...AUCTION_INPUT, [field]: text }, PUBLISH_MODE);

  expect(refusals).toEqual({ [field]: expect.objectContaining({ code, field }) });
});

test.each([
  ['reserve', '5000'],
  ['endsAt', addDuration(NOW, MINUTE_MS)],
  ['endsAt', addDuration(NOW, 30 * DAY_MS)],
  ['description', '🚗'.repeat(500)],
])('an auction accepts %s at its limit (case %#)', (field, text) => {
  expect(
    validateListingForm({ ...AUCTION_INPUT, [field]: text }, PUBLISH_MODE).refusals,
  ).toBeNull();
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormatters } from '../locales/format.ts';
import { createStepFunction, decideBid } from '../rules/bidding.ts';
import { toMoney } from '../rules/money.ts';
import { isRefusal } from '../rules/refusal.ts';
import { validateBidForm } from './bid-form.ts';

const CONSTRAINTS = { kind: 'plain', minimum: '10100.00', ownMaximum: null };

test.each([
  ['10100', '10100.00'],
  ['AED 10,150', '10150.00'],
  ['١٠٬١٠٠٫٥٠', '10100.50'],
])('%j is read as %s', (amount, expected) => {
  expect(validateBidForm({ amount }, CONSTRAINTS).values).toEqual({ amount: expected });
});

test.each([
  ['', { code: 'required' }],
  ['1e5', { code: 'invalid_amount' }],
  ['10100.001', { code: 'invalid_amount' }],
  ['500000001', { code: 'price_out_of_range' }],
  ['1', { code: 'bid_too_low', minimum: '10100.00' }],
  ['10,050', { code: 'bid_too_low', minimum: '10100.00' }],
])('%j is refused with %j', (amount, expected) => {
  expect(validateBidForm({ amount }, CONSTRAINTS).refusals).toMatchObject({ amount: expected });
});

test('the form refuses what the bid rule refuses, in either language', async () => {
  const leader = { bidderId: 'leader', price: '10000.00', maximum: '10200.00' };
  const requests = fc.record({
    bidderId: fc.constantFrom('leader', 'rival'),
    kind: fc.constantFrom('plain', 'maximum'),
    amount: fc.integer({ min: 1_000_000, max: 1_030_000 }).map((fils) => toMoney(fils / 100)),
  });
  const formatters = fc.constantFrom(createFormatters('ar'), createFormatters('en'));
  await fc.assert(
    fc.property(requests, formatters, (request, { formatMoney }) => {
      const ownMaximum = request.bidderId === leader.bidderId ? leader.maximum : null;
      const { refusals } = validateBidForm(
        { amount: formatMoney(request.amount) },
        { ...CONSTRAINTS, kind: request.kind, ownMaximum },
      );

      const terms = { startBid: '10000.00', reserve: null };
      const outcome = decideBid(terms, leader, request, createStepFunction(null));
      expect(refusals).toEqual(isRefusal(outcome) ? { amount: outcome } : null);
    }),
  );
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkTransition,
  LISTING_TRANSITIONS,
  OFFER_TRANSITIONS,
  ORDER_TRANSITIONS,
} from './transitions.ts';

/** Generates the statuses that result from attempting random transitions, joined by spaces. */
function generateHistories(transitions, initialStatus) {
  const attemptsArbitrary = fc.array(fc.constantFrom(...Object.values(transitions)), {
    maxLength: 20,
    size: 'max',
  });
  return attemptsArbitrary.map((attempts) => {
    const statuses = [initialStatus];
    for (const transition of attempts)
      if (!checkTransition(transition, statuses.at(-1))) statuses.push(transition.to);
    return statuses.join(' ');
  });
}

test.each([
  {
    rule: 'an order is paid at most once, and is completed or refunded only after that',
    histories: generateHistories(ORDER_TRANSITIONS, 'pending_payment'),
    pattern: /^pending_payment( cancelled| awaiting_transfer( completed)?( refunded)?)?$/,
  },
  {
    rule: 'a sold listing becomes active again only by way of expired',
    histories: generateHistories(LISTING_TRANSITIONS, 'draft'),
    pattern: /^draft( active( sold)? expired)*( active( sold)?)?( hidden)?$/,
  },
  {
    rule: 'an offer is answered at most once',
    histories: generateHistories(OFFER_TRANSITIONS, 'open'),
    pattern: /^open( accepted| declined| expired)?$/,
  },
])('$rule', async ({ histories, pattern }) => {
  await fc.assert(
    fc.property(histories, (history) => {
      expect(history).toMatch(pattern);
    }),
    { numRuns: 1000 },
  );
});

test('checkTransition allows a listed status', () => {
  expect(checkTransition(ORDER_TRANSITIONS.refundDisputed, 'completed')).toBeNull();
});

test('checkTransition refuses any other status with the transition’s code', () => {
  expect(checkTransition(ORDER_TRANSITIONS.refund, 'completed')).toEqual({
    code: 'order_not_in_transfer',
  });
});

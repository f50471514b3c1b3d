import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  BANK_TRANSFER_STATUSES,
  checkCanPayByCard,
  checkOrderAction,
  decideCheckoutHold,
  isPaymentOverdue,
  ORDER_SOURCES,
} from './orders.ts';
import { isRefusal } from './refusal.ts';
import { addDuration, getDurationMs, MINUTE_MS } from './time.ts';
import { ORDER_STATUSES } from './transitions.ts';

const NOW = '2027-01-01T12:00:00.000Z';
const getTime = (offsetMinutes) => addDuration(NOW, offsetMinutes * MINUTE_MS);

const PENDING_ORDER = {
  status: 'pending_payment',
  source: 'buy_now',
  paymentDueAt: getTime(1),
  bankTransferStatus: null,
  isDisputed: false,
};

const orderArbitrary = fc.record({
  status: fc.constantFrom(...ORDER_STATUSES),
  source: fc.constantFrom(...ORDER_SOURCES),
  paymentDueAt: fc.integer({ min: -2, max: 2 }).map(getTime),
  bankTransferStatus: fc.constantFrom(null, ...BANK_TRANSFER_STATUSES),
  isDisputed: fc.boolean(),
});

describe('checkOrderAction', () => {
  test.each([
    ['pay', ['buyer'], ['pending_payment']],
    ['cancel', ['buyer'], ['pending_payment']],
    ['reportBankTransfer', ['buyer'], ['pending_payment']],
    ['answerReservation', ['seller'], ['pending_payment']],
    ['confirm', ['buyer', 'seller'], ['awaiting_transfer']],
    ['dispute', ['buyer', 'seller'], ['awaiting_transfer']],
    ['refund', ['seller'], ['awaiting_transfer']],
    ['rate', ['buyer'], ['completed']],
    ['chat', ['buyer', 'seller'], ['awaiting_transfer', 'completed']],
  ])('allows %s only for roles %j and statuses %j', async (action, roles, statuses) => {
    await fc.assert(
      fc.property(orderArbitrary, fc.constantFrom('buyer', 'seller'), (order, role) => {
        fc.pre(!roles.includes(role) || !statuses.includes(order.status));
        expect(checkOrderAction(action, order, role, NOW)).not.toBeNull();
      }),
      { numRuns: 500 },
    );
  });

  test.each([
    ['pay', 'buyer', {}, null],
    ['pay', 'buyer', { paymentDueAt: NOW }, 'order_not_pending'],
    ['pay', 'buyer', { bankTransferStatus: 'reported' }, 'bank_transfer_under_review'],
    ['cancel', 'buyer', { bankTransferStatus: 'reservation_requested' }, null],
    ['cancel', 'buyer', { source: 'runner_up' }, null],
    ['cancel', 'buyer', { bankTransferStatus: 'awaiting_funds' }, 'order_is_commitment'],
    ['cancel', 'buyer', { source: 'auction' }, 'order_is_commitment'],
    ['cancel', 'buyer', { source: 'offer' }, 'order_is_commitment'],
    ['answerReservation', 'seller', { bankTransferStatus: 'reservation_requested' }, null],
    ['answerReservation', 'seller', {}, 'no_reservation_request'],
    ['reportBankTransfer', 'buyer', { bankTransferStatus: 'awaiting_funds' }, null],
    ['reportBankTransfer', 'buyer', {}, 'no_bank_instructions'],
    ['confirm', 'seller', { status: 'awaiting_transfer' }, null],
    ['confirm', 'seller', { status: 'awaiting_transfer', isDisputed: true }, 'order_disputed'],
    ['dispute', 'buyer', { status: 'awaiting_transfer' }, null],
    ['refund', 'seller', { status: 'awaiting_transfer', isDisputed: true }, null],
    ['rate', 'buyer', { status: 'completed' }, null],
    ['chat', 'seller', { status: 'completed' }, null],
  ])('%s by the %s with %j gives %s', (action, role, fields, expectedCode) => {
    const refusal = checkOrderAction(action, { ...PENDING_ORDER, ...fields }, role, NOW);

    expect(refusal?.code ?? null).toBe(expectedCode);
  });
});

test('a reported bank transfer is never overdue', async () => {
  await fc.assert(
    fc.property(orderArbitrary, (order) => {
      expect(isPaymentOverdue({ ...order, bankTransferStatus: 'reported' }, NOW)).toBe(false);
    }),
  );
});

test.each([
  ['999999.99', '999999.99', null],
  ['1000000.00', '999999.99', { code: 'above_card_limit', limit: '999999.99' }],
  ['2.04', null, { code: 'cards_unavailable' }],
])('checkCanPayByCard for %s with limit %s gives %j', (total, cardLimit, expected) => {
  expect(checkCanPayByCard(total, cardLimit)).toEqual(expected);
});

describe('decideCheckoutHold', () => {
  test.each([
    ['grants 15 minutes', 1, null, getTime(15)],
    ['refuses a third hold', 2, null, { code: 'too_many_holds' }],
    ['resumes an unexpired hold', 0, getTime(3), getTime(3)],
    ['refuses during the cooldown', 0, NOW, { code: 'hold_cooldown', retryAt: getTime(15) }],
    ['grants a new hold when the cooldown ends', 0, getTime(-15), getTime(15)],
  ])('%s', (_name, activeHoldCount, previousEndsAt, expected) => {
    expect(decideCheckoutHold({ activeHoldCount, previousEndsAt }, NOW)).toEqual(expected);
  });

  test('keeps one buyer’s holds on a listing 30 minutes apart, however they retry', async () => {
    await fc.assert(
      fc.property(fc.array(fc.nat(20 * MINUTE_MS), { minLength: 10 }), (retryDelaysMs) => {
        let [now, previousEndsAt] = [NOW, getTime(15)];
        for (const delayMs of retryDelaysMs) {
          now = addDuration(now, delayMs);
          const endsAt = decideCheckoutHold({ activeHoldCount: 0, previousEndsAt }, now);
          if (isRefusal(endsAt) || endsAt === previousEndsAt) continue;
          expect(getDurationMs(previousEndsAt, endsAt)).toBeGreaterThanOrEqual(30 * MINUTE_MS);
          previousEndsAt = endsAt;
        }
      }),
    );
  });
});

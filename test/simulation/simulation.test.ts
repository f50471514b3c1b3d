import { expect, test } from 'vitest';
import { runSimulation } from './run-simulation.ts';

// SIMULATION_SEED is one seed or a range such as 1-50. SIMULATION_STEPS is the step count per seed.
const { SIMULATION_SEED = '1-3', SIMULATION_STEPS = '300' } = process.env;
const [firstSeed, lastSeed = firstSeed] = SIMULATION_SEED.split('-').map(Number);
const stepCount = Number(SIMULATION_STEPS);
if (![firstSeed, lastSeed, stepCount].every(Number.isInteger) || lastSeed < firstSeed)
  throw new Error(
    `Invalid SIMULATION_SEED=${SIMULATION_SEED} or SIMULATION_STEPS=${SIMULATION_STEPS}`,
  );
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);
const timeoutMs = 60_000 + 1000 * stepCount;

// A seed fixes the choices but not the outcome of races, so only a long run must reach a rare path.
const OUTCOME_GROUPS = [
  { minStepCount: 0, outcomes: ['publishListing'] },
  {
    minStepCount: 900,
    outcomes: [
      ['placeBid', 'makeOffer', 'paid_buy_now', 'paid_by_card', 'concurrent_step'],
      ['event_delayed', 'event_lost', 'ledger_order_completed', 'ledger_refund_confirmed'],
    ].flat(),
  },
  {
    minStepCount: 20_000,
    outcomes: [
      ['paid_auction', 'paid_offer', 'paid_runner_up', 'paid_by_bank_transfer'],
      ['cancelled_unpaid', 'cancelled_sold_to_other', 'cancelled_moderation'],
      ['dispute_buyer_request', 'dispute_chargeback', 'dispute_transfer_overdue'],
      ['dispute_listing_hidden', 'dispute_ownership_claim'],
      ['completeDisputedOrder', 'refundDisputedOrder', 'cancelSale', 'rateSeller'],
      ['event_repeated', 'event_refused', 'declineCard'],
      ['startCardPayment:service_unavailable', 'card_payment_unused'],
      ['card_refund_retried', 'card_refund_moved_to_bank'],
      ['ledger_refund_offset', 'ledger_chargeback_reversed'],
      ['recordBankRefund', 'rejectBankTransfer', 'recordPayout', 'recordPayout:payout_not_due'],
      ['setMaxBid', 'voidBid', 'claimMobile', 'claimPlate', 'suspendUser'],
      ['deleteAccount', 'deleteAccount:deletion_blocked'],
    ].flat(),
  },
];
const reachedOutcomes = new Set();

test.each(seeds)(
  `seed %i keeps every invariant for ${stepCount} steps and then settles`,
  async (seed) => {
    const outcomeCounts = await runSimulation(seed, stepCount);
    for (const outcome of Object.keys(outcomeCounts)) reachedOutcomes.add(outcome);
  },
  timeoutMs,
);

// This waits for the seeds even when `--sequence.concurrent` overlaps them.
test('the seeds reach every outcome expected of their step count', { concurrent: false }, () => {
  const expectedOutcomes = OUTCOME_GROUPS.filter(
    ({ minStepCount }) => seeds.length * stepCount >= minStepCount,
  ).flatMap(({ outcomes }) => outcomes);

  expect(expectedOutcomes.filter((outcome) => !reachedOutcomes.has(outcome))).toEqual([]);
});

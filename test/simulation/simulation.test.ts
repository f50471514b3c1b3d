import { expect, test } from 'vitest';
import { runSimulation } from './run-simulation.ts';

// SIMULATION_SEED is one seed or a range such as 1-50. SIMULATION_STEPS is the step count per seed.
const { SIMULATION_SEED = '1-3', SIMULATION_STEPS = '600' } = process.env;
const [firstSeed, lastSeed = firstSeed] = SIMULATION_SEED.split('-').map(Number);
const stepCount = Number(SIMULATION_STEPS);
if (![firstSeed, lastSeed, stepCount].every(Number.isInteger) || lastSeed < firstSeed)
  throw new Error(
    `Invalid SIMULATION_SEED=${SIMULATION_SEED} or SIMULATION_STEPS=${SIMULATION_STEPS}`,
  );

const EXTRA_SEED_COUNT = 10;
const EXTRA_STEP_COUNT = 1000;
const getTimeoutMs = (totalStepCount) => 60_000 + 500 * totalStepCount;

const EXPECTED_OUTCOMES = [
  ['paid_buy_now', 'paid_auction', 'paid_offer', 'paid_by_card', 'paid_by_bank_transfer'],
  ['cancelled_unpaid', 'cancelled_sold_to_other', 'cancelled_moderation'],
  ['dispute_buyer_request', 'dispute_chargeback', 'dispute_transfer_overdue'],
  ['dispute_listing_hidden', 'dispute_ownership_claim'],
  ['completeDisputedOrder', 'refundDisputedOrder', 'cancelSale', 'rateSeller'],
  ['event_delayed', 'event_lost', 'event_repeated', 'declineCard'],
  ['startCardPayment:service_unavailable', 'card_payment_unused'],
  ['card_refund_retried', 'card_refund_moved_to_bank', 'ledger_refund_offset'],
  ['recordBankRefund', 'rejectBankTransfer', 'recordPayout', 'recordPayout:payout_not_due'],
  ['setMaxBid', 'voidBid', 'claimMobile', 'claimPlate', 'suspendUser'],
  ['deleteAccount', 'deleteAccount:deletion_blocked', 'concurrent_step'],
].flat();
const unreachedOutcomes = new Set(EXPECTED_OUTCOMES);

async function simulateSeed(seed, seedStepCount) {
  const outcomeCounts = await runSimulation(seed, seedStepCount);
  for (const outcome of Object.keys(outcomeCounts)) unreachedOutcomes.delete(outcome);
}

test.each(Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index))(
  `seed %i keeps every invariant for ${stepCount} steps and then settles`,
  (seed) => simulateSeed(seed, stepCount),
  getTimeoutMs(stepCount),
);

// A seed fixes the choices but not the outcome of races, so a rare path may need further seeds.
test.skipIf(process.env.SIMULATION_SEED)(
  'the simulation reaches every expected path',
  async () => {
    for (let offset = 1; offset <= EXTRA_SEED_COUNT && unreachedOutcomes.size > 0; offset++)
      await simulateSeed(lastSeed + offset, EXTRA_STEP_COUNT);

    expect([...unreachedOutcomes]).toEqual([]);
  },
  getTimeoutMs(EXTRA_SEED_COUNT * EXTRA_STEP_COUNT),
);

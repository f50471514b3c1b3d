import {
  CARD_PAYOUT_DELAY_MS,
  MAX_AUCTION_DURATION_MS,
  TRANSFER_WINDOW_MS,
} from '@vanity/core/rules/limits';
import { InjectedGatewayError, NO_FAULTS } from '../support/faulty-gateway.ts';
import { deliverEvent } from './actions/gateway.ts';
import { recordPayout } from './actions/moderation.ts';
import { FINAL_INVARIANTS, findViolations, STEP_INVARIANTS } from './checker.ts';
import { loadSnapshot } from './snapshot.ts';
import { startSimulation } from './start-simulation.ts';
import { ACTIONS, runStep } from './steps.ts';

const REACHED_STATES_QUERY = `
  SELECT 'paid_' || source AS name FROM orders WHERE paid_at IS NOT NULL
  UNION ALL SELECT 'paid_by_' || payment_method FROM orders WHERE paid_at IS NOT NULL
  UNION ALL SELECT 'cancelled_' || cancel_reason FROM orders WHERE status = 'cancelled'
  UNION ALL SELECT 'dispute_' || reason FROM disputes
  UNION ALL SELECT 'ledger_' || event FROM ledger_entries GROUP BY transaction_id, event
  UNION ALL SELECT 'card_refund_retried' FROM refunds WHERE failure_count > 0
  UNION ALL SELECT 'card_refund_moved_to_bank' FROM refunds
    WHERE method = 'bank_transfer' AND card_payment_id IS NOT NULL
  UNION ALL SELECT 'card_payment_unused' FROM payments JOIN orders ON orders.id = order_id
    WHERE method = 'card' AND payment_ref IS DISTINCT FROM payments.reference
  UNION ALL SELECT 'seller_in_debt' FROM seller_balances WHERE payable < 0`;

async function assertInvariants(simulation, invariants) {
  const unexpectedError = simulation.marketplace.reportedErrors
    .splice(0)
    .find((error) => !(error instanceof InjectedGatewayError));
  if (unexpectedError) throw unexpectedError;
  const violations = await findViolations(simulation.checker, invariants, simulation);
  if (violations.length > 0) throw new Error(`Violated invariants: ${JSON.stringify(violations)}`);
}

async function runOnAllTargets(simulation, action) {
  for (const target of action.getTargets(await loadSnapshot(simulation.checker))) {
    await action.run(simulation, target);
    await assertInvariants(simulation, STEP_INVARIANTS);
  }
}

/** Ends the faults, lets every deadline pass and has the moderator empty each queue. */
async function settleMarketplace(simulation) {
  const { marketplace, faults, queuedEvents } = simulation;
  Object.assign(faults, NO_FAULTS);
  await runOnAllTargets(simulation, ACTIONS.restoreUser);
  await runOnAllTargets(simulation, ACTIONS.rejectBankTransfer);
  await marketplace.advanceClock(MAX_AUCTION_DURATION_MS);
  for (const event of queuedEvents) await deliverEvent(simulation, event);
  await marketplace.advanceClock(TRANSFER_WINDOW_MS);
  await runOnAllTargets(simulation, ACTIONS.refundDisputedOrder);
  await runOnAllTargets(simulation, ACTIONS.addIban);
  await marketplace.advanceClock(CARD_PAYOUT_DELAY_MS);
  await runOnAllTargets(simulation, ACTIONS.recordBankRefund);
  const duePayouts = await simulation.callAsModerator('GET /v1/moderation/payouts', {
    query: { limit: 100 },
  });
  for (const { id, amount } of duePayouts.items) await recordPayout(simulation, id, amount);
}

/** Returns how often each outcome occurred. Throws an error that names `seed` if a check fails. */
export async function runSimulation(seed, stepCount) {
  const simulation = await startSimulation(seed);
  let position = '';
  try {
    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) {
      position = `step ${stepNumber}`;
      const outcomes = await runStep(simulation);
      position += ` (${outcomes.join(', ')})`;
      await assertInvariants(simulation, STEP_INVARIANTS);
    }
    position = 'settlement';
    await settleMarketplace(simulation);
    await assertInvariants({ ...simulation, unacknowledgedEventIds: [] }, FINAL_INVARIANTS);
    const { rows } = await simulation.checker.query(REACHED_STATES_QUERY);
    for (const { name } of rows) simulation.countOutcome(name);
    return simulation.outcomeCounts;
  } catch (cause) {
    throw new Error(
      `SIMULATION_SEED=${seed} SIMULATION_STEPS=${stepCount} failed at ${position}: ${cause.message}`,
      { cause },
    );
  } finally {
    await simulation.stop();
  }
}

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { ACCOUNT_ACTIONS } from './actions/accounts.ts';
import { GATEWAY_ACTIONS } from './actions/gateway.ts';
import { LISTING_ACTIONS } from './actions/listings.ts';
import { MODERATION_ACTIONS } from './actions/moderation.ts';
import { ORDER_ACTIONS } from './actions/orders.ts';
import { loadSnapshot } from './snapshot.ts';

const CONCURRENT_STEP_PROBABILITY = 0.12;

const defineClockAction = (weight, durationsMs) => ({
  weight,
  run: ({ marketplace, random }) => marketplace.advanceClock(random.pickOne(durationsMs)),
});

/**
 * An action is `{ weight, getTargets(snapshot), run(simulation, target, userId) }`. It can be chosen
 * when it has a target or needs none. `userId` is a random user, for actions that anyone may take.
 */
export const ACTIONS = {
  ...LISTING_ACTIONS,
  ...ORDER_ACTIONS,
  ...GATEWAY_ACTIONS,
  ...MODERATION_ACTIONS,
  ...ACCOUNT_ACTIONS,
  advanceMinutes: defineClockAction(22, [MINUTE_MS, 6 * MINUTE_MS, 15 * MINUTE_MS, HOUR_MS]),
  advanceDays: defineClockAction(10, [DAY_MS, DAY_MS, 2 * DAY_MS, 3 * DAY_MS, 14 * DAY_MS]),
};

function pickAction(random, snapshot) {
  const candidates = Object.entries(ACTIONS)
    .map(([name, action]) => ({
      ...action,
      name,
      targets: action.getTargets?.(snapshot) ?? [null],
    }))
    .filter(({ targets }) => targets.length > 0);
  const totalWeight = candidates.reduce((sum, { weight }) => sum + weight, 0);
  let remainingWeight = random.nextInteger(1, totalWeight);
  const action = candidates.find(({ weight }) => (remainingWeight -= weight) <= 0);
  return { ...action, target: random.pickOne(action.targets) };
}

/** Keeps only one order's listing and parties, so that concurrent actions contend for the same rows. */
function narrowSnapshot({ users, ...tables }, { listingId, buyerId, sellerId }) {
  const narrowedTables = Object.entries(tables).map(([name, rows]) => [
    name,
    rows.filter((row) => row.listingId === listingId),
  ]);
  return {
    ...Object.fromEntries(narrowedTables),
    users: users.filter(({ id }) => id === buyerId || id === sellerId),
  };
}

/** Returns the outcome. A 503 is checked later, by the error that the server reported for it. */
async function runAction(simulation, { name, run, target }, userId) {
  try {
    await run(simulation, target, userId);
    return name;
  } catch (error) {
    const { code, httpStatus } = error.refusal ?? {};
    if (httpStatus < 500 || httpStatus === 503) return `${name}:${code}`;
    const cause = simulation.marketplace.reportedErrors.at(-1) ?? error;
    throw new Error(`${name} on ${JSON.stringify(target)} failed: ${error.message}`, { cause });
  }
}

/** Runs one random action, or two to five at the same time. Returns their outcomes. */
export async function runStep(simulation) {
  const { random, checker, queuedEvents } = simulation;
  const snapshot = { ...(await loadSnapshot(checker)), events: [...queuedEvents] };
  const openOrders = snapshot.orders.filter(
    ({ status }) => status === 'pending_payment' || status === 'awaiting_transfer',
  );
  const isConcurrent = random.nextFraction() < CONCURRENT_STEP_PROBABILITY && openOrders.length > 0;
  const scope = isConcurrent ? narrowSnapshot(snapshot, random.pickOne(openOrders)) : snapshot;
  const actionCount = isConcurrent ? random.nextInteger(2, 5) : 1;

  const outcomes = await Promise.all(
    Array.from({ length: actionCount }, () =>
      runAction(simulation, pickAction(random, scope), random.pickOne(snapshot.users).id),
    ),
  );
  if (isConcurrent) simulation.countOutcome('concurrent_step');
  for (const outcome of outcomes) simulation.countOutcome(outcome);
  return outcomes;
}

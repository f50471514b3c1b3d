import { addMoney, ZERO_AMOUNT } from '@vanity/core/rules/money';
import { createRandom } from '@vanity/dev/random';
import { createFaultyGateway } from '../support/faulty-gateway.ts';
import { PASSWORD, startMarketplace } from '../support/marketplace.ts';
import { connectChecker } from './checker.ts';

const USER_COUNT = 16;
const CALL_FAULTS = ['request_lost', 'reply_lost', null, null, null, null, null, null];
const REFUND_STATUSES = ['succeeded', 'pending', 'failed'];
const CLOSED_CARD_PROBABILITY = 0.3;

function createRandomFaults(random) {
  const isCardClosedByPayment = {};
  return {
    getCallFault: () => random.pickOne(CALL_FAULTS),
    getRefundStatus({ paymentRef }) {
      isCardClosedByPayment[paymentRef] ??= random.nextFraction() < CLOSED_CARD_PROBABILITY;
      return isCardClosedByPayment[paymentRef] ? 'failed' : random.pickOne(REFUND_STATUSES);
    },
  };
}

/** Starts a marketplace with a faulty gateway, and returns the state that actions share. */
export async function startSimulation(seed) {
  // Jobs call the gateway on their own timers, which must not shift the actions' random sequence.
  const faults = createRandomFaults(createRandom(-seed));
  const marketplace = await startMarketplace({
    settings: { logLevel: 'silent' },
    overridePorts: ({ gateway }) => ({ paymentGateway: createFaultyGateway(gateway, faults) }),
  });
  const moderator = await marketplace.createModerator();
  const usersById = new Map([[moderator.id, moderator]]);
  let referenceCount = 0;

  const simulation = {
    marketplace,
    faults,
    random: createRandom(seed),
    checker: await connectChecker(marketplace.databaseUrl),
    bankBalance: ZERO_AMOUNT,
    /** Events that the gateway has yet to deliver, or will deliver again. */
    queuedEvents: new Set(),
    unacknowledgedEventIds: new Set(),
    /** How often each action succeeded, and how often each refusal or fault occurred. */
    outcomeCounts: {},

    countOutcome(name) {
      simulation.outcomeCounts[name] = (simulation.outcomeCounts[name] ?? 0) + 1;
    },

    async addUser() {
      const user = await marketplace.createUser();
      usersById.set(user.id, user);
    },

    async signIn(userId) {
      const body = { email: usersById.get(userId).email, password: PASSWORD };
      const session = await marketplace.guest.call('POST /v1/auth/sign-in', { body });
      usersById.set(userId, marketplace.connectUser(session));
    },

    /** Signs in again if the clock has jumped past the end of the user's session. */
    async callAs(userId, endpoint, request = {}) {
      try {
        return await usersById.get(userId).call(endpoint, request);
      } catch (error) {
        if (error.refusal?.code !== 'unauthenticated') throw error;
        await simulation.signIn(userId);
        return usersById.get(userId).call(endpoint, request);
      }
    },

    callAsModerator: (endpoint, request = {}) => simulation.callAs(moderator.id, endpoint, request),

    sendDecision: (endpoint, id) =>
      simulation.callAsModerator(endpoint, { id, body: { reason: 'Simulated decision' } }),

    /** `signedAmount` is negative for money that leaves the marketplace's bank account. */
    async recordBankMovement(endpoint, id, signedAmount) {
      const body = { amount: signedAmount.replace('-', ''), reference: `BANK${++referenceCount}` };
      await simulation.callAsModerator(endpoint, { id, body });
      simulation.bankBalance = addMoney(simulation.bankBalance, signedAmount);
    },

    async stop() {
      await simulation.checker.end();
      await marketplace.stop();
    },
  };
  for (let index = 0; index < USER_COUNT; index++) await simulation.addUser();
  return simulation;
}

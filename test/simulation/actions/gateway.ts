import { toMoney } from '@vanity/core/rules/money';
import { postWebhook } from '../../support/faulty-gateway.ts';

const REPEAT_PROBABILITY = 0.25;

/** Delivers one event. As with a real gateway, a refused event stays queued. */
export async function deliverEvent(simulation, event) {
  const httpStatus = await postWebhook(simulation.marketplace.url, event.id);
  if (httpStatus === 409 && event.hasPrerequisite) return simulation.countOutcome('event_refused');
  if (httpStatus !== 200) throw new Error(`Webhook for ${event.id} returned HTTP ${httpStatus}`);
  if (!simulation.unacknowledgedEventIds.delete(event.id))
    simulation.countOutcome('event_repeated');
  if (simulation.random.nextFraction() >= REPEAT_PROBABILITY) simulation.queuedEvents.delete(event);
}

async function emitEvent(simulation, event, delivery) {
  if (!event.id) return;
  simulation.countOutcome(`event_${delivery}`);
  if (delivery === 'lost') return;
  simulation.queuedEvents.add(event);
  simulation.unacknowledgedEventIds.add(event.id);
  if (delivery === 'immediate') await deliverEvent(simulation, event);
}

const defineCardAction = (weight, outcome) => ({
  weight,
  getTargets: ({ cardPages }) => cardPages,
  async run(simulation, { sessionId, listingId }) {
    const delivery = simulation.random.pickOne(['immediate', 'delayed', 'lost']);
    const id = await simulation.marketplace.gateway.submitCard(sessionId, outcome);
    await emitEvent(simulation, { id, listingId }, delivery);
  },
});

// The server can poll for a payment but not for a chargeback, so this event is never lost for good.
const defineChargebackAction = (weight, gatewayMethod, getTargets) => ({
  weight,
  getTargets,
  async run(simulation, { reference, remainingAmount, listingId }) {
    const { random, marketplace } = simulation;
    const delivery = random.pickOne(['immediate', 'delayed']);
    const amount = random.pickOne([remainingAmount, toMoney(remainingAmount / 2)]);
    const id = await marketplace.gateway[gatewayMethod](reference, amount);
    await emitEvent(simulation, { id, listingId, hasPrerequisite: true }, delivery);
  },
});

export const GATEWAY_ACTIONS = {
  payByCard: defineCardAction(130, 'succeeded'),
  declineCard: defineCardAction(30, 'declined'),
  chargeBackPayment: defineChargebackAction(
    8,
    'createChargeback',
    ({ cardPayments }) => cardPayments,
  ),
  chargeBackDuringRefund: defineChargebackAction(6, 'createChargeback', ({ cardPayments }) =>
    cardPayments.filter(({ hasPendingRefund }) => hasPendingRefund),
  ),
  reverseChargeback: defineChargebackAction(
    10,
    'reverseChargeback',
    ({ chargebacks }) => chargebacks,
  ),
  // Any queued event can be chosen, which reorders them.
  deliverEvent: { weight: 35, getTargets: ({ events }) => events, run: deliverEvent },
};

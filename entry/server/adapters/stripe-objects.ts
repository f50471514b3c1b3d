import { CURRENCY, toMoney, type Money } from '@vanity/core/rules/money';
import type { CardPayment, Chargeback, GatewayEvent, GatewayRefund } from '@vanity/server/ports';
import Big from 'big.js';
import type { Stripe } from 'stripe';

const FILS_PER_DIRHAM = 100;

/** The metadata key that distinguishes our sessions from the Stripe account's other payments. */
export const ORDER_ID_KEY = 'marketplace_order_id';

export function convertToFils(amount: Money): number {
  return Big(amount).times(FILS_PER_DIRHAM).toNumber();
}

function convertFromFils(fils: number): Money {
  return toMoney(Big(fils).div(FILS_PER_DIRHAM));
}

/** Returns null for a session that is unpaid or not ours. */
export function toCardPayment(session: Stripe.Checkout.Session): CardPayment | null {
  const orderId = session.metadata?.[ORDER_ID_KEY];
  if (!orderId || session.payment_status !== 'paid') return null;
  const { id, payment_intent: paymentRef, amount_total: fils, currency } = session;
  if (typeof paymentRef !== 'string' || fils === null || currency === null)
    throw new Error(`Paid Stripe session ${id} lacks payment_intent, amount_total or currency`);
  return {
    orderId,
    sessionId: id,
    paymentRef,
    amount: convertFromFils(fils),
    currency: currency.toUpperCase(),
  };
}

export function toGatewayRefund({ id, status }: Stripe.Refund): GatewayRefund {
  if (status === 'failed' || status === 'canceled') return { refundRef: id, status: 'failed' };
  return { refundRef: id, status: status === 'succeeded' ? 'succeeded' : 'pending' };
}

async function findOwnSession(stripe: Stripe, paymentRef: string) {
  const [session] = (await stripe.checkout.sessions.list({ payment_intent: paymentRef })).data;
  const orderId = session?.metadata?.[ORDER_ID_KEY];
  return session && orderId ? { orderId, sessionId: session.id } : null;
}

function assertDisputeCurrency(disputeId: string, currency: string): void {
  if (currency.toUpperCase() !== CURRENCY)
    throw new Error(`Stripe dispute ${disputeId} has currency ${currency}, expected ${CURRENCY}`);
}

async function toChargeback(
  stripe: Stripe,
  { id, payment_intent: paymentRef, amount, currency }: Stripe.Dispute,
): Promise<Chargeback | null> {
  if (typeof paymentRef !== 'string' || !(await findOwnSession(stripe, paymentRef))) return null;
  assertDisputeCurrency(id, currency);
  return { chargebackRef: id, paymentRef, amount: convertFromFils(amount) };
}

/** A partially won dispute has status `lost`, and only its balance transactions have the amount. */
function getReinstatedAmount(dispute: Stripe.Dispute): Money {
  if (dispute.status === 'won') return convertFromFils(dispute.amount);
  const reinstatements = dispute.balance_transactions.filter(({ amount }) => amount > 0);
  for (const { currency } of reinstatements) assertDisputeCurrency(dispute.id, currency);
  return convertFromFils(reinstatements.reduce((sum, { amount }) => sum + amount, 0));
}

/** Returns null for an event that the marketplace does not act on. */
export async function toGatewayEvent(
  stripe: Stripe,
  event: Stripe.Event,
): Promise<GatewayEvent | null> {
  if (event.type === 'checkout.session.completed') {
    const payment = toCardPayment(event.data.object);
    return payment && { name: 'payment.succeeded', data: payment };
  }
  if (event.type === 'payment_intent.payment_failed') {
    const session = await findOwnSession(stripe, event.data.object.id);
    return session && { name: 'payment.declined', data: session };
  }
  // `charge.dispute.created` also fires for inquiries, which move no money.
  if (event.type === 'charge.dispute.funds_withdrawn') {
    const chargeback = await toChargeback(stripe, event.data.object);
    return chargeback && { name: 'payment.charged_back', data: chargeback };
  }
  if (event.type === 'charge.dispute.funds_reinstated') {
    const dispute = event.data.object;
    if (!(await toChargeback(stripe, dispute))) return null;
    const data = { chargebackRef: dispute.id, reversedAmount: getReinstatedAmount(dispute) };
    return { name: 'chargeback.reversed', data };
  }
  return null;
}

import { randomUUID } from 'node:crypto';
import { afterEach, expect } from 'vitest';
import {
  createFaultyGateway,
  getSessionId,
  InjectedGatewayError,
  NO_FAULTS,
  postWebhook,
} from './faulty-gateway.ts';
import { getOrder, PASSWORD } from './marketplace.ts';
import { setUpMarketplace } from './set-up-marketplace.ts';

export const SELLER_IBAN = 'AE460090000000123456789';

/** Sets up a marketplace whose gateway fails as `marketplace.faults` says, until the test ends. */
export function setUpPaymentMarketplace(settings = {}) {
  const faults = { ...NO_FAULTS };
  const marketplace = setUpMarketplace({
    settings: { logLevel: 'silent', ...settings },
    overridePorts: ({ gateway }) => ({ paymentGateway: createFaultyGateway(gateway, faults) }),
  });
  afterEach(() => {
    Object.assign(faults, NO_FAULTS);
    const errors = marketplace.reportedErrors.splice(0);
    expect(errors.filter((error) => !(error instanceof InjectedGatewayError))).toEqual([]);
  });

  function failGatewayCalls(failingMethod, fault = 'request_lost') {
    faults.getCallFault = (method) => (method === failingMethod ? fault : null);
  }

  /** Submits a card at the gateway and returns the id of the event, which is not delivered. */
  async function submitCard(buyer, order, outcome = 'succeeded') {
    const { url } = await startCardPayment(buyer, order);
    return marketplace.gateway.submitCard(getSessionId(url), outcome);
  }

  async function createReservedSale(fields = {}) {
    const sale = await marketplace.createPendingSale(fields);
    await startBankTransfer(sale.buyer, sale.order);
    await answerReservation(sale.seller, sale.order, true);
    const moderator = await marketplace.createModerator();
    return { ...sale, moderator, order: await getOrder(sale.buyer, sale.order) };
  }

  async function setIban(seller, iban = SELLER_IBAN) {
    const body = { email: seller.email, password: PASSWORD };
    const session = await marketplace.guest.call('POST /v1/auth/sign-in', { body });
    return marketplace
      .connectUser(session)
      .call('PUT /v1/me/iban', { body: { iban, accountName: 'Test seller' } });
  }

  return Object.assign(marketplace, {
    faults,
    failGatewayCalls,
    clearFaults: () => Object.assign(faults, NO_FAULTS),
    submitCard,
    deliverEvent: (eventId) => postWebhook(marketplace.url, eventId),
    getGatewaySessions: (order) => getGatewaySessions(marketplace.context.pool, order),
    createReservedSale,
    setIban,
  });
}

/** Returns the gateway's own record of an order's sessions. */
export async function getGatewaySessions(pool, order) {
  const { rows } = await pool.query(
    `SELECT status, payment_ref AS "paymentRef", returned_amount AS "returnedAmount"
       FROM dev.card_sessions WHERE request ->> 'orderId' = $1 ORDER BY returned_amount, status`,
    [order.id],
  );
  return rows;
}

export function startCardPayment(buyer, order) {
  return buyer.call('POST /v1/orders/:id/payments', { id: order.id });
}

export function closeCardPage(buyer, order) {
  return buyer.call('POST /v1/orders/:id/payments/close', { id: order.id });
}

export async function startBankTransfer(buyer, order) {
  const body = { method: 'bank_transfer' };
  return (await buyer.call('POST /v1/orders/:id/payments', { id: order.id, body })).order;
}

export function answerReservation(seller, order, accept) {
  return seller.call('POST /v1/orders/:id/reservation', { id: order.id, body: { accept } });
}

export function confirmTransfer(party, order) {
  return party.call('POST /v1/orders/:id/confirm', { id: order.id });
}

export function cancelOrder(buyer, order) {
  return buyer.call('POST /v1/orders/:id/cancel', { id: order.id });
}

export function cancelSale(seller, order) {
  return seller.call('POST /v1/orders/:id/refund', { id: order.id });
}

export function recordBankReceipt(moderator, order, amount, reference = randomUUID()) {
  const body = { amount, reference };
  return moderator.call('POST /v1/moderation/orders/:id/bank-receipts', { id: order.id, body });
}

export function recordBankRefund(moderator, refund, reference = randomUUID()) {
  const body = { reference };
  return moderator.call('POST /v1/moderation/refunds/:id/record', { id: refund.id, body });
}

/** `decision` is `complete`, `refund` or `reject-bank-transfer`. */
export function decideOrder(moderator, order, decision) {
  const body = { reason: 'Test decision' };
  return moderator.call(`POST /v1/moderation/orders/:id/${decision}`, { id: order.id, body });
}

export function recordPayout(moderator, seller, amount, reference = randomUUID()) {
  const body = { amount, reference };
  return moderator.call('POST /v1/moderation/users/:id/payouts', { id: seller.id, body });
}

export function getBalance(seller) {
  return seller.call('GET /v1/me/balance');
}

export async function findQueueItem(moderator, queueName, id) {
  const query = { limit: 100 };
  const { items } = await moderator.call(`GET /v1/moderation/${queueName}`, { query });
  return items.find((item) => item.id === id);
}

/** Returns the sorted outcomes of concurrent requests: `ok`, or a refusal's code. */
export async function getOutcomes(requests) {
  const results = await Promise.allSettled(requests);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.refusal.code))
    .toSorted((first, second) => first.localeCompare(second));
}

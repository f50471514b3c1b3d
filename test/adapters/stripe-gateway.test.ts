import { MINUTE_MS } from '@vanity/core/rules/time';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { getOrder, startMarketplace } from '../support/marketplace.ts';
import {
  createCardPayment,
  createRefundRequest,
  createSessionRequest,
  parseWebhook,
} from '../support/services/card-payments.ts';
import {
  createStripeError,
  signStripeEvent,
  startStripeService,
} from '../support/services/stripe.ts';

let stripe;
let gateway;
beforeEach(async () => {
  stripe = await startStripeService();
  gateway = stripe.gateway;
});

describe('sessions', () => {
  test('a session accepts only cards, in fils, with no currency conversion', async () => {
    const request = createSessionRequest();
    await gateway.createSession(request);

    expect(Object.fromEntries(new URLSearchParams(String(stripe.requests[0].body)))).toEqual({
      mode: 'payment',
      'allowed_payment_method_types[0]': 'card',
      'adaptive_pricing[enabled]': 'false',
      'line_items[0][quantity]': '1',
      'line_items[0][price_data][currency]': 'aed',
      'line_items[0][price_data][unit_amount]': '102026',
      'line_items[0][price_data][product_data][name]': request.description,
      'metadata[marketplace_order_id]': request.orderId,
      'payment_intent_data[description]': request.description,
      'payment_intent_data[metadata][marketplace_order_id]': request.orderId,
      locale: 'ar',
      success_url: request.returnUrl,
      cancel_url: request.returnUrl,
    });
  });

  test('a request whose reply is lost is retried without opening a second session', async () => {
    stripe.overrides.push((request) => {
      stripe.handleRequest(request);
      return 'disconnect';
    });

    const { sessionId } = await gateway.createSession(createSessionRequest());

    expect([...stripe.objects.keys()]).toEqual([sessionId]);
  });

  test('closing rejects if the session stays payable', async () => {
    const { sessionId } = await gateway.createSession(createSessionRequest());
    stripe.overrides.push(() => createStripeError(400, 'A payment is in progress'));

    await expect(gateway.closeSession(sessionId)).rejects.toThrow('still has status open');
  });
});

describe('refunds', () => {
  let payment;
  beforeEach(async () => {
    payment = await createCardPayment(stripe);
  });

  const storeRefund = (fields) =>
    stripe.storeObject('re', { object: 'refund', payment_intent: payment.paymentRef, ...fields });

  test('a key that Stripe has forgotten still finds its refund, on any page', async () => {
    const request = createRefundRequest({ ...payment, amount: '100.00' });
    const refund = await gateway.createRefund(request);
    for (let index = 0; index < 25; index++) storeRefund({ amount: 1, status: 'succeeded' });
    stripe.repliesByKey.clear();

    expect(await gateway.createRefund(request)).toEqual(refund);
  });

  test('a refund made in the dashboard counts as the requested one', async () => {
    const { id } = storeRefund({ amount: 102_026, status: 'succeeded' });

    expect(await gateway.createRefund(createRefundRequest(payment))).toEqual({
      refundRef: id,
      status: 'succeeded',
    });
  });

  test.each([401, 409, 429, 500])('status %i is not a definite failure', async (status) => {
    stripe.overrides.push(stripe.handleRequest, () => ({
      ...createStripeError(status, 'Outcome unknown'),
      headers: { 'stripe-should-retry': 'false' },
    }));

    await expect(gateway.createRefund(createRefundRequest(payment))).rejects.toThrow(
      'Outcome unknown',
    );
  });

  test.each([
    ['pending', 'pending'],
    ['requires_action', 'pending'],
    ['failed', 'failed'],
    ['canceled', 'failed'],
  ])('the Stripe status %s maps to %s', async (status, expectedStatus) => {
    expect((await gateway.getRefund(storeRefund({ status }).id)).status).toBe(expectedStatus);
  });
});

describe('webhooks', () => {
  const storeForeignSession = () =>
    stripe.storeObject('cs', { object: 'checkout.session', payment_intent: 'pi_foreign' });

  test.each(['succeeded', 'declined'])('a foreign %s payment is ignored', async (outcome) => {
    const webhook = stripe.submitCard(storeForeignSession().id, outcome);

    expect(await parseWebhook(gateway, webhook)).toBe('ignored');
  });

  test.each(['pi_foreign', 'pi_without_session'])('a chargeback of %s is ignored', async (id) => {
    storeForeignSession();

    expect(await parseWebhook(gateway, stripe.createChargeback(id, '10.00'))).toBe('ignored');
  });

  test('a won dispute of a foreign payment is ignored', async () => {
    storeForeignSession();
    stripe.createChargeback('pi_foreign', '10.00');
    const [{ id }] = stripe.findObjects('dispute', 'pi_foreign');

    expect(await parseWebhook(gateway, stripe.reverseChargeback(id, '10.00'))).toBe('ignored');
  });

  test('a partial reinstatement in another currency is an error', async () => {
    const { paymentRef } = await createCardPayment(stripe);
    stripe.createChargeback(paymentRef, '10.00');
    const [dispute] = stripe.findObjects('dispute', paymentRef);
    const webhook = signStripeEvent('charge.dispute.funds_reinstated', {
      ...dispute,
      status: 'lost',
      balance_transactions: [{ amount: 100, currency: 'usd' }],
    });

    await expect(parseWebhook(gateway, webhook)).rejects.toThrow('has currency usd, expected AED');
  });

  test('a completed session that is unpaid is ignored', async () => {
    const { sessionId } = await gateway.createSession(createSessionRequest());
    const webhook = signStripeEvent('checkout.session.completed', stripe.objects.get(sessionId));

    expect(await parseWebhook(gateway, webhook)).toBe('ignored');
  });

  test('an event of another type is ignored', async () => {
    expect(await parseWebhook(gateway, signStripeEvent('customer.created', {}))).toBe('ignored');
  });

  test('a signature older than five minutes is invalid', async () => {
    const webhook = signStripeEvent('customer.created', {}, Date.now() - 6 * MINUTE_MS);

    expect(await parseWebhook(gateway, webhook)).toBe('invalid_signature');
  });

  test.each([undefined, '', 't=1', 't=1,v1', 't=1,v1=', 't=x,v1=é', ['t=1', 'v1=00']])(
    'the signature header %j is invalid',
    async (header) => {
      const headers = { 'stripe-signature': header };

      expect(await gateway.parseWebhook(Buffer.from('{}'), headers)).toBe('invalid_signature');
    },
  );

  test('a signed event posted to the server pays its order', async () => {
    const marketplace = await startMarketplace({
      overridePorts: () => ({ paymentGateway: gateway }),
    });
    onTestFinished(marketplace.stop);
    const { buyer, order } = await marketplace.createPendingSale();
    await buyer.call('POST /v1/orders/:id/payments', { id: order.id });
    const [sessionId] = stripe.objects.keys();

    const webhook = stripe.submitCard(sessionId, 'succeeded');
    await fetch(`${marketplace.url}/v1/payments/webhook`, { method: 'POST', ...webhook });

    expect((await getOrder(buyer, order)).status).toBe('awaiting_transfer');
  });
});

import { createDevGateway } from '@vanity/dev/stand-ins/gateway';
import { describe, expect, test } from 'vitest';
import {
  createCardPayment,
  createRefundRequest,
  createSessionRequest,
  parseWebhook,
} from '../support/services/card-payments.ts';
import { setUpStandInDatabase } from '../support/services/stand-in-database.ts';
import { startStripeService } from '../support/services/stripe.ts';

const database = setUpStandInDatabase();

async function startStandIn() {
  const gateway = createDevGateway(database.pool, () => 'http://127.0.0.1');
  const toWebhook = (eventId) => ({ body: Buffer.from(eventId), headers: {} });
  return {
    gateway,
    submitCard: (sessionId, outcome) => gateway.submitCard(sessionId, outcome).then(toWebhook),
    createChargeback: (paymentRef, amount) =>
      gateway.createChargeback(paymentRef, amount).then(toWebhook),
    reverseChargeback: (chargebackRef, amount) =>
      gateway.reverseChargeback(chargebackRef, amount).then(toWebhook),
  };
}

describe.each([
  ['the stand-in', startStandIn],
  ['Stripe', startStripeService],
])('PaymentGateway contract: %s', (_name, startProvider) => {
  async function openSession() {
    const provider = await startProvider();
    const request = createSessionRequest();
    return { ...provider, request, ...(await provider.gateway.createSession(request)) };
  }

  async function paySession(fields = {}) {
    const provider = await startProvider();
    return { ...provider, payment: await createCardPayment(provider, fields) };
  }

  test('a repeated session request returns the same session', async () => {
    const { gateway, request, sessionId, url } = await openSession();

    expect(await gateway.createSession(request)).toEqual({ sessionId, url });
  });

  test('a payment produces an event with its order, amount and currency', async () => {
    const { gateway, submitCard, request, sessionId } = await openSession();

    expect(await parseWebhook(gateway, await submitCard(sessionId, 'succeeded'))).toEqual({
      name: 'payment.succeeded',
      data: {
        orderId: request.orderId,
        sessionId,
        paymentRef: expect.any(String),
        amount: '1020.26',
        currency: 'AED',
      },
    });
  });

  test('a decline produces an event with its order and session', async () => {
    const { gateway, submitCard, request, sessionId } = await openSession();

    expect(await parseWebhook(gateway, await submitCard(sessionId, 'declined'))).toEqual({
      name: 'payment.declined',
      data: { orderId: request.orderId, sessionId },
    });
  });

  test('a chargeback produces an event with its payment and amount', async () => {
    const { gateway, createChargeback, payment } = await paySession();
    const { paymentRef } = payment;

    expect(await parseWebhook(gateway, await createChargeback(paymentRef, '500.10'))).toEqual({
      name: 'payment.charged_back',
      data: { chargebackRef: expect.any(String), paymentRef, amount: '500.10' },
    });
  });

  test.each(['500.10', '200.05'])(
    'reversing %s of a chargeback of 500.10 produces an event with that amount',
    async (reversedAmount) => {
      const { gateway, createChargeback, reverseChargeback, payment } = await paySession();
      const chargebackWebhook = await createChargeback(payment.paymentRef, '500.10');
      const { chargebackRef } = (await parseWebhook(gateway, chargebackWebhook)).data;

      const webhook = await reverseChargeback(chargebackRef, reversedAmount);

      expect(await parseWebhook(gateway, webhook)).toEqual({
        name: 'chargeback.reversed',
        data: { chargebackRef, reversedAmount },
      });
    },
  );

  test('an altered webhook has an invalid signature', async () => {
    const { gateway, submitCard, sessionId } = await openSession();
    const { body, headers } = await submitCard(sessionId, 'succeeded');

    expect(await gateway.parseWebhook(body.subarray(0, -1), headers)).toBe('invalid_signature');
  });

  test('closing an unpaid session returns no payment, however often it is repeated', async () => {
    const { gateway, sessionId } = await openSession();

    expect(await gateway.closeSession(sessionId)).toBeNull();
    expect(await gateway.closeSession(sessionId)).toBeNull();
  });

  test('closing a paid session returns the payment of its event', async () => {
    const { gateway, submitCard, sessionId } = await openSession();
    const event = await parseWebhook(gateway, await submitCard(sessionId, 'succeeded'));

    expect(await gateway.closeSession(sessionId)).toEqual(event.data);
  });

  test.each(['2.04', '4.35', '999999.99'])('AED %s is charged exactly', async (amount) => {
    expect((await paySession({ amount })).payment.amount).toBe(amount);
  });

  test('a refund can be read by its reference', async () => {
    const { gateway, payment } = await paySession();
    const { refundRef } = await gateway.createRefund(createRefundRequest(payment));

    expect(await gateway.getRefund(refundRef)).toEqual({ refundRef, status: 'succeeded' });
  });

  test('a repeated refund request returns the same refund', async () => {
    const { gateway, payment } = await paySession();
    const request = createRefundRequest({ ...payment, amount: '100.00' });
    const refund = await gateway.createRefund(request);

    expect(await gateway.createRefund(request)).toEqual(refund);
  });

  test('a refund of more than the remaining amount fails', async () => {
    const { gateway, payment } = await paySession();
    await gateway.createRefund(createRefundRequest(payment));

    expect((await gateway.createRefund(createRefundRequest(payment))).status).toBe('failed');
  });

  test('a refund of a payment that was charged back fails', async () => {
    const { gateway, createChargeback, payment } = await paySession();
    await createChargeback(payment.paymentRef, payment.amount);

    expect((await gateway.createRefund(createRefundRequest(payment))).status).toBe('failed');
  });
});

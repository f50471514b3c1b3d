import { randomUUID } from 'node:crypto';

export function createSessionRequest(fields = {}) {
  return {
    idempotencyKey: randomUUID(),
    orderId: randomUUID(),
    amount: '1020.26',
    description: 'Dubai T 12345',
    locale: 'ar',
    returnUrl: 'https://numbers.example.test/checkout',
    ...fields,
  };
}

export function createRefundRequest({ paymentRef, amount }) {
  return { idempotencyKey: randomUUID(), paymentRef, amount };
}

export function parseWebhook(gateway, { body, headers }) {
  return gateway.parseWebhook(body, headers);
}

/** Opens and pays a session, and returns its `CardPayment`. */
export async function createCardPayment({ gateway, submitCard }, fields = {}) {
  const { sessionId } = await gateway.createSession(createSessionRequest(fields));
  await submitCard(sessionId, 'succeeded');
  return gateway.closeSession(sessionId);
}

import { CURRENCY } from '@vanity/core/rules/money';
import type { GatewayRefund, PaymentGateway, RefundRequest } from '@vanity/server/ports';
import { Stripe } from 'stripe';
import { SERVICE_TIMEOUT_MS } from '../network.ts';
import {
  convertToFils,
  ORDER_ID_KEY,
  toCardPayment,
  toGatewayEvent,
  toGatewayRefund,
} from './stripe-objects.ts';

/** Stripe accepts amounts of up to eight digits, in fils. */
const CARD_LIMIT = '999999.99';
const REFUND_KEY = 'marketplace_refund_key';

const { StripeCardError, StripeInvalidRequestError } = Stripe.errors;

export interface StripeOptions {
  secretKey: string;
  webhookSecret: string;
  /** Replaces the address of Stripe's API. */
  apiAddress?: Pick<Stripe.StripeConfig, 'protocol' | 'host' | 'port'>;
}

/** Stripe forgets idempotency keys after 24 hours, so each refund also has its key as metadata. */
async function findExistingRefund(
  stripe: Stripe,
  { idempotencyKey, paymentRef, amount }: RefundRequest,
): Promise<GatewayRefund | null> {
  let manualRefund = null;
  for await (const stripeRefund of stripe.refunds.list({ payment_intent: paymentRef })) {
    const key = stripeRefund.metadata?.[REFUND_KEY];
    const refund = toGatewayRefund(stripeRefund);
    if (key === idempotencyKey) return refund;
    // A buyer who was refunded in Stripe's dashboard must not be refunded again.
    if (!key && stripeRefund.amount === convertToFils(amount) && refund.status !== 'failed')
      manualRefund = refund;
  }
  return manualRefund;
}

async function sendRefund(
  stripe: Stripe,
  { idempotencyKey, paymentRef, amount }: RefundRequest,
): Promise<GatewayRefund> {
  const parameters = {
    payment_intent: paymentRef,
    amount: convertToFils(amount),
    metadata: { [REFUND_KEY]: idempotencyKey },
  };
  try {
    return toGatewayRefund(await stripe.refunds.create(parameters, { idempotencyKey }));
  } catch (error) {
    // After any other error the refund may exist, so the caller must retry with the same key.
    if (error instanceof StripeInvalidRequestError || error instanceof StripeCardError)
      return { refundRef: idempotencyKey, status: 'failed' };
    throw error;
  }
}

async function expireSession(stripe: Stripe, sessionId: string): Promise<Stripe.Checkout.Session> {
  try {
    return await stripe.checkout.sessions.expire(sessionId);
  } catch (error) {
    // Only an open session can be expired.
    if (!(error instanceof StripeInvalidRequestError)) throw error;
    return stripe.checkout.sessions.retrieve(sessionId);
  }
}

export function createStripeGateway(options: StripeOptions): PaymentGateway {
  const stripe = new Stripe(options.secretKey, {
    timeout: SERVICE_TIMEOUT_MS,
    telemetry: false,
    ...options.apiAddress,
  });
  return {
    cardLimit: CARD_LIMIT,

    async createSession({ idempotencyKey, orderId, amount, description, locale, returnUrl }) {
      const metadata = { [ORDER_ID_KEY]: orderId };
      const price = {
        currency: CURRENCY.toLowerCase(),
        unit_amount: convertToFils(amount),
        product_data: { name: description },
      };
      // The default lifetime is 24 hours. An `expires_at` would differ between retries of one key.
      const { id, url } = await stripe.checkout.sessions.create(
        {
          mode: 'payment',
          // Other methods can settle days after the session completes.
          allowed_payment_method_types: ['card'],
          adaptive_pricing: { enabled: false },
          line_items: [{ quantity: 1, price_data: price }],
          metadata,
          payment_intent_data: { description, metadata },
          locale,
          success_url: returnUrl,
          cancel_url: returnUrl,
        },
        { idempotencyKey },
      );
      if (!url) throw new Error(`Stripe session ${id} has no url`);
      return { sessionId: id, url };
    },

    async closeSession(sessionId) {
      const session = await expireSession(stripe, sessionId);
      const payment = toCardPayment(session);
      if (!payment && session.status !== 'expired')
        throw new Error(`Unpaid Stripe session ${sessionId} still has status ${session.status}`);
      return payment;
    },

    createRefund: async (request) =>
      (await findExistingRefund(stripe, request)) ?? sendRefund(stripe, request),

    getRefund: async (refundRef) => toGatewayRefund(await stripe.refunds.retrieve(refundRef)),

    async parseWebhook(body, headers) {
      const signature = String(headers['stripe-signature'] ?? '');
      let event;
      try {
        event = stripe.webhooks.constructEvent(body, signature, options.webhookSecret);
      } catch {
        // For a header with an empty signature, the SDK throws a plain `Error`.
        return 'invalid_signature';
      }
      return (await toGatewayEvent(stripe, event)) ?? 'ignored';
    },
  };
}

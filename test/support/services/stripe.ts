import { createHmac, randomUUID } from 'node:crypto';
import { createStripeGateway } from '@vanity/entry-server/adapters/stripe-gateway';
import { startLocalService } from './local-service.ts';

const SECRET_KEY = 'sk_test_local';
const WEBHOOK_SECRET = 'whsec_local';
const DEFAULT_PAGE_SIZE = 10;

export function createStripeError(status, message) {
  const type = status >= 500 ? 'api_error' : 'invalid_request_error';
  return { status, body: { error: { type, message } } };
}

export function signStripeEvent(type, object, timestampMs = Date.now()) {
  const body = JSON.stringify({ object: 'event', type, data: { object } });
  const timestamp = Math.floor(timestampMs / 1000);
  const hmac = createHmac('sha256', WEBHOOK_SECRET).update(`${timestamp}.${body}`).digest('hex');
  const headers = {
    'content-type': 'application/json',
    'stripe-signature': `t=${timestamp},v1=${hmac}`,
  };
  return { body: Buffer.from(body), headers };
}

function readMetadata(form) {
  const entries = [...form].filter(([name]) => name.startsWith('metadata['));
  return Object.fromEntries(entries.map(([name, value]) => [name.split(/[[\]]/)[1], value]));
}

/** Implements Checkout Sessions, Refunds, pagination and idempotency keys of Stripe's API. */
function createStripeApi() {
  const objects = new Map();
  const repliesByKey = new Map();
  const findObjects = (type, paymentRef) =>
    [...objects.values()].filter(
      (item) => item.object === type && item.payment_intent === paymentRef,
    );

  function storeObject(prefix, fields) {
    const stored = { id: `${prefix}_${randomUUID()}`, metadata: {}, ...fields };
    objects.set(stored.id, stored);
    return stored;
  }

  function listObjects(type, query) {
    const items = findObjects(type, query.get('payment_intent')).toReversed();
    const start = items.findIndex(({ id }) => id === query.get('starting_after')) + 1;
    const end = start + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
    return {
      body: { object: 'list', data: items.slice(start, end), has_more: end < items.length },
    };
  }

  function createSession(form) {
    const fils = form.get('line_items[0][price_data][unit_amount]');
    if (!/^\d{3,8}$/.test(fils)) return createStripeError(400, 'Invalid amount');
    const session = storeObject('cs', {
      object: 'checkout.session',
      status: 'open',
      payment_status: 'unpaid',
      payment_intent: null,
      amount_total: Number(fils),
      currency: form.get('line_items[0][price_data][currency]'),
      metadata: readMetadata(form),
      url: `https://checkout.example.test/${randomUUID()}`,
    });
    return { body: session };
  }

  function expireSession(session) {
    if (session.status !== 'open') return createStripeError(400, 'The session is not open');
    return { body: Object.assign(session, { status: 'expired', url: null }) };
  }

  function createRefund(form) {
    const paymentRef = form.get('payment_intent');
    const amount = Number(form.get('amount'));
    const [session] = findObjects('checkout.session', paymentRef);
    const refunds = findObjects('refund', paymentRef).filter(({ status }) => status !== 'failed');
    if (findObjects('dispute', paymentRef).some(({ status }) => status !== 'won'))
      return createStripeError(400, 'The charge has been charged back');
    if (refunds.reduce((sum, refund) => sum + refund.amount, amount) > session.amount_total)
      return createStripeError(400, 'The amount exceeds the unrefunded amount');
    const fields = { payment_intent: paymentRef, amount, metadata: readMetadata(form) };
    return { body: storeObject('re', { object: 'refund', status: 'succeeded', ...fields }) };
  }

  function routeRequest({ method, path, query, body }) {
    const form = new URLSearchParams(body.toString());
    if (path === '/v1/checkout/sessions')
      return method === 'POST' ? createSession(form) : listObjects('checkout.session', query);
    if (path === '/v1/refunds')
      return method === 'POST' ? createRefund(form) : listObjects('refund', query);
    const stored = objects.get(/^\/v1\/(?:checkout\/sessions|refunds)\/([^/]+)/.exec(path)?.[1]);
    if (!stored) return createStripeError(404, 'No such object');
    return path.endsWith('/expire') ? expireSession(stored) : { body: stored };
  }

  function handleRequest(request) {
    if (request.headers.authorization !== `Bearer ${SECRET_KEY}`)
      return createStripeError(401, 'Invalid API key');
    const key = request.headers['idempotency-key'];
    const reply = repliesByKey.get(key) ?? structuredClone(routeRequest(request));
    if (key) repliesByKey.set(key, reply);
    return reply;
  }

  return { objects, repliesByKey, findObjects, storeObject, handleRequest };
}

/** Returns the Stripe adapter, aimed at a local server, and the actions of a card holder. */
export async function startStripeService() {
  const api = createStripeApi();
  const service = await startLocalService(api.handleRequest);
  const gateway = createStripeGateway({
    secretKey: SECRET_KEY,
    webhookSecret: WEBHOOK_SECRET,
    apiAddress: { protocol: 'http', host: '127.0.0.1', port: service.port },
  });

  function submitCard(sessionId, outcome) {
    const session = api.objects.get(sessionId);
    session.payment_intent ??= `pi_${randomUUID()}`;
    if (outcome === 'declined')
      return signStripeEvent('payment_intent.payment_failed', { id: session.payment_intent });
    Object.assign(session, { status: 'complete', payment_status: 'paid', url: null });
    return signStripeEvent('checkout.session.completed', session);
  }

  function createChargeback(paymentRef, amount) {
    const fils = Number(amount.replace('.', ''));
    const dispute = api.storeObject('dp', {
      object: 'dispute',
      payment_intent: paymentRef,
      amount: fils,
      currency: 'aed',
      status: 'needs_response',
      balance_transactions: [{ amount: -fils, currency: 'aed' }],
    });
    return signStripeEvent('charge.dispute.funds_withdrawn', dispute);
  }

  function reverseChargeback(chargebackRef, amount) {
    const fils = Number(amount.replace('.', ''));
    const dispute = api.objects.get(chargebackRef);
    dispute.status = fils === dispute.amount ? 'won' : 'lost';
    dispute.balance_transactions.push({ amount: fils, currency: 'aed' });
    return signStripeEvent('charge.dispute.funds_reinstated', dispute);
  }

  return { ...api, ...service, gateway, submitCard, createChargeback, reverseChargeback };
}

import { CURRENCY, type Money } from '@vanity/core/rules/money';
import type {
  CardPayment,
  CardSessionRequest,
  ChargebackReversal,
  GatewayEvent,
  GatewayRefund,
  PaymentGateway,
} from '@vanity/server/ports';
import type { Pool, QueryResultRow } from 'pg';

const CARD_LIMIT = '999999.99';
const SESSION_COLUMNS = 'id, request, status, payment_ref AS "paymentRef"';
const REFUND_COLUMNS = 'id AS "refundRef", status';

export interface DevCardSession {
  id: string;
  request: CardSessionRequest;
  status: 'open' | 'closed' | 'paid';
  paymentRef: string | null;
}

/** The methods that cause an event return its id, which is the body to post to the webhook route. */
export interface DevGateway extends PaymentGateway {
  findSession(sessionId: string): Promise<DevCardSession | undefined>;
  /** Returns null if the session is closed. Paying a paid session repeats its event. */
  submitCard(sessionId: string, outcome: 'succeeded' | 'declined'): Promise<string | null>;
  /** Returns null if less than `amount` of the payment remains. */
  createChargeback(paymentRef: string, amount: Money): Promise<string | null>;
  /** Returns null if less than `amount` of the chargeback remains. */
  reverseChargeback(chargebackRef: string, amount: Money): Promise<string | null>;
}

function toPayment(session: DevCardSession | undefined): CardPayment | null {
  if (!session?.paymentRef) return null;
  const { orderId, amount } = session.request;
  return {
    orderId,
    amount,
    currency: CURRENCY,
    sessionId: session.id,
    paymentRef: session.paymentRef,
  };
}

export function createDevGateway(pool: Pool, getPublicUrl: () => string): DevGateway {
  async function queryRow<Row extends QueryResultRow>(
    text: string,
    values: unknown[],
  ): Promise<Row | undefined> {
    return (await pool.query<Row>(text, values)).rows[0];
  }

  async function queryRequiredRow<Row extends QueryResultRow>(
    text: string,
    values: unknown[],
  ): Promise<Row> {
    const row = await queryRow<Row>(text, values);
    if (!row) throw new Error(`The dev gateway has no row for ${JSON.stringify(values)}`);
    return row;
  }

  async function recordEvent(event: GatewayEvent): Promise<string> {
    return (
      await queryRequiredRow<{ id: string }>(
        'INSERT INTO dev.gateway_events (event) VALUES ($1) RETURNING id',
        [event],
      )
    ).id;
  }

  function findSession(sessionId: string): Promise<DevCardSession | undefined> {
    return queryRow(`SELECT ${SESSION_COLUMNS} FROM dev.card_sessions WHERE id = $1`, [sessionId]);
  }

  return {
    cardLimit: CARD_LIMIT,
    findSession,

    async createSession(request) {
      const { id } = await queryRequiredRow<{ id: string }>(
        `INSERT INTO dev.card_sessions (idempotency_key, request, amount) VALUES ($1, $2, $3)
         ON CONFLICT (idempotency_key) DO UPDATE SET idempotency_key = $1 RETURNING id`,
        [request.idempotencyKey, request, request.amount],
      );
      return { sessionId: id, url: `${getPublicUrl()}/dev/card/${id}` };
    },

    async closeSession(sessionId) {
      await pool.query(
        `UPDATE dev.card_sessions SET status = 'closed' WHERE id = $1 AND status = 'open'`,
        [sessionId],
      );
      return toPayment(await findSession(sessionId));
    },

    async createRefund({ idempotencyKey, paymentRef, amount }) {
      const existingRefund = await queryRow<GatewayRefund>(
        `SELECT ${REFUND_COLUMNS} FROM dev.card_refunds WHERE idempotency_key = $1`,
        [idempotencyKey],
      );
      return (
        existingRefund ??
        queryRequiredRow<GatewayRefund>(
          `WITH refunded AS (
           UPDATE dev.card_sessions SET returned_amount = returned_amount + $3
           WHERE payment_ref = $2 AND returned_amount + $3 <= amount RETURNING id)
         INSERT INTO dev.card_refunds (idempotency_key, payment_ref, amount, status)
         VALUES ($1, $2, $3, coalesce((SELECT 'succeeded' FROM refunded), 'failed'))
         RETURNING ${REFUND_COLUMNS}`,
          [idempotencyKey, paymentRef, amount],
        )
      );
    },

    getRefund: (refundRef) =>
      queryRequiredRow(`SELECT ${REFUND_COLUMNS} FROM dev.card_refunds WHERE id = $1`, [refundRef]),

    async parseWebhook(body) {
      const eventId = /^event_[\w-]+$/.exec(body.toString())?.[0];
      const row = await queryRow<{ event: GatewayEvent }>(
        'SELECT event FROM dev.gateway_events WHERE id = $1',
        [eventId],
      );
      return row?.event ?? 'invalid_signature';
    },

    async submitCard(sessionId, outcome) {
      if (outcome === 'succeeded') {
        await pool.query(
          `UPDATE dev.card_sessions SET status = 'paid', payment_ref = 'local_' || gen_random_uuid()
           WHERE id = $1 AND status = 'open'`,
          [sessionId],
        );
      }
      const session = await findSession(sessionId);
      const payment = toPayment(session);
      if (payment) return recordEvent({ name: 'payment.succeeded', data: payment });
      if (session?.status !== 'open') return null;
      return recordEvent({
        name: 'payment.declined',
        data: { orderId: session.request.orderId, sessionId },
      });
    },

    async createChargeback(paymentRef, amount) {
      const chargeback = await queryRow<{ chargebackRef: string }>(
        `WITH charged_back AS (
           UPDATE dev.card_sessions SET returned_amount = returned_amount + $2
           WHERE payment_ref = $1 AND returned_amount + $2 <= amount RETURNING payment_ref)
         INSERT INTO dev.card_chargebacks (payment_ref, amount)
         SELECT payment_ref, $2 FROM charged_back RETURNING id AS "chargebackRef"`,
        [paymentRef, amount],
      );
      return chargeback
        ? recordEvent({ name: 'payment.charged_back', data: { ...chargeback, paymentRef, amount } })
        : null;
    },

    async reverseChargeback(chargebackRef, amount) {
      const reversal = await queryRow<ChargebackReversal>(
        `WITH reversed AS (
           UPDATE dev.card_chargebacks SET reversed_amount = reversed_amount + $2
           WHERE id = $1 AND reversed_amount + $2 <= amount RETURNING *)
         UPDATE dev.card_sessions SET returned_amount = returned_amount - $2
         FROM reversed WHERE card_sessions.payment_ref = reversed.payment_ref
         RETURNING reversed.id AS "chargebackRef", reversed_amount AS "reversedAmount"`,
        [chargebackRef, amount],
      );
      return reversal ? recordEvent({ name: 'chargeback.reversed', data: reversal }) : null;
    },
  };
}

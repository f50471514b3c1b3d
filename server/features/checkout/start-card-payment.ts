import type { Locale } from '@vanity/core/locales/catalog';
import { addMoney } from '@vanity/core/rules/money';
import { checkCanPayByCard } from '@vanity/core/rules/orders';
import { assertAllowed, RefusalError } from '@vanity/core/rules/refusal';
import { addDuration, HOUR_MS } from '@vanity/core/rules/time';
import type { Context } from '../../context.ts';
import { runIdempotentTransaction } from '../../db/idempotency.ts';
import type { Transaction } from '../../db/transaction.ts';
import type { RouteRequest } from '../../define.ts';
import type { CardSessionRequest } from '../../ports.ts';
import { lockOrderForAction } from '../../steps/locks.ts';
import { scheduleCardSessionClose, updateOrder } from '../../steps/order-writes.ts';
import { callOutsideService, getCardLimit, requireGateway } from '../../steps/outside-services.ts';
import { TRANSLATORS } from '../../translators.ts';
import { takeCheckoutHold } from './take-checkout-hold.ts';

const MAX_CARD_SESSION_DURATION_MS = 23 * HOUR_MS;

/** Takes the hold and returns the gateway request of the order's one open session. */
async function prepareCardSession(
  tx: Transaction,
  orderId: string,
  buyerId: string,
  locale: Locale,
): Promise<CardSessionRequest> {
  const locked = await lockOrderForAction(tx, orderId, buyerId, 'pay');
  const { order, listing } = locked;
  const amount = addMoney(order.amount, order.fee);
  assertAllowed(checkCanPayByCard(amount, getCardLimit(tx)));
  await takeCheckoutHold(tx, locked);

  const now = tx.getNow();
  let session = await tx.db
    .selectFrom('cardSessions')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('status', '=', 'open')
    .where('closeDueAt', '>', now)
    .executeTakeFirst();
  if (!session) {
    await scheduleCardSessionClose(tx, orderId);
    await updateOrder(tx, order, { isCardDeclined: false });
    const expiresAt = listing.holdExpiresAt ?? addDuration(now, MAX_CARD_SESSION_DURATION_MS);
    const closeDueAt = expiresAt < order.paymentDueAt ? expiresAt : order.paymentDueAt;
    session = await tx.db
      .insertInto('cardSessions')
      .values({ orderId, locale, closeDueAt })
      .returningAll()
      .executeTakeFirstOrThrow();
  }
  return {
    idempotencyKey: session.id,
    orderId,
    amount,
    description: TRANSLATORS[session.locale].describeNumber(listing),
    locale: session.locale,
    returnUrl: `${tx.settings.publicUrl}/checkout/${orderId}?returned=true`,
  };
}

export async function startCardPayment(
  context: Context,
  { id, user, translator, idempotency }: RouteRequest<'POST /v1/orders/:id/payments'>,
): Promise<{ url: string; returnUrl: string }> {
  const request = await runIdempotentTransaction(context, idempotency, (tx) =>
    prepareCardSession(tx, id, user.id, translator.locale),
  );
  const { idempotencyKey: cardSessionId, returnUrl } = request;
  const stored = await context.db
    .selectFrom('cardSessions')
    .select('url')
    .where('id', '=', cardSessionId)
    .executeTakeFirstOrThrow();
  if (stored.url) return { url: stored.url, returnUrl };

  const gateway = requireGateway(context);
  const { sessionId, url } = await callOutsideService(context, () =>
    gateway.createSession(request),
  );
  // A session that was closed in the meantime would never be checked, so its URL is withheld.
  const saved = await context.db
    .updateTable('cardSessions')
    .set({ gatewaySessionId: sessionId, url })
    .where('id', '=', cardSessionId)
    .where('status', '=', 'open')
    .returning('id')
    .executeTakeFirst();
  if (!saved) throw new RefusalError('order_not_pending');
  return { url, returnUrl };
}

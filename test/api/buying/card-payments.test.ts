import { HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { JOB_BATCH_SIZE } from '@vanity/server/steps/batches';
import { describe, expect, test } from 'vitest';
import { getSessionId } from '../../support/faulty-gateway.ts';
import {
  buyListing,
  getNotificationKinds,
  getOrder,
  getRefusal,
} from '../../support/marketplace.ts';
import {
  cancelOrder,
  closeCardPage,
  getBalance,
  getOutcomes,
  setUpPaymentMarketplace,
  startCardPayment,
} from '../../support/payments.ts';

const marketplace = setUpPaymentMarketplace();

describe('starting a payment', () => {
  test('twice at once creates one session', async () => {
    const { buyer, order } = await marketplace.createPendingSale();

    const [first, second] = await Promise.all([1, 2].map(() => startCardPayment(buyer, order)));

    expect(second.url).toBe(first.url);
    expect(await marketplace.getGatewaySessions(order)).toHaveLength(1);
  });

  test('again after the gateway’s reply was lost uses the same session', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    marketplace.failGatewayCalls('createSession', 'reply_lost');
    expect(await getRefusal(startCardPayment(buyer, order))).toMatchObject({ httpStatus: 503 });
    marketplace.clearFaults();

    await marketplace.payByCard(buyer, order);

    expect(await marketplace.getGatewaySessions(order)).toMatchObject([{ status: 'paid' }]);
  });

  test('is refused for anyone but the buyer', async () => {
    const { seller, order } = await marketplace.createPendingSale();
    const users = [seller, await marketplace.createUser()];

    const outcomes = await getOutcomes(users.map((user) => startCardPayment(user, order)));

    expect(outcomes).toEqual(['forbidden', 'not_found']);
  });

  test.each([
    { price: '980392.15', total: '999999.99', outcome: 'ok' },
    { price: '980392.16', total: '1000000.00', outcome: 'above_card_limit' },
  ])('for a total of $total is $outcome', async ({ price, total, outcome }) => {
    const { buyer, order } = await marketplace.createPendingSale({ price });

    expect(order.total).toBe(total);
    expect(await getOutcomes([startCardPayment(buyer, order)])).toEqual([outcome]);
  });
});

describe('a decline', () => {
  test('closes the session, frees the hold and leaves the order pending', async () => {
    const { buyer, order } = await marketplace.createPendingSale();

    expect(await marketplace.payByCard(buyer, order, 'declined')).toMatchObject({
      status: 'pending_payment',
      isCardDeclined: true,
      holdExpiresAt: null,
    });
    expect(await marketplace.getGatewaySessions(order)).toMatchObject([{ status: 'closed' }]);
  });

  test('can be retried at once', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    await marketplace.payByCard(buyer, order, 'declined');

    expect(await marketplace.payByCard(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
      isCardDeclined: false,
    });
  });

  test('cannot be retried while a rival has the hold', async () => {
    const { buyer, listing, order } = await marketplace.createPendingSale();
    await marketplace.payByCard(buyer, order, 'declined');
    await buyListing(await marketplace.createUser(), listing);

    expect((await getRefusal(startCardPayment(buyer, order))).code).toBe('listing_held');
  });

  test('that is delivered again does not free the retry’s hold', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    const eventId = await marketplace.submitCard(buyer, order, 'declined');
    await marketplace.deliverEvent(eventId);
    const retry = await startCardPayment(buyer, order);

    await marketplace.deliverEvent(eventId);

    expect(await getOrder(buyer, order)).toEqual(retry.order);
  });

  test('that is delivered after the same session was paid settles the payment', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    const declineEventId = await marketplace.submitCard(buyer, order, 'declined');
    await marketplace.submitCard(buyer, order, 'succeeded');

    await marketplace.deliverEvent(declineEventId);

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
      refunds: [],
    });
  });
});

test('a session cannot be paid after its hold has expired', async () => {
  const { buyer, order } = await marketplace.createPendingSale();
  const { url } = await startCardPayment(buyer, order);
  await marketplace.advanceClock(15 * MINUTE_MS);

  expect(await marketplace.gateway.submitCard(getSessionId(url), 'succeeded')).toBeNull();
});

test('an event that the gateway did not send is refused', async () => {
  expect(await marketplace.deliverEvent('event_unknown')).toBe(400);
});

test('a success that is delivered five times at once is recorded once', async () => {
  const { seller, buyer, order } = await marketplace.createPendingSale();
  const eventId = await marketplace.submitCard(buyer, order);

  const statuses = await Promise.all(Array(5).fill(eventId).map(marketplace.deliverEvent));

  expect(statuses).toEqual(Array(5).fill(200));
  expect(await getOrder(buyer, order)).toMatchObject({ status: 'awaiting_transfer', refunds: [] });
  expect(await getBalance(seller)).toMatchObject({ held: '10000.00' });
  expect(await getNotificationKinds(seller)).toEqual(['sold']);
});

describe('a payment whose event is lost', () => {
  test('at 47:59 pays the order instead of letting it be cancelled', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    await marketplace.advanceClock(48 * HOUR_MS - MINUTE_MS);
    await marketplace.submitCard(buyer, order);

    await marketplace.advanceClock(2 * MINUTE_MS);

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
      refunds: [],
    });
  });

  test('keeps an overdue order pending until the gateway answers', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    await marketplace.submitCard(buyer, order);
    marketplace.failGatewayCalls('closeSession');

    await marketplace.advanceClock(49 * HOUR_MS);
    expect(await getOrder(buyer, order)).toMatchObject({ status: 'pending_payment' });
    marketplace.clearFaults();
    await marketplace.advanceClock(MINUTE_MS);
    expect(await getOrder(buyer, order)).toMatchObject({ status: 'awaiting_transfer' });
  });

  test('is found when the buyer leaves the card page', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    await marketplace.submitCard(buyer, order);

    expect(await closeCardPage(buyer, order)).toMatchObject({ status: 'awaiting_transfer' });
  });

  test('is found a minute later if the gateway fails when the buyer leaves the page', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    await marketplace.submitCard(buyer, order);
    marketplace.failGatewayCalls('closeSession', 'reply_lost');
    await getRefusal(closeCardPage(buyer, order));
    marketplace.clearFaults();

    await marketplace.advanceClock(MINUTE_MS);

    expect(await getOrder(buyer, order)).toMatchObject({ status: 'awaiting_transfer' });
  });

  test('is found when the buyer tries to cancel the order', async () => {
    const { buyer, order } = await marketplace.createPendingSale();
    await marketplace.submitCard(buyer, order);

    expect((await getRefusal(cancelOrder(buyer, order))).code).toBe('order_not_pending');
    expect(await getOrder(buyer, order)).toMatchObject({ status: 'awaiting_transfer' });
  });
});

test('overdue orders that wait for the gateway do not stop another from being cancelled', async () => {
  const { order: waitingOrder } = await marketplace.createPendingSale();
  const { buyer, order } = await marketplace.createPendingSale();
  await marketplace.context.pool.query(
    `WITH buyers AS (
       INSERT INTO users (display_name, locale, created_at)
       SELECT 'Test buyer', 'en', now() FROM generate_series(1, $2) RETURNING id
     ), copies AS (
       INSERT INTO orders (buyer_id, reference, listing_id, listing_round, seller_id, source,
         amount, fee, payment_due_at, created_at)
       SELECT buyers.id, buyers.id, listing_id, listing_round, seller_id, source,
         amount, fee, payment_due_at, created_at
       FROM buyers, orders WHERE orders.id = $1 RETURNING id, payment_due_at
     )
     INSERT INTO card_sessions (order_id, gateway_session_id, locale, close_due_at)
     SELECT id, id, 'en', payment_due_at FROM copies`,
    [waitingOrder.id, JOB_BATCH_SIZE],
  );
  marketplace.failGatewayCalls('closeSession');

  await marketplace.advanceClock(49 * HOUR_MS);

  expect(await getOrder(buyer, order)).toMatchObject({ status: 'cancelled' });
});

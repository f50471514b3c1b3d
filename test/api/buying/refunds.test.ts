import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import {
  buyListing,
  getListing,
  getNotificationKinds,
  getOrder,
  getRefusal,
} from '../../support/marketplace.ts';
import {
  cancelSale,
  findQueueItem,
  getBalance,
  getOutcomes,
  recordBankReceipt,
  recordBankRefund,
  setUpPaymentMarketplace,
} from '../../support/payments.ts';

const marketplace = setUpPaymentMarketplace();

const FULL_REFUND = [{ amount: '10200.00', isConfirmed: true }];
const UNCONFIRMED_REFUND = [{ amount: '10200.00', isConfirmed: false }];

describe('a payment that its order cannot use', () => {
  /** The server cannot close the session, so it does not learn of the payment when the hold expires. */
  async function createUndetectedPayment() {
    const sale = await marketplace.createPendingSale();
    const eventId = await marketplace.submitCard(sale.buyer, sale.order);
    marketplace.failGatewayCalls('closeSession');
    await marketplace.advanceClock(30 * MINUTE_MS);
    return { ...sale, eventId };
  }

  test('is refunded once if a rival has paid, and the rival keeps the number', async () => {
    const { buyer, listing, order, eventId } = await createUndetectedPayment();
    const rival = await marketplace.createUser();
    const rivalOrder = await marketplace.payByCard(rival, await buyListing(rival, listing));

    await Promise.all([eventId, eventId].map(marketplace.deliverEvent));
    await marketplace.runDueJobs();

    expect(await getOrder(rival, rivalOrder)).toMatchObject({
      status: 'awaiting_transfer',
      refunds: [],
    });
    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      refunds: FULL_REFUND,
    });
    expect(await marketplace.getGatewaySessions(order)).toMatchObject([
      { returnedAmount: '10200.00' },
    ]);
  });

  test('is refunded if a rival has the hold', async () => {
    const { buyer, listing, order, eventId } = await createUndetectedPayment();
    await buyListing(await marketplace.createUser(), listing);

    await marketplace.deliverEvent(eventId);
    await marketplace.runDueJobs();

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'pending_payment',
      refunds: FULL_REFUND,
    });
  });

  test('is refunded if it is the order’s second one', async () => {
    const { seller, buyer, order, eventId } = await createUndetectedPayment();
    const { paymentRef } = await marketplace.payByCard(buyer, order);

    await marketplace.deliverEvent(eventId);
    await marketplace.runDueJobs();

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
      refunds: FULL_REFUND,
    });
    expect(await getBalance(seller)).toMatchObject({ held: '10000.00' });
    expect(await marketplace.getGatewaySessions(order)).toMatchObject([
      { paymentRef, returnedAmount: '0.00' },
      { returnedAmount: '10200.00' },
    ]);
  });

  test('is refunded if the price has changed', async () => {
    const { seller, buyer, listing, order, eventId } = await createUndetectedPayment();
    await seller.call('PATCH /v1/listings/:id', { id: listing.id, body: { price: '50000' } });

    await marketplace.deliverEvent(eventId);
    await marketplace.runDueJobs();

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      refunds: FULL_REFUND,
    });
    expect(await getListing(buyer, listing)).toMatchObject({ status: 'active' });
  });

  test('is exactly one of two that arrive together from buyers without a hold', async () => {
    const { buyer, listing, order, eventId } = await createUndetectedPayment();
    const rival = await marketplace.createUser();
    const rivalOrder = await buyListing(rival, listing);
    const rivalEventId = await marketplace.submitCard(rival, rivalOrder);
    await marketplace.advanceClock(15 * MINUTE_MS);

    await Promise.all([eventId, rivalEventId].map(marketplace.deliverEvent));
    await marketplace.runDueJobs();

    const orders = [await getOrder(buyer, order), await getOrder(rival, rivalOrder)];
    expect(Object.groupBy(orders, ({ status }) => status)).toMatchObject({
      awaiting_transfer: [{ refunds: [] }],
      cancelled: [{ refunds: FULL_REFUND }],
    });
  });
});

describe('a card refund', () => {
  async function createCancelledSale() {
    const sale = await marketplace.createPaidSale();
    const order = await cancelSale(sale.seller, sale.order);
    await marketplace.runDueJobs();
    return { ...sale, order };
  }

  test.each([
    ['stays pending', () => (marketplace.faults.getRefundStatus = () => 'pending')],
    ['fails', () => (marketplace.faults.getRefundStatus = () => 'failed')],
    ['loses its request', () => marketplace.failGatewayCalls('createRefund', 'request_lost')],
    ['loses its reply', () => marketplace.failGatewayCalls('createRefund', 'reply_lost')],
  ])('that %s counts only once the gateway confirms it', async (_fault, injectFault) => {
    injectFault();
    const { buyer, order } = await createCancelledSale();
    expect((await getOrder(buyer, order)).refunds).toMatchObject(UNCONFIRMED_REFUND);
    expect(await getNotificationKinds(buyer)).not.toContain('refund_sent');

    marketplace.clearFaults();
    await marketplace.advanceClock(5 * MINUTE_MS);

    expect((await getOrder(buyer, order)).refunds).toMatchObject(FULL_REFUND);
    expect(await getNotificationKinds(buyer)).toEqual(['refund_sent', 'order_refunded', 'paid']);
    expect(await marketplace.getGatewaySessions(order)).toMatchObject([
      { returnedAmount: '10200.00' },
    ]);
  });

  test('whose outcome is unknown never becomes a bank refund', async () => {
    marketplace.failGatewayCalls('createRefund', 'reply_lost');
    const { order } = await createCancelledSale();
    for (let dayCount = 0; dayCount < 7; dayCount++) await marketplace.advanceClock(DAY_MS);
    const moderator = await marketplace.createModerator();

    expect(await findQueueItem(moderator, 'refunds', order.refunds[0].id)).toBeUndefined();
    expect((await getRefusal(recordBankRefund(moderator, order.refunds[0]))).code).toBe(
      'not_found',
    );
  });

  test('that keeps failing becomes a bank refund, but not within three days', async () => {
    marketplace.faults.getRefundStatus = () => 'failed';
    const { order } = await createCancelledSale();
    const moderator = await marketplace.createModerator();
    const findBankRefund = () => findQueueItem(moderator, 'refunds', order.refunds[0].id);

    for (const durationMs of [HOUR_MS, HOUR_MS, DAY_MS, DAY_MS, 22 * HOUR_MS])
      await marketplace.advanceClock(durationMs);
    expect(await findBankRefund()).toBeUndefined();
    await marketplace.advanceClock(2 * HOUR_MS);
    expect(await findBankRefund()).toMatchObject({ amount: '10200.00', buyerName: 'Test buyer' });
  });
});

describe('a bank refund', () => {
  async function createBankRefund() {
    const { seller, buyer, moderator, order } = await marketplace.createReservedSale();
    await recordBankReceipt(moderator, order, '10200');
    return { buyer, moderator, order, refund: (await cancelSale(seller, order)).refunds[0] };
  }

  test('counts once a moderator records it', async () => {
    const { buyer, moderator, order, refund } = await createBankRefund();
    await marketplace.advanceClock(DAY_MS);
    expect((await getOrder(buyer, order)).refunds).toMatchObject(UNCONFIRMED_REFUND);

    await recordBankRefund(moderator, await findQueueItem(moderator, 'refunds', refund.id));

    expect((await getOrder(buyer, order)).refunds).toMatchObject(FULL_REFUND);
    expect(await findQueueItem(moderator, 'refunds', refund.id)).toBeUndefined();
  });

  test('is recorded by only one of two concurrent requests', async () => {
    const { moderator, refund } = await createBankRefund();

    const outcomes = await getOutcomes([1, 2].map(() => recordBankRefund(moderator, refund)));

    expect(outcomes).toEqual(['already_done', 'ok']);
  });

  test('cannot reuse the bank reference of another', async () => {
    const [first, second] = [await createBankRefund(), await createBankRefund()];

    const outcomes = await getOutcomes(
      [first, second].map(({ moderator, refund }) => recordBankRefund(moderator, refund, 'FT-1')),
    );

    expect(outcomes).toEqual(['ok', 'reference_already_used']);
  });
});

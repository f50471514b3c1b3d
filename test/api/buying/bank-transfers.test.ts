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
  answerReservation,
  decideOrder,
  findQueueItem,
  getBalance,
  getOutcomes,
  recordBankReceipt,
  setUpPaymentMarketplace,
  startBankTransfer,
  startCardPayment,
} from '../../support/payments.ts';
import { submitDecision } from '../../support/user-actions.ts';

const marketplace = setUpPaymentMarketplace({ cardLimit: '500000.00' });

const reportTransfer = (buyer, order) =>
  buyer.call('POST /v1/orders/:id/bank-transfer', { id: order.id, body: { reference: 'ft 123' } });

test('a price of 1,200,000 gives bank instructions for 1,224,000', async () => {
  const { order } = await marketplace.createReservedSale({ price: '1,200,000' });

  expect(order.bankInstructions).toMatchObject({
    amountDue: '1224000.00',
    iban: 'AE070331234567890123456',
    reference: order.reference,
  });
});

test('a total above the operator’s card limit is refused before a session is created', async () => {
  const { buyer, order } = await marketplace.createPendingSale({ price: '495000' });

  const refusal = await getRefusal(startCardPayment(buyer, order));

  expect(refusal).toMatchObject({ code: 'above_card_limit', limit: '500000.00' });
  expect(await marketplace.getGatewaySessions(order)).toEqual([]);
});

describe('a reservation request', () => {
  async function createReservationRequest() {
    const sale = await marketplace.createPendingSale();
    return { ...sale, order: await startBankTransfer(sale.buyer, sale.order) };
  }

  test('asks the seller once and shows no bank details', async () => {
    const { seller, buyer, order } = await createReservationRequest();

    expect(await startBankTransfer(buyer, order)).toMatchObject({ bankInstructions: null });
    expect(await getNotificationKinds(seller)).toEqual(['reservation_requested']);
  });

  test('lets the buyer neither accept it nor pause the deadline', async () => {
    const { buyer, order } = await createReservationRequest();

    const outcomes = await getOutcomes([
      answerReservation(buyer, order, true),
      reportTransfer(buyer, order),
    ]);

    expect(outcomes).toEqual(['forbidden', 'no_bank_instructions']);
  });

  test('does not hold the listing, and cannot be accepted once a rival holds it', async () => {
    const { seller, listing, order } = await createReservationRequest();
    await marketplace.advanceClock(15 * MINUTE_MS);
    await buyListing(await marketplace.createUser(), listing);

    expect((await getRefusal(answerReservation(seller, order, true))).code).toBe('listing_held');
  });

  test('that is declined leaves only the card', async () => {
    const { seller, buyer, order } = await createReservationRequest();
    await answerReservation(seller, order, false);

    expect((await getRefusal(startBankTransfer(buyer, order))).code).toBe('reservation_declined');
    expect(await marketplace.payByCard(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
    });
  });

  test('that is accepted holds the listing until the order’s deadline', async () => {
    const { listing } = await marketplace.createReservedSale();
    const rival = await marketplace.createUser();

    await marketplace.advanceClock(47 * HOUR_MS);
    expect((await getRefusal(buyListing(rival, listing))).code).toBe('listing_held');
    await marketplace.advanceClock(HOUR_MS);
    expect(await buyListing(rival, listing)).toMatchObject({ buyerId: rival.id });
  });
});

describe('a reported transfer', () => {
  async function createReportedSale() {
    const sale = await marketplace.createReservedSale();
    await marketplace.advanceClock(46 * HOUR_MS);
    await reportTransfer(sale.buyer, sale.order);
    await marketplace.advanceClock(5 * DAY_MS);
    return sale;
  }

  test('pauses the deadline and waits in the moderators’ queue', async () => {
    const { moderator, order } = await createReportedSale();

    expect(await findQueueItem(moderator, 'bank-transfers', order.id)).toMatchObject({
      status: 'pending_payment',
      reportedReference: 'FT123',
    });
  });

  test('leaves the queue when its receipt pays the order', async () => {
    const { moderator, order } = await createReportedSale();

    await recordBankReceipt(moderator, order, order.total);

    expect(await findQueueItem(moderator, 'bank-transfers', order.id)).toBeUndefined();
  });

  test('stays in the queue when moderation cancels its order', async () => {
    const { moderator, listing, order } = await createReportedSale();

    await submitDecision(moderator, 'listings/:id/hide', listing);

    expect(await findQueueItem(moderator, 'bank-transfers', order.id)).toMatchObject({
      status: 'cancelled',
      reportedReference: 'FT123',
    });
  });

  test.each([
    ['received', (moderator, order) => recordBankReceipt(moderator, order, order.total)],
    ['rejected', (moderator, order) => decideOrder(moderator, order, 'reject-bank-transfer')],
  ])('of a cancelled order leaves the queue once it is %s', async (_outcome, decideTransfer) => {
    const { buyer, moderator, listing, order } = await createReportedSale();
    await submitDecision(moderator, 'listings/:id/hide', listing);

    await decideTransfer(moderator, order);

    expect(await findQueueItem(moderator, 'bank-transfers', order.id)).toBeUndefined();
    expect(await getNotificationKinds(buyer)).not.toContain('bank_transfer_incomplete');
  });

  test('that is rejected resumes the deadline with the time that was left', async () => {
    const { buyer, moderator, order } = await createReportedSale();
    await decideOrder(moderator, order, 'reject-bank-transfer');

    await marketplace.advanceClock(HOUR_MS);
    expect(await getOrder(buyer, order)).toMatchObject({ status: 'pending_payment' });
    await marketplace.advanceClock(HOUR_MS);
    expect(await getOrder(buyer, order)).toMatchObject({ status: 'cancelled' });
  });

  test('that is rejected a second time gains no more time', async () => {
    const { buyer, moderator, order } = await createReportedSale();
    await decideOrder(moderator, order, 'reject-bank-transfer');
    await reportTransfer(buyer, order);
    await marketplace.advanceClock(DAY_MS);

    await decideOrder(moderator, order, 'reject-bank-transfer');
    await marketplace.runDueJobs();

    expect(await getOrder(buyer, order)).toMatchObject({ status: 'cancelled' });
  });
});

describe('receipts', () => {
  test('pay the order once they reach its total', async () => {
    const { seller, buyer, moderator, listing, order } = await marketplace.createReservedSale();

    await recordBankReceipt(moderator, order, '10199.99');
    expect((await getOrder(buyer, order)).bankInstructions.amountDue).toBe('0.01');
    await recordBankReceipt(moderator, order, '0.01');

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
      paymentMethod: 'bank_transfer',
      refunds: [],
    });
    expect(await getListing(buyer, listing)).toMatchObject({ status: 'sold' });
    expect(await getBalance(seller)).toMatchObject({ held: '10000.00' });
  });

  test('with one bank reference count once, however it is typed', async () => {
    const { buyer, moderator, order } = await marketplace.createReservedSale();

    const outcomes = await getOutcomes(
      ['FT900', 'ft ٩٠٠'].map((reference) =>
        recordBankReceipt(moderator, order, '5100', reference),
      ),
    );

    expect(outcomes).toEqual(['ok', 'reference_already_used']);
    expect((await getOrder(buyer, order)).bankInstructions.amountDue).toBe('5100.00');
  });

  test('above the total are refunded by the excess', async () => {
    const { buyer, moderator, order } = await marketplace.createReservedSale();

    await Promise.all([1, 2].map(() => recordBankReceipt(moderator, order, '6000')));

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
      refunds: [{ amount: '1800.00' }],
    });
  });

  test('are refunded when the order is abandoned', async () => {
    const { buyer, moderator, order } = await marketplace.createReservedSale();
    await recordBankReceipt(moderator, order, '4000');

    await marketplace.advanceClock(48 * HOUR_MS);

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      refunds: [{ amount: '4000.00' }],
    });
  });

  test('are refunded when the buyer pays by card instead', async () => {
    const { buyer, moderator, order } = await marketplace.createReservedSale();
    await recordBankReceipt(moderator, order, '4000');

    const { refunds } = await marketplace.payByCard(buyer, order);

    expect(await findQueueItem(moderator, 'refunds', refunds[0].id)).toMatchObject({
      amount: '4000.00',
    });
  });

  test('for a cancelled order, found by its reference, are refunded', async () => {
    const { buyer, moderator, order } = await marketplace.createReservedSale();
    await marketplace.advanceClock(48 * HOUR_MS);
    const query = { reference: order.reference.toLowerCase() };
    const { items } = await moderator.call('GET /v1/moderation/bank-transfers', { query });

    await recordBankReceipt(moderator, items[0], '10200');

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      refunds: [{ amount: '10200.00' }],
    });
  });

  test('cannot be recorded by a moderator who is the buyer', async () => {
    const moderator = await marketplace.createModerator();
    const listing = await marketplace.publishListing(await marketplace.createUser());
    const order = await buyListing(moderator, listing);

    expect((await getRefusal(recordBankReceipt(moderator, order, '10200'))).code).toBe('own_case');
  });
});

describe('a receipt that arrives while a rival has the hold', () => {
  async function createUnusableReceipt() {
    const sale = await marketplace.createPendingSale();
    await startBankTransfer(sale.buyer, sale.order);
    await marketplace.advanceClock(15 * MINUTE_MS);
    await buyListing(await marketplace.createUser(), sale.listing);
    await recordBankReceipt(await marketplace.createModerator(), sale.order, '10200');
    return sale;
  }

  test('is refunded without asking the buyer for more', async () => {
    const { buyer, order } = await createUnusableReceipt();

    expect((await getOrder(buyer, order)).refunds).toMatchObject([{ amount: '10200.00' }]);
    expect(await getNotificationKinds(buyer)).not.toContain('bank_transfer_incomplete');
  });

  test('does not reduce the amount due under a later reservation', async () => {
    const { seller, buyer, order } = await createUnusableReceipt();
    await marketplace.advanceClock(15 * MINUTE_MS);

    await answerReservation(seller, order, true);

    expect((await getOrder(buyer, order)).bankInstructions.amountDue).toBe('10200.00');
  });
});

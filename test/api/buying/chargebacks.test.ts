import { DAY_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import {
  buyListing,
  getNotificationKinds,
  getOrder,
  getRefusal,
} from '../../support/marketplace.ts';
import {
  cancelSale,
  confirmTransfer,
  decideOrder,
  findQueueItem,
  getBalance,
  recordBankRefund,
  recordPayout,
  setUpPaymentMarketplace,
} from '../../support/payments.ts';

const marketplace = setUpPaymentMarketplace();

async function chargeBack(order, amount = '10200.00') {
  const eventId = await marketplace.gateway.createChargeback(order.paymentRef, amount);
  expect(await marketplace.deliverEvent(eventId)).toBe(200);
  return eventId;
}

/** Reverses a chargeback at the gateway and returns the id of the event, which is not delivered. */
async function createReversal(chargebackEventId, amount = '10200.00') {
  const { data } = await marketplace.gateway.parseWebhook(Buffer.from(chargebackEventId), {});
  return marketplace.gateway.reverseChargeback(data.chargebackRef, amount);
}

async function reverseChargeback(chargebackEventId, amount = '10200.00') {
  const eventId = await createReversal(chargebackEventId, amount);
  expect(await marketplace.deliverEvent(eventId)).toBe(200);
}

async function createRefundInProgress(refundStatus) {
  marketplace.faults.getRefundStatus = () => refundStatus;
  const sale = await marketplace.createPaidSale();
  const order = await cancelSale(sale.seller, sale.order);
  await marketplace.runDueJobs();
  return { ...sale, order };
}

async function createRefundMovedToBank() {
  const sale = await createRefundInProgress('failed');
  for (let retryCount = 0; retryCount < 4; retryCount++) await marketplace.advanceClock(2 * DAY_MS);
  const moderator = await marketplace.createModerator();
  const refund = await findQueueItem(moderator, 'refunds', sale.order.refunds[0].id);
  return { ...sale, moderator, refund };
}

/** Returns an order's non-zero ledger balances by account. A debit is positive. */
async function getLedgerBalances(order) {
  const { rows } = await marketplace.context.pool.query(
    `SELECT account, sum(amount) FROM ledger_entries WHERE order_id = $1
     GROUP BY account HAVING sum(amount) <> 0`,
    [order.id],
  );
  return Object.fromEntries(rows.map(({ account, sum }) => [account, sum]));
}

describe('a chargeback', () => {
  test('debits the seller and opens a dispute', async () => {
    const { seller, order } = await marketplace.createPaidSale();

    await chargeBack(order);

    expect(await getBalance(seller)).toMatchObject({ held: '0.00', payable: '0.00' });
    const dispute = await findQueueItem(await marketplace.createModerator(), 'disputes', order.id);
    expect(dispute.disputes).toMatchObject([{ reason: 'chargeback' }]);
  });

  test('that is delivered again debits nothing more', async () => {
    const { seller, order } = await marketplace.createPaidSale();
    const eventId = await chargeBack(order, '3000.00');

    await Promise.all([eventId, eventId].map(marketplace.deliverEvent));

    expect(await getBalance(seller)).toMatchObject({ held: '7000.00' });
  });

  test('that overtakes its payment is refused until the payment is recorded', async () => {
    const { seller, buyer, order } = await marketplace.createPendingSale();
    const paymentEventId = await marketplace.submitCard(buyer, order);
    const [{ paymentRef }] = await marketplace.getGatewaySessions(order);
    const eventId = await marketplace.gateway.createChargeback(paymentRef, '3000.00');

    expect(await marketplace.deliverEvent(eventId)).toBe(409);
    await marketplace.deliverEvent(paymentEventId);
    expect(await marketplace.deliverEvent(eventId)).toBe(200);
    expect(await getBalance(seller)).toMatchObject({ held: '7000.00' });
  });

  test.each([
    { amount: '10200.00', refunds: [] },
    { amount: '3000.00', refunds: [{ amount: '7200.00', isConfirmed: true }] },
  ])('of $amount is not returned again by a refund', async ({ amount, refunds }) => {
    const { buyer, order } = await marketplace.createCompletedSale();
    await chargeBack(order, amount);

    await decideOrder(await marketplace.createModerator(), order, 'refund');
    await marketplace.runDueJobs();

    expect(await getOrder(buyer, order)).toMatchObject({ status: 'refunded', refunds });
    expect(await getLedgerBalances(order)).toEqual({});
  });

  test('withholds the rest of the order’s proceeds until the dispute is decided', async () => {
    const { seller, order } = await marketplace.createCompletedSale();
    const moderator = await marketplace.createModerator();
    await marketplace.setIban(seller);
    await marketplace.advanceClock(7 * DAY_MS);

    await chargeBack(order, '3000.00');
    expect(await findQueueItem(moderator, 'payouts', seller.id)).toBeUndefined();
    await decideOrder(moderator, order, 'complete');
    expect(await findQueueItem(moderator, 'payouts', seller.id)).toMatchObject({
      amount: '7000.00',
    });
  });

  test('after the payout is recovered from the seller’s next sale', async () => {
    const { seller, buyer, order } = await marketplace.createCompletedSale();
    const moderator = await marketplace.createModerator();
    await marketplace.setIban(seller);
    await marketplace.advanceClock(7 * DAY_MS);
    await recordPayout(moderator, seller, '10000');
    await chargeBack(order);
    expect(await getBalance(seller)).toMatchObject({ payable: '-10000.00' });

    const listing = await marketplace.publishListing(seller, { price: '25000' });
    const nextOrder = await marketplace.payByCard(buyer, await buyListing(buyer, listing));
    for (const party of [seller, buyer]) await confirmTransfer(party, nextOrder);
    await marketplace.advanceClock(7 * DAY_MS);

    expect(await findQueueItem(moderator, 'payouts', seller.id)).toMatchObject({
      amount: '15000.00',
    });
  });
});

describe('a chargeback of a payment that is being refunded', () => {
  test.each(['10200.00', '3000.00'])('by card reduces that refund by %s', async (amount) => {
    const { order } = await createRefundInProgress('pending');
    await chargeBack(order, amount);

    marketplace.clearFaults();
    for (let retryCount = 0; retryCount < 2; retryCount++)
      await marketplace.advanceClock(5 * MINUTE_MS);

    expect(await marketplace.getGatewaySessions(order)).toMatchObject([
      { returnedAmount: '10200.00' },
    ]);
    expect(await getLedgerBalances(order)).toEqual({});
  });

  test('by bank transfer removes that refund from the queue', async () => {
    const { moderator, order, refund } = await createRefundMovedToBank();

    await chargeBack(order);

    expect(await findQueueItem(moderator, 'refunds', refund.id)).toBeUndefined();
    expect(await getLedgerBalances(order)).toEqual({});
  });

  test('in full leaves the buyer no refund that was never sent', async () => {
    const { buyer, order } = await createRefundInProgress('failed');

    await chargeBack(order);
    await marketplace.advanceClock(5 * MINUTE_MS);

    expect((await getOrder(buyer, order)).refunds).toEqual([]);
  });

  test('by bank transfer lets only the remainder be recorded if it is partial', async () => {
    const { buyer, moderator, order, refund } = await createRefundMovedToBank();

    await chargeBack(order, '3000.00');

    expect((await getRefusal(recordBankRefund(moderator, refund))).code).toBe('not_found');
    await recordBankRefund(moderator, (await getOrder(buyer, order)).refunds[0]);
    expect(await getLedgerBalances(order)).toEqual({ gateway: '7200.00', bank: '-7200.00' });
  });
});

describe('a chargeback reversal', () => {
  test.each([
    ['createPaidSale', 'held'],
    ['createCompletedSale', 'seller_payable'],
  ])('after %s restores the fee and the %s account', async (createSale, sellerAccount) => {
    const { order } = await marketplace[createSale]();

    await reverseChargeback(await chargeBack(order));

    expect(await getLedgerBalances(order)).toEqual({
      gateway: '10200.00',
      fees: '-200.00',
      [sellerAccount]: '-10000.00',
    });
  });

  test('notifies the seller', async () => {
    const { seller, order } = await marketplace.createPaidSale();

    await reverseChargeback(await chargeBack(order));

    expect(await getNotificationKinds(seller)).toContain('chargeback_reversed');
  });

  test('leaves the dispute to a moderator, who sees what is still charged back', async () => {
    const { order } = await marketplace.createPaidSale();

    await reverseChargeback(await chargeBack(order), '3000.00');

    const dispute = await findQueueItem(await marketplace.createModerator(), 'disputes', order.id);
    expect(dispute.chargedBackAmount).toBe('7200.00');
  });

  test('is payable if the order was completed in the meantime', async () => {
    const { seller, order } = await marketplace.createPaidSale();
    const eventId = await chargeBack(order);
    await decideOrder(await marketplace.createModerator(), order, 'complete');

    await reverseChargeback(eventId);

    expect(await getBalance(seller)).toMatchObject({ held: '0.00', payable: '10000.00' });
  });

  test('that is delivered three times at once credits the seller once', async () => {
    const { seller, order } = await marketplace.createPaidSale();
    const eventId = await createReversal(await chargeBack(order, '3000.00'), '1000.00');

    await Promise.all([eventId, eventId, eventId].map(marketplace.deliverEvent));

    expect(await getBalance(seller)).toMatchObject({ held: '8000.00' });
  });

  test('in two parts credits their sum when the events are reordered', async () => {
    const { seller, order } = await marketplace.createPaidSale();
    const chargebackEventId = await chargeBack(order, '3000.00');
    const firstEventId = await createReversal(chargebackEventId, '1000.00');

    await reverseChargeback(chargebackEventId, '500.00');
    await marketplace.deliverEvent(firstEventId);

    expect(await getBalance(seller)).toMatchObject({ held: '8500.00' });
  });

  test('that overtakes its chargeback is refused until the chargeback is recorded', async () => {
    const { seller, order } = await marketplace.createPaidSale();
    const chargebackEventId = await marketplace.gateway.createChargeback(
      order.paymentRef,
      '10200.00',
    );
    const eventId = await createReversal(chargebackEventId);

    expect(await marketplace.deliverEvent(eventId)).toBe(409);
    await marketplace.deliverEvent(chargebackEventId);
    expect(await marketplace.deliverEvent(eventId)).toBe(200);
    expect(await getBalance(seller)).toMatchObject({ held: '10000.00' });
  });

  test.each(['10200.00', '3000.00'])(
    'of %s goes to the buyer if the order was refunded in the meantime',
    async (amount) => {
      const { order } = await marketplace.createPaidSale();
      const eventId = await chargeBack(order, amount);
      await decideOrder(await marketplace.createModerator(), order, 'refund');

      await reverseChargeback(eventId, amount);
      await marketplace.runDueJobs();

      expect(await marketplace.getGatewaySessions(order)).toMatchObject([
        { returnedAmount: '10200.00' },
      ]);
      expect(await getLedgerBalances(order)).toEqual({});
    },
  );

  test('reopens a refund that the chargeback had replaced', async () => {
    const { buyer, order } = await createRefundMovedToBank();
    const eventId = await chargeBack(order);
    marketplace.clearFaults();

    await reverseChargeback(eventId);
    await marketplace.runDueJobs();

    expect((await getOrder(buyer, order)).refunds).toMatchObject([
      { amount: '10200.00', isConfirmed: true },
    ]);
  });

  test('cancels the loss if the buyer was already refunded by bank transfer', async () => {
    const { moderator, order, refund } = await createRefundMovedToBank();
    await recordBankRefund(moderator, refund);

    await reverseChargeback(await chargeBack(order));

    expect(await getLedgerBalances(order)).toEqual({ gateway: '10200.00', bank: '-10200.00' });
  });
});

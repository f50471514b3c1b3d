import { DAY_MS } from '@vanity/core/rules/time';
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
  confirmTransfer,
  decideOrder,
  findQueueItem,
  getBalance,
  getOutcomes,
  setUpPaymentMarketplace,
} from '../../support/payments.ts';

const marketplace = setUpPaymentMarketplace();

const disputeOrder = (party, order) =>
  party.call('POST /v1/orders/:id/dispute', { id: order.id, body: { note: 'No reply' } });

async function createDisputedSale(role = 'buyer') {
  const sale = await marketplace.createPaidSale();
  await disputeOrder(sale[role], sale.order);
  return { ...sale, moderator: await marketplace.createModerator() };
}

describe('a dispute', () => {
  test.each(['buyer', 'seller'])(
    'that the %s opens reaches both parties and the moderators',
    async (role) => {
      const { seller, buyer, moderator, order } = await createDisputedSale(role);

      expect((await findQueueItem(moderator, 'disputes', order.id)).disputes).toEqual([
        { reason: `${role}_request`, note: 'No reply' },
      ]);
      for (const party of [seller, buyer])
        expect(await getNotificationKinds(party)).toContain('dispute_opened');
    },
  );

  test('opens after 14 days of silence, which releases no money', async () => {
    const { seller, order } = await marketplace.createPaidSale();
    const moderator = await marketplace.createModerator();
    await confirmTransfer(seller, order);

    await marketplace.advanceClock(13 * DAY_MS);
    expect(await findQueueItem(moderator, 'disputes', order.id)).toBeUndefined();
    await marketplace.advanceClock(DAY_MS);

    expect(await findQueueItem(moderator, 'disputes', order.id)).toMatchObject({
      status: 'awaiting_transfer',
      disputes: [{ reason: 'transfer_overdue' }],
    });
    expect(await getBalance(seller)).toMatchObject({ held: '10000.00', payable: '0.00' });
  });

  test('stops the parties from completing the order', async () => {
    const { seller, order } = await createDisputedSale();

    expect((await getRefusal(confirmTransfer(seller, order))).code).toBe('order_disputed');
  });

  test('is what lets a moderator read the order’s chat', async () => {
    const { buyer, order } = await marketplace.createPaidSale();
    const moderator = await marketplace.createModerator();
    const { id } = await buyer.call('POST /v1/orders/:id/conversation', { id: order.id });
    await buyer.call('POST /v1/conversations/:id/messages', { id, body: { text: 'When?' } });
    const readChat = () =>
      moderator.call('GET /v1/moderation/orders/:id/messages', { id: order.id });

    expect((await getRefusal(readChat())).code).toBe('order_not_disputed');
    await disputeOrder(buyer, order);
    expect((await readChat()).items).toMatchObject([{ text: 'When?' }]);
  });
});

describe('a moderator', () => {
  test('who completes a dispute makes the amount payable', async () => {
    const { seller, moderator, order } = await createDisputedSale();

    await decideOrder(moderator, order, 'complete');

    expect(await getOrder(seller, order)).toMatchObject({ status: 'completed', isDisputed: false });
    expect(await getBalance(seller)).toMatchObject({ held: '0.00', payable: '10000.00' });
  });

  test('who refunds a dispute returns the fee too and expires the listing', async () => {
    const { seller, buyer, moderator, listing, order } = await createDisputedSale();

    await decideOrder(moderator, order, 'refund');
    await marketplace.runDueJobs();

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'refunded',
      isDisputed: false,
      refunds: [{ amount: '10200.00', isConfirmed: true }],
    });
    expect(await getBalance(seller)).toMatchObject({ held: '0.00', payable: '0.00' });
    expect(await getListing(seller, listing)).toMatchObject({ status: 'expired' });
  });

  test('cannot both complete and refund with concurrent requests', async () => {
    const { seller, moderator, order } = await createDisputedSale();

    const outcomes = await getOutcomes([
      decideOrder(moderator, order, 'complete'),
      decideOrder(moderator, order, 'refund'),
      cancelSale(seller, order),
    ]);

    const { status, refunds } = await getOrder(seller, order);
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
    expect([status, refunds.length, (await getBalance(seller)).payable]).toBeOneOf([
      ['completed', 0, '10000.00'],
      ['refunded', 1, '0.00'],
    ]);
  });

  test('cannot complete an order that is not disputed', async () => {
    const { order } = await marketplace.createPaidSale();
    const moderator = await marketplace.createModerator();

    expect((await getRefusal(decideOrder(moderator, order, 'complete'))).code).toBe(
      'order_not_disputed',
    );
  });

  test('cannot refund an unpaid or a completed order', async () => {
    const sales = [await marketplace.createPendingSale(), await marketplace.createCompletedSale()];
    const moderator = await marketplace.createModerator();

    const outcomes = await getOutcomes(
      sales.map(({ order }) => decideOrder(moderator, order, 'refund')),
    );

    expect(outcomes).toEqual(['order_not_in_transfer', 'order_not_in_transfer']);
  });

  test('cannot refund their own purchase', async () => {
    const moderator = await marketplace.createModerator();
    const listing = await marketplace.publishListing(await marketplace.createUser());
    const order = await marketplace.payByCard(moderator, await buyListing(moderator, listing));

    expect((await getRefusal(decideOrder(moderator, order, 'refund'))).code).toBe('own_case');
  });
});

describe('cancelling a sale', () => {
  test('refunds the buyer once and lets the number be sold again', async () => {
    const { seller, buyer, listing, order } = await marketplace.createPaidSale();

    await getOutcomes([cancelSale(seller, order), cancelSale(seller, order)]);
    await seller.call('POST /v1/listings/:id/relist', { id: listing.id });
    await marketplace.payByCard(buyer, await buyListing(buyer, listing));

    expect((await getOrder(buyer, order)).refunds).toMatchObject([{ amount: '10200.00' }]);
    expect(await getBalance(seller)).toMatchObject({ held: '10000.00' });
  });

  test('is refused for the buyer', async () => {
    const { buyer, order } = await marketplace.createPaidSale();

    expect((await getRefusal(cancelSale(buyer, order))).code).toBe('forbidden');
  });
});

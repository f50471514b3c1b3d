import { describe, expect, test } from 'vitest';
import {
  buyListing,
  getListing,
  getNotificationKinds,
  getOrder,
  getRefusal,
} from '../support/marketplace.ts';
import { confirmTransfer, getBalance, getOutcomes } from '../support/payments.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { getProfile } from '../support/user-actions.ts';

const marketplace = setUpMarketplace();

test('a card payment sells the listing and notifies the seller', async () => {
  const { seller, listing, order } = await marketplace.createPaidSale();

  expect(order).toMatchObject({ status: 'awaiting_transfer', amount: '10000.00', fee: '200.00' });
  expect(await getListing(seller, listing)).toMatchObject({ status: 'sold' });
  expect(await getNotificationKinds(seller)).toEqual(['sold']);
});

test('a completed order makes its amount payable to the seller', async () => {
  const { seller } = await marketplace.createCompletedSale();

  expect(await getBalance(seller)).toMatchObject({
    held: '0.00',
    payable: '10000.00',
  });
});

test('a paid order has everything that the buyer’s receipt shows', async () => {
  const { listing, order } = await marketplace.createPaidSale();

  expect(order).toMatchObject({
    number: { value: listing.value },
    sellerName: 'Test seller',
    total: '10200.00',
    paymentMethod: 'card',
    reference: expect.stringMatching(/^VN\w{10}$/),
    paymentRef: expect.stringMatching(/^local_/),
    paidAt: expect.any(String),
  });
});

test('one party’s confirmations leave the money held', async () => {
  const { seller, order } = await marketplace.createPaidSale();

  await confirmTransfer(seller, order);

  expect(await confirmTransfer(seller, order)).toMatchObject({ status: 'awaiting_transfer' });
  expect(await getBalance(seller)).toMatchObject({ held: '10000.00', payable: '0.00' });
});

test('concurrent confirmations by both parties complete the order once', async () => {
  const { seller, buyer, order } = await marketplace.createPaidSale();

  await getOutcomes([seller, buyer, seller, buyer].map((party) => confirmTransfer(party, order)));

  expect(await getOrder(buyer, order)).toMatchObject({ status: 'completed' });
  expect(await getBalance(seller)).toMatchObject({ held: '0.00', payable: '10000.00' });
});

test('an unpaid order cannot be confirmed', async () => {
  const { buyer, order } = await marketplace.createPendingSale();

  expect((await getRefusal(confirmTransfer(buyer, order))).code).toBe('order_not_in_transfer');
});

test('a suspended party can still finish a paid order', async () => {
  const { seller, buyer, order } = await marketplace.createPaidSale();
  const moderator = await marketplace.createModerator();
  const body = { reason: 'Test decision' };
  await moderator.call('POST /v1/moderation/users/:id/suspend', { id: seller.id, body });

  await confirmTransfer(buyer, order);

  expect(await confirmTransfer(seller, order)).toMatchObject({ status: 'completed' });
});

test('a sold number can be listed again only after its transfer', async () => {
  const { seller, buyer, listing, order } = await marketplace.createPaidSale();
  const listAgain = () => marketplace.publishListing(buyer, { value: listing.value });

  expect((await getRefusal(listAgain())).code).toBe('number_already_listed');
  for (const party of [seller, buyer]) await confirmTransfer(party, order);
  expect(await listAgain()).toMatchObject({ status: 'active' });
});

test('an order is visible to its parties only', async () => {
  const { order } = await marketplace.createPaidSale();
  const stranger = await marketplace.createUser();

  expect(await getRefusal(getOrder(stranger, order))).toMatchObject({ httpStatus: 404 });
  expect((await stranger.call('GET /v1/orders')).items).toEqual([]);
});

test('the order list pages through purchases and sales, newest first', async () => {
  const { seller, order: sale } = await marketplace.createPendingSale();
  const listing = await marketplace.publishListing(await marketplace.createUser());
  const purchase = await buyListing(seller, listing);
  const listOrders = (query) => seller.call('GET /v1/orders', { query });

  const firstPage = await listOrders({ limit: 1 });

  expect(firstPage.items).toMatchObject([{ id: purchase.id }]);
  expect(await listOrders({ limit: 1, cursor: firstPage.nextCursor })).toMatchObject({
    items: [{ id: sale.id }],
    nextCursor: null,
  });
  expect((await listOrders({ role: 'seller' })).items).toMatchObject([{ id: sale.id }]);
});

describe('a rating', () => {
  const rateSeller = (user, order, stars) =>
    user.call('POST /v1/orders/:id/rating', { id: order.id, body: { stars } });

  test('updates the seller’s count and average, also with a concurrent one', async () => {
    const { seller, buyer, order } = await marketplace.createCompletedSale();
    const listing = await marketplace.publishListing(seller);
    const otherBuyer = await marketplace.createUser();
    const otherOrder = await marketplace.payByCard(
      otherBuyer,
      await buyListing(otherBuyer, listing),
    );
    for (const party of [seller, otherBuyer]) await confirmTransfer(party, otherOrder);

    await Promise.all([rateSeller(buyer, order, 4), rateSeller(otherBuyer, otherOrder, 1)]);

    expect(await getProfile(marketplace.guest, seller)).toMatchObject({
      ratingCount: 2,
      ratingAvg: '2.50',
    });
  });

  test('is accepted once for an order', async () => {
    const { seller, buyer, order } = await marketplace.createCompletedSale();

    const outcomes = await getOutcomes([1, 2].map(() => rateSeller(buyer, order, 4)));

    expect(outcomes).toEqual(['already_rated', 'ok']);
    expect(await getProfile(marketplace.guest, seller)).toMatchObject({
      ratingCount: 1,
      ratingAvg: '4.00',
    });
  });

  test('by the seller is refused', async () => {
    const { seller, order } = await marketplace.createCompletedSale();

    expect((await getRefusal(rateSeller(seller, order, 5))).code).toBe('forbidden');
  });

  test('before completion is refused', async () => {
    const { buyer, order } = await marketplace.createPaidSale();

    expect((await getRefusal(rateSeller(buyer, order, 5))).code).toBe('order_not_completed');
  });
});

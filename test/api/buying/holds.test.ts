import { HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import { buyListing, getListing, getOrder, getRefusal } from '../../support/marketplace.ts';
import {
  cancelOrder,
  getOutcomes,
  setUpPaymentMarketplace,
  startCardPayment,
} from '../../support/payments.ts';

const marketplace = setUpPaymentMarketplace();

const changePrice = (seller, listing, price) =>
  seller.call('PATCH /v1/listings/:id', { id: listing.id, body: { price } });

describe('Buy now', () => {
  test('opens an order with the fee on top, 48 hours to pay and a hold', async () => {
    const { order } = await marketplace.createPendingSale({ price: '1000.25' });

    expect(order).toMatchObject({ status: 'pending_payment', fee: '20.01', total: '1020.26' });
    expect(Date.parse(order.paymentDueAt) - Date.parse(order.createdAt)).toBe(48 * HOUR_MS);
    expect(order.holdExpiresAt).not.toBeNull();
  });

  test('by twenty people at once gives one hold and nineteen refusals', async () => {
    const listing = await marketplace.publishListing(await marketplace.createUser());
    const buyers = await Promise.all(Array.from({ length: 20 }, () => marketplace.createUser()));

    const outcomes = await getOutcomes(buyers.map((buyer) => buyListing(buyer, listing)));

    expect(outcomes).toEqual([...Array(19).fill('listing_held'), 'ok']);
    const orders = marketplace.db.selectFrom('orders').select('id');
    expect(await orders.where('listingId', '=', listing.id).execute()).toHaveLength(1);
  });

  test('repeated returns the same order and does not extend its hold', async () => {
    const { buyer, listing, order } = await marketplace.createPendingSale();
    await marketplace.advanceClock(10 * MINUTE_MS);

    expect(await buyListing(buyer, listing)).toEqual(order);
  });

  test('is refused with the new price if the price has changed', async () => {
    const seller = await marketplace.createUser();
    const listing = await marketplace.publishListing(seller);
    await changePrice(seller, listing, '12000');

    const refusal = await getRefusal(buyListing(await marketplace.createUser(), listing));

    expect(refusal).toMatchObject({ code: 'price_changed', price: '12000.00' });
  });

  test('is refused for the seller', async () => {
    const seller = await marketplace.createUser();
    const listing = await marketplace.publishListing(seller);

    expect((await getRefusal(buyListing(seller, listing))).code).toBe('own_listing');
  });

  test('is refused for an auction', async () => {
    const auction = await marketplace.publishAuction(await marketplace.createUser());

    const request = buyListing(await marketplace.createUser(), { ...auction, price: '10000' });

    expect((await getRefusal(request)).code).toBe('not_fixed_price');
  });

  test('gives one buyer at most two holds, even for concurrent requests', async () => {
    const [seller, buyer] = [await marketplace.createUser(), await marketplace.createUser()];
    const listings = await Promise.all([1, 2, 3, 4].map(() => marketplace.publishListing(seller)));

    const outcomes = await getOutcomes(listings.map((listing) => buyListing(buyer, listing)));

    expect(outcomes).toEqual(['ok', 'ok', 'too_many_holds', 'too_many_holds']);
  });
});

describe('a checkout hold', () => {
  test('excludes other buyers for 15 minutes', async () => {
    const { listing } = await marketplace.createPendingSale();
    const rival = await marketplace.createUser();

    await marketplace.advanceClock(14 * MINUTE_MS);
    expect((await getRefusal(buyListing(rival, listing))).code).toBe('listing_held');
    await marketplace.advanceClock(MINUTE_MS);
    expect(await buyListing(rival, listing)).toMatchObject({ buyerId: rival.id });
  });

  test('that expired can be retaken only after 15 minutes', async () => {
    const { buyer, order } = await marketplace.createPendingSale();

    await marketplace.advanceClock(29 * MINUTE_MS);
    expect((await getRefusal(startCardPayment(buyer, order))).code).toBe('hold_cooldown');
    await marketplace.advanceClock(MINUTE_MS);
    expect((await startCardPayment(buyer, order)).order.holdExpiresAt).not.toBeNull();
  });

  test('is not restarted by cancelling and buying again', async () => {
    const { buyer, listing, order } = await marketplace.createPendingSale();
    await marketplace.advanceClock(10 * MINUTE_MS);
    await cancelOrder(buyer, order);

    expect((await buyListing(buyer, listing)).holdExpiresAt).toBe(order.holdExpiresAt);
  });

  test('is restarted by the first three declines only', async () => {
    const { buyer, listing, order } = await marketplace.createPendingSale();
    const holdEnds = [order.holdExpiresAt];
    for (let declineCount = 0; declineCount < 4; declineCount++) {
      await marketplace.advanceClock(10 * MINUTE_MS);
      await marketplace.payByCard(buyer, order, 'declined');
      holdEnds.push((await buyListing(buyer, listing)).holdExpiresAt);
    }

    expect(new Set(holdEnds).size).toBe(4);
    expect(holdEnds[4]).toBe(holdEnds[3]);
  });

  test('stops the seller from changing the price or withdrawing the listing', async () => {
    const { seller, listing } = await marketplace.createPendingSale();

    const outcomes = await getOutcomes([
      changePrice(seller, listing, '12000'),
      seller.call('POST /v1/listings/:id/end', { id: listing.id }),
      seller.call('POST /v1/listings/:id/mark-sold', { id: listing.id }),
    ]);

    expect(outcomes).toEqual(Array(3).fill('listing_held'));
  });
});

describe('an order without a hold', () => {
  test('is cancelled by a price edit', async () => {
    const { seller, buyer, listing, order } = await marketplace.createPendingSale();
    await marketplace.advanceClock(15 * MINUTE_MS);
    await changePrice(seller, listing, '12000');

    expect(await getOrder(buyer, order)).toMatchObject({ cancelReason: 'terms_changed' });
  });

  test('is cancelled by a rival’s payment', async () => {
    const { buyer, listing, order } = await marketplace.createPendingSale();
    await marketplace.advanceClock(15 * MINUTE_MS);
    const rival = await marketplace.createUser();
    await marketplace.payByCard(rival, await buyListing(rival, listing));

    expect(await getOrder(buyer, order)).toMatchObject({ cancelReason: 'sold_to_other' });
  });

  test('is cancelled after 48 hours, and the listing stays active', async () => {
    const { buyer, listing, order } = await marketplace.createPendingSale();

    await marketplace.advanceClock(47 * HOUR_MS);
    expect(await getOrder(buyer, order)).toMatchObject({ status: 'pending_payment' });
    await marketplace.advanceClock(HOUR_MS);
    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'unpaid',
    });
    expect(await getListing(buyer, listing)).toMatchObject({ status: 'active' });
  });
});

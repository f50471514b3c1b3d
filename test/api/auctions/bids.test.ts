import { randomUUID } from 'node:crypto';
import { addDuration, getDurationMs, MINUTE_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import {
  getListing,
  getNotificationKinds,
  getRefusal,
  placeBid,
} from '../../support/marketplace.ts';
import { setUpMarketplace } from '../../support/set-up-marketplace.ts';
import { createAuction, listBidAmounts, listBids } from './support.ts';

const marketplace = setUpMarketplace();

test('a bid’s reply is the listing as stored', async () => {
  const { bidder, listing } = await createAuction(marketplace);
  await getListing(bidder, listing);

  const reply = await placeBid(bidder, listing, '١٠٬٠٠٠');

  expect(reply).toMatchObject({ highBid: '10000.00', minNextBid: '10100.00', bidCount: 1 });
  expect(reply).toEqual(await getListing(bidder, listing));
});

test('a bid notifies the seller and the previous leader', async () => {
  const { seller, bidder, rival, listing } = await createAuction(marketplace);
  await placeBid(bidder, listing, '10000');
  await placeBid(rival, listing, '10100');

  expect(await getNotificationKinds(seller)).toEqual(['bid', 'bid']);
  expect(await getNotificationKinds(bidder)).toEqual(['outbid']);
  expect(await getNotificationKinds(rival)).toEqual([]);
});

test('the seller’s increment replaces the default step', async () => {
  const { bidder, listing } = await createAuction(marketplace, { minIncrement: '500' });

  expect(await placeBid(bidder, listing, '10000')).toMatchObject({ minNextBid: '10500.00' });
});

test('the first bid expires open offers', async () => {
  const { bidder, rival, listing } = await createAuction(marketplace);
  const { id } = await rival.call('POST /v1/listings/:id/conversation', { id: listing.id });
  await rival.call('POST /v1/conversations/:id/messages', { id, body: { offerAmount: '9000' } });

  await placeBid(bidder, listing, '10000');

  const { items } = await rival.call('GET /v1/conversations/:id/messages', { id });
  expect(items).toMatchObject([{ offer: { status: 'expired' } }]);
});

describe('a bid is refused', () => {
  test('under the starting bid', async () => {
    const { bidder, listing } = await createAuction(marketplace);

    const refusal = await getRefusal(placeBid(bidder, listing, '9999.99'));

    expect(refusal).toMatchObject({ code: 'bid_too_low', minimum: '10000.00' });
  });

  test('under the minimum, and nothing is saved', async () => {
    const { bidder, rival, listing } = await createAuction(marketplace);
    await placeBid(bidder, listing, '10000');

    const refusal = await getRefusal(placeBid(rival, listing, '10,050'));

    expect(refusal).toMatchObject({ code: 'bid_too_low', field: 'amount', minimum: '10100.00' });
    expect(refusal.message).toContain('10,100');
    expect(await listBidAmounts(rival, listing)).toEqual([10_000]);
  });

  test('in the language of the request', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    const request = { id: listing.id, body: { amount: '50' } };
    const config = { headers: { 'Accept-Language': 'ar-AE' } };

    const refusal = await getRefusal(bidder.call('POST /v1/listings/:id/bids', request, config));

    expect(refusal.message).toContain('١٠٬٠٠٠');
  });

  test('from the seller', async () => {
    const { seller, listing } = await createAuction(marketplace);

    expect((await getRefusal(placeBid(seller, listing, '10000'))).code).toBe('own_listing');
  });

  test('from a session that has signed out since its last bid', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    await placeBid(bidder, listing, '10000');
    await bidder.call('POST /v1/auth/sign-out');

    expect((await getRefusal(placeBid(bidder, listing, '20000'))).httpStatus).toBe(401);
  });

  test('on a fixed-price listing', async () => {
    const { seller, bidder } = await createAuction(marketplace);
    const listing = await marketplace.publishListing(seller);

    expect((await getRefusal(placeBid(bidder, listing, '10000'))).code).toBe('not_an_auction');
  });

  test('on a draft, exactly as on a missing listing', async () => {
    const { bidder, listing } = await createAuction(marketplace, { publish: false });

    const refusal = await getRefusal(placeBid(bidder, listing, '10000'));

    expect(refusal.httpStatus).toBe(404);
    expect(await getRefusal(placeBid(bidder, { id: randomUUID() }, '10000'))).toEqual(refusal);
  });
});

describe('the end time', () => {
  test.each([
    { remainingMinutes: 3, addedMinutes: 5 },
    { remainingMinutes: 7, addedMinutes: 0 },
  ])('moves $addedMinutes minutes for a bid with $remainingMinutes left', async (example) => {
    const durationMs = example.remainingMinutes * MINUTE_MS;
    const { bidder, listing } = await createAuction(marketplace, { durationMs });

    await placeBid(bidder, listing, '10000');

    const { endsAt } = await getListing(bidder, listing);
    expect(endsAt).toBe(addDuration(listing.endsAt, example.addedMinutes * MINUTE_MS));
  });

  test('comes with the server’s time, for a phone whose clock is ten minutes slow', async () => {
    const { listing } = await createAuction(marketplace);
    await marketplace.advanceClock(10 * MINUTE_MS);
    const requestedAt = marketplace.clock.getNow();

    const { headers } = await fetch(`${marketplace.url}/v1/listings/${listing.id}`);

    const serverTime = headers.get('x-server-time');
    expect(getDurationMs(requestedAt, serverTime)).toBeGreaterThanOrEqual(0);
    expect(getDurationMs(serverTime, marketplace.clock.getNow())).toBeGreaterThanOrEqual(0);
  });
});

describe('after three bids by two people', () => {
  async function createContestedAuction() {
    const auction = await createAuction(marketplace);
    await placeBid(auction.bidder, auction.listing, '10000');
    await placeBid(auction.rival, auction.listing, '11000');
    await placeBid(auction.bidder, auction.listing, '12000');
    return auction;
  }

  test('the history gives each person one alias', async () => {
    const { listing } = await createContestedAuction();

    expect(await listBids(marketplace.guest, listing)).toMatchObject([
      { alias: 'Bidder 1', amount: '12000.00' },
      { alias: 'Bidder 2', amount: '11000.00' },
      { alias: 'Bidder 1', amount: '10000.00' },
    ]);
  });

  test('a new bid does not shift the history’s next page', async () => {
    const { rival, listing } = await createContestedAuction();
    const getPage = (query) => rival.call('GET /v1/listings/:id/bids', { id: listing.id, query });
    const { nextCursor } = await getPage({ limit: 2 });

    await placeBid(rival, listing, '13000');

    expect(await getPage({ cursor: nextCursor })).toMatchObject({
      items: [{ amount: '10000.00' }],
      nextCursor: null,
    });
  });

  test('My bids shows each person’s best bid and whether it leads', async () => {
    const { bidder, rival } = await createContestedAuction();
    const listOwnBids = async (user) => (await user.call('GET /v1/me/bids')).items;

    expect(await listOwnBids(bidder)).toMatchObject([{ ownBid: '12000.00', isLeading: true }]);
    expect(await listOwnBids(rival)).toMatchObject([{ ownBid: '11000.00', isLeading: false }]);
  });
});

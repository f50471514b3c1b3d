import { addDuration, MINUTE_MS } from '@vanity/core/rules/time';
import { expect, test } from 'vitest';
import {
  getListing,
  getNotificationKinds,
  getRefusal,
  placeBid,
  setMaxBid,
} from '../../support/marketplace.ts';
import { setUpMarketplace } from '../../support/set-up-marketplace.ts';
import { createAuction, listBids } from './support.ts';

const marketplace = setUpMarketplace();

async function createAuctionWithMaximum(fields = {}) {
  const auction = await createAuction(marketplace, fields);
  await setMaxBid(auction.bidder, auction.listing, '20000');
  return auction;
}

test('a plain bid that a maximum beats succeeds, and says so at once', async () => {
  const { rival, listing } = await createAuctionWithMaximum();

  expect(await placeBid(rival, listing, '15000')).toMatchObject({
    highBid: '15150.00',
    viewer: { isLeading: false },
  });
});

test('the history marks automatic bids', async () => {
  const { rival, listing } = await createAuctionWithMaximum();
  await placeBid(rival, listing, '15000');

  expect(await listBids(rival, listing)).toMatchObject([
    { bidderNumber: 1, amount: '15150.00', isAutomatic: true },
    { bidderNumber: 2, amount: '15000.00', isAutomatic: false },
    { bidderNumber: 1, amount: '10000.00', isAutomatic: true },
  ]);
});

test('the earlier of two equal maximums leads', async () => {
  const { rival, listing } = await createAuctionWithMaximum();

  expect(await setMaxBid(rival, listing, '20000')).toMatchObject({
    highBid: '20000.00',
    highBidderNumber: 1,
    viewer: { isLeading: false },
  });
});

test('a leader is told of being outbid only when their maximum is beaten', async () => {
  const { bidder, rival, listing } = await createAuctionWithMaximum();
  await setMaxBid(rival, listing, '15000');
  await setMaxBid(rival, listing, '30000');

  expect(await getNotificationKinds(bidder)).toEqual(['outbid']);
});

test('raising a maximum leaves the price and the end unchanged', async () => {
  const { bidder, listing } = await createAuctionWithMaximum({ durationMs: 10 * MINUTE_MS });
  await marketplace.advanceClock(7 * MINUTE_MS);

  await setMaxBid(bidder, listing, '30000');

  expect(await getListing(bidder, listing)).toMatchObject({
    highBid: '10000.00',
    bidCount: 1,
    endsAt: listing.endsAt,
    viewer: { maxBid: '30000.00' },
  });
});

test('a rival cannot tell that a maximum was raised', async () => {
  const { bidder, rival, listing } = await createAuctionWithMaximum();
  const listingBeforeRaise = await getListing(rival, listing);

  await setMaxBid(bidder, listing, '30000');

  expect(await getListing(rival, listing)).toEqual(listingBeforeRaise);
});

test('a maximum cannot be lowered', async () => {
  const { bidder, listing } = await createAuctionWithMaximum();

  expect((await getRefusal(setMaxBid(bidder, listing, '15000'))).code).toBe('maximum_not_raised');
});

test.each([
  { reserve: '20000', highBid: '20000.00', reserveMet: true },
  { reserve: '18000', highBid: '18000.00', reserveMet: true },
  { reserve: '20001', highBid: '10000.00', reserveMet: false },
])(
  'a maximum of 20000 with a reserve of $reserve bids $highBid',
  async ({ reserve, ...expected }) => {
    const { rival, listing } = await createAuctionWithMaximum({ reserve });

    expect(await getListing(rival, listing)).toMatchObject(expected);
  },
);

test('a request that places two bids extends the auction once', async () => {
  const { rival, listing } = await createAuctionWithMaximum({ durationMs: 10 * MINUTE_MS });
  await marketplace.advanceClock(7 * MINUTE_MS);

  expect(await placeBid(rival, listing, '15000')).toMatchObject({
    bidCount: 3,
    endsAt: addDuration(listing.endsAt, 5 * MINUTE_MS),
  });
});

test('a leader’s identity and maximum reach nobody else', async () => {
  const { seller, bidder, rival, listing } = await createAuctionWithMaximum();
  const replies = [await placeBid(rival, listing, '15000')];
  for (const user of [seller, rival, await marketplace.createModerator()]) {
    replies.push(
      await getListing(user, listing),
      await listBids(user, listing),
      await user.call('GET /v1/listings', { query: { q: listing.value } }),
      await user.call('GET /v1/me/bids'),
      await user.call('GET /v1/notifications'),
    );
  }

  expect(JSON.stringify(replies)).not.toMatch(new RegExp(`${bidder.id}|20000\\.00|20,000`));
});

test('only the seller sees the reserve', async () => {
  const { seller, bidder, listing } = await createAuction(marketplace, { reserve: '77777' });

  const replies = [await placeBid(bidder, listing, '10000'), await getListing(bidder, listing)];

  expect(JSON.stringify(replies)).not.toContain('77777.00');
  expect(await getListing(seller, listing)).toMatchObject({ reserve: '77777.00' });
});

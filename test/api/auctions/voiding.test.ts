import { expect, test } from 'vitest';
import {
  getListing,
  getNotificationKinds,
  getRefusal,
  placeBid,
  setMaxBid,
} from '../../support/marketplace.ts';
import { setUpMarketplace } from '../../support/set-up-marketplace.ts';
import {
  applyModeration,
  createAuction,
  endAuction,
  listBidAmounts,
  listBids,
  listOrders,
} from './support.ts';

const marketplace = setUpMarketplace();

async function voidBid(listing, amount) {
  const bids = await listBids(marketplace.guest, listing);
  const bid = bids.find((candidate) => Number(candidate.amount) === amount);
  await applyModeration(marketplace, 'bids/:id/void', bid);
  return bid;
}

async function createAuctionWithMistypedBid() {
  const auction = await createAuction(marketplace);
  await placeBid(auction.bidder, auction.listing, '10000');
  await placeBid(auction.rival, auction.listing, '100000');
  return auction;
}

test('voiding 100,000 over 10,000 makes the minimum 10,100', async () => {
  const { bidder, listing } = await createAuctionWithMistypedBid();

  await voidBid(listing, 100_000);

  expect(await getListing(bidder, listing)).toMatchObject({
    minNextBid: '10100.00',
    bidCount: 1,
    highBidderNumber: 1,
    viewer: { isLeading: true },
  });
});

test('voiding notifies the bid’s owner and the new leader', async () => {
  const { bidder, rival, listing } = await createAuctionWithMistypedBid();

  await voidBid(listing, 100_000);

  expect(await getNotificationKinds(rival)).toEqual(['bid_voided']);
  expect(await getNotificationKinds(bidder)).toEqual(['leading_again', 'outbid']);
});

test.each([
  ['listings/:id/hide', 'listing'],
  ['users/:id/suspend', 'seller'],
])('%s on the %s notifies each bidder once', async (path, targetName) => {
  const auction = await createAuctionWithMistypedBid();
  await setMaxBid(auction.rival, auction.listing, '200000');

  await applyModeration(marketplace, path, auction[targetName]);

  expect(await getNotificationKinds(auction.rival)).toEqual(['bid_voided']);
  expect(await getNotificationKinds(auction.bidder)).toEqual(['bid_voided', 'outbid']);
});

test('after every bid is voided, bidding restarts at the starting bid', async () => {
  const { rival, listing } = await createAuctionWithMistypedBid();
  await voidBid(listing, 10_000);
  await voidBid(listing, 100_000);

  expect(await placeBid(rival, listing, '10000')).toMatchObject({
    bidCount: 1,
    highBidderNumber: 2,
  });
});

test('voiding a bid removes the automatic bid that it provoked', async () => {
  const { bidder, rival, listing } = await createAuction(marketplace);
  await setMaxBid(bidder, listing, '20000');
  await placeBid(rival, listing, '12000');
  await placeBid(rival, listing, '15000');

  await voidBid(listing, 15_000);

  expect(await listBidAmounts(bidder, listing)).toEqual([12_120, 12_000, 10_000]);
});

test('a maximum that a voided bid had beaten bids again', async () => {
  const { bidder, rival, listing } = await createAuction(marketplace);
  await setMaxBid(bidder, listing, '20000');
  await placeBid(rival, listing, '100000');
  await voidBid(listing, 100_000);

  await placeBid(rival, listing, '15000');

  expect(await listBidAmounts(bidder, listing)).toEqual([15_150, 15_000, 10_000]);
});

test('voiding an automatic bid voids the maximum behind it', async () => {
  const { bidder, rival, listing } = await createAuction(marketplace);
  await placeBid(bidder, listing, '10000');
  await setMaxBid(rival, listing, '100000');

  await voidBid(listing, 10_100);

  expect(await listBidAmounts(bidder, listing)).toEqual([10_000]);
});

test('a bid cannot be voided twice', async () => {
  const { listing } = await createAuctionWithMistypedBid();
  const bid = await voidBid(listing, 100_000);

  const refusal = await getRefusal(applyModeration(marketplace, 'bids/:id/void', bid));

  expect(refusal.code).toBe('already_done');
});

test('a bid cannot be voided after the auction has closed', async () => {
  const { bidder, listing } = await createAuctionWithMistypedBid();
  await endAuction(marketplace, listing);

  expect((await getRefusal(voidBid(listing, 100_000))).code).toBe('auction_ended');
  expect(await listBidAmounts(bidder, listing)).toEqual([100_000, 10_000]);
});

test('the winner pays nothing for the bids and maximum of a suspended rival', async () => {
  const { bidder, rival, listing } = await createAuction(marketplace);
  await setMaxBid(bidder, listing, '20000');
  await placeBid(rival, listing, '15000');
  await setMaxBid(rival, listing, '50000');

  await applyModeration(marketplace, 'users/:id/suspend', rival);
  await endAuction(marketplace, listing);

  expect(await listOrders(bidder)).toMatchObject([{ amount: '10000.00' }]);
});

test('a replay never gives the lead to a deleted account', async () => {
  const { bidder, rival, listing } = await createAuctionWithMistypedBid();
  await bidder.call('DELETE /v1/me');

  await voidBid(listing, 100_000);

  expect(await getListing(rival, listing)).toMatchObject({ highBid: null, bidCount: 0 });
  expect(await listBids(rival, listing)).toEqual([]);
});

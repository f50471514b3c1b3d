import { PAYMENT_WINDOW_MS } from '@vanity/core/rules/limits';
import { addDuration, DAY_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { startDevServer } from '@vanity/dev/start-dev-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  getListing,
  getNotificationKinds,
  getRefusal,
  placeBid,
  setMaxBid,
} from '../../support/marketplace.ts';
import { setUpMarketplace } from '../../support/set-up-marketplace.ts';
import {
  countNotifications,
  createAuction,
  endAuction,
  listBids,
  listOrders,
  lockRow,
} from './support.ts';

const marketplace = setUpMarketplace();

async function createAuctionWithBids(fields = {}) {
  const auction = await createAuction(marketplace, fields);
  await placeBid(auction.rival, auction.listing, '10000');
  await setMaxBid(auction.bidder, auction.listing, '20000');
  return auction;
}

async function createEndedAuction(fields = {}) {
  const auction = await createAuctionWithBids(fields);
  await endAuction(marketplace, auction.listing);
  return auction;
}

describe('a won auction', () => {
  test('opens an order at the high bid, payable for 48 hours', async () => {
    const { bidder } = await createEndedAuction();

    const orders = await listOrders(bidder);

    expect(orders).toMatchObject([
      { status: 'pending_payment', amount: '10100.00', fee: '202.00' },
    ]);
    expect(orders[0].paymentDueAt).toBe(addDuration(orders[0].createdAt, 2 * DAY_MS));
  });

  test('notifies the winner, the other bidders and the seller', async () => {
    const { seller, bidder, rival } = await createEndedAuction();

    expect(await getNotificationKinds(bidder)).toEqual(['won']);
    expect(await getNotificationKinds(rival)).toEqual(['ended', 'outbid']);
    expect(await getNotificationKinds(seller)).toEqual(['ended', 'bid', 'bid']);
  });

  test('stays active and held, but leaves search', async () => {
    const { rival, listing } = await createEndedAuction();

    expect(await getListing(rival, listing)).toMatchObject({
      status: 'active',
      holdKind: 'auction',
    });
    expect((await rival.call('GET /v1/listings', { query: { q: listing.value } })).items).toEqual(
      [],
    );
  });

  test('takes no further bid', async () => {
    const { rival, listing } = await createEndedAuction();

    expect((await getRefusal(placeBid(rival, listing, '50000'))).code).toBe('auction_ended');
  });

  test('is sold when the winner pays', async () => {
    const { bidder, listing } = await createEndedAuction();

    await marketplace.payByCard(bidder, (await listOrders(bidder))[0]);

    expect(await getListing(bidder, listing)).toMatchObject({ status: 'sold' });
  });

  test('stays held after a declined card', async () => {
    const { bidder, listing } = await createEndedAuction();

    await marketplace.payByCard(bidder, (await listOrders(bidder))[0], 'declined');

    expect(await getListing(bidder, listing)).toMatchObject({ holdKind: 'auction' });
  });

  test('expires when the winner does not pay', async () => {
    const { bidder, listing } = await createEndedAuction();

    await marketplace.advanceClock(PAYMENT_WINDOW_MS);

    expect(await listOrders(bidder)).toMatchObject([{ status: 'cancelled' }]);
    expect(await getListing(bidder, listing)).toMatchObject({ status: 'expired', holdKind: null });
  });
});

test('an auction that ends under its reserve expires without an order', async () => {
  const { bidder, listing } = await createEndedAuction({ reserve: '50000' });

  expect(await getListing(bidder, listing)).toMatchObject({ status: 'expired', reserveMet: false });
  expect(await listOrders(bidder)).toEqual([]);
});

test('an auction without bids expires on the server’s own timer', async () => {
  const { seller, listing } = await createAuction(marketplace);

  await marketplace.clock.advance(DAY_MS);

  await expect.poll(() => getListing(seller, listing)).toMatchObject({ status: 'expired' });
});

test('an extended auction stays open past its original end', async () => {
  const { rival, listing } = await createAuctionWithBids({ durationMs: 3 * MINUTE_MS });

  await marketplace.advanceClock(4 * MINUTE_MS);

  expect(await placeBid(rival, listing, '30000')).toMatchObject({ highBid: '30000.00' });
});

test('two servers that close the same auction open one order and send one "won"', async () => {
  const { bidder, listing } = await createAuctionWithBids();
  const secondServer = await startDevServer({
    databaseUrl: marketplace.databaseUrl,
    settings: { databasePoolSize: 4 },
    overridePorts: () => ({ errorReporter: marketplace.context.ports.errorReporter }),
  });
  onTestFinished(secondServer.stop);
  const lock = await lockRow(marketplace, 'listings', listing);
  await marketplace.clock.advance(DAY_MS);
  await lock.waitForBlockedQueries(2);

  await lock.release();
  await Promise.all([marketplace.runDueJobs(), secondServer.runDueJobs()]);

  expect(await listOrders(bidder)).toHaveLength(1);
  expect(await countNotifications(bidder, 'won')).toBe(1);
  expect(marketplace.reportedErrors).toEqual([]);
});

describe('relisting', () => {
  async function createRelistedAuction() {
    const auction = await createEndedAuction({ reserve: '50000' });
    const body = { endsAt: addDuration(marketplace.clock.getNow(), DAY_MS) };
    await auction.seller.call('POST /v1/listings/:id/relist', { id: auction.listing.id, body });
    return auction;
  }

  test('clears the high bid and the history', async () => {
    const { bidder, listing } = await createRelistedAuction();

    expect(await getListing(bidder, listing)).toMatchObject({
      status: 'active',
      highBid: null,
      bidCount: 0,
      viewer: { bidderNumber: null, maxBid: null },
    });
    expect(await listBids(bidder, listing)).toEqual([]);
  });

  test('carries no alias or maximum into the new round', async () => {
    const { bidder, listing } = await createRelistedAuction();

    const { viewer } = await placeBid(bidder, listing, '10000');

    expect(viewer).toMatchObject({ bidderNumber: 1, maxBid: null });
  });

  test('keeps the earlier bids on record', async () => {
    const { listing } = await createRelistedAuction();

    const bids = marketplace.db
      .selectFrom('bids')
      .select('round')
      .where('listingId', '=', listing.id);

    expect(await bids.execute()).toEqual([{ round: 1 }, { round: 1 }]);
  });
});

test('bidders and savers are reminded once, 15 minutes before the end', async () => {
  const { seller, bidder, rival, listing } = await createAuctionWithBids();
  const saver = await marketplace.createUser();
  for (const user of [saver, bidder])
    await user.call('POST /v1/wishlist', { body: { listingId: listing.id } });
  const countReminders = () =>
    Promise.all(
      [bidder, rival, saver, seller].map((user) => countNotifications(user, 'ending_soon')),
    );

  await marketplace.advanceClock(DAY_MS - 16 * MINUTE_MS);
  expect(await countReminders()).toEqual([0, 0, 0, 0]);
  await marketplace.advanceClock(MINUTE_MS);
  expect(await countReminders()).toEqual([1, 1, 1, 0]);
  await marketplace.advanceClock(MINUTE_MS);
  expect(await countReminders()).toEqual([1, 1, 1, 0]);
});

import { addDuration, DAY_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { createHttpClient } from '@vanity/dev/http-client';
import { describe, expect, test } from 'vitest';
import {
  getListing,
  getNotificationKinds,
  getRefusal,
  placeBid,
} from '../../support/marketplace.ts';
import { setUpMarketplace } from '../../support/set-up-marketplace.ts';
import { startServerBehindProxy } from './database-proxy.ts';
import {
  applyModeration,
  createAuction,
  createUsers,
  listBidAmounts,
  listBids,
  lockRow,
  placeBidWithKey,
} from './support.ts';

const marketplace = setUpMarketplace({ settings: { logLevel: 'silent' } });

test('of two equal bids sent together, one is saved and the other is told the new minimum', async () => {
  const { bidder, rival, listing } = await createAuction(marketplace);
  await placeBid(await marketplace.createUser(), listing, '10000');

  const results = await Promise.allSettled(
    [bidder, rival].map((user) => placeBid(user, listing, '10100')),
  );

  expect(results.flatMap(({ reason }) => reason?.refusal ?? [])).toMatchObject([
    { code: 'bid_too_low', minimum: '10201.00' },
  ]);
  expect(await listBidAmounts(bidder, listing)).toEqual([10_100, 10_000]);
});

test('simultaneous bids by the same people on many auctions leave each with its highest bid', async () => {
  const [seller, ...bidders] = await createUsers(marketplace, 9);
  const listings = await Promise.all(bidders.map(() => marketplace.publishAuction(seller)));

  await Promise.allSettled(
    bidders.flatMap((bidder, index) =>
      listings.map((listing) => placeBid(bidder, listing, String(10_000 + 1000 * index))),
    ),
  );

  for (const listing of listings) {
    const { length: bidCount } = await listBids(seller, listing);
    expect(await getListing(bidders.at(-1), listing)).toMatchObject({
      highBid: '17000.00',
      bidCount,
      viewer: { isLeading: true, bidderNumber: bidCount },
    });
  }
});

test('a bid that waits behind its bidder’s suspension is refused', async () => {
  const { bidder, listing } = await createAuction(marketplace);
  const lock = await lockRow(marketplace, 'users', bidder);
  const suspension = applyModeration(marketplace, 'users/:id/suspend', bidder);
  await lock.waitForBlockedQueries(1);
  const refusal = getRefusal(placeBid(bidder, listing, '10000'));
  await lock.waitForBlockedQueries(2);

  await lock.release();
  await suspension;

  expect((await refusal).code).toBe('account_suspended');
});

describe('a bid that is repeated with its idempotency key', () => {
  test('gives one bid, one extension and one notification', async () => {
    const { seller, bidder, listing } = await createAuction(marketplace, {
      durationMs: 3 * MINUTE_MS,
    });
    const sendBid = () => placeBidWithKey(bidder, listing, '10000', 'key');

    const [reply, ...repeatedReplies] = await Promise.all([sendBid(), sendBid()]);
    repeatedReplies.push(await sendBid());

    expect(repeatedReplies).toEqual([reply, reply]);
    expect(await getListing(seller, listing)).toMatchObject({
      bidCount: 1,
      endsAt: addDuration(listing.endsAt, 5 * MINUTE_MS),
    });
    expect(await getNotificationKinds(seller)).toEqual(['bid']);
  });

  test('is refused if the amount differs', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    await placeBidWithKey(bidder, listing, '10000', 'key');

    const refusal = await getRefusal(placeBidWithKey(bidder, listing, '20000', 'key'));

    expect(refusal.code).toBe('idempotency_key_reused');
  });
});

describe('while another transaction holds a lock', () => {
  test('a bid that waits past the end is refused', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    const lock = await lockRow(marketplace, 'listings', listing);
    const refusal = getRefusal(placeBid(bidder, listing, '10000'));
    await lock.waitForBlockedQueries(1);

    await marketplace.clock.advance(DAY_MS);
    await lock.release();

    // The bid is ahead of the closing job in the lock's queue, so the listing is still active.
    expect((await refusal).code).toBe('auction_ended');
  });

  test('a locked listing delays no bid on another listing', async () => {
    const { seller, bidder, rival, listing } = await createAuction(marketplace);
    const lock = await lockRow(marketplace, 'listings', listing);
    const blockedBid = placeBid(bidder, listing, '10000');
    await lock.waitForBlockedQueries(1);

    // Several listings make it likely that one shares the locked listing's queue.
    for (let index = 0; index < 8; index++)
      await placeBid(rival, await marketplace.publishAuction(seller), '10000');
    await lock.release();

    expect(await blockedBid).toMatchObject({ highBid: '10000.00' });
  });

  test('a locked bidder delays no rival', async () => {
    const { bidder, rival, listing } = await createAuction(marketplace);
    const lock = await lockRow(marketplace, 'users', bidder);
    const blockedBid = placeBid(bidder, listing, '20000');
    await lock.waitForBlockedQueries(1);

    await placeBid(rival, listing, '10000');
    await lock.release();
    await blockedBid;

    expect(await listBidAmounts(rival, listing)).toEqual([20_000, 10_000]);
  });
});

test('a bid that the database rejects fails no other bid', async () => {
  const [seller, ...bidders] = await createUsers(marketplace, 13);
  const listings = await Promise.all(bidders.map(() => marketplace.publishAuction(seller)));
  await marketplace.context.pool.query('ALTER TABLE bids ADD CHECK (amount <> 66666)');
  const amounts = bidders.map((_, index) => (index === 6 ? '66666' : '10000'));

  const results = await Promise.allSettled(
    bidders.map((bidder, index) => placeBid(bidder, listings[index], amounts[index])),
  );

  expect(amounts.filter((_, index) => results[index].status === 'rejected')).toEqual(['66666']);
});

describe('when a bid commits but the database’s confirmation is lost', () => {
  async function connectToFailingServer(user) {
    const failure = { hasOccurred: false };
    const server = await startServerBehindProxy(marketplace, (sentText) => {
      if (failure.hasOccurred) return false;
      failure.hasOccurred = sentText.includes('"12345.00"') && sentText.endsWith('commit\0');
      return failure.hasOccurred;
    });
    return { call: createHttpClient(server.url, user.token), failure };
  }

  test('a bid with an idempotency key is acknowledged and stored once', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    const client = await connectToFailingServer(bidder);

    const reply = await placeBidWithKey(client, listing, '12345', 'key');

    expect(client.failure.hasOccurred).toBe(true);
    expect(reply).toMatchObject({ highBid: '12345.00', viewer: { isLeading: true } });
    expect(await listBidAmounts(bidder, listing)).toEqual([12_345]);
  });

  test('a bid without a key gets status 503, and is not called too low', async () => {
    const { bidder, listing } = await createAuction(marketplace);
    const client = await connectToFailingServer(bidder);

    const { httpStatus } = await getRefusal(placeBid(client, listing, '12345'));

    expect(httpStatus).toBe(503);
    expect(await listBidAmounts(bidder, listing)).toEqual([12_345]);
  });
});

import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { DAY_MS, SECOND_MS, toTimestamp } from '@vanity/core/rules/time';
import { createTemporaryDatabase } from '@vanity/dev/database';
import { createHttpClient } from '@vanity/dev/http-client';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../../support/marketplace.ts';
import { listOrders, placeBidWithKey, watchListing } from './support.ts';

const BIDDER_COUNT = 64;
const BIDS_PER_PHASE = 100;
const BID_STEP = 50;

async function startServerProcess(databaseUrl) {
  const child = fork(new URL('server.process.ts', import.meta.url), [databaseUrl], {
    execArgv: [],
  });
  const exit = once(child, 'exit');
  async function kill() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(kill);
  const [url] = await once(child, 'message');
  return { url, kill };
}

/** Ends the servers' connections to this test's database, and returns their count. */
async function terminateConnections(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  const { rowCount } = await client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await client.end();
  return rowCount;
}

async function createUser({ url }) {
  const body = {
    email: `${randomUUID()}@example.test`,
    password: PASSWORD,
    displayName: 'Test user',
  };
  const { token, user } = await createHttpClient(url)('POST /v1/auth/sign-up', { body });
  return { id: user.id, token, call: createHttpClient(url, token) };
}

function publishAuction(seller) {
  const number = { type: 'plate', region: 'dubai', plateCode: 'F', value: '64' };
  const terms = {
    startBid: '10000',
    minIncrement: String(BID_STEP),
    endsAt: toTimestamp(Date.now() + DAY_MS),
  };
  const body = { ...number, ...terms, saleMode: 'auction', publish: true };
  return seller.call('POST /v1/listings', { body });
}

async function listAllBids(viewer, { id }) {
  const bids = [];
  let cursor;
  do {
    const page = await viewer.call('GET /v1/listings/:id/bids', {
      id,
      query: { cursor, limit: 100 },
    });
    bids.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return bids;
}

/** Retries with one idempotency key, alternating servers. Returns null if the bid is too low. */
async function placeBidUntilDecided(bidder, servers, listing, amount) {
  const idempotencyKey = randomUUID();
  for (let attemptIndex = 0; attemptIndex < 100; attemptIndex++) {
    const call = createHttpClient(servers[attemptIndex % servers.length].url, bidder.token);
    try {
      return await placeBidWithKey({ call }, listing, amount, idempotencyKey);
    } catch (error) {
      if (error.refusal.code === 'bid_too_low') return null;
      if (error.refusal.httpStatus < 500) throw error;
    }
  }
  throw new Error(`No server decided the bid with amount ${amount}`);
}

function startBidding(bidders, servers, listing) {
  const acknowledgedBids = [];
  let latestAmount = 10_000;
  let isStopped = false;
  onTestFinished(() => void (isStopped = true));

  async function runBidder(bidder, index) {
    const orderedServers = index % 2 === 0 ? servers : servers.toReversed();
    while (!isStopped) {
      latestAmount += BID_STEP;
      const amount = latestAmount.toFixed(2);
      const reply = await placeBidUntilDecided(bidder, orderedServers, listing, amount);
      if (reply) acknowledgedBids.push({ bidder, amount, bidderNumber: reply.viewer.bidderNumber });
    }
  }

  const completion = Promise.all(bidders.map(runBidder));
  return {
    waitForMoreBids: () => {
      const expectedCount = acknowledgedBids.length + BIDS_PER_PHASE;
      const getCount = () => acknowledgedBids.length;
      return Promise.race([completion, expect.poll(getCount).toBeGreaterThan(expectedCount)]);
    },
    /** Returns the acknowledged bids, highest first. */
    stop: async () => {
      isStopped = true;
      await completion;
      return acknowledgedBids.toSorted((first, second) => second.amount - first.amount);
    },
  };
}

test('an auction survives a killed server process and lost database connections', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const servers = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);
  const [survivingServer, killedServer] = servers;
  const [seller, ...bidders] = await Promise.all(
    Array.from({ length: BIDDER_COUNT + 1 }, () => createUser(survivingServer)),
  );
  const listing = await publishAuction(seller);
  const watcher = await watchListing(survivingServer.url, listing);
  const { socket } = await watchListing(killedServer.url, listing);
  const reconnectedWatcher = once(socket, 'close').then(() =>
    watchListing(survivingServer.url, listing),
  );

  const bidding = startBidding(bidders, servers, listing);
  await bidding.waitForMoreBids();
  expect(await terminateConnections(databaseUrl)).toBeGreaterThan(0);
  await bidding.waitForMoreBids();
  await killedServer.kill();
  await bidding.waitForMoreBids();
  expect(await terminateConnections(databaseUrl)).toBeGreaterThan(0);
  const acknowledgedBids = await bidding.stop();

  expect(await listAllBids(seller, listing)).toMatchObject(
    acknowledgedBids.map(({ amount, bidderNumber }) => ({ amount, bidderNumber })),
  );
  await fetch(`${survivingServer.url}/dev/clock`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ advanceSeconds: DAY_MS / SECOND_MS }),
  });
  const [{ bidder: winner, amount }] = acknowledgedBids;
  expect(await listOrders(seller)).toMatchObject([{ buyerId: winner.id, amount }]);
  for (const { frames } of [watcher, await reconnectedWatcher]) {
    await expect
      .poll(() => frames.findLast(({ type }) => type === 'listing'))
      .toMatchObject({ highBid: amount, bidCount: acknowledgedBids.length, holdKind: 'auction' });
  }
}, 120_000);

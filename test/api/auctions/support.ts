import { getDurationMs } from '@vanity/core/rules/time';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { openLiveSocket } from '../../support/live-socket.ts';
import { getListing, getNotificationKinds } from '../../support/marketplace.ts';
import { submitDecision } from '../../support/user-actions.ts';

export function createUsers(marketplace, count) {
  return Promise.all(Array.from({ length: count }, () => marketplace.createUser()));
}

/** Publishes an auction that starts at AED 10,000, with a new seller and two new buyers. */
export async function createAuction(marketplace, fields = {}) {
  const [seller, bidder, rival] = await createUsers(marketplace, 3);
  return { seller, bidder, rival, listing: await marketplace.publishAuction(seller, fields) };
}

export async function endAuction(marketplace, listing) {
  const { endsAt } = await getListing(marketplace.guest, listing);
  await marketplace.advanceClock(getDurationMs(marketplace.clock.getNow(), endsAt));
}

export function placeBidWithKey(bidder, listing, amount, idempotencyKey) {
  const request = { id: listing.id, body: { amount }, idempotencyKey };
  return bidder.call('POST /v1/listings/:id/bids', request);
}

/** Returns the public bid history, newest first. */
export async function listBids(viewer, listing) {
  const query = { limit: 100 };
  return (await viewer.call('GET /v1/listings/:id/bids', { id: listing.id, query })).items;
}

export async function listBidAmounts(viewer, listing) {
  return (await listBids(viewer, listing)).map(({ amount }) => Number(amount));
}

export async function listOrders(user) {
  return (await user.call('GET /v1/orders')).items;
}

export async function countNotifications(user, expectedKind) {
  return (await getNotificationKinds(user)).filter((kind) => kind === expectedKind).length;
}

/** Calls `POST /v1/moderation/${path}` as a new moderator. */
export async function applyModeration(marketplace, path, target) {
  return submitDecision(await marketplace.createModerator(), path, target);
}

/** Holds a row's lock, as a long transaction would. */
export async function lockRow(marketplace, table, { id }, idColumn = 'id') {
  const client = new pg.Client({ connectionString: marketplace.databaseUrl });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(`SELECT FROM ${table} WHERE ${idColumn} = $1 FOR NO KEY UPDATE`, [id]);

  async function countBlockedQueries() {
    const { rowCount } = await marketplace.context.pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`,
    );
    return rowCount;
  }
  return {
    waitForBlockedQueries: (count) => expect.poll(countBlockedQueries).toBe(count),
    release: () => client.query('ROLLBACK'),
  };
}

/** Opens a guest socket, and resolves once the listing's first frame has arrived. */
export async function watchListing(serverUrl, { id }) {
  const watcher = await openLiveSocket(serverUrl);
  watcher.sendFrame({ type: 'watch', listingId: id });
  await watcher.waitForFrame(({ listingId }) => listingId === id);
  return watcher;
}

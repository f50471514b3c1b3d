import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDuration, DAY_MS } from '@vanity/core/rules/time';
import { createTemporaryDatabase } from '@vanity/dev/database';
import { createHttpClient } from '@vanity/dev/http-client';
import { startDevServer } from '@vanity/dev/start-dev-server';
import { createDirectoryPhotoStore } from '@vanity/entry-server/adapters/directory-photo-store';

export const PASSWORD = 'correct-password';

/** Starts the real server on a new database, and returns it with the actions that tests share. */
export async function startMarketplace({
  settings = {},
  overridePorts = (_standIns) => ({}),
} = {}) {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'vanity-photos-'));
  const reportedErrors = [];
  const server = await startDevServer({
    databaseUrl,
    settings: { logLevel: 'error', ...settings },
    overridePorts: (standIns) => ({
      photoStore: createDirectoryPhotoStore(photoDirectory),
      errorReporter: { reportError: (error) => reportedErrors.push(error) },
      ...overridePorts(standIns),
    }),
  });
  const { db } = server.context;
  const guest = { call: createHttpClient(server.url) };
  let nextPlateValue = 30_001;

  const connectUser = ({ token, user }) => ({
    ...user,
    token,
    call: createHttpClient(server.url, token),
  });

  async function createUser(displayName = 'Test user') {
    const body = { email: `${randomUUID()}@example.test`, password: PASSWORD, displayName };
    return connectUser(await guest.call('POST /v1/auth/sign-up', { body }));
  }

  async function createModerator() {
    const moderator = await createUser('Test moderator');
    await db
      .updateTable('users')
      .set({ role: 'moderator' })
      .where('id', '=', moderator.id)
      .execute();
    return { ...moderator, role: 'moderator' };
  }

  /** Publishes a Dubai plate for AED 10,000, with a value that no earlier call has used. */
  function publishListing(seller, fields = {}) {
    const body = {
      type: 'plate',
      region: 'dubai',
      plateCode: 'T',
      value: String(nextPlateValue++),
      saleMode: 'fixed',
      price: '10000',
      publish: true,
      ...fields,
    };
    return seller.call('POST /v1/listings', { body });
  }

  function publishAuction(seller, { durationMs = DAY_MS, ...fields } = {}) {
    return publishListing(seller, {
      saleMode: 'auction',
      price: null,
      startBid: '10000',
      endsAt: addDuration(server.clock.getNow(), durationMs),
      ...fields,
    });
  }

  async function advanceClock(durationMs) {
    await server.clock.advance(durationMs);
    await server.runDueJobs();
  }

  async function payByCard(buyer, order, outcome = 'succeeded') {
    const { url } = await buyer.call('POST /v1/orders/:id/payments', { id: order.id });
    await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }) });
    return buyer.call('GET /v1/orders/:id', { id: order.id });
  }

  async function createPendingSale(fields = {}) {
    const [seller, buyer] = await Promise.all([
      createUser('Test seller'),
      createUser('Test buyer'),
    ]);
    const listing = await publishListing(seller, fields);
    return { seller, buyer, listing, order: await buyListing(buyer, listing) };
  }

  async function createPaidSale(fields = {}) {
    const sale = await createPendingSale(fields);
    return { ...sale, order: await payByCard(sale.buyer, sale.order) };
  }

  async function createCompletedSale(fields = {}) {
    const sale = await createPaidSale(fields);
    await sale.seller.call('POST /v1/orders/:id/confirm', { id: sale.order.id });
    return {
      ...sale,
      order: await sale.buyer.call('POST /v1/orders/:id/confirm', { id: sale.order.id }),
    };
  }

  async function stop() {
    await server.stop();
    await drop();
    await rm(photoDirectory, { recursive: true });
  }

  return {
    ...server,
    db,
    databaseUrl,
    photoDirectory,
    reportedErrors,
    guest,
    connectUser,
    createUser,
    createModerator,
    publishListing,
    publishAuction,
    advanceClock,
    payByCard,
    createPendingSale,
    createPaidSale,
    createCompletedSale,
    stop,
  };
}

export function buyListing(buyer, listing) {
  return buyer.call('POST /v1/listings/:id/buy', {
    id: listing.id,
    body: { price: listing.price },
  });
}

export function placeBid(bidder, listing, amount) {
  return bidder.call('POST /v1/listings/:id/bids', { id: listing.id, body: { amount } });
}

export function setMaxBid(bidder, listing, amount) {
  return bidder.call('PUT /v1/listings/:id/max-bid', { id: listing.id, body: { amount } });
}

export function getListing(viewer, listing) {
  return viewer.call('GET /v1/listings/:id', { id: listing.id });
}

export function getOrder(party, order) {
  return party.call('GET /v1/orders/:id', { id: order.id });
}

/** Returns the kinds of a user's notifications, newest first. */
export async function getNotificationKinds(user) {
  const { items } = await user.call('GET /v1/notifications', { query: { limit: 100 } });
  return items.map(({ kind }) => kind);
}

/** Returns the refusal that `request` rejects with, including its `httpStatus` and `message`. */
export async function getRefusal(request) {
  const [result] = await Promise.allSettled([request]);
  if (result.status === 'fulfilled')
    throw new Error(`Expected a refusal, received ${JSON.stringify(result.value)}`);
  if (!result.reason.refusal) throw result.reason;
  return result.reason.refusal;
}

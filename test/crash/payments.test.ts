import { randomUUID } from 'node:crypto';
import { createTemporaryDatabase } from '@vanity/dev/database';
import { createHttpClient } from '@vanity/dev/http-client';
import { createDevGateway } from '@vanity/dev/stand-ins/gateway';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { connectChecker, findViolations, STEP_INVARIANTS } from '../simulation/checker.ts';
import { getSessionId, postWebhook } from '../support/faulty-gateway.ts';
import { buyListing, getNotificationKinds, getOrder, PASSWORD } from '../support/marketplace.ts';
import {
  cancelSale,
  closeCardPage,
  getBalance,
  getGatewaySessions,
  startCardPayment,
} from '../support/payments.ts';
import { startServerProcess } from './server-process.ts';

let database, pool, checker, gateway, server;
let nextPlateValue = 1;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  await startServer();
  checker = await connectChecker(database.databaseUrl);
  pool = new pg.Pool({ connectionString: database.databaseUrl, max: 2 });
  gateway = createDevGateway(pool, () => server.url);
});
afterEach(async () => {
  expect(await findViolations(checker, STEP_INVARIANTS)).toEqual([]);
});
afterAll(async () => {
  await Promise.all([server?.kill(), checker?.end(), pool?.end()]);
  await database.drop();
});

async function startServer() {
  server = await startServerProcess(database.databaseUrl);
}

async function advanceClock(advanceSeconds) {
  const headers = { 'content-type': 'application/json' };
  const body = JSON.stringify({ advanceSeconds });
  await fetch(`${server.url}/dev/clock`, { method: 'POST', headers, body });
}

/** The user's requests go to whichever server process is running. */
async function createUser() {
  const body = {
    email: `${randomUUID()}@example.test`,
    password: PASSWORD,
    displayName: 'Test user',
  };
  const { token } = await createHttpClient(server.url)('POST /v1/auth/sign-up', { body });
  return { call: (endpoint, request) => createHttpClient(server.url, token)(endpoint, request) };
}

async function createParties() {
  const [seller, buyer] = [await createUser(), await createUser()];
  const number = { type: 'plate', region: 'dubai', value: String(nextPlateValue++) };
  const body = { ...number, saleMode: 'fixed', price: '10000', publish: true };
  return { seller, buyer, listing: await seller.call('POST /v1/listings', { body }) };
}

/** Pays an order at the gateway without delivering the event. */
async function createUndeliveredPayment() {
  const { seller, buyer, listing } = await createParties();
  const order = await buyListing(buyer, listing);
  const { url } = await startCardPayment(buyer, order);
  return {
    seller,
    buyer,
    order,
    eventId: await gateway.submitCard(getSessionId(url), 'succeeded'),
  };
}

/** Sends only the requests that `sale` has no reply to, so a lost acknowledged write would show. */
async function resumeSale(sale, onPaid = () => {}) {
  const { seller, buyer, listing } = sale;
  sale.order ??= await buyListing(buyer, listing);
  sale.cardPage ??= await startCardPayment(buyer, sale.order);
  sale.eventId ??= await gateway.submitCard(getSessionId(sale.cardPage.url), 'succeeded');
  sale.webhookStatus ??= await postWebhook(server.url, sale.eventId);
  onPaid();
  const request = { id: sale.order.id, idempotencyKey: 'confirmation' };
  sale.sellerConfirmation ??= await seller.call('POST /v1/orders/:id/confirm', request);
  sale.buyerConfirmation ??= await buyer.call('POST /v1/orders/:id/confirm', request);
}

test('concurrent sales that a kill interrupts each complete exactly once', async () => {
  const sales = await Promise.all(Array.from({ length: 16 }, createParties));
  let paidCount = 0;
  function killHalfway() {
    if (++paidCount === sales.length / 2) void server.kill();
  }

  const results = await Promise.allSettled(sales.map((sale) => resumeSale(sale, killHalfway)));
  await server.kill();
  await startServer();
  await Promise.all(sales.map((sale) => resumeSale(sale)));

  expect(results.map(({ status }) => status)).toContain('rejected');
  for (const { seller, buyer, order } of sales) {
    expect((await buyer.call('GET /v1/orders')).items).toMatchObject([
      { status: 'completed', refunds: [] },
    ]);
    expect(await getGatewaySessions(pool, order)).toMatchObject([{ status: 'paid' }]);
    expect(await getBalance(seller)).toMatchObject({ held: '0.00', payable: '10000.00' });
    expect(await getNotificationKinds(seller)).toEqual(['order_completed', 'sold']);
  }
});

test('a kill inside the settling transaction leaves the payment to be recovered', async () => {
  const { seller, buyer, order, eventId } = await createUndeliveredPayment();
  // The transaction writes the payment, the order and the ledger, and then waits for this lock.
  await checker.query('BEGIN; LOCK seller_balances IN SHARE MODE');
  const delivery = Promise.allSettled([postWebhook(server.url, eventId)]);
  const findBlockedSessions = () =>
    pool.query('SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))', [
      checker.processID,
    ]);
  await expect.poll(findBlockedSessions).toHaveProperty('rowCount', 1);

  await server.kill();
  await Promise.all([delivery, checker.query('ROLLBACK')]);
  await startServer();
  expect(await getOrder(buyer, order)).toMatchObject({ status: 'pending_payment' });
  await advanceClock(15 * 60);

  expect(await getOrder(buyer, order)).toMatchObject({ status: 'awaiting_transfer', refunds: [] });
  expect(await getBalance(seller)).toMatchObject({ held: '10000.00' });
});

test('a kill while a session is being created leaves one session', async () => {
  const { buyer, listing } = await createParties();
  const order = await buyListing(buyer, listing);

  await server.killDuringGatewayCall('createSession', () => startCardPayment(buyer, order));
  await startServer();
  await startCardPayment(buyer, order);

  expect(await getGatewaySessions(pool, order)).toMatchObject([{ status: 'open' }]);
});

test('a kill while a paid session is being closed does not lose the payment', async () => {
  const { buyer, order } = await createUndeliveredPayment();

  await server.killDuringGatewayCall('closeSession', () => closeCardPage(buyer, order));
  await startServer();
  await advanceClock(60);

  expect(await getOrder(buyer, order)).toMatchObject({ status: 'awaiting_transfer', refunds: [] });
});

test('a kill while a refund is being sent does not repeat it', async () => {
  const { seller, buyer, order, eventId } = await createUndeliveredPayment();
  await postWebhook(server.url, eventId);

  await server.killDuringGatewayCall('createRefund', () => cancelSale(seller, order));
  await startServer();
  await advanceClock(5 * 60);

  expect((await getOrder(buyer, order)).refunds).toMatchObject([
    { amount: '10200.00', isConfirmed: true },
  ]);
  expect((await pool.query('SELECT status FROM dev.card_refunds')).rows).toEqual([
    { status: 'succeeded' },
  ]);
});

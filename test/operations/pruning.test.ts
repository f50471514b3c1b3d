import { randomUUID } from 'node:crypto';
import {
  IDEMPOTENCY_KEY_LIFETIME_MS,
  ONE_TIME_CODE_LIFETIME_MS,
  SESSION_LIFETIME_MS,
  VIEW_DEDUPLICATION_WINDOW_MS,
} from '@vanity/core/rules/limits';
import { MINUTE_MS } from '@vanity/core/rules/time';
import { expect, test } from 'vitest';
import { getListing } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const MARGIN_MS = 2 * MINUTE_MS;

const marketplace = setUpMarketplace();

async function countRows(table) {
  return (await marketplace.db.selectFrom(table).selectAll().execute()).length;
}

/** Adds a row to each pruned table. */
async function createPrunableRows() {
  const [seller, buyer] = await Promise.all([marketplace.createUser(), marketplace.createUser()]);
  const listing = await marketplace.publishListing(seller);
  await getListing(buyer, listing);
  await buyer.call('POST /v1/me/email/request-code', { body: { email: buyer.email } });
  await buyer.call('POST /v1/listings/:id/buy', {
    id: listing.id,
    body: { price: listing.price },
    idempotencyKey: randomUUID(),
  });
}

test.each([
  ['oneTimeCodes', ONE_TIME_CODE_LIFETIME_MS],
  ['listingViews', VIEW_DEDUPLICATION_WINDOW_MS],
  ['sessions', SESSION_LIFETIME_MS],
  ['idempotencyKeys', IDEMPOTENCY_KEY_LIFETIME_MS],
])('rows of %s are deleted after their lifetime and not before', async (table, lifetimeMs) => {
  await createPrunableRows();

  await marketplace.advanceClock(lifetimeMs - MARGIN_MS);
  expect(await countRows(table)).toBeGreaterThan(0);

  await marketplace.advanceClock(2 * MARGIN_MS);
  expect(await countRows(table)).toBe(0);
});

test('only expired rate limit counters are deleted', async () => {
  await marketplace.db.deleteFrom('rateLimits').execute();
  await marketplace.db
    .insertInto('rateLimits')
    .values([
      { key: 'expired', points: 1, expire: Date.now() - MARGIN_MS },
      { key: 'current', points: 1, expire: Date.now() + MARGIN_MS },
    ])
    .execute();

  await marketplace.runDueJobs();

  expect(await marketplace.db.selectFrom('rateLimits').select('key').execute()).toEqual([
    { key: 'current' },
  ]);
});

import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '@vanity/dev/database';
import { createHttpClient } from '@vanity/dev/http-client';
import { startDevServer } from '@vanity/dev/start-dev-server';
import { beforeAll, expect, test } from 'vitest';
import { placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const runProgram = promisify(execFile);

const original = setUpMarketplace();
let restored;
let sale;
let auction;
let moderator;

beforeAll(async () => {
  await original.createCompletedSale();
  sale = await original.createPaidSale({ price: '1000.25' });
  await original.publishListing(sale.seller, { value: '7777', description: 'رقم مميز' });
  auction = await original.publishAuction(sale.seller);
  await placeBid(sale.buyer, auction, '10000');
  moderator = await original.createModerator();

  const { databaseUrl, drop } = await createTemporaryDatabase();
  const dumpFile = path.join(original.photoDirectory, 'marketplace.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpFile}`, original.databaseUrl]);
  const restoreOptions = ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`];
  await runProgram('pg_restore', [...restoreOptions, dumpFile]);
  restored = await startDevServer({ databaseUrl });
  return async () => {
    await restored.stop();
    await drop();
  };
});

test.each(['listings', 'orders', 'ledgerEntries'])(
  'the restored %s are the same',
  async (table) => {
    const selectRows = ({ context }) => context.db.selectFrom(table).selectAll().execute();
    const expectedRows = await selectRows(original);

    expect(expectedRows).not.toEqual([]);
    expect(new Set(await selectRows(restored))).toEqual(new Set(expectedRows));
  },
);

test('search works on the restored database', async () => {
  const { items } = await createHttpClient(restored.url)('GET /v1/listings', {
    query: { q: '777' },
  });

  expect(items).toMatchObject([{ value: '7777', description: 'رقم مميز' }]);
});

test('a restored auction takes its next bid from a restored session', async () => {
  const bidder = { call: createHttpClient(restored.url, moderator.token) };

  expect(await placeBid(bidder, auction, '11000')).toMatchObject({
    highBid: '11000.00',
    bidCount: 2,
  });
});

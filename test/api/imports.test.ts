import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, getUaeDate } from '@vanity/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { getListing, getRefusal, placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  buildPlatesCsv,
  countListings,
  downloadWorkbook,
  getOutcomes,
  importFile,
  listOwnListings,
  toUpload,
} from '../support/spreadsheets.ts';

const HEADER = 'emirate,code,number,price';
const TWO_CHUNK_ROW_COUNT = 210;

const marketplace = setUpMarketplace();
let dealer;
beforeEach(async () => {
  dealer = await marketplace.createUser('Test dealer');
});

function buildPriceCsv({ region, plateCode, value }, price) {
  return `${HEADER}\n${region},${plateCode},${value},${price}`;
}

test('good rows become drafts, and a bad row is listed with its line and cause', async () => {
  const { rows } = await importFile(dealer, `${HEADER}\nAjman,A,1,cheap\nAjman,A,2,500`);

  expect(rows).toMatchObject([
    {
      line: 2,
      outcome: 'refused',
      listing: null,
      error: { code: 'unreadable_amount', field: 'price' },
    },
    { line: 3, outcome: 'created', listing: { status: 'draft', value: '2' }, error: null },
  ]);
  expect(await listOwnListings(dealer)).toEqual([rows[1].listing]);
});

test('publish makes the rows searchable', async () => {
  const { rows } = await importFile(dealer, `${HEADER}\nAjman,B,7777,500`, { publish: true });

  const { items } = await marketplace.guest.call('GET /v1/listings', {
    query: { q: 'Ajman B 7777' },
  });
  expect(items).toMatchObject([{ id: rows[0].listing.id }]);
});

test('a dry run predicts each outcome and saves nothing', async () => {
  const own = await marketplace.publishListing(dealer);
  const taken = await marketplace.publishListing(await marketplace.createUser());
  const csv = `${buildPriceCsv(own, 700)}\nDubai,T,${taken.value},500\nAjman,C,1,500\nAjman,C,2,`;
  const expected = ['updated', 'number_already_listed', 'created', 'required'];

  expect(getOutcomes(await importFile(dealer, csv, { publish: true, dryRun: true }))).toEqual(
    expected,
  );
  expect(await listOwnListings(dealer)).toMatchObject([{ id: own.id, price: own.price }]);
  expect(getOutcomes(await importFile(dealer, csv, { publish: true }))).toEqual(expected);
});

test('region applies only to rows without an emirate', async () => {
  const { rows } = await importFile(dealer, `${HEADER}\n,A,1,500\nAjman,A,2,500`, {
    region: 'fujairah',
  });

  expect(rows.map(({ listing }) => listing.region)).toEqual(['fujairah', 'ajman']);
});

test('a starting bid makes an auction that ends in UAE time', async () => {
  const day = getUaeDate(addDuration(marketplace.clock.getNow(), 3 * DAY_MS));
  const csv = `number,starting bid,reserve,auction end\nAjman D 1,500,900,${day} 20:30`;

  const { rows } = await importFile(dealer, csv, { publish: true });

  expect(rows[0].listing).toMatchObject({
    saleMode: 'auction',
    startBid: '500.00',
    reserve: '900.00',
    endsAt: `${day}T16:30:00.000Z`,
  });
});

test('a row with both a price and a starting bid is refused', async () => {
  const result = await importFile(dealer, 'number,price,starting bid\nAjman D 2,900,500');

  expect(getOutcomes(result)).toEqual(['mixed_sale_terms']);
});

test('a number that repeats in a later chunk is refused with its first line', async () => {
  const csv = `${buildPlatesCsv('A', TWO_CHUNK_ROW_COUNT)}\nDXB,a,1,999`;

  const { rows } = await importFile(dealer, csv, { dryRun: true });

  expect(rows.at(-1).error.message).toBe('This number is already on line 2.');
});

test('concurrent imports of one file create each draft once', async () => {
  const csv = buildPlatesCsv('A', TWO_CHUNK_ROW_COUNT);

  await Promise.all([importFile(dealer, csv), importFile(dealer, csv)]);

  expect(await countListings(dealer)).toMatchObject({ draft: TWO_CHUNK_ROW_COUNT });
});

describe('a second import', () => {
  test('of the same file changes nothing', async () => {
    const csv = `${HEADER}\nAjman,E,1,500\nSharjah,White,1,600\n,,501234567,700`;
    await importFile(dealer, csv, { publish: true });
    const listings = await listOwnListings(dealer);

    const result = await importFile(dealer, csv, { publish: true });

    expect(getOutcomes(result)).toEqual(['unchanged', 'unchanged', 'unchanged']);
    expect(await listOwnListings(dealer)).toEqual(listings);
  });

  test('with only number and price changes prices and nothing else', async () => {
    const csv = `${HEADER},description\nAjman,F,1,500,Rare\n,,0502222222,600,Gold`;
    const first = await importFile(dealer, csv, { publish: true });

    const second = await importFile(dealer, 'number,price\n1,800\n502222222,800');

    expect(second.rows.map(({ listing }) => listing)).toEqual(
      first.rows.map(({ listing }) => ({
        ...listing,
        price: '800.00',
        version: 2,
        updatedAt: expect.any(String),
      })),
    );
  });

  test('with only number and price never guesses a plate', async () => {
    await importFile(dealer, `${HEADER}\nAjman,A,1,500\nAjman,B,1,500`);

    const result = await importFile(dealer, 'number,price\n1,800\n2,800');

    expect(getOutcomes(result)).toEqual(['ambiguous_plate', 'region_required']);
  });

  test('with bare digits does not copy a plate into the default region', async () => {
    const { value } = await marketplace.publishListing(dealer, { region: 'ajman' });

    const result = await importFile(dealer, `number,price\n${value},800`, { region: 'dubai' });

    expect(getOutcomes(result)).toEqual(['ambiguous_plate']);
  });

  test('keeps the stored value of a blank cell', async () => {
    const { value } = await marketplace.publishListing(dealer, { description: 'Rare' });

    const { rows } = await importFile(dealer, `number,price,description\n${value},,`);

    expect(rows).toMatchObject([
      { outcome: 'unchanged', listing: { price: '10000.00', description: 'Rare' } },
    ]);
  });

  test('with publish activates a draft and an expired listing', async () => {
    const draft = await marketplace.publishListing(dealer, { publish: false });
    const expired = await marketplace.publishListing(dealer);
    await dealer.call('POST /v1/listings/:id/end', { id: expired.id });

    await importFile(dealer, `number\n${draft.value}\n${expired.value}`, { publish: true });

    expect(await countListings(dealer)).toMatchObject({ active: 2, draft: 0, expired: 0 });
  });

  test('updates the active listing of a number that also has a newer draft', async () => {
    const active = await marketplace.publishListing(dealer);
    await marketplace.publishListing(dealer, { value: active.value, publish: false });

    await importFile(dealer, buildPriceCsv(active, 800));

    expect(await getListing(dealer, active)).toMatchObject({ price: '800.00' });
  });

  test('does not put a sold number back on sale', async () => {
    const listing = await marketplace.publishListing(dealer);
    await dealer.call('POST /v1/listings/:id/mark-sold', { id: listing.id });

    const result = await importFile(dealer, buildPriceCsv(listing, 800), { publish: true });

    expect(getOutcomes(result)).toEqual(['number_already_sold']);
  });

  test.each([
    ['starting bid', 'listing_has_bids'],
    ['price', 'not_fixed_price'],
  ])('refuses a new %s for an auction with bids', async (header, code) => {
    const auction = await marketplace.publishAuction(dealer);
    await placeBid(await marketplace.createUser(), auction, '10000');

    expect(getOutcomes(await importFile(dealer, `number,${header}\n${auction.value},800`))).toEqual(
      [code],
    );
  });
});

describe('with an Idempotency-Key', () => {
  test('a retry returns the first result', async () => {
    const sendImport = () =>
      importFile(dealer, buildPlatesCsv('A', 2), { progressId: randomUUID() }, 'key');
    const first = await sendImport();

    expect(await sendImport()).toEqual(first);
  });

  test('another file is refused', async () => {
    await importFile(dealer, buildPlatesCsv('A', 1), {}, 'key');

    const refusal = await getRefusal(importFile(dealer, buildPlatesCsv('B', 1), {}, 'key'));

    expect(refusal.code).toBe('idempotency_key_reused');
  });
});

test('only the importing seller can read the progress', async () => {
  const id = randomUUID();
  const getProgress = (user) => user.call('GET /v1/imports/:id/progress', { id });

  await importFile(dealer, buildPlatesCsv('A', 3), { progressId: id });

  expect(await getProgress(dealer)).toEqual({ processedCount: 3, totalCount: 3 });
  expect(await getProgress(await marketplace.createUser())).toEqual({
    processedCount: 0,
    totalCount: 0,
  });
});

describe('the report of refused rows', () => {
  const CSV = `${HEADER}\nAjman,G,1,500\nAjman,G,2,`;

  test('has each row’s line, cells and cause, and saves nothing', async () => {
    const request = { body: toUpload(CSV), query: { publish: true } };

    const { rows } = await downloadWorkbook(dealer, 'POST /v1/imports/report', request);

    expect(rows).toEqual([
      { Line: '3', Emirate: 'Ajman', Code: 'G', Number: '2', Cause: 'Price: This is required.' },
    ]);
    expect(await listOwnListings(dealer)).toEqual([]);
  });

  test('omits the cells of a row whose price was split', async () => {
    const request = { body: toUpload(`${HEADER}\nAjman,G,1,215,000`) };

    const { rows } = await downloadWorkbook(dealer, 'POST /v1/imports/report', request);

    expect(rows).toEqual([{ Line: '2', Cause: expect.stringContaining('more cells') }]);
  });

  test('is in the caller’s language', async () => {
    const request = { body: { text: CSV }, query: { publish: true } };

    const { rows } = await downloadWorkbook(dealer, 'POST /v1/imports/text/report', request, 'ar');

    expect(rows).toMatchObject([{ السبب: expect.stringMatching(/^السعر: /) }]);
  });
});

import { HOUR_MS, addDuration } from '@vanity/core/rules/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { placeBid } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  countListings,
  downloadWorkbook,
  getOutcomes,
  importFile,
  listOwnListings,
} from '../support/spreadsheets.ts';
import { submitDecision } from '../support/user-actions.ts';

const marketplace = setUpMarketplace();

describe('the export of listings in every state', () => {
  const DESCRIPTIONS = [
    '=1+1',
    'a\r\nb\tc\u0007 🚗',
    '<b> &amp; "x" _x0041_',
    'رقم  مميز\u200f',
    '???',
    '#N/A',
    '-',
  ];
  let dealer;

  beforeAll(async () => {
    dealer = await marketplace.createUser('Test dealer');
    const publishListing = (fields) => marketplace.publishListing(dealer, fields);
    for (const description of DESCRIPTIONS) await publishListing({ description });
    await publishListing({ region: 'sharjah', plateCode: null, price: '499999999.99' });
    await publishListing({ type: 'mobile', value: '0501000000' });
    await publishListing({ type: 'mobile', value: '447000000000' });
    await publishListing({ type: 'landline', value: '447000000000' });
    await publishListing({ publish: false, price: null });
    await publishListing({ publish: false, saleMode: 'auction' });
    const auction = await marketplace.publishAuction(dealer, {
      reserve: '20000',
      minIncrement: '0.07',
    });
    await placeBid(await marketplace.createUser(), auction, '10000');

    const expired = await publishListing({ value: '5', price: '100' });
    await dealer.call('POST /v1/listings/:id/end', { id: expired.id });
    const sold = await publishListing({ value: '5', price: '200' });
    await dealer.call('POST /v1/listings/:id/mark-sold', { id: sold.id });
    await publishListing({ value: '5', price: '300' });
    await publishListing({ value: '5', price: '400', publish: false });
    const moderator = await marketplace.createModerator();
    await submitDecision(moderator, 'listings/:id/hide', await publishListing());
    expect(await countListings(dealer)).toMatchObject({ draft: 3, sold: 1, expired: 1, hidden: 1 });
  });

  test.each(['en', 'ar'])('imports back unchanged in locale %s', async (locale) => {
    const listings = await listOwnListings(dealer);
    const { content } = await downloadWorkbook(dealer, 'GET /v1/me/listings/export', {}, locale);

    const result = await importFile(dealer, content);

    expect(getOutcomes(result)).toEqual(listings.map(() => 'unchanged'));
    expect(result.rows.map(({ listing }) => listing)).toEqual(listings);
  });
});

test('a leading zero and a leading = are exported as text cells', async () => {
  const seller = await marketplace.createUser();
  await marketplace.publishListing(seller, {
    type: 'mobile',
    value: '0501234567',
    description: '=مميز',
  });

  const { worksheet } = await downloadWorkbook(seller, 'GET /v1/me/listings/export');

  expect(worksheet.D2).toMatchObject({ t: 's', z: '@', v: '0501234567' });
  expect(worksheet.K2).toMatchObject({ t: 's', z: '@', v: '=مميز' });
  expect(worksheet.K2).not.toHaveProperty('f');
});

test('the sales export has the seller’s own paid orders, in UAE time', async () => {
  await marketplace.createPaidSale();
  const { seller, listing, order } = await marketplace.createPaidSale();

  const { rows } = await downloadWorkbook(seller, 'GET /v1/me/sales/export');

  expect(rows).toEqual([
    {
      Order: order.reference,
      'Sale date': addDuration(order.paidAt, 4 * HOUR_MS)
        .slice(0, 16)
        .replace('T', ' '),
      Type: 'Plate',
      Emirate: 'Dubai',
      Code: 'T',
      Number: listing.value,
      Price: '10,000.00',
      'Fee paid by buyer': '200.00',
      Status: 'Awaiting transfer',
    },
  ]);
});

test('the sales export omits an unpaid order', async () => {
  const { seller } = await marketplace.createPendingSale();

  expect((await downloadWorkbook(seller, 'GET /v1/me/sales/export')).rows).toEqual([]);
});

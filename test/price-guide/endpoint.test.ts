import { getUaeDate, HOUR_MS } from '@vanity/core/rules/time';
import { seedDemoData } from '@vanity/dev/demo/seed';
import { getModels } from '@vanity/server/features/price-guide/model-cache';
import { beforeEach, describe, expect, test } from 'vitest';
import { buyListing, getRefusal } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { createPlate, generateSales, getRelativeError, getTruePrice } from './synthetic-sales.ts';

const PLATE = createPlate('4754');
const marketplace = setUpMarketplace();

beforeEach(() => marketplace.db.deleteFrom('referenceSales').execute());

function getGuide(query) {
  return marketplace.guest.call('GET /v1/price-guide', { query });
}

async function getGuideAfterAnHour(query) {
  await marketplace.advanceClock(HOUR_MS);
  return getGuide(query);
}

async function getComparableValues(query) {
  const { comparables } = await getGuideAfterAnHour(query);
  return comparables.map(({ number }) => number.value);
}

function insertReferenceSales(sales) {
  const rows = sales.map(({ accountPair: _accountPair, ...row }) => row);
  return marketplace.db.insertInto('referenceSales').values(rows).execute();
}

test('a number type without sales has an empty guide', async () => {
  expect(await getGuide({ type: 'landline', value: '043000000' })).toEqual({
    estimate: null,
    low: null,
    high: null,
    comparables: [],
    saleCount: 0,
    usesMadeUpSales: false,
  });
});

test('an invalid number is refused', async () => {
  expect(await getRefusal(getGuide(createPlate('0123')))).toMatchObject({
    code: 'plate_leading_zero',
    field: 'value',
  });
});

describe('reference sales', () => {
  test('give an estimate within the hour', async () => {
    await insertReferenceSales(generateSales(100));

    const { estimate } = await getGuideAfterAnHour({ ...PLATE, value: '٤٧٥٤' });

    expect(getRelativeError(estimate, getTruePrice(PLATE))).toBeLessThan(0.1);
  });

  test('are read again after a price is corrected', async () => {
    await insertReferenceSales(generateSales(1, { generateNumber: () => PLATE }));
    await marketplace.advanceClock(HOUR_MS);

    await marketplace.db.updateTable('referenceSales').set({ price: '777.00' }).execute();

    expect((await getGuideAfterAnHour(PLATE)).comparables[0].price).toBe('777.00');
  });

  test('are not fitted again while they are unchanged', async () => {
    await insertReferenceSales(generateSales(5));
    await marketplace.advanceClock(HOUR_MS);
    const modelsBefore = await getModels(marketplace.context);

    await marketplace.advanceClock(HOUR_MS);

    expect(await getModels(marketplace.context)).toBe(modelsBefore);
  });
});

describe('orders', () => {
  test('a completed order is a comparable within the hour', async () => {
    const number = { type: 'mobile', value: '0501112233', plateCode: null, region: null };
    const { order } = await marketplace.createCompletedSale(number);

    const { comparables } = await getGuideAfterAnHour({
      type: 'mobile',
      value: '+971 50 111 2233',
    });

    expect(comparables[0]).toEqual({
      number,
      price: '10000.00',
      soldOn: getUaeDate(order.paidAt),
      isMadeUp: false,
    });
  });

  test('an order that awaits its transfer is not a sale', async () => {
    const number = { type: 'mobile', value: '0502223344' };
    await marketplace.createPaidSale(number);

    expect(await getComparableValues(number)).not.toContain(number.value);
  });

  test('a completed order stops counting when its listing is hidden', async () => {
    const number = { type: 'mobile', value: '0503334455' };
    const { listing } = await marketplace.createCompletedSale(number);
    await marketplace.advanceClock(HOUR_MS);
    const moderator = await marketplace.createModerator();

    await moderator.call('POST /v1/moderation/listings/:id/hide', {
      id: listing.id,
      body: { reason: 'Staged sale' },
    });

    expect(await getComparableValues(number)).not.toContain(number.value);
  });

  test('orders in both directions between two accounts count once', async () => {
    const olderNumber = { type: 'mobile', value: '0504445566' };
    const { seller, buyer } = await marketplace.createCompletedSale(olderNumber);
    const listing = await marketplace.publishListing(buyer, {
      type: 'mobile',
      value: '0505556677',
    });
    const { id } = await marketplace.payByCard(seller, await buyListing(seller, listing));
    for (const party of [seller, buyer]) await party.call('POST /v1/orders/:id/confirm', { id });

    expect(await getComparableValues(olderNumber)).not.toContain(olderNumber.value);
  });
});

describe('demo data', () => {
  test('has no sales when it has no listings', async () => {
    await seedDemoData(marketplace, 0);

    expect(await getGuideAfterAnHour(PLATE)).toMatchObject({ saleCount: 0 });
  });

  test('gives an estimate from made-up sales as soon as it is seeded', async () => {
    await seedDemoData(marketplace, 1);

    expect(await getGuide(PLATE)).toMatchObject({
      estimate: expect.any(String),
      usesMadeUpSales: true,
    });
  });
});

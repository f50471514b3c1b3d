import { getUaeDate, HOUR_MS } from '@vanity/core/rules/time';
import { seedDemoData } from '@vanity/dev/demo/seed';
import { createHttpClient } from '@vanity/dev/http-client';
import { startDevServer } from '@vanity/dev/start-dev-server';
import { getModels } from '@vanity/server/features/price-guide/model-cache';
import { loadSales } from '@vanity/server/features/price-guide/sales';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buyListing, getRefusal } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import { createPlate, generateSales, getRelativeError, getTruePrice } from './synthetic-sales.ts';
import { submitDecision } from '../support/user-actions.ts';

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
  test('give an estimate as soon as they are imported', async () => {
    await insertReferenceSales(generateSales(100));

    const { estimate } = await getGuide({ ...PLATE, value: '٤٧٥٤' });

    expect(getRelativeError(estimate, getTruePrice(PLATE))).toBeLessThan(0.1);
  });

  test('in price order give an unbiased estimate when only a sample is fitted', async () => {
    const sales = generateSales(600, { noise: 1, generateNumber: () => PLATE });
    await insertReferenceSales(sales.toSorted((first, second) => second.price - first.price));

    const { estimate } = await getGuide(PLATE);

    expect(getRelativeError(estimate, getTruePrice(PLATE))).toBeLessThan(0.2);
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

  test('a completed order reaches another server process when its jobs run', async () => {
    const otherServer = await startDevServer({
      databaseUrl: marketplace.context.settings.databaseUrl,
    });
    onTestFinished(otherServer.stop);
    await otherServer.runDueJobs();
    const query = { type: 'mobile', value: '0506667788' };
    await marketplace.createCompletedSale(query);
    await marketplace.advanceClock(HOUR_MS);

    await otherServer.runDueJobs();

    const { comparables } = await createHttpClient(otherServer.url)('GET /v1/price-guide', {
      query,
    });
    expect(comparables[0].number).toMatchObject(query);
  });

  test('an order that is also imported counts once', async () => {
    const number = { type: 'mobile', value: '0507778899' };
    const { order } = await marketplace.createCompletedSale(number);

    await insertReferenceSales([
      { ...number, price: order.amount, soldOn: getUaeDate(order.paidAt) },
    ]);

    const values = await getComparableValues(number);
    expect(values.filter((value) => value === number.value)).toHaveLength(1);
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

    await submitDecision(moderator, 'listings/:id/hide', listing);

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

test('demo data without listings has no sales', async () => {
  await seedDemoData(marketplace, 0);

  expect(await getGuideAfterAnHour(PLATE)).toMatchObject({ saleCount: 0 });
});

describe('demo data', () => {
  const demoMarketplace = setUpMarketplace();

  beforeAll(() => seedDemoData(demoMarketplace, 70));

  test('gives an estimate that is marked as made up', async () => {
    const guide = await demoMarketplace.guest.call('GET /v1/price-guide', { query: PLATE });

    expect(guide).toMatchObject({ estimate: expect.any(String), usesMadeUpSales: true });
  });

  test('has completed orders, none of which counts as a real sale', async () => {
    const { db } = demoMarketplace;
    const orders = await db
      .selectFrom('orders')
      .select('id')
      .where('status', '=', 'completed')
      .execute();

    const realSales = (await loadSales(db)).filter(({ isMadeUp }) => !isMadeUp);

    expect(orders).not.toEqual([]);
    expect(realSales).toEqual([]);
  });
});

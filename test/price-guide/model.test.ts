import { estimatePrice } from '@vanity/server/features/price-guide/estimate-price';
import { fitModels } from '@vanity/server/features/price-guide/fit-models';
import { getQuantile } from '@vanity/server/features/price-guide/quantile';
import { describe, expect, test } from 'vitest';
import {
  createPlate,
  createSale,
  generateMobile,
  generateSales,
  getRelativeError,
  getTruePrice,
  SALE_DATE,
} from './synthetic-sales.ts';

const PLATE = createPlate('4754');
const TRUE_PRICE = getTruePrice(PLATE);
const SALES = generateSales(150);
const MODELS = fitModels(SALES);

function getGuide(sales, number = PLATE, today = SALE_DATE) {
  return estimatePrice(fitModels(sales), number, today);
}

function getEstimateShift(addedSales, number = PLATE) {
  return getRelativeError(
    getGuide([...addedSales, ...SALES], number).estimate,
    estimatePrice(MODELS, number, SALE_DATE).estimate,
  );
}

describe('the estimate', () => {
  test.each([
    ['plates', {}],
    ['mobile numbers', { generateNumber: generateMobile }],
  ])('recovers the true price of unseen %s', (_name, options) => {
    const models = fitModels(generateSales(150, options));

    const errors = generateSales(100, { ...options, seed: 2 }).map((sale) =>
      getRelativeError(estimatePrice(models, sale, SALE_DATE).estimate, getTruePrice(sale)),
    );

    expect(getQuantile(errors, 0.5)).toBeLessThan(0.05);
  });

  test('learns that one code sells for a fifth of the others', () => {
    const cheapSales = generateSales(8, { seed: 2, plateCode: 'M', priceFactor: 0.2 });

    const { estimate } = getGuide([...SALES, ...cheapSales], { ...PLATE, plateCode: 'M' });

    expect(getRelativeError(estimate, 0.2 * TRUE_PRICE)).toBeLessThan(0.15);
  });

  test('follows a price rise that only the newest sales show', () => {
    const newSales = generateSales(20, { seed: 2, soldOn: '2027-01-10', priceFactor: 1.5 });

    const { estimate } = getGuide([...SALES, ...newSales]);

    expect(getRelativeError(estimate, 1.5 * TRUE_PRICE)).toBeLessThan(0.1);
  });

  test('stays within the prices that a listing may have', () => {
    const sales = SALES.map((sale) => ({ ...sale, price: '500000000.00' }));

    expect(getGuide(sales).high).toBe('500000000.00');
  });
});

describe('the range', () => {
  test.each([0.2, 0.8])('at noise %d holds 70 to 90 percent of unseen prices', (noise) => {
    const models = fitModels(generateSales(300, { noise }));

    const coveredSales = generateSales(1000, { noise, seed: 2 }).filter((sale) => {
      const { low, high } = estimatePrice(models, sale, SALE_DATE);
      return Number(low) <= Number(sale.price) && Number(sale.price) <= Number(high);
    });

    expect(coveredSales.length).toBeGreaterThan(700);
    expect(coveredSales.length).toBeLessThan(900);
  });

  test('widens as the sales age', () => {
    const laterGuide = getGuide(SALES, PLATE, '2028-06-15');

    expect(Number(laterGuide.high)).toBeGreaterThan(Number(getGuide(SALES).high));
  });
});

describe('staged sales', () => {
  describe.each([
    ['a common plate', PLATE, 0.03],
    ['a plate with an unseen code', createPlate('4754', { plateCode: 'Z' }), 0.05],
    ['a plate with a rare shape', createPlate('7337'), 0.1],
  ])('of %s', (_name, number, maxShift) => {
    test.each([0.001, 0.7, 1.3, 2, 100])(
      'one at %d times the true price barely moves the estimate',
      (priceFactor) => {
        const stagedSale = createSale(number, priceFactor * getTruePrice(number), {
          soldOn: '2027-01-10',
        });

        expect(getEstimateShift([stagedSale], number)).toBeLessThan(maxShift);
      },
    );
  });

  test('many between two accounts barely move the estimate', () => {
    const stagedSales = generateSales(300, { seed: 2, priceFactor: 3, accountPair: 'one pair' });

    expect(getEstimateShift(stagedSales)).toBeLessThan(0.03);
  });

  test('many of one number between different accounts barely move the estimate', () => {
    const stagedSales = Array.from({ length: 50 }, (_, index) =>
      createSale(PLATE, 3 * TRUE_PRICE, { accountPair: `pair ${index}` }),
    );

    expect(getEstimateShift(stagedSales)).toBeLessThan(0.03);
  });

  test('one among only ten other sales barely moves the estimate', () => {
    const sales = SALES.filter(
      ({ region, value }) => region === 'dubai' && value.length === 4,
    ).slice(0, 10);

    const { estimate } = getGuide([...sales, createSale(PLATE, 100 * TRUE_PRICE)]);

    expect(getRelativeError(estimate, getGuide(sales).estimate)).toBeLessThan(0.08);
  });
});

describe('too little evidence', () => {
  test.each([
    ['one sale', [createSale(PLATE, TRUE_PRICE)], PLATE],
    ['four sales', generateSales(4, { generateNumber: () => PLATE }), PLATE],
    ['no sale in the emirate', SALES, { ...PLATE, region: 'fujairah' }],
    ['no sale with the digit count', SALES, createPlate('7')],
    ['no sale with a similar shape', SALES, createPlate('10000')],
  ])('%s gives no estimate', (_name, sales, number) => {
    expect(getGuide(sales, number)).toMatchObject({ estimate: null, low: null, high: null });
  });
});

describe('comparables', () => {
  test('are ordered by similarity', () => {
    const expectedNumbers = [
      createPlate('7337'),
      createPlate('7337', { plateCode: 'B' }),
      createPlate('5385'),
      createPlate('5385', { region: 'ajman' }),
      createPlate('53846', { region: 'ajman' }),
    ];
    const sales = expectedNumbers.toReversed().map((number) => createSale(number, 5000));

    const { comparables } = getGuide(sales, createPlate('7337'));

    expect(comparables.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  test('are at most eight', () => {
    expect(getGuide(SALES).comparables).toHaveLength(8);
  });
});

describe('made-up sales', () => {
  const madeUpSales = generateSales(150, { seed: 2, priceFactor: 10, isMadeUp: true });
  const dubaiSales = SALES.filter(({ region }) => region === 'dubai');

  test('have no effect where real sales suffice', () => {
    expect(getGuide([...madeUpSales, ...dubaiSales])).toEqual(getGuide(dubaiSales));
  });

  test('give a marked estimate where real sales do not suffice', () => {
    const guide = getGuide([...madeUpSales, ...dubaiSales], { ...PLATE, region: 'ajman' });

    expect(guide).toMatchObject({ estimate: expect.any(String), usesMadeUpSales: true });
  });

  test('are ignored once the number type has many real sales', () => {
    const fujairahSales = madeUpSales.map((sale) => ({ ...sale, region: 'fujairah' }));

    const guide = getGuide([...fujairahSales, ...SALES], { ...PLATE, region: 'fujairah' });

    expect(guide).toMatchObject({ estimate: null, usesMadeUpSales: false });
  });
});

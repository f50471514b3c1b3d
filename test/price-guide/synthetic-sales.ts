import { createRandom } from '@vanity/dev/random';

export const SALE_DATE = '2026-06-15';

const REGION_FACTORS = { dubai: 3, ajman: 1 };

export function createPlate(value, fields = {}) {
  return { type: 'plate', region: 'dubai', plateCode: 'A', value, ...fields };
}

export function createSale(number, price, fields = {}) {
  return {
    ...number,
    price: price.toFixed(2),
    soldOn: SALE_DATE,
    isMadeUp: false,
    accountPair: null,
    ...fields,
  };
}

/** The price without noise: four times as much for each digit fewer, and double for each repeat. */
export function getTruePrice({ type, value, region }) {
  const digits = value.slice(-7);
  const basePrice =
    type === 'plate' ? 4000 * REGION_FACTORS[region] * 4 ** (5 - digits.length) : 1000;
  return basePrice * 2 ** (digits.length - new Set(digits).size);
}

function generateDigits(random, length) {
  return Array.from({ length }, () => random.nextInteger(3, 8)).join('');
}

function generatePlate(random) {
  return createPlate(generateDigits(random, random.nextInteger(4, 5)), {
    region: random.pickOne(Object.keys(REGION_FACTORS)),
    plateCode: random.pickOne(['A', 'B', 'C']),
  });
}

export function generateMobile(random) {
  return {
    type: 'mobile',
    value: `050${generateDigits(random, 7)}`,
    plateCode: null,
    region: null,
  };
}

/** `noise` is the largest difference between a sale's log price and the true one. */
export function generateSales(
  count,
  { seed = 1, priceFactor = 1, noise = 0.2, generateNumber = generatePlate, ...fields } = {},
) {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => {
    const number = generateNumber(random);
    const noiseFactor = Math.exp(noise * (random.nextFraction() - random.nextFraction()));
    return createSale(number, getTruePrice(number) * priceFactor * noiseFactor, fields);
  });
}

export function getRelativeError(actual, expected) {
  return Math.abs(actual / expected - 1);
}

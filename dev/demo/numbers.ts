import type { VanityNumber } from '@vanity/core/rules/numbers';
import { detectPatterns } from '@vanity/core/rules/patterns';
import { REGIONS, USUAL_PLATE_CODES } from '@vanity/core/rules/regions';
import { USUAL_PHONE_PREFIXES } from '@vanity/core/rules/search';
import type { Random } from '../random.ts';

/** X, Y and Z stand for distinct digits, and ? for any digit. */
const PLATE_SHAPES = [
  'XY',
  'XX',
  'XXX',
  'XYX',
  'X0Y',
  'XYZ',
  'X00',
  'XXXX',
  'XYYX',
  'XYXY',
  'XXYY',
  'X00X',
  'X000',
  '19??',
  '20Y?',
  '1234',
  'X???',
  'XXXXY',
  'XYZYX',
  'XYXYX',
  'X000X',
  'XY000',
  '45678',
  'X????',
];
const PHONE_SHAPES = [
  'XXXXXXY',
  'X??YYYY',
  'XYZXYZ?',
  'XYZ?ZYX',
  'X?00000',
  'XYXYXYX',
  'X??YYZZ',
  'X???786',
  '2345678',
  'X??19??',
];
const BASE_PRICE_BY_DIGIT_COUNT: Record<number, number> = {
  2: 600_000,
  3: 90_000,
  4: 16_000,
  5: 4500,
};
const PHONE_BASE_PRICE = 2500;

function fillShape(random: Random, shape: string): string {
  const x = random.nextInteger(2, 9);
  const y = (x + random.nextInteger(1, 4)) % 10;
  const z = (x + random.nextInteger(5, 9)) % 10;
  return shape
    .replaceAll('X', String(x))
    .replaceAll('Y', String(y))
    .replaceAll('Z', String(z))
    .replaceAll('?', () => String(random.nextInteger(0, 9)));
}

export function generateNumber(random: Random): VanityNumber {
  const type = random.pickOne([
    'plate',
    'plate',
    'plate',
    'plate',
    'plate',
    'plate',
    'mobile',
    'mobile',
    'landline',
  ] as const);
  if (type !== 'plate') {
    const value =
      random.pickOne(USUAL_PHONE_PREFIXES[type]) + fillShape(random, random.pickOne(PHONE_SHAPES));
    return { type, value, plateCode: null, region: null };
  }
  const region = random.pickOne([...REGIONS, 'dubai', 'dubai', 'dubai', 'abu_dhabi'] as const);
  return {
    type,
    region,
    plateCode: random.pickOne(USUAL_PLATE_CODES[region]),
    value: fillShape(random, random.pickOne(PLATE_SHAPES)),
  };
}

/** Returns a made-up price in whole dirhams, higher for shorter and more patterned numbers. */
export function generatePrice(random: Random, number: VanityNumber): number {
  const basePrice = BASE_PRICE_BY_DIGIT_COUNT[number.value.length] ?? PHONE_BASE_PRICE;
  const regionFactor = number.region === 'dubai' || number.region === 'abu_dhabi' ? 2.5 : 1;
  const patternFactor = 1.35 ** detectPatterns(number).length;
  return Number(
    (basePrice * regionFactor * patternFactor * (0.8 + 0.4 * random.nextFraction())).toPrecision(3),
  );
}

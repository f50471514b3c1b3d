import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addMoney,
  calculateFee,
  calculateTotal,
  getLargerAmount,
  getSmallerAmount,
  parseAmount,
  parsePositiveAmount,
  parsePrice,
  subtractMoney,
} from './money.ts';

// The expected values use integer fils, so they do not depend on the decimal library.
const filsArbitrary = fc.bigInt({ min: 0n, max: 50_000_000_000n });

function formatFils(fils) {
  const digits = String(fils < 0n ? -fils : fils).padStart(3, '0');
  return `${fils < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

describe('parseAmount', () => {
  test.each([
    ['10,050', '10050.00'],
    ['١٠٬١٠٠٫٥٠', '10100.50'],
    ['۱۲۰۰۰۰۰', '1200000.00'],
    [' 1 200 000.5 ', '1200000.50'],
    ['aed 76,000', '76000.00'],
    ['\u200f٧٦٬٠٠٠ د.إ.\u200f', '76000.00'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each([
    '1e5',
    '10.050',
    '10,05',
    '0,050',
    '1,0000',
    '1.000,50',
    '-5',
    '0x10',
    '5k',
    '$5',
    'AED',
    '1'.repeat(13),
  ])('refuses %j', (text) => {
    expect(parseAmount(text)).toEqual({ code: 'invalid_amount' });
  });

  test('reports blank text as required', () => {
    expect(parseAmount(' \u200f')).toEqual({ code: 'required' });
  });

  test.each(['en-AE', 'ar-AE-u-nu-latn', 'ar-AE-u-nu-arab', 'fa'])(
    'reads every amount as the %s currency format prints it',
    async (locale) => {
      const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency: 'AED' });
      await fc.assert(
        fc.property(filsArbitrary.map(formatFils), (amount) => {
          expect(parseAmount(formatter.format(amount))).toBe(amount);
        }),
      );
    },
  );
});

test('parsePositiveAmount refuses zero', () => {
  expect(parsePositiveAmount('٠٫٠')).toEqual({ code: 'amount_not_positive' });
});

describe('parsePrice', () => {
  test.each(['2.00', '500000000.00'])('accepts the bound %s', (text) => {
    expect(parsePrice(text)).toBe(text);
  });

  test.each(['1.99', '500000000.01'])('refuses %s', (text) => {
    expect(parsePrice(text)).toMatchObject({ code: 'price_out_of_range' });
  });
});

describe('the fee', () => {
  test.each([
    ['1000.25', '20.01'],
    ['1000.24', '20.00'],
    ['1200000.00', '24000.00'],
  ])('on %s is %s', (amount, expected) => {
    expect(calculateFee(amount)).toBe(expected);
  });

  test('is 2% rounded half up, on top of any amount', async () => {
    await fc.assert(
      fc.property(filsArbitrary, (fils) => {
        expect(calculateTotal(formatFils(fils))).toBe(formatFils(fils + (2n * fils + 50n) / 100n));
      }),
    );
  });
});

test.each([
  ['addMoney', addMoney, (first, second) => first + second],
  ['subtractMoney', subtractMoney, (first, second) => first - second],
  ['getSmallerAmount', getSmallerAmount, (first, second) => (first < second ? first : second)],
  ['getLargerAmount', getLargerAmount, (first, second) => (first > second ? first : second)],
])('%s agrees with integer arithmetic', async (_name, calculateAmount, calculateFils) => {
  await fc.assert(
    fc.property(filsArbitrary, filsArbitrary, (first, second) => {
      const expected = formatFils(calculateFils(first, second));
      expect(calculateAmount(formatFils(first), formatFils(second))).toBe(expected);
    }),
    { examples: [[10n, 10n]] },
  );
});

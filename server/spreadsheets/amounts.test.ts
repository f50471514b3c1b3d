import { expect, test } from 'vitest';
import { createAmountParser } from './amounts.ts';

test.each([
  ['215,000AED', '215000.00'],
  ['Dhs. 215,000/-', '215000.00'],
  ['215 000 dirhams', '215000.00'],
  ['9000,5', '9000.50'],
  ['9 000,50 د.إ', '9000.50'],
  ['1.250.000', '1250000.00'],
  ['1.250,75', '1250.75'],
])('%s is %s', (text, expected) => {
  expect(createAmountParser([text])(text)).toBe(expected);
});

test.each([
  '215.000',
  '215,00',
  '2.15E+05',
  '1234.567',
  '$500',
  '500 USD',
  '(500)',
  '-500',
  '1.5M',
])('%s alone is refused', (text) => {
  expect(createAmountParser([text])(text)).toEqual({ code: 'unreadable_amount', text });
});

test('215.000 is read as thousands if another amount has a decimal comma', () => {
  expect(createAmountParser(['215.000', '9000,5'])('215.000')).toBe('215000.00');
});

test('a decimal comma is refused if another amount has a thousands comma', () => {
  const parseAmount = createAmountParser(['215,000', '2150,00']);

  expect(parseAmount('2150,00')).toMatchObject({ code: 'unreadable_amount' });
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseIban } from './iban.ts';

/** Check digits as ISO 13616 defines them. `101400` is `AE00` with its letters as numbers. */
const ibanArbitrary = fc.stringMatching(/^\d{19}$/).map((accountNumber) => {
  const checkDigits = 98n - (BigInt(`${accountNumber}101400`) % 97n);
  return `AE${String(checkDigits).padStart(2, '0')}${accountNumber}`;
});

test.each([
  'AE07 0331 2345 6789 0123 456',
  'ae07-0331-2345-6789-0123-456',
  '\u2066AE٠٧٠٣٣١٢٣٤٥٦٧٨٩٠١٢٣٤٥٦\u2069',
])('normalizes %j', (text) => {
  expect(parseIban(text)).toBe('AE070331234567890123456');
});

test.each(['', '0331234567890123456', 'AE07033123456789012345'])('refuses %j', (text) => {
  expect(parseIban(text)).toEqual({ code: 'invalid_iban' });
});

test('accepts every UAE IBAN with correct check digits', async () => {
  await fc.assert(
    fc.property(ibanArbitrary, (iban) => {
      expect(parseIban(iban)).toBe(iban);
    }),
  );
});

test('refuses every IBAN with one wrong digit', async () => {
  const indexArbitrary = fc.integer({ min: 2, max: 22 });
  const offsetArbitrary = fc.integer({ min: 1, max: 9 });
  await fc.assert(
    fc.property(ibanArbitrary, indexArbitrary, offsetArbitrary, (iban, index, offset) => {
      const wrongDigit = (Number(iban[index]) + offset) % 10;
      const text = `${iban.slice(0, index)}${wrongDigit}${iban.slice(index + 1)}`;
      expect(parseIban(text)).toEqual({ code: 'invalid_iban' });
    }),
  );
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { compactTypedText, countCharacters, normalizeTypedText } from './typed-text.ts';

const DIGIT_SCRIPTS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];
const SPACES = [' ', '\t', '\n', '\u00a0', '\u202f'];
const INVISIBLE_MARKS = ['\u00ad', '\u061c', '\u200e', '\u200f', '\u202b', '\u2060', '\u2069'];

const typedDigit = fc.record({
  digit: fc.integer({ min: 0, max: 9 }),
  script: fc.constantFrom(...DIGIT_SCRIPTS),
  separator: fc.constantFrom('', ...SPACES, ...INVISIBLE_MARKS),
});

test('digits in any script, with any spaces and marks, compact to ASCII digits', async () => {
  await fc.assert(
    fc.property(fc.array(typedDigit), (typedDigits) => {
      const text = typedDigits.map(({ digit, script, separator }) => script[digit] + separator);

      expect(compactTypedText(text.join(''))).toBe(typedDigits.map(({ digit }) => digit).join(''));
    }),
  );
});

test('normalization is idempotent', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...SPACES, ...INVISIBLE_MARKS, '٣', '٫', '٬'),
  );
  await fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const normalized = normalizeTypedText(text);

      expect(normalizeTypedText(normalized)).toBe(normalized);
    }),
  );
});

test.each([
  ['١٠٬١٠٠٫٥٠', '10,100.50'],
  ['٧؟٧؟', '7?7?'],
  ['  دبي \u200f  A\u00a0۷۷ ', 'دبي A 77'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeTypedText(text)).toBe(expected);
});

test('an astral character counts as one character', () => {
  expect(countCharacters('a🚗ب')).toBe(3);
});

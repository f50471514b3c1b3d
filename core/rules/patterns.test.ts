import { expect, test } from 'vitest';
import { detectPatterns, findPatternDigitIndexes, PATTERNS } from './patterns.ts';

const createPlate = (value, plateCode = 'A') => ({
  type: 'plate',
  value,
  plateCode,
  region: 'dubai',
});
const createPhone = (value) => ({ type: 'mobile', value, plateCode: null, region: null });

test.each([
  ['7', ['short', 'repeating']],
  ['77', ['short', 'repeating']],
  ['12', ['short']],
  ['7777', ['palindrome', 'repeating', 'same_ends']],
  ['1212', ['alternating', 'sequential', 'two_digits']],
  ['12345', ['straight', 'sequential']],
  ['987', ['straight', 'sequential']],
  ['12321', ['sequential', 'palindrome', 'same_ends']],
  ['17772', ['repeating']],
  ['25000', ['round', 'repeating']],
  ['350', ['round']],
  ['3388', ['two_digits', 'pairs']],
  ['1975', ['year']],
  ['19750', []],
  ['48264', ['same_ends']],
  ['8901', []],
  ['48263', []],
])('plate %s has the patterns %j', (value, expected) => {
  expect(detectPatterns(createPlate(value))).toEqual(expected);
});

test('a plate whose number contains its code has code_match', () => {
  expect(detectPatterns(createPlate('85036', '50'))).toEqual(['code_match']);
  expect(detectPatterns(createPlate('85306', '50'))).toEqual([]);
});

test.each([
  ['0501234567', ['straight', 'sequential']],
  ['042345678', ['straight', 'sequential']],
  ['0551479741', ['palindrome', 'same_ends']],
  ['0501771050', ['palindrome']],
  ['0555138264', ['repeating']],
  ['0503841975', ['year']],
  ['0503846192', []],
])('UAE phone number %s has the patterns %j', (value, expected) => {
  expect(detectPatterns(createPhone(value))).toEqual(expected);
});

test('a foreign phone number gets no pattern from its last seven digits', () => {
  expect(detectPatterns(createPhone('447911234567'))).toEqual([]);
});

test('PATTERNS runs from rarest to most common among the plates 1 to 99999', () => {
  const counts = Object.fromEntries(PATTERNS.map((pattern) => [pattern, 0]));
  for (let value = 1; value <= 99_999; value++) {
    for (const pattern of detectPatterns(createPlate(String(value), '1'))) counts[pattern]++;
  }

  expect(PATTERNS.toSorted((first, second) => counts[first] - counts[second])).toEqual(PATTERNS);
  expect(counts[PATTERNS[0]]).toBeGreaterThan(0);
});

test.each([
  ['0501234567', [3, 4, 5, 6, 7, 8, 9]],
  ['0523777146', [4, 5, 6]],
  ['0503841975', [6, 7, 8, 9]],
  ['0503846192', []],
])('the rarest pattern of %s covers the indexes %j', (value, expected) => {
  expect([...findPatternDigitIndexes(createPhone(value))]).toEqual(expected);
});

import { expect, test } from 'vitest';
import { parsePhonePrefix } from './search.ts';

test.each([
  ['050', '050'],
  ['50', '050'],
  ['٠٥٠', '050'],
  ['4', '04'],
  [' 04 ', '04'],
])('the prefix %j is %s', (text, expected) => {
  expect(parsePhonePrefix(text)).toBe(expected);
});

test.each(['', '0', '00', '0501', '5%'])('the prefix %j is refused', (text) => {
  expect(parsePhonePrefix(text)).toEqual({ code: 'invalid_prefix' });
});

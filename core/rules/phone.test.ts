import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumberValue } from './numbers.ts';
import { formatPhone, parseAccountPhone, toAccountPhone, toE164 } from './phone.ts';

const uaeMobile = fc.stringMatching(/^05[024568]\d{7}$/);
const diallingPrefix = fc.constantFrom('', '0', '971', '+971', '00971', '+971 (0)');

test('every spelling of a UAE mobile parses to its national form', async () => {
  const separator = fc.constantFrom('', ' ', '-', '\u2013', '\u2212');
  await fc.assert(
    fc.property(uaeMobile, diallingPrefix, separator, (phone, prefix, groupSeparator) => {
      const groups = [phone.slice(1, 3), phone.slice(3, 6), phone.slice(6)];

      expect(parseAccountPhone(prefix + groups.join(groupSeparator))).toBe(phone);
    }),
  );
});

test('a listed phone number maps to the account phone that was typed the same way', async () => {
  const typedPhone = fc.oneof(
    fc.tuple(diallingPrefix, uaeMobile).map(([prefix, phone]) => prefix + phone.slice(1)),
    fc.stringMatching(/^(\+|00)96650\d{7}$/),
  );
  await fc.assert(
    fc.property(typedPhone, (text) => {
      expect(toAccountPhone(parseNumberValue('mobile', text))).toBe(parseAccountPhone(text));
    }),
  );
});

test.each([
  ['04 123 4567', 'phone_not_mobile'],
  ['600522222', 'phone_not_mobile'],
  ['0777777777', 'phone_not_mobile'],
  ['050123', 'invalid_phone'],
  ['050 123 456x', 'invalid_phone'],
  ['', 'invalid_phone'],
])('refuses the account phone %j with %s', (text, code) => {
  expect(parseAccountPhone(text)).toEqual({ code });
});

test.each([
  ['0501234567', '+971501234567'],
  ['+966501234567', '+966501234567'],
])('converts %s to the E.164 form %s', (phone, expected) => {
  expect(toE164(phone)).toBe(expected);
});

test.each([
  ['0501234567', '050 123 4567'],
  ['042345678', '04 234 5678'],
  ['966501234567', '966501234567'],
])('formats %s as %s', (digits, expected) => {
  expect(formatPhone(digits)).toBe(expected);
});

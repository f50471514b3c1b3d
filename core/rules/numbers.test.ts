import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNumberKey, parseNumber, parseNumberValue, parsePlateCode } from './numbers.ts';
import { isRefusal } from './refusal.ts';

test.each([
  ['mobile', '050 123 4567', '0501234567'],
  ['mobile', '501234567', '0501234567'],
  ['mobile', '+971501234567', '0501234567'],
  ['mobile', '00971501234567', '0501234567'],
  ['mobile', '+501234567', '0501234567'],
  ['mobile', '٠٥٠ ١٢٣ ٤٥٦٧', '0501234567'],
  ['mobile', '+966 50 123 4567', '966501234567'],
  ['mobile', '0777777777', '0777777777'],
  ['mobile', '1234567', '1234567'],
  ['landline', '+971 4 234 5678', '042345678'],
  ['landline', '+971 600 522222', '600522222'],
  ['landline', '+971 800 1234', '8001234'],
  ['landline', '123456', '123456'],
  ['plate', ' ۷۷ ۷۷ ', '7777'],
])('parses the %s %j as %s', (type, text, expected) => {
  expect(parseNumberValue(type, text)).toBe(expected);
});

test.each([
  ['plate', '', 'required'],
  ['plate', '123456', 'invalid_digit_count'],
  ['plate', '007', 'plate_leading_zero'],
  ['plate', '12A', 'digits_only'],
  ['mobile', '123456', 'invalid_digit_count'],
  ['mobile', '1234567890123456', 'invalid_digit_count'],
  ['mobile', '9.71501E+11', 'digits_only'],
  ['landline', '12345', 'invalid_digit_count'],
])('refuses the %s %j with %s', (type, text, code) => {
  expect(parseNumberValue(type, text)).toMatchObject({ code });
});

test('a stored phone value parses to itself', async () => {
  const typedPhone = fc.stringMatching(/^\+?(|0|00|971|00971|9710)(|5|800|600)\d{4,10}$/);
  await fc.assert(
    fc.property(fc.constantFrom('mobile', 'landline'), typedPhone, (type, text) => {
      const value = parseNumberValue(type, text);
      fc.pre(!isRefusal(value));

      expect(parseNumberValue(type, value)).toBe(value);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['aa', 'AA'],
  ['٥٠', '50'],
  [' ', null],
  ['ABC', { code: 'invalid_plate_code' }],
  ['ب', { code: 'invalid_plate_code' }],
])('parses the plate code %j as %j', (text, expected) => {
  expect(parsePlateCode(text)).toEqual(expected);
});

test('a plate without a region is a Dubai plate', () => {
  expect(parseNumber({ type: 'plate', value: '7' })).toMatchObject({ region: 'dubai' });
});

test('a phone number drops the plate code and region', () => {
  const typed = { type: 'mobile', value: '0501234567', plateCode: 'A', region: 'ajman' };

  expect(parseNumber(typed)).toMatchObject({ plateCode: null, region: null });
});

test('two plates share a key only if their region, code and value are equal', async () => {
  const plate = fc.record({
    type: fc.constant('plate'),
    region: fc.constantFrom('dubai', 'abu_dhabi'),
    plateCode: fc.constantFrom(null, '1', '11'),
    value: fc.constantFrom('1', '11', '111'),
  });
  await fc.assert(
    fc.property(plate, plate, (first, second) => {
      const areEqual = JSON.stringify(first) === JSON.stringify(second);

      expect(getNumberKey(first) === getNumberKey(second)).toBe(areEqual);
    }),
    { numRuns: 1000 },
  );
});

test('a UAE line has one key as a mobile and as a landline', () => {
  const mobile = parseNumber({ type: 'mobile', value: '0501234567' });

  expect(getNumberKey({ ...mobile, type: 'landline' })).toBe(getNumberKey(mobile));
});

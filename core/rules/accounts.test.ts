import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkCanPurchase,
  parseDisplayName,
  parseEmail,
  parseNewPassword,
  parseOneTimeCode,
} from './accounts.ts';
import { isRefusal } from './refusal.ts';

test.each([' Name+tag@Example.COM ', '\u200fname+tag@example.com\u200e'])(
  'normalizes the e-mail address %j',
  (text) => {
    expect(parseEmail(text)).toBe('name+tag@example.com');
  },
);

test.each([
  'name',
  'name@example',
  'first last@example.com',
  'first@example.com,second@example.com',
  'name@example.com\r\nBcc: other@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the e-mail address %j', (text) => {
  expect(parseEmail(text)).toEqual({ code: 'invalid_email' });
});

test('a password of valid length is returned unchanged', async () => {
  const unit = fc.constantFrom('a', 'Z', ' ', '١', '۲', '\u200f', '٫');
  await fc.assert(
    fc.property(fc.string({ unit, minLength: 8, maxLength: 200 }), (password) => {
      expect(parseNewPassword(password)).toBe(password);
    }),
  );
});

test.each([
  [7, 'password_too_short'],
  [201, 'text_too_long'],
])('refuses a password of %i characters with %s', (length, code) => {
  expect(parseNewPassword('a'.repeat(length))).toMatchObject({ code });
});

test('an accepted display name has 2 to 40 code points', async () => {
  const unit = fc.constantFrom('a', 'ب', '🚗', ' ', '\n', '\u200b', '\u202e');
  await fc.assert(
    fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), (text) => {
      const name = parseDisplayName(text);
      fc.pre(!isRefusal(name));

      expect(name).toMatch(/^.{2,40}$/u);
    }),
  );
});

test('a display name loses its direction overrides and repeated spaces', () => {
  expect(parseDisplayName(' \u202eTest \n seller ')).toBe('Test seller');
});

test.each(['a', '🚗', '\u200b\u200b\u200b', 'a'.repeat(41)])(
  'refuses the display name %j',
  (text) => {
    expect(parseDisplayName(text)).toMatchObject({ code: 'invalid_display_name' });
  },
);

test.each(['123456', '123 456', '١٢٣٤٥٦', '۱۲۳۴۵۶'])('parses the code %s', (text) => {
  expect(parseOneTimeCode(text)).toBe('123456');
});

test.each(['12345', '1234567', '12345a'])('refuses the code %s', (text) => {
  expect(parseOneTimeCode(text)).toMatchObject({ code: 'invalid_code_format' });
});

test.each([
  [{}, null],
  [{ id: 'seller' }, { code: 'own_listing' }],
  [{ status: 'suspended' }, { code: 'account_suspended' }],
  [{ isBuyingRestricted: true }, { code: 'buying_restricted' }],
])('a purchase by a buyer with %j gives %j', (overrides, expected) => {
  const buyer = { id: 'buyer', status: 'active', isBuyingRestricted: false, ...overrides };

  expect(checkCanPurchase(buyer, 'seller')).toEqual(expected);
});

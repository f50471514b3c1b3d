import { expect, test } from 'vitest';
import { applyPercent, parsePercent } from './bulk-actions.ts';

test.each([
  ['10', '10'],
  ['+7.50 %', '7.5'],
  ['\u2212٥٪', '-5'],
  ['-99', '-99'],
])('the percentage %s is read as %s', (text, expected) => {
  expect(parsePercent(text)).toBe(expected);
});

test.each(['', '0', '-100', '1001', '1e2', '1,5', '+-5'])(
  'the percentage %j is refused',
  (text) => {
    expect(parsePercent(text)).toMatchObject({ code: 'invalid_percent' });
  },
);

test('a changed price is rounded half up to the fils', () => {
  expect(applyPercent('100.10', '5')).toBe('105.11');
});

import { expect, test } from 'vitest';
import { isInPriceRange, matchesSearch } from './search-match.ts';
import { parseSearchText } from './search-text.ts';

/** `label` is a phone number, or a Dubai plate's code and value. */
function matchesText(label, q) {
  const [value, plateCode = null] = label.split(' ').reverse();
  const number = plateCode
    ? { type: 'plate', value, plateCode, region: 'dubai' }
    : { type: 'mobile', value, plateCode, region: null };
  return matchesSearch(number, {}, parseSearchText(q));
}

test.each([
  ['777', ['A 777', 'B 17772', '0507771234'], ['A 7707']],
  ['+971 50 123 4567', ['0501234567'], ['0521234567']],
  ['7?7?', ['A 7172', 'A 7777', '0501237172'], ['A 17172', 'A 717', '0507172123']],
  ['XYYX', ['A 1221', '0501239009'], ['A 1111', 'A 1212', 'A 31221']],
  ['X00X', ['A 5005', '0501230000'], ['A 5006']],
  ['77XX', ['A 7711', 'A 7777'], ['A 7712']],
  ['XYZ', ['A 123'], ['A 121', 'A 122']],
  ['050*777', ['0501234777', '050777'], ['0521234777', '0507771234']],
  ['12*', ['A 12', 'A 12345'], ['A 312', '0501234567']],
  ['*786', ['A 786', '0501234786'], ['A 7861']],
  ['X*X', ['A 11', 'A 12341'], ['A 1', 'A 12']],
  ['*XYXY*', ['A 12129', '0591212345'], ['A 11119']],
  ['*7*7?*7', ['A 77177', '0507172347'], ['A 777', 'A 71177']],
  ['*X*1*X*', ['A 32142', '0591239456'], ['A 22134']],
  ['X 777', ['X 777', 'X 7771'], ['A 777', 'A 1777']],
  ['50 116', ['50 116', 'A 50116'], ['5 116', '50 1160']],
  ['الشارقة 777', [], ['A 777']],
])('%j matches %j but not %j', (q, matchingLabels, otherLabels) => {
  const labels = [...matchingLabels, ...otherLabels];

  expect(labels.filter((label) => matchesText(label, q))).toEqual(matchingLabels);
});

test('a price range includes both of its bounds', () => {
  const prices = ['99.99', '100.00', '900.00', '900.01', '1000.00'];
  const range = { minPrice: '100.00', maxPrice: '900.00' };

  expect(prices.filter((price) => isInPriceRange(price, range))).toEqual(['100.00', '900.00']);
});

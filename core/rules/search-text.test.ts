import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatSearchTerm, parseSearchText } from './search-text.ts';

test.each(['7777', '٧٧٧٧', '۷۷۷۷', ' \u200f7777 ', '7 7 7 7', '#7777'])(
  '%j is the digits 7777',
  (text) => {
    expect(parseSearchText(text)).toEqual({
      term: { kind: 'digits', digits: '7777', exactValue: '7777', numericCodePlate: null },
      plateCode: null,
      region: null,
    });
  },
);

test.each([
  '050 123 4567',
  '501234567',
  '+971501234567',
  '00971501234567',
  '971501234567',
  '+971 (0) 50 123 4567',
  '(050) 123-4567',
  '050.123.4567',
  '050\u2014123\u22124567',
  '٠٥٠١٢٣٤٥٦٧',
])('%j is the phone number 0501234567', (text) => {
  const { term } = parseSearchText(text);

  expect(term.exactValue).toBe('0501234567');
  expect(term.digits).toMatch(/^0?501234567$/);
});

test.each([
  ['7?7?', '7?7?'],
  ['٧؟٧؟', '7?7?'],
  ['XYYX', 'XYYX'],
  ['xyyx', 'XYYX'],
  ['X00X', 'X00X'],
  ['77XX', '77XX'],
  ['X777', 'X777'],
  ['XX', 'XX'],
  ['050*777', '050*777'],
  ['+971 50*777', '050*777'],
  ['12*', '12*'],
  ['**786', '*786'],
  ['050 XXX XXXX', '050XXXXXXX'],
  ['050 123 45 XX', '05012345XX'],
])('%j is the mask %s', (text, mask) => {
  expect(parseSearchText(text)).toEqual({
    term: { kind: 'mask', mask },
    plateCode: null,
    region: null,
  });
});

test.each([
  ['A7777', 'A', '7777'],
  ['a-7777', 'A', '7777'],
  ['7777 AA', 'AA', '7777'],
  ['X 777', 'X', '777'],
  ['77 XX', 'XX', '77'],
  ['AD 1', 'AD', '1'],
  ['A XYYX', 'A', 'XYYX'],
  ['X 12*', 'X', '12*'],
])('%j is plate code %s with the term %s', (text, plateCode, termText) => {
  const parsed = parseSearchText(text);

  expect([parsed.plateCode, formatSearchTerm(parsed.term)]).toEqual([plateCode, termText]);
});

test('50 116 is both the digits 50116 and the plate with code 50 and number 116', () => {
  expect(parseSearchText('50 116').term).toMatchObject({
    digits: '50116',
    numericCodePlate: { plateCode: '50', value: '116' },
  });
});

test.each([
  ['دبي ٧٧٧٧', 'dubai'],
  ['دبي٧٧٧٧', 'dubai'],
  ['Dubai, 7777', 'dubai'],
  ['7777 abu dhabi', 'abu_dhabi'],
  ['أبو ظبي 7777', 'abu_dhabi'],
  ['راس الخيمه 7777', 'ras_al_khaimah'],
  ['R.A.K. 7777', 'ras_al_khaimah'],
  ['Umm Al Quwain 7777', 'umm_al_quwain'],
])('%j filters by the region %s', (text, region) => {
  expect(parseSearchText(text)).toMatchObject({
    region,
    plateCode: null,
    term: { digits: '7777' },
  });
});

test('blank text has no term and no filter', () => {
  expect(parseSearchText(' ')).toEqual({ term: null, plateCode: null, region: null });
});

test.each(['hello', 'مرحبا', '*', '%', '_', '-', '.', 'ABC 123', 'A 7777 B', '?'.repeat(16)])(
  '%j is unreadable',
  (text) => {
    expect(parseSearchText(text)).toEqual({ code: 'unreadable_search' });
  },
);

const typedText = fc.string({
  unit: fc.constantFrom(...'0015779XYZxA?*+ -%.,٧؟'.split(''), 'دبي', '+971', '00971'),
  minLength: 1,
  maxLength: 12,
});

test('text that is not blank is unreadable or narrows the search', async () => {
  await fc.assert(
    fc.property(typedText, (text) => {
      fc.pre(text.trim() !== '');
      expect(parseSearchText(text)).not.toEqual({ term: null, plateCode: null, region: null });
    }),
    { numRuns: 2000 },
  );
});

test('a formatted term is read back as the same term', async () => {
  await fc.assert(
    fc.property(typedText, (text) => {
      const { term } = parseSearchText(text);
      fc.pre(Boolean(term));
      expect(parseSearchText(formatSearchTerm(term)).term).toEqual(term);
    }),
    { numRuns: 2000 },
  );
});

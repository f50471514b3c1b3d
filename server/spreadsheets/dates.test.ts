import { expect, test } from 'vitest';
import { createDateParser } from './dates.ts';

test.each([
  '2026-03-25',
  '2026/3/25',
  '25/03/2026',
  '3/25/26',
  '25.03.2026',
  '25-Mar-26',
  'March 25, 2026',
  '٢٥/٣/٢٠٢٦',
])('%s is midnight of 25 March in the UAE', (text) => {
  expect(createDateParser([text])(text)).toBe('2026-03-24T20:00:00.000Z');
});

test.each(['2026-03-25 20:30', '2026-03-25T16:30:00Z', '3/25/2026 8:30 PM'])(
  '%s is 20:30 in the UAE',
  (text) => {
    expect(createDateParser([text])(text)).toBe('2026-03-25T16:30:00.000Z');
  },
);

test.each([
  [['25/03/2026'], '2026-01-31T20:00:00.000Z'],
  [['03/25/2026'], '2026-01-01T20:00:00.000Z'],
  [[], { code: 'ambiguous_date', text: '01/02/2026' }],
  [['25/03/2026', '03/25/2026'], { code: 'ambiguous_date', text: '01/02/2026' }],
])('01/02/2026 in a column with %j gives %j', (columnTexts, expected) => {
  expect(createDateParser(columnTexts)('01/02/2026')).toEqual(expected);
});

test.each(['2026-02-30', '46106', '2026', '25/03/202', '0000-01-01', 'soon'])(
  '%s is not a date',
  (text) => {
    expect(createDateParser([text])(text)).toEqual({ code: 'invalid_date', text });
  },
);

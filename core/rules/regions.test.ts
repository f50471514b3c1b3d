import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePlateCode } from './numbers.ts';
import { findRegionByName, REGIONS, USUAL_PLATE_CODES } from './regions.ts';

test('a region is found whatever its case, separators and direction marks', async () => {
  const separator = fc.constantFrom('', ' ', '  ', '-', '_', '\u00a0');
  const padding = fc.constantFrom('', ' ', '\u200f', '\u202b', '\ufeff');
  await fc.assert(
    fc.property(
      fc.record({
        region: fc.constantFrom(...REGIONS),
        separator,
        padding,
        isUpperCase: fc.boolean(),
      }),
      (spelling) => {
        const words = spelling.region.replaceAll('_', spelling.separator);
        const name = spelling.padding + (spelling.isUpperCase ? words.toUpperCase() : words);

        expect(findRegionByName(name)).toBe(spelling.region);
      },
    ),
  );
});

test.each([
  ['ابو ظبي', 'abu_dhabi'],
  ['دبى', 'dubai'],
  ['دُبـــي', 'dubai'],
  ['الشارقه', 'sharjah'],
  ['راس الخيمه', 'ras_al_khaimah'],
  ['U.A.Q.', 'umm_al_quwain'],
  ['Doha', null],
  ['', null],
])('resolves %j to %s', (name, expected) => {
  expect(findRegionByName(name)).toBe(expected);
});

test.each(REGIONS)('the suggested codes of %s are valid plate codes', (region) => {
  expect(USUAL_PLATE_CODES[region].map(parsePlateCode)).toEqual(USUAL_PLATE_CODES[region]);
});

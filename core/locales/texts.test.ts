import { describe, expect, test } from 'vitest';
import { LOCALES } from './catalog.ts';
import { TEXT_CATALOGS } from './texts.ts';
import { createTranslator } from './translator.ts';

const texts = Object.entries(TEXT_CATALOGS).flatMap(([area, catalog]) =>
  Object.entries(catalog).map(([name, text]) => ({ key: `${area}.${name}`, ...text })),
);

const findKeys = (isFaulty) => texts.filter(isFaulty).map(({ key }) => key);
const listForms = (text = '') => (typeof text === 'string' ? [text] : Object.values(text));
const listPlaceholders = (text) =>
  [
    ...new Set(
      listForms(text)
        .join()
        .match(/{{.+?}}/g),
    ),
  ].toSorted();

describe.each(LOCALES)('%s', (locale) => {
  test('every text exists', () => {
    expect(findKeys((text) => listForms(text[locale]).includes(''))).toEqual([]);
  });

  test("every text with a count has all of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const hasCount = (text) => typeof text !== 'string' || text.includes('{{count');
    const lacksForm = (text) => pluralCategories.some((category) => !text[category]);

    expect(findKeys((text) => hasCount(text.en) && lacksForm(text[locale]))).toEqual([]);
  });
});

test('no Arabic text is left in English', () => {
  const isEnglish = (form) =>
    /[a-z]/i.test(form.replace(/{{.+?}}/g, '')) && !/\p{Script=Arabic}/u.test(form);

  expect(findKeys(({ ar }) => listForms(ar).some(isEnglish))).toEqual([]);
});

test('both languages use the same placeholders', () => {
  expect(
    findKeys(({ ar, en }) => listPlaceholders(ar).join() !== listPlaceholders(en).join()),
  ).toEqual([]);
});

test.each([
  [0, 'لا مزايدات'],
  [1, 'مزايدة واحدة'],
  [2, 'مزايدتان'],
  [3, '٣ مزايدات'],
  [11, '١١ مزايدة'],
  [100, '١٠٠ مزايدة'],
])('Arabic counts %i bids as %s', (count, expectedText) => {
  expect(createTranslator('ar').translate('auction.bidCount', { count })).toBe(expectedText);
});

export const LOCALES = ['ar', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

interface PluralText {
  en: Record<'one' | 'other', string>;
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
}

/**
 * One area's texts in both languages. Placeholders use i18next syntax with the formats that
 * `translator.ts` registers. A plural text selects its form by the `count` parameter.
 */
export type TextCatalog = Record<string, Record<Locale, string> | PluralText>;

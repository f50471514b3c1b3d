export const LOCALES = ['ar', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** Each language is named in itself, whatever the app's language. */
export const LANGUAGE_NAMES: Record<Locale, string> = { ar: 'العربية', en: 'English' };

interface PluralText {
  en: Record<'one' | 'other', string>;
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
}

/**
 * One area's texts in both languages. Placeholders use i18next syntax with the formats that
 * `translator.ts` registers. A plural text selects its form by the `count` parameter.
 */
export type TextCatalog = Record<string, Record<Locale, string> | PluralText>;

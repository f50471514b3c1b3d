import { createInstance } from 'i18next';
import type { VanityNumber } from '../rules/numbers.ts';
import { formatPhone } from '../rules/phone.ts';
import type { Refusal } from '../rules/refusal.ts';
import type { Locale, TextCatalog } from './catalog.ts';
import { createFormatters, isolateLeftToRight } from './format.ts';
import { TEXT_CATALOGS, type TextKey } from './texts.ts';

function buildResources(locale: Locale): Record<string, string> {
  const resources: Record<string, string> = {};
  for (const [area, catalog] of Object.entries<TextCatalog>(TEXT_CATALOGS)) {
    for (const [name, { [locale]: text }] of Object.entries(catalog)) {
      if (typeof text === 'string') resources[`${area}.${name}`] = text;
      else
        for (const [form, formText] of Object.entries(text))
          resources[`${area}.${name}#${form}`] = formText;
    }
  }
  return resources;
}

export function createTranslator(locale: Locale, timeZone?: string) {
  const formatters = createFormatters(locale, timeZone);
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    resources: { [locale]: { translation: buildResources(locale) } },
    initAsync: false,
    keySeparator: false,
    pluralSeparator: '#',
    // Texts are rendered as plain text. Code that writes HTML escapes them itself.
    interpolation: { escapeValue: false },
  });
  const placeholderFormats = {
    money: formatters.formatMoney,
    integer: formatters.formatInteger,
    year: formatters.formatYear,
    date: formatters.formatDate,
    time: formatters.formatTime,
    timestamp: formatters.formatDateTime,
    ltr: isolateLeftToRight,
  };
  for (const [name, format] of Object.entries(placeholderFormats))
    i18n.services.formatter?.add(name, format);

  /** Passes `parameters` as `replace`, so that none of them is read as an i18next option. */
  const translate = (key: TextKey, parameters: Record<string, unknown> = {}): string => {
    const { count } = parameters;
    return i18n.t(key, {
      replace: parameters,
      count: typeof count === 'number' ? count : undefined,
    });
  };

  return {
    ...formatters,
    locale,
    isRightToLeft: locale === 'ar',
    translate,
    describeRefusal: (refusal: Refusal) => translate(`refusal.${refusal.code}`, refusal),
    describeNumber: ({ value, plateCode, region }: VanityNumber) =>
      region === null
        ? isolateLeftToRight(formatPhone(value))
        : `${translate(`number.${region}`)} ${isolateLeftToRight(plateCode ? `${plateCode} ${value}` : value)}`,
  };
}

export type Translator = ReturnType<typeof createTranslator>;

import type { Money } from '../rules/money.ts';
import type { Timestamp } from '../rules/time.ts';
import type { Locale } from './catalog.ts';

/** The numbering system and calendar are pinned because their defaults differ between devices. */
const INTL_LOCALES: Record<Locale, string> = {
  ar: 'ar-AE-u-ca-gregory-nu-arab',
  en: 'en-AE-u-ca-gregory-nu-latn',
};

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Keeps `text` in left-to-right order inside a right-to-left sentence. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Isolates the spaced phone numbers and coded plates in user-written text. */
export function isolateNumbersInText(text: string): string {
  return text.replace(/(\b[A-Z]{1,2} |\+)?[\d\u0660-\u0669]+([ -][\d\u0660-\u0669]+)*/g, (match) =>
    /[ +-]/.test(match) ? isolateLeftToRight(match) : match,
  );
}

export function formatIban(iban: string): string {
  return isolateLeftToRight(iban.replace(/(.{4})(?=.)/g, '$1 '));
}

/** Returns Western digits in groups of three, without a zero fraction: `128,500` or `20.01`. */
export function groupDigits(amount: string): string {
  return amount.replace(/\.00$/, '').replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

/** `timeZone` defaults to the device's own. */
export function createFormatters(locale: Locale, timeZone?: string) {
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(INTL_LOCALES[locale], { timeZone, ...options });
    return (time: Timestamp) => format.format(new Date(time));
  }

  const localizeDigits = (text: string) =>
    locale === 'en'
      ? text
      : text
          .replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)))
          .replace(/,/g, '٬')
          .replace(/\./g, '٫');

  const formatAmount = (amount: Money) => localizeDigits(groupDigits(amount));

  return {
    localizeDigits,
    formatAmount,
    formatInteger: (value: number) => formatAmount(String(value)),
    formatMoney: (amount: Money) =>
      locale === 'en' ? `AED\u00a0${formatAmount(amount)}` : `${formatAmount(amount)}\u00a0د.إ`,
    formatYear: createDateFormatter({ year: 'numeric' }),
    formatDate: createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** Formats a YYYY-MM-DD date, which has no time zone. */
    formatDay: createDateFormatter({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    }),
    formatTime: createDateFormatter({ hour: 'numeric', minute: '2-digit' }),
    formatDateTime: createDateFormatter({
      day: 'numeric',
      month: 'short',
      hour: 'numeric',
      minute: '2-digit',
    }),
  };
}

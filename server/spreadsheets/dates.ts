import type { Refusal } from '@vanity/core/rules/refusal';
import { toTimestamp, type Timestamp } from '@vanity/core/rules/time';
import { normalizeTypedText } from '@vanity/core/rules/typed-text';
import { DateTime } from 'luxon';

const UAE_ZONE = 'UTC+4';
const PARSE_OPTIONS = { zone: UAE_ZONE, locale: 'en-US' };

const DAY_FIRST_FORMAT = 'd M yy';
const MONTH_FIRST_FORMAT = 'M d yy';
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'];
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mm a', 'h:mm:ss a'];
const MONTH_COUNT = 12;
const MIN_YEAR = 1971;

export type DateParser = (text: string) => Timestamp | Refusal;

/** Returns a date whose UTC fields show the UAE's time, since a date cell has no time zone. */
export function toUaeDateCell(time: Timestamp): Date {
  return DateTime.fromISO(time, PARSE_OPTIONS)
    .startOf('second')
    .setZone('UTC', { keepLocalTime: true })
    .toJSDate();
}

const formatParsers = new Map<string, ReturnType<typeof DateTime.buildFormatParser>>();

function getFormatParser(format: string) {
  const parser = formatParsers.get(format) ?? DateTime.buildFormatParser(format, PARSE_OPTIONS);
  formatParsers.set(format, parser);
  return parser;
}

function isPlausibleDate(date: DateTime): boolean {
  return date.isValid && date.year >= MIN_YEAR;
}

/** Returns each distinct instant that `text` can mean, in epoch milliseconds. */
function findInstants(text: string, dateFormats: string[]): number[] {
  if (/^\d{4}-\d\d-\d\d/.test(text)) {
    const isoDate = DateTime.fromISO(text.replace(' ', 'T'), PARSE_OPTIONS);
    if (isPlausibleDate(isoDate)) return [isoDate.toMillis()];
  }
  const spacedText = text.replace(/[ ,./-]+/g, ' ');
  const formats = text.includes(':')
    ? dateFormats.flatMap((date) => TIME_FORMATS.map((time) => `${date} ${time}`))
    : dateFormats;
  const dates = formats.map((format) =>
    DateTime.fromFormatParser(spacedText, getFormatParser(format), PARSE_OPTIONS),
  );
  return [...new Set(dates.filter(isPlausibleDate).map((date) => date.toMillis()))];
}

/** A date such as 26/12/2025 shows the order of day and month for its whole column. */
function selectNumericFormats(columnTexts: string[]): string[] {
  const provenFormats = new Set<string>();
  for (const text of columnTexts) {
    const [, first, second] = /^(\d\d?)[./-](\d\d?)[./-]/.exec(normalizeTypedText(text)) ?? [];
    if (Number(first) > MONTH_COUNT) provenFormats.add(DAY_FIRST_FORMAT);
    if (Number(second) > MONTH_COUNT) provenFormats.add(MONTH_FIRST_FORMAT);
  }
  return provenFormats.size > 0 ? [...provenFormats] : [DAY_FIRST_FORMAT, MONTH_FIRST_FORMAT];
}

/** Creates the parser for one column's dates. A time without an offset is UAE time. */
export function createDateParser(columnTexts: string[]): DateParser {
  const formats = [...UNAMBIGUOUS_FORMATS, ...selectNumericFormats(columnTexts)];
  return (text) => {
    const [instant, ...otherInstants] = findInstants(normalizeTypedText(text), formats);
    if (instant === undefined) return { code: 'invalid_date', text };
    return otherInstants.length > 0 ? { code: 'ambiguous_date', text } : toTimestamp(instant);
  };
}

import type { VanityNumber } from './numbers.ts';
import { isUaeNationalForm } from './phone.ts';

/** Ordered from rarest to most common among the plates 1 to 99999. */
export const PATTERNS = [
  'straight',
  'short',
  'alternating',
  'year',
  'sequential',
  'palindrome',
  'round',
  'two_digits',
  'pairs',
  'repeating',
  'same_ends',
  'code_match',
] as const;
export type Pattern = (typeof PATTERNS)[number];

const SUBSCRIBER_DIGIT_COUNT = 7;
const MIN_SHAPE_LENGTH = 3;

function hasOnlySteps(digits: string, allowedSteps: number[]): boolean {
  if (digits.length < MIN_SHAPE_LENGTH) return false;
  for (let index = 1; index < digits.length; index++) {
    if (!allowedSteps.includes(digits.charCodeAt(index) - digits.charCodeAt(index - 1)))
      return false;
  }
  return true;
}

const PATTERN_TESTS: Record<Pattern, (digits: string, number: VanityNumber) => boolean> = {
  straight: (digits) => hasOnlySteps(digits, [1]) || hasOnlySteps(digits, [-1]),
  short: (digits, { type }) => type === 'plate' && digits.length <= 2,
  alternating: (digits) => /^(\d)(?!\1)(\d)(\1\2)+\1?$/.test(digits),
  year: (digits, { type }) => /^(19|20)\d\d$/.test(type === 'plate' ? digits : digits.slice(-4)),
  sequential: (digits) => hasOnlySteps(digits, [1, -1]),
  round: (digits) => /00$|^\d\d?0$/.test(digits),
  palindrome: (digits) =>
    digits.length >= MIN_SHAPE_LENGTH && digits === digits.split('').reverse().join(''),
  two_digits: (digits) => digits.length >= MIN_SHAPE_LENGTH && new Set(digits).size === 2,
  pairs: (digits) => /(\d)\1\d?(?!\1)(\d)\2/.test(digits),
  repeating: (digits) => /(\d)\1\1|^(\d)\2*$/.test(digits),
  same_ends: (digits) => /^([1-9])\d+\1$/.test(digits),
  code_match: (digits, { plateCode }) => plateCode !== null && digits.includes(plateCode),
};

/** Returns the patterns of `number`, rarest first. */
export function detectPatterns(number: VanityNumber): Pattern[] {
  const candidates = isUaeNationalForm(number.value)
    ? [number.value, number.value.slice(-SUBSCRIBER_DIGIT_COUNT)]
    : [number.value];
  return PATTERNS.filter((pattern) =>
    candidates.some((digits) => PATTERN_TESTS[pattern](digits, number)),
  );
}

/** The patterns that cover only part of a phone number. The others cover its subscriber digits. */
const PARTIAL_PATTERN_EXTENTS: Partial<Record<Pattern, RegExp>> = {
  repeating: /(\d)\1{2,}/g,
  pairs: /(\d)\1+/g,
  round: /0+$/g,
  year: /\d{4}$/g,
};

/** Returns the indexes of the digits that form a phone number's rarest pattern. */
export function findPatternDigitIndexes(number: VanityNumber): Set<number> {
  const [rarestPattern] = detectPatterns(number);
  if (!rarestPattern) return new Set();
  const extent = PARTIAL_PATTERN_EXTENTS[rarestPattern] ?? /\d{1,7}$/g;
  return new Set(
    Array.from(number.value.matchAll(extent)).flatMap((match) =>
      Array.from(match[0], (_, offset) => match.index + offset),
    ),
  );
}

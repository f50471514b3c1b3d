import type { VanityNumber } from '@vanity/core/rules/numbers';
import { detectPatterns } from '@vanity/core/rules/patterns';
import { isUaeNationalForm } from '@vanity/core/rules/phone';

/** The properties of a number that affect its price. */
export interface NumberTraits {
  /** A plate's emirate, or a phone number's prefix. */
  series: string;
  /** A plate's digits, or a phone number's digits after the prefix. */
  digits: string;
  /** The series and the digit count. */
  segment: string;
  /** The digit count, the distinct digit count and the length of the longest run. */
  shapeClass: string;
  /** Scaled so that one unit of any score has a similar effect on the price. */
  shapeScores: number[];
}

const SUBSCRIBER_DIGIT_COUNT = 7;
const OTHER_PREFIX_LENGTH = 3;
const FAMOUS_NUMBERS = ['786', '911'];

function getPrefixLength({ type, value }: VanityNumber): number {
  if (type === 'plate') return 0;
  return isUaeNationalForm(value) ? value.length - SUBSCRIBER_DIGIT_COUNT : OTHER_PREFIX_LENGTH;
}

function getRunLengths(digits: string): number[] {
  return (digits.match(/(\d)\1*/g) ?? []).map((run) => run.length);
}

function calculateShapeScores(number: VanityNumber, digits: string): number[] {
  const { length } = digits;
  const patterns = detectPatterns(number);
  const runLengths = getRunLengths(digits);
  const sortedDigits = digits.split('').sort().join('');
  const digitFrequencies = getRunLengths(sortedDigits);
  const distinctCount = digitFrequencies.length;
  const trailingZeroCount = length - digits.replace(/0+$/, '').length;
  const straightScore = patterns.includes('straight') ? length - 2 : 0;
  const scores = {
    repeatedDigits: length - distinctCount,
    repetitionRatio: 2 * Math.log(length / distinctCount),
    adjacentRepeats: length - runLengths.length,
    longestRun: Math.max(...runLengths) - 1,
    finalRun: ((runLengths.at(-1) ?? 1) - 1) / 2,
    highestFrequency: Math.max(...digitFrequencies) - 1,
    oneDistinctDigit: length > 1 && distinctCount === 1 ? 2 : 0,
    twoDistinctDigits: Number(length > 3 && distinctCount === 2),
    zeros: (length - digits.replaceAll('0', '').length) / 2,
    trailingZeros: trailingZeroCount,
    thousands: Math.max(0, trailingZeroCount - 2),
    oneSignificantDigit: length > 1 && trailingZeroCount === length - 1 ? 2 : 0,
    palindrome: Number(patterns.includes('palindrome')),
    repeatedBlock: Number(distinctCount > 1 && /^(\d{2,})\d?\1$|(\d{3,})\2/.test(digits)),
    ascending: digits === sortedDigits ? straightScore : 0,
    descending: digits === sortedDigits ? 0 : straightScore,
    countsFromOne: '1234567'.startsWith(digits) ? 2 * straightScore : 0,
    alternating: Number(patterns.includes('alternating')),
    year: Number(patterns.includes('year')),
    leadingOne: Number(digits.startsWith('1')),
    magnitude: Math.max(0, Math.log10(Number(digits)) - length + 1),
    contains786: Number(digits.includes('786')),
    famous: FAMOUS_NUMBERS.includes(digits) ? 2 : 0,
    containsCode: patterns.includes('code_match') ? (number.plateCode?.length ?? 0) / 2 : 0,
    equalsCode: Number(digits === number.plateCode),
  };
  return Object.values(scores);
}

export function getNumberTraits(number: VanityNumber): NumberTraits {
  const prefixLength = getPrefixLength(number);
  const series = number.region ?? number.value.slice(0, prefixLength);
  const digits = number.value.slice(prefixLength);
  const distinctDigitCount = new Set(digits).size;
  return {
    series,
    digits,
    segment: `${series}:${digits.length}`,
    shapeClass: `${digits.length}:${distinctDigitCount}:${Math.max(...getRunLengths(digits))}`,
    shapeScores: calculateShapeScores(number, digits),
  };
}

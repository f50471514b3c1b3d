import { DIGIT_COUNT_RANGES } from './numbers.ts';
import { stripPhonePunctuation, toUaeNationalForm } from './phone.ts';
import type { Refusal } from './refusal.ts';
import { findRegionByName, type Region } from './regions.ts';
import { normalizeTypedText } from './typed-text.ts';

export interface DigitsTerm {
  kind: 'digits';
  /** Matches anywhere in a number. */
  digits: string;
  /** The value that counts as an exact match. It differs from `digits` by a phone's leading 0. */
  exactValue: string;
  /** The second reading of text such as `50 116`. */
  numericCodePlate: { plateCode: string; value: string } | null;
}

export interface MaskTerm {
  kind: 'mask';
  /** Digits, `?`, `*`, `X`, `Y` and `Z`. */
  mask: string;
}

export interface SearchText {
  term: DigitsTerm | MaskTerm | null;
  plateCode: string | null;
  region: Region | null;
}

const UNREADABLE: Refusal = { code: 'unreadable_search' };
const MAX_REGION_NAME_WORDS = 3;
const MAX_PLATE_CODE_LENGTH = 2;

function extractRegion(words: string[]): { region: Region | null; words: string[] } {
  for (let wordCount = MAX_REGION_NAME_WORDS; wordCount >= 1; wordCount--) {
    for (let start = 0; start + wordCount <= words.length; start++) {
      const name = words.slice(start, start + wordCount).join('');
      // A two-letter abbreviation such as AD is read as a plate code.
      const region = name.length > MAX_PLATE_CODE_LENGTH ? findRegionByName(name) : null;
      if (region)
        return { region, words: [...words.slice(0, start), ...words.slice(start + wordCount)] };
    }
  }
  return { region: null, words };
}

function extractPlateCode(words: string[]): { plateCode: string | null; words: string[] } {
  const shortWords = words.filter((word) => /^[A-Z]{1,2}$/.test(word));
  const plateCode =
    shortWords.length === 1 ? shortWords[0] : shortWords.find((word) => /[A-W]/.test(word));
  if (plateCode === undefined || (words[0] !== plateCode && words.at(-1) !== plateCode)) {
    return { plateCode: null, words };
  }
  const otherWords = words[0] === plateCode ? words.slice(1) : words.slice(0, -1);
  const positionCount = otherWords.join('').replace(/\*/g, '').length;
  const isBesidePlateDigits =
    positionCount >= 1 && positionCount <= DIGIT_COUNT_RANGES.plate.maximum;
  const isMaskPart = /^[XYZ]+$/.test(plateCode) && !isBesidePlateDigits;
  return isMaskPart ? { plateCode: null, words } : { plateCode, words: otherWords };
}

function parseDigitsTerm(typedDigits: string, words: string[], hasPlateCode: boolean): DigitsTerm {
  const bareDigits = typedDigits.replace('+', '');
  const exactValue = toUaeNationalForm(typedDigits) ?? bareDigits;
  const [, plateCode, value] = /^(\d{1,2}) ([1-9]\d{0,4})$/.exec(words.join(' ')) ?? [];
  return {
    kind: 'digits',
    digits: exactValue.includes(bareDigits) ? bareDigits : exactValue,
    exactValue,
    numericCodePlate: plateCode && value && !hasPlateCode ? { plateCode, value } : null,
  };
}

/** Splits at spaces and punctuation, and around each run of letters that cannot be part of a mask. */
function splitWords(text: string): string[] {
  return normalizeTypedText(text)
    .toUpperCase()
    .replace(/[A-Z\u0621-\u06d3][A-Z.\u0621-\u06d3]*/g, (letters) =>
      /^[XYZ]+$/.test(letters) ? letters : ` ${letters} `,
    )
    .split(/[\s()/_.,#\u2010-\u2015\u2212-]+/)
    .filter((word) => word !== '');
}

export function parseSearchText(text: string): SearchText | Refusal {
  const allWords = splitWords(text);
  if (allWords.length === 0 && normalizeTypedText(text) !== '') return UNREADABLE;
  const { region, words: wordsWithoutRegion } = extractRegion(allWords);
  const { plateCode, words } = extractPlateCode(wordsWithoutRegion);
  if (words.length === 0) return { term: null, plateCode, region };

  const typedTerm = words
    .join('')
    .replace(/^(\+971|\+?00971(?=.{3}))0*/, '0')
    .replace(/\*+/g, '*');
  const typedDigits = stripPhonePunctuation(typedTerm);
  if (typedDigits !== null) {
    return { term: parseDigitsTerm(typedDigits, words, plateCode !== null), plateCode, region };
  }
  const positionCount = typedTerm.replace(/\*/g, '').length;
  const isMask =
    /^[\dXYZ?*]+$/.test(typedTerm) &&
    positionCount >= 1 &&
    positionCount <= DIGIT_COUNT_RANGES.mobile.maximum;
  return isMask ? { term: { kind: 'mask', mask: typedTerm }, plateCode, region } : UNREADABLE;
}

/** Returns text that `parseSearchText` reads back as `term`. */
export function formatSearchTerm(term: DigitsTerm | MaskTerm): string {
  if (term.kind === 'mask') return term.mask;
  const plate = term.numericCodePlate;
  return plate ? `${plate.plateCode} ${plate.value}` : term.digits;
}

import type { SaleMode } from './listings.ts';
import type { Money } from './money.ts';
import type { NumberType } from './numbers.ts';
import type { Pattern } from './patterns.ts';
import type { Refusal } from './refusal.ts';
import type { Region } from './regions.ts';
import { compactTypedText } from './typed-text.ts';

export const SEARCH_SORTS = ['newest', 'price_asc', 'price_desc', 'ending_soon'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const USUAL_PHONE_PREFIXES = {
  mobile: ['050', '052', '054', '055', '056', '058'],
  landline: ['02', '03', '04', '06', '07', '09'],
};

export interface SearchQuery {
  q?: string;
  type?: NumberType;
  pattern?: Pattern;
  saleMode?: SaleMode;
  region?: Region;
  plateCode?: string;
  digitCount?: number;
  prefix?: string;
  minPrice?: Money;
  maxPrice?: Money;
  ownerVerified?: boolean;
  status?: 'active' | 'sold';
  sort?: SearchSort;
}

export function parsePhonePrefix(text: string): string | Refusal {
  const digits = compactTypedText(text);
  if (!/^0?[1-9]\d?$/.test(digits)) return { code: 'invalid_prefix' };
  return digits.startsWith('0') ? digits : `0${digits}`;
}

/** Replaces the mask's letters with every assignment of distinct digits: at most 720 masks. */
export function expandMaskLetters(mask: string, availableDigits = '0123456789'): string[] {
  const letter = /[XYZ]/.exec(mask)?.[0];
  if (letter === undefined) return [mask];
  return availableDigits
    .split('')
    .flatMap((digit) =>
      expandMaskLetters(mask.replaceAll(letter, digit), availableDigits.replace(digit, '')),
    );
}

import Big from 'big.js';
import type { SaleMode } from './listings.ts';
import type { Money } from './money.ts';
import type { VanityNumber } from './numbers.ts';
import type { Pattern } from './patterns.ts';
import type { SearchText } from './search-text.ts';
import type { SearchQuery } from './search.ts';

export interface SearchableListing extends VanityNumber {
  patterns: Pattern[];
  saleMode: SaleMode;
  ownerVerified: boolean;
}

/** The filters that, when set, must equal the listing's field of the same name. */
export const EQUALITY_FILTERS = [
  'type',
  'saleMode',
  'region',
  'plateCode',
  'ownerVerified',
] as const;

/** `boundDigits` holds the digits that earlier letters of the mask stand for. */
function matchesWholeMask(mask: string, digits: string, boundDigits: string): boolean {
  const symbol = mask[0];
  const digit = digits[0];
  if (symbol === undefined) return digit === undefined;
  if (symbol === '*') return matchesAnySuffix(mask.slice(1), digits, boundDigits);
  if (digit === undefined) return false;
  if (symbol === '?' || symbol === digit)
    return matchesWholeMask(mask.slice(1), digits.slice(1), boundDigits);
  const canBindLetter = 'XYZ'.includes(symbol) && !boundDigits.includes(digit);
  return (
    canBindLetter && matchesWholeMask(mask.replaceAll(symbol, digit), digits, boundDigits + digit)
  );
}

function matchesAnySuffix(mask: string, digits: string, boundDigits: string): boolean {
  // Text between two stars that binds no letter is tried only where it first occurs.
  // Trying every occurrence would take time exponential in the number of stars.
  const segment = /^[\d?]+(?=\*)/.exec(mask)?.[0];
  for (let start = 0; start <= digits.length; start++) {
    const suffix = digits.slice(start);
    if (matchesWholeMask(mask, suffix, boundDigits)) return true;
    if (segment && matchesWholeMask(segment, suffix.slice(0, segment.length), '')) return false;
  }
  return false;
}

function matchesTerm({ type, value, plateCode }: VanityNumber, term: SearchText['term']): boolean {
  if (!term) return true;
  if (term.kind === 'mask') {
    const coversWholeNumber = type === 'plate' || term.mask.includes('*');
    return matchesWholeMask(
      term.mask,
      coversWholeNumber ? value : value.slice(-term.mask.length),
      '',
    );
  }
  const plate = term.numericCodePlate;
  return value.includes(term.digits) || (plate?.plateCode === plateCode && plate.value === value);
}

/** Tests everything but the status and the price range. */
export function matchesSearch(
  listing: SearchableListing,
  query: SearchQuery,
  text: SearchText,
): boolean {
  return (
    EQUALITY_FILTERS.every((name) => !query[name] || query[name] === listing[name]) &&
    (!text.region || text.region === listing.region) &&
    (!text.plateCode || text.plateCode === listing.plateCode) &&
    (!query.pattern || listing.patterns.includes(query.pattern)) &&
    (!query.digitCount || listing.value.length === query.digitCount) &&
    (!query.prefix || listing.value.startsWith(query.prefix)) &&
    (query.sort !== 'ending_soon' || listing.saleMode === 'auction') &&
    matchesTerm(listing, text.term)
  );
}

export function isInPriceRange(price: Money, { minPrice, maxPrice }: SearchQuery): boolean {
  return (!minPrice || Big(price).gte(minPrice)) && (!maxPrice || Big(price).lte(maxPrice));
}

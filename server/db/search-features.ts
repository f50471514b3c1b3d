import type { SearchQuery } from '@vanity/core/rules/search';
import type { SearchableListing } from '@vanity/core/rules/search-match';
import type { SearchText } from '@vanity/core/rules/search-text';

// A feature is a fact about a listing, such as `contains:77` or `region:dubai`. A listing that
// matches a search has all the features of that search. The converse does not hold.
// Stored tokens are hashes of these strings, so a change here needs a migration that resets them.

/** The feature of every listing. */
export const UNIVERSAL_FEATURE = 'listing';

/** How many digits, counted from each edge of a number, have features for their position. */
const EDGE_DEPTHS = { start: 4, end: 7 };
type Edge = keyof typeof EDGE_DEPTHS;

const MAX_PAIR_DISTANCE = 4;
const MAX_AFFIX_LENGTH = 4;
const NGRAM_LENGTH = 3;
/** Further n-grams of a search would read index entries and exclude almost no row. */
const MAX_SEARCH_NGRAM_COUNT = 5;
const MIN_SHAPE_LENGTH = 3;
const MASK_LETTER_COUNT = 3;

/** Returns the characters next to `edge`, outermost first. */
function readFromEdge(text: string, edge: Edge): string {
  const characters = edge === 'start' ? text : text.split('').reverse().join('');
  return characters.slice(0, EDGE_DEPTHS[edge]);
}

function getNgrams(digits: string, length: number): string[] {
  const ngrams = [];
  for (let end = length; end <= digits.length; end++) ngrams.push(digits.slice(end - length, end));
  return ngrams;
}

/** Returns the runs of one digit that n-grams cannot tell apart, such as 7777 and 77777. */
function getLongRuns(text: string): string[] {
  return text.match(/(\d)\1{3,}/g) ?? [];
}

/** Replaces each character with the index of its first occurrence: 1221 and XYYX both give 0110. */
function getShape(text: string): string {
  return text.replace(/./g, (character) => String(text.indexOf(character)));
}

/** The digits at two positions. One digit alone would narrow a search too little. */
function getPairFeature(
  edge: Edge,
  digits: string,
  outerIndex: number,
  innerIndex: number,
): string {
  return `${edge}_pair:${outerIndex}:${innerIndex}:${digits[outerIndex]}${digits[innerIndex]}`;
}

function getValueEdgeFeatures(value: string, edge: Edge): string[] {
  const digits = readFromEdge(value, edge);
  const features = [];
  for (let index = 0; index < digits.length; index++) {
    const affix = digits.slice(0, index + 1);
    if (affix.length <= MAX_AFFIX_LENGTH) features.push(`${edge}:${affix}`);
    if (affix.length >= MIN_SHAPE_LENGTH && new Set(affix).size <= MASK_LETTER_COUNT)
      features.push(`${edge}_shape:${getShape(affix)}`);
    for (let earlierIndex = 0; earlierIndex < index; earlierIndex++) {
      if (index - earlierIndex <= MAX_PAIR_DISTANCE)
        features.push(getPairFeature(edge, digits, earlierIndex, index));
      if (digits[earlierIndex] === digits[index])
        features.push(`${edge}_equal:${earlierIndex}:${index}`);
    }
  }
  return features;
}

function getSubstringFeatures(value: string): string[] {
  const runs = getLongRuns(value).flatMap((run) =>
    Array.from(run.slice(NGRAM_LENGTH), (_, index) => run.slice(index)),
  );
  return [...getNgrams(value, 2), ...getNgrams(value, NGRAM_LENGTH), ...runs].map(
    (substring) => `contains:${substring}`,
  );
}

/** Returns the features of the filters that are set, rarest first. */
function getFilterFeatures(
  filters: Partial<Record<keyof SearchQuery, string | number | boolean | null>>,
): string[] {
  return (
    ['plateCode', 'pattern', 'ownerVerified', 'region', 'digitCount', 'type', 'saleMode'] as const
  ).flatMap((name) => (filters[name] ? `${name}:${filters[name]}` : []));
}

export function getListingFeatures(listing: SearchableListing): string[] {
  return [
    ...getSubstringFeatures(listing.value),
    ...getValueEdgeFeatures(listing.value, 'start'),
    ...getValueEdgeFeatures(listing.value, 'end'),
    ...getFilterFeatures(listing),
    ...listing.patterns.map((pattern) => `pattern:${pattern}`),
    `digitCount:${listing.value.length}`,
    UNIVERSAL_FEATURE,
  ];
}

/** Omits the features that the others imply, since each one costs a pass over its index entries. */
function getMaskEdgeFeatures(mask: string, edge: Edge): string[] {
  const [characters = ''] = readFromEdge(mask, edge).split('*');
  const [digits = ''] = characters.split(/\D/);
  const [letters = ''] = characters.split(/[^XYZ]/);
  const affix = digits.slice(0, MAX_AFFIX_LENGTH);
  const shape = letters.length >= MIN_SHAPE_LENGTH ? getShape(letters) : '';
  const features = [];
  if (affix) features.push(`${edge}:${affix}`);
  if (shape) features.push(`${edge}_shape:${shape}`);
  let previousDigitIndex = affix ? affix.length - 1 : -Infinity;
  for (let index = affix.length + shape.length; index < characters.length; index++) {
    const character = characters.charAt(index);
    const firstIndex = characters.indexOf(character);
    if (/\d/.test(character)) {
      if (index - previousDigitIndex <= MAX_PAIR_DISTANCE)
        features.push(getPairFeature(edge, characters, previousDigitIndex, index));
      previousDigitIndex = index;
    } else if (character !== '?' && firstIndex < index) {
      features.push(`${edge}_equal:${firstIndex}:${index}`);
    }
  }
  return features;
}

/** `mask` covers the whole number. */
function getMaskFeatures(mask: string): string[] {
  const withoutAffixes = mask.replace(/^\d{1,4}(?!\d)|(?<!\d)\d{1,4}$/g, '');
  const ngrams = (withoutAffixes.match(/\d{2,}/g) ?? []).flatMap((digits) =>
    getNgrams(digits, Math.min(digits.length, NGRAM_LENGTH)),
  );
  // Phone numbers share their first digits, so the features near the end are the rarer ones.
  const lastNgrams = ngrams.slice(-MAX_SEARCH_NGRAM_COUNT).reverse();
  return [
    ...[...getLongRuns(withoutAffixes), ...lastNgrams].map((digits) => `contains:${digits}`),
    ...getMaskEdgeFeatures(mask, 'end'),
    ...getMaskEdgeFeatures(mask, 'start'),
  ];
}

function getTermFeatures(term: SearchText['term'], isPlate: boolean): string[] {
  if (!term) return [];
  if (term.kind === 'digits') return getMaskFeatures(`*${term.digits}*`);
  if (term.mask.includes('*')) return getMaskFeatures(term.mask);
  const digitCount = isPlate ? term.mask.length : null;
  return [...getMaskFeatures(`*${term.mask}`), ...getFilterFeatures({ digitCount })];
}

export function matchesOnlyPlates(query: SearchQuery, text: SearchText): boolean {
  const plateFilter = query.region ?? query.plateCode ?? text.region ?? text.plateCode;
  return query.type === 'plate' || plateFilter !== null;
}

/**
 * Returns the features that every match has, or every matching plate if `isPlate` is true.
 * The term's `numericCodePlate` may lack them.
 */
export function getSearchFeatures(
  query: SearchQuery,
  text: SearchText,
  isPlate: boolean,
): string[] {
  const features = new Set([
    ...getTermFeatures(text.term, isPlate),
    ...getFilterFeatures(text),
    ...getFilterFeatures(query),
    ...(query.prefix ? getMaskFeatures(`${query.prefix}*`) : []),
    ...(query.sort === 'ending_soon' ? getFilterFeatures({ saleMode: 'auction' }) : []),
  ]);
  return [...features];
}

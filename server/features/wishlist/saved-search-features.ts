import type { SearchQuery } from '@vanity/core/rules/search';
import type { SearchText } from '@vanity/core/rules/search-text';
import { getSearchFeatures, matchesOnlyPlates } from '../../db/search-features.ts';
import { hashFeatures } from '../../db/search-tokens.ts';

/** Returns a term that covers both readings of text such as `50 116`: each match contains 116. */
function widenTerm(term: SearchText['term']): SearchText['term'] {
  return term?.kind === 'digits' && term.numericCodePlate
    ? { ...term, digits: term.numericCodePlate.value }
    : term;
}

/** Returns the value of `wishlist_items.feature_hashes`: null for a search that never alerts. */
export function hashSavedSearchFeatures(query: SearchQuery, text: SearchText): number[] | null {
  if (query.status === 'sold') return null;
  const widenedText = { ...text, term: widenTerm(text.term) };
  return hashFeatures(getSearchFeatures(query, widenedText, matchesOnlyPlates(query, text)));
}

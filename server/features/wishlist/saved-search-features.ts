import type { SearchQuery } from '@vanity/core/rules/search';
import type { SearchText } from '@vanity/core/rules/search-text';
import { getSearchFeatureSets } from '../../db/search-features.ts';
import { hashFeatures } from '../../db/search-tokens.ts';

/** Returns the value of `wishlist_items.feature_hashes`: null for a search that never alerts. */
export function hashSavedSearchFeatures(query: SearchQuery, text: SearchText): number[] | null {
  if (query.status === 'sold') return null;
  const [firstSet = [], ...otherSets] = getSearchFeatureSets(query, text);
  return hashFeatures(
    firstSet.filter((feature) => otherSets.every((features) => features.includes(feature))),
  );
}

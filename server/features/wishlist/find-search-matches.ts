import { isRefusal } from '@vanity/core/rules/refusal';
import type { SearchQuery } from '@vanity/core/rules/search';
import { isInPriceRange, matchesSearch } from '@vanity/core/rules/search-match';
import { parseSearchText } from '@vanity/core/rules/search-text';
import type { Timestamp } from '@vanity/core/rules/time';
import { sql, type Selectable } from 'kysely';
import type { ListingRow } from '../../db/listing-rows.ts';
import type { ListingPriceEvents } from '../../db/row-types.ts';
import { getListingFeatures } from '../../db/search-features.ts';
import { hashFeatures } from '../../db/search-tokens.ts';
import type { Transaction } from '../../db/transaction.ts';

export interface ListingHistory {
  listing: ListingRow;
  /** The price events of the listing's current round, oldest first. */
  events: Selectable<ListingPriceEvents>[];
}

export interface SavedSearch {
  id: string;
  userId: string;
  savedQuery: SearchQuery;
  createdAt: Timestamp;
  /** Indexes into `histories` of the listings that have all of this search's features. */
  candidateIndexes: number[];
}

export interface SearchMatch {
  listing: ListingRow;
  matchedAt: Timestamp;
}

/** Looks each saved search up by its rarest feature, so a listing reads few of them. */
export async function findCandidateSearches(
  { db }: Transaction,
  histories: ListingHistory[],
): Promise<SavedSearch[]> {
  const listings = histories.map(({ listing }, index) => ({
    index,
    hashes: hashFeatures(getListingFeatures(listing)),
  }));
  const { rows } = await sql<SavedSearch>`
    SELECT id, user_id, saved_query, created_at, candidate_indexes
    FROM (
      SELECT search.id, json_agg(listing.index) AS candidate_indexes
      FROM json_to_recordset(${JSON.stringify(listings)}) AS listing (index int, hashes int[]),
        LATERAL (
          SELECT id FROM wishlist_items
          WHERE feature_hashes[1] = ANY(listing.hashes) AND feature_hashes <@ listing.hashes OFFSET 0
        ) AS search
      GROUP BY search.id
    ) AS candidates
    JOIN wishlist_items USING (id)`.execute(db);
  return rows;
}

/** A listing matches once in each round: at the first event that brings it into the price range. */
export function getNewMatches(search: SavedSearch, histories: ListingHistory[]): SearchMatch[] {
  const query = search.savedQuery;
  const text = parseSearchText(query.q ?? '');
  if (isRefusal(text)) return [];
  const entersPriceRange = ({ price, previousPrice, createdAt }: Selectable<ListingPriceEvents>) =>
    createdAt >= search.createdAt &&
    isInPriceRange(price, query) &&
    (previousPrice === null || !isInPriceRange(previousPrice, query));

  const matches: SearchMatch[] = [];
  for (const index of search.candidateIndexes) {
    const history = histories[index];
    if (!history || history.listing.sellerId === search.userId) continue;
    const firstEntry = history.events.find(entersPriceRange);
    if (firstEntry?.isPending && matchesSearch(history.listing, query, text))
      matches.push({ listing: history.listing, matchedAt: firstEntry.createdAt });
  }
  return matches;
}

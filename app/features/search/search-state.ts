import type { SearchQuery } from '@vanity/core/rules/search';
import { proxy } from 'valtio';

/** The search that the Search tab shows. `query.q` is the text exactly as typed. */
export const searchState = proxy<{ query: SearchQuery }>({ query: {} });

export function replaceSearch(query: SearchQuery): void {
  searchState.query = query;
}

export function updateSearch(changes: SearchQuery): void {
  searchState.query = { ...searchState.query, ...changes };
}

import type { SearchQuery } from '@vanity/core/rules/search';
import { MINUTE_MS } from '@vanity/core/rules/time';
import { memo } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { FULL_CARD_WIDTH, ListingCard } from '../../ui/listing-card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SaveSearchButton } from './save-search-button.tsx';
import { replaceSearch } from './search-state.ts';

export const SearchResults = memo(function SearchResults({ query }: { query: SearchQuery }) {
  const { translate } = useTranslator();
  // A refetch reloads every page that has been scrolled through, so it is not done on each return.
  const results = usePagedQuery(
    'GET /v1/listings',
    { query: { ...query, limit: 30 } },
    { staleTime: MINUTE_MS },
  );
  const { hint, isFallback } = results.firstPage ?? {};
  return (
    <PagedList
      key={JSON.stringify(query)}
      query={results}
      minColumnWidth={FULL_CARD_WIDTH}
      getKey={getItemId}
      renderItem={(listing) => <ListingCard listing={listing} />}
      header={isFallback && <Notice icon="alert" text={translate('search.fallback')} />}
      empty={
        hint ? (
          <EmptyState icon="search" title={translate('search.unreadable')} message={hint} />
        ) : (
          <EmptyState
            icon="search"
            title={translate('search.noMatches')}
            message={translate('search.savePrompt')}
          >
            <SaveSearchButton
              kind="primary"
              label={translate('search.saveToWishlist')}
              query={query}
            />
            <Button label={translate('search.clearFilters')} onPress={() => replaceSearch({})} />
          </EmptyState>
        )
      }
    />
  );
});

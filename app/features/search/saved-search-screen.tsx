import { MAX_SAVED_SEARCHES } from '@vanity/core/rules/limits';
import { useApiQuery } from '../../api/queries.ts';
import type { UserScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Row } from '../../ui/layout.tsx';
import { Tag } from '../../ui/notice.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryFallback } from '../../ui/states.tsx';
import { listCriteria } from './search-criteria.ts';
import { SearchResults } from './search-results.tsx';

export const SavedSearchScreen = withCurrentUser(
  'search.savedSearch',
  function SavedSearch({ route }: UserScreenProps<'SavedSearch'>) {
    const translator = useTranslator();
    const searches = useApiQuery('GET /v1/wishlist', {
      query: { kind: 'search', limit: MAX_SAVED_SEARCHES },
    });
    const query = searches.data?.items.find(({ id }) => id === route.params.id)?.savedQuery;
    const title = translator.translate('search.savedSearch');
    if (!query)
      return (
        <Screen title={title}>
          <QueryFallback
            query={searches.data ? { ...searches, refusal: { code: 'not_found' } } : searches}
          />
        </Screen>
      );
    return (
      <Screen
        isWide
        hasList
        title={title}
        toolbar={
          <Row wraps>
            {listCriteria(translator, query).map(({ label }, index) => (
              <Tag key={index} label={label} />
            ))}
          </Row>
        }
      >
        <SearchResults query={query} />
      </Screen>
    );
  },
);

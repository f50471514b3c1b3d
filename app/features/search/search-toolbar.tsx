import { isolateLeftToRight } from '@vanity/core/locales/format';
import { SEARCH_SORTS, type SearchQuery } from '@vanity/core/rules/search';
import { useState } from 'react';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { Chip, ScrollRow } from '../../ui/chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { OptionSheet } from '../../ui/select-field.tsx';
import { SaveSearchButton } from './save-search-button.tsx';
import { listCriteria } from './search-criteria.ts';
import { updateSearch } from './search-state.ts';

const COMMON_MASKS = ['XXXX', 'XYYX', 'XYXY', 'XXYY', 'X00X', 'X000', '19??', 'XYZYX', '*786'];
const SORT_OPTIONS = ['best_match', ...SEARCH_SORTS] as const;

export function SearchToolbar({ query }: { query: SearchQuery }) {
  const translator = useTranslator();
  const { translate } = translator;
  const [isSortOpen, setIsSortOpen] = useState(false);
  const criteria = listCriteria(translator, query);
  const sort = query.sort ?? 'best_match';
  return (
    <Column gap={0} style={{ marginBottom: -8 }}>
      <ScrollRow>
        {criteria.map(({ label, removal }, index) => (
          <Chip
            key={index}
            isSelected
            icon="close"
            label={label}
            accessibleLabel={translate('search.removeCriterion', { label })}
            onPress={() => updateSearch(removal)}
          />
        ))}
        {!query.q &&
          COMMON_MASKS.map((mask) => (
            <Chip
              key={mask}
              label={isolateLeftToRight(mask)}
              accessibleLabel={mask}
              onPress={() => updateSearch({ q: mask })}
            />
          ))}
      </ScrollRow>
      <Row spreads>
        <Button
          kind="link"
          icon="sort"
          label={translate(`search.${sort}`)}
          onPress={() => setIsSortOpen(true)}
        />
        {criteria.length > 0 && (
          <SaveSearchButton kind="link" label={translate('search.saveSearch')} query={query} />
        )}
      </Row>
      {isSortOpen && (
        <OptionSheet
          label={translate('search.sort')}
          options={SORT_OPTIONS}
          selected={sort}
          getLabel={(option) => translate(`search.${option}`)}
          onSelect={(option) =>
            updateSearch({ sort: option === 'best_match' ? undefined : option })
          }
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </Column>
  );
}

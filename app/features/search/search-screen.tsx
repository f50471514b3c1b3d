import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { MAX_SEARCH_TEXT_LENGTH } from '@vanity/core/rules/limits';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { useSnapshot } from 'valtio';
import type { TabRoutes } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { FilterSheet } from './filter-sheet.tsx';
import { parseSearchParams, toSearchParams } from './search-params.ts';
import { SearchResults } from './search-results.tsx';
import { replaceSearch, searchState, updateSearch } from './search-state.ts';
import { SearchToolbar } from './search-toolbar.tsx';

const MASK_KEYS = ['?', '*', 'X', 'Y', 'Z'];

type Props = BottomTabScreenProps<TabRoutes, 'Search'>;

/** Keeps the search state and the screen's address in step, and returns the query to run. */
function useAddressedQuery({ navigation, route }: Props) {
  const address = JSON.stringify(parseSearchParams(route.params));
  const syncedAddress = useRef<string>(null);
  useLayoutEffect(() => {
    if (address !== syncedAddress.current) replaceSearch(JSON.parse(address));
    syncedAddress.current = address;
  }, [address]);

  const typedQuery = useSnapshot(searchState, { sync: true }).query;
  // Serialising reads every field, and valtio renders again only for the fields that were read.
  const serializedQuery = JSON.stringify(typedQuery);
  const isSettled = useDebouncedValue(serializedQuery) === serializedQuery;
  useEffect(() => {
    if (!isSettled) return;
    const query = parseSearchParams(toSearchParams(searchState.query));
    syncedAddress.current = JSON.stringify(query);
    navigation.replaceParams(toSearchParams(query));
  }, [navigation, isSettled]);

  return {
    typedText: typedQuery.q ?? '',
    query: useMemo(() => parseSearchParams(route.params), [route.params]),
  };
}

export function SearchScreen(props: Props) {
  const { translate } = useTranslator();
  const { typedText, query } = useAddressedQuery(props);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [showsMaskKeys, setShowsMaskKeys] = useState(false);
  const { params } = props.route;
  useEffect(() => {
    if (params?.focus) input.current?.focus();
  }, [params]);

  function appendKey(key: string) {
    updateSearch({ q: typedText + key });
    input.current?.focus();
  }

  function finishTyping() {
    input.current?.blur();
    setShowsMaskKeys(false);
  }

  return (
    <Screen
      isTab
      isWide
      hasList
      title={translate('common.searchTab')}
      headerContent={
        <Column fills>
          <TextField
            ref={input}
            hidesLabel
            label={translate('search.label')}
            placeholder={translate('search.placeholder')}
            value={typedText}
            onChangeText={(q) => updateSearch({ q })}
            onFocus={() => setShowsMaskKeys(true)}
            onSubmitEditing={finishTyping}
            maxLength={MAX_SEARCH_TEXT_LENGTH}
            autoCapitalize="characters"
            enterKeyHint="search"
            isLeftToRight
            leading={<Icon name="search" size={20} />}
            trailing={
              <IconButton
                icon="filter"
                label={translate('search.filters')}
                onPress={() => setIsFilterOpen(true)}
              />
            }
          />
        </Column>
      }
      toolbar={<SearchToolbar query={query} />}
      footer={
        showsMaskKeys && (
          <Row spreads gap={4} role="toolbar" aria-label={translate('search.maskKeys')}>
            {MASK_KEYS.map((key) => (
              <Column key={key} fills>
                <Chip label={key} onPress={() => appendKey(key)} />
              </Column>
            ))}
            <IconButton icon="expand" label={translate('search.hideKeys')} onPress={finishTyping} />
          </Row>
        )
      }
    >
      <SearchResults query={query} />
      {isFilterOpen && <FilterSheet onClose={() => setIsFilterOpen(false)} />}
    </Screen>
  );
}

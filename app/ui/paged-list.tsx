import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { PagedQueryState, QueryState } from '../api/queries.ts';
import { useTranslator } from '../state/preferences.ts';
import { Button } from './button.tsx';
import { Column } from './layout.tsx';
import { getColumnStyle } from './screen.tsx';
import { QueryFallback } from './states.tsx';
import { GAP, GRID_WIDTH, SCREEN_PADDING } from './theme.ts';

interface Props<Item> {
  query: QueryState<Item[]> & Partial<PagedQueryState<Item>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  /** Lays the items out as a grid with as many columns of this width as fit. */
  minColumnWidth?: number;
  /** Starts at the bottom, as a chat does. */
  isInverted?: boolean;
  gap?: number;
}

export function getItemId({ id }: { id: string }): string {
  return id;
}

function ListEnd({ query }: Pick<Props<unknown>, 'query'>) {
  const { translate } = useTranslator();
  if (!query.hasMore) return null;
  if (!query.refusal) return <ActivityIndicator aria-label={translate('common.loading')} />;
  return <Button label={translate('common.loadMore')} onPress={() => query.loadMore?.()} />;
}

export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  minColumnWidth,
  isInverted,
  gap = GAP,
}: Props<Item>) {
  const { width, fontScale } = useWindowDimensions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const column = getColumnStyle(minColumnWidth !== undefined);
  const gridWidth = Math.min(width, GRID_WIDTH) - 2 * SCREEN_PADDING;
  const columnCount = minColumnWidth
    ? Math.max(1, Math.floor((gridWidth + gap) / (minColumnWidth * fontScale + gap)))
    : 1;
  // Each list item is a row of cells, because FlashList's own columns do not mirror in a browser.
  const rows = useMemo(() => {
    const items = query.data ?? [];
    return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, index) =>
      items.slice(index * columnCount, (index + 1) * columnCount),
    );
  }, [query.data, columnCount]);

  function refreshList() {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      data={rows}
      inverted={isInverted && rows.length > 0}
      keyExtractor={(row) => row.map(getKey).join()}
      renderItem={({ item: row }) => (
        <View style={[column, styles.row, { gap, paddingVertical: gap / 2 }]}>
          {Array.from({ length: columnCount }, (_, index) => {
            const item = row[index];
            return (
              <View key={index} style={styles.cell}>
                {item !== undefined && renderItem(item)}
              </View>
            );
          })}
        </View>
      )}
      ListHeaderComponent={
        header ? <Column style={[column, styles.header]}>{header}</Column> : null
      }
      ListEmptyComponent={
        <View style={column}>{query.data ? empty : <QueryFallback query={query} />}</View>
      }
      ListFooterComponent={
        <View style={[column, styles.end]}>
          <ListEnd query={query} />
        </View>
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        isInverted ? undefined : (
          <RefreshControl refreshing={isRefreshing} onRefresh={refreshList} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  header: { paddingBottom: GAP / 2 },
  end: { paddingVertical: GAP },
});

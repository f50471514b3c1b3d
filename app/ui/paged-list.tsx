import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PagedQueryState, QueryState } from '../api/queries.ts';
import { Column } from './layout.tsx';
import { getColumnStyle } from './screen.tsx';
import { NextPageIndicator, QueryFallback } from './states.tsx';
import { GAP, GRID_WIDTH, SCREEN_PADDING } from './theme.ts';

interface Props<Item> {
  query: QueryState<Item[]> & Partial<PagedQueryState<Item>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  /** Lays the items out as a grid with as many columns of this width as fit. */
  minColumnWidth?: number;
  gap?: number;
}

export function getItemId({ id }: { id: string }): string {
  return id;
}

export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  minColumnWidth,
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
      ListFooterComponent={<NextPageIndicator query={query} />}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshList} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  header: { paddingBottom: GAP / 2 },
});

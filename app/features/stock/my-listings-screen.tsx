import { MAX_SEARCH_TEXT_LENGTH } from '@vanity/core/rules/limits';
import { checkCanEdit } from '@vanity/core/rules/listings';
import { LISTING_STATUSES, type ListingStatus } from '@vanity/core/rules/transitions';
import { useState } from 'react';
import { useSnapshot } from 'valtio';
import { useApiQuery, usePagedQuery } from '../../api/queries.ts';
import { findOption, useOpenTab, type UserScreenProps } from '../../navigation/routes.ts';
import { localDrafts } from '../../state/drafts.ts';
import { useTranslator } from '../../state/preferences.ts';
import { showToast } from '../../state/toast.ts';
import { Button } from '../../ui/button.tsx';
import { TabChips } from '../../ui/chip.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { ActivityChart } from './activity-chart.tsx';
import { BulkActions, BulkRefusalsSheet, type BulkResult } from './bulk-actions.tsx';
import { QueuedDrafts } from './queued-drafts.tsx';
import { SpreadsheetButton } from './spreadsheet-button.tsx';
import { StockCard } from './stock-card.tsx';

const TABS: ListingStatus[] = ['active', 'draft', 'sold', 'expired'];
const MIN_CARD_WIDTH = 340;

/** `all` includes the matches that have not been loaded. Null means that selecting is off. */
type Selection = string[] | 'all' | null;

export const MyListingsScreen = withCurrentUser(
  'stock.title',
  function MyListings({ route, navigation }: UserScreenProps<'MyListings'>) {
    const { translate, formatInteger } = useTranslator();
    const openTab = useOpenTab();
    const [typedText, setTypedText] = useState('');
    const [selection, setSelection] = useState<Selection>(null);
    const [partialResult, setPartialResult] = useState<BulkResult | null>(null);
    const status = findOption(LISTING_STATUSES, route.params?.status) ?? 'active';
    const filter = { status, q: useDebouncedValue(typedText.trim()) || undefined };
    const listings = usePagedQuery('GET /v1/me/listings', { query: filter });
    const summary = useApiQuery('GET /v1/me/listings/summary').data;
    const hasQueuedDrafts = useSnapshot(localDrafts).queue.length > 0 && status === 'draft';
    const loadedIds = listings.data?.map(getItemId) ?? [];
    const selectedIds = selection === 'all' ? loadedIds : (selection ?? []);
    const title = translate('stock.title');

    function toggleListing(id: string) {
      setSelection(
        selectedIds.includes(id)
          ? selectedIds.filter((selectedId) => selectedId !== id)
          : [...selectedIds, id],
      );
    }

    function showBulkResult(result: BulkResult) {
      setSelection(null);
      if (result.refused.length > 0) setPartialResult(result);
      else showToast(translate('stock.changedCount', { count: result.changedCount }));
    }

    function renderSelectionBar() {
      const label =
        selection === 'all'
          ? translate('stock.allSelected')
          : translate('stock.selectedCount', { total: selectedIds.length });
      const explicitTarget = selectedIds.length > 0 ? { listingIds: selectedIds } : null;
      return (
        <>
          <Row spreads style={{ marginVertical: -8 }}>
            <Text variant="strong">{label}</Text>
            <Button
              kind="link"
              label={translate(selection === 'all' ? 'stock.selectNone' : 'stock.selectAll')}
              onPress={() => setSelection(selection === 'all' ? [] : 'all')}
            />
          </Row>
          <BulkActions
            status={status}
            target={selection === 'all' ? { filter } : explicitTarget}
            targetLabel={label}
            onResult={showBulkResult}
          />
        </>
      );
    }

    return (
      <Screen
        isWide
        hasList
        title={title}
        headerActions={
          <>
            {(selection !== null || loadedIds.length > 0) && !checkCanEdit({ status }) && (
              <Button
                kind="link"
                label={translate(selection ? 'common.done' : 'stock.select')}
                onPress={() => setSelection(selection ? null : [])}
              />
            )}
            <SpreadsheetButton />
          </>
        }
        toolbar={
          <TabChips
            label={title}
            options={summary?.counts.hidden || status === 'hidden' ? [...TABS, 'hidden'] : TABS}
            selected={status}
            getLabel={(tab) =>
              [
                translate(`listing.${tab}`),
                summary?.counts[tab] ? formatInteger(summary.counts[tab]) : '',
              ]
                .join(' ')
                .trim()
            }
            onSelect={(tab) => {
              setSelection(null);
              navigation.setParams({ status: tab });
            }}
          />
        }
        footer={selection && renderSelectionBar()}
      >
        <PagedList
          key={status}
          query={listings}
          minColumnWidth={MIN_CARD_WIDTH}
          getKey={getItemId}
          header={
            <>
              {status === 'active' && summary && <ActivityChart days={summary.days} />}
              <TextField
                hidesLabel
                label={translate('stock.search')}
                placeholder={translate('stock.search')}
                value={typedText}
                onChangeText={setTypedText}
                maxLength={MAX_SEARCH_TEXT_LENGTH}
                autoCapitalize="characters"
                isLeftToRight
                leading={<Icon name="search" size={20} />}
              />
              {hasQueuedDrafts && <QueuedDrafts />}
            </>
          }
          renderItem={(listing) => (
            <StockCard
              listing={listing}
              selection={
                selection && {
                  isSelected: selectedIds.includes(listing.id),
                  toggle: () => toggleListing(listing.id),
                }
              }
            />
          )}
          empty={
            !hasQueuedDrafts && (
              <EmptyState
                icon="listing"
                title={translate(filter.q ? 'search.noMatches' : 'stock.empty')}
              >
                <Button
                  kind="primary"
                  label={translate('sell.title')}
                  onPress={() => openTab({ screen: 'Sell' })}
                />
              </EmptyState>
            )
          }
        />
        {partialResult && (
          <BulkRefusalsSheet result={partialResult} onClose={() => setPartialResult(null)} />
        )}
      </Screen>
    );
  },
);

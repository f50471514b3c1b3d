import { SECOND_MS } from '@vanity/core/rules/time';
import { StyleSheet, View } from 'react-native';
import { useApiQuery, useTradedTypes } from '../../api/queries.ts';
import { useUnreadBadges } from '../../api/unread.ts';
import { useAppNavigation, useOpenTab, type SearchParams } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Chip, ScrollRow } from '../../ui/chip.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card, Column, Row, Section } from '../../ui/layout.tsx';
import { COMPACT_CARD_WIDTH, ListingCard } from '../../ui/listing-card.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { useRequireSignIn } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { CONTROL_RADIUS } from '../../ui/theme.ts';

const PATTERN_EXAMPLES = [
  ['repeating', '777'],
  ['palindrome', '1221'],
  ['sequential', '123'],
  ['short', '88'],
  ['year', '1990'],
  ['round', '5000'],
] as const;

function SearchShortcuts({ openSearch }: { openSearch: (params: SearchParams) => void }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  return (
    <Column gap={8}>
      <Card
        aria-label={`${translate('search.label')}: ${translate('search.placeholder')}`}
        onPress={() => openSearch({ focus: 'true' })}
        style={styles.searchBar}
      >
        <Row gap={10}>
          <Icon name="search" size={20} />
          <Text color="quiet" numberOfLines={1}>
            {translate('search.placeholder')}
          </Text>
        </Row>
      </Card>
      <ScrollRow>
        {useTradedTypes().map((type) => (
          <Chip
            key={type}
            label={translate(`number.${type}`)}
            onPress={() => openSearch({ type })}
          />
        ))}
        <Chip
          icon="chart"
          label={translate('priceGuide.title')}
          onPress={() => navigation.navigate('PriceGuide')}
        />
      </ScrollRow>
      <ScrollRow>
        {PATTERN_EXAMPLES.map(([pattern, example]) => (
          <Chip
            key={pattern}
            label={translate(`number.${pattern}`)}
            example={example}
            onPress={() => openSearch({ pattern })}
          />
        ))}
      </ScrollRow>
    </Column>
  );
}

export function HomeScreen() {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const requireSignIn = useRequireSignIn();
  const badges = useUnreadBadges();
  const home = useApiQuery('GET /v1/home', {}, { refetchInterval: 30 * SECOND_MS });
  const openSearch = (params: SearchParams) => openTab({ screen: 'Search', params });
  const renderSeeAll = (sort: string) => (
    <Button kind="link" label={translate('common.seeAll')} onPress={() => openSearch({ sort })} />
  );
  const endingSoon = home.data?.endingSoon ?? [];

  return (
    <Screen
      isTab
      isWide
      hasList
      title={translate('search.homeTitle')}
      headerActions={
        <>
          <IconButton
            icon="heart"
            label={translate('search.wishlist')}
            onPress={() => requireSignIn(() => navigation.navigate('Wishlist'))}
          />
          <IconButton
            icon="notification"
            label={translate('account.notifications')}
            badge={badges.notifications}
            onPress={() => requireSignIn(() => navigation.navigate('Notifications'))}
          />
        </>
      }
    >
      <PagedList
        query={{ ...home, data: home.data?.newest }}
        minColumnWidth={COMPACT_CARD_WIDTH}
        getKey={getItemId}
        renderItem={(listing) => <ListingCard listing={listing} isCompact />}
        header={
          <>
            <SearchShortcuts openSearch={openSearch} />
            {endingSoon.length > 0 && (
              <Section title={translate('search.ending_soon')} action={renderSeeAll('ending_soon')}>
                <ScrollRow gap={12}>
                  {endingSoon.map((listing) => (
                    <View key={listing.id} testID="ending-soon-card" style={styles.endingCard}>
                      <ListingCard listing={listing} />
                    </View>
                  ))}
                </ScrollRow>
              </Section>
            )}
            <View style={styles.newestHeading}>
              <Section title={translate('search.newest')} action={renderSeeAll('newest')} />
            </View>
          </>
        }
        empty={
          <EmptyState icon="listing" title={translate('search.emptyMarket')}>
            <Button
              kind="primary"
              label={translate('sell.title')}
              onPress={() => openTab({ screen: 'Sell' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { borderRadius: CONTROL_RADIUS, paddingVertical: 12, marginBottom: 4 },
  endingCard: { width: 272 },
  newestHeading: { marginBottom: -12 },
});

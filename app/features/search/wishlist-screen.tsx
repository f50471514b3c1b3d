import type { WishlistItem } from '@vanity/core/api/search';
import { getShownPrice } from '@vanity/core/rules/listings';
import { isPositive, subtractMoney } from '@vanity/core/rules/money';
import type { SearchQuery } from '@vanity/core/rules/search';
import { callApi } from '../../api/client.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useAction } from '../../api/use-action.ts';
import { getWishlistRequest } from '../../api/wishlist.ts';
import { findOption, useAppNavigation, type UserScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { BrowseButton } from '../../ui/browse-button.tsx';
import { Button, WriteButton } from '../../ui/button.tsx';
import { TabChips } from '../../ui/chip.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { FULL_CARD_WIDTH, ListingCard } from '../../ui/listing-card.tsx';
import { Tag } from '../../ui/notice.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { RefusalNotice } from '../../ui/refusal-notice.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { listCriteria } from './search-criteria.ts';

const KINDS = ['listing', 'search'] as const;

function SavedSearchCard({ id, query }: { id: string; query: SearchQuery }) {
  const translator = useTranslator();
  const { translate } = translator;
  const navigation = useAppNavigation();
  const removeAction = useAction(() => callApi('DELETE /v1/wishlist/:id', { id }));
  return (
    <Card>
      <Text variant="strong">
        {listCriteria(translator, query)
          .map(({ label }) => label)
          .join(translate('common.listSeparator')) || translate('search.allNumbers')}
      </Text>
      <Row>
        <Button
          grow={1}
          icon="search"
          label={translate('search.showResults')}
          onPress={() => navigation.navigate('SavedSearch', { id })}
        />
        <WriteButton
          kind="danger"
          label={translate('common.remove')}
          action={removeAction}
          onPress={removeAction.run}
        />
      </Row>
      <RefusalNotice action={removeAction} />
    </Card>
  );
}

function WishlistCard({ item: { id, listing, savedPrice, savedQuery } }: { item: WishlistItem }) {
  const { translate } = useTranslator();
  if (!listing) return savedQuery && <SavedSearchCard key={id} id={id} query={savedQuery} />;
  const price = getShownPrice(listing);
  if (!price || !savedPrice || price === savedPrice || listing.status !== 'active')
    return <ListingCard listing={listing} />;
  const hasDropped = isPositive(subtractMoney(savedPrice, price));
  return (
    <ListingCard
      listing={listing}
      badges={
        <Tag
          tone={hasDropped ? 'good' : 'accent'}
          label={translate(hasDropped ? 'search.priceDropped' : 'search.priceRose', {
            amount: savedPrice,
          })}
        />
      }
    />
  );
}

export const WishlistScreen = withCurrentUser(
  'search.wishlist',
  function Wishlist({ route, navigation }: UserScreenProps<'Wishlist'>) {
    const { translate } = useTranslator();
    const kind = findOption(KINDS, route.params?.kind) ?? 'listing';
    const items = usePagedQuery('GET /v1/wishlist', getWishlistRequest(kind));
    const title = translate('search.wishlist');
    return (
      <Screen
        isWide
        hasList
        title={title}
        toolbar={
          <TabChips
            label={title}
            options={KINDS}
            selected={kind}
            getLabel={(option) => translate(`search.saved_${option}`)}
            onSelect={(option) => navigation.setParams({ kind: option })}
          />
        }
      >
        <PagedList
          key={kind}
          query={items}
          minColumnWidth={FULL_CARD_WIDTH}
          getKey={getItemId}
          renderItem={(item) => <WishlistCard item={item} />}
          empty={
            <EmptyState
              icon="heart"
              title={translate('search.nothingSaved')}
              message={translate(`search.empty_${kind}`)}
            >
              <BrowseButton />
            </EmptyState>
          }
        />
      </Screen>
    );
  },
);

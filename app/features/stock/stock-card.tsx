import type { Listing } from '@vanity/core/api/listings';
import { getShownPrice } from '@vanity/core/rules/listings';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Icon } from '../../ui/icon.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { ListingStatusTag } from '../../ui/listing-card.tsx';
import { Tag } from '../../ui/notice.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { PatternTags } from '../../ui/number-stage.tsx';
import { Selectable } from '../../ui/selectable.tsx';
import { EditListingButton, SellerActions } from '../../ui/seller-actions.tsx';
import { Text } from '../../ui/text.tsx';
import { Countdown } from '../../ui/time.tsx';

interface Props {
  listing: Listing;
  /** Present while the seller is selecting listings. */
  selection: { isSelected: boolean; toggle: () => void } | null;
}

export function StockCard({ listing, selection }: Props) {
  const { translate, formatMoney } = useTranslator();
  const navigation = useAppNavigation();
  const price = getShownPrice(listing);
  return (
    <Card gap={0} testID="stock-card" style={styles.card}>
      <Selectable
        role={selection ? 'checkbox' : 'button'}
        aria-checked={selection?.isSelected}
        onPress={selection?.toggle ?? (() => navigation.navigate('Listing', { id: listing.id }))}
      >
        <Column gap={8} style={styles.content}>
          <Row wraps>
            {selection && (
              <Icon
                name={selection.isSelected ? 'selected' : 'unselected'}
                color={selection.isSelected ? 'primary' : 'quiet'}
              />
            )}
            <NumberPlate number={listing} width={140} />
            <Column gap={0} style={styles.price}>
              {listing.highBid !== null && listing.price === null && (
                <Text variant="caption" align="end">
                  {translate('auction.highestBid')}
                </Text>
              )}
              <Text variant="strong" align="end">
                {price ? formatMoney(price) : translate('listing.noPrice')}
              </Text>
            </Column>
          </Row>
          <Row wraps gap={6}>
            {listing.status === 'active' && <ListingStatusTag listing={listing} />}
            <PatternTags patterns={listing.patterns} />
            {listing.ownerVerified && (
              <Tag tone="good" label={translate('listing.ownerVerified')} />
            )}
          </Row>
          <Row wraps gap={12}>
            <Text variant="caption">
              {translate('listing.viewCount', { count: listing.viewCount })}
            </Text>
            <Text fills variant="caption">
              {listing.saleMode === 'auction'
                ? translate('auction.bidCount', { count: listing.bidCount })
                : translate('number.fixed')}
            </Text>
            {listing.status === 'active' &&
              listing.holdKind === null &&
              listing.endsAt !== null && <Countdown endsAt={listing.endsAt} variant="label" />}
          </Row>
        </Column>
      </Selectable>
      {!selection && (
        <SellerActions key={listing.id} kind="link" listing={listing}>
          <EditListingButton kind="link" listing={listing} />
        </SellerActions>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  price: { flexGrow: 1 },
  content: { padding: 14, paddingBottom: 8 },
});

import type { Listing } from '@vanity/core/api/listings';
import type { TextKey } from '@vanity/core/locales/texts';
import { getShownPrice } from '@vanity/core/rules/listings';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSavedListing } from '../api/wishlist.ts';
import { useAppNavigation } from '../navigation/routes.ts';
import { useTranslator } from '../state/preferences.ts';
import { IconButton } from './button.tsx';
import { Icon } from './icon.tsx';
import { Card, Row } from './layout.tsx';
import { Tag } from './notice.tsx';
import { NumberPlate } from './number-plate.tsx';
import { PatternTags } from './number-stage.tsx';
import { useRequireSignIn } from './require-sign-in.tsx';
import { Text } from './text.tsx';
import { Countdown } from './time.tsx';

export const COMPACT_CARD_WIDTH = 156;
export const FULL_CARD_WIDTH = 300;

export function HeartButton({ listingId }: { listingId: string }) {
  const { translate } = useTranslator();
  const requireSignIn = useRequireSignIn();
  const { isSaved, toggleSaved } = useSavedListing(listingId);
  return (
    <IconButton
      icon="heart"
      isFilled={isSaved}
      color={isSaved ? 'urgent' : 'text'}
      label={translate(isSaved ? 'listing.unsave' : 'listing.save')}
      onPress={() => requireSignIn(toggleSaved)}
    />
  );
}

function getStatusKey({ status, holdKind }: Listing): TextKey | null {
  if (status !== 'active') return `listing.${status}`;
  if (holdKind === null) return null;
  return holdKind === 'auction' ? 'listing.awaitingPayment' : 'listing.held';
}

/** Renders nothing for a listing that is simply for sale. */
export function ListingStatusTag({ listing }: { listing: Listing }) {
  const { translate } = useTranslator();
  const statusKey = getStatusKey(listing);
  return (
    statusKey && (
      <Tag
        tone={listing.status === 'sold' || listing.status === 'hidden' ? 'urgent' : 'quiet'}
        label={translate(statusKey)}
      />
    )
  );
}

interface Props {
  listing: Listing;
  isCompact?: boolean;
  /** Tags that replace the pattern tag. */
  badges?: ReactNode;
}

export const ListingCard = memo(function ListingCard({ listing, isCompact, badges }: Props) {
  const { translate, formatMoney } = useTranslator();
  const navigation = useAppNavigation();
  const price = getShownPrice(listing);
  const isForSale = getStatusKey(listing) === null;
  return (
    <View style={styles.container}>
      <Card
        gap={6}
        style={[styles.container, isCompact && styles.compactCard]}
        onPress={() => navigation.push('Listing', { id: listing.id })}
      >
        <NumberPlate number={listing} />
        <Row spreads wraps gap={0}>
          <Row gap={4}>
            <Text variant={isCompact ? 'strong' : 'heading'}>{price && formatMoney(price)}</Text>
            {listing.ownerVerified && (
              <View role="img" aria-label={translate('listing.ownerVerified')}>
                <Icon name="verified" size={16} color="good" />
              </View>
            )}
          </Row>
          {isForSale && listing.endsAt && (
            <Countdown endsAt={listing.endsAt} variant={isCompact ? 'label' : 'strong'} />
          )}
        </Row>
        <Row gap={6} wraps={Boolean(badges)} style={styles.details}>
          <ListingStatusTag listing={listing} />
          {badges ?? (isForSale && <PatternTags patterns={listing.patterns.slice(0, 1)} />)}
          {!isCompact && (
            <Text variant="caption" numberOfLines={1}>
              {listing.saleMode === 'auction'
                ? translate('auction.bidCount', { count: listing.bidCount })
                : translate('number.fixed')}
            </Text>
          )}
        </Row>
      </Card>
      <View style={[styles.heart, isCompact && styles.compactHeart]}>
        <HeartButton listingId={listing.id} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  compactCard: { padding: 10 },
  details: { minHeight: 24, marginTop: 'auto', paddingEnd: 26 },
  // The heart is a sibling of the card, since a button inside a button is not accessible.
  heart: { position: 'absolute', end: 4, bottom: 5 },
  compactHeart: { end: 0, bottom: 1 },
});

import { PLATE_DIGIT_COUNTS } from '@vanity/core/locales/numbers';
import type { Bid } from '@vanity/core/api/auctions';
import type { ListingDetail } from '@vanity/core/api/listings';
import { PUBLIC_LISTING_STATUSES } from '@vanity/core/rules/listings';
import { useLiveListing } from '../../api/live-listing.ts';
import { useConfig } from '../../api/queries.ts';
import { findOption, useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { getDevice } from '../../state/current-device.ts';
import { useTranslator } from '../../state/preferences.ts';
import { useCurrentUser } from '../../state/session.ts';
import { showToast } from '../../state/toast.ts';
import { IconButton } from '../../ui/button.tsx';
import { CallButton } from '../../ui/call-button.tsx';
import { DecisionButton } from '../../ui/decision-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { HeartButton } from '../../ui/listing-card.tsx';
import { Notice, Tag } from '../../ui/notice.tsx';
import { NumberStage, PatternTags } from '../../ui/number-stage.tsx';
import { Photo } from '../../ui/photo.tsx';
import { ReportButton } from '../../ui/report-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SellerActions } from '../../ui/seller-actions.tsx';
import { SellerSummary } from '../../ui/seller-summary.tsx';
import { QueryFallback } from '../../ui/states.tsx';
import { Text, UserText } from '../../ui/text.tsx';
import { BidsCard } from './bids-card.tsx';
import { GuideCard } from './guide-card.tsx';
import { ListingFooter } from './listing-footer.tsx';
import { PriceCard } from './price-card.tsx';

function ShareButton({ listing }: { listing: ListingDetail }) {
  const { translate, describeNumber } = useTranslator();
  const publicUrl = useConfig()?.publicUrl ?? getDevice().serverUrl;
  async function shareListing() {
    const outcome = await getDevice().shareLink(
      describeNumber(listing),
      `${publicUrl}/listings/${listing.id}`,
    );
    if (outcome === 'copied') showToast(translate('listing.linkCopied'));
  }
  return (
    <IconButton
      icon="share"
      label={translate('listing.share')}
      onPress={() => void shareListing()}
    />
  );
}

function ListingContent({
  listing,
  latestBids,
}: {
  listing: ListingDetail;
  latestBids: Bid[] | null;
}) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isSeller = user?.id === listing.sellerId;
  const digitCount = findOption(PLATE_DIGIT_COUNTS, String(listing.value.length));
  const isHidden = listing.status === 'hidden';
  return (
    <>
      <NumberStage number={listing}>
        <Row spreads>
          <Text variant="caption" color="text">
            {translate(`number.${listing.type}`)}
            {digitCount &&
              `${translate('common.listSeparator')}${translate(`number.digits${digitCount}`)}`}
          </Text>
          <Text variant="caption" color="text">
            {translate('listing.viewCount', { count: listing.viewCount })}
          </Text>
        </Row>
      </NumberStage>
      {(listing.patterns.length > 0 || listing.ownerVerified) && (
        <Row wraps gap={6}>
          <PatternTags patterns={listing.patterns} />
          {listing.ownerVerified && (
            <Tag tone="good" icon="verified" label={translate('listing.ownerVerified')} />
          )}
        </Row>
      )}
      {isHidden && <Notice tone="urgent" icon="alert" text={translate('listing.hiddenNotice')} />}
      <PriceCard listing={listing} />
      {isSeller && <SellerActions listing={listing} />}
      {listing.bidCount > 0 && <BidsCard listing={listing} latestBids={latestBids} />}
      <GuideCard listing={listing} />
      {(listing.description !== '' || listing.photoUrls.length > 0) && (
        <Card gap={12}>
          {listing.description !== '' && <UserText text={listing.description} />}
          {listing.photoUrls.length > 0 && (
            <Row wraps>
              {listing.photoUrls.map((url, index) => (
                <Photo
                  key={url}
                  source={url}
                  label={translate('sell.photoLabel', { position: index + 1 })}
                />
              ))}
            </Row>
          )}
        </Card>
      )}
      <Card onPress={() => navigation.push('Profile', { id: listing.sellerId })}>
        <Row>
          <SellerSummary profile={listing.seller} />
          <Icon name="forward" size={18} color="quiet" />
        </Row>
      </Card>
      {listing.seller.phone !== null && <CallButton phone={listing.seller.phone} />}
      {!isSeller && listing.status === 'active' && (
        <Notice tone="good" icon="protection" text={translate('order.protection')} />
      )}
      {user?.role === 'moderator' && !isSeller && (
        <DecisionButton
          id={listing.id}
          kind="danger"
          endpoint={
            isHidden
              ? 'POST /v1/moderation/listings/:id/restore'
              : 'POST /v1/moderation/listings/:id/hide'
          }
          titleKey={isHidden ? 'moderation.restore_listing' : 'moderation.hide_listing'}
        />
      )}
    </>
  );
}

export function ListingScreen({ route }: ScreenProps<'Listing'>) {
  const { translate, describeNumber } = useTranslator();
  const userId = useCurrentUser()?.id;
  const query = useLiveListing(route.params.id);
  const listing = query.data;
  if (!listing)
    return (
      <Screen title={translate('listing.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  const isPublic = PUBLIC_LISTING_STATUSES.includes(listing.status);
  return (
    <Screen
      title={describeNumber(listing)}
      headerContent={<Row fills />}
      headerActions={
        isPublic && (
          <>
            <ShareButton listing={listing} />
            {userId !== listing.sellerId && (
              <>
                <HeartButton listingId={listing.id} />
                <ReportButton targetType="listing" targetId={listing.id} />
              </>
            )}
          </>
        )
      }
      footer={<ListingFooter listing={listing} />}
    >
      <ListingContent listing={listing} latestBids={query.latestBids} />
    </Screen>
  );
}

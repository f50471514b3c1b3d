import type { ListingDetail } from '@vanity/core/api/listings';
import { isInAntiSnipingWindow } from '@vanity/core/rules/bidding';
import { ANTI_SNIPING_EXTENSION_MS, ANTI_SNIPING_WINDOW_MS } from '@vanity/core/rules/limits';
import { checkIsAvailable, getShownPrice } from '@vanity/core/rules/listings';
import { addDuration, MINUTE_MS, type Timestamp } from '@vanity/core/rules/time';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslator } from '../../state/preferences.ts';
import { useServerNowUntil } from '../../state/server-time.ts';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { ListingStatusTag } from '../../ui/listing-card.tsx';
import { Notice, Tag } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { Countdown } from '../../ui/time.tsx';

const SMALL_PHONE_WIDTH = 360;

function BidderStatus({
  listing: { viewer, reserveMet, reserve, holdKind },
  isOpen,
}: {
  listing: ListingDetail;
  isOpen: boolean;
}) {
  const { translate } = useTranslator();
  const hasBid = isOpen && viewer.bidderNumber !== null;
  const hasWon = viewer.isLeading && holdKind === 'auction' && viewer.orderId !== null;
  if (!hasBid && !hasWon && reserveMet === null) return null;
  return (
    <Row wraps gap={6} aria-live="polite">
      {hasBid && (
        <Tag
          tone={viewer.isLeading ? 'good' : 'urgent'}
          label={translate(viewer.isLeading ? 'auction.leading' : 'auction.outbid')}
        />
      )}
      {hasWon && <Tag tone="good" label={translate('auction.won')} />}
      {isOpen && viewer.maxBid !== null && (
        <Tag tone="quiet" label={translate('auction.ownMaximum', { amount: viewer.maxBid })} />
      )}
      {reserveMet !== null && (
        <Tag
          tone="quiet"
          label={translate(reserveMet ? 'auction.reserveMet' : 'auction.reserveNotMet')}
        />
      )}
      {reserve ? (
        <Tag tone="quiet" label={translate('auction.ownReserve', { amount: reserve })} />
      ) : null}
    </Row>
  );
}

function BiddingNotes({ minNextBid, endsAt }: { minNextBid: string; endsAt: Timestamp }) {
  const { translate } = useTranslator();
  const [firstSeenEndsAt] = useState(endsAt);
  const now = useServerNowUntil(addDuration(endsAt, -ANTI_SNIPING_WINDOW_MS));
  return (
    <>
      <Text variant="caption">
        {translate('auction.nextBid', { amount: minNextBid })}{' '}
        {isInAntiSnipingWindow(endsAt, now)
          ? translate('auction.extensionHint', { minutes: ANTI_SNIPING_EXTENSION_MS / MINUTE_MS })
          : translate('sell.endsAt', { time: endsAt })}
      </Text>
      {endsAt > firstSeenEndsAt && (
        <Notice icon="clock" text={translate('auction.extended', { time: endsAt })} />
      )}
    </>
  );
}

export function PriceCard({ listing }: { listing: ListingDetail }) {
  const { translate, formatMoney } = useTranslator();
  const { endsAt, minNextBid } = listing;
  const availabilityRefusal = checkIsAvailable(listing, useServerNowUntil(endsAt));
  const isOpen = availabilityRefusal === null;
  const price = getShownPrice(listing);
  const figureVariant = useWindowDimensions().width < SMALL_PHONE_WIDTH ? 'title' : 'display';
  const bidLabel = translate(listing.highBid ? 'auction.highestBid' : 'sell.startBid');
  return (
    <Card>
      <Row spreads wraps gap={12} lineGap={0}>
        <Column gap={0}>
          <Text variant="caption">
            {listing.saleMode === 'fixed' ? translate('sell.price') : bidLabel}
          </Text>
          <Text variant={figureVariant} testID="current-price">
            {price ? formatMoney(price) : translate('listing.noPrice')}
          </Text>
        </Column>
        {isOpen && endsAt !== null && (
          <Column gap={0} style={{ flexGrow: 1 }}>
            <Text variant="caption" align="end">
              {translate('auction.endsIn')}
            </Text>
            <Countdown endsAt={endsAt} variant={figureVariant} />
          </Column>
        )}
        <ListingStatusTag listing={listing} />
      </Row>
      {listing.saleMode === 'auction' && <BidderStatus listing={listing} isOpen={isOpen} />}
      {isOpen && endsAt !== null && minNextBid !== null && (
        <BiddingNotes minNextBid={minNextBid} endsAt={endsAt} />
      )}
      {availabilityRefusal?.code === 'auction_ended' && (
        <Text variant="caption">{translate('refusal.auction_ended')}</Text>
      )}
    </Card>
  );
}

import type { Bid } from '@vanity/core/api/auctions';
import type { ListingDetail } from '@vanity/core/api/listings';
import { MAX_PAGE_SIZE } from '@vanity/core/rules/limits';
import { Circle, Path } from 'react-native-svg';
import { useMergedBids } from '../../api/live-listing.ts';
import { useApiQuery, useFallbackPolling } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { ChartFrame } from '../../ui/chart-frame.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { BidRow } from './bid-row.tsx';

const CHART_HEIGHT = 64;
const CHART_INSET = 5;
const VISIBLE_BID_COUNT = 3;

/** `prices` is in ascending order. */
function PriceChart({ prices }: { prices: number[] }) {
  const { accent } = usePalette();
  const { translate } = useTranslator();
  const lowest = Math.min(...prices);
  const span = Math.max(...prices) - lowest || 1;
  const heights = prices.map(
    (price) =>
      CHART_HEIGHT - CHART_INSET - ((price - lowest) / span) * (CHART_HEIGHT - 2 * CHART_INSET),
  );
  return (
    <ChartFrame
      label={translate('auction.priceChart')}
      height={CHART_HEIGHT}
      renderShapes={(width) => {
        const stepWidth = (width - CHART_INSET) / prices.length;
        const line = `M0 ${heights[0]} ${heights.map((y) => `V${y} h${stepWidth}`).join(' ')}`;
        return (
          <>
            <Path d={`${line} V${CHART_HEIGHT} H0 Z`} fill={accent} fillOpacity={0.1} />
            <Path d={line} fill="none" stroke={accent} strokeWidth={2} strokeLinejoin="round" />
            <Circle cx={width - CHART_INSET} cy={heights.at(-1)} r={4} fill={accent} />
          </>
        );
      }}
    />
  );
}

export function BidsCard({
  listing,
  latestBids,
}: {
  listing: ListingDetail;
  latestBids: Bid[] | null;
}) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const history = useApiQuery(
    'GET /v1/listings/:id/bids',
    { id: listing.id, query: { limit: MAX_PAGE_SIZE } },
    useFallbackPolling(),
  );
  const bids = useMergedBids(history.data?.items, latestBids, listing.bidCount) ?? [];
  return (
    <Card style={{ paddingTop: 4 }}>
      <Row spreads>
        <Text variant="strong">{translate('auction.bidCount', { count: listing.bidCount })}</Text>
        <Button
          kind="link"
          label={translate('auction.fullHistory')}
          onPress={() => navigation.push('BidHistory', { id: listing.id })}
        />
      </Row>
      {bids.length > 1 && (
        <PriceChart prices={bids.map(({ amount }) => Number(amount)).reverse()} />
      )}
      {bids.slice(0, VISIBLE_BID_COUNT).map((bid) => (
        <BidRow key={bid.id} bid={bid} ownBidderNumber={listing.viewer.bidderNumber} />
      ))}
    </Card>
  );
}

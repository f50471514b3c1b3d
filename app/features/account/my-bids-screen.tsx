import type { Participation } from '@vanity/core/api/auctions';
import { useFallbackPolling, usePagedQuery } from '../../api/queries.ts';
import { useTranslator } from '../../state/preferences.ts';
import { BrowseButton } from '../../ui/browse-button.tsx';
import { FULL_CARD_WIDTH, ListingCard } from '../../ui/listing-card.tsx';
import { Tag } from '../../ui/notice.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';

function BidBadges({ listing, isLeading, ownBid }: Participation) {
  const { translate } = useTranslator();
  const isRunning = listing.status === 'active' && listing.holdKind === null;
  return (
    <>
      {isRunning && (
        <Tag
          tone={isLeading ? 'good' : 'urgent'}
          label={translate(isLeading ? 'auction.leading' : 'auction.outbid')}
        />
      )}
      {!isRunning && isLeading && <Tag tone="good" label={translate('auction.highestBidder')} />}
      {!isLeading && <Tag tone="quiet" label={translate('auction.ownBid', { amount: ownBid })} />}
    </>
  );
}

export const MyBidsScreen = withCurrentUser('auction.myBids', function MyBids() {
  const { translate } = useTranslator();
  const participations = usePagedQuery('GET /v1/me/bids', {}, useFallbackPolling());
  return (
    <Screen isWide hasList title={translate('auction.myBids')}>
      <PagedList
        query={participations}
        minColumnWidth={FULL_CARD_WIDTH}
        getKey={({ listing }) => listing.id}
        renderItem={(participation) => (
          <ListingCard listing={participation.listing} badges={<BidBadges {...participation} />} />
        )}
        empty={
          <EmptyState
            icon="bid"
            title={translate('auction.noBids')}
            message={translate('auction.noBidsMessage')}
          >
            <BrowseButton params={{ sort: 'ending_soon' }} />
          </EmptyState>
        }
      />
    </Screen>
  );
});

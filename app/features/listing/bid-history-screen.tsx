import { useLiveListing, useMergedBids } from '../../api/live-listing.ts';
import { useFallbackPolling, usePagedQuery } from '../../api/queries.ts';
import { useGoBack, type ScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { useCurrentUser } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { DecisionButton } from '../../ui/decision-button.tsx';
import { Card } from '../../ui/layout.tsx';
import { NumberStage } from '../../ui/number-stage.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { BidRow } from './bid-row.tsx';

export function BidHistoryScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'BidHistory'>) {
  const { translate } = useTranslator();
  const goBack = useGoBack();
  const { data: listing, latestBids } = useLiveListing(id);
  const history = usePagedQuery(
    'GET /v1/listings/:id/bids',
    { id, query: { limit: 50 } },
    useFallbackPolling(),
  );
  const bids = useMergedBids(history.data, latestBids, listing?.bidCount ?? 0);
  const canVoid =
    useCurrentUser()?.role === 'moderator' &&
    listing?.status === 'active' &&
    listing.holdKind === null;
  return (
    <Screen hasList title={translate('auction.history')}>
      <PagedList
        query={{ ...history, data: bids }}
        gap={6}
        getKey={getItemId}
        header={listing && <NumberStage number={listing} />}
        renderItem={(bid) => (
          <Card>
            <BidRow bid={bid} ownBidderNumber={listing?.viewer.bidderNumber} showsExactTime />
            {canVoid && (
              <DecisionButton
                key={bid.id}
                id={bid.id}
                kind="danger"
                endpoint="POST /v1/moderation/bids/:id/void"
                titleKey="moderation.void_bid"
              />
            )}
          </Card>
        )}
        empty={
          <EmptyState icon="bid" title={translate('auction.noBids')}>
            <Button label={translate('auction.backToListing')} onPress={goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

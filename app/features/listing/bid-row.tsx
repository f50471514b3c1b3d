import type { Bid } from '@vanity/core/api/auctions';
import { useTranslator } from '../../state/preferences.ts';
import { Row } from '../../ui/layout.tsx';
import { Tag } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { TimeAgo } from '../../ui/time.tsx';

export function BidRow({
  bid,
  ownBidderNumber,
  showsExactTime,
}: {
  bid: Bid;
  ownBidderNumber: number | null | undefined;
  showsExactTime?: boolean;
}) {
  const { translate, formatMoney, formatDateTime } = useTranslator();
  const isOwn = bid.bidderNumber === ownBidderNumber;
  return (
    <Row testID="bid-row">
      <Row fills wraps lineGap={0}>
        <Text variant={isOwn ? 'strong' : 'body'}>
          {isOwn ? translate('common.you') : translate('number.bidderAlias', bid)}
        </Text>
        {bid.isAutomatic && <Tag tone="quiet" label={translate('auction.automatic')} />}
        {showsExactTime ? (
          <Text variant="caption">{formatDateTime(bid.createdAt)}</Text>
        ) : (
          <TimeAgo time={bid.createdAt} />
        )}
      </Row>
      <Text variant="strong">{formatMoney(bid.amount)}</Text>
    </Row>
  );
}

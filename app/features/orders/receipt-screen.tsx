import { useApiQuery } from '../../api/queries.ts';
import type { UserScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Card, DetailRow } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { NumberStage } from '../../ui/number-stage.tsx';
import { PriceBreakdown } from '../../ui/price-breakdown.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryFallback } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';

export const ReceiptScreen = withCurrentUser(
  'order.receipt',
  function Receipt({ route }: UserScreenProps<'Receipt'>) {
    const { translate, formatDate, formatTime } = useTranslator();
    const query = useApiQuery('GET /v1/orders/:id', { id: route.params.id });
    const order = query.data;
    const title = translate('order.receipt');
    if (!order?.paidAt || !order.paymentMethod)
      return (
        <Screen title={title}>
          <QueryFallback
            query={order ? { ...query, refusal: { code: 'order_not_paid' } } : query}
          />
        </Screen>
      );
    const deletedName = translate('account.deletedAccount');
    return (
      <Screen title={title}>
        <NumberStage number={order.number} />
        {order.status === 'refunded' && <Notice text={translate('order.refunded')} />}
        <PriceBreakdown
          amount={order.amount}
          fee={order.fee}
          amountLabel={translate('sell.price')}
        />
        <Card gap={6}>
          <DetailRow label={translate('order.reference')} value={order.reference} />
          <DetailRow
            label={translate('order.paidOn')}
            value={[formatDate(order.paidAt), formatTime(order.paidAt)].join(
              translate('common.listSeparator'),
            )}
          />
          <DetailRow
            label={translate('order.paymentMethod')}
            value={translate(`order.${order.paymentMethod}`)}
          />
          <DetailRow label={translate('order.buyer')} value={order.buyerName ?? deletedName} />
          <DetailRow label={translate('order.seller')} value={order.sellerName ?? deletedName} />
          <Text color="quiet">{translate('order.paymentReference')}</Text>
          <Text variant="caption" color="text" selectable>
            {order.paymentRef}
          </Text>
        </Card>
      </Screen>
    );
  },
);

import type { Order } from '@vanity/core/api/orders';
import type { TextKey } from '@vanity/core/locales/texts';
import type { OrderRole } from '@vanity/core/rules/orders';
import { useApiQuery, useFallbackPolling } from '../../api/queries.ts';
import type { UserScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Card, DetailRow, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { NumberStage } from '../../ui/number-stage.tsx';
import { PriceBreakdown } from '../../ui/price-breakdown.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Stars } from '../../ui/seller-summary.tsx';
import { QueryFallback } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { MainOrderAction, OtherOrderActions } from './order-actions.tsx';
import { OrderStatusTag } from './order-status-tag.tsx';
import { TransferChecklist } from './transfer-checklist.tsx';

function getExplanationKey(order: Order, role: OrderRole): TextKey {
  const { status, bankTransferStatus } = order;
  if (order.isDisputed) return 'order.disputedMessage';
  if (status === 'cancelled') return `order.cancelled_${order.cancelReason ?? 'unpaid'}`;
  if (status === 'pending_payment') {
    if (bankTransferStatus === 'reported') return 'order.bank_reported';
    if (bankTransferStatus === 'reservation_requested')
      return role === 'seller' ? 'order.reservationQuestion' : 'order.bank_reservation_requested';
    if (order.source === 'runner_up' && role === 'buyer') return 'order.runnerUpMessage';
  }
  return `order.${status}_${role}`;
}

export const OrderScreen = withCurrentUser(
  'order.title',
  function OrderDetail({ route, user }: UserScreenProps<'Order'>) {
    const { translate, formatMoney, formatDate } = useTranslator();
    const query = useApiQuery('GET /v1/orders/:id', { id: route.params.id }, useFallbackPolling());
    const order = query.data;
    if (!order)
      return (
        <Screen title={translate('order.title')}>
          <QueryFallback query={query} />
        </Screen>
      );
    const role = order.sellerId === user.id ? 'seller' : 'buyer';
    const counterpartName =
      (role === 'buyer' ? order.sellerName : order.buyerName) ??
      translate(order.buyerId ? 'account.deletedAccount' : 'order.runnerUp');
    return (
      <Screen
        title={translate('order.title')}
        footer={<MainOrderAction order={order} role={role} />}
      >
        <NumberStage number={order.number} />
        <Card>
          <Row spreads>
            <OrderStatusTag order={order} />
            {order.ratingStars !== null && <Stars count={order.ratingStars} />}
          </Row>
          <Text>{translate(getExplanationKey(order, role), order)}</Text>
        </Card>
        {role === 'buyer' &&
          order.refunds.map(({ id, amount, isConfirmed }) => (
            <Notice
              key={id}
              tone={isConfirmed ? 'good' : 'accent'}
              icon="wallet"
              text={translate(isConfirmed ? 'order.refundSent' : 'order.refundPending', { amount })}
            />
          ))}
        {order.status === 'awaiting_transfer' && <TransferChecklist order={order} />}
        {role === 'buyer' && (
          <PriceBreakdown
            amount={order.amount}
            fee={order.fee}
            amountLabel={translate('sell.price')}
          />
        )}
        <Card gap={6}>
          {role === 'seller' && (
            <DetailRow isTotal label={translate('sell.price')} value={formatMoney(order.amount)} />
          )}
          <DetailRow
            label={translate(role === 'buyer' ? 'order.seller' : 'order.buyer')}
            value={counterpartName}
          />
          <DetailRow label={translate('order.reference')} value={order.reference} />
          <DetailRow label={translate('order.date')} value={formatDate(order.createdAt)} />
        </Card>
        <OtherOrderActions order={order} role={role} />
      </Screen>
    );
  },
);

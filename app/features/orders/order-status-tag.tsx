import type { Order } from '@vanity/core/api/orders';
import type { OrderStatus } from '@vanity/core/rules/transitions';
import { useTranslator } from '../../state/preferences.ts';
import { Tag } from '../../ui/notice.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'accent',
  awaiting_transfer: 'accent',
  completed: 'good',
  cancelled: 'quiet',
  refunded: 'quiet',
};

export function OrderStatusTag({ order: { status, isDisputed } }: { order: Order }) {
  const { translate } = useTranslator();
  return isDisputed ? (
    <Tag tone="urgent" label={translate('order.disputed')} />
  ) : (
    <Tag tone={STATUS_TONES[status]} label={translate(`order.${status}`)} />
  );
}

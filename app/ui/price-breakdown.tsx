import { FEE_RATE } from '@vanity/core/rules/limits';
import { addMoney, calculateFee, type Money } from '@vanity/core/rules/money';
import { Divider } from 'react-native-paper';
import { useTranslator } from '../state/preferences.ts';
import { Card, DetailRow } from './layout.tsx';

export const FEE_PERCENT = Number(FEE_RATE) * 100;

interface Props {
  /** Null keeps the card's size while no valid amount has been typed. */
  amount: Money | null;
  amountLabel: string;
  /** An order's stored fee. The default is the fee that `amount` would have. */
  fee?: Money | null;
}

export function PriceBreakdown({
  amount,
  amountLabel,
  fee = amount && calculateFee(amount),
}: Props) {
  const { translate, formatMoney } = useTranslator();
  const formatValue = (value: Money | null) => (value ? formatMoney(value) : '—');
  return (
    <Card gap={6}>
      <DetailRow label={amountLabel} value={formatValue(amount)} />
      <DetailRow
        label={translate('order.fee', { percent: FEE_PERCENT })}
        value={formatValue(fee)}
      />
      <Divider />
      <DetailRow
        isTotal
        label={translate('order.total')}
        value={formatValue(amount && fee && addMoney(amount, fee))}
      />
    </Card>
  );
}

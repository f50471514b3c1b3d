import type { Order } from '@vanity/core/api/orders';
import { formatIban, isolateLeftToRight } from '@vanity/core/locales/format';
import { getDevice } from '../../state/current-device.ts';
import { useTranslator } from '../../state/preferences.ts';
import { showToast } from '../../state/toast.ts';
import { IconButton } from '../../ui/button.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';

function CopyRow({
  label,
  value,
  shownValue = value,
}: {
  label: string;
  value: string;
  shownValue?: string;
}) {
  const { translate } = useTranslator();
  const copyValue = () =>
    void getDevice()
      .copyText(value)
      .then(() => showToast(translate('common.copied')));
  return (
    <Row>
      <Column fills gap={0}>
        <Text variant="caption">{label}</Text>
        <Text variant="strong" selectable>
          {shownValue}
        </Text>
      </Column>
      <IconButton
        icon="copy"
        color="quiet"
        label={translate('common.copy', { label })}
        onPress={copyValue}
      />
    </Row>
  );
}

export function BankTransferPanel({
  order: { bankTransferStatus, bankInstructions, source },
}: {
  order: Order;
}) {
  const { translate, formatMoney } = useTranslator();
  if (bankTransferStatus === null)
    return (
      source === 'buy_now' && (
        <Notice tone="quiet" text={translate('order.reservationExplanation')} />
      )
    );
  return (
    <>
      <Notice
        tone={bankTransferStatus === 'reservation_declined' ? 'urgent' : 'accent'}
        icon="bank"
        text={translate(`order.bank_${bankTransferStatus}`)}
      />
      {bankInstructions && (
        <Card gap={4} style={{ paddingEnd: 4 }}>
          <CopyRow
            label={translate('order.amountToSend')}
            value={bankInstructions.amountDue}
            shownValue={formatMoney(bankInstructions.amountDue)}
          />
          <CopyRow label={translate('order.reference')} value={bankInstructions.reference} />
          <CopyRow
            label={translate('order.iban')}
            value={bankInstructions.iban}
            shownValue={formatIban(bankInstructions.iban)}
          />
          <CopyRow
            label={translate('order.accountName')}
            value={bankInstructions.accountName}
            shownValue={isolateLeftToRight(bankInstructions.accountName)}
          />
          <CopyRow label={translate('order.bankName')} value={bankInstructions.bankName} />
        </Card>
      )}
    </>
  );
}
